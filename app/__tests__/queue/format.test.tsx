import { render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { disk, parentOf } from '../../__mocks__/device/disk';
import { keychain } from '../../__mocks__/device/keychain';
import { network } from '../../__mocks__/device/network';
import App from '../../App';
import { STORAGE_FORMAT } from '../../src/helpers/storage/storageFormat';
import { goOffline, goOnline, renderPart } from '../support/app';
import { press } from '../support/forms';
import { persona, type Account } from '../support/server';
import {
  app,
  importing,
  Markers,
  newMarker,
  renaming,
  save,
  sees,
  startAsMember,
  takePhotos,
} from './rig';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const FORMATS = Array.from({ length: STORAGE_FORMAT }, (_, index) => index + 1);

const fixtureOf = (format: number) =>
  join(__dirname, `fixtures/format-${format}.json`);
const encodingOf = (path: string) =>
  path.endsWith('.jpg') ? 'base64' : 'utf8';

function phoneData() {
  const files = disk
    .documents()
    .map((path) => [
      path,
      disk.read(`${disk.documentUri}/${path}`).toString(encodingOf(path)),
    ]);
  return {
    values: Object.fromEntries(disk.values),
    files: Object.fromEntries(files) as Record<string, string>,
  };
}

/** With fresh ids, and as the data of an account that this server knows. */
function restore(format: number, { profile, token }: Account): void {
  const text = readFileSync(fixtureOf(format), 'utf8');
  const owner = JSON.parse(JSON.parse(text).values.profile).id;
  const ids: Record<string, string> = { [owner]: profile.id };
  const { values, files }: ReturnType<typeof phoneData> = JSON.parse(
    text.replace(ID, (id) => (ids[id] ??= randomUUID())),
  );
  disk.values = new Map(Object.entries(values));
  for (const [path, content] of Object.entries(files)) {
    const uri = `${disk.documentUri}/${path}`;
    disk.makeFolders(parentOf(uri));
    disk.write(uri, Buffer.from(content, encodingOf(path)));
  }
  keychain.entries.set('session', { username: profile.id, password: token });
}

/** Otherwise the server would never have had the fixture's sent marker, which the phone would keep as lost. */
async function deleteCachedElsewhere(member: Account): Promise<void> {
  const key = `accounts/${member.profile.id}/cache/markers`;
  const [{ id }] = JSON.parse(disk.values.get(key)).rows;
  await member.post('/markers', { ...newMarker('Cached').payload, id });
  await member.delete(`/markers/${id}`);
}

test('this release has a fixture, with the paths that it writes', async () => {
  const member = await startAsMember();
  await save(newMarker('Cached', await takePhotos(member, 1)));
  await sees('Cached: Sent');
  await waitFor(() => expect(network.inFlight.size).toBe(0));
  await goOffline();
  const waiting = newMarker('Waiting', await takePhotos(member, 1));
  await save(importing(40), waiting, renaming(waiting.recordId, 'Renamed'));

  const written = phoneData();
  if (process.env.WRITE_FIXTURE && !existsSync(fixtureOf(STORAGE_FORMAT))) {
    writeFileSync(fixtureOf(STORAGE_FORMAT), JSON.stringify(written));
  }
  const paths = ({ values, files }: typeof written) =>
    Object.keys({ ...values, ...files })
      .filter((path) => /^(profile|format|unsent)|markers|photos/.test(path))
      .map((path) => path.replace(ID, 'id'))
      .sort();
  const fixture = JSON.parse(readFileSync(fixtureOf(STORAGE_FORMAT), 'utf8'));
  expect(paths(written)).toEqual(paths(fixture));
});

test.each(FORMATS)(
  'data in format %i opens, and its queue is sent',
  async (format) => {
    const member = await persona('member');
    restore(format, member);
    await deleteCachedElsewhere(member);
    network.goOffline();
    await renderPart(<Markers />);
    await sees('Renamed: Queued');
    expect(app.session.accountId).toBe(member.profile.id);

    await goOnline();
    await waitFor(() => expect(app.unsentCount).toBe(0));
    const stored = await member.list('/markers');
    expect(stored).toHaveLength(41);
    expect(stored).toContainEqual(
      expect.objectContaining({
        name: 'Renamed',
        photo_paths: [expect.any(String)],
      }),
    );
  },
);

test('the markers queued in format 1 arrive with the time at which they were queued', async () => {
  const member = await persona('member');
  restore(1, member);
  await deleteCachedElsewhere(member);
  await renderPart(<Markers />);
  await sees('Renamed: Sent');
  await waitFor(() => expect(app.unsentCount).toBe(0));
  const minutes = (await member.list('/markers')).map(({ created_at }) =>
    new Date(created_at).toISOString().slice(0, 16),
  );
  expect(minutes).toEqual(Array(41).fill('2027-01-06T07:02'));
});

test.each(FORMATS)('the cache of format %i is read', async (format) => {
  const member = await persona('member');
  restore(format, member);
  network.goOffline();
  // The fixture's own membership ends one day.
  await renderPart(<Markers />, { as: member });
  await waitFor(() =>
    expect(app.list.items).toMatchObject([{ name: 'Cached' }]),
  );
});

test('the first refresh after format 1 removes what has gone meanwhile', async () => {
  const member = await persona('member');
  restore(1, member);
  await deleteCachedElsewhere(member);
  const [photo] = disk
    .documents()
    .filter((path) => /^accounts.*jpg$/.test(path));
  const names = () => app.list.items.map(({ name }) => name);
  network.goOffline();
  await renderPart(<Markers />, { as: member });
  await waitFor(() => expect(names()).toEqual(['Cached']));
  expect(app.list.fetchedAt).not.toBeNull();

  await goOnline();
  await waitFor(() => expect(app.unsentCount).toBe(0));
  await waitFor(() => expect(names()).not.toContain('Cached'));
  expect(names()).toHaveLength(41);
  await waitFor(() => expect(disk.documents()).not.toContain(photo));
});

test('data from a newer release is refused untouched', async () => {
  restore(STORAGE_FORMAT, await persona('member'));
  disk.values.set('format', String(STORAGE_FORMAT + 1));
  const before = phoneData();

  render(<App />);
  await sees('Update the app');
  expect(phoneData()).toEqual(before);
  expect(keychain.entries.size).toBe(1);
  expect(network.requests).toEqual([]);
});

test('a profile that cannot be read is not a sign-out', async () => {
  restore(STORAGE_FORMAT, await persona('member'));
  disk.unreadable = /^profile$/;
  render(<App />);
  await sees(/storage cannot be opened/);

  disk.unreadable = null;
  await press('Retry');
  await screen.findByRole('tab', { name: 'Map' });
});
