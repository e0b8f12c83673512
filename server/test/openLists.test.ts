import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { sql } from '../src/database';
import { serverForFile } from './support/testServer';

const server = serverForFile({ FEDERATION_COUNTRY: 'ES' });

const assembly = {
  title: 'Assembly',
  category: 'meeting',
  starts_at: '2030-05-04T10:00:00+02:00',
  ends_at: '2030-05-04T12:00:00+02:00',
};

it.each([
  ['/events', assembly, 'title'],
  ['/contacts', { group: 'other', phone_e164: '112' }, 'name'],
  ['/news', { body: 'Text' }, 'title'],
])(
  'a create on %s sent again keeps one record, as last typed',
  async (path, body, name) => {
    const headers = { 'idempotency-key': 'form-1' };
    const create = (sender, text) =>
      sender.call('POST', path, { ...body, [name]: text }, { headers });
    const { id } = await create(server.staff, 'First');
    expect(await create(server.staff, 'Second')).toMatchObject({
      id,
      [name]: 'Second',
    });
    const colleagues = await create(await server.create('staff'), 'Other');
    expect(colleagues.id).not.toBe(id);
    for (const made of [id, colleagues.id])
      await server.staff.delete(`${path}/${made}`);
  },
);

describe('events', () => {
  it('shows guests what staff add, change and delete', async () => {
    const { staff, guest } = server;
    const added = await staff.post('/events', { ...assembly, place: ' Hall ' });
    expect(added).toMatchObject({ place: 'Hall', description: '' });
    expect(Date.parse(added.starts_at)).toBe(Date.parse(assembly.starts_at));
    expect(await guest.list('/events')).toContainEqual(added);

    await staff.put(`/events/${added.id}`, {
      ...added,
      title: 'Moved',
      place: '',
    });
    expect(await guest.list('/events')).toContainEqual({
      ...added,
      title: 'Moved',
      place: null,
      edit_version: 2,
    });

    await staff.delete(`/events/${added.id}`);
    expect((await guest.list('/events')).map(({ id }) => id)).not.toContain(
      added.id,
    );
    expect(
      (await staff.send('PUT', `/events/${added.id}`, assembly)).status,
    ).toBe(404);
  });

  it.each([
    [{ ends_at: '2030-05-04T09:00:00+02:00' }, 'ends_at'],
    [{ title: '  ' }, 'title'],
    [{ category: 'party' }, 'category'],
  ])('refuses %j and names the field', async (change, field) => {
    const { status, data } = await server.staff.send('POST', '/events', {
      ...assembly,
      ...change,
    });
    expect([status, data.field]).toEqual([400, field]);
  });

  it('links only to a competition that exists, and outlives it', async () => {
    const { staff, guest } = server;
    const missing = await staff.send('POST', '/events', {
      ...assembly,
      competition_id: randomUUID(),
    });
    expect(missing.status).toBe(409);

    const competition = await staff.post('/competitions', {
      title: 'Cup',
      modality: 'Trap',
      venue: 'Range',
      date: '2030-05-04',
      capacity: 5,
      categories: ['Senior'],
      registration_opens_at: '2030-04-01T00:00:00Z',
      registration_closes_at: '2030-05-01T00:00:00Z',
      status: 'draft',
    });
    const event = await staff.post('/events', {
      ...assembly,
      competition_id: competition.id,
    });
    expect(event).toMatchObject({
      competition_id: competition.id,
      competition_is_draft: true,
    });
    await staff.put(`/competitions/${competition.id}`, {
      ...competition,
      status: 'open',
    });
    event.competition_is_draft = false;
    expect(await guest.list('/events')).toContainEqual(event);
    await staff.delete(`/competitions/${competition.id}`);
    expect(await guest.list('/events')).toContainEqual({
      ...event,
      competition_id: null,
      edit_version: 2,
    });
  });

  it('pages through events that start together, each once', async () => {
    await server.system.rows(sql`
      insert into events (title, category, starts_at, ends_at)
      select 'Crowded', 'other', '2031-01-01', '2031-01-01' from generate_series(1, 1100)`);
    const crowded = (await server.guest.list('/events')).filter(
      ({ title }) => title === 'Crowded',
    );
    expect(crowded).toHaveLength(1100);
    expect(new Set(crowded.map(({ id }) => id)).size).toBe(1100);
  });
});

describe('contacts', () => {
  const office = { name: 'Office', group: 'federation_offices' };

  it('stores a number in E.164, and takes back its own record unchanged', async () => {
    const added = await server.staff.post('/contacts', {
      ...office,
      phone_e164: '999-000-001',
    });
    expect(added).toMatchObject({
      phone_e164: '+34999000001',
      phone_display: '999 00 00 01',
      notes: null,
      sort: 0,
    });
    expect(await server.staff.put(`/contacts/${added.id}`, added)).toEqual(
      added,
    );
    expect(await server.guest.list('/contacts')).toContainEqual(added);
  });

  it('keeps a short emergency number', async () => {
    const added = await server.staff.post('/contacts', {
      name: 'Emergency',
      group: 'emergency',
      phone_e164: '112',
    });
    expect(added).toMatchObject({ phone_e164: '112', phone_display: '112' });
  });

  it('refuses half a number and names the field', async () => {
    const { status, data } = await server.staff.send('POST', '/contacts', {
      ...office,
      phone_e164: '999 00 00',
    });
    expect([status, data.field]).toEqual([400, 'phone_e164']);
  });
});
