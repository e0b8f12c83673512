import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MappedGround } from '../../../api/resources/basemap/savedMaps';
import {
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { keepAwakePreference } from '../../../constants/mapPreferences';
import { formatSize } from '../../../helpers/files/formatSize';
import { useAction } from '../../../hooks/data/useAction';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import { LARGEST_TEXT, styles } from './styles';
import { useAutoSave } from './useAutoSave';

interface QuestionProps {
  message: string;
  answers: { label: string; onPress: () => void }[];
}

function Question({ message, answers }: QuestionProps): ReactElement {
  return (
    <View style={styles.prompt}>
      <Text
        variant="label"
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.promptText}
      >
        {message}
      </Text>
      <Row justify="flex-end" gap="xs">
        {answers.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.answer}>
            <Text
              variant="strong"
              centered
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={styles.answerText}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

interface Props {
  ground: MappedGround | null;
  groundMap: GroundMap;
  hasVerdict: boolean;
  onOpenBasemap: () => void;
}

/** One thing at a time under the banner, and never in the way of the map. */
export function Prompt({
  ground,
  groundMap,
  hasVerdict,
  onOpenBasemap,
}: Props): ReactElement | null {
  const words = strings.basemap;
  const [keepsAwake, setKeepsAwake, isRead] =
    usePreference(keepAwakePreference);
  const offeredBytes = useAutoSave(ground, groundMap);
  const save = useAction(words.notSaved, groundMap.save);
  const { status, download, progress } = groundMap;

  if (offeredBytes !== undefined) {
    const answers = [
      { label: words.onWifi, onPress: () => save.run({ wifiOnly: true }) },
      { label: words.saveNow, onPress: () => save.run() },
    ];
    return (
      <Question
        message={words.offer(formatSize(offeredBytes))}
        answers={answers}
      />
    );
  }

  const hasFailed = download?.status === 'failed';
  const isStalled =
    download?.status === 'waiting_for_wifi' ||
    download?.status === 'interrupted';
  if (hasFailed || (status === 'saving' && !isStalled)) {
    return (
      <Touchable
        onPress={onOpenBasemap}
        style={[styles.prompt, styles.progress]}
      >
        <Icon
          name={hasFailed ? 'alert-circle-outline' : 'download'}
          size={20}
        />
        <Text
          variant="label"
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.shrink}
        >
          {hasFailed ? words.notSaved : words.saving}
        </Text>
        {!hasFailed && (
          <View style={styles.grow}>
            <ProgressBar label={words.saving} progress={progress ?? 0} />
          </View>
        )}
      </Touchable>
    );
  }

  if (hasVerdict && isRead && keepsAwake === null) {
    const { message, dismiss, keepAwake } = strings.map.alertHint;
    const answers = [
      { label: dismiss, onPress: () => setKeepsAwake(false) },
      { label: keepAwake, onPress: () => setKeepsAwake(true) },
    ];
    return <Question message={message} answers={answers} />;
  }
  return null;
}
