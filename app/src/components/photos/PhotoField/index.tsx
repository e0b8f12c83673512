import { limits } from '@hunting/core/limits';
import { photoPath, type PhotoRecordKind } from '@hunting/core/photos';
import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { discardPhotos } from '../../../api/storage/images';
import { useSession } from '../../../context';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { FieldFrame } from '../../form';
import { PhotoTiles } from '../PhotoGrid';
import { PhotoViewer } from '../PhotoViewer';
import {
  Icon,
  MenuRow,
  Notice,
  Sheet,
  Text,
  Touchable,
  useSheet,
} from '../../ui';
import { styles } from './styles';
import { usePhotoAttaching, type PhotoProblem } from './usePhotoAttaching';

interface Props {
  kind: PhotoRecordKind;
  recordId: string;
  /** Photo ids. A new one's file is at `unsentPhotoPath`. */
  value: readonly string[];
  onChange: (photoIds: string[]) => void;
  /** Those that the saved record has: removing one leaves its file to the queue. */
  savedIds?: readonly string[];
  /** Save the draft here: Android may kill the app while the camera is open. */
  onBeforePick?: () => unknown;
  /** Saving before this resolves would leave photos out. `onChange` is called until then, on a closed screen too. */
  onPreparing?: (prepared: Promise<void>) => void;
  error?: string;
}

function Problem({ problem }: { problem: PhotoProblem }): ReactElement {
  if ('message' in problem)
    return <Notice tone="warning" message={problem.message} />;
  return (
    <Notice
      tone="warning"
      {...strings.photos.denied[problem.denied]}
      action={{
        label: strings.photos.openSettings,
        onPress: () => void openSettings(),
      }}
    />
  );
}

export function PhotoField({
  kind,
  recordId,
  value,
  onChange,
  savedIds = [],
  error,
  ...events
}: Props): ReactElement {
  const { photos: text } = strings;
  const { accountId } = useSession();
  const sheet = useSheet();
  const [tapped, setTapped] = useState<{
    id: string;
    index: number;
    title: string;
  }>();
  const [viewed, setViewed] = useState<number | null>(null);
  // Photos arrive one by one, sooner than the form hands each new list back.
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);
  function change(photoIds: string[]): void {
    latest.current = photoIds;
    onChange(photoIds);
  }

  const room = Math.max(0, limits.photosPerRecord - value.length);
  const { pick, busy, problem } = usePhotoAttaching({
    ...events,
    recordId,
    room,
    onAttached: (id) => change([...latest.current, id]),
  });

  function openSheet(index?: number): void {
    const id = index === undefined ? undefined : value[index];
    setTapped(
      id === undefined || index === undefined
        ? undefined
        : { id, index, title: text.numbered(index + 1, value.length) },
    );
    sheet.open();
  }

  function remove(id: string): void {
    sheet.close();
    change(value.filter((each) => each !== id));
    if (accountId && !savedIds.includes(id))
      void discardPhotos(accountId, [id]);
  }

  const paths = value.map((id) => photoPath(kind, recordId, id));
  return (
    <FieldFrame
      label={text.label}
      error={error}
      counter={strings.common.counter(value.length, limits.photosPerRecord)}
    >
      {/* Above the tiles, which are often the last thing on screen. */}
      {problem && <Problem problem={problem} />}
      <PhotoTiles paths={paths} onPress={openSheet}>
        {room > 0 && (
          <Touchable
            aria-label={busy ? text.preparing : text.add}
            aria-busy={busy}
            disabled={busy}
            onPress={() => openSheet()}
            style={styles.add}
          >
            {busy ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon
                name="camera-plus-outline"
                size={28}
                color={colors.primary}
              />
            )}
            <Text variant="label" centered style={styles.addText}>
              {text.add}
            </Text>
          </Touchable>
        )}
      </PhotoTiles>
      <Sheet {...sheet.props} flush title={tapped?.title ?? text.sheetTitle}>
        {tapped ? (
          <>
            <MenuRow
              icon="fullscreen"
              label={text.view}
              trailing={null}
              onPress={() => sheet.closeThen(() => setViewed(tapped.index))}
            />
            <MenuRow
              icon="trash-can-outline"
              tone="danger"
              label={text.remove}
              trailing={null}
              onPress={() => remove(tapped.id)}
            />
          </>
        ) : (
          <>
            <MenuRow
              icon="camera-outline"
              label={text.camera}
              trailing={null}
              onPress={() => sheet.closeThen(() => pick('camera'))}
            />
            <MenuRow
              icon="image-multiple-outline"
              label={text.gallery}
              trailing={null}
              onPress={() => sheet.closeThen(() => pick('library'))}
            />
          </>
        )}
      </Sheet>
      <PhotoViewer paths={paths} index={viewed} onChange={setViewed} />
    </FieldFrame>
  );
}
