import { formatDay } from '@hunting/core/dates';
import { formatDistance } from '@hunting/core/geometry';
import { isArea, type Zone } from '@hunting/core/zones';
import { strings } from '../../i18n';

const words = strings.land.zone;

export function zoneDates({
  valid_from,
  valid_to,
}: Pick<Zone, 'valid_from' | 'valid_to'>): string {
  if (valid_from && valid_to)
    return words.between(formatDay(valid_from), formatDay(valid_to));
  if (valid_from) return words.from(formatDay(valid_from));
  return valid_to ? words.until(formatDay(valid_to)) : words.always;
}

/** Null for an area with no distance of its own. */
export function zoneReach({
  geometry,
  buffer_m,
}: Pick<Zone, 'geometry' | 'buffer_m'>): string | null {
  if (!buffer_m) return null;
  const shape = geometry.type.endsWith('Point') ? 'point' : 'line';
  return words.within[isArea(geometry) ? 'area' : shape](
    formatDistance(buffer_m),
  );
}
