import { screen, waitFor } from '@testing-library/react-native';
import { polygon, square } from '../../../testing/mapFixtures';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { ownGrounds } from '../grounds/steps';
import {
  addPhoto,
  DESCRIPTION,
  fillReport,
  reportBy,
  see,
  startAsMember,
  untilStored,
} from '../incidents/steps';
import {
  addPhoto as addMarkerPhoto,
  editorHasClosed,
  fillIn,
  HERE,
  postMarker,
  save,
  expectOnServer,
  startOn,
} from '../markers/steps';
import {
  goOffline,
  goOnline,
  open,
  renderApp,
  reopenApp,
} from '../support/app';
import { answer, press, type } from '../support/forms';
import { persona, staff } from '../support/server';
import { withFakeTime } from './rig';

const REPORT = `Other: ${DESCRIPTION}`;
const photoFiles = () =>
  disk.documents().filter((path) => /photos\/.*\.jpg$/.test(path));
const isShown = (text) => screen.queryAllByText(text).length > 0;

function failWrites(fault) {
  network.intercept = ({ method }) => (method === 'GET' ? undefined : fault);
}

async function reconnect() {
  await goOffline();
  network.intercept = null;
  await goOnline();
}

async function startWithMarker() {
  let marker;
  const member = await startOn('Markers', async (account) => {
    marker = await postMarker(account, { notes: 'By the gate' });
  });
  await open('MarkerEditor', { id: marker.id });
  await screen.findByDisplayValue('Oak');
  return { member, marker };
}

async function deleteMarker() {
  await press('Delete marker');
  await answer('Delete this marker?', 'Delete marker');
  await editorHasClosed();
}

async function deleteReport() {
  await press('Delete report');
  await answer('Delete this report?', 'Delete');
}

async function undoDeleting(name) {
  await open('Unsent');
  await press(`Undo deleting ${name}`);
  await answer(`Undo deleting “${name}”?`, 'Undo');
}

const takeUp = async (id) =>
  (await staff()).put(`/staff/incidents/${id}`, { status: 'in_review' });

