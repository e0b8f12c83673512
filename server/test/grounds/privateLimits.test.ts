import { randomUUID } from 'node:crypto';
import { vertexCount } from '@hunting/core/geometry';
import { expect, test } from 'vitest';
import { polygon, square } from '../../../testing/mapFixtures';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
const boundary = polygon(square(1, 42, 0.01));
const withHole = polygon(square(1, 42, 0.01), square(1.002, 42.002, 0.001));

/** A member with these grounds, stored past the limits as an older version would have. */
async function memberWith(count, vertices = 4) {
  const member = await server.create('member');
  const ring = Array.from({ length: vertices + 1 }, () => [1, 2]);
  const rows = await server.system.rows(sql`
    insert into grounds (name, owner_profile_id, boundary, area_ha, bbox)
    select 'Stored', ${member.profile.id}, ${JSON.stringify(polygon(ring))}, 1, '{1,2,1,2}'
    from generate_series(1, ${count}) returning id`);
  return { member, paths: rows.map(({ id }) => `/grounds/${id}`) };
}

async function outcomeOf(member, method, path, body) {
  const { status, data } = await member.send(method, path, body);
  return status < 300 ? status : `${status} ${data.code}`;
}
const add = (member, fields = {}) =>
  outcomeOf(member, 'POST', '/grounds', { name: 'New', boundary, ...fields });

test('of grounds sent together, only those up to the 500th are taken', async () => {
  const { member } = await memberWith(497);
  const ids = Array.from({ length: 8 }, () => randomUUID());
  const outcomes = await Promise.all(ids.map((id) => add(member, { id })));
  expect([...outcomes].sort()).toEqual([
    ...Array(3).fill(201),
    ...Array(5).fill('409 too_many_grounds'),
  ]);
  expect(await member.list('/grounds')).toHaveLength(500);

  const id = ids[outcomes.indexOf(201)];
  expect(await add(member, { id })).toBe(201);
  expect(await add(await server.create('member'))).toBe(201);
  await member.delete(`/grounds/${id}`);
  expect(await add(member)).toBe(201);
});

test('neither a new ground nor a grown one takes a member past 2 million vertices', async () => {
  const { member } = await memberWith(24, 83_333);
  const ids = Array.from({ length: 4 }, () => randomUUID());
  const outcomes = await Promise.all(ids.map((id) => add(member, { id })));
  expect([...outcomes].sort()).toEqual([
    201,
    201,
    '409 too_many_vertices',
    '409 too_many_vertices',
  ]);

  const id = ids[outcomes.indexOf(201)];
  expect(await add(member, { id })).toBe(201);
  expect(
    await outcomeOf(member, 'PUT', `/grounds/${id}`, { boundary: withHole }),
  ).toBe('409 too_many_vertices');
  expect(await member.get(`/grounds/${id}`)).toMatchObject({ boundary });
});

test('a member who is past both limits can still open, rename, simplify and delete', async () => {
  const { member, paths } = await memberWith(510, 4_000);
  const [path] = paths;
  expect(vertexCount((await member.get(path)).boundary)).toBe(4_000);
  expect(await member.put(path, { name: 'Kept' })).toMatchObject({
    name: 'Kept',
  });
  expect(await member.put(path, { boundary })).toMatchObject({ boundary });
  await member.delete(path);
  expect(await member.list('/grounds')).toHaveLength(509);
  expect(await add(member)).toBe('409 too_many_grounds');
});

test('the database counts vertices as the app does', async () => {
  const member = await server.create('member');
  const parts = {
    coordinates: [withHole.coordinates, [square(-2, -1e-7, 0.01)]],
    type: 'MultiPolygon',
  };
  for (const shape of [boundary, withHole, parts]) {
    const { id } = await member.post('/grounds', {
      name: 'Counted',
      boundary: shape,
    });
    expect(
      await server.system.one(
        sql`select private_vertices from grounds where id = ${id}`,
      ),
    ).toEqual({ private_vertices: vertexCount(shape) });
  }
});
