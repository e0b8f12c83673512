import { addDays, dayIn } from '@hunting/core/dates';
import { describe, expect, test } from 'vitest';
import { nightlyJobs } from '../../src/assembleServer';
import { setColumns, sql } from '../../src/database';
import { appointStaff } from '../../src/features/accounts/upkeep';
import { runNightlyJobs } from '../../src/jobs';
import { serverForFile } from '../support/testServer';

// A zone whose date differs from UTC's now, and will not change within the hour.
const ZONE = new Date().getUTCHours() < 11 ? 'Etc/GMT+12' : 'Etc/GMT-14';
const server = serverForFile({ FEDERATION_TIME_ZONE: ZONE });

const today = () => dayIn(ZONE);
const request = {
  full_name: 'Test Ibáñez',
  licence_number: 'NA-1234',
  national_id: '12.345.678-z',
};
const decide = (account, verb, body = {}) =>
  server.staff.send(
    'POST',
    `/staff/verifications/${account.profile.id}/${verb}`,
    body,
  );
const setExpiry = (account, day) =>
  server.system.rows(
    sql`update profiles set membership_expires = ${day} where id = ${account.profile.id}`,
  );
const pendingRow = async (account) =>
  (await server.staff.list('/staff/verifications')).find(
    ({ id }) => id === account.profile.id,
  );

describe('verification', () => {
  test('is rejected with a reason, sent again and approved', async () => {
    const user = await server.create('user');
    expect((await user.post('/verification', request)).membership_status).toBe(
      'pending',
    );
    await decide(user, 'reject', { reason: 'Licence not found' });
    expect(await user.get('/me')).toMatchObject({
      membership_status: 'rejected',
      rejection_reason: 'Licence not found',
    });

    await user.post('/verification', { ...request, licence_number: 'NA-4321' });
    expect(
      (
        await decide(user, 'approve', {
          membership_expires: addDays(today(), -1),
        })
      ).data.field,
    ).toBe('membership_expires');
    await decide(user, 'approve', { membership_expires: today() });
    expect(await user.get('/me')).toMatchObject({
      membership_status: 'active',
      licence_number: 'NA-4321',
      rejection_reason: null,
    });
    expect((await decide(user, 'reject')).status).toBe(409);
  });

  test('tells staff whether the national ID matches, and keeps only its hash', async () => {
    const user = await server.create('user');
    await user.post('/verification', request);
    expect(
      (await decide(user, 'national-id', { national_id: '12345678 Z' })).data,
    ).toEqual({ matches: true });
    expect(
      (await decide(user, 'national-id', { national_id: '12345679Z' })).data,
    ).toEqual({ matches: false });
    const stored = await server.system.batch([
      sql`select * from verification_requests`,
      sql`select * from profiles`,
    ]);
    expect(JSON.stringify(stored) + server.logLines.join()).not.toMatch(
      /12\.?345\.?678-?z/i,
    );
    await expect(
      server
        .dbAs(server.staff)
        .rows(sql`select national_id_hash from verification_requests`),
    ).rejects.toThrow('permission denied');
  });

  test('warns of a licence in use, however it is spelt', async () => {
    const member = await server.create('member');
    const [copier, honest] = [
      await server.create('user'),
      await server.create('pending'),
    ];
    const licence_number = member.profile.licence_number
      .toLowerCase()
      .replace('-', ' ');
    await copier.post('/verification', { ...request, licence_number });
    expect((await pendingRow(copier)).licence_in_use).toBe(true);
    expect((await pendingRow(honest)).licence_in_use).toBe(false);
  });

  test('leaves a member who renews early active and unchanged, even when rejected', async () => {
    const member = await server.create('member');
    const { full_name, licence_number } = member.profile;
    const unchanged = {
      membership_status: 'active',
      full_name,
      licence_number,
    };
    expect(await member.post('/verification', request)).toMatchObject(
      unchanged,
    );
    expect((await pendingRow(member)).renewal).toBe(true);
    await decide(member, 'reject');
    expect(await member.get('/me')).toMatchObject({
      ...unchanged,
      rejection_reason: '',
    });
  });
});

