import { expect, test } from 'vitest';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

test('every foreign key that deleting an account follows has an index', async () => {
  const keys = await server.system.rows(sql`
    with recursive emptied (relation) as (
      select 'profiles'::regclass::oid
      union
      select conrelid from pg_constraint join emptied on confrelid = relation where confdeltype = 'c'
    )
    select conname::text as name,
      exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]) as indexed
    from pg_constraint join emptied on confrelid = relation`);
  expect(keys.map(({ name }) => name)).toContain(
    'marker_photos_record_id_fkey',
  );
  expect(keys.filter(({ indexed }) => !indexed)).toEqual([]);
});
