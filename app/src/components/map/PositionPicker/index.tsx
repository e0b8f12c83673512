import {
  boxAround,
  boxContains,
  boxOf,
  formatCoordinates,
  formatDistance,
  joinBoxes,
  type Point,
} from '@hunting/core/geometry';
import { hasLowAccuracy } from '@hunting/core/position';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { coordinateFormatPreference } from '../../../constants/mapPreferences';
import type {
  MapPin,
  MapRegion,
  PlaceSymbol,
} from '../../../constants/mapPins';
import { locationRemedy } from '../../../helpers/position/locationRemedy';
import { usePreference } from '../../../hooks/data/usePreference';
import { useFirstFix } from '../../../hooks/position/useFirstFix';
import { strings } from '../../../i18n';
import { FieldFrame } from '../../form';
import { MapButtons } from '../MapButtons';
import { type MapArea, MapView, type MapViewHandle } from '../MapView';
import { Button, Notice, Row, Stack, Text } from '../../ui';
import { styles } from './styles';
import { useOwnPosition } from './useOwnPosition';

interface Props {
  value: Point | null;
  /** The accuracy is that of the fix, in metres, and null for a point placed by hand. */
  onChange: (point: Point, accuracy: number | null) => void;
  symbol: PlaceSymbol;
  error?: string;
  /** Drawn for bearings, and shown first while there is no position. */
  areas?: MapArea[];
  /** Fills an empty value from the first fresh fix, if that comes within minutes. */
  autoLocate?: boolean;
}

const CLOSE_METRES = 150;
const SURROUNDINGS_METRES = 15_000;
const CLOSE_ZOOM = 16;

/** A position field. Placing by hand works in every state of the phone's location. */
export function PositionPicker({
  value,
  onChange,
  symbol,
  error,
  areas,
  autoLocate = false,
}: Props): ReactElement {
  const text = strings.map.picker;
  const map = useRef<MapViewHandle>(null);
  const region = useRef<MapRegion>(null);
  const [format] = usePreference(coordinateFormatPreference);
  const [initialBox] = useState(() =>
    value ? boxAround(value, CLOSE_METRES) : undefined,
  );
  const groundBox = useMemo(
    () =>
      areas?.length
        ? joinBoxes(areas.map(({ boundary }) => boxOf(boundary)))
        : null,
    [areas],
  );

  const user = useFirstFix();
  const surroundings = useMemo(
    () => (user && !autoLocate ? boxAround(user, SURROUNDINGS_METRES) : null),
    [user, autoLocate],
  );

  const own = useOwnPosition(value, autoLocate, ({ lat, lon, accuracy }) => {
    const point = { lat, lon };
    onChange(point, accuracy);
    map.current?.centreOn(point, CLOSE_ZOOM);
  });

  const { lat, lon } = value ?? {};
  const pins = useMemo(
    (): MapPin[] =>
      lat === undefined || lon === undefined
        ? []
        : [
            {
              id: 'position',
              lat,
              lon,
              symbol,
              label: strings.map.picker.pinLabel,
              draggable: true,
            },
          ],
    [lat, lon, symbol],
  );

  const placedByHand = useRef(false);
  useEffect(() => {
    const [pin] = pins;
    const view = region.current;
    const needsShowing =
      pin &&
      view &&
      !placedByHand.current &&
      (!boxContains(view.box, pin) || view.zoom < CLOSE_ZOOM - 3);
    if (needsShowing) map.current?.centreOn(pin, CLOSE_ZOOM);
  }, [pins]);

  function place(point: Point): void {
    placedByHand.current = true;
    own.cancel();
    onChange(point, null);
  }

  const { source, state } = own;
  const accuracy = source?.accuracy
    ? strings.map.accuracy(formatDistance(source.accuracy))
    : '';

  return (
    <Stack gap="sm">
      <FieldFrame
        label={text.label}
        error={error}
        hint={value ? text.hintPlaced : text.hintEmpty}
      >
        <View style={[styles.frame, error !== undefined && styles.invalid]}>
          <MapView
            ref={map}
            label={text.mapLabel}
            initialBox={initialBox}
            fitBox={value ? null : (groundBox ?? surroundings)}
            areas={areas}
            pins={pins}
            fix={own.fix}
            onPress={place}
            onPinDragEnd={(_pin, point) => place(point)}
            onRegionChange={(next) => (region.current = next)}
          />
          <MapButtons
            map={map}
            aim={{
              icon: 'map-marker-down',
              label: text.useCentre,
              onPick: place,
            }}
          />
        </View>
      </FieldFrame>
      <Row wrap>
        {value && (
          <Text variant="label" selectable style={styles.coordinates}>
            {formatCoordinates(value, format)}
          </Text>
        )}
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={text.useMine}
          onPress={own.take}
        />
      </Row>
      {source && hasLowAccuracy(source) && (
        <Notice tone="warning" message={text.coarse(accuracy || '?')} />
      )}
      {own.isAwaited && state !== 'live' && state !== 'checking' && (
        <Notice
          tone={state === 'waiting' ? 'info' : 'warning'}
          title={strings.map.location[state].title}
          message={strings.map.location[state].detail}
          action={locationRemedy(state)}
        />
      )}
    </Stack>
  );
}
