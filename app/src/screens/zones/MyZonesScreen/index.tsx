import { type ReactElement, useMemo } from 'react';
import { UnsentStatus } from '../../../components/queue/UnsentStatus';
import { List } from '../../../components/ui';
import { ZoneCard } from '../../../components/zones/ZoneCard';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { describeShape } from '../../../helpers/zones/sketch';
import { useOwnZones } from '../../../hooks/zones/useOwnZones';
import { strings } from '../../../i18n';

export function MyZonesScreen({
  navigation,
}: ScreenProps<'MyZones'>): ReactElement {
  const words = strings.zones.own;
  const source = useOwnZones();
  const zones = useMemo(
    () => [...source.items].sort((a, b) => a.name.localeCompare(b.name)),
    [source.items],
  );
  return (
    <List
      source={source}
      items={zones}
      renderItem={(zone) => (
        <ZoneCard
          zone={zone}
          extent={describeShape(zone.geometry, zone.buffer_m)}
          onPress={() => navigation.navigate('ZoneEditor', { id: zone.id })}
        >
          {zone.unsent && <UnsentStatus unsent={zone.unsent} />}
        </ZoneCard>
      )}
      empty={{
        illustration: 'map',
        title: words.none,
        message: words.noneHint,
      }}
      action={{
        label: strings.zones.draw,
        onPress: () => navigation.navigate('ZoneEditor'),
      }}
    />
  );
}
