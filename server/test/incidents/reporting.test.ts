import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { startMailServer } from '../../../testing/mailServer';
import { sql } from '../../src/database';
import { removeReleasedFiles } from '../../src/files/cleanUp';
import { deliverOutbox } from '../../src/mail/outbox';
import { serverForFile } from '../support/testServer';
import {
  addOfficialGround,
  FIELDS,
  refusal,
  report,
  sendPhoto,
  square,
} from './support';

const server = serverForFile();
let member;
beforeAll(async () => void (member = await server.create('member')));

const takeUp = (id, review = {}) =>
  server.staff.put(`/staff/incidents/${id}`, {
    status: 'in_review',
    ...review,
  });
const mine = async (id) =>
  (await member.list('/incidents')).find((incident) => incident.id === id);
const noticesOf = async (account, id) =>
  (await account.list('/notifications')).filter(
    ({ record_id }) => record_id === id,
  );

describe('a new report', () => {
  test('keeps its accuracy and when it was seen, and gets a reference', async () => {
    const incident = await report(member, {
      accuracy_m: 7.5,
      seen_at: '2020-05-01T06:30:00+02:00',
    });
    expect(incident).toMatchObject({
      ...FIELDS,
      accuracy_m: 7.5,
      status: 'submitted',
      timeline: [],
      photo_paths: [],
    });
    expect(incident.reference).toMatch(/^INC-\d{4}$/);
    expect(Date.parse(incident.seen_at)).toBe(
      Date.parse('2020-05-01T04:30:00Z'),
    );
    expect(await mine(incident.id)).toEqual(incident);
  });

  test('is never seen later than it arrived', async () => {
    const { seen_at, created_at } = await report(member, {
      seen_at: '2999-01-01T00:00:00Z',
    });
    expect(seen_at).toBe(created_at);
  });

  test('is refused with a year that would come back unreadable in the staff list', async () => {
    const reply = await member.send('POST', '/incidents', {
      ...FIELDS,
      seen_at: '0001-01-01T00:00:00+05:00',
    });
    expect(reply.data).toMatchObject({
      field: 'seen_at',
      message: 'Check the year',
    });
  });

  test('names the official ground, and never a private one', async () => {
    const official = await addOfficialGround(server, 'Monte Alto', 10, 10);
    await member.post('/grounds', {
      name: 'My secret patch',
      boundary: square(20, 20),
    });
    const incident = await report(member, {
      lat: 10.01,
      lon: 10.01,
      accuracy_m: 5,
    });
    expect(incident).toMatchObject({
      ground_id: official,
      ground_name: 'Monte Alto',
    });

    const moved = await member.put(`/incidents/${incident.id}`, {
      lat: 20.01,
      lon: 20.01,
    });
    expect(moved).toMatchObject({
      ground_id: null,
      ground_name: null,
      accuracy_m: null,
    });
  });

  test.each([
    [{ description: ' too short ' }, 'description'],
    [{ description: 'x'.repeat(1001) }, 'description'],
    [{ category: 'flood' }, 'category'],
    [{ lat: 91 }, 'lat'],
    [{ photo_ids: Array.from({ length: 6 }, () => randomUUID()) }, 'photo_ids'],
  ])('is refused for a bad field (%#)', async (fields, field) => {
    const { status, data } = await member.send('POST', '/incidents', {
      ...FIELDS,
      ...fields,
    });
    expect([status, data.field]).toEqual([400, field]);
  });

  test('cannot set its own status, at first or later', async () => {
    const { id } = await report(member, { status: 'resolved' });
    await member.put(`/incidents/${id}`, {
      status: 'resolved',
      staff_note: 'Forged',
    });
    expect(await mine(id)).toMatchObject({
      status: 'submitted',
      staff_note: null,
    });
  });

  test('tells staff once, however often it is sent, and the e-mail outlasts a mail outage', async () => {
    await server.system.rows(sql`delete from mail_outbox`);
    await server.mail.stop();
    const id = randomUUID();
    const copies = await Promise.all(
      [1, 2, 3].map(() => report(member, { id, lat: 42.123456 })),
    );
    expect(new Set(copies.map(({ reference }) => reference)).size).toBe(1);
    expect(await noticesOf(server.staff, id)).toMatchObject([
      { opens: 'staff_incident', body: 'Fire risk' },
    ]);

    await expect(deliverOutbox(server.services)).rejects.toThrow();
    const mail = await startMailServer(server.mail.port);
    await server.system.rows(sql`update mail_outbox set due_at = now()`);
    await deliverOutbox(server.services);
    await mail.stop();

    const received = mail.inbox.filter(
      ({ to }) => to === server.staff.profile.email,
    );
    expect(received).toHaveLength(1);
    expect(received[0].subject).toContain(copies[0].reference);
    expect(received[0].text).toContain(`/app/more/incident-case?id=${id}`);
    expect(JSON.stringify(received)).not.toMatch(/42\.12|prunings|Test Member/);
  });

  test("cannot take over another member's id", async () => {
    const { id } = await report(member);
    const other = await server.create('member');
    expect(
      refusal(await other.send('POST', '/incidents', { ...FIELDS, id })),
    ).toEqual([404, 'not_found']);
  });
});

