import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type { CsvFormat } from '@hunting/core/federation';
import {
  type IncidentCategory,
  incidentCategoryNames,
  type IncidentStatus,
  incidentStatusNames,
  type TriageFilter,
} from '@hunting/core/incidents';
import { type CsvColumns, csvFile, csvRows } from '../../csv';
import { empty, type Queries, raw, type Sql, sql } from '../../database';
import { matching } from './queries';

/** Neither the reporter nor the internal notes: an exported list travels. */
const exported = sql`reference, status, category, description, accuracy_m, g.name as ground_name,
  g.registry_code, cardinality(photo_paths) as photos, staff_note`;

interface CsvRow {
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
  seen_locally: string;
  created_locally: string;
}

/** About two milliseconds of work, which is what a request that arrives meanwhile waits. */
const BATCH_ROWS = 50;

/**
 * In batches, so that memory stays flat and other requests go on. Instants come as text, since
 * parsing them would cost more than all the rest.
 */
async function* batchesOf<Row>(
  db: Queries,
  filter: TriageFilter,
  columns: Sql,
): AsyncGenerator<Row[]> {
  for (let rest = empty; ;) {
    const rows: (Row & { id: string; place: string })[] = await db.rows(sql`
      select i.id, created_at::text as place, ${columns}
      from (
        select * from incidents where ${matching(filter)} ${rest}
        order by created_at desc, id desc limit ${raw(String(BATCH_ROWS))}
      ) i left join grounds g on g.id = i.ground_id
      order by created_at desc, i.id desc`);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    // Requests that came during this batch get to the database before the next.
    await nextLoopTurn();
    rest = sql`and (created_at, id) < (${last.place}, ${last.id})`;
  }
}

const csvFields = sql`${exported}, lat, lon,
  to_char(seen_at at time zone app.time_zone(), 'YYYY-MM-DD HH24:MI') as seen_locally,
  to_char(created_at at time zone app.time_zone(), 'YYYY-MM-DD HH24:MI') as created_locally`;

const csvColumns: CsvColumns<CsvRow> = {
  Reference: (row) => row.reference,
  Status: (row) => incidentStatusNames[row.status],
  Category: (row) => incidentCategoryNames[row.category],
  Description: (row) => row.description,
  Seen: (row) => row.seen_locally,
  Received: (row) => row.created_locally,
  Latitude: (row) => row.lat,
  Longitude: (row) => row.lon,
  'Accuracy (m)': (row) => row.accuracy_m && Math.round(row.accuracy_m),
  Ground: (row) => row.ground_name,
  'Registry code': (row) => row.registry_code,
  Photos: (row) => row.photos,
  'Note to the reporter': (row) => row.staff_note,
};

export async function* incidentsCsv(
  db: Queries,
  { separator, decimal, ...filter }: TriageFilter & CsvFormat,
): AsyncGenerator<string> {
  const format = { separator, decimal };
  yield csvFile(csvColumns, [], format);
  for await (const rows of batchesOf<CsvRow>(db, filter, csvFields))
    yield csvRows(csvColumns, rows, format);
}

const geoJsonFeature = sql`(
  select '{"type":"Feature","geometry":{"type":"Point","coordinates":[' || lon || ',' || lat
    || ']},"properties":' || row_to_json(properties) || '}'
  from (select i.id, ${exported}, seen_at, created_at) properties) as feature`;

export async function* incidentsGeoJson(
  db: Queries,
  filter: TriageFilter,
): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const rows of batchesOf<{ feature: string }>(
    db,
    filter,
    geoJsonFeature,
  )) {
    yield separator + rows.map(({ feature }) => feature).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
