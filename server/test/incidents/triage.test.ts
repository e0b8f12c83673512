import { offsetPoint } from '@hunting/core/geometry';
import { MOST_TRIAGE_PINS } from '@hunting/core/incidents';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';
import { addOfficialGround, FIELDS, refusal, report } from './support';

const server = serverForFile({ FEDERATION_TIME_ZONE: 'Europe/Madrid' });
let member, colleague;
beforeAll(async () => {
  member = await server.create('member');
  colleague = await server.create('staff');
});
beforeEach(() =>
  server.system.batch([
    sql`delete from incidents`,
    sql`delete from notifications`,
  ]),
);

const review = (id, fields, staff = server.staff) =>
  staff.put(`/staff/incidents/${id}`, fields);
const found = async (query) =>
  (await server.staff.list(`/staff/incidents?${query}`))
    .map(({ id }) => id)
    .sort();
const counts = (query = '') =>
  server.staff.get(`/staff/incidents/counts?${query}`);

describe('the list', () => {
  test('filters by status, category, ground and reference, and the counts follow every write', async () => {
    const ground = await addOfficialGround(server, 'Monte Alto', 10, 10);
    await addOfficialGround(server, 'Quiet Valley', 30, 30);
    const fire = await report(member, { lat: 10.01, lon: 10.01 });
    const edited = await report(member);
    const withdrawn = await report(member);
    await member.put(`/incidents/${edited.id}`, { category: 'other' });
    await member.delete(`/incidents/${withdrawn.id}`);
    await review(fire.id, { status: 'resolved' });

    expect(await found('status=submitted')).toEqual([edited.id]);
    expect(await found('category=fire_risk')).toEqual([fire.id]);
    expect(await found(`ground_id=${ground}`)).toEqual([fire.id]);
    expect(
      await found(
        `reference=${fire.reference.toLowerCase().replace('-', ' ')}`,
      ),
    ).toEqual([fire.id]);
    expect(await found('reference=99999999999')).toEqual([]);
    expect(await found('status=submitted&category=fire_risk')).toEqual([]);

    const none = { submitted: 0, in_review: 0, resolved: 0, dismissed: 0 };
    expect(await counts()).toEqual({ ...none, submitted: 1, resolved: 1 });
    expect(await counts('category=other')).toEqual({ ...none, submitted: 1 });
    expect(await counts(`ground_id=${ground}`)).toEqual({
      ...none,
      resolved: 1,
    });
    expect(
      (await server.staff.get('/staff/incidents/grounds')).grounds,
    ).toMatchObject([{ name: 'Monte Alto' }]);
  });

  test("a date range holds both ends, in the federation's time zone", async () => {
    const ids = [];
    for (const at of [
      '2020-06-30T21:59:59Z',
      '2020-06-30T22:00:00Z',
      '2020-07-02T21:59:59Z',
      '2020-07-02T22:00:00Z',
    ]) {
      const { id } = await report(member);
      await server.system.rows(
        sql`update incidents set created_at = ${at} where id = ${id}`,
      );
      ids.push(id);
    }
    expect(await found('from=2020-07-01&to=2020-07-02')).toEqual(
      ids.slice(1, 3).sort(),
    );
  });

  test('pages and exports give each report once, and the map says when it is partial', async () => {
    const total = MOST_TRIAGE_PINS + 1;
    await server.system.rows(sql`
      insert into incidents (category, description, lat, lon, created_at)
      select 'other', 'One of many', 1, 1, now() - n / 300 * interval '1 hour' from generate_series(1, ${total}::int) n`);

    expect((await server.staff.get('/staff/incidents')).items).toHaveLength(50);
    const listed = await found('');
    expect([listed.length, new Set(listed).size]).toEqual([total, total]);
    const { features } = await server.staff.get('/staff/incidents.geojson');
    expect(features.map(({ properties }) => properties.id).sort()).toEqual(
      listed,
    );

    const map = await server.staff.get('/staff/incidents/map');
    expect([map.pins.length, map.partial]).toEqual([MOST_TRIAGE_PINS, true]);
    expect(
      await server.staff.get('/staff/incidents/map?category=fire_risk'),
    ).toEqual({ pins: [], partial: false });
  });
});

