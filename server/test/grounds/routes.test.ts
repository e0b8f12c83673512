import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { multipart } from '../../../testing/client';
import {
  geoJsonFile,
  polygon,
  shapefileParts,
  square,
  zipFile,
} from '../../../testing/mapFixtures';
import { applyRegister, stageRegister } from '../../../testing/register';
import { sql } from '../../src/database';
import { DEMO_CENTRE, windingRing } from '../../src/demo/groundShapes';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
const boundary = polygon(square(1, 42, 0.01));
let member;
beforeAll(async () => void (member = await server.create('member')));

const add = (fields = {}) =>
  member.post('/grounds', { name: 'Oak', boundary, ...fields });
const statusOf = async (...call) => (await member.send(...call)).status;

test('the list has names and boxes, and the record has the boundary', async () => {
  const owner = await server.create('member');
  const { id } = await owner.post('/grounds', { name: ' Oak ', boundary });
  const [listed, ...others] = await owner.list('/grounds');
  expect(others).toEqual([]);
  expect(listed).toEqual({
    id,
    name: 'Oak',
    registry_code: null,
    owner_profile_id: owner.profile.id,
    area_ha: expect.closeTo(92, 0),
    bbox: [1, 42, 1.01, 42.01],
    updated_at: expect.any(String),
  });
  expect(await owner.get(`/grounds/${id}`)).toEqual({
    ...listed,
    boundary,
    archived: false,
  });
  expect(
    (await member.list('/grounds')).map((ground) => ground.id),
  ).not.toContain(id);
});

test('a repeated write changes nothing, and cannot bring back a deleted ground', async () => {
  const id = randomUUID();
  const path = `/grounds/${id}`;
  const rename = (name, key) =>
    member.call('PUT', path, { name }, { headers: { 'Idempotency-Key': key } });
  await add({ id });
  await rename('First', 'one');
  await rename('Second', 'two');
  expect(await rename('First', 'one')).toMatchObject({
    name: 'Second',
    boundary,
  });
  expect(await add({ id })).toMatchObject({ name: 'Second' });

  await member.delete(path);
  await member.delete(path);
  expect(
    await statusOf('POST', '/grounds', { id, name: 'Oak', boundary }),
  ).toBe(410);
  expect(await statusOf('PUT', path, { name: 'Late' })).toBe(410);
  expect(await statusOf('GET', path)).toBe(404);
});

test("another member's id cannot be taken over", async () => {
  const { id } = await add();
  const other = await server.create('member');
  expect(
    (await other.send('POST', '/grounds', { id, name: 'Mine', boundary }))
      .status,
  ).toBe(404);
  expect(await member.get(`/grounds/${id}`)).toMatchObject({ name: 'Oak' });
});

test('deleting a ground keeps its markers', async () => {
  const { id } = await add();
  const marker = await member.post('/markers', {
    type: 'feeder',
    name: 'Corn',
    lat: 42.005,
    lon: 1.005,
    ground_id: id,
  });
  expect(marker.ground_id).toBe(id);
  await member.delete(`/grounds/${id}`);
  expect(await member.list('/markers')).toMatchObject([
    { id: marker.id, ground_id: null },
  ]);
});

test('deleting the account removes its grounds', async () => {
  const leaver = await server.create('member');
  const { id } = await leaver.post('/grounds', { name: 'Oak', boundary });
  await leaver.delete('/account');
  expect(
    await server.system.rows(sql`select from grounds where id = ${id}`),
  ).toEqual([]);
});

test('a new boundary is measured again, without its heights, and a crossing one is repaired', async () => {
  const { id } = await add({
    boundary: polygon(square(1, 42, 0.01).map((at) => [...at, 500])),
  });
  expect((await member.get(`/grounds/${id}`)).boundary).toEqual(boundary);
  const bowTie = polygon([
    [1, 42],
    [1.01, 42.01],
    [1.01, 42],
    [1, 42.01],
    [1, 42],
  ]);
  expect(
    await member.put(`/grounds/${id}`, { boundary: bowTie }),
  ).toMatchObject({
    area_ha: expect.closeTo(46, 0),
    boundary: { type: 'MultiPolygon' },
  });
});

