import { type Boundary, simplifyForDrawing } from '@hunting/core/geometry';
import type { MapArea } from './types';

const VERTICES_ON_MAP = 6_000;
const FEWEST_VERTICES = 40;

const drawings = new WeakMap<Boundary, { budget: number; drawing: Boundary }>();

/** Simplifies each boundary once, however often its owner builds the list again. */
export function drawnAreas(areas: MapArea[]): MapArea[] {
  const budget = Math.max(VERTICES_ON_MAP / areas.length, FEWEST_VERTICES);
  return areas.map((area) => {
    let known = drawings.get(area.boundary);
    if (known?.budget !== budget) {
      known = { budget, drawing: simplifyForDrawing(area.boundary, budget) };
      drawings.set(area.boundary, known);
    }
    return { ...area, boundary: known.drawing };
  });
}
