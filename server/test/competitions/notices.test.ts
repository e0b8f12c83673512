import { expect, test } from 'vitest';
import {
  createCompetition,
  inDays,
  registerFor,
} from '../../../testing/competitionFixtures';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

const OPEN = 'Registration is open';

const heardBy = async (member, { id }) =>
  (await member.list('/notifications')).filter(
    ({ record_id }) => record_id === id,
  );
const titlesFor = async (member, competition) =>
  (await heardBy(member, competition)).map(({ title }) => title);
const change = (competition, fields) =>
  server.staff.put(`/competitions/${competition.id}`, fields);

test('members hear once that registration is open, and never of a draft', async () => {
  const member = await server.create('member');
  const draft = await createCompetition(server.staff, { status: 'draft' });
  expect(await heardBy(member, draft)).toEqual([]);

  const open = await change(draft, { status: 'open' });
  const heard = await heardBy(member, open);
  expect(heard).toMatchObject([
    { topic: 'competitions', title: OPEN, body: open.title },
  ]);
  await change(open, { capacity: 5, title: 'Corrected' });
  expect(await heardBy(member, open)).toEqual(heard);

  await change(open, { status: 'closed' });
  expect(await heardBy(member, open)).toEqual([]);
});

test('the notice waits for the opening time, follows it, and goes with the competition', async () => {
  const member = await server.create('member');
  const competition = await createCompetition(server.staff, {
    registration_opens_at: inDays(1),
  });
  const due = () =>
    server.system.rows(
      sql`select created_at from notifications where record_id = ${competition.id}`,
    );
  expect(await heardBy(member, competition)).toEqual([]);

  const later = inDays(2);
  await change(competition, { registration_opens_at: later });
  expect(await due()).toEqual([{ created_at: later }]);
  await change(competition, { registration_opens_at: inDays(-0.01) });
  expect(await titlesFor(member, competition)).toEqual([OPEN]);

  await server.staff.delete(`/competitions/${competition.id}`);
  expect(await due()).toEqual([]);
});

test('a new date or venue is told to those registered, and to nobody else', async () => {
  const [entrant, other] = [
    await server.create('member'),
    await server.create('member'),
  ];
  const competition = await createCompetition(server.staff, { title: 'Cup' });
  await registerFor(entrant, competition);
  await change(competition, { capacity: 5 });
  await change(competition, { date: '2099-03-07', venue: 'South range' });
  expect(await heardBy(entrant, competition)).toMatchObject([
    { body: 'Cup is now on 7 March 2099 at South range.' },
  ]);
  expect(await heardBy(other, competition)).toEqual([]);
});

test('the competitions toggle silences openings, promotions and moves', async () => {
  const [listening, silenced] = [
    await server.create('member'),
    await server.create('member'),
  ];
  await silenced.put('/me', { notify_competitions: false });
  const competition = await createCompetition(server.staff, {
    registration_opens_at: inDays(-0.01),
  });
  for (const member of [await server.create('member'), listening, silenced])
    await registerFor(member, competition);
  await change(competition, { capacity: 3, venue: 'South range' });

  expect((await titlesFor(listening, competition)).sort()).toEqual([
    'New date or venue',
    OPEN,
    'You have a place',
  ]);
  expect(await heardBy(silenced, competition)).toEqual([]);
  expect(await silenced.list('/registrations')).toMatchObject([
    { status: 'confirmed' },
  ]);
});
