import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { camera } from '../../__mocks__/device/camera';
import { disk } from '../../__mocks__/device/disk';
import { CAPTIVE_PORTAL, network } from '../../__mocks__/device/network';
import { press } from '../support/forms';
import {
  addPhoto,
  fillIn,
  HERE,
  postMarker,
  postPhoto,
  save,
  expectOnServer,
  startOn,
} from '../markers/steps';
import { goOffline, goOnline, open, restartApp } from '../support/app';

const SMALL = { width: 640, height: 480 };
const photoFiles = () =>
  disk.documents().filter((path) => path.endsWith('.jpg'));
const tile = (name: string) => screen.findByRole('button', { name });

async function newMarker() {
  const member = await startOn('Markers');
  await press('New marker');
  await fillIn('Feeder', 'Oak');
  return member;
}

async function shownFile() {
  const { props } = await screen.findByTestId('server-image', {
    includeHiddenElements: true,
  });
  return disk.read([props.source].flat()[0].uri);
}

test('photos are measured upright, never enlarged, and shrunk one at a time', async () => {
  await newMarker();
  camera.next = [
    { width: 3000, height: 4000, rotated: true },
    { width: 4000, height: 3000 },
    SMALL,
    SMALL,
    SMALL,
    SMALL,
  ];
  await addPhoto('Gallery');
  await tile('Photo 5 of 5');
  const jpeg = { format: 'jpeg', compress: 0.8 };
  expect(camera.saves).toEqual([
    { width: 1200, height: 1600, ...jpeg },
    { width: 1600, height: 1200, ...jpeg },
    ...Array(3).fill({ ...SMALL, ...jpeg }),
  ]);
  expect([camera.mostDecoded, camera.decoded]).toEqual([1, 0]);
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('a photo outlives an emptied cache and a moved folder, and sets no position', async () => {
  const member = await newMarker();
  await goOffline();
  await addPhoto('Camera');
  await tile('Photo 1 of 1');
  await save();
  await restartApp(() => {
    disk.emptyCache();
    disk.moveContainer();
  });
  await open('Markers');
  await press(/Oak/);
  expect(await shownFile()).not.toHaveLength(0);
  await goOnline();
  await expectOnServer(member, [
    { ...HERE, photo_paths: [expect.any(String)] },
  ]);
  expect(camera.launches).toMatchObject([{ options: { exif: false } }]);
});

test('the form comes back after a kill at the camera, on Android with the photo', async () => {
  const member = await newMarker();
  camera.killsApp = true;
  await addPhoto('Camera');
  await waitFor(() => expect(camera.pending).not.toBeNull());
  // A killed process runs no clean-up, so the disk is put back as it was.
  const values = new Map(disk.values);
  await restartApp(() => (disk.values = values));
  await screen.findByDisplayValue('Oak');
  const recovered = Platform.OS === 'android' ? [expect.any(String)] : [];
  if (recovered.length > 0) await tile('Photo 1 of 1');
  await save();
  await expectOnServer(member, [
    { name: 'Oak', type: 'feeder', photo_paths: recovered },
  ]);
});

test('a denied camera or library is explained, and the marker is saved without photos', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const member = await newMarker();
  camera.allowed = { camera: false, library: false };
  await addPhoto('Camera');
  await screen.findByText('No access to the camera');
  await addPhoto('Gallery');
  await screen.findByText('No access to your photos');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await save();
  await expectOnServer(member, [{ photo_paths: [] }]);
});

test('a damaged photo or a full phone costs that photo alone, and leaves no file', async () => {
  await newMarker();
  camera.next = [{ ...SMALL, damaged: true }, SMALL];
  await addPhoto('Gallery');
  await screen.findByText(/^A photo could not be attached/);
  await tile('Photo 1 of 1');
  camera.next = [SMALL, SMALL];
  disk.full = true;
  await addPhoto('Gallery');
  await screen.findByText(/^2 photos could not be attached/);
  expect(
    disk.documents().filter((path) => path.includes('photos/')),
  ).toHaveLength(1);

  await press('Photo 1 of 1');
  await press('Remove');
  await waitFor(() => expect(photoFiles()).toEqual([]));
});

test("another phone's photo is kept once seen, but a captive portal's page never is", async () => {
  let photo;
  const member = await startOn(
    'Markers',
    async (account) =>
      (photo = await postPhoto(account, await postMarker(account))),
  );
  network.intercept = ({ path }) =>
    path === photo.path ? CAPTIVE_PORTAL : undefined;
  await press(/Oak/);
  await press('Photo 1 of 1');
  await screen.findByText('Not on this phone');
  expect(photoFiles()).toEqual([]);

  network.intercept = null;
  await goOffline();
  await goOnline();
  await waitFor(() => expect(photoFiles()).toHaveLength(1));
  await goOffline();
  await restartApp();
  await open('Markers');
  await press(/Oak/);
  expect(await shownFile()).toEqual(await member.bytes(photo.path));
});

test('an edit swaps one photo for another', async () => {
  let old;
  const member = await startOn(
    'Markers',
    async (account) =>
      (old = await postPhoto(account, await postMarker(account))),
  );
  await press(/Oak/);
  await press('Edit');
  await addPhoto('Camera');
  await press('Photo 1 of 2');
  await press('Remove');
  await save();
  await expectOnServer(member, [
    { photo_paths: [expect.not.stringContaining(old.id)] },
  ]);
});

test('a draft that outlived its own save is not offered again, so its photo cannot be discarded', async () => {
  await newMarker();
  await goOffline();
  await addPhoto('Camera');
  await tile('Photo 1 of 1');
  const [key, draft] = [...disk.values].find(([name]) =>
    name.endsWith('/drafts/marker/new'),
  );
  await save();
  await restartApp(() => disk.values.set(key, draft));
  await open('MarkerEditor');
  expect((await screen.findByLabelText('Name')).props.value).toBe('');
  expect(photoFiles()).toHaveLength(1);
});

test('the photos of a record deleted on another phone leave this one', async () => {
  const member = await newMarker();
  await addPhoto('Camera');
  await tile('Photo 1 of 1');
  await save();
  await waitFor(() =>
    expect(photoFiles()).toEqual([expect.stringContaining('accounts/')]),
  );
  const [{ id }] = await member.list('/markers');
  await restartApp(() => member.delete(`/markers/${id}`));
  await open('Markers');
  await waitFor(() => expect(photoFiles()).toEqual([]));
});
