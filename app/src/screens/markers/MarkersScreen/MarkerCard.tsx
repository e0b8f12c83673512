import type { Point } from '@hunting/core/geometry';
import { memo, type ReactElement } from 'react';
import { PinSymbol } from '../../../components/map/PinSymbol';
import { Card, Icon, Row, Stack, Text } from '../../../components/ui';
import { UnsentBadge } from '../../../components/queue/UnsentStatus';
import { UpkeepBadge } from '../../../components/markers/UpkeepBadge';
import { markerSymbol } from '../../../constants/mapPins';
import { typeAndDistance } from '../../../helpers/markers/markerText';
import type { OwnMarker } from '../../../hooks/markers/useMarkers';
import { colors } from '../../../theme';

interface Props {
  marker: OwnMarker;
  origin: Point | null;
  onOpen: (id: string) => void;
}

export const MarkerCard = memo(function MarkerCard({
  marker,
  origin,
  onOpen,
}: Props): ReactElement {
  const { id, type, name, unsent, check_interval_days } = marker;
  return (
    <Card onPress={() => onOpen(id)}>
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
        <Icon name="chevron-right" color={colors.muted} />
      </Row>
    </Card>
  );
});
