import { isInForce } from '@hunting/core/land';
import type { Zone } from '@hunting/core/zones';
import type { ReactElement, ReactNode } from 'react';
import { useFederation } from '../../context';
import { zoneDates } from '../../helpers/land/zoneText';
import { strings } from '../../i18n';
import { ZoneSwatch } from '../land/ZoneSwatch';
import { Badge, Card, MetaLine, Row, Text } from '../ui';

interface Props {
  zone: Omit<Zone, 'geometry' | 'owner_profile_id'>;
  /** Its shape, or the shapes of a layer, in words. */
  extent: string;
  onPress: () => void;
  children?: ReactNode;
}

export function ZoneCard({
  zone,
  extent,
  onPress,
  children,
}: Props): ReactElement {
  const { today } = useFederation();
  const { ended, notBegun } = strings.zones;
  return (
    <Card title={zone.name} onPress={onPress}>
      <Row wrap>
        <ZoneSwatch kind={zone.kind} />
        <Text variant="label">{strings.land.kinds[zone.kind]}</Text>
        {!isInForce(zone, today) && (
          <Badge
            tone="warning"
            icon="eye-off-outline"
            label={zone.valid_to && zone.valid_to < today ? ended : notBegun}
          />
        )}
      </Row>
      <MetaLine icon="vector-polygon" text={extent} />
      <MetaLine icon="calendar-range" text={zoneDates(zone)} />
      <MetaLine icon="text" text={zone.note} lines={2} />
      {children}
    </Card>
  );
}
