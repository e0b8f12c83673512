import { addDays, startOfDayIn } from '@hunting/core/dates';
import { act, screen, waitFor } from '@testing-library/react-native';
import { disk } from '../../__mocks__/device/disk';
import { keychain } from '../../__mocks__/device/keychain';
import { network } from '../../__mocks__/device/network';
import {
  delayNextChanges,
  goOffline,
  loseNextReply,
  reopenApp,
  restartApp,
} from '../support/app';
import { guest, persona, type Account } from '../support/server';
import {
  app,
  newMarker,
  save,
  sees,
  startAsMember,
  takePhotos,
  withFakeTime,
} from './rig';

async function signInAs({ profile: { email } }: Account) {
  const { demo_code } = await guest.post('/auth/code', { email });
  await act(() => app.session.signIn(email, demo_code));
}

/** The top folders in which the phone holds something of an account. */
function foldersOf({ profile }: Account): string[] {
  const paths = [...disk.values.keys(), ...disk.documents()];
  const own = paths.filter((path) => path.includes(profile.id));
  return [...new Set(own.map((path) => path.split('/')[0]))].sort();
}

async function withSentAndUnsentWork(): Promise<Account> {
  const member = await startAsMember();
  await save(newMarker('Sent', await takePhotos(member, 1)));
  await sees('Sent: Sent');
  await goOffline();
  await save(newMarker('Waiting', await takePhotos(member, 1)));
  return member;
}

test("a 401 keeps unsent work, hides it from others, and resumes at its owner's return", async () => {
  const [member, other] = [
    await withSentAndUnsentWork(),
    await persona('member'),
  ];
  await member.post('/auth/sign-out');
  await restartApp(() => network.goOnline());
  await waitFor(() =>
    expect(app.session).toMatchObject({ profile: null, expired: true }),
  );
  expect(screen.queryByText(/Sent|Waiting/)).toBeNull();
  expect(foldersOf(member)).toEqual(['accounts', 'unsent']);

  await signInAs(other);
  await save(newMarker('Theirs'));
  await sees('Theirs: Sent');
  expect(screen.queryByText(/^(Sent|Waiting)/)).toBeNull();
  expect(await other.list('/markers')).toHaveLength(1);

  await act(() => app.session.signOut());
  await signInAs(member);
  await sees('Waiting: Sent');
});

test("signing out works offline, erases the account's data and keeps its unsent work", async () => {
  const member = await withSentAndUnsentWork();
  await act(() => app.session.signOut());
  expect(foldersOf(member)).toEqual(['unsent']);
  expect(keychain.entries.size).toBe(0);

  await restartApp(() => network.goOnline());
  expect(app.session).toMatchObject({ profile: null, expired: false });
  await signInAs(member);
  await sees('Waiting: Sent');
});

test('signing out revokes the token', async () => {
  const member = await startAsMember();
  await act(() => app.session.signOut());
  await waitFor(async () =>
    expect((await member.send('GET', '/me')).status).toBe(401),
  );
});

test('an answer that arrives after signing out is not stored', async () => {
  const member = await startAsMember();
  await member.post('/markers', newMarker('Feeder').payload);
  const delayed = delayNextChanges();
  void app.list.refresh();
  const { arrive } = await delayed;
  await act(() => app.session.signOut());
  arrive();
  await waitFor(() => expect(network.inFlight.size).toBe(0));
  expect(foldersOf(member)).toEqual([]);
});

test('deleting the account erases all of it from the phone', async () => {
  const member = await withSentAndUnsentWork();
  await expect(app.session.deleteAccount()).rejects.toThrow();
  expect(foldersOf(member)).toEqual(['accounts', 'unsent']);

  network.intercept = ({ path }) =>
    path === '/account' ? undefined : 'lose_request';
  network.up = true;
  await act(() => app.session.deleteAccount());
  expect(foldersOf(member)).toEqual([]);
  expect([...disk.values.values()].join()).not.toContain(member.profile.email);
});

test('a deletion whose reply is lost succeeds, and erases the phone', async () => {
  const member = await startAsMember();
  await save(newMarker('Sent'));
  await sees('Sent: Sent');
  loseNextReply('DELETE');
  await act(() => app.session.deleteAccount());
  expect(foldersOf(member)).toEqual([]);
  expect(app.session).toMatchObject({ profile: null, expired: false });
});

test('a deletion with a dead token is not taken for done', async () => {
  const member = await withSentAndUnsentWork();
  await member.post('/auth/sign-out');
  network.up = true;
  await act(() =>
    expect(app.session.deleteAccount()).rejects.toThrow('Sign in to continue.'),
  );
  expect(foldersOf(member)).toEqual(['accounts', 'unsent']);
});

test.each(['signed in', 'signed out'])(
  'an account deleted elsewhere leaves a phone that was %s',
  async (state) => {
    const member = await withSentAndUnsentWork();
    if (state === 'signed out') await act(() => app.session.signOut());
    await member.delete('/account');
    await restartApp(() => network.goOnline());
    await waitFor(() => expect(foldersOf(member)).toEqual([]));
    await waitFor(() =>
      expect(app.session).toMatchObject({ profile: null, expired: false }),
    );
  },
);

test('a deletion that the phone could not confirm is unknown, and is finished on return', async () => {
  const member = await startAsMember();
  await save(newMarker('Sent'));
  await sees('Sent: Sent');
  network.intercept = () => 'lose_reply';
  await act(() =>
    expect(app.session.deleteAccount()).rejects.toMatchObject({
      name: 'UnknownOutcome',
    }),
  );
  expect(foldersOf(member)).toContain('accounts');
  network.intercept = null;
  await reopenApp();
  await waitFor(() => expect(foldersOf(member)).toEqual([]));
});

test('a locked keychain is not a sign-out', async () => {
  const member = await startAsMember();
  await restartApp(() => {
    keychain.locked = true;
    network.requests = [];
  });
  await save(newMarker('Feeder'));
  await waitFor(() => expect(app.list.offline).toBe(true));
  expect(app.session.accountId).toBe(member.profile.id);
  expect(network.writes()).toEqual([]);

  keychain.locked = false;
  await reopenApp();
  await sees('Feeder: Sent');
});

test("a membership ends offline at the federation's midnight", async () => {
  const { profile } = await startAsMember();
  const { time_zone } = await guest.get('/federation');
  const midnight = startOfDayIn(
    time_zone,
    addDays(profile.membership_expires!, 1),
  );
  await waitFor(() => expect(disk.documents().join()).toContain('federation'));
  await withFakeTime(async (pass) => {
    jest.setSystemTime(midnight - 10 * 60_000);
    await restartApp(() => network.goOffline());
    await pass(5 * 60_000);
    expect(app.session.can('member')).toBe(true);
    await pass(10 * 60_000);
    expect(app.session.can('member')).toBe(false);
    expect(app.session.membership).toBe('expired');
  });
});

test("a phone whose date is years ahead goes by the server's", async () => {
  await startAsMember();
  const now = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => now() + 3 * 365 * 86_400_000);
  await restartApp();
  await waitFor(() => expect(app.session.can('member')).toBe(true));
  await restartApp(() => network.goOffline());
  expect(app.session.can('member')).toBe(true);
  clock.mockRestore();
});
