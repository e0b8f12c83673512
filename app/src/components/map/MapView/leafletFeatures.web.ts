import { type Point, polygonsOf, type Position } from '@hunting/core/geometry';
import L from 'leaflet';
import type { MapPin } from '../../../constants/mapPins';
import { areaStyles, mapColors } from '../../../theme/mapColors';
import { pinFrame, pinName, pinSvg } from '../PinSymbol/drawing';
import { isDecoration, isSamePin, pinLevel } from './pinOrder';
import type { AccuracyCircle, CanvasProps, MapArea, MapLine } from './types';

const CASING_WIDTH = 3;
/** Leaflet adds each pin's height on the screen to its offset. */
const LEVEL_STEP = 1_000;

export function toLeaflet({ lat, lon }: Point): L.LatLngTuple {
  return [lat, lon];
}

export function fromLeaflet(place: L.LatLng): Point {
  const { lat, lng } = place.wrap();
  return { lat, lon: lng };
}

export function toPath(positions: Position[]): L.LatLngTuple[] {
  return positions.map(([lon, lat]) => [lat, lon]);
}

function casing(width: number): L.PolylineOptions {
  return {
    color: mapColors.casing,
    weight: width + CASING_WIDTH,
    fill: false,
    interactive: false,
  };
}

export function areaLayers({ boundary, tone = 'ground' }: MapArea): L.Layer[] {
  const { fill, stroke, width } = areaStyles[tone];
  const parts = polygonsOf(boundary).map((rings) => rings.map(toPath));
  return [
    L.polygon(parts, casing(width)),
    L.polygon(parts, {
      color: stroke,
      weight: width,
      fillColor: fill,
      fillOpacity: 1,
      interactive: false,
    }),
  ];
}

export function lineLayers({ positions, dashed }: MapLine): L.Layer[] {
  const path = toPath(positions);
  return [
    L.polyline(path, casing(3)),
    L.polyline(path, {
      color: mapColors.line,
      weight: 3,
      dashArray: dashed ? '8 8' : undefined,
      interactive: false,
    }),
  ];
}

export function accuracyLayer(circle: AccuracyCircle): L.Layer {
  return L.circle(toLeaflet(circle), {
    radius: circle.metres,
    color: mapColors.accuracyEdge,
    weight: 1,
    fillColor: mapColors.accuracyFill,
    fillOpacity: 1,
    interactive: false,
  });
}

type PinHandlers = Pick<CanvasProps, 'onPinPress' | 'onPinDragEnd'>;
export type ShownPins = Map<string, { pin: MapPin; marker: L.Marker }>;

function iconOf(pin: MapPin): L.DivIcon {
  const { width, height, anchorY } = pinFrame(pin);
  return L.divIcon({
    html: pinSvg(pin),
    className: `pin-${pinName(pin)}`,
    iconSize: [width, height],
    iconAnchor: [width / 2, anchorY],
  });
}

function addPin(
  map: L.Map,
  shown: ShownPins,
  pin: MapPin,
  handlers: PinHandlers,
): L.Marker {
  const interactive = !isDecoration(pin);
  const marker = L.marker(toLeaflet(pin), {
    icon: iconOf(pin),
    interactive,
    keyboard: interactive,
    autoPan: true,
  });
  const entry = { pin, marker };
  marker
    .on('click', () => handlers.onPinPress(entry.pin))
    .on('keypress', ({ originalEvent: { key } }) => {
      if (key === 'Enter' || key === ' ') handlers.onPinPress(entry.pin);
    })
    .on('dragend', () =>
      handlers.onPinDragEnd(entry.pin, fromLeaflet(marker.getLatLng())),
    )
    .addTo(map);
  shown.set(pin.id, entry);
  return marker;
}

function describePin(marker: L.Marker, pin: MapPin): void {
  marker.setZIndexOffset(pinLevel(pin) * LEVEL_STEP);
  marker.dragging?.[pin.draggable ? 'enable' : 'disable']();
  if (pin.label === '') return;
  marker
    .getElement()
    ?.setAttribute('role', isDecoration(pin) ? 'img' : 'button');
  marker.getElement()?.setAttribute('aria-label', pin.label);
}

/** Touches only the pins that changed. */
export function syncPins(
  map: L.Map,
  shown: ShownPins,
  pins: MapPin[],
  handlers: PinHandlers,
): void {
  const wanted = new Set(pins.map(({ id }) => id));
  for (const [id, { marker }] of shown) {
    if (wanted.has(id)) continue;
    marker.remove();
    shown.delete(id);
  }
  for (const pin of pins) {
    const entry = shown.get(pin.id);
    if (entry && isSamePin(entry.pin, pin)) continue;
    if (entry) {
      if (pinName(entry.pin) !== pinName(pin))
        entry.marker.setIcon(iconOf(pin));
      entry.marker.setLatLng(toLeaflet(pin));
      entry.pin = pin;
    }
    describePin(entry?.marker ?? addPin(map, shown, pin, handlers), pin);
  }
}