describe('a review', () => {
  test('reaches the reporter without the internal note, and the history keeps who and when', async () => {
    const { id, reference } = await report(member);
    await review(id, {
      status: 'in_review',
      staff_note: 'A warden is on the way',
      internal_note: 'SECRET one',
    });
    const [beforeInternal] = await member.list('/incidents');
    const { history } = await review(
      id,
      { status: 'in_review', internal_note: 'SECRET two' },
      colleague,
    );

    expect(history).toMatchObject([
      {
        status: 'in_review',
        internal_note: 'SECRET one',
        by: server.staff.profile.email,
        at: expect.any(String),
      },
      {
        status: null,
        internal_note: 'SECRET two',
        by: colleague.profile.email,
      },
    ]);
    const [seen] = await member.list('/incidents');
    expect(seen).toEqual(beforeInternal);
    expect(seen).toMatchObject({
      staff_note: 'A warden is on the way',
      timeline: [{ status: 'in_review', staff_note: 'A warden is on the way' }],
    });
    const notifications = await member.list('/notifications');
    expect(notifications).toMatchObject([
      {
        title: `Report ${reference}: In review`,
        opens: 'incident',
        record_id: id,
      },
    ]);
    const direct = await server
      .dbAs(member)
      .batch([
        sql`select * from incidents`,
        sql`select * from incident_reviews`,
      ]);
    expect(JSON.stringify([seen, notifications, direct])).not.toContain(
      'SECRET',
    );
    expect(await colleague.list('/notifications')).toEqual([]);
  });

  test('of two staff who save at once, one is told and nothing is overwritten', async () => {
    const { id } = await report(member);
    const { version } = await server.staff.get(`/staff/incidents/${id}`);
    const answers = await Promise.all([
      server.staff.send('PUT', `/staff/incidents/${id}`, {
        status: 'resolved',
        version,
      }),
      colleague.send('PUT', `/staff/incidents/${id}`, {
        status: 'dismissed',
        version,
      }),
    ]);
    const [winner, loser] = answers.sort((a, b) => a.status - b.status);
    expect(refusal(loser)).toEqual([409, 'incident_changed']);
    expect(await server.staff.get(`/staff/incidents/${id}`)).toEqual(
      winner.data,
    );
  });

  test("is refused too when the reporter's edit came in between", async () => {
    const { id } = await report(member);
    const { version } = await server.staff.get(`/staff/incidents/${id}`);
    await member.put(`/incidents/${id}`, { description: 'It is burning now' });
    expect(
      (
        await server.staff.send('PUT', `/staff/incidents/${id}`, {
          status: 'dismissed',
          version,
        })
      ).status,
    ).toBe(409);
  });

  test('repeated, adds nothing', async () => {
    const { id } = await report(member);
    await review(id, { status: 'resolved', staff_note: 'Done' });
    expect(
      (await review(id, { status: 'resolved', staff_note: 'Done' })).history,
    ).toHaveLength(1);
  });
});

test('possible duplicates are of the same category, within 300 m and 14 days', async () => {
  const near = (east, north, days, fields = {}) =>
    report(member, {
      ...offsetPoint(FIELDS, east, north),
      seen_at: new Date(
        Date.UTC(2020, 5, 15) + days * 86_400_000,
      ).toISOString(),
      ...fields,
    });
  const { id } = await near(0, 0, 0);
  const expected = [await near(0, 100, -14), await near(295, 0, 14)];
  await near(305, 0, 0);
  await near(220, 220, 0);
  await near(10, 0, 14.01);
  await near(10, 0, 0, { category: 'other' });

  const { duplicates } = await server.staff.get(`/staff/incidents/${id}`);
  expect(duplicates.map((each) => [each.id, each.distance_m])).toEqual([
    [expected[0].id, 100],
    [expected[1].id, 295],
  ]);
});

test('a review that is sent again is saved once, and nothing else passes for a repeat', async () => {
  const { id } = await report(member);
  const fields = {
    status: 'in_review',
    staff_note: 'On our way',
    internal_note: 'Ask the warden',
    version: 1,
  };
  const first = await review(id, fields);
  expect(await review(id, fields)).toEqual(first);
  expect(await member.list('/notifications')).toHaveLength(1);
  for (const other of [
    () => review(id, fields, colleague),
    () => review(id, { ...fields, status: 'resolved' }),
    () => review(id, { ...fields, internal_note: null }),
  ])
    await expect(other()).rejects.toThrow('incident_changed');
});
