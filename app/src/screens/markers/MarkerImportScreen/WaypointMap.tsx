import { boxOfPositions, growBox } from '@hunting/core/geometry';
import type { Waypoint } from '@hunting/core/markers';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MapView } from '../../../components/map/MapView';
import { markerSymbol, type MapRegion } from '../../../constants/mapPins';
import { useClusters } from '../../../hooks/map/useClusters';
import { strings } from '../../../i18n';
import { styles } from './styles';

const SURROUNDINGS_METRES = 200;

export function WaypointMap({
  waypoints,
}: {
  waypoints: Waypoint[];
}): ReactElement {
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [box] = useState(() =>
    growBox(
      boxOfPositions(waypoints.map(({ lat, lon }) => [lon, lat])),
      SURROUNDINGS_METRES,
    ),
  );
  const all = useMemo(
    () =>
      waypoints.map(({ lat, lon, name, type }, at) => ({
        id: String(at),
        lat,
        lon,
        label: name,
        symbol: markerSymbol(type),
      })),
    [waypoints],
  );
  const { pins } = useClusters(all, region, strings.markers.cluster);
  return (
    <View style={styles.map}>
      <MapView
        label={strings.markers.importing.mapLabel}
        initialBox={box}
        pins={pins}
        interactive={false}
        onRegionChange={setRegion}
      />
    </View>
  );
}
