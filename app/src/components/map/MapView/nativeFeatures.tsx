import {
  type Boundary,
  type Point,
  polygonsOf,
  type Position,
} from '@hunting/core/geometry';
import { Directory, Paths } from 'expo-file-system';
import { Fragment, memo, type ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import {
  Circle,
  type LatLng,
  Marker,
  Polygon,
  Polyline,
  UrlTile,
} from 'react-native-maps';
import type { MapPin } from '../../../constants/mapPins';
import { colors } from '../../../theme';
import { areaStyles, type AreaTone, mapColors } from '../../../theme/mapColors';
import { pinFrame, pinName } from '../PinSymbol/drawing';
import { pinImages } from './pinImages';
import { isDecoration, isSamePin, pinLevel } from './pinOrder';
import type { AccuracyCircle, CanvasProps, MapLine, TileLayer } from './types';

const isAndroid = Platform.OS === 'android';
const CASING_WIDTH = 3;
const DASHES = [8, 8];

export function toLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lon: longitude };
}

export function toPath(positions: Position[]): LatLng[] {
  return positions.map(([longitude, latitude]) => ({ latitude, longitude }));
}

/** In offline mode the overlay reads `tileCachePath` alone, and never opens the address that it requires. */
export const TileFeature = memo(function TileFeature({
  tiles,
}: {
  tiles: TileLayer;
}): ReactElement {
  const folder = new Directory(Paths.document, tiles.folder).uri.replace(
    /\/$/,
    '',
  );
  return (
    <UrlTile
      urlTemplate={`${folder}/{z}/{x}/{y}`}
      tileCachePath={folder}
      offlineMode
      tileSize={tiles.basemap.tile_size}
      minimumZ={tiles.basemap.min_zoom}
      maximumNativeZ={tiles.maxZoom}
      shouldReplaceMapContent
      zIndex={-1}
    />
  );
});

interface StrokeProps {
  path: LatLng[];
  colour: string;
  width: number;
  dashed?: boolean;
}

/** The white casing keeps a line visible on forest, field and satellite pictures alike. */
function CasedStroke({
  path,
  colour,
  width,
  dashed,
}: StrokeProps): ReactElement {
  const shared = { coordinates: path, lineJoin: 'round' } as const;
  return (
    <>
      <Polyline
        {...shared}
        strokeColor={mapColors.casing}
        strokeWidth={width + CASING_WIDTH}
        zIndex={2}
      />
      <Polyline
        {...shared}
        strokeColor={colour}
        strokeWidth={width}
        lineDashPattern={dashed ? DASHES : undefined}
        zIndex={3}
      />
    </>
  );
}

/** A polygon's own stroke leaves its holes without one, so each ring is outlined by itself. */
export const AreaFeature = memo(function AreaFeature({
  boundary,
  tone = 'ground',
}: {
  boundary: Boundary;
  tone?: AreaTone;
}): ReactElement[] {
  const { fill, stroke, width } = areaStyles[tone];
  return polygonsOf(boundary).map((rings, part) => {
    const paths = rings.map(toPath);
    const [outline = [], ...holes] = paths;
    return (
      <Fragment key={part}>
        <Polygon
          coordinates={outline}
          holes={holes}
          fillColor={fill}
          strokeColor={colors.transparent}
          strokeWidth={0}
          zIndex={1}
        />
        {paths.map((path, ring) => (
          <CasedStroke key={ring} path={path} colour={stroke} width={width} />
        ))}
      </Fragment>
    );
  });
});

export const LineFeature = memo(function LineFeature({
  positions,
  dashed,
}: Omit<MapLine, 'id'>): ReactElement {
  return (
    <CasedStroke
      path={toPath(positions)}
      colour={mapColors.line}
      width={3}
      dashed={dashed}
    />
  );
});

export function AccuracyFeature({
  circle,
}: {
  circle: AccuracyCircle;
}): ReactElement {
  return (
    <Circle
      center={toLatLng(circle)}
      radius={circle.metres}
      fillColor={mapColors.accuracyFill}
      strokeColor={mapColors.accuracyEdge}
      strokeWidth={1}
      zIndex={4}
    />
  );
}

type PinProps = { pin: MapPin } & Pick<
  CanvasProps,
  'onPinPress' | 'onPinDragEnd'
>;

/**
 * Android gets the picture as a property, since it redraws child views into bitmaps and freezes.
 * iOS gets it as a child, since its property loads through a bridge that React Native no longer has.
 */
export const PinFeature = memo(
  function PinFeature({
    pin,
    onPinPress,
    onPinDragEnd,
  }: PinProps): ReactElement {
    const image = pinImages[pinName(pin)];
    const { width, height, anchorY } = pinFrame(pin);
    return (
      <Marker
        identifier={pin.id}
        accessible={pin.label !== ''}
        accessibilityLabel={pin.label}
        accessibilityRole={isDecoration(pin) ? 'image' : 'button'}
        coordinate={toLatLng(pin)}
        image={isAndroid ? image : undefined}
        anchor={{ x: 0.5, y: anchorY / height }}
        centerOffset={{ x: 0, y: height / 2 - anchorY }}
        tracksViewChanges={false}
        zIndex={pinLevel(pin)}
        draggable={pin.draggable}
        stopPropagation
        onPress={() => onPinPress(pin)}
        onDragEnd={({ nativeEvent }) =>
          onPinDragEnd(pin, fromLatLng(nativeEvent.coordinate))
        }
      >
        {isAndroid ? undefined : (
          <Image source={image} style={{ width, height }} />
        )}
      </Marker>
    );
  },
  (before, after) => isSamePin(before.pin, after.pin),
);
