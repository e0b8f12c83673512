import { addDays, dayIn } from '@hunting/core/dates';
import { screen } from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { staffOf } from '../../../testing/client';
import { writeMbtiles } from '../../../testing/mbtiles';
import { startStandIn } from '../../../testing/standIn';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { rememberChoice } from '../../src/api/resources/grounds/choice';
import { press } from '../support/forms';
import { fillIn, postMarker, postPhoto, save, startOn } from '../markers/steps';
import { goOffline, open, reopenApp } from '../support/app';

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

async function startWithGround() {
  let ground;
  const member = await startOn('Map', async (account) => {
    await postPhoto(account, await postMarker(account));
    const ring = [
      [-1.452, 42.799],
      [-1.448, 42.799],
      [-1.448, 42.801],
      [-1.452, 42.799],
    ];
    ground = await account.post('/grounds', {
      name: 'Small wood',
      boundary: { type: 'Polygon', coordinates: [ring] },
    });
  });
  await rememberChoice(ground.id, member.profile.id);
  await press('Ready for the field');
  await line('Markers and photos: Needs attention. 1 photo not on this phone');
  return member;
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
  network.intercept = null;
  await press('Get everything ready');
  await line('Unsent work: Ready');
});

test('what only the member can mend is named: the ground, a membership about to end, and location', async () => {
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
});
