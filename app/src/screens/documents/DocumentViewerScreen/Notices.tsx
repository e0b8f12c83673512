import { formatDay } from '@hunting/core/dates';
import { standingOf, type LibraryDocument } from '@hunting/core/documents';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { DownloadProgress } from '../../../components/downloads/DownloadProgress';
import { Notice } from '../../../components/ui';
import { useFederation } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../hooks/data/useAppState';
import { useDocumentDownload } from '../../../hooks/documents/useDocuments';
import { strings } from '../../../i18n';
import { hasUpdate, saveAsked } from '../../../reducers/documents';
import { styles } from './styles';

interface Props {
  document: LibraryDocument;
  replacement?: LibraryDocument;
}

/** Says so whenever the pages below are not the rule of today. */
export function Notices({ document, replacement }: Props): ReactElement | null {
  const { viewer, badges, saving } = strings.documents;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { today } = useFederation();
  const copy = useAppSelector(({ documents }) => documents.copies[document.id]);
  const download = useDocumentDownload(document.id);
  const standing = standingOf(document, today);
  const outdated = copy !== undefined && hasUpdate(copy, document);
  if (standing === 'in_force' && !outdated) return null;

  const notices: Record<
    Exclude<typeof standing, 'in_force'>,
    ComponentProps<typeof Notice>
  > = {
    withdrawn: { tone: 'danger', message: viewer.withdrawn },
    expired: {
      tone: 'danger',
      message: viewer.expired(formatDay(document.in_force_to ?? today)),
    },
    upcoming: {
      message: viewer.upcoming(formatDay(document.in_force_from ?? today)),
    },
    replaced: {
      tone: 'danger',
      message: viewer.replaced(replacement?.title),
      action: replacement && {
        label: viewer.openCurrent,
        onPress: () =>
          navigation.replace('DocumentViewer', { id: replacement.id }),
      },
    },
  };
  const fetching = download && download.status !== 'waiting_for_wifi';
  const update = {
    label: saving.updateNow,
    onPress: () => dispatch(saveAsked([document])),
  };
  return (
    <ScrollView
      tabIndex={0}
      style={styles.notices}
      contentContainerStyle={[styles.column, styles.noticeList]}
    >
      {standing !== 'in_force' && <Notice {...notices[standing]} />}
      {outdated && (
        <Notice
          tone="warning"
          icon="update"
          title={badges.update}
          message={viewer.update(document.change_note)}
          action={fetching && download.status !== 'failed' ? undefined : update}
        />
      )}
      {outdated && fetching && (
        <DownloadProgress label={saving.progress} download={download} />
      )}
    </ScrollView>
  );
}
