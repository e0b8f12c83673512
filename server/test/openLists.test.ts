import { randomUUID } from 'node:crypto';
import { inDirectoryOrder } from '@hunting/core/contacts';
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

  it('lets staff edit a stored short number that a new contact could not have', async () => {
    const { staff, system } = server;
    const { id } = await system.one(sql`
      insert into contacts (name, "group", phone_e164, phone_display)
      values ('Desk', 'other', '12', '12') returning id`);
    const stored = await staff.get(`/staff/contacts/${id}`);
    expect(
      await staff.put(`/contacts/${id}`, { ...stored, name: 'Hut' }),
    ).toMatchObject({ name: 'Hut', phone_e164: '12' });
    for (const { status, data } of [
      await staff.send('PUT', `/contacts/${id}`, { phone_e164: '13' }),
      await staff.send('POST', '/contacts', stored),
    ])
      expect([status, data.field]).toEqual([400, 'phone_e164']);
  });

  it('puts those with a position first, on the server and on the phone', async () => {
    for (const [name, sort] of [
      ['Ordered A', null],
      ['Ordered B', 2],
      ['Ordered C', 1],
    ])
      await server.staff.post('/contacts', {
        ...office,
        name,
        sort,
        phone_e164: '112',
      });
    const listed = (await server.guest.list('/contacts')).filter(({ name }) =>
      name.startsWith('Ordered'),
    );
    expect(listed.map(({ sort }) => sort)).toEqual([1, 2, 0]);
    expect(inDirectoryOrder([...listed].reverse())).toEqual(listed);
  });

  it('refuses half a number and names the field', async () => {
    const { status, data } = await server.staff.send('POST', '/contacts', {
      ...office,
      phone_e164: '999 00 00',
    });
    expect([status, data.field]).toEqual([400, 'phone_e164']);
  });
});
