import type { ReactElement } from 'react';
import {
  useController,
  useFormContext,
  useWatch,
  type FieldValues,
} from 'react-hook-form';
import { isPicked, type RecordFile } from '../../../api/resources/staffRecords';
import {
  FieldFrame,
  TextField,
  type FieldProps,
} from '../../../components/form';
import { Button, Fact, Stack } from '../../../components/ui';
import { formatSize } from '../../../helpers/files/formatSize';
import { pickDocument } from '../../../helpers/files/pickDocument';
import { strings } from '../../../i18n';

const PDF = 'application/pdf';

export function PdfField<Input extends FieldValues>({
  control,
  name,
  ...frame
}: FieldProps<Input, unknown>): ReactElement {
  const { staff } = strings.documents;
  const form = useFormContext();
  const { field, fieldState } = useController({ control, name });
  const file: RecordFile = field.value;

  async function choose(): Promise<void> {
    const picked = await pickDocument(PDF);
    if (!picked) return;
    field.onChange({ ...picked, type: PDF });
    void form.trigger(name);
    const title = picked.name.replace(/\.pdf$/i, '').replace(/_+/g, ' ');
    if (form.getValues('title') === '') form.setValue('title', title);
  }

  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Stack gap="sm">
        {isPicked(file) && (
          <Fact
            icon="file-pdf-box"
            label={formatSize(file.size ?? 0)}
            value={file.name}
          />
        )}
        <Button
          variant="secondary"
          icon="paperclip"
          label={isPicked(file) ? staff.chooseAnother : staff.chooseFile}
          onPress={() => void choose()}
        />
      </Stack>
    </FieldFrame>
  );
}

/** Shown once a new version has been chosen. */
export function ChangeNoteField<Input extends FieldValues>(
  props: FieldProps<Input, unknown>,
): ReactElement | null {
  const file: RecordFile = useWatch({ name: 'file' });
  return isPicked(file) ? <TextField {...props} /> : null;
}