test('100,000 vertices are kept exactly, and an unchanged ground is not sent again', async () => {
  const large = polygon(windingRing(DEMO_CENTRE, 9000, 100_000, 1));
  const { id } = await add({ boundary: large });
  const { data, headers } = await member.send('GET', `/grounds/${id}`);
  expect(JSON.stringify(data.boundary) === JSON.stringify(large)).toBe(true);
  expect(
    await statusOf('GET', `/grounds/${id}`, undefined, {
      headers: { 'if-none-match': headers.etag },
    }),
  ).toBe(304);
});

test.each([
  [
    'too many vertices',
    () => polygon(windingRing(DEMO_CENTRE, 9000, 100_001, 1)),
    /at most 100,?000/,
  ],
  ['metres', () => polygon(square(626000, 4740000, 100)), /in degrees/],
  [
    'no area',
    () =>
      polygon([
        [1, 42],
        [2, 42],
        [3, 42],
        [1, 42],
      ]),
    /no area/,
  ],
])('a boundary with %s is refused', async (_, shape, message) => {
  const { status, data } = await member.send('POST', '/grounds', {
    name: 'Bad',
    boundary: shape(),
  });
  expect([status, data.message]).toEqual([400, expect.stringMatching(message)]);
});

test('a preview goes by content, not by name, and stores nothing', async () => {
  const bytes = geoJsonFile([
    [{ title: 'Oak', ref: 'A-1' }, boundary],
    [{ title: 'Gate' }, { type: 'Point', coordinates: [1, 42] }],
  ]);
  const before = await server.system.rows(sql`select id from grounds`);
  expect(
    await server.staff.upload(
      '/grounds/preview',
      { code_field: 'ref' },
      { bytes, name: 'photo.jpg' },
    ),
  ).toMatchObject({
    items: [
      {
        name: 'Oak',
        registry_code: 'A-1',
        area_ha: expect.closeTo(92, 0),
        boundary,
      },
    ],
    fields: ['title', 'ref'],
    skipped: [{ name: 'Gate' }],
  });
  expect(await server.system.rows(sql`select id from grounds`)).toEqual(before);
});

test('a file in metres asks for its EPSG code, and takes it as people type it', async () => {
  const bytes = zipFile(
    shapefileParts([
      { rings: [square(626000, 4740000, 1000)], cells: { NAME: 'Oak' } },
    ]),
  );
  const { status, data } = await member.send(
    'POST',
    '/grounds/preview',
    multipart({}, { bytes }),
  );
  expect([status, data.code]).toEqual([422, 'coordinate_system_missing']);
  const { items } = await member.upload(
    '/grounds/preview',
    { epsg: ' epsg:25830 ' },
    { bytes },
  );
  expect(items).toMatchObject([{ area_ha: expect.closeTo(100, 0) }]);
});

test('a file over 100 MB is refused', async () => {
  const { status, data } = await member.send(
    'POST',
    '/grounds/preview',
    multipart({}, { bytes: Buffer.alloc(100 * 2 ** 20 + 1) }),
  );
  expect([status, data.message]).toEqual([
    413,
    'A map file can be at most 100 MB.',
  ]);
});

test('staff with no membership get an official ground, and never a private one', async () => {
  const { staff } = server;
  const file = geoJsonFile([[{ code: 'OPEN-1', name: 'Open' }, boundary]]);
  await applyRegister(staff, await stageRegister(staff, file));
  const official = (await member.list('/grounds')).find(
    ({ registry_code }) => registry_code === 'OPEN-1',
  );
  expect(await staff.get(`/grounds/${official.id}`)).toMatchObject({
    name: 'Open',
    area_ha: official.area_ha,
    boundary: { type: 'Polygon' },
  });
  const own = await add();
  expect((await staff.send('GET', `/grounds/${own.id}`)).status).toBe(404);
});
