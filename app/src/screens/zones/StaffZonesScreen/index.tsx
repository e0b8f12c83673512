import type { StaffZone, ZoneLayer } from '@hunting/core/zones';
import { type ReactElement, useMemo } from 'react';
import { staffZones, zoneLayers } from '../../../api/resources/zones/staff';
import {
  Button,
  List,
  Notice,
  Row,
  type Section,
} from '../../../components/ui';
import { ZoneCard } from '../../../components/zones/ZoneCard';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { describeShape } from '../../../helpers/zones/sketch';
import { usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';

const words = strings.zones;
const grow = { flexGrow: 1 };

function extentOf(record: ZoneLayer | StaffZone): string {
  const { buffer_m } = record;
  if ('geometry' in record) return describeShape(record.geometry, buffer_m);
  const contents = words.layer.contents(record.counts);
  return buffer_m ? words.layer.withDistance(contents, buffer_m) : contents;
}

export function StaffZonesScreen({
  navigation,
}: ScreenProps<'StaffZones'>): ReactElement {
  const layers = usePagedList({
    path: zoneLayers.path,
    item: zoneLayers.record,
  });
  const drawn = usePagedList({
    path: staffZones.path,
    item: staffZones.record,
  });
  const sections = useMemo(
    (): Section<ZoneLayer | StaffZone>[] => [
      { title: words.staff.layers, items: layers.items },
      { title: words.staff.drawn, items: drawn.items },
    ],
    [layers.items, drawn.items],
  );
  // The screen is only as far along as the list that is behind.
  const behind = layers.loading || layers.failure ? layers : drawn;
  const refresh = (): Promise<unknown> =>
    Promise.all([layers.refresh(), drawn.refresh()]);
  const isHalf =
    behind.failure !== null && layers.items.length + drawn.items.length > 0;

  return (
    <List
      source={{
        ...behind,
        refresh,
        loadMore: () => [layers, drawn].forEach((list) => list.loadMore()),
      }}
      sections={sections}
      header={
        isHalf && (
          <Notice
            tone="warning"
            message={words.staff.partlyLoaded}
            action={{ label: strings.common.retry, onPress: refresh }}
          />
        )
      }
      renderItem={(record) => (
        <ZoneCard
          zone={record}
          extent={extentOf(record)}
          onPress={() =>
            navigation.navigate(
              'geometry' in record ? 'StaffZoneEditor' : 'ZoneLayerEditor',
              { id: record.id },
            )
          }
        />
      )}
      empty={{
        illustration: 'map',
        title: words.staff.none,
        message: words.staff.noneHint,
      }}
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            label={words.draw}
            onPress={() => navigation.navigate('StaffZoneEditor')}
            style={grow}
          />
          <Button
            label={words.layer.import}
            onPress={() => navigation.navigate('ZoneLayerEditor')}
            style={grow}
          />
        </Row>
      }
    />
  );
}
