import { type Box, growBox } from '@hunting/core/geometry';
import {
  type StampedGround,
  SURROUNDINGS_METRES,
  type Surroundings,
  surroundingsStamp,
  type ZoneExtent,
} from '@hunting/core/zones';
import { type Queries, type Sql, sql } from '../../../database';
import type { Wanted } from '../shapes/readShapes';

/** Boxes are grown by this much more than a distance, so that none loses what lies at its limit. */
export const BOX_SLACK = 1.01;

type SourceGround = StampedGround & Wanted;

/** All that may lie near a ground, judged by boxes alone. */
export interface Sources extends Pick<
  Surroundings,
  'ground_id' | 'covers' | 'stamp'
> {
  ground: SourceGround;
  neighbours: SourceGround[];
  extents: ZoneExtent[];
  ownZones: (Wanted & { updated_at: string })[];
}

function rowsOf(select: Sql): Sql {
  return sql`(select coalesce(json_agg(found order by id), '[]') from (${select}) as found)`;
}

/** A few index probes, and no shape is read. */
export async function readSources(
  db: Queries,
  id: string,
  withOwnZones: boolean,
): Promise<Sources> {
  const ground = await db.one<SourceGround>(sql`
    select id, owner_profile_id, bbox, updated_at, pg_column_size(boundary) / 10 as vertices,
      case when owner_profile_id is null then extract(epoch from updated_at)::text end as version
    from grounds where id = ${id}`);
  const bbox: Box = growBox(ground.bbox, SURROUNDINGS_METRES * BOX_SLACK);
  const area = sql`${bbox}::float8[]`;
  const near = await db.one<
    Pick<Sources, 'neighbours' | 'extents' | 'ownZones'>
  >(sql`
    select ${rowsOf(sql`
        select *, null as owner_profile_id, extract(epoch from updated_at)::text as version
        from app.official_grounds_in(${area}) where id <> ${id}`)} as neighbours,
      ${rowsOf(sql`select * from app.zone_extents_in(${area})`)} as extents,
      ${rowsOf(sql`
        select id, vertices, updated_at from private_zones
        where ${withOwnZones} and app.box_of(app.grown(bbox, buffer_m)) && app.box_of(${area})`)} as "ownZones"`);
  const place = {
    ground_id: ground.id,
    covers: { within_m: SURROUNDINGS_METRES, bbox },
  };
  const stamp = surroundingsStamp(
    place,
    [ground, ...near.neighbours],
    near.extents,
  );
  return { ...place, stamp, ground, ...near };
}
