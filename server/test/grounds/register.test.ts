import { isInside } from '@hunting/core/geometry';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { geoJsonFile, polygon, square } from '../../../testing/mapFixtures';
import {
  applyRegister,
  REGISTER_IMPORTS,
  stageRegister,
} from '../../../testing/register';
import { sql } from '../../src/database';
import { seedGrounds } from '../../src/demo/grounds';
import { demoGrounds } from '../../src/demo/groundShapes';
import { forgetOldRegisterImports } from '../../src/features/grounds/stageRegister';
import {
  postgresUrl,
  serverForFile,
  startTestServer,
} from '../support/testServer';

const server = serverForFile();
let member;
beforeAll(async () => void (member = await server.create('member')));
beforeEach(
  async () => void (await server.system.rows(sql`delete from grounds`)),
);

const row = (code, name, x, side = 0.01) => [
  { code, name },
  polygon(square(x, 42, side)),
];
const FIRST = [
  row('A', 'Ash', 1),
  row('B', 'Beech', 2),
  row('C', 'Cedar', 3),
  row('D', 'Date', 4),
  row('E', 'Elm', 5),
];
const stage = (rows, choices?) =>
  stageRegister(server.staff, geoJsonFile(rows), choices);
const publish = async (rows, archive?) =>
  applyRegister(server.staff, await stage(rows), archive);
const changes = ({ id }, kind) =>
  server.staff.list(`${REGISTER_IMPORTS}/${id}/changes?kind=${kind}`);
const register = async () =>
  Object.fromEntries(
    (await member.list('/grounds')).map((ground) => [
      ground.registry_code,
      ground,
    ]),
  );

test('a later import shows what is new, changed and missing, and archives only what is ticked', async () => {
  await publish(FIRST);
  const before = await register();
  const staged = await stage([
    row('A', 'Ash', 1),
    row('B', 'Beech', 2),
    row('b', 'Beech', 2.5),
    row('C', 'Cypress', 3),
    row('F', 'Fir', 6),
    row(undefined, 'No code', 7),
  ]);
  expect(staged).toMatchObject({
    status: 'ready',
    counts: { new: 1, changed: 2, missing: 2, unchanged: 1 },
    report: {
      skipped: [{ name: 'No code', reason: 'It has no registry code.' }],
    },
  });
  expect(await changes(staged, 'changed')).toMatchObject([
    {
      id: before.B.id,
      previous_area_ha: expect.closeTo(92, 0),
      area_ha: expect.closeTo(184, 0),
      notes: { rows: 2 },
    },
    { id: before.C.id, previous_name: 'Cedar', name: 'Cypress' },
  ]);
  expect(await changes(staged, 'missing')).toMatchObject([
    { name: 'Date' },
    { name: 'Elm' },
  ]);
  expect(await register()).toEqual(before);

  const applied = await applyRegister(server.staff, staged, [
    before.D.id,
    before.A.id,
  ]);
  expect(applied).toMatchObject({
    status: 'applied',
    counts: { new: 1, changed: 2, missing: 1 },
  });
  const after = await register();
  expect(Object.keys(after).sort()).toEqual(['A', 'B', 'C', 'E', 'F']);
  expect([after.A, after.E]).toEqual([before.A, before.E]);
  expect(after.C).toMatchObject({ id: before.C.id, name: 'Cypress' });
  expect(await member.get(`/grounds/${before.D.id}`)).toMatchObject({
    archived: true,
  });
  expect(await applyRegister(server.staff, staged, [before.E.id])).toEqual(
    applied,
  );
  expect(await register()).toEqual(after);

  await publish([row('D', 'Date', 4)]);
  expect((await register()).D.id).toBe(before.D.id);
});

