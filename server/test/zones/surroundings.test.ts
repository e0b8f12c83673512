import {
  boxOf,
  indexBoundary,
  offsetPoint,
  toPoint,
  vertexCount,
} from '@hunting/core/geometry';
import {
  CUT_MARGIN_METRES,
  surroundingsStamp,
  verticesOf,
} from '@hunting/core/zones';
import { beforeAll, expect, test } from 'vitest';
import { Mirror } from '../../../testing/changes/Mirror';
import { geoJsonFile, polygon } from '../../../testing/mapFixtures';
import { publishLayer, ZONE_LAYERS } from '../../../testing/zones';
import { sql } from '../../src/database';
import { windingRing } from '../../src/demo/groundShapes';
import { serverForFile } from '../support/testServer';
import { landAround, namesOf, outcome, register } from './support';

const server = serverForFile();
let member;
beforeAll(async () => void (member = await server.create('member')));

const around = ({ id }, query = '') =>
  member.get(`/grounds/${id}/surroundings${query}`);
const publish = (name, geometry, buffer_m?) =>
  server.staff.post('/staff/zones', {
    name,
    kind: 'safety',
    geometry,
    buffer_m,
  });

test('neighbours are the official grounds within 2 km of the boundary, whole', async () => {
  const { box, ring } = landAround({ lat: 42, lon: 1 });
  const grounds = await register(server.staff, {
    Home: box(0, 0, 1000, 1000),
    Touching: box(1000, 0, 2000, 1000),
    Near: box(-3000, 0, -1980, 1000),
    Far: box(0, 3030, 1000, 4000),
    'Off the corner': box(2500, 2500, 2900, 2900),
    'Around a wide hole': polygon(
      ring(-9000, -9000, 9000, 9000),
      ring(-4000, -4000, 5000, 5000),
    ),
    'Around it': box(-20_000, -20_000, 20_000, 20_000),
  });
  await member.post('/grounds', {
    name: 'Private',
    boundary: box(0, 1000, 500, 1500),
  });
  const { neighbours, zones, covers } = await around(grounds.Home);
  expect(namesOf(neighbours)).toEqual(['Around it', 'Near', 'Touching']);
  expect(neighbours).toContainEqual(
    await member.get(`/grounds/${grounds.Near.id}`),
  );
  expect([zones, covers.within_m]).toEqual([[], 2000]);
});

test.each([
  ['drawn', 3],
  ['imported', 5],
  ['own', 7],
])(
  '%s zones are judged by true distance, their own counted',
  async (source, lon) => {
    const { box, line, point } = landAround({ lat: 60, lon });
    const ground = await member.post('/grounds', {
      name: 'Own',
      boundary: box(0, 0, 1000, 1000),
    });
    const shapes = {
      'in: house': point(5980, 500),
      'in: road with no vertex near': line([-20_000, 5950], [20_000, 5950]),
      'in: all around': box(-30_000, -30_000, 30_000, 30_000),
      'in: inside': box(400, 400, 500, 500),
      'out: house': point(-5060, 500),
      'out: off the corner': point(5000, 5000),
      'out: road whose box holds the ground': line(
        [-20_000, 30_000],
        [30_000, -20_000],
      ),
    };
    const terms = { kind: 'safety', buffer_m: 3000 };
    const entries = Object.entries(shapes);
    if (source === 'imported')
      await publishLayer(
        server.staff,
        geoJsonFile(entries.map(([name, shape]) => [{ name }, shape])),
        terms,
      );
    else
      for (const [name, geometry] of entries)
        await (source === 'own'
          ? member.post('/zones', { name, geometry, ...terms })
          : publish(name, geometry, 3000));
    expect(namesOf((await around(ground)).zones)).toEqual(
      Object.keys(shapes)
        .filter((name) => name.startsWith('in'))
        .sort(),
    );
  },
);

test("a member's own zones show to nobody else, and can be left out", async () => {
  const { box, point } = landAround({ lat: 42, lon: 9 });
  const { Shared } = await register(server.staff, {
    Shared: box(0, 0, 1000, 1000),
  });
  await member.post('/zones', {
    name: 'Mine',
    kind: 'hazard',
    geometry: point(0, 0),
    buffer_m: 5,
  });
  expect(namesOf((await around(Shared)).zones)).toEqual(['Mine']);
  expect((await around(Shared, '?own=false')).zones).toEqual([]);
  for (const other of [server.staff, await server.create('member')])
    expect(
      (await other.get(`/grounds/${Shared.id}/surroundings`)).zones,
    ).toEqual([]);
});

test('a province is cut to the part near the ground, and judges every covered place as the whole does', async () => {
  const centre = { lat: 42, lon: 12 };
  const outline = windingRing(centre, 60_000, 30_000, 3);
  const edge = toPoint(outline[4000]);
  const inward = { lat: edge.lat - 0.02, lon: edge.lon - 0.03 };
  const province = polygon(outline, windingRing(inward, 300, 200, 4).reverse());
  const stored = await publish('Province', province, 200);
  await publish(
    'Coast road',
    { type: 'LineString', coordinates: outline },
    200,
  );
  const groundAt = (place) =>
    member.post('/grounds', {
      name: 'Own',
      boundary: landAround(place).box(-1000, -1000, 1000, 1000),
    });

  const { zones } = await around(await groundAt(edge));
  expect(namesOf(zones)).toEqual(['Coast road', 'Province']);
  for (const { geometry } of zones)
    expect(verticesOf(geometry)).toBeLessThan(vertexCount(province) / 10);
  const whole = indexBoundary(stored.geometry);
  const part = indexBoundary(zones.find(({ id }) => id === stored.id).geometry);
  const exactTo = 200 + CUT_MARGIN_METRES;
  const sides = new Set();
  for (let east = -3000; east <= 3000; east += 250)
    for (let north = -3000; north <= 3000; north += 250) {
      const place = offsetPoint(edge, east, north);
      const [truth, told] = [whole.locate(place), part.locate(place)];
      sides.add(truth.inside);
      expect(told.inside).toBe(truth.inside);
      expect(Math.min(told.metresToEdge, exactTo)).toBeCloseTo(
        Math.min(truth.metresToEdge, exactTo),
        2,
      );
    }
  expect(sides.size).toBe(2);

  const deep = await groundAt(centre);
  const [only, ...others] = (await around(deep)).zones;
  expect([only.name, others, boxOf(only.geometry)]).toEqual([
    'Province',
    [],
    only.cut_to,
  ]);
  // The parsed shape is kept, and must not outlive a change.
  await server.staff.put(`/staff/zones/${stored.id}`, {
    geometry: polygon(outline, windingRing(centre, 9000, 200, 4)),
  });
  expect((await around(deep)).zones).toEqual([]);
});

