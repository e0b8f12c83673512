import { formatDay } from '@hunting/core/dates';
import {
  EVENT_DESCRIPTION_LIMIT,
  eventInputSchema,
} from '@hunting/core/events';
import type { ReactElement } from 'react';
import { staffCompetitionList } from '../../../api/resources/competitions';
import { staffEvents } from '../../../api/resources/events';
import { choicesOf, RecordEditor } from '../../../components/staffRecords';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useStaffList } from '../../../hooks/data/useFetched';
import { strings } from '../../../i18n';

export function EventEditorScreen({
  route,
}: ScreenProps<'EventEditor'>): ReactElement {
  const { staff: text, categories, filter } = strings.events;
  const competitions = useStaffList(staffCompetitionList).items;
  return (
    <RecordEditor
      kind={staffEvents}
      id={route.params?.id}
      schema={eventInputSchema}
      text={text}
      listScreen="StaffEvents"
      initial={{ category: 'meeting' }}
      fields={() => [
        { name: 'title', label: text.name },
        {
          name: 'category',
          label: filter,
          type: 'select',
          options: choicesOf(categories),
        },
        { name: 'starts_at', label: text.starts, type: 'dateTime' },
        {
          name: 'ends_at',
          label: text.ends,
          hint: text.allDayHint,
          type: 'dateTime',
        },
        { name: 'place', label: text.place },
        {
          name: 'competition_id',
          label: text.competition,
          hint: text.competitionHint,
          type: 'select',
          noneLabel: text.noCompetition,
          options: competitions.map(({ id, title, date }) => ({
            value: id,
            label: `${title}, ${formatDay(date)}`,
          })),
        },
        {
          name: 'description',
          label: text.details,
          multiline: true,
          limit: EVENT_DESCRIPTION_LIMIT,
        },
      ]}
    />
  );
}
