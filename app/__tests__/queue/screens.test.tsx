import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import {
  goOffline,
  goOnline,
  open,
  renderApp,
  reopenApp,
  restartApp,
} from '../support/app';
import { answer, press } from '../support/forms';
import { persona, setServerMode, staff } from '../support/server';
import { newMarker, save, sees, startAsMember, takePhotos } from './rig';

const OFFLINE_LABEL = /^Offline, last updated/;

const seesContacts = () => screen.findAllByText('Emergency');

describe('the Unsent screen', () => {
  async function openWith(name: string) {
    const member = await startAsMember();
    await goOffline();
    await save(newMarker(name, await takePhotos(member, 1)));
    screen.unmount();
    await renderApp();
    await open('Unsent');
    await sees(name);
    return member;
  }

  test('lists what waits, and empties by itself on reconnect', async () => {
    const member = await openWith('Feeder');
    screen.getByText('Queued');
    screen.getByText(/^New marker/);
    screen.getByText(/^No connection/);

    await goOnline();
    await sees('Everything has been sent');
    expect(await member.list('/markers')).toHaveLength(1);
  });

  test("shows the server's reason, and Retry sends it again", async () => {
    await openWith('Feeder');
    network.intercept = ({ method }) =>
      method === 'POST'
        ? { status: 409, body: { code: 'limit', message: 'No room for more' } }
        : undefined;
    await goOnline();
    await sees('No room for more');

    network.intercept = null;
    await press('Retry Feeder');
    await sees('Everything has been sent');
  });

  test('Edit opens the record, which can then be cured', async () => {
    const name = 'x'.repeat(61);
    const member = await openWith(name);
    await goOnline();
    await sees(/at most 60 characters/);

    await press(`Edit ${name}`);
    fireEvent.changeText(await screen.findByDisplayValue(name), 'Feeder');
    await press('Save');
    await sees('Everything has been sent');
    expect(await member.list('/markers')).toMatchObject([{ name: 'Feeder' }]);
  });

  test('Discard asks first, and erases the record and its photo once the server has answered', async () => {
    const member = await openWith('Feeder');
    await press('Discard Feeder');
    await sees(/only then erased from this phone/);
    await answer('Discard “Feeder”?', 'Discard');
    await sees(/^Deleting a marker/);

    await restartApp(() => network.goOnline());
    await open('Unsent');
    await sees('Everything has been sent');
    expect(disk.documents().filter((path) => path.endsWith('.jpg'))).toEqual(
      [],
    );
    expect(await member.list('/markers')).toEqual([]);
  });
});

describe("the stand-in's modes", () => {
  async function withDirectoryLoaded(as?: Awaited<ReturnType<typeof persona>>) {
    await renderApp({ as });
    await open('Directory');
    await seesContacts();
    expect(screen.queryByText(OFFLINE_LABEL)).not.toBeOnTheScreen();
  }

  test.each([
    ['latency', { latency_ms: 15_000 }],
    ['offline', { offline: true }],
    ['error', { error_status: 500 }],
  ])('%s shows the cached list with the offline label', async (_, mode) => {
    await withDirectoryLoaded();
    await setServerMode(mode);
    await restartApp();
    await open('Directory');
    await seesContacts();
    await sees(OFFLINE_LABEL);

    await setServerMode({});
    network.cut();
    await reopenApp();
    await waitFor(() =>
      expect(screen.queryByText(OFFLINE_LABEL)).not.toBeOnTheScreen(),
    );
  });

  test('with nothing cached, an error offers Retry', async () => {
    await setServerMode({ error_status: 503 });
    await renderApp();
    await open('Directory');
    await sees('This could not be loaded');

    await setServerMode({});
    await press('Retry');
    await seesContacts();
  });

  test('401 signs the member out', async () => {
    await withDirectoryLoaded(await persona('member'));
    screen.getByRole('tab', { name: 'Map' });
    await setServerMode({ error_status: 401 });
    await reopenApp();
    await screen.findByRole('tab', { name: 'Map, members only' });
  });
});

test('a 403 locks the member screens at once', async () => {
  const member = await persona('member');
  await renderApp({ as: member });
  await waitFor(() => expect(network.inFlight.size).toBe(0));
  await (await staff()).post(`/staff/members/${member.profile.id}/end`);
  await open('Competitions');
  await screen.findByRole('tab', { name: 'Competitions, members only' });
});

test('with a full cache and a dead link, the first screen waits on no request', async () => {
  const office = await staff();
  const title = `Census ${randomUUID().slice(0, 8)}`;
  const day = 86_400_000;
  const event = await office.post('/events', {
    title,
    category: 'other',
    description: '',
    starts_at: new Date(Date.now() - day).toISOString(),
    ends_at: new Date(Date.now() + day).toISOString(),
  });
  await renderApp({ as: await persona('member') });
  await sees(title);
  await office.delete(`/events/${event.id}`);

  await restartApp(() => {
    network.requests = [];
    network.intercept = () => 'hang';
  });
  await sees(title);
  screen.getByRole('tab', { name: 'Map' });
  // Every request is still open: none has been answered or given up.
  expect(network.inFlight.size).toBe(network.requests.length);
  expect(network.inFlight.size).toBeGreaterThan(0);
});
