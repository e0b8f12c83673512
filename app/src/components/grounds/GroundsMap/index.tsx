import { boxOf, joinBoxes } from '@hunting/core/geometry';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type MapArea, MapView } from '../../map/MapView';
import { styles } from './styles';

/** A still map that shows the whole of one or more grounds, and lets the screen scroll over it. */
export function GroundsMap({
  label,
  areas,
}: {
  label: string;
  areas: MapArea[];
}): ReactElement {
  const box = useMemo(
    () => joinBoxes(areas.map(({ boundary }) => boxOf(boundary))),
    [areas],
  );
  return (
    <View style={styles.frame}>
      <MapView label={label} areas={areas} fitBox={box} interactive={false} />
    </View>
  );
}
