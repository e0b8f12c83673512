import { english } from '@hunting/core/words';
import { refusal } from '../../errors/ApiError';
import type { ToWgs84 } from '../types';
import { directByCode, directByWkt } from './direct';
import { type CoordinateSystem, inDegrees, misfit } from './system';
import { throughGdal } from './throughGdal';

export { inDegrees };

/** National systems are used well past their nominal zone, as UTM 30 is for all of Spain. */
const MARGIN_DEGREES = 15;

/** For a file that declares no system. */
export const fromDegrees: ToWgs84 = (positions) => {
  for (const [x, y] of positions) {
    if (!inDegrees(x, y)) {
      throw refusal('coordinate_system_missing', {
        x: Math.round(x),
        y: Math.round(y),
      });
    }
  }
  return positions;
};

/** Esri's own codes, such as 102100, are taken too. */
export async function fromEpsg(code: number): Promise<ToWgs84> {
  const label = `EPSG:${code}`;
  const system =
    (await directByCode(code)) ??
    (await throughGdal(label, label)) ??
    (await throughGdal(`ESRI:${code}`, label));
  if (system) return checked(system, label);
  throw refusal('coordinate_system_unusable.code', { system: label });
}

/** For a system that a file spells out, in Esri's or the OGC's words. */
export async function fromWkt(
  wkt: string,
  label = english('label.ownDefinition'),
): Promise<ToWgs84> {
  const system = (await directByWkt(wkt)) ?? (await throughGdal(wkt, label));
  if (system) return checked(system, label);
  throw refusal('coordinate_system_unusable.unsupported', { system: label });
}

/** Refuses coordinates that land off the globe, or far from where the system is used. */
function checked(
  { convert, latitudes: [south, north] = [-90, 90] }: CoordinateSystem,
  label: string,
): ToWgs84 {
  return (positions) => {
    convert(positions);
    for (const position of positions) {
      const lat = position[1];
      if (
        !inDegrees(position[0], lat) ||
        lat < south - MARGIN_DEGREES ||
        lat > north + MARGIN_DEGREES
      ) {
        throw misfit(label);
      }
    }
    return positions;
  };
}
