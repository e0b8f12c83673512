import type { Zone } from '@hunting/core/zones';
import type { ReactElement, ReactNode } from 'react';
import { zoneDates } from '../../helpers/land/zoneText';
import { strings } from '../../i18n';
import { ZoneSwatch } from '../land/ZoneSwatch';
import { Card, MetaLine, Row, Text } from '../ui';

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
  return (
    <Card title={zone.name} onPress={onPress}>
      <Row wrap>
        <ZoneSwatch kind={zone.kind} />
        <Text variant="label">{strings.land.kinds[zone.kind]}</Text>
      </Row>
      <MetaLine icon="vector-polygon" text={extent} />
      <MetaLine icon="calendar-range" text={zoneDates(zone)} />
      <MetaLine icon="text" text={zone.note} lines={2} />
      {children}
    </Card>
  );
}
