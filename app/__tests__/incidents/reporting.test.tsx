import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { camera } from '../../__mocks__/device/camera';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { navigationRef } from '../../src/helpers/ui/navigation';
import { dragPin, pinLabels, pressMap, walkTo } from '../map/gestures';
import {
  goOffline,
  goOnline,
  open,
  renderApp,
  restartApp,
} from '../support/app';
import { answer, press, type } from '../support/forms';
import { persona, staff } from '../support/server';
import {
  addPhoto,
  DESCRIPTION,
  fillReport,
  HERE,
  reportBy,
  see,
  startAsMember,
  untilStored,
} from './steps';

const unsentPhotos = () =>
  disk.documents().filter((path) => /^unsent\/.*\.jpg$/.test(path));
const stored = (name) =>
  [...disk.values.keys()].some((key) => key.endsWith(name));

test('acceptance check 6: an incident with 2 photos is queued offline, and staff get it whole on reconnect', async () => {
  const member = await startAsMember();
  await goOffline();
  await fillReport('Injured or dead animal');
  await addPhoto(1);
  await addPhoto(2);
  await press('Submit');
  await see('Queued');
  await open('Map');
  await waitFor(() =>
    expect(pinLabels()).toContain('Injured or dead animal, Queued'),
  );
  await open('MyIncidents');
  await see('Queued');
  expect(await member.list('/incidents')).toEqual([]);

  await goOnline();
  await see('Submitted');
  const [{ id, reference }] = await member.list('/incidents');
  await see(new RegExp(reference));
  const reviewer = await staff();
  const incident = await reviewer.get(`/staff/incidents/${id}`);
  expect(incident).toMatchObject({
    ...HERE,
    status: 'submitted',
    accuracy_m: 7,
    photos_pending: 0,
    ground_name: expect.any(String),
  });
  expect(incident.photo_paths).toHaveLength(2);

  screen.unmount();
  disk.reset();
  await renderApp({ as: reviewer });
  await open('IncidentCase', { id });
  await screen.findByRole('button', { name: 'Photo 1 of 2' });
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
});

test('says what is missing, and goes on with no camera and no location', async () => {
  const member = await persona('member');
  gps.permission = 'denied';
  camera.allowed.camera = false;
  await renderApp({ as: member });
  await open('IncidentReport');
  await type('Description', 'Too short');
  await see('9 / 1000');
  await press('Submit');
  await see('Choose what you are reporting');
  await see('Describe it in at least 10 characters');
  await see('Place the pin where it happened');

  await press('Add photo');
  await press('Camera');
  await see('No access to the camera');
  await press('Other', 'radio');
  await type('Description', DESCRIPTION);
  pressMap({ lat: 42.81, lon: -1.44 });
  await press('Submit');
  await untilStored(member, [
    { lat: 42.81, lon: -1.44, accuracy_m: null, photo_paths: [] },
  ]);
});

test('a pin dragged away from the reporter carries no accuracy', async () => {
  const member = await startAsMember();
  await fillReport();
  dragPin('Chosen position', { lat: 42.805, lon: -1.45 });
  await press('Submit');
  await untilStored(member, [{ lat: 42.805, accuracy_m: null }]);
  await see('Placed by hand');
});

test('fire and poaching offer the emergency number, offline and with the directory never opened', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  await startAsMember();
  await waitFor(() =>
    expect([...disk.values.keys(), ...disk.documents()].join()).toContain(
      'contacts',
    ),
  );
  await restartApp(() => network.goOffline());
  await fillReport('Other');
  expect(screen.queryByText('A report is not an emergency call')).toBeNull();
  for (const category of ['Fire risk', 'Poaching suspicion']) {
    await press(category, 'radio');
    await see('A report is not an emergency call');
  }
  await press(/^Call \d/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^tel:\+?\d+$/),
  );
});

describe('the draft', () => {
  test('comes back with its photo and position after the app is killed, and is gone once submitted', async () => {
    const member = await startAsMember();
    await fillReport('Fire risk');
    await addPhoto(1);
    await restartApp(() => (gps.position = { lat: 40, lon: -3, accuracy: 5 }));
    await open('MyIncidents');
    await press('Continue');
    await see('Your unfinished report');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(
      DESCRIPTION,
    );
    await press('Submit');
    await untilStored(member, [
      {
        ...HERE,
        category: 'fire_risk',
        accuracy_m: 7,
        photo_paths: [expect.any(String)],
      },
    ]);

    await open('IncidentReport');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });

  test('killed behind the camera, the app returns to the form with the photo', async () => {
    await startAsMember();
    gps.loseSignal();
    await open('IncidentReport');
    camera.killsApp = true;
    await press('Add photo');
    await press('Camera');
    await waitFor(() => expect(camera.launches).toHaveLength(1));
    await walkTo({ ...HERE, accuracy: 5 });
    await screen.findByLabelText('Chosen position');

    // A killed process runs no clean-up, so the disk is put back as it was.
    const atDeath = new Map(disk.values);
    await restartApp(async () => {
      await waitFor(() => expect(stored('open-form')).toBe(false));
      atDeath.forEach((value, key) => disk.values.set(key, value));
    });
    await screen.findByLabelText('Description');
    // Only Android holds the picker's result for the next start.
    if (Platform.OS === 'android')
      await screen.findByRole('button', { name: 'Photo 1 of 1' });
  });

  test('is discarded, photos too, only after a question', async () => {
    await startAsMember();
    await fillReport();
    await addPhoto(1);
    await press('Back');
    await see('Kept as a draft');
    expect(unsentPhotos()).toHaveLength(1);

    await open('IncidentReport');
    await press('Start again');
    await answer('Discard this draft?', 'Discard');
    await waitFor(() =>
      expect(screen.getByLabelText('Description')).toHaveDisplayValue(''),
    );
    expect(unsentPhotos()).toEqual([]);
    expect(stored('drafts/incident')).toBe(false);
  });

  test('on a full phone nothing is confirmed, and the text stays', async () => {
    const member = await startAsMember();
    await fillReport();
    disk.full = true;
    await type('Description', `${DESCRIPTION} by the gate`);
    await see(/This draft cannot be saved/);
    await press('Submit');
    await see(/storage is full/);

    disk.full = false;
    await press('Submit');
    await untilStored(member, [{ description: `${DESCRIPTION} by the gate` }]);
  });
});

