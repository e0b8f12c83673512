import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { MapRegion } from '../../../constants/mapPins';
import { strings } from '../../../i18n';
import { ScaleBar } from './ScaleBar';
import { styles } from './styles';
import type { BasemapGap } from './useBasemap';

interface Props {
  region: MapRegion | null;
  gap: BasemapGap | undefined;
  attribution: string | undefined;
}

/** The scale, whose map this is, and why there is none. */
export function MapFoot({ region, gap, attribution }: Props): ReactElement {
  return (
    <View style={styles.foot}>
      {region && <ScaleBar region={region} />}
      {gap || attribution ? (
        <View style={[styles.plate, styles.notes]}>
          {gap && (
            <Text maxFontSizeMultiplier={1.2} style={[styles.note, styles.gap]}>
              {strings.basemap.gaps[gap]}
            </Text>
          )}
          {attribution ? (
            <Text
              maxFontSizeMultiplier={1.2}
              numberOfLines={2}
              style={styles.note}
            >
              {attribution}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
