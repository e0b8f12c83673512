import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { jpegFile } from '../../testing/photoFixtures';
import { sql } from '../src/database';
import { serverForFile } from './support/testServer';

const server = serverForFile();

const place = { lat: 42.8, lon: -1.45 };
const square = [
  [-1.46, 42.79],
  [-1.44, 42.79],
  [-1.44, 42.81],
  [-1.46, 42.79],
];
const marker = { ...place, type: 'feeder', name: 'Oak' };
const report = { ...place, category: 'other', description: 'A broken fence' };
const ground = {
  name: 'Valley',
  boundary: { type: 'Polygon', coordinates: [square] },
};

const hoursAgo = (hours) =>
  new Date(Date.now() - hours * 3_600_000).toISOString();

describe.each([
  ['markers', marker, 'name'],
  ['grounds', ground, 'name'],
  ['incidents', report, 'description'],
])('of %s', (kind, record, field) => {
  test('an edit that came before its record was sent again keeps its key', async () => {
    const member = await server.create('member');
    const id = randomUUID();
    const edit = () =>
      member.send(
        'PUT',
        `/${kind}/${id}`,
        { [field]: 'Edited meanwhile' },
        { headers: { 'Idempotency-Key': id } },
      );
    expect((await edit()).status).toBe(404);
    await member.post(`/${kind}`, { ...record, id });
    expect((await edit()).data[field]).toBe('Edited meanwhile');
  });

  test('the latest edit stands, in whatever order the edits are sent again', async () => {
    const member = await server.create('member');
    const { id } = await member.post(`/${kind}`, record);
    const edit = async (value, saved_at) =>
      (await member.put(`/${kind}/${id}`, { [field]: value, saved_at }))[field];

    expect(await edit('The second edit', hoursAgo(2))).toBe('The second edit');
    expect(await edit('The first edit', hoursAgo(3))).toBe('The second edit');
    expect(await edit('The third edit', hoursAgo(1))).toBe('The third edit');
    expect(await edit('A fresh edit', undefined)).toBe('A fresh edit');
    expect(await edit('The fourth edit', hoursAgo(0.5))).toBe('A fresh edit');
    expect(await edit('From the future', hoursAgo(-9))).toBe('From the future');
    expect(await edit('Fresh once more', undefined)).toBe('Fresh once more');
  });
});

test('an older edit still sets the fields that nobody has edited since, and brings back no removed check', async () => {
  const member = await server.create('member');
  const path = `/markers/${(await member.post('/markers', marker)).id}`;
  const [removed, kept] = ['2026-05-01', '2026-05-02'].map((checked_on) => ({
    id: randomUUID(),
    checked_on,
    note: '',
  }));
  await member.put(path, {
    name: 'Later',
    removed_check_ids: [removed.id],
    saved_at: hoursAgo(1),
  });
  expect(
    await member.put(path, {
      name: 'Earlier',
      notes: 'By the stream',
      added_checks: [removed, kept],
      saved_at: hoursAgo(2),
    }),
  ).toMatchObject({ name: 'Later', notes: 'By the stream', checks: [kept] });

  await member.delete(path);
  expect(
    await server.system.rows(
      sql`select from edited_fields where profile_id = ${member.profile.id}`,
    ),
  ).toEqual([]);
});

test('a replayed edit changes no report that staff have taken up, and is refused only if it would', async () => {
  const member = await server.create('member');
  const { id, description } = await member.post('/incidents', report);
  await server.staff.put(`/staff/incidents/${id}`, { status: 'in_review' });
  const replay = (text) =>
    member.send('PUT', `/incidents/${id}`, {
      description: text,
      saved_at: hoursAgo(1),
    });
  expect((await replay(description)).status).toBe(200);
  expect((await replay('Something else entirely')).data.code).toBe(
    'incident_locked',
  );
});

