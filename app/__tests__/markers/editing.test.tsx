import { screen, waitFor } from '@testing-library/react-native';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import {
  dragPin,
  longPressMap,
  panMapTo,
  pinLabels,
  pressPin,
  walkTo,
} from '../map/gestures';
import { goOffline, goOnline, open, restartApp } from '../support/app';
import { answer, press, type } from '../support/forms';
import {
  editorHasClosed,
  fillIn,
  HERE,
  postMarker,
  save,
  expectOnServer,
  startOn,
} from './steps';

async function deleteMarker() {
  await press('Delete marker');
  await answer('Delete this marker?', 'Delete marker');
  await editorHasClosed();
}

async function editFromList(name: RegExp) {
  await press(name);
  await press('Edit');
  await screen.findByLabelText('Name');
}

test('acceptance check 5: a marker is made by a long press, and once deleted is gone after a restart', async () => {
  const member = await startOn('Map');
  const spot = { lat: 42.801, lon: -1.452 };
  longPressMap(spot);
  await fillIn('Feeder', 'Oak feeder');
  await save();
  panMapTo(HERE);
  await screen.findByLabelText('Feeder: Oak feeder');
  await expectOnServer(member, [
    { type: 'feeder', name: 'Oak feeder', ...spot },
  ]);

  pressPin('Feeder: Oak feeder');
  await press('Edit');
  await deleteMarker();
  expect(pinLabels().join()).not.toContain('Oak feeder');
  await expectOnServer(member, []);
  await restartApp();
  await open('Markers');
  await screen.findByText('No markers yet');
});

test('a create, an edit and a delete made offline outlive a restart and then arrive', async () => {
  const member = await startOn('Markers', async (account) => {
    await postMarker(account, { name: 'Renamed later' });
    await postMarker(account, { name: 'Doomed', lat: 42.81 });
  });
  await goOffline();
  await editFromList(/Renamed later/);
  await type('Name', 'Renamed');
  await save();
  await editFromList(/Doomed/);
  await deleteMarker();
  await press('New marker');
  await fillIn('Blind', 'High seat');
  await save();

  await restartApp();
  await open('Markers');
  await screen.findByText('High seat');
  screen.getByText('Renamed');
  expect(screen.getAllByText('Queued')).toHaveLength(2);
  expect(screen.queryByText('Doomed')).toBeNull();

  await goOnline();
  await expectOnServer(member, [
    { name: 'Renamed' },
    { name: 'High seat', type: 'blind', ...HERE },
  ]);
  await waitFor(() => expect(screen.queryAllByText('Queued').length).toBe(0));
});

test("an edit at home keeps the position and another phone's notes, until the pin is dragged", async () => {
  let marker;
  const member = await startOn(
    'Markers',
    async (account) => (marker = await postMarker(account)),
  );
  await walkTo({ lat: 40.4, lon: -3.7, accuracy: 5 });
  await editFromList(/Oak/);
  await member.put(`/markers/${marker.id}`, { notes: 'From the other phone' });
  await type('Name', 'Beech');
  await save();
  await expectOnServer(member, [
    { name: 'Beech', notes: 'From the other phone', ...HERE },
  ]);
  expect(
    JSON.parse(
      network.requests.find(({ method }) => method === 'PUT').body.toString(),
    ),
  ).toEqual({ name: 'Beech' });

  await editFromList(/Beech/);
  dragPin('Chosen position', { lat: 42.802, lon: -1.451 });
  await save();
  await expectOnServer(member, [{ lat: 42.802, lon: -1.451 }]);
});

test('a delete on another phone wins over an edit that was waiting', async () => {
  let marker;
  const member = await startOn(
    'Markers',
    async (account) => (marker = await postMarker(account)),
  );
  await goOffline();
  await editFromList(/Oak/);
  await type('Name', 'Too late');
  await save();
  await member.delete(`/markers/${marker.id}`);
  await goOnline();
  await screen.findByText('No markers yet');
  await expectOnServer(member, []);
});

test('a save that the phone is too full for says so and keeps the form', async () => {
  const member = await startOn('Markers');
  await press('New marker');
  await fillIn('Track', 'Boar');
  disk.full = true;
  await press('Save');
  await screen.findByText('Not saved');
  disk.full = false;
  await save();
  await expectOnServer(member, [{ name: 'Boar' }]);
});

test('a form that was discarded does not come back', async () => {
  await startOn('Markers');
  await press('New marker');
  await type('Name', 'Second thoughts');
  await press('Back');
  await press('Discard');
  await press('New marker');
  expect((await screen.findByLabelText('Name')).props.value).toBe('');
});

test('the draft of an edit that version 0.1.0 stored opens, and sends only what was changed in it', async () => {
  const member = await startOn('Markers', postMarker);
  const [{ id }] = await member.list('/markers');
  const saved = {
    type: 'feeder',
    name: 'Oak',
    notes: '',
    check_interval_days: null,
    photo_ids: [],
    position: HERE,
  };
  await member.put(`/markers/${id}`, { notes: 'From another phone' });
  await restartApp(() =>
    disk.values.set(
      `unsent/${member.profile.id}/drafts/marker/${id}`,
      JSON.stringify({ id, saved, values: { ...saved, name: 'Old oak' } }),
    ),
  );
  await open('MarkerEditor', { id });
  await screen.findByText('This is the marker that you had not finished.');
  await save();
  await expectOnServer(member, [
    { name: 'Old oak', notes: 'From another phone' },
  ]);
});
