import type { LibraryDocument } from '@hunting/core/documents';
import type { ReactElement } from 'react';
import { DocumentSummary } from '../../../components/documents/DocumentSummary';
import { DownloadProgress } from '../../../components/downloads/DownloadProgress';
import { Card, EmptyState, ProgressBar, Screen } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useDocumentDownload } from '../../../hooks/documents/useDocuments';
import { strings } from '../../../i18n';
import { openAsked, type DocumentCopy } from '../../../reducers/documents';

interface Props {
  document: LibraryDocument;
  copy?: DocumentCopy;
}

/** Stands in for the pages until their file is on the device. */
export function Opening({ document, copy }: Props): ReactElement {
  const { viewer } = strings.documents;
  const dispatch = useAppDispatch();
  const download = useDocumentDownload(document.id);
  const stuck =
    download?.status === 'interrupted' || download?.status === 'failed';
  const problem =
    download?.problem && strings.downloads.problems[download.problem];
  return (
    <Screen>
      <Card>
        <DocumentSummary document={document} copy={copy} />
        {!download && <ProgressBar label={viewer.opening} />}
        {download && !stuck && (
          <DownloadProgress label={viewer.opening} download={download} />
        )}
      </Card>
      {stuck && (
        <EmptyState
          illustration={problem ? 'error' : 'offline'}
          title={copy?.saved ? viewer.damaged : viewer.notOnPhone}
          message={problem ?? viewer.needsSignal}
          action={{
            label: strings.common.retry,
            icon: 'refresh',
            onPress: () => dispatch(openAsked(document)),
          }}
        />
      )}
    </Screen>
  );
}
