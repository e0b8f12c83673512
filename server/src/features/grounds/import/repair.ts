import {
  ACROSS_ANTIMERIDIAN,
  type Boundary,
  boundaryOf,
  crossesAntimeridian,
  type PolygonRings,
} from '@hunting/core/geometry';
import { countCrossings } from '@hunting/core/grounds';
import { english } from '@hunting/core/words';
import type { Geometry } from 'geojson';
import initGeos from 'geos-wasm';
import { geojsonToGeosGeom, geosGeomToGeojson } from 'geos-wasm/helpers';
import { outlinesOf, STEPS_PER_DEGREE } from './outlines';
import { closeRings, isSound } from './soundness';

/** Repairing takes memory for each crossing, and a shape with this many is a scribble. */
const MOST_CROSSINGS = 20_000;

const geos = await initGeos();

export interface SoundBoundary {
  boundary: Boundary;
  repaired: boolean;
}

/**
 * Closes rings and repairs crossings, stray holes and overlapping parts. A sound shape keeps its
 * vertices and their order. Otherwise gives the reason that nothing could be made of it.
 */
export function makeSound(polygons: PolygonRings[]): SoundBoundary | string {
  const closed = closeRings(polygons);
  if (closed.length === 0) return english('skipped.fewPoints');
  if (closed.flat().some(crossesAntimeridian)) return ACROSS_ANTIMERIDIAN;
  const boundary = boundaryOf(closed);
  if (isSound(boundary)) {
    return {
      boundary,
      repaired: closed.flat().length < polygons.flat().length,
    };
  }
  if (countCrossings(boundary, MOST_CROSSINGS) >= MOST_CROSSINGS) {
    return english('skipped.tangled');
  }
  const united = unite(closed.flatMap(validParts));
  return united
    ? { boundary: united, repaired: true }
    : english('skipped.noArea');
}

function validParts(rings: PolygonRings): PolygonRings[] {
  return inGeos({ type: 'Polygon', coordinates: rings }, geos.GEOSMakeValid);
}

/** One shape covering all these sound parts, with the edges between them dissolved. */
export function unite(parts: PolygonRings[]): Boundary | null {
  if (parts.length === 0) return null;
  const united = inGeos({ type: 'MultiPolygon', coordinates: parts }, (shape) =>
    geos.GEOSUnaryUnionPrec(shape, 1 / STEPS_PER_DEGREE),
  );
  return united.length > 0 ? boundaryOf(united) : null;
}

function inGeos(
  geometry: Geometry,
  operation: (shape: number) => number,
): PolygonRings[] {
  const input = geojsonToGeosGeom(geometry, geos);
  const output = operation(input);
  geos.GEOSGeom_destroy(input);
  if (!output) throw new Error('GEOS could not process a boundary');
  const result = geosGeomToGeojson(output, geos) as Geometry;
  geos.GEOSGeom_destroy(output);
  return outlinesOf(result).polygons.filter((rings) => rings.length > 0);
}
