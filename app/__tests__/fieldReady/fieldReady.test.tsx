import { addDays, dayIn } from '@hunting/core/dates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { staffOf } from '../../../testing/client';
import { writeMbtiles } from '../../../testing/mbtiles';
import { startStandIn } from '../../../testing/standIn';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { streams } from '../../__mocks__/expo/fetch';
import { rememberChoice } from '../../src/api/resources/grounds/choice';
import { navigationRef } from '../../src/helpers/ui/navigation';
import { press } from '../support/forms';
import { fillIn, postMarker, postPhoto, save, startOn } from '../markers/steps';
import { goOffline, goOnline, open, reopenApp } from '../support/app';

// A server of its own, which has a basemap.
const folder = mkdtempSync(join(tmpdir(), 'field-ready-'));
let server;
beforeAll(async () => {
  const BASEMAP_FILE = writeMbtiles(join(folder, 'map.mbtiles'), {
    bounds: [-1.5, 42.75, -1.4, 42.85],
    zooms: [11, 15],
  });
  server = await startStandIn({ settings: { BASEMAP_FILE } });
});
beforeEach(() => {
  network.apiUrl = server.url;
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const line = (start: string) => screen.findByLabelText(new RegExp(`^${start}`));

async function startWithGround(lon = -1.45) {
  let ground;
  const member = await startOn('Map', async (account) => {
    await postPhoto(account, await postMarker(account));
    const ring = [
      [lon - 0.002, 42.799],
      [lon + 0.002, 42.799],
      [lon + 0.002, 42.801],
      [lon - 0.002, 42.799],
    ];
    ground = await account.post('/grounds', {
      name: 'Small wood',
      boundary: { type: 'Polygon', coordinates: [ring] },
    });
  });
  await rememberChoice(ground.id, member.profile.id);
  await press('Ready for the field');
  await line('Markers and photos: Needs attention. 1 photo not on this phone');
  return { member, ground };
}

test('one button fetches what is missing, and does so again when the files have gone', async () => {
  await startWithGround();
  await line('Season orders: Needs attention');
  await press('Get everything ready');
  await screen.findByText('You can leave coverage');
  await line('Map: Ready');
  await press('Close');

  for (const uri of disk.files.keys()) disk.files.delete(uri);
  for (const key of disk.values.keys())
    if (key.endsWith('/cache/markers')) disk.values.delete(key);
  await press('Ready for the field');
  for (const lost of ['Boundary', 'Map', 'Markers and photos', 'Season orders'])
    await line(`${lost}: Needs attention`);
  await press('Get everything ready');
  await screen.findByText('You can leave coverage');
  await line('Markers and photos: Ready. 1 marker and 1 photo');
});

test('with no connection the button says so, and nothing is called ready', async () => {
  await startWithGround();
  await goOffline();
  await press('Get everything ready');
  await screen.findByText('Connection required');
  await line('Markers and photos: Needs attention');
  screen.getByText('Not ready yet');
});

test('unsent work is counted, and the button sends it', async () => {
  await startOn('Map');
  network.intercept = ({ method }) =>
    method === 'POST'
      ? { status: 409, body: { code: 'full', message: 'No room' } }
      : undefined;
  await open('MarkerEditor');
  await fillIn('Blind', 'Seat');
  await save();
  await press('Ready for the field');
  await line('Unsent work: Needs attention. 1 item');
  await line('Markers and photos: Ready. 1 marker and 0 photos');
  network.intercept = null;
  await press('Get everything ready');
  await line('Unsent work: Ready');
});

test('what only the member can fix is named: the ground, a membership about to end, and location', async () => {
  const member = await startOn('Map');
  const tomorrow = addDays(
    dayIn((await member.get('/federation')).time_zone),
    1,
  );
  await (
    await staffOf(server.url)
  ).put(`/staff/members/${member.profile.id}`, {
    membership_expires: tomorrow,
  });
  gps.permission = 'approximate';
  await press('Ready for the field');
  await line('Membership: Needs attention. Ends on');
  await line('Boundary: Needs attention. No ground chosen');
  await line('Location: Needs attention. Approximate location only');

  gps.permission = 'granted';
  await reopenApp();
  await line('Location: Ready');
  await press('Open the directory');
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('Directory'),
  );
});

test('a map that waits for Wi-Fi says so, and the button saves it on mobile data', async () => {
  network.report('cellular');
  await startWithGround();
  await press('Close');
  fireEvent.press(await screen.findByLabelText('Wait for Wi-Fi'));
  await press('Ready for the field');
  await line('Map: Needs attention. The download is waiting for Wi-Fi.');
  await press('Get everything ready');
  await screen.findByText('You can leave coverage');
});

test('downloads that are cut off say so, and the button stays', async () => {
  network.report('cellular');
  await startWithGround();
  await line('Season orders: Needs attention');
  streams.stops.push(
    { path: /basemap\/pack/, afterBytes: 100, then: 'hang' },
    { path: /documents\//, afterBytes: 100, then: 'hang' },
  );
  await press('Get everything ready');
  await waitFor(() => expect(streams.stops).toEqual([]));
  await goOffline();
  await line('Map: Needs attention. The download was cut off.');
  await line('Season orders: Needs attention. 1 of 1 .* was cut off.');
  await screen.findByRole('button', { name: 'Get everything ready' });
  await goOnline('cellular');
  await line('Map: Ready');
});

test('nothing is called ready while the list of markers is on its way', async () => {
  const { member } = await startWithGround();
  await line('Season orders: Needs attention');
  await press('Get everything ready');
  await screen.findByText('You can leave coverage');

  await postPhoto(member, await postMarker(member));
  let arrive;
  const arrival = new Promise<undefined>((resolve) => (arrive = resolve));
  network.intercept = ({ path }) => (path === '/changes' ? arrival : undefined);
  await act(async () => network.report('cellular'));
  for (const kept of ['Markers and photos', 'Boundary', 'Map', 'Season orders'])
    await line(`${kept}: In progress`);
  screen.getByText('One moment');
  arrive();
  await line('Markers and photos: Needs attention. 1 photo not');
});

test.each([
  [3, 'This ground lies outside'],
  [-1.4, 'Saved, but part of this ground lies outside'],
])(
  'a ground at longitude %d is not said to have its map',
  async (lon, reason) => {
    await startWithGround(lon);
    await line('Season orders: Needs attention');
    await press('Get everything ready');
    await screen.findByText('The map will be missing');
    await line(`Map: Not available. ${reason}`);
  },
);

test('a ground that was deleted elsewhere is not offered for download', async () => {
  const { member, ground } = await startWithGround();
  await line('Boundary: Ready');
  await member.send('DELETE', `/grounds/${ground.id}`);
  await reopenApp();
  await line('Boundary: Needs attention. The chosen ground has been deleted');
});

test('an automatic save that fails before its download shows on the map', async () => {
  network.intercept = ({ path }) =>
    path === '/basemap/packs'
      ? { status: 500, body: { code: 'internal', message: 'Broken' } }
      : undefined;
  await startWithGround();
  await press('Close');
  const failure = await screen.findByText('The map was not saved');
  network.intercept = null;
  fireEvent.press(failure);
  await press(/^Save map for offline \(/);
  await screen.findByText('The map of Small wood is on this phone.');
  expect(
    screen.queryByText('The map was not saved', {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});