describe('a report that the server has lost', () => {
  async function lostReport() {
    const member = await server.create('member');
    const first = await member.post('/incidents', report);
    await server.system.batch([
      sql`delete from incidents where id = ${first.id}`,
      sql`update reports_today set count = 100 where profile_id = ${member.profile.id}`,
    ]);
    return { member, first };
  }

  test('keeps its reference and time with its receipt, past the daily limit, and is mailed once', async () => {
    const { member, first } = await lostReport();
    const { id, receipt, reference, created_at } = first;
    await server.system.rows(sql`delete from mail_outbox`);
    const send = () => member.post('/incidents', { ...report, id, receipt });
    expect(await send()).toMatchObject({ reference, created_at, receipt });
    await send();
    expect(
      await server.system.rows(
        sql`select from mail_outbox where recipient = ${server.staff.profile.email}`,
      ),
    ).toHaveLength(1);
    expect(await server.staff.get(`/staff/incidents/${id}`)).not.toHaveProperty(
      'receipt',
    );
  });

  test("counts as a new one with an altered receipt, or another report's", async () => {
    const { member, first } = await lostReport();
    const { id, receipt } = first;
    for (const claim of [
      { id, receipt: `9${receipt}` },
      { id, receipt: receipt.replace(/\.\d/, '.0') },
      { id, receipt: 'nonsense' },
      { id: randomUUID(), receipt },
    ]) {
      const { data } = await member.send('POST', '/incidents', {
        ...report,
        ...claim,
      });
      expect(data.code).toBe('too_many_reports');
    }
  });

  test('counts as a new one when another member sends it', async () => {
    const { id, receipt } = (await lostReport()).first;
    const { member: other } = await lostReport();
    const claim = { ...report, id, receipt };
    const { data } = await other.send('POST', '/incidents', claim);
    expect(data.code).toBe('too_many_reports');
  });

  test('is passed over by a counter that has gone back with the database', async () => {
    const { member, first } = await lostReport();
    const { id, receipt, reference } = first;
    const number = Number(reference.replace(/\D/g, ''));
    await server.system.rows(
      sql`select setval('incidents_number_seq', ${number}, false)`,
    );
    await member.post('/incidents', { ...report, id, receipt });
    const other = await server.create('member');
    const next = await other.post('/incidents', report);
    expect(next.reference).toBe(`INC-${number + 1}`);
  });
});

test("tells a member's missing ids from the deleted ones, also after a lapse, and nothing of another's", async () => {
  const [member, other] = [
    await server.create('member'),
    await server.create('member'),
  ];
  const made = async (kind, body) => (await member.post(`/${kind}`, body)).id;
  const markerId = await made('markers', marker);
  const reportId = await made('incidents', report);
  const deleted = await made('markers', marker);
  await member.delete(`/markers/${deleted}`);
  const [key, unknown] = [randomUUID(), randomUUID()];
  await member.call(
    'PUT',
    `/markers/${markerId}`,
    { name: 'Beech' },
    { headers: { 'Idempotency-Key': key } },
  );
  const photoOn = async (path) =>
    (await member.upload(`${path}/photos`, {}, await jpegFile())).id;
  const ids = [
    markerId,
    reportId,
    await made('grounds', ground),
    await photoOn(`/markers/${markerId}`),
    await photoOn(`/incidents/${reportId}`),
    deleted,
    unknown,
  ];
  await server.staff.post(`/staff/members/${member.profile.id}/end`);

  const ask = (body) => member.post('/me/absent-ids', body);
  expect(await ask({ ids, keys: [key] })).toEqual({
    missing: [unknown],
    deleted: [deleted],
  });
  // A record that is kept as new takes the key of a write as its id.
  expect((await ask({ ids: [key] })).missing).toEqual([key]);
  expect((await ask({ ids: [], keys: [unknown] })).missing).toEqual([unknown]);
  const told = await other.post('/me/absent-ids', { ids });
  expect([told.missing.sort(), told.deleted]).toEqual([ids.sort(), []]);
});
