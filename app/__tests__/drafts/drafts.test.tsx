import { offsetPoint } from '@hunting/core/geometry';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { camera } from '../../__mocks__/device/camera';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { saveToken } from '../../src/helpers/storage/keychain';
import { writeValue } from '../../src/helpers/storage/keyValues';
import {
  DESCRIPTION,
  HERE,
  see,
  startAsMember,
  untilStored,
} from '../incidents/steps';
import { pinLabels, pressMap, walkTo } from '../map/gestures';
import { addPhoto, expectOnServer } from '../markers/steps';
import { open, renderApp, restartApp } from '../support/app';
import { answer, press, type } from '../support/forms';
import { persona } from '../support/server';

const HOME = { ...offsetPoint(HERE, 0, -12_000), accuracy: 5 };
const unsentPhotos = () =>
  disk.documents().filter((path) => /^unsent\/.*\.jpg$/.test(path));

async function staysUnplacedAtHome() {
  await waitFor(() => expect(pinLabels()).toEqual(['Your position']));
  await see('No position yet');
}

describe('a draft with no position', () => {
  test('is not placed where it is resumed', async () => {
    const member = await startAsMember();
    gps.loseSignal();
    await open('IncidentReport');
    await press('Other', 'radio');
    await type('Description', DESCRIPTION);
    await press('Back');
    await see('Kept as a draft');

    await restartApp(() => (gps.position = HOME));
    await open('IncidentReport');
    await see(/You left it with no position/);
    await staysUnplacedAtHome();
    await press('Submit');
    await see('Place the pin where it happened');

    pressMap(HERE);
    await see('Position: 12 km north of you');
    await press('Submit');
    await untilStored(member, [{ ...HERE, accuracy_m: null }]);
  });

  test('of a marker that version 0.1.0 stored is placed only when asked', async () => {
    const member = await persona('member');
    await writeValue(`unsent/${member.profile.id}/drafts/marker/new`, {
      id: randomUUID(),
      saved: null,
      values: {
        type: 'feeder',
        name: 'Oak',
        notes: '',
        check_interval_days: null,
        photo_ids: [],
      },
    });
    gps.position = HOME;
    await renderApp({ as: member });
    await open('MarkerEditor');
    await see(/had not finished. You left it with no position/);
    await staysUnplacedAtHome();

    await press('Use my position');
    await see('Position: where you are now');
    await press('Save');
    await expectOnServer(member, [{ name: 'Oak', lat: HOME.lat }]);
  });

  test('left open in a pocket is not placed by a fix that comes an hour later', async () => {
    await startAsMember();
    gps.loseSignal();
    await open('IncidentReport');
    await type('Description', DESCRIPTION);
    const now = Date.now;
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => now() + 3_600_000);
    await walkTo(HOME);
    await staysUnplacedAtHome().finally(() => clock.mockRestore());
  });
});

describe('photos that are still being prepared', () => {
  async function pickTwoAndLeave(form) {
    let finish;
    await startAsMember();
    await open(form);
    camera.decodesAfter = new Promise((resolve) => (finish = resolve));
    camera.next = Array(2).fill({ width: 64, height: 48 });
    await addPhoto('Gallery');
    await screen.findByLabelText('Preparing photos');
    await press('Back');
    return finish;
  }

  test('join the draft of a report that is left, even if it is opened again at once', async () => {
    const finish = await pickTwoAndLeave('IncidentReport');
    await see('Kept as a draft');
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Description').length).toBe(0),
    );
    await open('IncidentReport');
    finish();
    await see('Your unfinished report');
    await screen.findByRole('button', { name: 'Photo 2 of 2' });
  });

  test('are erased with a marker that is discarded', async () => {
    const finish = await pickTwoAndLeave('MarkerEditor');
    await answer('Discard your changes?', 'Discard');
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Name').length).toBe(0),
    );
    finish();
    await open('MarkerEditor');
    await screen.findByRole('button', { name: 'Add photo' });
    expect(camera.saves).toHaveLength(2);
    await waitFor(() => expect(unsentPhotos()).toEqual([]));
    expect(screen.queryByText(/had not finished/)).toBeNull();
  });
});

test('a drawing that version 0.1.0 stored opens, and outlasts signing out', async () => {
  const member = await persona('member');
  const { id } = member.profile;
  await writeValue('format', 1);
  await writeValue(`accounts/${id}/preferences/drawing`, { value: [[1, 42]] });
  await renderApp({ as: member });
  await open('GroundDraw');
  await see('1 corner');
  pressMap({ lat: 42.01, lon: 1 });
  await see('2 corners');

  await restartApp();
  // The token stays good, for the return.
  network.goOffline();
  await open('Profile');
  await press('Sign out');
  await answer('Sign out?', 'Sign out');
  await waitFor(() =>
    expect([...disk.values.keys()].join()).not.toMatch(/accounts\/|erasing/),
  );
  await restartApp(async () => {
    await saveToken(id, member.token);
    await writeValue('profile', member.profile);
  });
  await open('GroundDraw');
  await see('2 corners');
});
