import {
  downloadSizeOf,
  isOutdated,
  type LibraryDocument,
} from '@hunting/core/documents';
import type { ReactElement } from 'react';
import { sectionsByCategory } from '../../../components/documents/DocumentSummary';
import { DownloadProgress } from '../../../components/downloads/DownloadProgress';
import {
  Button,
  Card,
  confirm,
  Icon,
  MenuRow,
  Sheet,
  Stack,
  Text,
  useSheet,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { formatSize } from '../../../helpers/files/formatSize';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../hooks/data/useAppState';
import type { DocumentLibrary } from '../../../hooks/documents/useDocuments';
import { strings } from '../../../i18n';
import {
  cancelAsked,
  documentDownloads,
  isSavedAndCurrent,
  removalAsked,
  saveAsked,
} from '../../../reducers/documents';
import { colors } from '../../../theme';
import { styles } from './styles';

const { saving } = strings.documents;

const sizeOf = (documents: LibraryDocument[]): string =>
  formatSize(
    documents.reduce((sum, document) => sum + downloadSizeOf(document), 0),
  );

/** A single download shows on its own card. */
function BatchProgress(): ReactElement | null {
  const dispatch = useAppDispatch();
  const batch = documentDownloads(
    useAppSelector(({ downloads }) => downloads),
  ).filter(
    ({ job, status }) =>
      job.details.saved && !job.wifiOnly && status !== 'failed',
  );
  const current = batch.find(({ status }) => status !== 'waiting') ?? batch[0];
  if (!current || batch.length < 2) return null;
  const ids = batch.map(({ job }) => job.details.document.id);
  return (
    <Stack gap="xs" style={styles.saving}>
      <Text variant="label">{saving.left(batch.length)}</Text>
      <DownloadProgress label={saving.progress} download={current} />
      <Button
        variant="text"
        icon="close"
        label={saving.cancelAll}
        onPress={() => dispatch(cancelAsked(ids))}
      />
    </Stack>
  );
}

/** What is on the phone, and saving many documents at once. */
export function OfflineShelf({
  documents,
  copies,
}: Pick<DocumentLibrary, 'documents' | 'copies'>): ReactElement {
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const { today } = useFederation();
  const stored = Object.values(copies);
  const saved = stored.filter((copy) => copy.saved && !copy.damaged).length;
  const spaceUsed = saving.spaceUsed(
    sizeOf(stored.map((copy) => copy.document)),
  );
  const applying = documents.filter((document) => !isOutdated(document, today));

  function choice(
    label: string,
    group: readonly LibraryDocument[],
  ): ReactElement | null {
    if (group.length === 0) return null;
    const missing = group.filter(
      (document) => !isSavedAndCurrent(copies[document.id], document),
    );
    const done = missing.length === 0;
    return (
      <MenuRow
        key={label}
        label={label}
        description={
          done
            ? saving.allSaved
            : saving.toSave(missing.length, sizeOf(missing))
        }
        disabled={done}
        trailing={
          <Icon
            name={done ? 'check' : 'tray-arrow-down'}
            color={done ? colors.success : colors.primary}
          />
        }
        onPress={() => {
          dispatch(saveAsked(missing));
          sheet.close();
        }}
      />
    );
  }

  async function removeAll(): Promise<void> {
    const agreed = await confirm({
      title: saving.removeAllTitle,
      message: saving.removeAllMessage,
      confirmLabel: saving.remove,
      destructive: true,
    });
    if (agreed) dispatch(removalAsked(Object.keys(copies)));
  }

  return (
    <Card flush>
      <MenuRow
        icon="cloud-download-outline"
        label={saving.summary(saved, documents.length)}
        description={saved > 0 ? spaceUsed : saving.summaryHint}
        onPress={sheet.open}
      />
      <BatchProgress />
      <Sheet flush title={saving.save} {...sheet.props}>
        {choice(saving.everything, applying)}
        {sectionsByCategory(applying).map(({ title, items }) =>
          choice(title, items),
        )}
        <Stack gap="sm" style={styles.inset}>
          <Text variant="caption">{saving.leftOut}</Text>
          {stored.length > 0 && (
            <>
              <Text variant="label">{spaceUsed}</Text>
              <Button
                variant="dangerText"
                icon="trash-can-outline"
                label={saving.removeAll}
                onPress={() => sheet.closeThen(() => void removeAll())}
              />
            </>
          )}
        </Stack>
      </Sheet>
    </Card>
  );
}
