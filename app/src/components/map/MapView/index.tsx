import type { Box, Point } from '@hunting/core/geometry';
import type { DrawableGround, DrawableZone } from '@hunting/core/land';
import type { Fix } from '@hunting/core/position';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { MapPin, MapRegion } from '../../../constants/mapPins';
import { smallPinNear } from '../../../helpers/map/smallPins';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';
import { drawnAreas } from './drawnAreas';
import { MapCanvas } from './MapCanvas';
import { MapFoot } from './MapFoot';
import { styles } from './styles';
import type { MapArea, MapLine } from './types';
import { useBasemap } from './useBasemap';
import { type MapViewHandle, useCamera } from './useCamera';
import { useLandDrawing } from './useLandDrawing';
import { type Insets, NO_INSETS } from './viewport';

export type { MapArea, MapLine, MapPin, MapRegion, MapViewHandle };

interface Props {
  ref?: Ref<MapViewHandle>;
  /** Names the map for a screen reader. */
  label?: string;
  /** What shows first. */
  initialBox?: Box;
  /** The map fits this box whenever its numbers change. */
  fitBox?: Box | null;
  insets?: Insets;
  /** Drawn thin and named. Keep this list and the next the same between renders. */
  neighbours?: DrawableGround[];
  zones?: DrawableZone[];
  areas?: MapArea[];
  lines?: MapLine[];
  pins?: MapPin[];
  /** The blue dot and its accuracy circle. */
  fix?: Fix | null;
  /** A grey dot, shown while there is no `fix`. */
  staleFix?: Fix | null;
  interactive?: boolean;
  /** For staff at a desk only: asking for the tiles in view would tell the server where a member is. */
  tilesByView?: boolean;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  onPinPress?: (pin: MapPin) => void;
  onPinDragEnd?: (pin: MapPin, point: Point) => void;
  onRegionChange?: (region: MapRegion) => void;
  /** The user dragged the map, as opposed to our moving it. */
  onUserPan?: () => void;
  style?: StyleProp<ViewStyle>;
}

const NONE: never[] = [];
const WORLD: Box = [-30, 25, 40, 65];

function decorations(
  pins: MapPin[],
  fix?: Fix | null,
  staleFix?: Fix | null,
): MapPin[] {
  const halos = pins
    .filter(({ selected }) => selected)
    .map(({ id, lat, lon }): MapPin => ({
      id: `halo-${id}`,
      lat,
      lon,
      symbol: 'halo',
      label: '',
    }));
  const shown = fix ?? staleFix;
  if (!shown) return halos;
  const look = fix
    ? ({ id: 'dot', symbol: 'dot', label: strings.map.yourPosition } as const)
    : ({
        id: 'stale-dot',
        symbol: 'stale_dot',
        label: strings.map.lastPosition,
      } as const);
  return [...halos, { ...look, lat: shown.lat, lon: shown.lon }];
}

/** A north-up map. It fills the room that its parent or its `style` gives it. */
export function MapView({
  ref,
  label = strings.map.title,
  fitBox,
  initialBox = fitBox ?? WORLD,
  insets = NO_INSETS,
  neighbours = NONE,
  zones = NONE,
  areas = NONE,
  lines = NONE,
  pins = NONE,
  fix,
  staleFix,
  interactive = true,
  tilesByView = false,
  style,
  ...handlers
}: Props): ReactElement {
  const { canvas, region, controls, onReady, onMoved } = useCamera(
    initialBox,
    insets,
    handlers.onRegionChange,
  );
  useImperativeHandle(ref, () => controls, [controls]);

  const { platformMap, tiles, gap } = useBasemap(region, tilesByView);

  const fitKey = fitBox?.join();
  useEffect(() => {
    if (fitKey) controls.fit(fitKey.split(',').map(Number) as Box);
  }, [controls, fitKey]);

  const land = useLandDrawing(neighbours, zones, region);
  const drawn = useMemo(() => drawnAreas(areas), [areas]);
  const allPins = useMemo(
    () => [...pins, ...decorations(pins, fix, staleFix)],
    [pins, fix, staleFix],
  );
  const accuracy = useMemo(
    () =>
      fix?.accuracy
        ? { lat: fix.lat, lon: fix.lon, metres: fix.accuracy }
        : null,
    [fix],
  );

  const onUserPan = useStableHandler(() => handlers.onUserPan?.());
  const onPress = useStableHandler((point: Point) => {
    const near = region && smallPinNear(pins, point, region.zoom);
    if (near && handlers.onPinPress) handlers.onPinPress(near);
    else handlers.onPress?.(point);
  });
  const onLongPress = useStableHandler((point: Point) =>
    handlers.onLongPress?.(point),
  );
  const onPinPress = useStableHandler((pin: MapPin) =>
    handlers.onPinPress?.(pin),
  );
  const onPinDragEnd = useStableHandler((pin: MapPin, point: Point) =>
    handlers.onPinDragEnd?.(pin, point),
  );

  return (
    <View style={[styles.frame, style]}>
      <MapCanvas
        ref={canvas}
        label={label}
        initialBox={initialBox}
        land={land}
        areas={drawn}
        lines={lines}
        pins={allPins}
        accuracy={accuracy}
        interactive={interactive}
        platformMap={platformMap}
        tiles={tiles}
        onReady={onReady}
        onMoved={onMoved}
        onUserPan={onUserPan}
        onPress={onPress}
        onLongPress={onLongPress}
        onPinPress={onPinPress}
        onPinDragEnd={onPinDragEnd}
      />
      <MapFoot
        region={region}
        gap={gap}
        attribution={tiles?.basemap.attribution}
      />
    </View>
  );
}
