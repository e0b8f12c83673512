import type { Position } from '@hunting/core/geometry';
import { refusal } from '../../errors/ApiError';
import { loadGdal } from '../gdal';
import { shiftJudge } from './shiftJudge';
import { type CoordinateSystem, SAME_DATUM } from './system';
import { NAMELESS_DATUM, transformer, WGS84, wktOf } from './transformer';

const SAME_DEGREES = 1e-12;
const LARGEST_SHIFT_DEGREES = 0.5;

const HORIZONTAL = /\b(PROJCRS|GEOGCRS)\[/;
/** A code that follows a unit is that of the unit, the ellipsoid or the meridian. */
const LISTED_DATUM = /ENSEMBLE\[|(?<!UNIT\[[^[\]]*(\],\s*)?)ID\["(EPSG|ESRI)"/;
const SATELLITE_ELLIPSOID = /ELLIPSOID\["[^"]*",6378137,/;

/** Undefined when PROJ cannot make a horizontal system of the code or text. */
export async function throughGdal(
  definition: string,
  label: string,
): Promise<CoordinateSystem | undefined> {
  const gdal = await loadGdal();
  const wkt = wktOf(gdal, definition);
  if (!wkt || !HORIZONTAL.test(wkt)) return undefined;
  const toWgs84 = transformer(gdal, definition, WGS84);
  if (!toWgs84) {
    throw refusal('coordinate_system_unusable.unsupported', { system: label });
  }
  const unshifted =
    SAME_DATUM.test(definition) || mayGoUnshifted(wkt)
      ? undefined
      : transformer(gdal, definition, NAMELESS_DATUM);
  const judge = unshifted && (await shiftJudge(gdal, definition, wkt, label));
  const box = /BBOX\[([^\]]*)/.exec(wkt)?.[1]?.split(',').map(Number);

  return {
    latitudes: box && [box[0] as number, box[2] as number],
    convert(positions) {
      const degrees = toWgs84(positions);
      const oldDegrees = unshifted?.(positions);
      positions.forEach((position, index) => {
        const placeIn = (numbers: Float64Array): Position => [
          numbers[index] as number,
          numbers[positions.length + index] as number,
        ];
        let place = placeIn(degrees);
        if (judge && oldDegrees) {
          const old = placeIn(oldDegrees);
          if (!isShift(place[0] - old[0], place[1] - old[1])) {
            throw refusal('coordinate_system_unusable.datum', {
              system: label,
            });
          }
          place = judge(position, old, place);
        }
        [position[0], position[1]] = place;
      });
    },
  };
}

/**
 * Whether a move in degrees can be a datum's shift. Where PROJ knows none it applies none in
 * silence, which is some 100 m out, and it can lose the prime meridian on the way.
 */
function isShift(east: number, north: number): boolean {
  const across = Math.min(Math.abs(east), 360 - Math.abs(east));
  return !(Math.abs(north) < SAME_DEGREES || across > LARGEST_SHIFT_DEGREES);
}

/** True of a system that states its own shift, and of a satellite datum that the database lists. */
function mayGoUnshifted(wkt: string): boolean {
  const [geographic = ''] = wkt.split('CONVERSION[');
  return (
    wkt.includes('BOUNDCRS[') ||
    (SATELLITE_ELLIPSOID.test(geographic) && LISTED_DATUM.test(geographic))
  );
}