test('a ground whose row cannot be read is not missing, and cannot be archived', async () => {
  await publish(FIRST);
  const before = await register();
  const staged = await stage([
    row('A', 'Ash', 1),
    [{ code: 'b', name: 'Beech wood' }, null],
    row(undefined, 'Cedar', 3),
    row('D', 'Date', 4),
    [{ code: 'D', name: 'Date' }, null],
  ]);
  expect(staged).toMatchObject({ unread: 2, to_check: 1 });
  expect(staged.counts).toEqual({
    new: 0,
    changed: 0,
    missing: 1,
    unchanged: 2,
  });
  expect(await changes(staged, 'unread')).toMatchObject([
    { name: 'Beech' },
    { name: 'Cedar' },
  ]);
  expect(await changes(staged, 'to_check')).toMatchObject([
    { name: 'Date', notes: { rows_skipped: 1 } },
  ]);
  await applyRegister(server.staff, staged, [
    before.B.id,
    before.C.id,
    before.E.id,
  ]);
  expect(Object.keys(await register()).sort()).toEqual(['A', 'B', 'C', 'D']);
});

test('rows far apart that share a code are listed to check, and near ones are not', async () => {
  const staged = await stage([
    row('0', 'La Solana', 1),
    row('0', 'Los Llanos', 1.1),
    row('A', 'Ash', 2),
    row('A', 'Ash', 2.02),
  ]);
  expect(await changes(staged, 'to_check')).toMatchObject([
    {
      name: 'La Solana',
      notes: { apart_m: expect.closeTo(7437, -2), other_names: ['Los Llanos'] },
    },
  ]);
});

test('a review left open is not applied over a newer import', async () => {
  await publish(FIRST);
  const leftOpen = await stage([row('A', 'Alder', 1)]);
  await publish([row('A', 'Aspen', 1)]);
  await expect(applyRegister(server.staff, leftOpen)).rejects.toThrow(
    'register_changed',
  );
  expect((await register()).A.name).toBe('Aspen');
  await publish([row('A', 'Alder', 1)]);
  expect((await register()).A.name).toBe('Alder');
});

test('the same shapes are unchanged, however their rows and rings are ordered and wound', async () => {
  const [west, east, hole] = [
    square(1, 42, 0.01),
    square(1.5, 42, 0.01),
    square(2.004, 42.004, 0.002),
  ];
  const turned = (ring) => [...ring.slice(2), ...ring.slice(1, 3)].reverse();
  const named = (code, ...rings) => [{ code, name: code }, polygon(...rings)];
  await publish([
    named('A', west),
    named('A', east),
    named('B', square(2, 42, 0.01), hole),
    row('C', 'Cedar', 3),
  ]);
  const staged = await stage([
    named('B', turned(square(2, 42, 0.01)), turned(hole)),
    named('A', turned(east)),
    named('A', turned(west)),
    row('C', 'Cedar', 3.000001),
  ]);
  expect(staged.counts).toEqual({
    new: 0,
    changed: 1,
    missing: 0,
    unchanged: 2,
  });
  expect(await changes(staged, 'changed')).toMatchObject([{ name: 'Cedar' }]);
});

test('an import that fails part of the way changes nothing, and can be applied again', async () => {
  await publish([row('A', 'Ash', 1), row('B', 'Beech', 2)]);
  const before = await register();
  const staged = await stage([row('A', 'Alder', 1), row('Z', 'Refused', 3)]);
  await server.system.rows(
    sql`alter table grounds add constraint fault check (name <> 'Refused')`,
  );
  await expect(
    applyRegister(server.staff, staged, [before.B.id]),
  ).rejects.toThrow();
  await server.system.rows(sql`alter table grounds drop constraint fault`);
  expect(await register()).toEqual(before);
  await applyRegister(server.staff, staged, [before.B.id]);
  expect(Object.keys(await register()).sort()).toEqual(['A', 'Z']);
});