describe('a delete', () => {
  test('is called done once the server has answered', async () => {
    const { member } = await startWithMarker();
    await deleteMarker();
    await see('Marker deleted');
    expect(await member.list('/markers')).toEqual([]);
  });

  test('stays a delete after its last retry, and is not called done', async () => {
    const { member } = await startWithMarker();
    await goOffline();
    await deleteMarker();
    await see('Delete queued');
    failWrites({ status: 502, body: 'Bad Gateway' });
    await withFakeTime(async (pass) => {
      await goOnline();
      await pass(120_000);
    });
    await see('No markers yet');
    await open('Unsent');
    await see('Not sent');

    await reconnect();
    await expectOnServer(member, []);
  });

  test('that is undone does nothing when its request arrives late', async () => {
    const { member, marker } = await startWithMarker();
    network.intercept = ({ method }) =>
      method === 'DELETE' ? 'hang' : undefined;
    await deleteMarker();
    await undoDeleting('Oak');
    await see('Delete undone');

    const { path, headers } = network.requests.find(
      ({ method }) => method === 'DELETE',
    );
    await member.call('DELETE', path, undefined, {
      headers: { 'idempotency-key': headers['idempotency-key'] },
    });
    expect(await member.list('/markers')).toMatchObject([{ id: marker.id }]);
  });

  test('that is undone too late offers the marker as a new one', async () => {
    const { member } = await startWithMarker();
    failWrites('lose_reply');
    await deleteMarker();
    await expectOnServer(member, []);
    await goOffline();
    await undoDeleting('Oak');
    await see('Undo queued');
    await reconnect();
    await screen.findAllByText(/reached the server before you undid it/);
    await answer('“Oak” has been deleted', 'Keep as new');
    await expectOnServer(member, [{ name: 'Oak', notes: 'By the gate' }]);
  });

  test('that is undone too late, with an edit waiting, is not blamed on another phone', async () => {
    const { member, marker } = await startWithMarker();
    await goOffline();
    await type('Name', 'Elm');
    await save();
    await editorHasClosed();
    await open('MarkerEditor', { id: marker.id });
    await screen.findByDisplayValue('Elm');
    await deleteMarker();
    failWrites('lose_reply');
    await goOnline();
    await expectOnServer(member, []);
    await goOffline();
    await undoDeleting('Elm');
    await see('Undo queued');
    await reconnect();
    await screen.findAllByText(/reached the server before you undid it/);
    expect(isShown(/another phone/)).toBe(false);
  });

  test('of a queued report can be undone, photo and all', async () => {
    const member = await startAsMember();
    await goOffline();
    await fillReport();
    await addPhoto(1);
    await press('Submit');
    await see('Staff get it once you have a connection.');
    await deleteReport();
    await see('Delete queued');
    await undoDeleting(REPORT);
    await see('Undo queued');
    await goOnline();
    await untilStored(member, [
      { description: DESCRIPTION, photo_paths: [expect.any(String)] },
    ]);
  });

  test('that staff overtook says so, and the photo still reaches them', async () => {
    const member = await startAsMember();
    network.intercept = ({ path }) =>
      path.endsWith('/photos') ? 'hang' : undefined;
    await fillReport();
    await addPhoto(1);
    await press('Submit');
    await see('Sending photo 1 of 1');
    const [{ id }] = await member.list('/incidents');
    await takeUp(id);
    network.intercept = null;
    await deleteReport();
    await see(/^Staff have already taken this report up/);
    expect(isShown('Report deleted')).toBe(false);
    await untilStored(member, [
      { photos_pending: 0, photo_paths: [expect.any(String)] },
    ]);

    await open('IncidentDetail', { id });
    await see(/before your delete arrived/);
    await press('Leave it with staff');
    await waitFor(() => expect(isShown('Staff got there first')).toBe(false));
    await see('It stays in your list');
  });

  test('that was refused can only be given up in Unsent, with no word of discarding', async () => {
    const member = await persona('member');
    const { id } = await reportBy(member);
    await renderApp({ as: member });
    await open('IncidentDetail', { id });
    await screen.findByRole('button', { name: 'Delete report' });
    await goOffline();
    await takeUp(id);
    await deleteReport();
    await see('Delete queued');
    await open('Unsent');
    await see(/^Deleting a report/);
    await goOnline();
    await screen.findByRole('button', { name: `Let ${REPORT} stay` });
    expect(isShown('Discard')).toBe(false);
    expect(isShown('Retry')).toBe(false);
    expect(isShown('Send now')).toBe(false);

    await press(`Let ${REPORT} stay`);
    await answer(`Give up deleting “${REPORT}”?`, 'Let it stay');
    await see('Everything has been sent');
    expect(await member.list('/incidents')).toMatchObject([{ id }]);
  });
});

