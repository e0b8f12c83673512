import type { MapPin } from '../../../constants/mapPins';

/** Higher is drawn on top. The dot is small, so it may cover a pin and never the reverse. */
export function pinLevel({
  symbol,
  selected,
  draggable,
  badge,
}: MapPin): number {
  if (symbol === 'halo') return 10;
  if (draggable) return 50;
  if (symbol === 'dot' || symbol === 'stale_dot') return 40;
  if (selected) return 30;
  return badge ? 25 : 20;
}

/** The dot and a selection's halo take no presses. */
export function isDecoration({ symbol }: MapPin): boolean {
  return symbol === 'halo' || symbol === 'dot' || symbol === 'stale_dot';
}

export function isSamePin(a: MapPin, b: MapPin): boolean {
  const keys = Object.keys({ ...a, ...b }) as (keyof MapPin)[];
  return keys.every((key) => a[key] === b[key]);
}
