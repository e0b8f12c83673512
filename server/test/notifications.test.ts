import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { sql } from '../src/database';
import { notificationsFeature } from '../src/features/notifications';
import { serverForFile } from './support/testServer';

const server = serverForFile();
beforeEach(() => server.system.rows(sql`delete from notifications`));

const titles = async (account) =>
  (await account.list('/notifications')).map(({ title }) => title).sort();
const tellMembers = (
  title,
  topic = 'news',
  due = sql`now()`,
  record = randomUUID(),
) =>
  server.system.rows(
    sql`select app.notify_members(${topic}, ${title}, 'Body', 'news', ${record}, ${due})`,
  );

test('each audience gets its own, and a broadcast is one row', async () => {
  const [member, other, pending] = [
    await server.create('member'),
    await server.create('member'),
    await server.create('pending'),
  ];
  await tellMembers('members');
  await server.system.batch([
    sql`select app.notify_staff('incidents', 'staff', '', 'staff_incident', ${randomUUID()})`,
    sql`select app.notify_profile(${member.profile.id}, 'competitions', 'one', '', 'competition', ${randomUUID()})`,
  ]);

  expect(await titles(member)).toEqual(['members', 'one']);
  expect(await titles(other)).toEqual(['members']);
  expect(await titles(pending)).toEqual([]);
  expect(await titles(server.staff)).toEqual(['staff']);
  expect(await server.system.rows(sql`select from notifications`)).toHaveLength(
    3,
  );
  const direct = (account) =>
    server.dbAs(account).rows(sql`select title from notifications`);
  expect(await direct(other)).toEqual([{ title: 'members' }]);
  expect(await direct(pending)).toEqual([]);
});

test.each(['news', 'competitions', 'incidents'])(
  'the %s toggle governs its topic alone, and brings no backlog',
  async (topic) => {
    const member = await server.create('member');
    const topics = ['news', 'competitions', 'incidents'];
    await member.put('/me', { [`notify_${topic}`]: false });
    for (const each of topics) await tellMembers(each, each);
    const others = topics.filter((each) => each !== topic).sort();
    expect(await titles(member)).toEqual(others);

    await member.put('/me', { [`notify_${topic}`]: true });
    await tellMembers('later', topic);
    expect(await titles(member)).toEqual(['later', ...others].sort());
  },
);

test('nothing shows before it is due, after it is withdrawn, or from before the account', async () => {
  await tellMembers(
    'before the account',
    'news',
    sql`now() - interval '1 minute'`,
  );
  const member = await server.create('member');
  const [withdrawn, kept] = [randomUUID(), randomUUID()];
  await tellMembers('tomorrow', 'news', sql`now() + interval '1 day'`);
  await tellMembers('withdrawn', 'news', sql`now()`, withdrawn);
  await tellMembers('kept', 'news', sql`now()`, kept);
  await server.system.rows(
    sql`select app.withdraw_notifications(${withdrawn})`,
  );
  expect(await member.list('/notifications')).toMatchObject([
    { title: 'kept', opens: 'news', record_id: kept },
  ]);
});

test('a caller cannot send notifications', async () => {
  const member = await server.create('member');
  await expect(
    server
      .dbAs(member)
      .rows(
        sql`select app.notify_members('news', 'Spam', '', 'news', ${randomUUID()})`,
      ),
  ).rejects.toThrow(/permission denied/);
});

test('the nightly job forgets what is over 30 days old', async () => {
  await tellMembers('old', 'news', sql`now() - interval '31 days'`);
  await tellMembers('recent', 'news', sql`now() - interval '29 days'`);
  for (const job of Object.values(notificationsFeature.nightly))
    await job(server.services);
  expect(
    await server.system.rows(sql`select title from notifications`),
  ).toEqual([{ title: 'recent' }]);
});
