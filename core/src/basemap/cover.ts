import {
  type Boundary,
  boxContains,
  boxesOverlap,
  boxOf,
  centreOf,
  distanceMetres,
  indexBoundary,
} from '../geometry';
import type { Basemap } from './schemas';
import {
  boxOfTile,
  MAX_TILES_PER_GROUND,
  type Tile,
  tileRange,
  tilesInBox,
} from './tiles';

export const MARGIN_METRES = 500;
/** About a metre a pixel. Each further level would take three times the room of all before it. */
const DEEPEST_SAVED_ZOOM = 17;
/** Up to here a phone's screen shows more than the ground, so a ring of tiles is saved around it. */
const WIDE_VIEW_ZOOM = 13;
const OVERVIEW_TILES = 64;

type Extent = Pick<Basemap, 'bounds' | 'min_zoom' | 'max_zoom'>;

export function deepestSavedZoom({ min_zoom, max_zoom }: Extent): number {
  return Math.max(min_zoom, Math.min(max_zoom, DEEPEST_SAVED_ZOOM));
}

/** The whole region, at as many of its low zoom levels as a few tiles hold. */
export function overviewTiles(basemap: Extent): Tile[] {
  const tiles: Tile[] = [];
  for (
    let zoom = basemap.min_zoom;
    zoom <= deepestSavedZoom(basemap);
    zoom += 1
  ) {
    const [left, right, top, bottom] = tileRange(basemap.bounds, zoom);
    if (tiles.length + (right - left + 1) * (bottom - top + 1) > OVERVIEW_TILES)
      break;
    tiles.push(...tilesInBox(basemap.bounds, zoom));
  }
  return tiles;
}

export function deepestOverviewZoom(basemap: Extent): number {
  return overviewTiles(basemap).at(-1)?.[0] ?? basemap.min_zoom - 1;
}

export function isOnBasemap(boundary: Boundary, basemap: Extent): boolean {
  return boxesOverlap(boxOf(boundary), basemap.bounds);
}

export function isWhollyOnBasemap(
  boundary: Boundary,
  { bounds }: Extent,
): boolean {
  const [west, south, east, north] = boxOf(boundary);
  return (
    boxContains(bounds, { lon: west, lat: south }) &&
    boxContains(bounds, { lon: east, lat: north })
  );
}

/**
 * The overview, and the tiles of a ground with its margin, in order of zoom, column and row.
 * Null when there would be more than `MAX_TILES_PER_GROUND`.
 */
export function tilesForGround(
  boundary: Boundary,
  basemap: Extent,
): Tile[] | null {
  const ground = indexBoundary(boundary);
  const deepest = deepestSavedZoom(basemap);
  const tiles = overviewTiles(basemap);
  const firstZoom = deepestOverviewZoom(basemap) + 1;

  function descend(tile: Tile, isCovered: boolean): void {
    const [zoom, x, y] = tile;
    const box = boxOfTile(tile);
    if (
      tiles.length > MAX_TILES_PER_GROUND ||
      !boxesOverlap(box, basemap.bounds)
    )
      return;
    let coversChildren = isCovered;
    // Below zoom 6 a tile is too curved for its middle and corner to stand for it.
    if (!isCovered && zoom >= 6) {
      const middle = centreOf(box);
      const radius =
        1.01 *
        distanceMetres(middle, {
          lon: box[0],
          lat: middle.lat > 0 ? box[1] : box[3],
        });
      const margin = Math.max(
        MARGIN_METRES,
        zoom <= WIDE_VIEW_ZOOM ? radius : 0,
      );
      const { inside, metresToEdge } = ground.locate(middle);
      if (!inside && metresToEdge > radius + margin) return;
      coversChildren = inside && metresToEdge > radius;
    }
    if (zoom >= firstZoom) tiles.push(tile);
    if (zoom === deepest) return;
    for (const child of [0, 1, 2, 3]) {
      descend(
        [zoom + 1, 2 * x + (child >> 1), 2 * y + (child & 1)],
        coversChildren,
      );
    }
  }

  descend([0, 0, 0], false);
  if (tiles.length > MAX_TILES_PER_GROUND) return null;
  return tiles.sort((a, b) => a[0] - b[0] || a[1] - b[1] || a[2] - b[2]);
}
