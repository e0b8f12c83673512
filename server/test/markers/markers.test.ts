import { randomUUID } from 'node:crypto';
import { markerFieldsSchema, newMarkerSchema } from '@hunting/core/markers';
import { beforeEach, expect, test } from 'vitest';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
let member;
beforeEach(async () => {
  member = await server.create('member');
});

const feeder = (more = {}) => ({
  id: randomUUID(),
  type: 'feeder',
  name: 'Oak',
  lat: 42.812345678,
  lon: -1.45,
  ...more,
});
const edit = (id, changes, key = randomUUID()) =>
  member.send('PUT', `/markers/${id}`, changes, {
    headers: { 'idempotency-key': key },
  });
const fill = (count) =>
  server.system.rows(sql`insert into markers (profile_id, type, name, lat, lon)
    select ${member.profile.id}, 'track', 'Track ' || n, 42, -1 from generate_series(1, ${count}::int) n`);

test('a marker comes back as it was sent, and repeating its create changes nothing', async () => {
  const sent = feeder({ name: ' Café "Ñ" \\ 🦌 ', notes: "a'b\n<c>" });
  const made = await member.post('/markers', sent);
  expect(made).toMatchObject({
    ...sent,
    name: sent.name.trim(),
    profile_id: member.profile.id,
    photo_paths: [],
    checks: [],
  });
  const edited = await member.put(`/markers/${sent.id}`, { name: 'Beech' });
  expect(await member.post('/markers', sent)).toEqual(edited);
  expect(await member.list('/markers')).toEqual([edited]);
});

test.each([
  ['alone', (marker) => member.post('/markers', marker)],
  [
    'in a batch',
    async (marker) =>
      (await member.post('/markers/batch', { items: [marker] })).items[0],
  ],
])(
  'a marker sent %s keeps the time that it was made, between 1970 and now',
  async (_, send) => {
    const madeAt = async (created_at) =>
      Date.parse((await send(feeder({ created_at }))).created_at);
    expect(await madeAt('2025-03-04T06:07:08.009+01:00')).toBe(
      Date.parse('2025-03-04T05:07:08.009Z'),
    );
    expect(await madeAt('0001-01-01T00:00:00+05:00')).toBe(0);
    const earlier = await madeAt(undefined);
    const fromTheFuture = await madeAt('2999-01-01T00:00:00Z');
    expect(earlier).toBeGreaterThan(Date.parse(member.profile.created_at));
    expect(fromTheFuture).toBeGreaterThanOrEqual(earlier);
    expect(fromTheFuture).toBeLessThanOrEqual(await madeAt(undefined));
  },
);

test.each([
  ['created_at', { created_at: 'yesterday' }],
  ['name', { name: '  ' }],
  ['name', { name: 'x'.repeat(61) }],
  ['notes', { notes: 'x'.repeat(501) }],
  ['type', { type: 'castle' }],
  ['lat', { lat: 91 }],
  ['check_interval_days', { check_interval_days: 0 }],
])('a wrong %s is refused by name', async (field, wrong) => {
  expect(await member.send('POST', '/markers', feeder(wrong))).toMatchObject({
    status: 400,
    data: { field },
  });
});

test('edits of different fields both survive, and a late repeat undoes nothing', async () => {
  const { id } = await member.post('/markers', feeder());
  await edit(id, { name: 'From A' }, 'key-a');
  await edit(id, { notes: 'From B', lat: 43, lon: -2 });
  expect((await member.list('/markers'))[0]).toMatchObject({
    name: 'From A',
    notes: 'From B',
    lat: 43,
  });
  await edit(id, { name: 'Newer' });
  expect((await edit(id, { name: 'From A' }, 'key-a')).data.name).toBe('Newer');
});

test('an edit that comes before its marker can be sent again', async () => {
  const marker = feeder();
  expect((await edit(marker.id, { name: 'Early' }, 'key')).status).toBe(404);
  await member.post('/markers', marker);
  expect((await edit(marker.id, { name: 'Early' }, 'key')).data.name).toBe(
    'Early',
  );
});

test('a delete wins, even one that overtakes the create', async () => {
  const [sent, overtaken] = [feeder(), feeder()];
  await member.post('/markers', sent);
  for (const marker of [sent, overtaken]) {
    await member.delete(`/markers/${marker.id}`);
    await member.delete(`/markers/${marker.id}`);
    const gone = { status: 410, data: { code: 'deleted' } };
    expect(await member.send('POST', '/markers', marker)).toMatchObject(gone);
    expect(await edit(marker.id, { name: 'Late' })).toMatchObject(gone);
    expect(await member.post('/markers/batch', { items: [marker] })).toEqual({
      items: [],
    });
  }
  expect(await member.list('/markers')).toEqual([]);
});

test('a create and a delete that race leave nothing', async () => {
  await Promise.all(
    Array.from({ length: 20 }, () => feeder()).flatMap((marker) => [
      member.send('POST', '/markers', marker),
      member.delete(`/markers/${marker.id}`),
    ]),
  );
  expect(await member.list('/markers')).toEqual([]);
});

