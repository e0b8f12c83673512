import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type { CsvFormat } from '@hunting/core/federation';
import {
  type IncidentCategory,
  type IncidentStatus,
  type TriageFilter,
} from '@hunting/core/incidents';
import { type CsvColumns, csvFile, csvRows } from '../../csv';
import { empty, type Queries, raw, type Sql, sql } from '../../database';
import type { Services } from '../../services';
import { serverWords } from '../../words';
import { matching } from './queries';
import { type Identity, withoutIdentity } from './withoutIdentity';

const { headings, shared } = serverWords;

/** Neither the reporter nor the internal notes: an exported list travels. */
const exported = sql`reference, status, category, description, accuracy_m, g.name as ground_name,
  g.registry_code, cardinality(photo_paths) as photos, staff_note, i.id, lat, lon`;

interface ExportedRow {
  id: string;
  reference: string;
  status: IncidentStatus;
  category: IncidentCategory;
  description: string;
  lat: number;
  lon: number;
  accuracy_m: number | null;
  ground_name: string | null;
  registry_code: string | null;
  photos: number;
  staff_note: string | null;
  seen_at: string;
  created_at: string;
}

/** What a request that arrives meanwhile waits, and the rows that usually take that long. */
const STEP_MS = 2;
const BATCH_ROWS = 50;

/**
 * In batches, so that memory stays flat and other requests go on. Instants come as text, since
 * parsing them would cost more than all the rest.
 */
async function* batchesOf(
  db: Queries,
  services: Services,
  filter: TriageFilter,
  asText: (instant: Sql) => Sql,
): AsyncGenerator<ExportedRow[]> {
  for (let rest = empty; ;) {
    const found: (ExportedRow & {
      place: string;
      identity: Identity | null;
    })[] = await db.rows(sql`
      with i as (
        select * from incidents where ${matching(filter)} ${rest}
        order by created_at desc, id desc limit ${raw(String(BATCH_ROWS))}
      )
      select ${exported}, ${asText(sql`seen_at`)} as seen_at, ${asText(sql`created_at`)} as created_at,
        created_at::text as place, identity
      from i left join grounds g on g.id = i.ground_id
        left join app.identities_of(array(select profile_id from i)) p on p.profile_id = i.profile_id
      order by i.created_at desc, i.id desc`);
    const rows: ExportedRow[] = [];
    let since = performance.now();
    for (const { place, identity, ...row } of found) {
      row.description = withoutIdentity(row.description, identity, services);
      row.staff_note = withoutIdentity(row.staff_note, identity, services);
      rows.push(row);
      rest = sql`and (created_at, id) < (${place}, ${row.id})`;
      // A text full of numbers takes hundreds of times as long as most.
      if (performance.now() - since < STEP_MS) continue;
      await nextLoopTurn();
      since = performance.now();
    }
    if (rows.length === 0) return;
    yield rows;
    // Requests that came during this batch get to the database before the next.
    await nextLoopTurn();
  }
}

const inLocalTime = (instant: Sql): Sql =>
  sql`to_char(${instant} at time zone app.time_zone(), 'YYYY-MM-DD HH24:MI')`;

const csvColumns: CsvColumns<ExportedRow> = {
  [headings.reference]: (row) => row.reference,
  [headings.status]: (row) => shared.incidentStatus[row.status],
  [headings.category]: (row) => shared.incidentCategory[row.category],
  [headings.description]: (row) => row.description,
  [headings.seen]: (row) => row.seen_at,
  [headings.received]: (row) => row.created_at,
  [headings.latitude]: (row) => row.lat,
  [headings.longitude]: (row) => row.lon,
  [headings.accuracy]: (row) => row.accuracy_m && Math.round(row.accuracy_m),
  [headings.ground]: (row) => row.ground_name,
  [headings.registryCode]: (row) => row.registry_code,
  [headings.photos]: (row) => row.photos,
  [headings.staffNote]: (row) => row.staff_note,
};

export async function* incidentsCsv(
  db: Queries,
  services: Services,
  { separator, decimal, ...filter }: TriageFilter & CsvFormat,
): AsyncGenerator<string> {
  const format = { separator, decimal };
  yield csvFile(csvColumns, [], format);
  for await (const rows of batchesOf(db, services, filter, inLocalTime))
    yield csvRows(csvColumns, rows, format);
}

const asInJson = (instant: Sql): Sql => sql`to_json(${instant})`;

function geoJsonFeature({ lat, lon, ...properties }: ExportedRow): string {
  const geometry = { type: 'Point', coordinates: [lon, lat] };
  return JSON.stringify({ type: 'Feature', geometry, properties });
}

export async function* incidentsGeoJson(
  db: Queries,
  services: Services,
  filter: TriageFilter,
): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const rows of batchesOf(db, services, filter, asInJson)) {
    yield separator + rows.map(geoJsonFeature).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
