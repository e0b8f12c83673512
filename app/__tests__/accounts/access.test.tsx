import { screen, waitFor } from '@testing-library/react-native';
import { newEmail, signIn, become } from '../../../testing/client';
import { network } from '../../__mocks__/device/network';
import { loseReplies } from '../staffRecords/kinds';
import {
  goOffline,
  loseNextReply,
  open,
  renderApp,
  reopenApp,
  restartApp,
} from '../support/app';
import {
  answer,
  chooseOption,
  pickDate,
  press,
  type,
  untilAnswered,
} from '../support/forms';
import { guest, persona, serverUrl, staff } from '../support/server';

const nextYear = new Date().getFullYear() + 1;

async function shownCode() {
  const notice = await screen.findByText(/Your code is \d{6}/);
  return /\d{6}/.exec(notice.props.children)[0];
}

async function signInAs(email) {
  await type('E-mail address', email);
  await press('Send code');
  await type('Sign-in code', await shownCode());
}

async function applicant(full_name, licence_number = newEmail().slice(0, 13)) {
  const account = await persona('user');
  account.profile = await account.post('/verification', {
    full_name,
    licence_number,
    national_id: '12345678Z',
  });
  return account;
}

test('acceptance check 1: a guest reads the calendar, directory and regulations, and Map asks to sign in', async () => {
  const documents = await guest.list('/documents');
  await renderApp({ firstRun: true });
  await press('Continue as guest');
  expect(
    (await screen.findAllByRole('radio', { name: /\d+ events?$/ })).length,
  ).toBeGreaterThan(0);

  await press('Directory', 'tab');
  expect(await screen.findByText('Demo head office')).toBeOnTheScreen();

  await press('More', 'tab');
  await press('Regulations');
  await waitFor(() =>
    expect(documents.some(({ title }) => screen.queryByText(title))).toBe(true),
  );

  await press('Map, members only', 'tab');
  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();

  await restartApp();
  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('a newcomer corrects a wrong code, asks for verification and lands on the calendar', async () => {
  await renderApp({ firstRun: true });
  await type('E-mail address', 'no address');
  await press('Send code');
  await screen.findByText(/Enter an e-mail address/);

  await type('E-mail address', ` ${newEmail().toUpperCase()} `);
  await press('Send code');
  const code = await shownCode();
  await type('Sign-in code', code === '000000' ? '111111' : '000000');
  await waitFor(() =>
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(''),
  );
  await type('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await type('Full name', 'Test Newcomer');
  await type('Licence number', 'N-1');
  await press('Send for verification');
  await screen.findByText('National ID is required');
  await type('National ID', '12345678Z');
  await press('Send for verification');
  await screen.findByRole('heading', { name: 'Calendar' });

  await press('Map, members only', 'tab');
  expect(
    await screen.findByText('Your membership is awaiting verification'),
  ).toBeOnTheScreen();
});

test('the code that was sent can be entered after the sheet is closed, or the app restarted', async () => {
  await renderApp({ firstRun: true });
  const email = newEmail();
  await type('E-mail address', email);
  await press('Send code');
  const code = await shownCode();
  await press('Close');
  await waitFor(() =>
    expect(screen.queryByLabelText('Sign-in code')).not.toBeOnTheScreen(),
  );
  await press('I have a code');
  expect(await shownCode()).toBe(code);

  await restartApp();
  await type('E-mail address', email);
  await press('I have a code');
  await type('Sign-in code', code);
  await screen.findByLabelText('Full name');
});

test('acceptance check 3: after staff approve, Map and Competitions unlock when the app is reopened', async () => {
  const account = await applicant('Test Approved');
  await renderApp({ as: account });
  await screen.findByRole('tab', { name: 'Map, members only' });
  await screen.findByRole('tab', { name: 'Competitions, members only' });

  await (
    await staff()
  ).post(`/staff/verifications/${account.profile.id}/approve`, {
    membership_expires: `${nextYear}-06-30`,
  });
  await reopenApp();

  await press(/^Map$/, 'tab');
  await screen.findByTestId('map');
  await press(/^Competitions$/, 'tab');
  expect(
    await screen.findByRole('tab', { name: 'My registrations' }),
  ).toBeOnTheScreen();
});

test('a rejected user reads why, and an expired one asks to renew', async () => {
  await renderApp({ as: await persona('rejected') });
  await press('Competitions, members only', 'tab');
  await screen.findByText(/Reason: Licence not in the register/);
  screen.unmount();

  const expired = await persona('expired');
  await renderApp({ as: expired });
  await press('Map, members only', 'tab');
  await screen.findByText('Your membership has expired');
  await press('Ask to renew');
  await type('National ID', '00000000T');
  await press('Send for verification');
  await screen.findByText('Your membership is awaiting verification');
  expect((await expired.get('/me')).verification_requested_at).not.toBeNull();
});

describe('the profile', () => {
  test('saves a toggle, and puts it back when the save fails', async () => {
    const member = await persona('member');
    await renderApp({ as: member });
    await open('Profile');
    await press('News', 'switch');
    await waitFor(async () =>
      expect((await member.get('/me')).notify_news).toBe(false),
    );

    await goOffline();
    await press('Competitions', 'switch');
    await screen.findByText('Connection required');
    await waitFor(() =>
      expect(
        screen.getByRole('switch', { name: 'Competitions' }),
      ).toBeChecked(),
    );
  });

  test('shows a renewal that was rejected with no reason', async () => {
    const member = await persona('member');
    await member.post('/verification', {
      ...member.profile,
      national_id: '00000000T',
    });
    await (
      await staff()
    ).post(`/staff/verifications/${member.profile.id}/reject`);
    await renderApp({ as: member });
    await open('Profile');
    await screen.findByText('Your request was rejected');
    screen.getByText('The federation gave no reason.');
  });

  test('says how much is unsent before signing out', async () => {
    await renderApp({ as: await persona('member') });
    await goOffline();
    await open('MarkerEditor', { lat: 42.8, lon: -1.45 });
    await chooseOption('Type', 'Feeder');
    await type('Name', 'Oak feeder');
    await press(/^Save/);
    await screen.findByText('Marker saved');

    await open('Profile');
    await press('Sign out');
    await screen.findByText(/1 item has not been sent/);
    await answer('Sign out?', 'Sign out');
    expect(
      await screen.findByRole('tab', { name: 'Map, members only' }),
    ).toBeOnTheScreen();
  });

  test('acceptance check 12: after deletion the same e-mail gets a fresh profile with no markers', async () => {
    const member = await persona('member');
    const { email, id } = member.profile;
    await member.post('/markers', {
      type: 'feeder',
      name: 'Oak feeder',
      lat: 42.8,
      lon: -1.45,
    });
    await renderApp({ as: member });
    await open('Markers');
    await screen.findByText('Oak feeder');

    await open('Profile');
    await press('Delete account');
    await answer('Delete your account?', 'Delete for good');
    await screen.findByText('Account deleted');

    await press('More', 'tab');
    await press('Sign in');
    await signInAs(email);
    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('');

    const fresh = await signIn(serverUrl, email);
    expect(fresh.profile).toMatchObject({
      membership_status: 'none',
      licence_number: null,
    });
    expect(fresh.profile.id).not.toBe(id);
    await become('member', fresh, await staff());
    await reopenApp();
    await open('Markers');
    await screen.findByText('No markers yet');
    expect(await fresh.list('/markers')).toEqual([]);
  });
});

describe('staff', () => {
  test('check the national ID, see that a licence is in use, and approve until a date', async () => {
    const holder = await persona('member');
    const name = `Test ${newEmail().slice(0, 8)}`;
    const account = await applicant(name, holder.profile.licence_number);
    await renderApp({ as: await staff() });
    await open('Verifications');
    await press(name);
    await screen.findByText(/Another verified member holds this licence/);

    await type('National ID in your register', '87654321X');
    await press('Check ID');
    await screen.findByText(/It does not match/);
    await type('National ID in your register', '12.345.678-z');
    await press('Check ID');
    await screen.findByText(/It matches/);

    await pickDate('Membership valid until', new Date(2020, 0, 1));
    await press('Approve');
    await screen.findByText('The expiry date cannot be in the past.');
    await pickDate('Membership valid until', new Date(nextYear, 2, 31));
    await press('Approve');
    await waitFor(() =>
      expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen(),
    );
    await waitFor(async () =>
      expect(await account.get('/me')).toMatchObject({
        membership_status: 'active',
        membership_expires: `${nextYear}-03-31`,
      }),
    );
  });

  test('find a member, end the membership and renew it', async () => {
    const member = await persona('member');
    await renderApp({ as: await staff() });
    await open('Members');
    await type('Name, licence or e-mail', member.profile.licence_number);
    await press(member.profile.email);
    await press('End membership');
    await answer('End this membership?', 'End membership');
    await screen.findByText('Membership ended');
    expect((await member.get('/me')).membership_status).toBe('expired');

    await waitFor(() =>
      expect(screen.queryByText('Active member')).not.toBeOnTheScreen(),
    );
    await press(member.profile.email);
    await pickDate('Membership valid until', new Date(nextYear, 5, 1));
    await press('Save');
    await screen.findByText('Membership renewed');
    expect((await member.get('/me')).membership_status).toBe('active');
  });

  test('are offered a year from the present expiry, and a lost reply is no failure', async () => {
    const member = await persona('member');
    await member.post('/verification', {
      ...member.profile,
      national_id: '00000000T',
    });
    await renderApp({ as: await staff() });
    await open('Verifications');
    await press(member.profile.email);
    await screen.findByText(`31 December ${nextYear}`);
    loseNextReply('POST');
    await press('Approve');
    await screen.findByText('Membership approved');
    expect((await member.get('/me')).membership_expires).toBe(
      `${nextYear + 1}-12-31`,
    );
  });

  async function startRejecting(name) {
    const account = await applicant(name);
    await renderApp({ as: await staff() });
    await open('Verifications');
    await press(name);
    await press('Reject');
    await type('Reason', 'Not in the register');
    return account;
  }

  test('see corrected details before a rejection lands, and keep the reason', async () => {
    const account = await startRejecting('Test Mistyped');
    await account.post('/verification', {
      full_name: 'Test Corrected',
      licence_number: 'C-1',
      national_id: '12345678Z',
    });
    await press('Reject request');
    await screen.findByText(/has just changed their details/);
    screen.getByText('C-1');
    expect((await account.get('/me')).membership_status).toBe('pending');

    await press('Reject request');
    await screen.findByText('Request rejected');
    expect((await account.get('/me')).rejection_reason).toBe(
      'Not in the register',
    );
  });

  test('are sent to the national ID when nothing else has changed', async () => {
    const account = await startRejecting('Test Resent');
    await account.post('/verification', {
      ...account.profile,
      national_id: '00000000T',
    });
    await press('Reject request');
    await screen.findByText(/The national ID may have changed/);
    await type('National ID in your register', '00000000T');
    await press('Check ID');
    await screen.findByText(/It matches/);
    screen.getByDisplayValue('Not in the register');
  });

  test('keep the reason that they are typing when an earlier answer comes late', async () => {
    await applicant('Test Second');
    await startRejecting('Test First');
    let release;
    const late = new Promise<undefined>((resolve) => (release = resolve));
    network.intercept = ({ method }) => (method === 'POST' ? late : undefined);
    await press('Reject request');
    await press('Close');
    await answer('Leave without an answer?', 'Leave');
    await untilAnswered('Leave without an answer?');
    await waitFor(() =>
      expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen(),
    );
    await press('Test Second');
    await press('Reject');
    await type('Reason', 'Half typed');
    release();
    await screen.findByText('Request rejected');
    await press('Close');
    await answer('Discard your changes?', 'Keep editing');
    await screen.findByDisplayValue('Half typed');
  });

  async function listedMember() {
    const [member, colleague] = [await persona('member'), await staff()];
    await renderApp({ as: colleague });
    await open('Members');
    await type(
      'Name, licence or e-mail',
      member.profile.licence_number.replace('-', ''),
    );
    await waitFor(() =>
      expect(screen.getAllByText(/^Licence /).length).toBe(1),
    );
    const change = (fields) =>
      colleague.put(`/staff/members/${member.profile.id}`, fields);
    return { member, change };
  }

  test('edit a member as they now are, and see a colleague’s change without undoing it', async () => {
    const { member, change } = await listedMember();
    await change({ licence_number: 'FRESH-1' });
    await press(member.profile.email);
    await screen.findByDisplayValue('FRESH-1');
    await type('Full name', 'Test Typed');
    await change({ licence_number: 'FRESH-2' });
    await press('Save');
    await screen.findByText('FRESH-2');
    screen.getByDisplayValue('Test Typed');

    await press('Save');
    await screen.findByText('Saved');
    expect(await member.get('/me')).toMatchObject({
      full_name: 'Test Typed',
      licence_number: 'FRESH-2',
    });
  });

  async function closeAfterNoAnswer(button) {
    loseReplies();
    await press(button);
    await screen.findByText(/may or may not have gone through/);
    await press('Close');
    await screen.findByText(/has not said whether this was saved/);
  }

  test('are not told that a member is unsaved when there was no answer', async () => {
    const { member } = await listedMember();
    await press(member.profile.email);
    await type('Full name', 'Test Perhaps');
    await closeAfterNoAnswer('Save');
  });

  test('are not told that a reason is unsaved when there was no answer', async () => {
    await startRejecting('Test Unanswered');
    await closeAfterNoAnswer('Reject request');
  });

  test('are warned of a licence in use as they type, and an earlier date is no renewal', async () => {
    const holder = await persona('member');
    const { member } = await listedMember();
    await press(member.profile.email);
    await type('Licence number', holder.profile.licence_number);
    await screen.findByText(/Another verified member holds this licence/);
    await pickDate('Membership valid until', new Date(nextYear, 0, 15));
    await press('Save');
    await screen.findByText('Membership shortened');
  });
});
