import { randomUUID } from 'node:crypto';
import { areaHectares } from '@hunting/core/geometry';
import { beforeAll, expect, test } from 'vitest';
import { listsOf, Mirror } from '../../../testing/changes/Mirror';
import { polygon } from '../../../testing/mapFixtures';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';
import { landAround, outcome } from './support';

const server = serverForFile();
const land = landAround({ lat: 42, lon: 1 });
const house = {
  name: 'House',
  kind: 'safety',
  geometry: land.point(0, 0),
  buffer_m: 100,
};
let member;
beforeAll(async () => void (member = await server.create('member')));

const withKey = (key) => ({ headers: { 'idempotency-key': key } });

test('a zone keeps its shape and its distance, without heights', async () => {
  const [lon, lat] = house.geometry.coordinates;
  const geometry = { type: 'Point', coordinates: [lon, lat, 412] };
  expect(await member.post('/zones', { ...house, geometry })).toEqual({
    ...house,
    id: expect.any(String),
    owner_profile_id: member.profile.id,
    valid_from: null,
    valid_to: null,
    note: null,
    updated_at: expect.any(String),
  });
});

test.each(['/zones', '/staff/zones'])(
  '%s repairs an area that crosses itself',
  async (path) => {
    const { at } = land;
    const geometry = polygon([
      at(0, 0),
      at(200, 200),
      at(200, 0),
      at(0, 200),
      at(0, 0),
    ]);
    const sender = path === '/zones' ? member : server.staff;
    const zone = await sender.post(path, {
      name: 'Bow',
      kind: 'hazard',
      geometry,
    });
    expect(zone.geometry.coordinates).toHaveLength(2);
    expect(areaHectares(zone.geometry)).toBeCloseTo(2, 1);
  },
);

test.each([
  ['buffer_m', { buffer_m: undefined }],
  ['buffer_m', { buffer_m: 0, geometry: land.line([0, 0], [9, 9]) }],
  ['buffer_m', { buffer_m: -1 }],
  ['buffer_m', { buffer_m: 50_001 }],
  ['kind', { kind: 'picnic' }],
  ['valid_to', { valid_from: '2030-01-02', valid_to: '2030-01-01' }],
  ['geometry.type', { geometry: { type: 'Feature' } }],
  [
    'geometry.coordinates',
    { geometry: { type: 'Point', coordinates: [1, 91] } },
  ],
  ['geometry.coordinates', { geometry: land.line([0, 0]) }],
  [
    'geometry',
    {
      geometry: polygon([
        [1, 42],
        [2, 42],
        [3, 42],
        [1, 42],
      ]),
    },
  ],
])('a zone is refused at %s: %j', async (field, fault) => {
  expect(
    outcome(await member.send('POST', '/zones', { ...house, ...fault })),
  ).toEqual([400, 'invalid_input', field]);
});

test('a change touches only what it names, and may not clash with the rest', async () => {
  const zone = await member.post('/zones', {
    ...house,
    note: 'Dog',
    valid_from: '2030-01-02',
  });
  const path = `/zones/${zone.id}`;
  for (const change of [{ buffer_m: null }, { valid_to: '2030-01-01' }])
    expect(outcome(await member.send('PUT', path, change))).toEqual([
      400,
      'invalid_input',
    ]);
  const change = { geometry: land.box(0, 0, 50, 50), buffer_m: null };
  expect(await member.put(path, change)).toEqual({
    ...zone,
    ...change,
    updated_at: expect.any(String),
  });
  expect((await member.put(path, { note: '' })).note).toBeNull();
});

test('every write is safe to repeat, and a deleted zone stays deleted', async () => {
  const id = randomUUID();
  const path = `/zones/${id}`;
  await member.post('/zones', { ...house, id });
  const key = randomUUID();
  await member.call('PUT', path, { name: 'First' }, withKey(key));
  const latest = await member.put(path, { name: 'Second' });
  expect(
    await member.call('PUT', path, { name: 'First' }, withKey(key)),
  ).toEqual(latest);
  expect(await member.post('/zones', { ...house, id })).toEqual(latest);

  await member.delete(path);
  await member.delete(path);
  expect(
    outcome(await member.send('POST', '/zones', { ...house, id })),
  ).toEqual([410, 'deleted']);
  expect(outcome(await member.send('PUT', path, { name: 'Late' }))).toEqual([
    410,
    'deleted',
  ]);
});

test("another member's writes to the same id leave a zone alone", async () => {
  const other = await server.create('member');
  const zone = await member.post('/zones', house);
  expect(
    (await other.send('POST', '/zones', { ...house, id: zone.id })).status,
  ).toBe(404);
  await other.delete(`/zones/${zone.id}`);
  expect(await member.get(`/zones/${zone.id}`)).toEqual(zone);
});

test('after a restore, a lost zone is named as missing, and a replayed edit gives way to a later one', async () => {
  const { id } = await member.post('/zones', house);
  const lost = randomUUID();
  expect(
    (await member.post('/me/absent-ids', { ids: [id, lost], keys: [] }))
      .missing,
  ).toEqual([lost]);

  const moved = land.point(50, 0);
  await member.put(`/zones/${id}`, { geometry: moved });
  const replay = {
    name: 'Replayed',
    geometry: land.box(0, 0, 9, 9),
    saved_at: '2020-01-01T00:00:00Z',
  };
  expect(await member.put(`/zones/${id}`, replay)).toMatchObject({
    name: 'Replayed',
    geometry: moved,
  });
});

test('zones and grounds share their limits', async () => {
  const add = (sender, path, body) =>
    sender.send('POST', path, body).then(outcome);
  const ground = { name: 'Ground', boundary: land.box(0, 0, 90, 90) };
  async function memberWith(count, vertices) {
    const full = await server.create('member');
    await server.system.rows(sql`
      insert into private_zones (owner_profile_id, name, kind, is_area, bbox, vertices, geometry)
      select ${full.profile.id}, 'Stored', 'hazard', true, '{1,2,1,2}', ${vertices}, '{}'
      from generate_series(1, ${count})`);
    return full;
  }

  const many = await memberWith(499, 1);
  expect(await add(many, '/grounds', ground)).toEqual([201]);
  expect(await add(many, '/zones', house)).toEqual([409, 'too_many_grounds']);
  expect(await add(many, '/grounds', ground)).toEqual([
    409,
    'too_many_grounds',
  ]);

  const large = await memberWith(1, 1_999_999);
  const { id } = await large.post('/zones', house);
  const grown = await large.send('PUT', `/zones/${id}`, {
    geometry: land.line([0, 0], [9, 9]),
  });
  expect(outcome(grown)).toEqual([409, 'too_many_vertices']);
});

test('large zones reach a phone whole, a page of them at a time', async () => {
  const owner = await server.create('member');
  const phone = new Mirror(owner);
  await phone.catchUp();
  const road = land.line(
    ...Array.from({ length: 25_000 }, (_, at) => [at + 0.5, at + 0.5]),
  );
  for (let count = 0; count < 5; count += 1)
    await owner.post('/zones', { ...house, geometry: road });
  const pages = await phone.catchUp();
  expect(
    pages.map(({ lists }) => [lists.zones.changed.length, lists.zones.removed]),
  ).toEqual([
    [2, []],
    [2, []],
    [1, []],
  ]);
  expect(Object.keys(phone.lists.zones).sort()).toEqual(
    Object.keys((await listsOf(owner)).zones).sort(),
  );
});