describe('changing a report', () => {
  test('a late repeat of an edit cannot undo a newer one', async () => {
    const { id } = await report(member);
    const edit = (description, key) =>
      member.call(
        'PUT',
        `/incidents/${id}`,
        { description },
        { headers: { 'Idempotency-Key': key } },
      );
    await edit('The first wording', `${id}-1`);
    await edit('The second wording', `${id}-2`);
    expect(await edit('The first wording', `${id}-1`)).toMatchObject({
      description: 'The second wording',
      category: 'fire_risk',
    });
    await takeUp(id);
    expect(await edit('The second wording', `${id}-2`)).toMatchObject({
      status: 'in_review',
    });
  });

  test('a deleted report cannot come back, even when the delete arrives first', async () => {
    const { id } = await report(member);
    const neverSeen = randomUUID();
    for (const each of [id, id, neverSeen])
      await member.delete(`/incidents/${each}`);
    for (const each of [id, neverSeen]) {
      expect(
        refusal(
          await member.send('POST', '/incidents', { ...FIELDS, id: each }),
        ),
      ).toEqual([410, 'deleted']);
      expect(await mine(each)).toBeUndefined();
    }
    expect(await noticesOf(server.staff, id)).toEqual([]);
  });

  test('once staff have taken it up, every change is refused and nothing is lost', async () => {
    const { id } = await report(member);
    const photo = (await sendPhoto(member, id)).data;
    await takeUp(id);
    const before = await mine(id);
    for (const answer of [
      await member.send('PUT', `/incidents/${id}`, {
        description: 'A different story',
      }),
      await member.send('DELETE', `/incidents/${id}`),
      await member.send('DELETE', photo.path),
      await sendPhoto(member, id),
    ]) {
      expect(refusal(answer)).toEqual([409, 'incident_locked']);
    }
    expect(await mine(id)).toEqual(before);
    expect((await sendPhoto(member, id, photo.id)).data).toEqual(photo);
  });
});

describe('announced photos', () => {
  test('show as on their way, and are accepted whatever the status has become', async () => {
    const photo_ids = [randomUUID(), randomUUID()];
    const { id, photos_pending } = await report(member, { photo_ids });
    expect(photos_pending).toBe(2);
    await sendPhoto(member, id, photo_ids[0]);
    expect(await takeUp(id, { status: 'dismissed' })).toMatchObject({
      photos_pending: 1,
    });

    expect((await sendPhoto(member, id, photo_ids[1])).status).toBe(201);
    expect(await mine(id)).toMatchObject({
      photos_pending: 0,
      photo_paths: photo_ids.map((photo) => `/incidents/${id}/photos/${photo}`),
    });
  });

  test('follow an edit, leaving out those that have arrived or were removed', async () => {
    const [arrived, dropped, removed, added] = Array.from({ length: 4 }, () =>
      randomUUID(),
    );
    const { id } = await report(member, {
      photo_ids: [arrived, dropped, removed],
    });
    await sendPhoto(member, id, arrived);
    await member.delete(`/incidents/${id}/photos/${removed}`);
    expect(
      await member.put(`/incidents/${id}`, {
        photo_ids: [arrived, removed, added],
      }),
    ).toMatchObject({ photos_pending: 1 });
  });
});

test('after the account is deleted, its incidents stay with no link to the person and no photos', async () => {
  const leaver = await server.create('member');
  const { id: profileId, email, licence_number } = leaver.profile;
  const { id } = await report(leaver, {
    description: `A snare by the gate. TEST MEMBER, ${email}, licence ${licence_number}.`,
    photo_ids: [randomUUID()],
  });
  const photo = (await sendPhoto(leaver, id)).data;
  await takeUp(id, {
    staff_note: 'Thank you, Test Member',
    internal_note: `Wrote to ${email}`,
  });
  const { key } = await server.system.one(
    sql`select file_key::text as key from incident_photos where record_id = ${id}`,
  );

  await leaver.delete('/account');
  await removeReleasedFiles(server.services);

  const kept = await server.staff.get(`/staff/incidents/${id}`);
  expect(kept).toMatchObject({
    profile_id: null,
    reporter: null,
    status: 'in_review',
    description:
      'A snare by the gate. [removed], [removed], licence [removed].',
    photo_paths: [],
    photos_pending: 0,
  });
  const stored = JSON.stringify(
    await server.system.batch([
      sql`select * from incidents where id = ${id}`,
      sql`select * from incident_reviews where incident_id = ${id}`,
      sql`select * from notifications where record_id = ${id}`,
    ]),
  );
  for (const mark of [profileId, email, licence_number, 'Test Member'])
    expect(stored).not.toContain(mark);
  expect((await server.staff.send('GET', photo.path)).status).toBe(404);
  await expect(server.services.files.size(key)).rejects.toThrow();
  expect(await takeUp(id, { status: 'resolved' })).toMatchObject({
    status: 'resolved',
  });
});