describe('a record that another phone has deleted', () => {
  test('is not called saved, and waits in Unsent for a decision', async () => {
    const { member, marker } = await startWithMarker();
    await member.delete(`/markers/${marker.id}`);
    await type('Name', 'Old oak');
    await save();
    await answer('“Old oak” has been deleted', 'Decide later');
    expect(isShown('Marker saved')).toBe(false);
    await see('No markers yet');

    await open('Unsent');
    await see('Deleted on the server');
    expect(isShown('Send now')).toBe(false);
    await press('Keep Old oak as new');
    await expectOnServer(member, [{ name: 'Old oak', notes: 'By the gate' }]);
    await see('Everything has been sent');
  });

  test('is not called saved when nothing was changed either', async () => {
    const { member, marker } = await startWithMarker();
    await member.delete(`/markers/${marker.id}`);
    await save();
    await answer('“Oak” has been deleted', 'Keep as new');
    await expectOnServer(member, [{ name: 'Oak', notes: 'By the gate' }]);
  });

  test('is not called saved when only a photo was added', async () => {
    const { member, marker } = await startWithMarker();
    await member.delete(`/markers/${marker.id}`);
    await goOffline();
    await addMarkerPhoto('Camera');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await save();
    await see('Changes kept on this phone');
    expect(isShown('Marker saved')).toBe(false);

    await goOnline();
    await answer('“Oak” has been deleted', 'Keep as new');
    await expectOnServer(member, [
      { name: 'Oak', photo_paths: [expect.any(String)] },
    ]);
  });

  test('keeps its text, checks and photo when a refresh learns it before the queue', async () => {
    const member = await startOn('Markers');
    await open('MarkerEditor', HERE);
    await fillIn('Feeder', 'Oak');
    await addMarkerPhoto('Camera');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await save();
    await waitFor(() =>
      expect(photoFiles()).toEqual([expect.stringMatching(/^accounts/)]),
    );
    const [{ id }] = await member.list('/markers');
    failWrites('hang');
    await press(/Oak/);
    await press('Checked today');
    await type('Note (optional)', 'Refilled');
    await press('Save check');
    await waitFor(() =>
      expect(network.writes()).toContain(`PUT /markers/${id}`),
    );
    await member.delete(`/markers/${id}`);
    await goOffline();
    await goOnline();
    await waitFor(() =>
      expect(photoFiles()).toEqual([expect.stringMatching(/^unsent/)]),
    );

    await reconnect();
    await answer('“Oak” has been deleted', 'Keep as new');
    await expectOnServer(member, [
      {
        name: 'Oak',
        ...HERE,
        checks: [{ note: 'Refilled' }],
        photo_paths: [expect.any(String)],
      },
    ]);
  });

  test('can be kept when it is a report that left the list while its editor was open', async () => {
    const member = await persona('member');
    const { id } = await reportBy(member);
    await renderApp({ as: member });
    await open('IncidentDetail', { id });
    await press('Edit report');
    await type('Description', 'Two snares now');
    await member.delete(`/incidents/${id}`);
    await reopenApp();
    await waitFor(() =>
      expect([...disk.values.values()].join()).not.toContain('"reference"'),
    );
    await press('Save');
    await answer('“Other: Two snares now” has been deleted', 'Keep as new');
    await untilStored(member, [{ description: 'Two snares now', ...HERE }]);
  });

  test('can be kept when it is a ground', async () => {
    const member = await persona('member');
    const boundary = polygon(square(1, 42, 0.01));
    const { id, area_ha } = await member.post('/grounds', {
      name: 'Wood',
      boundary,
    });
    await renderApp({ as: member });
    await open('GroundEditor', { id });
    await screen.findByTestId('map');
    await member.delete(`/grounds/${id}`);
    await type('Name', 'Big wood');
    await press('Save');
    await answer('“Big wood” has been deleted', 'Keep as new');
    await waitFor(async () =>
      expect(await ownGrounds(member)).toMatchObject([
        { name: 'Big wood', area_ha },
      ]),
    );
  });
});

test('Discard withdraws a report whose reply was lost, and tells it from another', async () => {
  const member = await startAsMember();
  failWrites('lose_reply');
  await fillReport();
  await addPhoto(1);
  await press('Submit');
  await untilStored(member, [{ photos_pending: 1 }]);
  await goOffline();
  await fillReport();
  await type('Description', 'A broken gate by the river');
  await press('Submit');
  await screen.findByRole('button', { name: 'Edit report' });

  await open('Unsent');
  await screen.findByRole('button', {
    name: 'Discard Other: A broken gate by the river',
  });
  await press(`Discard ${REPORT}`);
  await answer(`Discard “${REPORT}”?`, 'Discard');
  await see(/^Deleting a report/);
  await see('To be deleted');
  expect(photoFiles()).toHaveLength(1);

  await reconnect();
  await see('Everything has been sent');
  await untilStored(member, [{ description: 'A broken gate by the river' }]);
  expect(photoFiles()).toEqual([]);
});

test('staff do not wait for a photo whose file is missing', async () => {
  const member = await startAsMember();
  await goOffline();
  await fillReport();
  await addPhoto(1);
  await press('Submit');
  await see('Queued');
  disk.files.delete(`${disk.documentUri}/${photoFiles()[0]}`);
  await goOnline();
  await see(/Its file is no longer on this phone/);
  await untilStored(member, [{ photos_pending: 0, photo_paths: [] }]);
});

test('a refused edit is not drawn, opens as it was typed, and is not promised at sign-out', async () => {
  const { marker } = await startWithMarker();
  failWrites({ status: 400, body: { code: 'no', message: 'Not that name.' } });
  await type('Name', 'Elm');
  await save();
  await see('Not that name.');
  await see('Oak');
  expect(isShown('Elm')).toBe(false);

  await open('MarkerEditor', { id: marker.id });
  await screen.findByDisplayValue('Elm');
  await open('Profile');
  await press('Sign out');
  await see(/1 item could not be sent, and will not go by itself/);
  expect(isShown(/goes when you sign in again/)).toBe(false);
});
