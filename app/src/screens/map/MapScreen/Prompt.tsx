import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, toast, Touchable } from '../../../components/ui';
import { keepAwakePreference } from '../../../constants/mapPreferences';
import { formatSize } from '../../../helpers/files/formatSize';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';
import { useAction } from '../../../hooks/data/useAction';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import { LARGEST_TEXT, styles } from './styles';
import type { AutoSave } from './useAutoSave';
import { useOnce } from './useOnce';

interface Line {
  /** What it is remembered by. */
  key: string;
  message: string;
  onPress: () => void;
  dismissLabel: string;
  onDismiss?: () => void;
}

interface Props {
  groundId: string | undefined;
  groundMap: GroundMap;
  autoSave: AutoSave;
  hasVerdict: boolean;
  onOpenLayers: () => void;
}

/** One line at a time under the banner, each shown once. What it offers stays in a sheet. */
export function Prompt({
  groundId,
  groundMap,
  autoSave: { offeredBytes, hasFailed },
  hasVerdict,
  onOpenLayers,
}: Props): ReactElement | null {
  const { basemap: words, map } = strings;
  const [keepsAwake, setKeepsAwake, isRead] =
    usePreference(keepAwakePreference);
  const save = useAction(words.notSaved, groundMap.save);

  const lines: Line[] = [];
  if (offeredBytes !== undefined) {
    lines.push({
      key: `offer/${groundId}`,
      message: words.offer(formatSize(offeredBytes)),
      onPress: () => save.run(),
      dismissLabel: words.onWifi,
      onDismiss: () => save.run({ wifiOnly: true }),
    });
  }
  if (hasFailed) {
    lines.push({
      key: `unsaved/${groundId}`,
      message: words.notSaved,
      onPress: onOpenLayers,
      dismissLabel: map.dismiss,
    });
  }
  if (hasVerdict && isRead && keepsAwake === null) {
    lines.push({
      key: 'keep-awake',
      message: map.alertHint.message,
      onPress: () => {
        setKeepsAwake(true);
        toast.info(map.alertHint.kept, map.alertHint.keptDetail);
      },
      dismissLabel: map.dismiss,
    });
  }

  const [line, close] = useOnce(lines);
  if (!line) return null;
  return (
    <View testID="prompt" style={styles.prompt}>
      <View style={styles.promptPill} />
      <Touchable
        onPress={() => {
          close();
          line.onPress();
        }}
        style={styles.promptAction}
      >
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.promptText}
        >
          {line.message}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={line.dismissLabel}
        onPress={() => {
          close();
          line.onDismiss?.();
        }}
      />
    </View>
  );
}
