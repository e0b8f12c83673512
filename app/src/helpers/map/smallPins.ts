import {
  distanceMetres,
  metresPerPoint,
  type Point,
  TILE_SIZE,
  worldX,
  worldY,
} from '@hunting/core/geometry';
import type { MapPin } from '../../constants/mapPins';
import { groupNear } from './groupNear';

const FULL_PIN_POINTS = 48;
/** More than this at full size would hide the land. */
const MOST_FULL_PINS = 12;

/** An unchanged pin keeps its small twin, and so is not drawn again. */
const twins = new WeakMap<MapPin, MapPin>();

function smallTwinOf(pin: MapPin): MapPin {
  const twin = twins.get(pin) ?? { ...pin, small: true };
  twins.set(pin, twin);
  return twin;
}

/** All are drawn small when there are many, or when any two would touch at full size. */
export function smallIfCrowded(pins: MapPin[], zoom: number): MapPin[] {
  const isCrowded =
    pins.length > MOST_FULL_PINS ||
    groupNear(
      pins.map(({ lon }) => worldX(lon)),
      pins.map(({ lat }) => worldY(lat)),
      FULL_PIN_POINTS / (TILE_SIZE * 2 ** zoom),
    ).length < pins.length;
  return isCrowded ? pins.map(smallTwinOf) : pins;
}

/** A small pin is as easy to hit as a large one: a press that just misses goes to the nearest. */
export function smallPinNear(
  pins: MapPin[],
  point: Point,
  zoom: number,
): MapPin | undefined {
  const reach = (metresPerPoint(point.lat, zoom) * FULL_PIN_POINTS) / 2;
  return pins
    .filter((pin) => pin.small && distanceMetres(pin, point) <= reach)
    .sort((a, b) => distanceMetres(a, point) - distanceMetres(b, point))[0];
}
