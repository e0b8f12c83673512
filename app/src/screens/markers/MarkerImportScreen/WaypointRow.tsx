import {
  markerLimits,
  type MarkerType,
  type PreviewedWaypoint,
} from '@hunting/core/markers';
import type { ReactElement } from 'react';
import { PinSymbol } from '../../../components/map/PinSymbol';
import {
  Badge,
  Card,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { markerSymbol } from '../../../constants/mapPins';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { styles } from './styles';

/** Enough of a shortened note to see where it now ends. */
const ENDING = 80;

interface Props {
  waypoint: PreviewedWaypoint;
  type: MarkerType;
  /** Said under its name. */
  remark?: string | undefined;
  ticked: boolean;
  onToggle: () => void;
}

export function WaypointRow({
  waypoint: { name, notes, cut },
  type,
  remark,
  ticked,
  onToggle,
}: Props): ReactElement {
  const { importing, types } = strings.markers;
  return (
    <Card flush>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        onPress={onToggle}
        style={styles.row}
      >
        <Row gap="md">
          <PinSymbol symbol={markerSymbol(type)} size={36} />
          <Stack grow gap="xs">
            <Text variant="strong">{name}</Text>
            <Text variant="caption" numberOfLines={2}>
              {notes
                ? `${types[type]} · ${notes.replace(/\s+/g, ' ')}`
                : types[type]}
            </Text>
            {remark !== undefined && (
              <Text variant="caption" tone="warning">
                {remark}
              </Text>
            )}
            {cut.map((field) => (
              <Badge
                key={field}
                tone="warning"
                icon="content-cut"
                label={importing.cut[field](markerLimits[field])}
              />
            ))}
            {cut.includes('notes') && (
              <Text variant="caption">
                {importing.endsWith(notes.slice(-ENDING))}
              </Text>
            )}
          </Stack>
          <Icon
            name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={ticked ? colors.primary : colors.muted}
          />
        </Row>
      </Touchable>
    </Card>
  );
}
