import {
  documentCategories,
  type LibraryDocument,
} from '@hunting/core/documents';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  changeDocument,
  deleteDocument,
  uploadPdf,
} from '../../../api/resources/documents';
import {
  DateField,
  Form,
  SelectField,
  SwitchField,
  TextField,
  useZodForm,
} from '../../../components/form';
import { ProgressBar, Text, toast } from '../../../components/ui';
import { useFederation } from '../../../context';
import { newId } from '../../../helpers/ids';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import type { PickedDocument } from '../../../helpers/files/pickDocument';
import { strings } from '../../../i18n';
import { PdfField } from './PdfField';
import {
  existingDocumentSchema,
  newDocumentSchema,
  type DocumentFormValues,
} from './schema';

const { staff, categories } = strings.documents;
const CATEGORIES = documentCategories.map((value) => ({
  value,
  label: categories[value],
}));

interface Props {
  document?: LibraryDocument;
  others: LibraryDocument[];
}

export function DocumentForm({ document, others }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useFederation();
  const [sent, setSent] = useState<number | null>(null);
  const [writeKey] = useState(newId);
  const form = useZodForm(
    document ? existingDocumentSchema : newDocumentSchema,
    {
      title: document?.title ?? '',
      category: document?.category,
      published_on: document?.published_on ?? today,
      in_force_from: document?.in_force_from ?? null,
      in_force_to: document?.in_force_to ?? null,
      replaces_id: document?.replaces_id ?? null,
      withdrawn: document?.withdrawn ?? false,
      file: null,
      change_note: '',
    },
  );
  const { control } = form;
  const { field: pdf, fieldState } = useController({ control, name: 'file' });

  function choose(file: PickedDocument): void {
    pdf.onChange(file);
    void form.trigger('file');
    if (form.getValues('title') === '')
      form.setValue(
        'title',
        file.name.replace(/\.pdf$/i, '').replace(/_+/g, ' '),
      );
  }

  async function save({
    file,
    change_note,
    withdrawn,
    ...details
  }: DocumentFormValues): Promise<void> {
    if (document) await changeDocument(document.id, { ...details, withdrawn });
    let scan = false;
    if (file) {
      setSent(0);
      const target = document
        ? { id: document.id, change_note }
        : { details, writeKey };
      const stored = await uploadPdf(target, file, setSent).finally(() =>
        setSent(null),
      );
      scan = !stored.searchable;
    }
    toast.success(strings.common.saved, scan ? staff.scanSaved : undefined);
    navigation.goBack();
  }

  const stage = sent === 1 ? staff.reading : staff.uploading;
  return (
    <Form
      form={form}
      onSubmit={save}
      submitLabel={document ? strings.common.save : staff.publish}
      footer={
        sent !== null && (
          <>
            <Text variant="caption">{stage}</Text>
            <ProgressBar
              label={stage}
              progress={sent === 1 ? undefined : sent}
            />
          </>
        )
      }
      removal={
        document && {
          title: staff.deleteTitle,
          message: staff.deleteMessage,
          run: () =>
            deleteDocument(document.id).then(() => navigation.goBack()),
        }
      }
    >
      <PdfField
        label={document ? staff.newVersion : staff.file}
        hint={document && staff.newVersionHint(document.version)}
        file={pdf.value}
        error={fieldState.error?.message}
        onChange={choose}
      />
      {document && pdf.value && (
        <TextField
          control={control}
          name="change_note"
          label={staff.changeNote}
          hint={staff.changeNoteHint}
        />
      )}
      <TextField control={control} name="title" label={staff.documentTitle} />
      <SelectField
        control={control}
        name="category"
        label={staff.category}
        options={CATEGORIES}
      />
      <DateField
        control={control}
        name="published_on"
        label={staff.publishedOn}
      />
      <DateField
        optional
        control={control}
        name="in_force_from"
        label={staff.inForceFrom}
      />
      <DateField
        optional
        control={control}
        name="in_force_to"
        label={staff.inForceTo}
      />
      <SelectField
        control={control}
        name="replaces_id"
        label={staff.replaces}
        noneLabel={staff.replacesNothing}
        options={others.map(({ id, title }) => ({ value: id, label: title }))}
      />
      {document && (
        <SwitchField
          control={control}
          name="withdrawn"
          label={staff.withdrawn}
          hint={staff.withdrawnHint}
        />
      )}
    </Form>
  );
}
