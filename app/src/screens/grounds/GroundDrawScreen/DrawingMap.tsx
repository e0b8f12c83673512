import {
  boxAround,
  boxOfPositions,
  growBox,
  joinBoxes,
  type Point,
  toPoint,
} from '@hunting/core/geometry';
import { hasLowAccuracy } from '@hunting/core/position';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MapButtons } from '../../../components/map/MapButtons';
import {
  type MapArea,
  type MapPin,
  MapView,
  type MapViewHandle,
} from '../../../components/map/MapView';
import { IconButton } from '../../../components/ui';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useFirstFix } from '../../../hooks/position/useFirstFix';
import { useGrounds } from '../../../hooks/grounds/useGrounds';
import { useLocation } from '../../../hooks/position/useLocation';
import { strings } from '../../../i18n';
import { styles } from './styles';
import type { Drawing } from './useDrawing';

const AROUND_ME_METRES = 900;
const AROUND_CORNERS_METRES = 300;

export function DrawingMap({ drawing }: { drawing: Drawing }): ReactElement {
  const words = strings.grounds.draw;
  const { corners, boundary, fault } = drawing;
  const map = useRef<MapViewHandle>(null);
  const { fix } = useLocation();
  const firstFix = useFirstFix();
  const { ground: chosen } = useChosenGround();
  const known = useGrounds().items;
  const [touched, setTouched] = useState(false);

  const start = useMemo(() => {
    if (corners.length > 0)
      return growBox(boxOfPositions(corners), AROUND_CORNERS_METRES);
    if (firstFix) return boxAround(firstFix, AROUND_ME_METRES);
    return (
      chosen?.bbox ??
      (known.length > 0 ? joinBoxes(known.map(({ bbox }) => bbox)) : null)
    );
  }, [corners, firstFix, chosen?.bbox, known]);

  // The view stays put from the first thing that the user does.
  function add(point: Point): void {
    setTouched(true);
    drawing.add(point);
  }

  const neighbour = chosen?.boundary;
  const areas = useMemo(() => {
    const shown: MapArea[] = [];
    if (neighbour)
      shown.push({ id: 'chosen', boundary: neighbour, tone: 'muted' });
    if (boundary)
      shown.push({
        id: 'drawn',
        boundary,
        tone: fault ? 'selected' : 'ground',
      });
    return shown;
  }, [neighbour, boundary, fault]);
  const lines = useMemo(
    () =>
      corners.length === 2 ? [{ id: 'first-edge', positions: corners }] : [],
    [corners],
  );
  const pins = useMemo(
    () =>
      corners.map((corner, index): MapPin => ({
        ...toPoint(corner),
        id: String(index),
        symbol: 'corner',
        label: words.corner(index + 1),
        draggable: true,
      })),
    [corners, words],
  );

  return (
    <View style={styles.map}>
      <MapView
        ref={map}
        label={words.map}
        fitBox={touched ? null : start}
        areas={areas}
        lines={lines}
        pins={pins}
        fix={fix}
        onPress={add}
        onPinDragEnd={(pin, point) => {
          setTouched(true);
          drawing.move(Number(pin.id), point);
        }}
        onUserPan={() => setTouched(true)}
      />
      <MapButtons
        map={map}
        aim={{ icon: 'vector-point-plus', label: words.atCentre, onPick: add }}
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
