import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, test } from 'vitest';
import { listsOf, Mirror } from '../../../testing/changes/Mirror';
import { BOUNDARY } from '../../../testing/changes/moves';
import { Client } from '../../../testing/client';
import {
  createCompetition,
  inDays,
} from '../../../testing/competitionFixtures';
import { postMarkers } from '../../../testing/manyRecords';
import { createOffer } from '../../../testing/offerFixtures';
import { sql } from '../../src/database';
import { EVERYONE } from '../access/rules';
import { seedWorld } from '../access/world';
import { serverForFile } from '../support/testServer';
import { current, declaredLists, MARKER } from './support';

const server = serverForFile();
let world;

beforeAll(async () => ({ world } = await seedWorld(server)));

test.each(EVERYONE)('a whole load equals the lists of %s', async (caller) => {
  const { lists } = await current(world[caller]);
  expect(lists).toEqual(await listsOf(world[caller]));
});

test('every declared list is tracked, and so is all that it follows', async () => {
  const triggers = await server.system.rows(
    sql`select substr(tgname, 7) as name from pg_trigger where tgname like 'track%'`,
  );
  const declared = declaredLists.flatMap(({ name, follows = {} }) => [
    name,
    ...Object.keys(follows),
  ]);
  expect(triggers.map(({ name }) => name)).toEqual(
    expect.arrayContaining(declared),
  );
});

async function bytesOfQuietCheck() {
  const { cursor } = await current(world.member);
  const { hostname, port, host } = new URL(server.url);
  const request = [
    `GET /changes?since=${cursor}&ground=${randomUUID()}&columns=true HTTP/1.1`,
    `Host: ${host}`,
    `Authorization: Bearer ${world.member.token}`,
    'Accept: application/json, text/plain, */*',
    'Accept-Encoding: gzip',
    'User-Agent: okhttp/4.12.0',
    'Connection: close\r\n\r\n',
  ].join('\r\n');
  const socket = connect(Number(port), hostname);
  socket.write(request);
  const reply = await text(socket);
  expect(JSON.parse(reply.split('\r\n\r\n')[1])).toMatchObject({
    more: false,
    reset: false,
  });
  expect(reply).toContain('"lists":{}');
  return request.length + reply.length;
}

test('when nothing has changed, the whole exchange is under 1 KB', async () => {
  // A cursor grows with the open transactions, which other databases of the cluster may have.
  await expect.poll(bytesOfQuietCheck, { timeout: 60_000 }).toBeLessThan(1000);
});

test.each(['Bearer wrong', 'Basic abc', 'Bearer', ''])(
  "the header '%s' gets 401, never a guest's answer",
  async (authorization) => {
    const { status } = await server.guest.send('GET', '/changes', undefined, {
      headers: { authorization },
    });
    expect(status).toBe(401);
  },
);

test('a cursor that was made up or altered starts afresh', async () => {
  const mirror = await current(world.member);
  const { cursor } = mirror;
  const altered = `${cursor.slice(0, 20)}!${cursor.slice(21)}`;
  for (const since of ['x', '🦌'.repeat(9), '\0', `${cursor}~a`, altered]) {
    mirror.cursor = since;
    expect(await mirror.step()).toMatchObject({
      reset: true,
      reset_reason: 'unknown',
    });
  }
  expect(mirror.lists).toEqual(await listsOf(world.member));
});

test("another caller's cursor starts afresh", async () => {
  const mirror = await current(server.guest);
  for (const caller of ['member', 'otherMember', 'staff', 'guest']) {
    mirror.client = world[caller];
    expect((await mirror.step()).reset_reason).toBe('access');
    expect(mirror.lists).toEqual(await listsOf(world[caller]));
  }
});

test("a lapse leaves the member's lists out and removes nothing, and a return brings them back", async () => {
  const member = await server.create('member');
  const marker = await member.post('/markers', MARKER);
  const mirror = await current(member);
  const path = `/staff/members/${member.profile.id}`;

  await server.staff.post(`${path}/end`);
  const lapsed = await mirror.step();
  expect(lapsed.reset_reason).toBe('access');
  expect(Object.keys(lapsed.lists).sort()).toEqual([
    'contacts',
    'documents',
    'events',
    'notifications',
    'profile',
  ]);

  await server.staff.put(path, { membership_expires: inDays(9).slice(0, 10) });
  const back = await mirror.step();
  expect(back.lists.markers.changed).toEqual([marker]);
  expect(back.lists.incidents).toEqual({ changed: [], removed: [] });
});

