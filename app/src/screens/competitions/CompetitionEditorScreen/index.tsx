import { competitionInputSchema } from '@hunting/core/competitions';
import type { ReactElement } from 'react';
import { staffCompetitions } from '../../../api/resources/competitions';
import { documentList } from '../../../api/resources/documents';
import { choicesOf, RecordEditor } from '../../../components/staffRecords';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';

export function CompetitionEditorScreen({
  route,
}: ScreenProps<'CompetitionEditor'>): ReactElement {
  const labels = strings.competitions;
  const text = labels.staff;
  const documents = useCachedList(documentList).items;
  return (
    <RecordEditor
      kind={staffCompetitions}
      id={route.params?.id}
      schema={competitionInputSchema}
      text={{ ...text, editTitle: text.edit }}
      listScreen="StaffCompetitions"
      initial={{ status: 'draft' }}
      fields={() => [
        { name: 'title', label: text.titleField },
        { name: 'modality', label: labels.modality },
        { name: 'venue', label: labels.venue },
        { name: 'date', label: labels.date, type: 'date' },
        { name: 'capacity', label: labels.capacity, type: 'number' },
        {
          name: 'categories',
          label: text.categories,
          hint: text.categoriesHint,
          type: 'lines',
        },
        {
          name: 'registration_opens_at',
          label: labels.opensAt,
          type: 'dateTime',
        },
        {
          name: 'registration_closes_at',
          label: labels.closesAt,
          type: 'dateTime',
        },
        {
          name: 'rules_document_id',
          label: labels.rules,
          type: 'select',
          noneLabel: text.noRules,
          options: documents.map(({ id, title }) => ({
            value: id,
            label: title,
          })),
        },
        {
          name: 'status',
          label: text.status,
          hint: text.statusHint,
          type: 'chips',
          options: choicesOf(text.statuses),
        },
      ]}
    />
  );
}
