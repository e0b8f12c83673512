import type { Point } from '@hunting/core/geometry';
import type { DrawnShape, PlacedName } from '@hunting/core/land';
import { Fragment, memo, type ReactElement } from 'react';
import { PixelRatio, Platform, Text, View } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';
import { colors } from '../../../theme';
import { type ShapeStyle, zoneStyles } from '../../../theme/mapColors';
import { toLatLng, toPath } from './nativeFeatures';
import { styles } from './styles';

/** Android reads dashes in pixels, although it reads a line's width in points. */
function patternOf({ dashes }: ShapeStyle): number[] | undefined {
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return dashes?.map((length) => length * scale);
}

/** Neither platform can fill with a pattern, so the dashes of its outline tell a kind. */
export const ShapeFeatures = memo(function ShapeFeatures({
  shapes,
}: {
  shapes: DrawnShape[];
}): ReactElement[] {
  return shapes.map(({ look, fill, outlines }, index) => {
    const style = zoneStyles[look];
    const [outline, ...holes] = fill.map(toPath);
    return (
      <Fragment key={index}>
        {outline && (
          <Polygon
            testID={`map-fill-${look}`}
            coordinates={outline}
            holes={holes}
            fillColor={style.fill}
            strokeColor={colors.transparent}
            strokeWidth={0}
            zIndex={0}
          />
        )}
        {outlines.map((path, line) => (
          <Polyline
            key={line}
            testID={`map-outline-${look}`}
            coordinates={toPath(path)}
            strokeColor={style.stroke}
            strokeWidth={style.width}
            lineDashPattern={patternOf(style)}
            // With its default cap, Android turns every dash into a dot.
            lineCap="butt"
            lineJoin="round"
            zIndex={1}
          />
        ))}
      </Fragment>
    );
  });
});

/** Text can only be a marker's view. It never changes, so Android makes its bitmap once. */
export const NameFeature = memo(function NameFeature({
  placed,
  onPress,
}: {
  placed: PlacedName;
  onPress: (point: Point) => void;
}): ReactElement {
  return (
    <Marker
      testID="map-name"
      coordinate={toLatLng(placed)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={false}
      zIndex={0}
      stopPropagation
      onPress={() => onPress(placed)}
    >
      <View aria-hidden collapsable={false} style={styles.namePlate}>
        <Text allowFontScaling={false} numberOfLines={2} style={styles.name}>
          {placed.name}
        </Text>
      </View>
    </Marker>
  );
});
