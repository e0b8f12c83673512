import { describe, expect, test } from 'vitest';
import {
  competitionInput,
  createCompetition,
  inDays,
  registerFor,
} from '../../../testing/competitionFixtures';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

const statusesOf = (members) =>
  Promise.all(
    members.map(
      async (member) => (await member.list('/registrations'))[0]?.status,
    ),
  );
const noticesOf = (members) =>
  Promise.all(
    members.map(async (member) => (await member.list('/notifications')).length),
  );
const change = (competition, fields) =>
  server.staff.send('PUT', `/competitions/${competition.id}`, fields);
const tryToRegister = (member, { id }, category = 'Senior') =>
  member.send('POST', `/competitions/${id}/register`, { category });

/** One place, and `count` members who registered in turn. */
async function queueOf(count: number) {
  const competition = await createCompetition(server.staff);
  const members = [];
  const registrations = [];
  while (members.length < count) {
    members.push(await server.create('member'));
    registrations.push(await registerFor(members.at(-1), competition));
  }
  return { competition, members, registrations };
}

describe('the waitlist', () => {
  test('acceptance check 7: a cancelled place goes to the oldest waitlisted, who is told once', async () => {
    const { competition, members, registrations } = await queueOf(3);
    const [first, ...others] = members;
    expect(await statusesOf(members)).toEqual([
      'confirmed',
      'waitlisted',
      'waitlisted',
    ]);

    await first.delete(`/registrations/${registrations[0].id}`);
    await first.delete(`/registrations/${registrations[0].id}`);
    expect(await statusesOf(others)).toEqual(['confirmed', 'waitlisted']);
    expect(await noticesOf(members)).toEqual([0, 1, 0]);
    expect(await first.get(`/competitions/${competition.id}`)).toMatchObject({
      places_left: 0,
    });
    expect(await registerFor(first, competition)).toMatchObject({
      status: 'waitlisted',
    });
  });

  test('leaving the waitlist promotes nobody', async () => {
    const { members, registrations } = await queueOf(3);
    await members[1].delete(`/registrations/${registrations[1].id}`);
    expect(await statusesOf(members)).toEqual([
      'confirmed',
      undefined,
      'waitlisted',
    ]);
  });

  test('someone whose membership has ended is passed over, and moves up on renewing', async () => {
    const { competition, members, registrations } = await queueOf(3);
    const ended = `/staff/members/${members[1].profile.id}`;
    const line = async () =>
      (
        await server.system.rows(
          sql`select status from registrations where competition_id = ${competition.id} order by arrival`,
        )
      ).map(({ status }) => status);
    await server.staff.post(`${ended}/end`);
    await members[0].delete(`/registrations/${registrations[0].id}`);
    await server.staff.put(`/competitions/${competition.id}`, {
      ...competition,
      capacity: 2,
    });
    expect(await line()).toEqual(['cancelled', 'waitlisted', 'confirmed']);

    await server.staff.put(ended, { membership_expires: '2099-01-01' });
    expect(await line()).toEqual(['cancelled', 'confirmed', 'confirmed']);
  });

  test('raising the capacity promotes, and lowering it below the confirmed is refused', async () => {
    const { competition, members } = await queueOf(4);
    expect((await change(competition, { capacity: 3 })).data.places_left).toBe(
      0,
    );
    expect(await statusesOf(members)).toEqual([
      'confirmed',
      'confirmed',
      'confirmed',
      'waitlisted',
    ]);
    expect(await noticesOf(members)).toEqual([0, 1, 1, 0]);
    expect(await change(competition, { capacity: 2 })).toMatchObject({
      status: 409,
      data: { field: 'capacity' },
    });
    expect((await change(competition, { capacity: 9 })).data.places_left).toBe(
      5,
    );
  });

  test('deleting an account frees its coming places, and leaves past ones with no link', async () => {
    const { competition, members } = await queueOf(2);
    const past = await createCompetition(server.staff);
    await registerFor(members[0], past);
    await change(past, { date: inDays(-3).slice(0, 10) });

    await members[0].delete('/account');
    const listOf = ({ id }) =>
      server.staff.list(`/staff/competitions/${id}/registrations`);
    expect(await listOf(competition)).toMatchObject([
      { profile_id: members[1].profile.id, status: 'confirmed' },
    ]);
    expect(await noticesOf([members[1]])).toEqual([1]);
    expect(await listOf(past)).toMatchObject([
      { profile_id: null, full_name: null, email: null, status: 'confirmed' },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    [
      'acceptance check 8: after the closing time',
      { registration_closes_at: inDays(-1) },
      409,
      'registration_closed',
    ],
    [
      'before the opening time',
      { registration_opens_at: inDays(1) },
      409,
      'registration_not_open',
    ],
    ['when closed by staff', { status: 'closed' }, 409, 'registration_closed'],
    [
      'once it has been held',
      { date: inDays(-2).slice(0, 10) },
      409,
      'registration_closed',
    ],
    ['for a draft', { status: 'draft' }, 404, 'not_found'],
    ['in another category', { categories: ['Veteran'] }, 400, 'invalid_input'],
  ])('%s', async (_name, fields, status, code) => {
    const answer = await tryToRegister(
      await server.create('member'),
      await createCompetition(server.staff, fields),
    );
    expect(answer).toMatchObject({ status, data: { code } });
  });

  test('a second live registration, and a cancellation after closing', async () => {
    const { competition, members, registrations } = await queueOf(1);
    expect(
      (await tryToRegister(members[0], competition, 'Junior')).data.code,
    ).toBe('already_registered');
    await change(competition, { registration_closes_at: inDays(-1) });
    expect(
      await members[0].send('DELETE', `/registrations/${registrations[0].id}`),
    ).toMatchObject({ status: 409 });
    expect(await statusesOf(members)).toEqual(['confirmed']);
  });

  test('a cancellation once the competition has been held', async () => {
    const { competition, members, registrations } = await queueOf(1);
    await change(competition, { date: inDays(-2).slice(0, 10) });
    expect(
      await members[0].send('DELETE', `/registrations/${registrations[0].id}`),
    ).toMatchObject({ status: 409, data: { code: 'registration_closed' } });
  });

  test('the database itself refuses a non-member', async () => {
    const { id } = await createCompetition(server.staff);
    const expired = server.dbAs(await server.create('expired'));
    await expect(
      expired.rows(sql`select app.register(${id}, 'Senior')`),
    ).rejects.toMatchObject({ code: 'HF403' });
  });
});

describe('staff', () => {
  test('alone withdraw a member after closing, who is told once, and the next moves up', async () => {
    const { competition, members, registrations } = await queueOf(2);
    const { id } = registrations[0];
    await change(competition, { registration_closes_at: inDays(-1) });
    await expect(
      server
        .dbAs(members[0])
        .rows(sql`select app.cancel_registration(${id}, true)`),
    ).rejects.toMatchObject({ code: 'HF404' });

    await server.staff.delete(`/staff/registrations/${id}`);
    await server.staff.delete(`/staff/registrations/${id}`);
    expect(await statusesOf(members)).toEqual([undefined, 'confirmed']);
    expect(await members[0].list('/notifications')).toMatchObject([
      { title: 'Registration withdrawn', opens: 'competition' },
    ]);
  });

  test('only they see a draft', async () => {
    const member = await server.create('member');
    const { id } = await createCompetition(server.staff, { status: 'draft' });
    expect(await server.staff.list('/staff/competitions')).toContainEqual(
      expect.objectContaining({ id }),
    );
    expect(await member.list('/competitions')).not.toContainEqual(
      expect.objectContaining({ id }),
    );
    expect(
      await server
        .dbAs(member)
        .rows(sql`select from competitions where id = ${id}`),
    ).toEqual([]);
  });

  test('cannot delete or hide a competition that members are in', async () => {
    const { competition, members, registrations } = await queueOf(1);
    const path = `/competitions/${competition.id}`;
    expect((await server.staff.send('DELETE', path)).data.code).toBe(
      'has_registrations',
    );
    expect((await change(competition, { status: 'draft' })).data.field).toBe(
      'status',
    );
    await members[0].delete(`/registrations/${registrations[0].id}`);
    expect(await server.staff.delete(path)).toEqual({ done: true });
  });

  test('cannot close registration before it opens', async () => {
    const input = competitionInput({ registration_closes_at: inDays(-9) });
    expect(
      (await server.staff.send('POST', '/competitions', input)).data.field,
    ).toBe('registration_closes_at');
  });

  test('export the list in order, with accents right and formulas inert', async () => {
    const { competition, members } = await queueOf(2);
    for (const [index, full_name] of [
      'Test Íñigo',
      '=HYPERLINK(1)',
    ].entries()) {
      await server.staff.put(`/staff/members/${members[index].profile.id}`, {
        full_name,
      });
    }
    const csv = await server.staff.bytes(
      `/staff/competitions/${competition.id}/registrations.csv`,
    );
    expect(csv.toString().trimEnd().split('\r\n')).toEqual([
      '\ufeffName,Licence number,E-mail,Category,Status,Registered',
      expect.stringMatching(/^Test Íñigo,T-\d+,.+,Senior,confirmed,/),
      expect.stringMatching(/^'=HYPERLINK\(1\),.+,waitlisted,/),
    ]);
  });
});
