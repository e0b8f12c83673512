import { act, screen, waitFor } from '@testing-library/react-native';
import { photoIdOf } from '@hunting/core/photos';
import { randomUUID } from 'node:crypto';
import { become, Client, signIn, staffOf } from '../../../testing/client';
import { startStandIn, type RunningServer } from '../../../testing/standIn';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { markerList } from '../../src/api/resources/markers';
import { readCached } from '../../src/api/storage/cache';
import { refreshChanges } from '../../src/api/storage/changes';
import { startRuntime, type Runtime } from '../../src/context/runtime';
import { writeFile } from '../../src/helpers/storage/files';
import { enqueue } from '../../src/sagas/uploads';
import { readSentWrites } from '../../src/sagas/uploads/replay/journal';
import { reportBy } from '../incidents/steps';
import { open, renderApp, reopenApp, restartApp } from '../support/app';
import { answer, press } from '../support/forms';
import { persona } from '../support/server';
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

const MISSING = 'Missing on the server';

/** A server whose backup is older than the member's account. */
let restored: RunningServer;

beforeAll(async () => {
  restored = await startStandIn({ empty: true });
}, 120_000);
afterAll(() => restored.stop());

async function behindScreens(work: (runtime: Runtime) => Promise<unknown>) {
  const runtime = (await startRuntime()) as Runtime;
  try {
    await act(() => work(runtime));
  } finally {
    runtime.stop();
  }
}

const markerBy = (member, name) =>
  member.post('/markers', newMarker(name).payload);

const namesOn = async (member) =>
  (await member.list('/markers')).map(({ name }) => name).sort();

/** The phone is turned away, and its member signs in again. Gives the member on the restored server. */
async function restore({ profile: { email } }) {
  const member = await become(
    'member',
    await signIn(restored.url, email),
    await staffOf(restored.url),
  );
  network.apiUrl = restored.url;
  await behindScreens(async ({ session }) => {
    await refreshChanges().catch(() => undefined);
    expect(session.snapshot()).toEqual({ profile: null, expired: true });
    const guest = new Client(restored.url);
    const { demo_code } = await guest.post('/auth/code', { email });
    await session.signIn(email, demo_code);
  });
  return member;
}

test('what this phone made goes again by itself, and the rest waits for Send again or Discard', async () => {
  const before = await persona('member');
  await markerBy(before, 'Old blind');
  await markerBy(before, 'Old track');
  const sentByAnother = await markerBy(before, 'Old camera');
  await reportBy(before);
  await renderApp({ as: before });
  const photoIds = await takePhotos(before, 1);
  const feeder = newMarker('Feeder', photoIds);
  await behindScreens(async ({ store }) => {
    await refreshChanges();
    await store.dispatch(enqueue(feeder, renaming(feeder.recordId, 'Oak')));
  });
  await open('Unsent');
  await sees('Everything has been sent');

  const member = await restore(before);
  await sees('The server has lost some of your records');
  await waitFor(async () => {
    const [marker, ...others] = await member.list('/markers');
    expect([marker.name, others]).toEqual(['Oak', []]);
    expect(marker.photo_paths.map(photoIdOf)).toEqual(photoIds);
  });
  await restartApp();
  await open('Unsent');
  await waitFor(() => expect(screen.getAllByText(MISSING)).toHaveLength(4));
  await waitFor(() => expect(screen.queryByText('Send now')).toBeNull());

  await member.post('/markers', { ...sentByAnother, import_key: undefined });
  await act(refreshChanges);
  await waitFor(() => expect(screen.queryByText('Old camera')).toBeNull());

  await press('Discard Old track');
  await sees(/this may be the only copy/);
  await answer('Discard “Old track”?', 'Discard');
  await sees('Discarded');
  await press('Send Old blind again');
  await press(/^Send Other: .* again$/);

  await sees('Everything has been sent');
  expect(await namesOn(member)).toEqual(['Oak', 'Old blind', 'Old camera']);
  expect(await member.list('/incidents')).toHaveLength(1);
});

test('many lost markers wait as imports, and a full phone erases nothing until it can keep them', async () => {
  const before = await persona('member');
  for (const count of [250, 10])
    await before.post('/markers/batch', importing(count).payload);
  await renderApp({ as: before });
  await act(refreshChanges);
  network.intercept = ({ path }) => {
    if (path === '/me/absent-ids') disk.full = true;
    return undefined;
  };
  const member = await restore(before);
  await act(() => expect(refreshChanges()).rejects.toThrow(/needs room/));
  expect(await readCached(markerList)).toHaveLength(260);

  network.intercept = null;
  disk.full = false;
  await reopenApp();
  await open('Unsent');
  await waitFor(() => expect(screen.getAllByText(MISSING)).toHaveLength(2));
  await press('Send all missing ones again');
  await sees('Everything has been sent');
  expect(await member.list('/markers')).toHaveLength(260);
});

describe('an edit of a record that the server has lost', () => {
  /** Its record is another phone's to send, which has not heard of the restore yet. */
  async function refusedEdit() {
    const member = await startAsMember();
    const lost = { ...newMarker('Feeder').payload, id: randomUUID() };
    await save(renaming(lost.id, 'Oak'));
    await waitFor(() =>
      expect(stateOfEdit()).toMatchObject({ code: 'not_found' }),
    );
    return { member, lost };
  }
  const stateOfEdit = () => app.unsentRecords[0]?.unsent;

  test('goes again once a refresh brings the record back', async () => {
    const { member, lost } = await refusedEdit();
    await member.post('/markers', lost);
    await act(refreshChanges);
    await sees('Oak: Sent');
    expect(await namesOn(member)).toEqual(['Oak']);
  });

  test('learns at the next return that the record was deleted', async () => {
    const { member, lost } = await refusedEdit();
    await member.delete(`/markers/${lost.id}`);
    await reopenApp();
    await waitFor(() => expect(stateOfEdit()).toMatchObject({ state: 'gone' }));
  });
});

test('a record that was deleted on another phone leaves without a question when all is loaded anew', async () => {
  const member = await startAsMember();
  const marker = newMarker('Feeder');
  await save(marker);
  await sees('Feeder: Sent');
  await restartApp(async () => {
    await member.delete(`/markers/${marker.recordId}`);
    disk.values.delete(`accounts/${member.profile.id}/changes`);
  });
  await act(refreshChanges);
  expect(await readCached(markerList)).toEqual([]);
  expect(app.unsentCount).toBe(0);
});

test('the journal outlasts a full disk, forgets after 30 days, and goes at sign-out', async () => {
  const { profile } = await startAsMember();
  const folder = `accounts/${profile.id}/sent`;
  const journalFiles = () =>
    disk.documents().filter((path) => path.startsWith(folder));
  const tooOld = new Date(Date.now() - 32 * 86_400_000).toISOString();
  await writeFile(
    `${folder}/${tooOld.slice(0, 10)}.jsonl`,
    JSON.stringify({ action: 'delete', recordId: randomUUID() }),
  );
  const marker = newMarker('Feeder');
  network.intercept = () => void (disk.full = true);
  await save(marker);
  await sees('Feeder: Sent');
  network.intercept = null;
  disk.full = false;
  await save(renaming(marker.recordId, 'Oak'));
  await sees('Oak: Sent');

  await restartApp();
  expect(await readSentWrites(profile.id)).toMatchObject([
    { action: 'create', recordIds: [marker.recordId] },
    { action: 'edit', payload: { name: 'Oak' } },
  ]);
  expect(journalFiles()).toHaveLength(1);
  await act(() => app.session.signOut());
  expect(journalFiles()).toEqual([]);
});
