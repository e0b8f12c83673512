import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import {
  bytesStored,
  TOTAL_LIMIT,
} from '../../__mocks__/@react-native-async-storage/async-storage';
import { disk } from '../../__mocks__/device/disk';
import { CAPTIVE_PORTAL, network } from '../../__mocks__/device/network';
import { federationRecord } from '../../src/api/resources/federation';
import { fetchAgain } from '../../src/api/storage/cache';
import { writeDraft } from '../../src/api/storage/drafts';
import {
  readText,
  removeFile,
  writeFile,
} from '../../src/helpers/storage/files';
import { unsentPhotoPath } from '../../src/helpers/storage/storagePaths';
import { goOffline, goOnline, reopenApp, restartApp } from '../support/app';
import {
  app,
  importing,
  newMarker,
  renaming,
  save,
  sees,
  startAsMember,
  takePhotos,
} from './rig';

test('the last good data survives a failed refresh, a restart and a season offline', async () => {
  const member = await startAsMember();
  await member.post('/markers', newMarker('Feeder').payload);
  await act(() => app.list.refresh());
  await sees('Feeder: Sent');
  const { fetchedAt } = app.list;

  await goOffline();
  await waitFor(() => expect(app.list.offline).toBe(true));
  screen.getByText('Feeder: Sent');

  const now = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => now() + 200 * 86_400_000);
  await restartApp();
  await sees('Feeder: Sent');
  await waitFor(() =>
    expect(app.list).toMatchObject({ offline: true, fetchedAt }),
  );
  clock.mockRestore();
});

test('an unchanged list is confirmed by an empty answer, and counts as updated', async () => {
  await startAsMember();
  const before = app.list;
  await restartApp();
  await waitFor(() =>
    expect(app.list.fetchedAt).toBeGreaterThan(before.fetchedAt!),
  );
  const last = network.requests.findLast(({ path }) => path === '/changes');
  expect(last?.replyBytes).toBeLessThan(250);
});

test('the offline label goes as soon as any request is answered', async () => {
  await startAsMember();
  network.intercept = () => CAPTIVE_PORTAL;
  await act(() => app.list.refresh());
  await waitFor(() => expect(app.list.offline).toBe(true));

  network.intercept = null;
  await act(() => fetchAgain(federationRecord));
  await waitFor(() => expect(app.list.offline).toBe(false));
});

test('creates, edits and deletes survive a kill, in order', async () => {
  const member = await startAsMember();
  await goOffline();
  const [kept, gone] = [
    newMarker('Kept'),
    newMarker('Gone', await takePhotos(member, 1)),
  ];
  await save(kept, gone);
  await save(renaming(kept.recordId, 'Once'), renaming(kept.recordId, 'Twice'));
  await save({
    kind: 'markers',
    action: 'delete',
    recordId: gone.recordId,
    label: 'Gone',
  });

  await restartApp();
  await sees('Twice: Queued');
  expect(screen.queryByText(/Gone/)).toBeNull();

  await goOnline();
  await waitFor(() => expect(app.unsentCount).toBe(0));
  expect(await member.list('/markers')).toMatchObject([{ name: 'Twice' }]);
  const left = [...disk.values.keys(), ...disk.documents()];
  expect(left.filter((path) => path.startsWith('unsent/'))).toEqual([]);
});

test("a queued photo is found after iOS has moved the app's folder", async () => {
  const member = await startAsMember();
  await goOffline();
  await save(newMarker('Feeder', await takePhotos(member, 1)));
  await restartApp(() => {
    disk.moveContainer();
    disk.emptyCache();
    network.goOnline();
  });
  await sees('Feeder: Sent');
  expect((await member.list('/markers'))[0].photo_paths).toHaveLength(1);
});

test.each([
  ['missing', (path: string) => removeFile(path)],
  ['undecodable', (path: string) => writeFile(path, 'not a picture')],
])('a %s photo costs that photo only, and is reported', async (_, spoil) => {
  const member = await startAsMember();
  const photos = await takePhotos(member, 2);
  await spoil(unsentPhotoPath(member.profile.id, photos[0]));
  const marker = newMarker('Feeder', photos);
  await save(marker);

  await sees('Feeder: Not sent');
  expect((await member.list('/markers'))[0].photo_paths).toEqual([
    expect.stringContaining(photos[1]),
  ]);
  await act(() => app.giveUp(marker.recordId, 'drop_changes'));
  await sees('Feeder: Sent');
});

test('10,000 queued markers stay out of AsyncStorage and come back after a kill', async () => {
  await startAsMember();
  await goOffline();
  const notes = 'n'.repeat(500);
  await save(...Array.from({ length: 40 }, () => importing(250, notes)));
  expect(bytesStored()).toBeLessThan(40_000);

  await restartApp();
  await sees('Waypoint 249: Queued');
  expect(app.unsentCount).toBe(40);
});