test("another member who knows a marker's id learns and changes nothing", async () => {
  const marker = await member.post('/markers', feeder());
  const other = await server.create('member');
  const same = feeder({ id: marker.id, name: 'Mine now' });
  expect((await other.send('POST', '/markers', same)).status).toBe(403);
  expect(await other.post('/markers/batch', { items: [same] })).toEqual({
    items: [],
  });
  expect(await other.list('/markers')).toEqual([]);
  expect(await member.list('/markers')).toEqual([marker]);
});

test('checks from two phones merge, newest first, and one can be removed', async () => {
  const { id } = await member.post(
    '/markers',
    feeder({ check_interval_days: 7 }),
  );
  const [first, late, second] = ['2027-01-05', '2027-01-02', '2027-01-05'].map(
    (checked_on, at) => ({ id: randomUUID(), checked_on, note: `Note ${at}` }),
  );
  for (const check of [first, late, second, first])
    await edit(id, { added_checks: [check] });
  expect((await member.list('/markers'))[0].checks).toEqual([
    second,
    first,
    late,
  ]);
  const { data } = await edit(id, {
    removed_check_ids: [first.id],
    check_interval_days: null,
  });
  expect(data).toMatchObject({
    checks: [second, late],
    check_interval_days: null,
  });
});

test("a marker outlives its ground, and cannot name another member's", async () => {
  const boundary = {
    type: 'Polygon',
    coordinates: [
      [
        [-1.5, 42.7],
        [-1.4, 42.7],
        [-1.4, 42.9],
        [-1.5, 42.7],
      ],
    ],
  };
  const ground = await member.post('/grounds', {
    id: randomUUID(),
    name: 'Mine',
    boundary,
  });
  expect(
    (await member.post('/markers', feeder({ ground_id: ground.id }))).ground_id,
  ).toBe(ground.id);
  const other = await server.create('member');
  expect(
    (await other.post('/markers', feeder({ ground_id: ground.id }))).ground_id,
  ).toBeNull();
  await member.delete(`/grounds/${ground.id}`);
  await member.post('/markers', feeder({ ground_id: ground.id }));
  expect(
    (await member.list('/markers')).map(({ ground_id }) => ground_id),
  ).toEqual([null, null]);
});

test('the limit of 10,000 is exact, and a repeat at the limit still succeeds', async () => {
  await fill(9_998);
  const tooMany = await member.send('POST', '/markers/batch', {
    items: [feeder(), feeder(), feeder()],
  });
  expect(tooMany).toMatchObject({
    status: 409,
    data: { message: expect.stringContaining('10,000') },
  });
  const racing = Array.from({ length: 6 }, () => feeder());
  const replies = await Promise.all(
    racing.map((marker) => member.send('POST', '/markers', marker)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    201, 201, 409, 409, 409, 409,
  ]);
  await member.post(
    '/markers',
    racing[replies.findIndex(({ status }) => status === 201)],
  );
  expect(
    new Set((await member.list('/markers')).map(({ id }) => id)).size,
  ).toBe(10_000);
});

test('the ETag covers every page', async () => {
  await fill(1_200);
  const last = await member.post('/markers', feeder());
  const { etag } = (await member.send('GET', '/markers')).headers;
  const refresh = async () =>
    (
      await member.send('GET', '/markers', undefined, {
        headers: { 'if-none-match': etag },
      })
    ).status;
  expect(await refresh()).toBe(304);
  await edit(last.id, { notes: 'Changed' });
  expect(await refresh()).toBe(200);
});

test('every field of the schema is stored by a create, a batch and an edit', async () => {
  const corners = [
    [-1.5, 42.7],
    [-1.4, 42.7],
    [-1.4, 42.9],
    [-1.5, 42.7],
  ];
  const ground = await member.post('/grounds', {
    name: 'Mine',
    boundary: { type: 'Polygon', coordinates: [corners] },
  });
  const fields = {
    type: 'blind',
    name: 'High seat',
    notes: 'Loose rung',
    lat: 42.75,
    lon: -1.41,
    ground_id: ground.id,
    check_interval_days: 30,
  };
  const whole = () => ({
    ...fields,
    id: randomUUID(),
    import_key: 'spot',
    created_at: '2025-03-04T05:07:08.009+00:00',
  });
  const keysOf = (object) => Object.keys(object).sort();
  expect(keysOf(fields)).toEqual(keysOf(markerFieldsSchema.shape));
  expect(keysOf(whole())).toEqual(keysOf(newMarkerSchema.shape));

  const [single, batched] = [whole(), whole()];
  expect(await member.post('/markers', single)).toMatchObject(single);
  expect(
    await member.post('/markers/batch', { items: [batched] }),
  ).toMatchObject({ items: [batched] });
  const { id } = await member.post('/markers', feeder());
  expect(await member.put(`/markers/${id}`, fields)).toMatchObject(fields);
});
