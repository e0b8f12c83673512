import { shapeSearchSchema, viewQuerySchema } from '@hunting/core/grounds';
import { foldText } from '@hunting/core/text';
import {
  importedZoneSchema,
  layerChoicesSchema,
  type LayerReport,
  shapeViewSchema,
  zoneImportSchema,
} from '@hunting/core/zones';
import { type Sql, sql } from '../../../database';
import { listRoute, ON_SCROLL, route } from '../../../http';
import {
  type ImportKind,
  MAP_FILE,
  placeInTerritory,
  progressColumns,
  startImport,
} from '../../../mapImports';
import type { Services } from '../../../services';
import { readView } from '../shapes/readView';

const ZONES_DELETED_AT_ONCE = 1_000;

const zoneImport: ImportKind<LayerReport> = {
  table: 'zone_imports',
  worker: 'zoneLayer',
  stagedTable: 'imported_zones',
  stagedColumns: 'name, search_text, shape, bbox, vertices, geometry',
  // About 150 points.
  batchBytes: 32 * 1024,
  columnsOf: ({ counts, bbox }) => ({ counts, bbox }),
};

function importById(id: string): Sql {
  return sql`select ${progressColumns} from zone_imports where id = ${id}`;
}

export const zoneImportRoutes = [
  route({
    method: 'POST',
    url: '/staff/zone-imports',
    access: 'staff',
    summary:
      'Start reading a file of zones. Members see none of it until a layer names the import',
    upload: MAP_FILE,
    body: layerChoicesSchema,
    response: zoneImportSchema,
    status: 202,
    async handler({ db, services, file, body }) {
      const order = { ...body, near: await placeInTerritory(db) };
      return db.json(
        importById(await startImport(zoneImport, db, services, file, order)),
      );
    },
  }),
  route({
    method: 'GET',
    url: '/staff/zone-imports/:id',
    access: 'staff',
    summary: "An import's progress, and once it is read, what the file holds",
    response: zoneImportSchema,
    handler: ({ db, params: { id } }) => db.json(importById(id)),
  }),
  listRoute({
    url: '/staff/zone-imports/:id/zones',
    access: 'staff',
    summary: "An import's zones by name, without their shapes",
    query: shapeSearchSchema,
    item: importedZoneSchema,
    list: ({ params: { id }, query: { q = '' } }) => ({
      select: sql`select id, name, shape, bbox from imported_zones
        where import_id = ${id} and strpos(search_text, ${foldText(q)}) > 0`,
      orderBy: ['name', 'id'],
      ...ON_SCROLL,
    }),
  }),
  route({
    method: 'GET',
    url: '/staff/zone-imports/:id/view',
    access: 'staff',
    summary: "An import's zones in a view, simplified for drawing",
    query: viewQuerySchema,
    response: shapeViewSchema,
    handler: (context) =>
      readView(
        context,
        sql`
        select id, name, bbox, vertices, '' as version, geometry as shape
        from imported_zones where (import_id = ${context.params.id}) is true`,
      ),
  }),
];

/** Those that no layer names. Their zones go a few at a time, so that other requests get their turn. */
export async function forgetUnusedZoneImports({
  database: { system },
}: Services): Promise<void> {
  // Once it has failed, no layer can take it.
  const unused = await system.rows<{ id: string }>(sql`
    update zone_imports set status = 'failed'
    where touched_at < now() - interval '1 day' and id not in (select import_id from zone_layers)
    returning id`);
  for (const { id } of unused) {
    const deleteSome = sql`delete from imported_zones where id = any (array(
      select id from imported_zones where import_id = ${id} limit ${ZONES_DELETED_AT_ONCE})) returning 1`;
    while (await system.maybe(deleteSome));
    await system.rows(sql`delete from zone_imports where id = ${id}`);
  }
}
