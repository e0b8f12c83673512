import type { LibraryDocument } from '@hunting/core/documents';
import type { ReactElement } from 'react';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../hooks/data/useAppState';
import { useDocumentDownload } from '../../../hooks/documents/useDocuments';
import { strings } from '../../../i18n';
import {
  cancelAsked,
  hasUpdate,
  removalAsked,
  saveAsked,
} from '../../../reducers/documents';
import { DocumentBadges } from '../DocumentSummary';
import { DownloadProgress } from '../../downloads/DownloadProgress';
import { Button, confirm, Row, Stack, type IconName } from '../../ui';
import { styles } from './styles';

/** A document's badges, and what can be done next about its copy: save, cancel, update or remove. */
export function DocumentSaving({
  document,
}: {
  document: LibraryDocument;
}): ReactElement {
  const { saving } = strings.documents;
  const dispatch = useAppDispatch();
  const copy = useAppSelector(({ documents }) => documents.copies[document.id]);
  const fetching = useDocumentDownload(document.id);
  const download = fetching?.job.details.saved ? fetching : undefined;
  const outdated = copy?.saved === true && hasUpdate(copy, document);

  function saveLabel(): string | null {
    if (download?.status === 'failed') return strings.common.retry;
    if (download && download.status !== 'waiting_for_wifi') return null;
    if (outdated) return saving.updateNow;
    if (download) return saving.saveNow;
    if (!copy?.saved) return saving.save;
    return copy.damaged ? saving.saveAgain : null;
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: saving.removeTitle,
      message: document.withdrawn
        ? saving.removeLastMessage
        : saving.removeMessage,
      confirmLabel: saving.remove,
      destructive: true,
    });
    if (agreed) dispatch(removalAsked([document.id]));
  }

  const button = (
    label: string,
    icon: IconName,
    onPress: () => unknown,
  ): ReactElement => (
    <Button
      variant="text"
      label={label}
      icon={icon}
      accessibilityLabel={saving.of(label, document.title)}
      onPress={onPress}
      style={styles.button}
    />
  );
  const label = saveLabel();
  const cancellable =
    download && !(outdated && download.status === 'waiting_for_wifi');
  return (
    <Stack gap="xs">
      {download && (
        <DownloadProgress
          label={saving.of(saving.progress, document.title)}
          download={download}
        />
      )}
      <Row wrap gap="xs">
        <DocumentBadges document={document} copy={copy} />
        <Row wrap gap="xs" justify="flex-end" style={styles.actions}>
          {cancellable
            ? button(strings.common.cancel, 'close', () =>
                dispatch(cancelAsked([document.id])),
              )
            : copy?.saved && button(saving.remove, 'trash-can-outline', remove)}
          {label !== null &&
            button(label, 'tray-arrow-down', () =>
              dispatch(saveAsked([document])),
            )}
        </Row>
      </Row>
    </Stack>
  );
}
