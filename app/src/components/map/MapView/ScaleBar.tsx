import {
  centreOf,
  formatDistance,
  metresPerPoint,
} from '@hunting/core/geometry';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { MapRegion } from '../../../constants/mapPins';
import { strings } from '../../../i18n';
import { styles } from './styles';

const LONGEST_BAR = 60;

function roundLengthUnder(metres: number): number {
  const decade = 10 ** Math.floor(Math.log10(metres));
  return decade * ([5, 2].find((step) => step * decade <= metres) ?? 1);
}

export function ScaleBar({ region }: { region: MapRegion }): ReactElement {
  const scale = metresPerPoint(centreOf(region.box).lat, region.zoom);
  const metres = roundLengthUnder(scale * LONGEST_BAR);
  const text = formatDistance(metres).replace('.0', '');
  return (
    <View
      accessible
      role="img"
      aria-label={strings.map.scale(text)}
      style={[styles.plate, styles.scale]}
    >
      <View style={[styles.scaleBar, { width: metres / scale }]} />
      <Text maxFontSizeMultiplier={1.3} style={styles.scaleText}>
        {text}
      </Text>
    </View>
  );
}