test("official grounds are read-only to members, and a member's ground with the same code is untouched", async () => {
  const own = await member.post('/grounds', {
    name: 'Mine',
    registry_code: 'A',
    boundary: polygon(square(9, 42, 0.01)),
  });
  await publish([row('A', 'Ash', 1)], [own.id]);
  expect(await member.get(`/grounds/${own.id}`)).toEqual(own);

  const { id } = (await member.list('/grounds')).find(
    (ground) => ground.id !== own.id,
  );
  for (const method of ['PUT', 'DELETE']) {
    expect(
      (await member.send(method, `/grounds/${id}`, { name: 'Taken' })).status,
    ).toBe(403);
  }
  const reach = async (caller, statement) =>
    (await server.dbAs(caller).rows(statement)).length;
  const outsiders = [
    server.guest,
    await server.create('pending'),
    await server.create('expired'),
  ];
  for (const caller of [member, server.staff, ...outsiders]) {
    expect(await reach(caller, sql`select from grounds where id = ${id}`)).toBe(
      outsiders.includes(caller) ? 0 : 1,
    );
    expect(
      await reach(
        caller,
        sql`update grounds set name = 'x' where id = ${id} returning 1`,
      ),
    ).toBe(0);
    expect(
      await reach(
        caller,
        sql`delete from grounds where id = ${id} returning 1`,
      ),
    ).toBe(0);
  }
  await expect(
    reach(
      member,
      sql`insert into grounds (name, registry_code, owner_profile_id, boundary, area_ha, bbox) values ('x', 'X', null, '{}', 1, '{1,1,2,2}')`,
    ),
  ).rejects.toThrow(/row-level security/);
  await expect(
    reach(member, sql`select app.apply_register(${id}, '{}')`),
  ).rejects.toThrow(/may not/);
});

test('a file with no code column cannot be applied until one is chosen', async () => {
  const rows = [
    [
      { name: 'Ash', ref: 'A' },
      polygon([
        [1, 42],
        [2, 43],
        [2, 42],
        [1, 43],
      ]),
    ],
  ];
  const staged = await stage(rows);
  expect(staged.report).toMatchObject({
    code_field: null,
    fields: ['name', 'ref'],
    skipped: [],
  });
  await expect(applyRegister(server.staff, staged)).rejects.toThrow(/409/);
  const chosen = await stage(rows, { code_field: 'ref' });
  expect(chosen).toMatchObject({ counts: { new: 1 }, to_check: 1 });
  expect(await changes(chosen, 'to_check')).toMatchObject([
    { notes: { repaired: true } },
  ]);
});

test('a bad file fails with its reason', async () => {
  expect(await stage([row('A', 'Ash', 626000)])).toMatchObject({
    status: 'failed',
    failure: { code: 'coordinate_system_missing' },
  });
});

test('an import whose server died is reported as failed, and is removed after a day', async () => {
  const { id } = await server.system.one(
    sql`insert into register_imports (touched_at) values (now() - interval '2 days') returning id`,
  );
  const path = `${REGISTER_IMPORTS}/${id}`;
  expect(await server.staff.get(path)).toMatchObject({
    status: 'failed',
    failure: { code: 'import_interrupted' },
  });
  await forgetOldRegisterImports(server.services);
  expect((await server.staff.send('GET', path)).status).toBe(404);
});

test.runIf(postgresUrl)(
  'imports staged on one server apply through two at once, with no twins',
  async () => {
    const second = await startTestServer({
      DATABASE_URL: server.environment.DATABASE_URL,
      DATA_DIR: server.environment.DATA_DIR,
    });
    const [one, other] = [await stage(FIRST), await stage(FIRST)];
    const results = await Promise.all([
      applyRegister(second.staff, one),
      applyRegister(server.staff, other),
    ]);
    await second.stop();
    expect(results.map(({ counts }) => counts.new).sort()).toEqual([0, 5]);
    expect(await member.list('/grounds')).toHaveLength(5);
  },
);

test("the database finds the official ground at a point as the phone's test does", async () => {
  await seedGrounds(server.services);
  await member.post('/grounds', {
    name: 'Private',
    boundary: polygon(square(-2, 42, 1)),
  });
  const points = Array.from({ length: 300 }, (_, index) => ({
    lat: 42.8 + 0.07 * Math.sin(index * 7.3) ** 3,
    lon: -1.44 + 0.11 * Math.sin(index * 12.9) ** 3,
  }));
  const found = await server.system.batch(
    points.map(
      ({ lat, lon }) =>
        sql`select app.official_ground_at(${lat}, ${lon}) as id`,
    ),
  );
  const expected = points.map(
    (point) =>
      demoGrounds.find(({ boundary }) => isInside(point, boundary))?.id ?? null,
  );
  expect(found.map(([{ id }]) => id)).toEqual(expected);
  expect(new Set(expected).size).toBe(demoGrounds.length + 1);
});
