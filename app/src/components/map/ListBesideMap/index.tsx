import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

/** The two panes of a staff screen at a desk. */
export function ListBesideMap({
  list,
  map,
}: Record<'list' | 'map', ReactNode>): ReactElement {
  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>{list}</View>
      <View style={styles.mapPane}>{map}</View>
    </View>
  );
}