describe('nobody sets their own', () => {
  test.each([
    ['role', 'staff'],
    ['membership_status', 'active'],
    ['membership_expires', '2099-01-01'],
    ['licence_number', 'X'],
  ])('%s', async (column, value) => {
    for (const account of [await server.create('pending'), server.staff]) {
      expect(
        (await account.send('PUT', '/me', { [column]: value })).status,
      ).toBe(400);
      await expect(
        server
          .dbAs(account)
          .rows(sql`update profiles set ${setColumns({ [column]: value })}`),
      ).rejects.toThrow('permission denied');
    }
  });

  test('approval, by route or by the database function', async () => {
    const staff = await server.create('staff');
    await staff.post('/verification', request);
    const own = await staff.send(
      'POST',
      `/staff/verifications/${staff.profile.id}/approve`,
      { membership_expires: '2099-01-01' },
    );
    expect(own.data.code).toBe('own_membership');

    const pending = await server.create('pending');
    await expect(
      server
        .dbAs(pending)
        .rows(
          sql`select app.approve_verification(${pending.profile.id}, '2099-01-01')`,
        ),
    ).rejects.toThrow('staff only');
  });
});

describe('expiry', () => {
  test("is judged at each request, by the federation's date", async () => {
    const member = await server.create('member');
    const isMember = async () =>
      (await server.dbAs(member).one(sql`select app.is_member()`)).is_member;
    await setExpiry(member, today());
    expect(await isMember()).toBe(true);
    await setExpiry(member, addDays(today(), -1));
    expect(await isMember()).toBe(false);
    expect((await member.get('/me')).membership_status).toBe('expired');
  });

  test('is stored by the nightly job, which catches up and runs once a day', async () => {
    const member = await server.create('member');
    await setExpiry(member, addDays(today(), -5));
    await server.system.rows(
      sql`insert into job_runs values ('counted', app.today() - 6, now())`,
    );
    let runs = 0;
    const jobs = { ...nightlyJobs, counted: async () => (runs += 1) };
    await Promise.all([
      runNightlyJobs(server.services, jobs),
      runNightlyJobs(server.services, jobs),
    ]);
    await runNightlyJobs(server.services, jobs);

    expect(runs).toBe(1);
    expect(server.logLines.join()).not.toContain('job failed');
    expect(
      await server.system.one(
        sql`select membership_status from profiles where id = ${member.profile.id}`,
      ),
    ).toEqual({ membership_status: 'expired' });
  });
});

test('staff find a member without accents, end the membership and renew it', async () => {
  const member = await server.create('member');
  const path = `/staff/members/${member.profile.id}`;
  await server.staff.put(path, { full_name: 'Test Muñoz Ríos' });
  const idsFor = async (q) =>
    (await server.staff.list(`/staff/members?q=${encodeURIComponent(q)}`)).map(
      ({ id }) => id,
    );
  for (const q of [
    'rios MUNOZ',
    member.profile.licence_number,
    member.profile.email,
  ]) {
    expect(await idsFor(q)).toEqual([member.profile.id]);
  }
  expect((await server.staff.post(`${path}/end`)).membership_status).toBe(
    'expired',
  );
  expect(
    (await server.staff.put(path, { membership_expires: '2099-01-01' }))
      .membership_status,
  ).toBe('active');
});

test('the accounts in STAFF_EMAILS are staff, and no others', async () => {
  const { services } = server;
  const user = await server.create('user');
  await appointStaff({
    ...services,
    settings: { ...services.settings, STAFF_EMAILS: [user.profile.email] },
  });
  const roles = [
    (await user.get('/me')).role,
    (await server.staff.get('/me')).role,
  ];
  await appointStaff(services);
  expect(roles).toEqual(['staff', 'user']);
});

