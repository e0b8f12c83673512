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

interface SavingProps {
  message: string;
  /** From 0 to 1. Without it, the saving has stopped. */
  progress?: number;
  onPress: () => void;
}

function Saving({ message, progress, onPress }: SavingProps): ReactElement {
  const isMoving = progress !== undefined;
  return (
    <Touchable onPress={onPress} style={[styles.prompt, styles.progress]}>
      <Icon name={isMoving ? 'download' : 'alert-circle-outline'} size={20} />
      <Text
        variant="label"
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.shrink}
      >
        {message}
      </Text>
      {isMoving && (
        <View style={styles.grow}>
          <ProgressBar label={message} progress={progress} />
        </View>
      )}
    </Touchable>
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
  const { offeredBytes, hasFailed } = useAutoSave(ground, groundMap);
  const save = useAction(words.notSaved, groundMap.save);
  const { status, download, holdUp, progress = 0 } = groundMap;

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

  if (hasFailed || download?.status === 'failed')
    return <Saving message={words.notSaved} onPress={onOpenBasemap} />;
  if (status === 'saving' && !holdUp)
    return (
      <Saving
        message={words.saving}
        progress={progress}
        onPress={onOpenBasemap}
      />
    );

  if (hasVerdict && isRead && keepsAwake === null) {
    const { message, dismiss, keepAwake } = strings.map.alertHint;
    const answers = [
      { label: dismiss, onPress: () => setKeepsAwake(false) },
      { label: keepAwake, onPress: () => setKeepsAwake(true) },
    ];
    return <Question message={message} answers={answers} />;
  }
  return holdUp && status === 'saving' ? (
    <Saving message={words.heldUp} onPress={onOpenBasemap} />
  ) : null;
}
