import {
  type Box,
  boundaryOf,
  polygonsOf,
  type Position,
  type Ring,
} from '@hunting/core/geometry';
import { MOST_SHAPES_IN_VIEW } from '@hunting/core/grounds';
import { isArea, type ShapeView, type ZoneGeometry } from '@hunting/core/zones';
import { empty, type Sql, sql } from '../../../database';
import type { RouteContext } from '../../../http';
import { shortSteps } from '../../../shortSteps';
import { cutToBox } from './cutToBox';
import { readShapes, type Wanted } from './readShapes';

/** Detail finer than this share of the view is dropped. */
const FINEST_SHARE = 1 / 500;

/** Keeps the ends, and each position that lies far enough from the last one kept. */
function thinned(path: Position[], degrees: number): Position[] {
  let last: Position = [Infinity, Infinity];
  return path.filter((position, index) => {
    const isFar =
      Math.abs(position[0] - last[0]) + Math.abs(position[1] - last[1]) >=
      degrees;
    if (isFar) last = position;
    return isFar || index === path.length - 1;
  });
}

/** A ring too small to see stays on the map as a triangle. */
function thinnedRing(ring: Ring, degrees: number): Ring {
  const kept = thinned(ring, degrees);
  return kept.length >= 4
    ? kept
    : [0, 1, 2, 0].map(
        (third) =>
          ring[Math.round((third * (ring.length - 1)) / 3)] as Position,
      );
}

function sketchOf(geometry: ZoneGeometry, degrees: number): ZoneGeometry {
  if (isArea(geometry))
    return boundaryOf(
      polygonsOf(geometry).map((rings) =>
        rings.map((ring) => thinnedRing(ring, degrees)),
      ),
    );
  switch (geometry.type) {
    case 'Point':
      return geometry;
    case 'MultiLineString':
      return {
        ...geometry,
        coordinates: geometry.coordinates.map((line) => thinned(line, degrees)),
      };
    default:
      return {
        ...geometry,
        coordinates: thinned(geometry.coordinates, degrees),
      };
  }
}

interface InView {
  largest: Wanted[] | null;
  count: number;
  bbox: Box | null;
}

/** The largest shapes in a view. `select` gives `id`, `name`, `bbox`, `shape` and what makes a `Wanted`. */
export async function readView(
  { db, query, signal }: RouteContext<unknown, { bbox?: Box }>,
  select: Sql,
): Promise<ShapeView> {
  const { largest, count, bbox } = await db.one<InView>(sql`
    with seen as materialized (
      select id, vertices, version, bbox from (${select}) as source
      ${query.bbox ? sql`where app.box_of(bbox) && app.box_of(${query.bbox}::float8[])` : empty})
    select count(*),
      case when count(*) > 0 then array[min(bbox[1]), min(bbox[2]), max(bbox[3]), max(bbox[4])] end as bbox,
      (select json_agg(one) from (
        select id, vertices, version from seen order by bbox[3] - bbox[1] + bbox[4] - bbox[2] desc, id
        limit ${MOST_SHAPES_IN_VIEW}) as one) as largest
    from seen`);
  const view = query.bbox ?? bbox;
  if (!largest || !view) return { items: [], left_out: 0, bbox };

  const [west, south, east, north] = view;
  const span = Math.max(east - west, north - south);
  const around: Box = [west - span, south - span, east + span, north + span];
  const items: ShapeView['items'] = [];
  const shapes = readShapes<{ id: string; name: string; bbox: Box }>(
    db,
    shortSteps(signal),
    { select, facts: sql`id, name, bbox` },
    largest,
  );
  for await (const { facts, geometry } of shapes) {
    const part = cutToBox(geometry, around);
    if (part)
      items.push({ ...facts, geometry: sketchOf(part, span * FINEST_SHARE) });
  }
  return { items, left_out: count - largest.length, bbox };
}
