import {
  type Box,
  centreOf,
  distanceMetres,
  metresPerPoint,
  zoomOfBox,
} from '@hunting/core/geometry';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Dimensions, Platform } from 'react-native';
import NativeMap, {
  type Camera,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type { MapPin } from '../../../constants/mapPins';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { PIN_HEIGHT } from '../PinSymbol/drawing';
import {
  AccuracyFeature,
  AreaFeature,
  fromLatLng,
  LineFeature,
  PinFeature,
  TileFeature,
  toLatLng,
} from './nativeFeatures';
import { NameFeature, ShapeFeatures } from './nativeLand';
import { isDecoration } from './pinOrder';
import { styles } from './styles';
import type { CanvasProps, Size } from './types';
import { useIsCovered } from './useIsCovered';
import { middleOfView } from './viewport';

const ANIMATION_MS = 350;
/** Apple Maps reports a press on a pin again, as a press on the map, once no second tap follows. */
const PRESS_ECHO_MS = 700;

function cameraFor(box: Box): Camera {
  const [west, south, east, north] = box;
  const diagonal = distanceMetres(
    { lat: south, lon: west },
    { lat: north, lon: east },
  );
  return {
    center: toLatLng(centreOf(box)),
    heading: 0,
    pitch: 0,
    // Google Maps reads the zoom and Apple Maps the altitude.
    zoom: Math.min(zoomOfBox(box, Dimensions.get('window').width), 17),
    altitude: Math.max(diagonal * 2, 500),
  };
}

function regionFor(box: Box): Region {
  return {
    ...toLatLng(middleOfView(box)),
    longitudeDelta: box[2] - box[0],
    // With height to spare the width alone sets the zoom, so following the dot cannot creep outwards.
    latitudeDelta: (box[3] - box[1]) / 2,
  };
}

function boxFor({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Box {
  return [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
}

export function MapCanvas({
  ref,
  label,
  initialBox,
  land,
  areas,
  lines,
  pins,
  accuracy,
  interactive,
  platformMap,
  tiles,
  onReady,
  onMoved,
  onUserPan,
  onPress,
  onLongPress,
  onPinPress,
  onPinDragEnd,
}: CanvasProps): ReactElement | null {
  const map = useRef<NativeMap>(null);
  const shownBox = useRef(initialBox);
  const lastPinPress = useRef<{ pin: MapPin; at: number }>(null);
  const [initialCamera] = useState(() => cameraFor(initialBox));
  const [size, setSize] = useState<Size | null>(null);
  const [isLoaded, setLoaded] = useState(false);
  const isCovered = useIsCovered();

  useImperativeHandle(
    ref,
    () => ({
      show(box, animated) {
        shownBox.current = box;
        // Android throws when a map with no size is moved.
        if (!isLoaded || !size) return;
        map.current?.animateToRegion(
          regionFor(box),
          animated ? ANIMATION_MS : 0,
        );
      },
    }),
    [isLoaded, size],
  );

  useEffect(() => {
    if (isLoaded && size) onReady(size);
  }, [isLoaded, size, onReady]);

  function isUnder(pin: MapPin, point: { lat: number; lon: number }): boolean {
    const zoom = zoomOfBox(shownBox.current, size?.width ?? 1);
    return (
      distanceMetres(pin, point) <= metresPerPoint(pin.lat, zoom) * PIN_HEIGHT
    );
  }

  const pressPin = useStableHandler((pressed: MapPin) => {
    // The dot cannot let presses through, so one on it goes to the pin that it covers.
    const pin = isDecoration(pressed)
      ? pins.find((other) => !isDecoration(other) && isUnder(other, pressed))
      : pressed;
    if (!pin) return;
    lastPinPress.current = { pin, at: Date.now() };
    onPinPress(pin);
  });

  const pressMap = useStableHandler(({ nativeEvent }: MapPressEvent) => {
    const point = fromLatLng(nativeEvent.coordinate);
    const last = lastPinPress.current;
    const isEcho =
      last && Date.now() - last.at < PRESS_ECHO_MS && isUnder(last.pin, point);
    if (nativeEvent.action !== 'marker-press' && !isEcho) onPress(point);
  });

  // An Android map that is covered before it is ready never draws a child.
  if (isCovered && !isLoaded) return null;

  // Apple Maps stacks overlays as they arrive, so shapes come again after each new layer of tiles.
  const layer = tiles?.key ?? 'platform';
  return (
    <NativeMap
      ref={map}
      style={styles.canvas}
      accessibilityLabel={label}
      initialCamera={initialCamera}
      mapType={tiles && Platform.OS === 'android' ? 'none' : platformMap}
      userInterfaceStyle="light"
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
      onMapReady={() => setLoaded(true)}
      onRegionChangeComplete={(region) => {
        // The first camera is only near the view that is wanted.
        if (!isLoaded || !size) return;
        shownBox.current = boxFor(region);
        onMoved(shownBox.current);
      }}
      // Apple Maps never says whether a region change was a gesture.
      onPanDrag={onUserPan}
      onPress={pressMap}
      onLongPress={({ nativeEvent }) =>
        onLongPress(fromLatLng(nativeEvent.coordinate))
      }
    >
      {tiles && <TileFeature key={layer} tiles={tiles} />}
      {land.batches.map(({ key, shapes }) => (
        <ShapeFeatures key={`${layer}-${key}`} shapes={shapes} />
      ))}
      {areas.map(({ id, boundary, tone }) => (
        <AreaFeature key={`${layer}-${id}`} boundary={boundary} tone={tone} />
      ))}
      {lines
        .filter(({ positions }) => positions.length > 1)
        .map(({ id, positions, dashed }) => (
          <LineFeature
            key={`${layer}-${id}`}
            positions={positions}
            dashed={dashed}
          />
        ))}
      {accuracy && (
        <AccuracyFeature key={`${layer}-accuracy`} circle={accuracy} />
      )}
      {land.names.map((placed, index) => (
        <NameFeature
          key={`${index}-${placed.name}`}
          placed={placed}
          onPress={onPress}
        />
      ))}
      {pins.map((pin) => (
        <PinFeature
          // A native pin keeps the frame that it was made with.
          key={pin.small ? `${pin.id}-small` : pin.id}
          pin={pin}
          onPinPress={pressPin}
          onPinDragEnd={onPinDragEnd}
        />
      ))}
    </NativeMap>
  );
}