describe('a report that was made', () => {
  test('shows which photo is being sent', async () => {
    await startAsMember();
    let photos = 0;
    network.intercept = ({ method, path }) =>
      method === 'POST' && path.endsWith('/photos') && ++photos === 2
        ? 'hang'
        : undefined;
    await fillReport();
    for (const number of [1, 2, 3]) await addPhoto(number);
    await press('Submit');
    await see('Sending photo 2 of 3');
  });

  test('says why it was not sent, and goes on Retry', async () => {
    const member = await startAsMember();
    network.intercept = ({ method }) =>
      method === 'POST'
        ? { status: 400, body: { code: 'no', message: 'Not today.' } }
        : undefined;
    await fillReport();
    await press('Submit');
    await see('Not today.');
    network.intercept = () => undefined;
    await press('Retry Other');
    await untilStored(member, [{ description: DESCRIPTION }]);
    await see('Submitted');
  });

  test('can be edited while queued, its photos too', async () => {
    const member = await startAsMember();
    await goOffline();
    await fillReport();
    await addPhoto(1);
    await press('Submit');
    await press('Edit report');
    await type('Description', 'Two snares on the fence');
    await press('Photo 1 of 1');
    await press('Remove');
    await press('Save');
    await see('Changes kept on this phone');
    await goOnline();
    await untilStored(member, [
      {
        description: 'Two snares on the fence',
        photo_paths: [],
        photos_pending: 0,
      },
    ]);
  });

  test('an edit at home sends only what changed, and a delete withdraws it', async () => {
    const member = await persona('member');
    const { id } = await reportBy(member);
    gps.position = { lat: 40, lon: -3, accuracy: 5 };
    await renderApp({ as: member });
    await open('IncidentDetail', { id });
    await press('Edit report');
    await press('Damaged infrastructure', 'radio');
    await press('Save');
    await untilStored(member, [
      { ...HERE, category: 'damaged_infrastructure' },
    ]);
    expect(
      network.requests
        .filter(({ method }) => method !== 'GET')
        .map(({ body }) => JSON.parse(String(body))),
    ).toEqual([{ category: 'damaged_infrastructure' }]);

    await press('Delete report');
    await answer('Delete this report?', 'Delete');
    await untilStored(member, []);
  });

  test('dropping a change that came too late keeps the photos that the report announced', async () => {
    const member = await startAsMember();
    network.intercept = ({ path }) =>
      path.endsWith('/photos') ? 'lose_request' : undefined;
    await fillReport();
    await addPhoto(1);
    await press('Submit');
    await untilStored(member, [{ photos_pending: 1 }]);
    const [{ id }] = await member.list('/incidents');
    await press('Edit report');
    await type('Description', 'A different story');
    await (
      await staff()
    ).put(`/staff/incidents/${id}`, { status: 'in_review' });
    await press('Save');
    await press('Drop my change');
    await see(DESCRIPTION);

    await goOffline();
    network.intercept = () => undefined;
    await goOnline();
    await untilStored(member, [
      { description: DESCRIPTION, photo_paths: [expect.any(String)] },
    ]);
  });

  test('says so when staff got there first, and shows their note', async () => {
    const member = await persona('member');
    const { id } = await reportBy(member);
    await renderApp({ as: member });
    await open('IncidentDetail', { id });
    await press('Edit report');
    await goOffline();
    await type('Description', 'A different story');
    await press('Save');
    await (
      await staff()
    ).put(`/staff/incidents/${id}`, {
      status: 'in_review',
      staff_note: 'A warden is coming',
      internal_note: 'SECRET',
    });
    await goOnline();

    await see('Staff got there first');
    await press('Drop my change');
    await see(DESCRIPTION);
    await see('A warden is coming');
    expect(screen.queryByText(/SECRET/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Edit report' })).toBeNull();
  });
});

test('staff stop waiting for a photo that its owner discards', async () => {
  const member = await startAsMember();
  network.intercept = ({ method, path }) =>
    method === 'POST' && path.endsWith('/photos') ? 'hang' : undefined;
  await fillReport();
  await addPhoto(1);
  await press('Submit');
  await untilStored(member, [{ photos_pending: 1 }]);
  await see('Sending photo 1 of 1');
  const [{ id }] = await member.list('/incidents');
  await (await staff()).put(`/staff/incidents/${id}`, { status: 'in_review' });

  await open('Unsent');
  await press(`Discard Other: ${DESCRIPTION}`);
  await answer(`Discard “Other: ${DESCRIPTION}”?`, 'Discard');
  await untilStored(member, [{ photos_pending: 0, photo_paths: [] }]);
  await see('Everything has been sent');
});

test('a second copy of the form takes the draft over, so that no two reports share an id', async () => {
  const member = await startAsMember();
  await fillReport();
  await act(async () => navigationRef.navigate('Tabs', { screen: 'MoreTab' }));
  await open('IncidentReport');
  await see('Your unfinished report');
  await press('Submit');
  await untilStored(member, [{ description: DESCRIPTION }]);

  await act(async () =>
    navigationRef.navigate('Tabs', { screen: 'CalendarTab' }),
  );
  await press('Continue here');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
});
