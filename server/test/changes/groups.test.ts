import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import * as z from 'zod';
import { Mirror } from '../../../testing/changes/Mirror';
import { Client } from '../../../testing/client';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';
import { withSmallPages } from './support';

const server = serverForFile();

// A list that its readers share, added as the manual says.
const MIGRATION = `
  create table party_members (party_id uuid, profile_id uuid);
  create table party_notes (id uuid primary key default gen_random_uuid(), party_id uuid);
  insert into party_notes (party_id) values (gen_random_uuid());
  grant select on party_members, party_notes to hunting_caller;
  alter table party_notes enable row level security;
  create policy shared on party_notes using (
    party_id in (select party_id from party_members where profile_id = app.caller_id()));
  call app.track_changes('party_notes', 'party_notes', $$app.group_of('party', party_id)$$)`;
const LIST = {
  name: 'party_notes',
  access: 'member',
  item: z.object({}),
  select: sql`select * from party_notes`,
  groups: () => sql`select app.group_of('party', party_id) from party_members
    where profile_id = app.caller_id()`,
};

beforeAll(() =>
  server.services.database.withConnection((client) => client.query(MIGRATION)),
);

async function newParty(pageSize) {
  const party = randomUUID();
  const { token, profile } = await server.create('member');
  const url = await withSmallPages(server, pageSize, [LIST]);
  const mirror = new Mirror(new Client(url, token));
  const run = (statement) => server.system.rows(statement);
  return {
    mirror,
    held: () => Object.keys(mirror.lists.party_notes ?? {}).sort(),
    join: () =>
      run(sql`insert into party_members values (${party}, ${profile.id})`),
    leave: () => run(sql`delete from party_members where party_id = ${party}`),
    async note() {
      const [{ id }] = await run(
        sql`insert into party_notes (party_id) values (${party}) returning id`,
      );
      return id;
    },
  };
}

test('joining a group brings its records, and leaving removes only those that were seen', async () => {
  const { mirror, held, join, leave, note } = await newParty(100);
  const earlier = await note();
  await mirror.step();
  expect(held()).toEqual([]);

  await join();
  expect((await mirror.step()).reset).toBe(false);
  const later = await note();
  expect((await mirror.step()).lists.party_notes.changed).toHaveLength(1);
  expect(held()).toEqual([earlier, later].sort());

  await leave();
  await note();
  const { reset, lists } = await mirror.step();
  expect(reset).toBe(false);
  expect(lists.party_notes.removed.sort()).toEqual([earlier, later].sort());
  expect(held()).toEqual([]);
});

test('leaving and joining again between two pages loses nothing', async () => {
  const { mirror, held, join, leave, note } = await newParty(1);
  const notes = [await note(), await note(), await note()];
  await join();
  await mirror.step();
  await leave();
  await mirror.step();
  await join();
  await mirror.catchUp();
  expect(held()).toEqual(notes.sort());
});
