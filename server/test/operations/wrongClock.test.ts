import { afterEach, beforeEach, expect, test } from 'vitest';
import { createOffer, passPath } from '../../../testing/offerFixtures';
import { nightlyJobs } from '../../src/assembleServer';
import { raw, sql } from '../../src/database';
import { runNightlyJobs } from '../../src/jobs';
import { checkClockAtStart } from '../../src/jobs/clock';
import { deliverOutbox } from '../../src/mail/outbox';
import { startTestServer } from '../support/testServer';

const YEAR = 365;
let server, member, nights;

const runJobs = () =>
  runNightlyJobs(server.services, {
    ...nightlyJobs,
    counted: async () => (nights += 1),
  });

/** To the server, moving every stored time back is the same as moving its clock ahead. */
async function moveClock(days) {
  const moves = await server.system.rows(sql`
    select format('alter table %1$I disable trigger user', table_name) as before,
      format('update %I set %s', table_name,
        string_agg(format('%1$I = %1$I - interval ''%2$s days''', column_name, ${days}::int), ', ')) as move,
      format('alter table %1$I enable trigger user', table_name) as after
    from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
    where table_schema = 'public' and data_type in ('date', 'timestamp with time zone')
    group by table_name`);
  await server.system.batch(
    moves.flatMap(({ before, move, after }) => [before, move, after].map(raw)),
  );
}

async function startWithClockMoved(days) {
  await moveClock(days);
  await checkClockAtStart(server.services);
  await runJobs();
}

const expireIn = ({ profile }, days) =>
  server.system.rows(
    sql`update profiles set membership_expires = app.today() + ${days}::int where id = ${profile.id}`,
  );
const statusOf = async (account) =>
  (await account.get('/me')).membership_status;
const report = (account) =>
  account.post('/incidents', {
    category: 'other',
    description: 'A tree lies across the track.',
    lat: 42.8,
    lon: -1.45,
  });

beforeEach(async () => {
  server = await startTestServer();
  member = await server.create('member');
  await expireIn(member, 300);
  nights = 0;
  await runJobs();
});
afterEach(() => server.stop());

test('a start a year ahead signs nobody out, deletes nothing, and says so', async () => {
  await report(member);
  const notifications = await server.staff.list('/notifications');
  expect(notifications).toHaveLength(1);

  await startWithClockMoved(YEAR);
  expect(await statusOf(member)).toBe('expired');
  expect(server.logLines.join()).toContain('The clock is over a week ahead');
  expect(nights).toBe(1);

  await startWithClockMoved(-YEAR);
  expect(await statusOf(member)).toBe('active');
  expect(await server.staff.list('/notifications')).toEqual(notifications);
  await startWithClockMoved(1);
  expect(nights).toBe(2);
});

test('a start a year behind ages nothing once the clock is right', async () => {
  await report(member);
  await startWithClockMoved(-YEAR);
  await startWithClockMoved(YEAR);
  await startWithClockMoved(5);
  await startWithClockMoved(5);
  expect(await statusOf(member)).toBe('active');
  expect(await server.staff.list('/notifications')).toHaveLength(1);
});

test('a long pause is believed once the time has held for a week', async () => {
  await startWithClockMoved(YEAR);
  await startWithClockMoved(4);
  expect(nights).toBe(1);
  await startWithClockMoved(4);
  expect(nights).toBe(2);
  expect((await member.send('GET', '/me')).status).toBe(401);
  expect(await server.system.rows(sql`select from tokens`)).toEqual([]);
});

test('a clock put right under a running server undoes an early expiry, and the jobs run again', async () => {
  await expireIn(member, 1);
  await startWithClockMoved(3);
  expect(nights).toBe(2);
  await moveClock(-3);
  await runJobs();
  expect(await statusOf(member)).toBe('active');
  expect(nights).toBe(3);
});

test('what was done a year ahead does not wait a year', async () => {
  const offer = await createOffer(server.staff, { to: 2 * YEAR });
  const ended = await server.create('member');
  for (const account of [member, ended]) await expireIn(account, 2 * YEAR);
  const askForCode = async () =>
    (
      await server.guest.send('POST', '/auth/code', {
        email: member.profile.email,
      })
    ).status;
  const useOffer = async () =>
    server.guest.post(await passPath(member, offer.id));

  await startWithClockMoved(YEAR);
  await server.staff.post(`/staff/members/${ended.profile.id}/end`);
  const newStaff = await server.create('staff');
  await report(member);
  await useOffer();
  const accepted = await askForCode();
  for (let more = 0; more < 5; more += 1) await askForCode();
  expect(await askForCode()).toBe(429);
  server.mail.inbox.length = 0;

  await moveClock(-YEAR);
  await runJobs();
  await deliverOutbox(server.services);
  expect(server.mail.inbox.map(({ to }) => to)).toContain(
    server.staff.profile.email,
  );
  expect(await server.system.rows(sql`select from sign_in_codes`)).toEqual([]);
  expect(
    await server.system.rows(
      sql`select from tokens where last_used_at > now()`,
    ),
  ).toEqual([]);
  expect(await askForCode()).toBe(accepted);
  expect(await newStaff.list('/notifications')).toHaveLength(1);
  expect(await statusOf(ended)).toBe('expired');
  await useOffer();
  expect((await server.staff.get(`/staff/offers/${offer.id}`)).uses).toBe(2);
});

test('a start heals members stored as expired before their day, and jobs stored as run next year', async () => {
  const lapsed = await server.create('expired');
  await server.system.batch([
    sql`update profiles set membership_status = 'expired' where id = ${member.profile.id}`,
    sql`update job_runs set finished_on = app.today() + 365, claimed_until = now() + interval '365 days'`,
  ]);
  await startWithClockMoved(0);
  expect([await statusOf(member), await statusOf(lapsed)]).toEqual([
    'active',
    'expired',
  ]);
  expect(nights).toBe(2);
});
