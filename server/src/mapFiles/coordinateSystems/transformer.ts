import type { Position } from '@hunting/core/geometry';
import { call, type Gdal } from '../gdal';

/** Gives every x and then every y, infinite where PROJ failed. */
export type Transformer = (positions: Position[]) => Float64Array;

export const WGS84 = 'EPSG:4326';
/** PROJ knows no shift to a datum without a name, so it applies none. */
export const NAMELESS_DATUM = '+proj=longlat +ellps=WGS84';

const EAST_THEN_NORTH = 0;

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

export function wktOf(gdal: Gdal, definition: string): string | undefined {
  return withSystem(gdal, definition, (system) => {
    const slot = call(gdal, 'malloc', 4);
    call(gdal, 'OSRExportToWkt', system, slot);
    const text = gdal.Module.getValue(slot, '*');
    const wkt = gdal.Module.UTF8ToString(text);
    call(gdal, 'free', text);
    call(gdal, 'free', slot);
    return wkt;
  });
}

export function transformer(
  gdal: Gdal,
  from: string,
  to: string,
): Transformer | undefined {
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
