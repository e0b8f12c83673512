import type { Point } from '@hunting/core/geometry';
import { memo, type ReactElement } from 'react';
import { PinSymbol } from '../../../components/map/PinSymbol';
import {
  Card,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { UnsentBadge } from '../../../components/queue/UnsentStatus';
import { UpkeepBadge } from '../../../components/markers/UpkeepBadge';
import { markerSymbol } from '../../../constants/mapPins';
import { typeAndDistance } from '../../../helpers/markers/markerText';
import type { OwnMarker } from '../../../hooks/markers/useMarkers';
import { colors } from '../../../theme';
import { styles } from './styles';

interface Props {
  marker: OwnMarker;
  origin: Point | null;
  /** Makes the card a checkbox. */
  ticked: boolean | undefined;
  onPress: (id: string) => void;
}

export const MarkerCard = memo(function MarkerCard({
  marker,
  origin,
  ticked,
  onPress,
}: Props): ReactElement {
  const { id, type, name, unsent, check_interval_days } = marker;
  const tick = ticked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <Card flush style={ticked && styles.ticked}>
      <Touchable
        role={ticked === undefined ? 'button' : 'checkbox'}
        aria-checked={ticked}
        onPress={() => onPress(id)}
        style={styles.card}
      >
        <Row gap="md">
          <PinSymbol symbol={markerSymbol(type)} />
          <Stack grow gap="xs">
            <Text variant="title">{name}</Text>
            <Text variant="caption">{typeAndDistance(marker, origin)}</Text>
            {(unsent !== undefined || check_interval_days !== null) && (
              <Row wrap gap="xs">
                <UpkeepBadge marker={marker} />
                {unsent && <UnsentBadge unsent={unsent} />}
              </Row>
            )}
          </Stack>
          <Icon
            name={ticked === undefined ? 'chevron-right' : tick}
            color={ticked ? colors.primary : colors.muted}
          />
        </Row>
      </Touchable>
    </Card>
  );
});
