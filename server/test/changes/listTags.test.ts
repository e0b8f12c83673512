import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createOffer } from '../../../testing/offerFixtures';
import { beginRun } from '../../src/changes';
import { sql } from '../../src/database';
import { features } from '../../src/features';
import { listPage } from '../../src/http';
import { postgresUrl, serverForFile } from '../support/testServer';

const server = serverForFile();
const MARKER = { type: 'feeder', name: 'Feeder', lat: 42.8, lon: -1.45 };
let member;
beforeAll(async () => void (member = await server.create('member')));

/** Fetches a list, and gives a way to ask with its ETag. */
async function hold(client, path) {
  const { data, headers } = await client.send('GET', path);
  const status = async (asker = client) =>
    (
      await asker.send('GET', path, undefined, {
        headers: { 'if-none-match': headers.etag },
      })
    ).status;
  return { items: data.items, status };
}

const mention = (name) =>
  server.system.rows(sql`
    insert into app.placements (list, audience, record_id, ended_at)
    values (${name}, app.everyone(), ${randomUUID()}, now())`);

const PATHS = {
  offer_uses: '/offer-uses',
  zone_extents: '/zone-extents',
  news_reads: '/news/reads',
};
const sources = features
  .flatMap(({ lists = [] }) => lists)
  .filter(({ name }) => name !== 'profile')
  .flatMap(({ name, follows = {} }) =>
    [name, ...Object.keys(follows)].map((source) => [
      PATHS[name] ?? `/${name}`,
      source,
    ]),
  );
const STAFF_LISTS = ['events', 'contacts', 'documents', 'news', 'sponsors'];

test.each([...sources, ...STAFF_LISTS.map((name) => [`/staff/${name}`, name])])(
  'the ETag of %s follows %s, and not another list',
  async (path, source) => {
    const held = await hold(
      path.startsWith('/staff') ? server.staff : member,
      path,
    );
    await mention('another');
    expect(await held.status()).toBe(304);
    await mention(source);
    expect(await held.status()).toBe(200);
  },
);

test('a tag that still stands is answered without reading a row', async () => {
  const read = (select, heldTags?) =>
    listPage(server.dbAs(member), {
      select,
      orderBy: ['id'],
      trackedAs: ['markers'],
      heldTags,
    });
  const { tag } = await read(sql`select 1 as id`);
  const trap = sql`select app.fail(409, 'conflict', 'A row was read') as id`;
  expect((await read(trap, `W/"${tag}"`)).tag).toBe(tag);
  await member.post('/markers', MARKER);
  await expect(read(trap, `W/"${tag}"`)).rejects.toThrow('A row was read');
});

test("one member's write and ETag mean nothing to another", async () => {
  const other = await server.create('member');
  const held = await hold(member, '/markers');
  await other.post('/markers', MARKER);
  expect(await held.status()).toBe(304);
  expect(await held.status(other)).toBe(200);
});

test('a change of access or of topics ends an ETag', async () => {
  const leaver = await server.create('member');
  let held = await hold(leaver, '/notifications');
  await leaver.put('/me', { notify_news: false });
  expect(await held.status()).toBe(200);

  held = await hold(leaver, '/markers');
  await server.staff.post(`/staff/members/${leaver.profile.id}/end`);
  expect(await held.status()).toBe(403);
});

test('staff without a membership hear of what is published for members', async () => {
  const held = await hold(server.staff, '/staff/sponsors');
  await createOffer(server.staff);
  expect(await held.status()).toBe(200);
});

test.each([
  ['comes', sql`shown_from`],
  ['goes', sql`shown_until`],
])('an ETag ends when a record %s by the clock', async (_, edge) => {
  const { id } = await createOffer(server.staff);
  // Moving the instant, and not the offer, leaves no trace of a write.
  const dueIn = (span) =>
    server.system.rows(sql`
      update app.placements set ${edge} = app.microseconds(now() + ${span}::interval) where record_id = ${id}`);
  await dueIn('1 hour');
  const held = await hold(member, '/offers');
  await dueIn('1 minute');
  expect(await held.status()).toBe(304);
  await dueIn('0');
  expect(await held.status()).toBe(200);
});

test('an ETag from before a delete stays ended once old removals are forgotten', async () => {
  const first = await member.post('/markers', MARKER);
  await member.post('/markers', MARKER);
  const held = await hold(member, '/markers');
  await member.delete(`/markers/${first.id}`);
  await server.system.rows(sql`select app.forget_removals('infinity')`);
  expect(await held.status()).toBe(200);
});

test('a start ends every ETag, since the database may have been put back', async () => {
  const held = await hold(server.guest, '/contacts');
  await beginRun(server.services);
  expect(await held.status()).toBe(200);
});

test.runIf(postgresUrl).each([
  ['ends the ETag of the list that it wrote to', () => member, 200],
  ['leaves that of another', () => server.create('member'), 304],
])('a transaction that commits late %s', async (_, writer, expected) => {
  const held = await server.dbAs(await writer()).transaction(async (tx) => {
    await tx.rows(
      sql`insert into markers (type, name, lat, lon) values ('blind', 'Late', 42, -1)`,
    );
    await member.post('/markers', MARKER);
    const meanwhile = await hold(member, '/markers');
    expect(await meanwhile.status()).toBe(304);
    return meanwhile;
  });
  expect(await held.status()).toBe(expected);
});
