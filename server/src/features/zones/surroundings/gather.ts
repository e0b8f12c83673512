import { type Boundary, type Box, growBox } from '@hunting/core/geometry';
import { limits, MEGABYTE } from '@hunting/core/limits';
import {
  CUT_MARGIN_METRES,
  SURROUNDINGS_METRES,
  verticesOf,
  type Zone,
} from '@hunting/core/zones';
import { type Queries, sql } from '../../../database';
import { refusal } from '../../../errors/ApiError';
import { summaryColumns } from '../../grounds/routes';
import { termColumns } from '../columns';
import { cutToBox } from '../shapes/cutToBox';
import { readShapes, type Wanted } from '../shapes/readShapes';
import { liesWithin } from './liesWithin';
import { BOX_SLACK, type Sources } from './sources';

/** A zone with no more vertices than this costs little, and is sent whole. */
const NEVER_CUT_VERTICES = 100;

const grounds = {
  select: sql`select *, archived_at is not null as archived, boundary as shape from grounds`,
  facts: sql`${summaryColumns}, archived`,
};

const zoneFacts = sql`id, name, ${termColumns}, owner_profile_id, bbox`;
const drawnZones = sql`select *, null::uuid as owner_profile_id, geometry as shape from zones`;
const ownZones = sql`select *, geometry as shape from private_zones`;
// Each zone is found by its id, and never by walking its layer.
const importedZones = sql`
  select zone.id, coalesce(nullif(zone.name, ''), layer.name) as name, ${termColumns},
    null::uuid as owner_profile_id, bbox, geometry as shape
  from imported_zones zone join zone_layers layer on (layer.import_id = zone.import_id) is true`;

type ZoneFacts = Omit<Zone, 'geometry'> & { bbox: Box };

interface Gathering {
  db: Queries;
  step: () => Promise<void>;
  sources: Sources;
  boundary: Boundary;
  /** Of the answer so far. */
  bytes: number;
}

/** One item of the answer, which is refused as soon as it passes its limit. */
function itemOf(
  gathering: Gathering,
  facts: object,
  name: string,
  shape: string,
): string {
  const item = `${JSON.stringify(facts).slice(0, -1)},"${name}":${shape}}`;
  gathering.bytes += item.length;
  if (gathering.bytes > limits.surroundingsBytes)
    throw refusal('too_large.surroundings', {
      megabytes: limits.surroundingsBytes / MEGABYTE,
    });
  return item;
}

function holds(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] &&
    outer[1] <= inner[1] &&
    outer[2] >= inner[2] &&
    outer[3] >= inner[3]
  );
}

async function neighboursOf(gathering: Gathering): Promise<string[]> {
  const { db, step, sources, boundary } = gathering;
  const near: string[] = [];
  for await (const { facts, geometry, text } of readShapes<object>(
    db,
    step,
    grounds,
    sources.neighbours,
  )) {
    if (await liesWithin(geometry, SURROUNDINGS_METRES, boundary, step))
      near.push(itemOf(gathering, facts, 'boundary', text));
  }
  return near;
}

/** Only the drawn zones and layers that the stamp names, so that a copy never holds more than it says. */
async function publishedZones({
  db,
  sources: { extents, covers },
}: Gathering): Promise<[Wanted[], Wanted[]]> {
  if (extents.length === 0) return [[], []];
  const ids = extents.map(({ id }) => id);
  return (await db.batch([
    sql`select id, vertices, revision as version from zones join zone_extents using (id)
      where id = any (${ids}::uuid[]) order by id`,
    sql`select *, '' as version from app.imported_zones_in(${covers.bbox}, ${ids}) order by id`,
  ])) as unknown as [Wanted[], Wanted[]];
}

async function zonesOf(gathering: Gathering): Promise<string[]> {
  const { db, step, sources, boundary } = gathering;
  const [drawn, imported] = await publishedZones(gathering);
  const near: string[] = [];
  for (const [select, wanted] of [
    [drawnZones, drawn],
    [importedZones, imported],
    [ownZones, sources.ownZones],
  ] as const) {
    const zones = readShapes<ZoneFacts>(
      db,
      step,
      { select, facts: zoneFacts },
      wanted,
    );
    for await (const {
      facts: { bbox, ...zone },
      geometry,
      text,
    } of zones) {
      const distance = zone.buffer_m ?? 0;
      const window = growBox(
        sources.covers.bbox,
        (distance + CUT_MARGIN_METRES) * BOX_SLACK,
      );
      const isWhole =
        holds(window, bbox) || verticesOf(geometry) <= NEVER_CUT_VERTICES;
      const part = isWhole ? geometry : cutToBox(geometry, window);
      if (
        !part ||
        !(await liesWithin(
          part,
          SURROUNDINGS_METRES + distance,
          boundary,
          step,
        ))
      )
        continue;
      near.push(
        itemOf(
          gathering,
          { ...zone, cut_to: isWhole ? null : window },
          'geometry',
          isWhole ? text : JSON.stringify(part),
        ),
      );
    }
  }
  return near;
}

/** The surroundings as JSON: those of the sources that truly lie near the ground. */
export async function gatherSurroundings(
  db: Queries,
  step: () => Promise<void>,
  sources: Sources,
): Promise<string> {
  const { ground_id, covers, stamp, ground } = sources;
  const { value } = await readShapes(db, step, grounds, [ground]).next();
  const gathering = {
    db,
    step,
    sources,
    boundary: (value as { geometry: Boundary }).geometry,
    bytes: 0,
  };
  const neighbours = await neighboursOf(gathering);
  const zones = await zonesOf(gathering);
  const head = JSON.stringify({ ground_id, covers, stamp }).slice(0, -1);
  return `${head},"neighbours":[${neighbours.join()}],"zones":[${zones.join()}]}`;
}
