import type { FileReport } from '@hunting/core/grounds';
import { MEGABYTE } from '@hunting/core/limits';
import { sql } from '../../database';
import type { ImportKind } from '../../mapImports';
import type { Services } from '../../services';

export const registerImport: ImportKind<FileReport> = {
  table: 'register_imports',
  worker: 'groundRegister',
  stagedTable: 'staged_grounds',
  stagedColumns:
    'name, registry_code, area_ha, bbox, digest, to_check, notes, sketch, boundary',
  batchBytes: MEGABYTE,
  columnsOf: ({ skipped }) => ({
    unread_codes: skipped.flatMap(({ code }) => code ?? []),
    unread_names: skipped.flatMap(({ code, name }) => (code ? [] : name)),
  }),
};

export async function forgetOldRegisterImports({
  database,
}: Services): Promise<void> {
  await database.system.rows(
    sql`delete from register_imports where touched_at < now() - interval '1 day'`,
  );
}
