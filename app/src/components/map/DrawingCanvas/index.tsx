import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../../i18n';
import { Button, Row, Stack, Text } from '../../ui';
import { useRegisterInView } from '../ShapeMap';
import { DrawingMap, type DrawingMapProps } from './DrawingMap';
import { styles } from './styles';
import { type Centring, useCentring } from './useCentring';
import type { Drawing } from './useDrawing';

export { useDrawing } from './useDrawing';

const words = strings.drawing;

interface Props extends DrawingMapProps {
  /** The stored corners have not been read yet. */
  isReading?: boolean;
  onFinish: () => void;
}

function statusOf(
  { kind, corners, geometry, fault, hectares }: Drawing,
  stage: Centring['stage'],
): [title: string, hint: string] {
  if (stage === 'centring') return [words.centring, words.centringHint];
  const count = words[kind].count(corners.length);
  const hint =
    stage === 'too_far_out'
      ? words.tooFarOut
      : words[kind][geometry ? 'adjust' : 'start'];
  return [
    hectares === null
      ? count
      : `${strings.grounds.hectares(hectares)} · ${count}`,
    fault ?? hint,
  ];
}

/** A map on which an area, a line or a point is tapped out. It fills its parent. */
export function DrawingCanvas({
  isReading = false,
  onFinish,
  ...map
}: Props): ReactElement {
  const { drawing, forStaff = false } = map;
  const register = useRegisterInView(forStaff);
  const centring = useCentring(
    drawing.corners,
    isReading,
    forStaff ? register : null,
  );
  const [title, hint] = statusOf(drawing, centring.stage);
  return (
    <View style={styles.fill}>
      <DrawingMap {...map} centring={centring} grounds={register.grounds} />
      <Stack gap="sm" style={styles.panel}>
        <View aria-live="polite">
          <Text variant="title">{title}</Text>
          <Text variant="caption" tone={drawing.fault ? 'danger' : undefined}>
            {hint}
          </Text>
        </View>
        <Row wrap>
          <Button
            variant="secondary"
            icon="undo"
            label={words.undo}
            disabled={drawing.corners.length === 0}
            onPress={drawing.undo}
            style={styles.button}
          />
          <Button
            icon="check"
            label={words.finish}
            disabled={!drawing.isFinished}
            onPress={onFinish}
            style={styles.button}
          />
        </Row>
      </Stack>
    </View>
  );
}