test('a whole load comes in pages, the chosen ground first, and then one edit comes alone', async () => {
  const member = await server.create('member');
  await postMarkers(member, 3250);
  const ground = await member.post('/grounds', {
    name: 'Mine',
    boundary: BOUNDARY,
  });
  const last = await member.post('/markers', {
    ...MARKER,
    id: 'ffffffff-ffff-4fff-bfff-ffffffffffff',
    ground_id: ground.id,
  });
  const mirror = new Mirror(member, ground.id);
  const first = await mirror.step();
  expect(first.more).toBe(true);
  expect(Object.keys(mirror.lists.grounds)).toEqual([ground.id]);
  expect(first.lists.markers.changed[0]).toEqual(last);

  mirror.ground = undefined;
  const rest = await mirror.catchUp();
  expect(
    [first, ...rest].flatMap(({ lists }) => lists.markers?.changed ?? []),
  ).toHaveLength(3251);
  expect(mirror.lists).toEqual(await listsOf(member));

  const edited = await member.put(`/markers/${last.id}`, { name: 'Edited' });
  expect((await mirror.step()).lists).toEqual({
    markers: { changed: [edited], removed: [] },
  });
});

test('a page of long records stops near a megabyte', async () => {
  const member = await server.create('member');
  await postMarkers(member, 500);
  await server.system.rows(
    sql`update markers set notes = repeat('ñ', 2000) where profile_id = ${member.profile.id}`,
  );
  const mirror = new Mirror(member);
  for (const page of await mirror.catchUp())
    expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(1_200_000);
  expect(mirror.lists).toEqual(await listsOf(member));
});

test('an own record that came and went between two requests is removed', async () => {
  const mirror = await current(world.member);
  const { id } = await world.member.post('/markers', MARKER);
  await world.member.delete(`/markers/${id}`);
  expect((await mirror.step()).lists).toEqual({
    markers: { changed: [], removed: [id] },
  });
});

test('so is a public record, which the phone may have from the cursor of another caller', async () => {
  const mirror = await current(server.guest);
  const contact = { name: 'Office', group: 'other', phone_e164: '112' };
  const { id } = await world.staff.post('/contacts', contact);
  await world.staff.delete(`/contacts/${id}`);
  expect((await mirror.step()).lists).toEqual({
    contacts: { changed: [], removed: [id] },
  });
});

test('nothing is said of what the caller could never see', async () => {
  const { staff, otherMember } = world;
  const earlier = await staff.post('/news', { title: 'Early', body: 'Text' });
  const member = await server.create('member');
  const made = {
    news: await staff.post('/news', {
      title: 'Soon',
      body: 'Text',
      published_at: inDays(1),
    }),
    offers: await createOffer(staff, { from: 2 }),
    competitions: await createCompetition(staff, { status: 'draft' }),
  };
  const marker = await otherMember.post('/markers', MARKER);
  const mirror = await current(member);

  for (const [kind, { id }] of Object.entries(made))
    await staff.delete(`/${kind}/${id}`);
  await otherMember.delete(`/markers/${marker.id}`);
  // Its notification went out before the account was made.
  await staff.delete(`/news/${earlier.id}`);
  expect((await mirror.step()).lists).toEqual({
    news: { changed: [], removed: [earlier.id] },
  });
});

test('a deleted account leaves no placement, and its token gets 401', async () => {
  const { member } = world;
  const { cursor } = await current(member);
  await member.delete('/account');
  expect(
    await server.system.rows(
      sql`select list from app.placements where ${member.profile.id} in (audience, record_id)`,
    ),
  ).toEqual([]);
  const { status } = await new Client(server.url, member.token).send(
    'GET',
    `/changes?since=${cursor}`,
  );
  expect(status).toBe(401);
});
