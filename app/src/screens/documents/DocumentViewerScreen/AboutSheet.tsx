import { formatDay } from '@hunting/core/dates';
import type { LibraryDocument } from '@hunting/core/documents';
import type { ReactElement } from 'react';
import { DocumentSaving } from '../../../components/documents/DocumentSaving';
import { DocumentHeading } from '../../../components/documents/DocumentSummary';
import {
  Button,
  Fact,
  Sheet,
  toast,
  type SheetControl,
} from '../../../components/ui';
import { shareFile } from '../../../helpers/files/shareFile';

import { strings } from '../../../i18n';
import type { OpenCopy } from './useOpenCopy';

interface Props {
  sheet: SheetControl;
  document: LibraryDocument;
  open: OpenCopy;
}

export function AboutSheet({
  sheet,
  document,
  open: { onPhone, uri },
}: Props): ReactElement {
  const { viewer, categories } = strings.documents;

  const share = (): void =>
    void shareFile({
      name: `${document.title}.pdf`,
      mimeType: 'application/pdf',
      content: { uri },
    }).catch(() => toast.error(viewer.notShared));
  return (
    <Sheet
      title={categories[document.category]}
      {...sheet.props}
      footer={
        <Button
          icon="share-variant-outline"
          label={viewer.share}
          onPress={() => sheet.closeThen(share)}
        />
      }
    >
      <DocumentHeading document={document} />
      <Fact
        label={viewer.version(onPhone.version, formatDay(onPhone.uploaded_on))}
        value={onPhone.change_note}
      />
      <DocumentSaving document={document} />
    </Sheet>
  );
}
