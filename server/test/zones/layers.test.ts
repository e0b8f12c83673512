import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { geoJsonFile, polygon } from '../../../testing/mapFixtures';
import { publishLayer, stageZones, ZONE_LAYERS } from '../../../testing/zones';
import { sql } from '../../src/database';
import { forgetUnusedZoneImports } from '../../src/features/zones/layers/imports';
import { serverForFile } from '../support/testServer';
import { landAround, namesOf, outcome } from './support';

const server = serverForFile();
let member;
beforeAll(async () => void (member = await server.create('member')));

async function groundAt(lon) {
  const land = landAround({ lat: 42, lon });
  const { id } = await member.post('/grounds', {
    name: 'Own',
    boundary: land.box(0, 0, 1000, 1000),
  });
  return {
    ...land,
    zones: async () => (await member.get(`/grounds/${id}/surroundings`)).zones,
    houses: (...names) =>
      geoJsonFile(names.map((name, at) => [{ name }, land.point(at * 10, 0)])),
  };
}

test('the preview tells what a file holds, and members see none of it', async () => {
  const { at, box, line, point, zones } = await groundAt(1);
  const { id, ...staged } = await stageZones(
    server.staff,
    geoJsonFile([
      [{ nombre: 'Peña Alta' }, box(0, 0, 100, 100)],
      [
        { nombre: 'Bow' },
        polygon([at(0, 0), at(200, 200), at(200, 0), at(0, 200), at(0, 0)]),
      ],
      [
        { nombre: 'Farm' },
        {
          type: 'GeometryCollection',
          geometries: [point(5, 5), line([0, 0], [50, 0])],
        },
      ],
      [{ nombre: 'Nowhere' }, null],
    ]),
  );
  expect(staged).toMatchObject({
    status: 'ready',
    done: 4,
    report: {
      name_field: 'nombre',
      counts: { areas: 2, lines: 1, points: 1 },
      repaired: 1,
      skipped: [{ name: 'Nowhere', reason: 'It has no coordinates.' }],
    },
  });
  const path = `/staff/zone-imports/${id}`;
  expect(namesOf(await server.staff.list(`${path}/zones`))).toEqual([
    'Bow',
    'Farm',
    'Farm',
    'Peña Alta',
  ]);
  expect(namesOf(await server.staff.list(`${path}/zones?q=PENA`))).toEqual([
    'Peña Alta',
  ]);
  expect((await server.staff.get(`${path}/view`)).items).toHaveLength(4);
  const corner = [...at(150, 150), ...at(300, 300)].join();
  expect(
    namesOf((await server.staff.get(`${path}/view?bbox=${corner}`)).items),
  ).toEqual(['Bow']);

  expect(await zones()).toEqual([]);
  expect(
    await server
      .dbAs(member)
      .rows(sql`select id from imported_zones where import_id = ${id}`),
  ).toEqual([]);
});

test("a spreadsheet's points need a distance, and take the layer's terms", async () => {
  const { zones } = await groundAt(2);
  const sheet = Buffer.from(
    'name;latitude;longitude E\nMill;42,001;2,001\n;42,002;2,002\n',
  );
  const { id: import_id } = await stageZones(server.staff, sheet);
  const terms = {
    kind: 'safety',
    note: 'People live here',
    valid_from: '2030-01-01',
    valid_to: null,
  };
  const input = { name: 'Houses', import_id, ...terms };
  const needsDistance = [400, 'invalid_input', 'buffer_m'];
  expect(outcome(await server.staff.send('POST', ZONE_LAYERS, input))).toEqual(
    needsDistance,
  );

  const layer = await server.staff.post(ZONE_LAYERS, {
    ...input,
    buffer_m: 100,
  });
  const path = `${ZONE_LAYERS}/${layer.id}`;
  expect(namesOf(await zones())).toEqual(['Houses', 'Mill']);
  expect(
    outcome(await server.staff.send('PUT', path, { buffer_m: null })),
  ).toEqual(needsDistance);
  await server.staff.put(path, { buffer_m: 150 });
  expect(await zones()).toMatchObject(
    Array(2).fill({ ...terms, buffer_m: 150 }),
  );
});

test('a layer is replaced whole or not at all, whatever is repeated and whoever came first', async () => {
  const { staff } = server;
  const { houses, zones } = await groundAt(3);
  const stage = async (bytes) => (await stageZones(staff, bytes)).id;
  const input = {
    name: 'Houses',
    kind: 'safety',
    buffer_m: 100,
    import_id: await stage(houses('A', 'B')),
  };
  const keyed = { headers: { 'idempotency-key': randomUUID() } };
  const layer = await staff.call('POST', ZONE_LAYERS, input, keyed);
  expect(await staff.call('POST', ZONE_LAYERS, input, keyed)).toEqual(layer);
  const unusable = [409, 'nothing_to_apply', 'import_id'];
  expect(outcome(await staff.send('POST', ZONE_LAYERS, input))).toEqual(
    unusable,
  );

  const path = `${ZONE_LAYERS}/${layer.id}`;
  const put = (change) => staff.send('PUT', path, change);
  for (const bytes of [Buffer.from('{"type":'), geoJsonFile([[{}, null]])])
    expect(outcome(await put({ import_id: await stage(bytes) }))).toEqual(
      unusable,
    );
  expect(namesOf(await zones())).toEqual(['A', 'B']);

  const theirs = { import_id: await stage(houses('C')), edit_version: 1 };
  const mine = { import_id: await stage(houses('D', 'E')), edit_version: 1 };
  const replaced = await staff.put(path, theirs);
  expect(await staff.put(path, theirs)).toEqual(replaced);
  expect(outcome(await put(mine))).toEqual([409, 'changed']);
  expect(namesOf(await zones())).toEqual(['C']);

  await staff.put(path, { ...mine, edit_version: 2 });
  expect(outcome(await put({ import_id: theirs.import_id }))).toEqual(unusable);
  expect(namesOf(await zones())).toEqual(['D', 'E']);

  await staff.delete(path);
  await staff.delete(path);
  expect(await zones()).toEqual([]);
});

test('old imports are forgotten, unless a layer names them', async () => {
  const { houses, zones } = await groundAt(4);
  const names = Array.from({ length: 1100 }, (_, at) => `House ${at}`);
  const left = await stageZones(server.staff, houses(...names));
  await publishLayer(server.staff, houses('Kept'), { buffer_m: 10 });
  const view = await server.staff.get(`/staff/zone-imports/${left.id}/view`);
  expect([view.items.length, view.left_out]).toEqual([300, 800]);

  await server.system.rows(
    sql`update zone_imports set touched_at = now() - interval '2 days'`,
  );
  await forgetUnusedZoneImports(server.services);
  expect(
    await server.system.rows(
      sql`select from imported_zones where import_id = ${left.id}`,
    ),
  ).toEqual([]);
  expect(
    (await server.staff.send('GET', `/staff/zone-imports/${left.id}`)).status,
  ).toBe(404);
  expect(namesOf(await zones())).toEqual(['Kept']);
});