test('a large list is cached in a file', async () => {
  await startAsMember();
  await act(() => app.list.refresh());
  const otherLists = bytesStored();
  await save(importing(250));
  await waitFor(() => expect(app.unsentCount).toBe(0));
  await act(() => app.list.refresh());
  expect(bytesStored() - otherLists).toBeLessThan(5_000);

  await restartApp(() => network.goOffline());
  await waitFor(() => expect(app.list.items).toHaveLength(250));
});

test('a full cache gives way to the queue, and loses nothing', async () => {
  await startAsMember();
  await save(importing(20));
  await waitFor(() => expect(app.unsentCount).toBe(0));
  await goOffline();
  await AsyncStorage.setItem(
    'other',
    'x'.repeat(TOTAL_LIMIT - bytesStored() - 20),
  );

  await save(newMarker('Feeder'));
  await restartApp();
  await sees('Feeder: Queued');
  await waitFor(() => expect(app.list.items).toHaveLength(20));
});

test('a queue that cannot be read is not taken for an empty one', async () => {
  const member = await startAsMember();
  await goOffline();
  await save(newMarker('Earlier'));
  await restartApp(() => {
    disk.unreadable = /pending_uploads/;
    network.goOnline();
  });
  await save(newMarker('Later'));
  expect(app.loaded).toBe(false);

  disk.unreadable = null;
  await reopenApp();
  await sees('Earlier: Sent');
  await sees('Later: Sent');
  expect(await member.list('/markers')).toHaveLength(2);
});

test('on a full phone a save fails aloud and leaves nothing behind', async () => {
  await startAsMember();
  const files = disk.documents();
  disk.full = true;
  for (const write of [newMarker('Feeder'), importing(100)]) {
    await expect(app.enqueue(write)).rejects.toThrow(/storage is full/);
  }
  expect(disk.documents()).toEqual(files);
  expect(app.unsentCount).toBe(0);
  expect(network.writes()).toEqual([]);
});

test('a long refused write outlives a cure that the phone has no room for', async () => {
  await startAsMember();
  const marker = newMarker('Feeder');
  marker.payload.notes = 'n'.repeat(5_000);
  await save(marker);
  await sees('Feeder: Not sent');
  await goOffline();

  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = async (key, value) => {
    await setItem(key, value);
    disk.full ||= key.includes('pending_uploads/');
  };
  await save({
    ...renaming(marker.recordId, 'Cured'),
    payload: { name: 'Cured', notes: '' },
  });
  AsyncStorage.setItem = setItem;

  await restartApp(() => (disk.full = false));
  await sees('Cured: Not sent');
});

test('a phone that fills up still sends what it had queued', async () => {
  const member = await startAsMember();
  await goOffline();
  await save(newMarker('Feeder', await takePhotos(member, 2)));
  disk.full = true;
  await goOnline();
  await sees('Feeder: Sent');
  expect((await member.list('/markers'))[0].photo_paths).toHaveLength(2);
});

test('replacing a file leaves the old content or the new, wherever it is cut', async () => {
  await writeFile('notes/a.txt', 'old');
  disk.full = true;
  await expect(writeFile('notes/a.txt', 'new')).rejects.toThrow();
  expect(await readText('notes/a.txt')).toBe('old');

  disk.full = false;
  const { moveSync } = File.prototype;
  const move = jest
    .spyOn(File.prototype, 'moveSync')
    .mockImplementationOnce(moveSync)
    .mockImplementationOnce((target) => {
      target.delete();
      throw new Error('killed between the delete and the move');
    });
  await expect(writeFile('notes/a.txt', 'new')).rejects.toThrow('killed');
  move.mockRestore();
  expect(await readText('notes/a.txt')).toBe('new');
});

test('files that a kill left with no queue row or draft are erased a day later, and no others', async () => {
  const member = await startAsMember();
  const { id } = member.profile;
  await goOffline();
  const [queued, drafted, late, stray] = await takePhotos(member, 4);
  await save(newMarker('Feeder', [queued]), importing(100));
  await writeDraft(id, 'marker/new', { photo_ids: [drafted] });
  const payload = `unsent/${id}/pending_uploads/${stray}.json`;
  await writeFile(payload, '{}');
  const files = () =>
    disk.documents().filter((path) => path.includes('unsent/'));
  const before = files();
  const straysNoted = () => disk.values.has(`unsent/${id}/strays`);

  await restartApp();
  await waitFor(() => expect(straysNoted()).toBe(true));
  expect(files()).toEqual(before);
  await save(newMarker('Blind', [late]));

  const now = Date.now;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => now() + 86_400_000);
  await restartApp();
  await waitFor(() => expect(straysNoted()).toBe(false));
  clock.mockRestore();
  expect(files()).toEqual(before.filter((path) => !path.includes(stray)));
  expect(files()).toHaveLength(4);
});
