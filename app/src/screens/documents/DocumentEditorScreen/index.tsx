import {
  documentInputSchema,
  documentVersionSchema,
} from '@hunting/core/documents';
import { limits } from '@hunting/core/limits';
import type { ReactElement } from 'react';
import { documentList, staffDocuments } from '../../../api/resources/documents';
import { isPicked } from '../../../api/resources/staffRecords';
import {
  choicesOf,
  RecordEditor,
  withFile,
} from '../../../components/staffRecords';
import { useFederation } from '../../../context';
import { formatSize } from '../../../helpers/files/formatSize';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';
import { ChangeNoteField, PdfField } from './PdfField';

const { staff: text, categories } = strings.documents;
const largest = formatSize(limits.pdfBytes);

const newSchema = documentInputSchema.safeExtend({
  file: withFile.file
    .refine((file) => file !== null, text.fileRequired)
    .refine(
      (file) => !isPicked(file) || (file.size ?? 0) <= limits.pdfBytes,
      text.tooLarge(largest),
    ),
});

/** A note goes with a new version, and only with one. */
const changeSchema = newSchema.transform((values, context) => {
  if (!isPicked(values.file)) return { ...values, change_note: undefined };
  const noted = { change_note: values.change_note ?? '' };
  for (const { path, message } of documentVersionSchema.safeParse(noted).error
    ?.issues ?? [])
    context.addIssue({ code: 'custom', path, message });
  return values;
});

export function DocumentEditorScreen({
  route,
}: ScreenProps<'DocumentEditor'>): ReactElement {
  const id = route.params?.id;
  const { today } = useFederation();
  const others = useCachedList(documentList).items.filter(
    (other) => other.id !== id,
  );
  return (
    <RecordEditor
      kind={staffDocuments}
      id={id}
      schema={id === undefined ? newSchema : changeSchema}
      text={text}
      listScreen="StaffDocuments"
      savedNote={({ searchable }) => (searchable ? undefined : text.scanSaved)}
      initial={{ published_on: today }}
      valuesOf={({ file_path }) => ({ file: file_path, change_note: '' })}
      fields={(document) => [
        {
          name: 'file',
          label: document ? text.newVersion : text.file,
          hint: document
            ? text.newVersionHint(document.version)
            : text.fileHint(largest, limits.pdfPages),
          type: 'file',
          Control: PdfField,
        },
        id !== undefined && {
          name: 'change_note',
          label: text.changeNote,
          hint: text.changeNoteHint,
          Control: ChangeNoteField,
        },
        { name: 'title', label: text.documentTitle },
        {
          name: 'category',
          label: text.category,
          type: 'select',
          options: choicesOf(categories),
        },
        { name: 'published_on', label: text.publishedOn, type: 'date' },
        {
          name: 'in_force_from',
          label: text.inForceFrom,
          type: 'date',
          optional: true,
        },
        {
          name: 'in_force_to',
          label: text.inForceTo,
          type: 'date',
          optional: true,
        },
        {
          name: 'replaces_id',
          label: text.replaces,
          type: 'select',
          noneLabel: text.replacesNothing,
          options: others.map((other) => ({
            value: other.id,
            label: other.title,
          })),
        },
        document && {
          name: 'withdrawn',
          label: text.withdrawn,
          hint: text.withdrawnHint,
          type: 'switch',
        },
      ]}
    />
  );
}
