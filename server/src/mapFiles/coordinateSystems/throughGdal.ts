import type { Position } from '@hunting/core/geometry';
import { refusal } from '../../errors/ApiError';
import { call, type Gdal, loadGdal } from '../gdal';
import { type CoordinateSystem, SAME_DATUM } from './system';

const EAST_THEN_NORTH = 0;
/** PROJ knows no shift to a datum without a name, so it applies none. */
const NAMELESS_DATUM = '+proj=longlat +ellps=WGS84';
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
  const wkt = withSystem(gdal, definition, (system) => wktOf(gdal, system));
  if (!wkt || !HORIZONTAL.test(wkt)) return undefined;
  const toWgs84 = transformer(gdal, definition, 'EPSG:4326');
  if (!toWgs84) {
    throw refusal('coordinate_system_unusable.unsupported', { system: label });
  }
  const unshifted =
    SAME_DATUM.test(definition) || mayGoUnshifted(wkt)
      ? undefined
      : transformer(gdal, definition, NAMELESS_DATUM);
  const box = /BBOX\[([^\]]*)/.exec(wkt)?.[1]?.split(',').map(Number);

  return {
    latitudes: box && [box[0] as number, box[2] as number],
    convert(positions) {
      const degrees = toWgs84(positions);
      const ifUnknown = unshifted?.(positions);
      positions.forEach((position, index) => {
        const latAt = positions.length + index;
        position[0] = degrees[index] as number;
        position[1] = degrees[latAt] as number;
        if (
          ifUnknown &&
          !isShift(
            position[0] - (ifUnknown[index] as number),
            position[1] - (ifUnknown[latAt] as number),
          )
        ) {
          throw refusal('coordinate_system_unusable.datum', { system: label });
        }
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

function withSystem<Result>(
  gdal: Gdal,
  definition: string,
  use: (system: number) => Result,
): Result | undefined {
  const system = call(gdal, 'OSRNewSpatialReference', 0);
  try {
    if (call(gdal, 'OSRSetFromUserInput', system, definition)) return undefined;
    call(gdal, 'OSRSetAxisMappingStrategy', system, EAST_THEN_NORTH);
    return use(system);
  } finally {
    call(gdal, 'OSRDestroySpatialReference', system);
  }
}

function wktOf(gdal: Gdal, system: number): string {
  const slot = call(gdal, 'malloc', 4);
  call(gdal, 'OSRExportToWkt', system, slot);
  const text = gdal.Module.getValue(slot, '*');
  const wkt = gdal.Module.UTF8ToString(text);
  call(gdal, 'free', text);
  call(gdal, 'free', slot);
  return wkt;
}

/** Its result holds every longitude and then every latitude, infinite where PROJ failed. */
function transformer(
  gdal: Gdal,
  from: string,
  to: string,
): ((positions: Position[]) => Float64Array) | undefined {
  // This is never freed: a worker that has grown is replaced.
  const transformation = withSystem(gdal, from, (source) =>
    withSystem(gdal, to, (target) =>
      call(gdal, 'OCTNewCoordinateTransformation', source, target),
    ),
  );
  if (!transformation) return undefined;
  return (positions) => {
    const { length } = positions;
    const xs = call(gdal, 'malloc', length * 16);
    // Made anew after each call, since the library's memory moves when it grows.
    const numbers = () =>
      gdal.Module.HEAPF64.subarray(xs / 8, xs / 8 + length * 2);
    const input = numbers();
    positions.forEach(([x, y], index) => {
      input[index] = x;
      input[length + index] = y;
    });
    call(gdal, 'OCTTransform', transformation, length, xs, xs + length * 8, 0);
    const output = numbers().slice();
    call(gdal, 'free', xs);
    return output;
  };
}
