import { type Point, toPoint } from '@hunting/core/geometry';
import type { DrawableGround } from '@hunting/core/land';
import { hasLowAccuracy } from '@hunting/core/position';
import type { Zone } from '@hunting/core/zones';
import { useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useLocation } from '../../../hooks/position/useLocation';
import { strings } from '../../../i18n';
import { IconButton } from '../../ui';
import { MapButtons } from '../MapButtons';
import {
  type MapArea,
  type MapPin,
  MapView,
  type MapViewHandle,
} from '../MapView';
import { styles } from './styles';
import { type Centring, LEAST_DRAWING_ZOOM } from './useCentring';
import type { Drawing } from './useDrawing';

export interface DrawingMapProps {
  drawing: Drawing;
  /** Draws the finished shape as this zone, with its distance. */
  zone?: Pick<Zone, 'kind' | 'buffer_m'>;
  /** The whole basemap is fetched by view, so the device's position is left out. */
  forStaff?: boolean;
}

export function DrawingMap({
  drawing,
  zone,
  forStaff = false,
  grounds,
  centring: { stage, fitBox, onRegionChange, hold },
}: DrawingMapProps & {
  centring: Centring;
  grounds: DrawableGround[];
}): ReactElement {
  const { kind, corners, geometry, fault, isFinished } = drawing;
  const words = strings.drawing[kind];
  const map = useRef<MapViewHandle>(null);
  const { fix } = useLocation({ enabled: !forStaff });
  const neighbour = useChosenGround().ground?.boundary;

  function add(point: Point): void {
    hold();
    drawing.add(point);
  }

  function pick(point: Point): void {
    if (stage === 'ready') add(point);
    if (stage !== 'too_far_out') return;
    hold();
    map.current?.centreOn(point, LEAST_DRAWING_ZOOM + 1);
  }

  const areas = useMemo(() => {
    const shown: MapArea[] = [];
    if (neighbour)
      shown.push({ id: 'chosen', boundary: neighbour, tone: 'muted' });
    if (geometry?.type === 'Polygon')
      shown.push({
        id: 'drawn',
        boundary: geometry,
        tone: fault ? 'selected' : 'ground',
      });
    return shown;
  }, [neighbour, geometry, fault]);
  const lines = useMemo(
    () =>
      corners.length > 1 && geometry?.type !== 'Polygon'
        ? [{ id: 'edges', positions: corners }]
        : [],
    [corners, geometry],
  );
  const zones = useMemo(
    () =>
      zone && geometry && isFinished && (kind === 'area' || zone.buffer_m)
        ? [{ ...zone, geometry }]
        : [],
    [zone, geometry, isFinished, kind],
  );
  const pins = useMemo(
    () =>
      corners.map((corner, index): MapPin => ({
        ...toPoint(corner),
        id: String(index),
        symbol: 'corner',
        label: words.pin(index + 1),
        draggable: true,
      })),
    [corners, words],
  );

  return (
    <View style={styles.fill}>
      <MapView
        ref={map}
        label={strings.drawing.map}
        fitBox={fitBox}
        neighbours={grounds}
        areas={areas}
        lines={lines}
        zones={zones}
        pins={pins}
        fix={fix}
        tilesByView={forStaff}
        onPress={pick}
        onPinDragEnd={(pin, point) => {
          hold();
          drawing.move(Number(pin.id), point);
        }}
        onRegionChange={onRegionChange}
        onUserPan={hold}
      />
      <MapButtons
        map={map}
        aim={{ icon: 'vector-point-plus', label: words.atCentre, onPick: pick }}
      >
        {fix && !hasLowAccuracy(fix) && (
          <IconButton
            variant="floating"
            icon="map-marker-account"
            label={words.here}
            onPress={() => {
              add(fix);
              map.current?.centreOn(fix);
            }}
          />
        )}
      </MapButtons>
    </View>
  );
}
