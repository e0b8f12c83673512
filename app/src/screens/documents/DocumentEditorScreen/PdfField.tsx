import { limits } from '@hunting/core/limits';
import type { ReactElement } from 'react';
import { FieldFrame } from '../../../components/form';
import { Button, Fact, Stack } from '../../../components/ui';
import { formatSize } from '../../../helpers/files/formatSize';
import {
  pickDocument,
  type PickedDocument,
} from '../../../helpers/files/pickDocument';
import { strings } from '../../../i18n';

interface Props {
  label: string;
  hint?: string;
  file: PickedDocument | null;
  error?: string;
  onChange: (file: PickedDocument) => void;
}

export function PdfField({
  label,
  hint,
  file,
  error,
  onChange,
}: Props): ReactElement {
  const { staff } = strings.documents;
  async function choose(): Promise<void> {
    const picked = await pickDocument('application/pdf');
    if (picked) onChange(picked);
  }
  return (
    <FieldFrame
      label={label}
      hint={
        hint ?? staff.fileHint(formatSize(limits.pdfBytes), limits.pdfPages)
      }
      error={error}
    >
      <Stack gap="sm">
        {file && (
          <Fact
            icon="file-pdf-box"
            label={formatSize(file.size ?? 0)}
            value={file.name}
          />
        )}
        <Button
          variant="secondary"
          icon="paperclip"
          label={file ? staff.chooseAnother : staff.chooseFile}
          onPress={() => void choose()}
        />
      </Stack>
    </FieldFrame>
  );
}