test.each([
  ['approve', { membership_status: 'active' }],
  ['reject', { membership_status: 'rejected' }],
])(
  'staff cannot %s details that changed after they checked them',
  async (verb, outcome) => {
    const applicant = await server.create('pending');
    const send = ({ requested_at }) =>
      decide(applicant, verb, {
        membership_expires: '2099-01-01',
        requested_at,
      });
    const checked = await pendingRow(applicant);
    await applicant.post('/verification', {
      ...request,
      licence_number: 'NA-9999',
    });
    expect(await send(checked)).toMatchObject({
      status: 409,
      data: { code: 'request_changed' },
    });
    const current = await server.staff.get(
      `/staff/verifications/${applicant.profile.id}`,
    );
    expect((await send(current)).data).toMatchObject({
      ...outcome,
      licence_number: 'NA-9999',
    });
  },
);

test.each(['approve', 'reject'])(
  'a repeated %s succeeds, and leaves a newer request waiting',
  async (verb) => {
    const applicant = await server.create('pending');
    const send = () =>
      server.staff.call(
        'POST',
        `/staff/verifications/${applicant.profile.id}/${verb}`,
        { membership_expires: '2099-01-01' },
        { headers: { 'idempotency-key': verb } },
      );
    const first = await send();
    expect(await send()).toEqual(first);
    await applicant.post('/verification', request);
    await send();
    expect(await pendingRow(applicant)).toBeDefined();
  },
);

describe('Members', () => {
  const pathOf = ({ profile }) => `/staff/members/${profile.id}`;

  test("refuses a change over a colleague's, but not a repeat, nor one after the member's own", async () => {
    const member = await server.create('member');
    const path = pathOf(member);
    const { edit_version } = await server.staff.get(path);
    await member.put('/me', { notify_news: false });
    await member.post('/verification', request);
    const correction = { full_name: 'Test Corrected', edit_version };
    const saved = await server.staff.put(path, correction);
    expect(await server.staff.put(path, correction)).toEqual(saved);

    await server.staff.post(`${path}/end`);
    expect(
      await server.staff.send('PUT', path, {
        membership_expires: '2099-01-01',
        edit_version: saved.edit_version,
      }),
    ).toMatchObject({ status: 409, data: { code: 'changed' } });
    expect(await pendingRow(member)).toBeDefined();
  });

  test('a correction outlasts the approval of a waiting renewal, which only a later date answers', async () => {
    const member = await server.create('member');
    await member.post('/verification', { ...request, ...member.profile });
    await server.staff.put(pathOf(member), {
      full_name: 'Test Corrected',
      membership_expires: today(),
    });
    expect((await pendingRow(member)).membership_expires).toBe(today());
    const { data } = await decide(member, 'approve', {
      membership_expires: '2098-01-01',
    });
    expect(data.full_name).toBe('Test Corrected');

    await member.post('/verification', request);
    await server.staff.put(pathOf(member), {
      membership_expires: '2099-01-01',
    });
    expect(await pendingRow(member)).toBeUndefined();
  });

  test('finds a licence however it is spelt, and says when it is in use', async () => {
    const [holder, other] = [
      await server.create('member'),
      await server.create('member'),
    ];
    await server.staff.put(pathOf(holder), { licence_number: 'NA-7782' });
    for (const q of ['NA7782', 'na.77', 'NA 7782']) {
      expect(await server.staff.list(`/staff/members?q=${q}`)).toMatchObject([
        { id: holder.profile.id, licence_in_use: false },
      ]);
    }
    const check = (account) =>
      server.staff.get(
        `${pathOf(account)}/licence-check?licence_number=na7782`,
      );
    expect(await check(holder)).toEqual({ licence_in_use: false });
    expect(await check(other)).toEqual({ licence_in_use: true });
    expect(
      await server.staff.put(pathOf(other), { licence_number: 'na7782' }),
    ).toMatchObject({ licence_in_use: true });
  });
});
