import { screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  createCompetition,
  inDays,
  registerFor,
} from '../../../testing/competitionFixtures';
import { network } from '../../__mocks__/device/network';
import { tray } from '../../__mocks__/device/tray';
import {
  goOffline,
  goOnline,
  loseNextReply,
  open,
  renderApp,
  reopenApp,
} from '../support/app';
import { answer, press } from '../support/forms';
import { persona, staff } from '../support/server';

async function openDetail(fields = {}) {
  const competition = await createCompetition(await staff(), fields);
  const member = await persona('member');
  await renderApp({ as: member });
  await open('CompetitionDetail', { id: competition.id });
  await screen.findByText(competition.title);
  return { competition, member };
}

async function register() {
  await press('Register');
  await press('Junior', 'radio');
  await press('Confirm');
}

beforeEach(() => tray.reset());

test('acceptance check 2: a pending member is told so, and has no register button', async () => {
  await renderApp({ as: await persona('pending') });
  await press(/^Competitions/, 'tab');
  await screen.findByText('Your membership is awaiting verification');
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('acceptance check 7: the waitlisted member is confirmed and notified when the first cancels', async () => {
  const { competition } = await openDetail({ capacity: 1 });
  const first = await persona('member');
  const { id } = await registerFor(first, competition);
  await register();
  await screen.findByText('Waitlisted');

  await first.delete(`/registrations/${id}`);
  await reopenApp();
  await screen.findByText('You have a place. Category: Junior.');
  await waitFor(() =>
    expect(
      tray.raised.filter(
        ({ content }) => content.data.record_id === competition.id,
      ),
    ).toMatchObject([{ content: { title: 'You have a place' } }]),
  );
});

test('a waitlisted member whose notifications are off is warned', async () => {
  const { competition, member } = await openDetail({ capacity: 1 });
  await registerFor(await persona('member'), competition);
  await register();
  await screen.findByText('Waitlisted');
  expect(screen.queryByText(/will not be told/)).toBeNull();

  await member.put('/me', { notify_competitions: false });
  await reopenApp();
  await screen.findByText(/will not be told/);
});

test('acceptance check 8: after the closing time the button is disabled and says so', async () => {
  await openDetail({ registration_closes_at: inDays(-1) });
  expect(
    screen.getByRole('button', { name: 'Registration closed' }),
  ).toBeDisabled();
});

test('registering offline says "Connection required", and is never queued', async () => {
  const { member } = await openDetail();
  await goOffline();
  await register();
  await screen.findByText('Connection required');

  const before = network.requests.length;
  await goOnline();
  await waitFor(() =>
    expect(
      network.requests
        .slice(before)
        .some(({ path, status }) => path === '/changes' && status),
    ).toBe(true),
  );
  expect(await member.list('/registrations')).toEqual([]);
  expect(screen.queryByText('Connection required')).toBeNull();
});

test('a missing category is asked for outside the scrolling list, until one is chosen', async () => {
  await openDetail();
  await press('Register');
  await press('Confirm');
  await screen.findByText('Choose a category.');
  for (const list of screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(({ props }) => !props.refreshControl))
    expect(within(list).queryByText('Choose a category.')).toBeNull();
  await press('Junior', 'radio');
  await waitFor(() =>
    expect(screen.queryByText('Choose a category.')).not.toBeOnTheScreen(),
  );
});

test('a registration whose reply is lost ends as confirmed, not as an error', async () => {
  await openDetail({ capacity: 1 });
  network.intercept = ({ path }) =>
    path.endsWith('/register') ? 'lose_reply' : undefined;
  await register();
  await screen.findByText('You have a place. Category: Junior.');
  await waitFor(() =>
    expect(screen.queryAllByText(/Connection required|is full/).length).toBe(0),
  );
});

test('a 409 shows its reason', async () => {
  const { competition } = await openDetail();
  await press('Register');
  await (
    await staff()
  ).put(`/competitions/${competition.id}`, {
    ...competition,
    status: 'closed',
  });
  await press('Junior', 'radio');
  await press('Confirm');
  await screen.findByText('Registration closed.');
});

test('a member cancels after a question', async () => {
  const { member } = await openDetail();
  await register();
  await press('Cancel registration');
  await answer('Cancel your registration?', 'Cancel registration');
  await screen.findByRole('button', { name: 'Register' });
  expect(await member.list('/registrations')).toEqual([]);
});

test('once staff have closed it, cancelling promises no way back, and a lost reply is no failure', async () => {
  const { competition, member } = await openDetail();
  await registerFor(member, competition);
  await (
    await staff()
  ).put(`/competitions/${competition.id}`, {
    ...competition,
    status: 'closed',
  });
  await reopenApp();
  await press('Cancel registration');
  await screen.findByText(/so you cannot register again/);
  loseNextReply('DELETE');
  await answer('Cancel your registration?', 'Cancel registration');
  await screen.findByText('Registration cancelled');
});

test('past the closing time staff read Closed, and withdraw a member', async () => {
  const [organiser, member] = [await staff(), await persona('member')];
  const competition = await createCompetition(organiser);
  await registerFor(member, competition);
  await organiser.put(`/competitions/${competition.id}`, {
    ...competition,
    registration_closes_at: inDays(-1),
  });
  await renderApp({ as: organiser });
  await open('RegistrationList', { id: competition.id });
  await screen.findByText('Closed');
  await press('Withdraw Test Member');
  await answer('Withdraw Test Member?', 'Withdraw');
  await screen.findByText('Cancelled');
  await screen.findByText('0 of 1 confirmed');
  expect(await member.list('/registrations')).toEqual([]);
});