test('the changes alone tell a phone whether its copy is current, and so does the ETag', async () => {
  const { staff } = server;
  const { box, point } = landAround({ lat: 42, lon: 15 });
  const first = await register(staff, {
    Base: box(0, 0, 1000, 1000),
    Next: box(1000, 0, 2000, 1000),
  });
  const path = `/grounds/${first.Base.id}/surroundings?own=false`;
  const phone = new Mirror(member);
  let held = await member.send('GET', path);

  async function expectAfter(change, isStale) {
    const result = await change;
    await phone.catchUp();
    const { grounds, zone_extents = {} } = phone.lists;
    const stamp = surroundingsStamp(
      held.data,
      Object.values(grounds),
      Object.values(zone_extents),
    );
    const asked = await member.send('GET', path, undefined, {
      headers: { 'if-none-match': held.headers.etag },
    });
    expect([stamp !== held.data.stamp, asked.status]).toEqual([
      isStale,
      isStale ? 200 : 304,
    ]);
    if (isStale) held = asked;
    expect(held.data.stamp).toBe(stamp);
    return result;
  }

  await expectAfter(publish('Far', point(9000, 0), 100), false);
  await expectAfter(
    member.post('/zones', {
      name: 'Mine',
      kind: 'hazard',
      geometry: box(0, 0, 9, 9),
    }),
    false,
  );
  await expectAfter(
    member.post('/grounds', { name: 'Mine', boundary: box(0, 0, 9, 9) }),
    false,
  );
  const zone = await expectAfter(publish('Near', point(9000, 0), 7000), true);
  await expectAfter(
    staff.put(`/staff/zones/${zone.id}`, { name: 'Near' }),
    false,
  );
  await expectAfter(
    staff.put(`/staff/zones/${zone.id}`, { note: 'Changed' }),
    true,
  );
  await expectAfter(
    staff.put(`/staff/zones/${zone.id}`, { buffer_m: 10 }),
    true,
  );
  await expectAfter(staff.delete(`/staff/zones/${zone.id}`), false);
  const layer = await expectAfter(
    publishLayer(staff, geoJsonFile([[{}, box(0, 0, 50, 50)]])),
    true,
  );
  await expectAfter(
    staff.put(`${ZONE_LAYERS}/${layer.id}`, { kind: 'disease' }),
    true,
  );
  await expectAfter(staff.delete(`${ZONE_LAYERS}/${layer.id}`), true);
  await expectAfter(register(staff, { Next: box(1000, 0, 2000, 900) }), true);
  const elsewhere = { Elsewhere: box(9000, 0, 9500, 500) };
  await expectAfter(register(staff, elsewhere), false);
  await expectAfter(register(staff, elsewhere, [first.Next.id]), true);
  expect(held.data).toMatchObject({ neighbours: [], zones: [] });
});

test('staff search the register, and see simplified outlines of a view', async () => {
  const { staff } = server;
  const centre = { lat: 42, lon: 18 };
  const { at, box } = landAround(centre);
  await register(staff, {
    'Peña Ártica': polygon(windingRing(centre, 2000, 5000, 1)),
    Beyond: box(50_000, 0, 51_000, 1000),
  });
  await member.post('/grounds', {
    name: 'Peña privada',
    boundary: box(0, 0, 99, 99),
  });
  expect(namesOf(await staff.list('/staff/grounds?q=pena'))).toEqual([
    'Peña Ártica',
  ]);
  expect(await staff.list('/staff/grounds?q=%25')).toEqual([]);

  const { items } = await staff.get(
    `/staff/grounds/view?bbox=${[...at(-20_000, -20_000), ...at(20_000, 20_000)]}`,
  );
  expect(namesOf(items)).toEqual(['Peña Ártica']);
  expect(verticesOf(items[0].geometry)).toBeGreaterThan(50);
  expect(verticesOf(items[0].geometry)).toBeLessThan(500);
  expect(
    outcome(await staff.send('GET', '/staff/grounds/view?bbox=2,2,1,x')),
  ).toEqual([400, 'invalid_input', 'bbox']);
});

test('surroundings past their limit are refused, and never sent in part', async () => {
  const { box, point } = landAround({ lat: 42, lon: 21 });
  const ground = await member.post('/grounds', {
    name: 'Own',
    boundary: box(0, 0, 1000, 1000),
  });
  await publish('Padded', point(0, 0), 10);
  await server.system.rows(
    sql`update zones set geometry = geometry || repeat(' ', 33 * 1024 * 1024) where name = 'Padded'`,
  );
  expect(
    outcome(await member.send('GET', `/grounds/${ground.id}/surroundings`)),
  ).toEqual([413, 'too_large']);
});
