import {
  applyRegisterSchema,
  importChoicesSchema,
  registerChangeSchema,
  registerChangesQuerySchema,
  registerImportSchema,
} from '@hunting/core/grounds';
import { type Sql, sql } from '../../database';
import { listRoute, ON_SCROLL, route } from '../../http';
import { MAP_FILE, progressColumns, startImport } from '../../mapImports';
import { registerImport } from './stageRegister';

function importById(id: string): Sql {
  return sql`
    select ${progressColumns},
      case when status = 'ready' then app.register_counts(id)::json else applied_counts end as counts,
      (select count(*) from staged_grounds where import_id = ${id} and to_check and status = 'ready') as to_check,
      (select count(*) from app.register_changes(${id}) where kind = 'unread' and status = 'ready') as unread
    from register_imports where id = ${id}`;
}

export const registerRoutes = [
  route({
    method: 'POST',
    url: '/staff/register-imports',
    access: 'staff',
    summary:
      'Start reading a file of the official register. Nothing changes until it is applied',
    upload: MAP_FILE,
    body: importChoicesSchema,
    response: registerImportSchema,
    status: 202,
    handler: async ({ db, services, file, body }) =>
      db.json(
        importById(await startImport(registerImport, db, services, file, body)),
      ),
  }),
  route({
    method: 'GET',
    url: '/staff/register-imports/:id',
    access: 'staff',
    summary:
      "An import's progress, and once it is read, how it differs from the register",
    response: registerImportSchema,
    handler: ({ db, params: { id } }) => db.json(importById(id)),
  }),
  listRoute({
    url: '/staff/register-imports/:id/changes',
    access: 'staff',
    summary: 'The grounds of one kind of change',
    query: registerChangesQuerySchema,
    item: registerChangeSchema,
    list: ({ params: { id }, query: { kind } }) => ({
      select: sql`
          select id, kind, name, registry_code, area_ha, previous_name, previous_area_ha,
            (select sketch from staged_grounds where id = staged_id),
            (select notes from staged_grounds where id = staged_id)
          from app.register_changes(${id})
          where ${kind === 'to_check' ? sql`to_check` : sql`kind = ${kind}`}`,
      orderBy: ['name', 'id'],
      ...ON_SCROLL,
    }),
  }),
  route({
    method: 'POST',
    url: '/staff/register-imports/:id/apply',
    access: 'staff',
    summary:
      'Apply an import, wholly or not at all. Repeating it changes nothing',
    body: applyRegisterSchema,
    response: registerImportSchema,
    handler: ({ db, params: { id }, body }) =>
      db.json(
        sql`select app.refuse_outdated_import(${id}, ${body.archive_ids})`,
        sql`select app.apply_register(${id}, ${body.archive_ids})`,
        importById(id),
      ),
  }),
];
