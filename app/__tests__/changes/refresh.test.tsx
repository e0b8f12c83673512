import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { postMarkers } from '../../../testing/manyRecords';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { rememberChoice } from '../../src/api/resources/grounds/choice';
import { notificationList } from '../../src/api/resources/notifications';
import { readCached } from '../../src/api/storage/cache';
import { guardOwnRecords, refreshChanges } from '../../src/api/storage/changes';
import Constants from '../../__mocks__/expo-constants';
import {
  app,
  Markers,
  newMarker,
  renaming,
  save,
  sees,
  startAsMember,
  takePhotos,
} from '../queue/rig';
import {
  delayNextChanges,
  goOffline,
  goOnline,
  open,
  renderApp,
  renderPart,
  reopenApp,
  restartApp,
} from '../support/app';
import { press } from '../support/forms';
import { persona, staff } from '../support/server';

const refresh = () => act(() => refreshChanges());
const paths = () => network.requests.map(({ path }) => path);
const names = () => app.list.items.map(({ name }) => name);
const photos = () => disk.documents().filter((path) => path.endsWith('.jpg'));
const cursorsSent = () =>
  network.requests
    .filter(({ path }) => path === '/changes')
    .map(({ url }) => new URL(url).searchParams.get('since'));
const openOffline = () => restartApp(() => network.goOffline());

function cutAfterPages(count: number) {
  network.intercept = ({ path }) =>
    path === '/changes' && count-- <= 0 ? 'lose_request' : undefined;
}

/** `offline` alone is also true of a page that is merely slow. */
const refreshFailed = () =>
  waitFor(() =>
    expect(app.list).toMatchObject({ offline: true, freshness: 'unconfirmed' }),
  );

/** As after an update of the app, which loads everything again. */
function asNewRelease() {
  jest.replaceProperty(Constants.expoConfig, 'version', '9.0.0');
}

async function withSentMarker(photoCount = 0) {
  const member = await startAsMember();
  const marker = newMarker('Feeder', await takePhotos(member, photoCount));
  await save(marker);
  await sees('Feeder: Sent');
  await refresh();
  return { member, id: marker.recordId };
}

afterEach(() => jest.restoreAllMocks());

test('a start and a return with nothing changed each make one request, and a boundary is fetched only when it moves', async () => {
  const member = await persona('member');
  const ring = [
    [-1.45, 42.8],
    [-1.44, 42.8],
    [-1.44, 42.81],
    [-1.45, 42.8],
  ];
  const { id } = await member.post('/grounds', {
    name: 'Small wood',
    boundary: { type: 'Polygon', coordinates: [ring] },
  });
  const isQuiet = async () => {
    await screen.findAllByText(/Small wood/);
    await waitFor(() => expect(network.inFlight.size).toBe(0));
  };
  const stored = (text: string) =>
    [...disk.files.values()].filter((file) => String(file).includes(text));
  const lists = () => paths().filter((path) => !path.includes('/logo/'));
  await renderApp({ as: member });
  await act(() => rememberChoice(id, member.profile.id));
  await open('Map');
  const { settings } = await member.get('/changes');
  await waitFor(() => expect(stored(settings)).toHaveLength(3));
  await waitFor(() => expect(stored('within_m')).toHaveLength(1));
  await isQuiet();

  await restartApp(() => (network.requests = []));
  await open('Map');
  await isQuiet();
  expect(lists()).toEqual(['/changes']);
  await reopenApp();
  await waitFor(() => expect(network.requests.at(-1).status).toBe(200));
  await isQuiet();
  expect(lists()).toEqual(['/changes', '/changes']);

  await member.put(`/grounds/${id}`, { name: 'Great wood' });
  await reopenApp();
  await screen.findAllByText(/Great wood/);
  await waitFor(() =>
    expect(lists().slice(2).sort()).toEqual([
      '/changes',
      `/grounds/${id}`,
      `/grounds/${id}/surroundings`,
    ]),
  );

  await member.delete(`/grounds/${id}`);
  await reopenApp();
  await waitFor(() => expect(stored('Great wood')).toEqual([]));
  await restartApp(() => (network.requests = []));
  await refresh();
  expect(new Set(lists())).toEqual(new Set(['/changes']));
});

describe('a list of more than one page', () => {
  const COUNT = 3_100;
  let member;
  beforeAll(async () => {
    member = await persona('member');
    await postMarkers(member, COUNT);
  });

  test('shows its first page, is not taken for whole, and goes on after a kill', async () => {
    cutAfterPages(1);
    await renderPart(<Markers />, { as: member });
    await refreshFailed();
    const early = app.list.items.length;
    expect(early).toBeGreaterThan(2_000);
    expect(early).toBeLessThan(COUNT);
    await openOffline();
    await waitFor(() => expect(app.list.items).toHaveLength(early));
    expect(app.list.fetchedAt).toBeNull();

    network.intercept = null;
    network.requests = [];
    await goOnline();
    await waitFor(() => expect(app.list.fetchedAt).not.toBeNull());
    expect(app.list.items).toHaveLength(COUNT);
    expect(cursorsSent()).toEqual([expect.any(String)]);
  });

  test('says on its screen that a part is missing', async () => {
    cutAfterPages(1);
    await renderApp({ as: member });
    await open('Markers');
    await screen.findByText(/^2,\d{3} markers/);
    await screen.findByText('Offline, not fully loaded');
  });

  test("is not called empty by the map's filter before its first page", async () => {
    cutAfterPages(0);
    await renderApp({ as: member });
    await open('Map');
    await press('Filter the markers');
    await screen.findByText('This could not be loaded');
    expect(screen.queryByText(/You have no markers/)).toBeNull();
  });

  test('stores one change in one small file', async () => {
    await renderPart(<Markers />, { as: member });
    await refresh();
    const before = new Set(disk.files.values());
    await member.put(`/markers/${app.list.items[0].id}`, { name: 'Renamed' });
    await refresh();
    const written = [...disk.files].filter(
      ([uri, file]) => uri.includes('markers') && !before.has(file),
    );
    expect(written).toHaveLength(1);
    expect(written[0][1].length).toBeLessThan(1_000);
    await openOffline();
    await sees('Renamed: Sent');
  });

  test('is fetched again when a loss of power has emptied one of its files', async () => {
    await renderPart(<Markers />, { as: member });
    await refresh();
    await restartApp(() => {
      const uri = [...disk.files.keys()].findLast((each) =>
        /markers/.test(each),
      );
      disk.files.set(uri, Buffer.alloc(0));
    });
    await waitFor(() => expect(app.list.items).toHaveLength(COUNT));
    await refresh();
    await openOffline();
    await waitFor(() => expect(app.list.items).toHaveLength(COUNT));
    expect(app.list.fetchedAt).not.toBeNull();
  });

  test('is begun again when that happens between two of its pages', async () => {
    cutAfterPages(1);
    await renderPart(<Markers />, { as: member });
    await refreshFailed();
    await restartApp(() => {
      for (const uri of disk.files.keys())
        if (/markers/.test(uri)) disk.files.set(uri, Buffer.alloc(0));
      network.intercept = null;
    });
    await refresh();
    await openOffline();
    await waitFor(() => expect(app.list.fetchedAt).not.toBeNull());
    expect(app.list.items.length).toBe(COUNT);
  });

  test('keeps its old copy through a reset that is cut, and loses what has gone only at its end', async () => {
    const gone = await member.post('/markers', newMarker('Gone').payload);
    await renderPart(<Markers />, { as: member });
    await refresh();
    await member.delete(`/markers/${gone.id}`);
    const key = `accounts/${member.profile.id}/changes`;
    await restartApp(() => {
      const progress = JSON.parse(disk.values.get(key));
      disk.values.set(key, JSON.stringify({ ...progress, cursor: 'foreign' }));
      cutAfterPages(1);
    });
    await refreshFailed();
    expect(app.list.items).toHaveLength(COUNT + 1);

    const heard = [];
    const stop = guardOwnRecords(async ({ restored, lacking }) => {
      heard.push([restored, lacking.markers.map(({ name }) => name)]);
      if (heard.length === 1) throw new Error('No room');
    });
    await restartApp(() => (network.intercept = null));
    await waitFor(() => expect(app.list.freshness).toBe('unconfirmed'));
    await waitFor(() => expect(heard).toHaveLength(1));
    await waitFor(() => expect(names()).toContain('Gone'));
    await refresh();
    stop();
    expect(heard).toEqual([
      [true, ['Gone']],
      [true, ['Gone']],
    ]);
    await openOffline();
    await waitFor(() => expect(app.list.items).toHaveLength(COUNT));
  });
});

test('a full phone shows a change, and does not store a cursor beyond it', async () => {
  const member = await startAsMember();
  await refresh();
  const cursor = () => disk.values.get(`accounts/${member.profile.id}/changes`);
  const before = cursor();
  await postMarkers(member, 100);
  // Only files fail, so the cursor itself would fit.
  const write = jest.spyOn(disk, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await refresh();
  await refresh();
  await waitFor(() => expect(app.list.items).toHaveLength(100));
  expect(cursor()).toBe(before);

  write.mockRestore();
  await refresh();
  expect(cursor()).not.toBe(before);
  await openOffline();
  await waitFor(() => expect(app.list.items).toHaveLength(100));
});

test.each([
  ['an edit', (id) => renaming(id, 'Mine'), ['Mine']],
  [
    'a delete',
    (id) => ({ kind: 'markers', action: 'delete', recordId: id, label: '' }),
    [],
  ],
])(
  'an answer that set out before %s does not undo it',
  async (_, write, left) => {
    const { member, id } = await withSentMarker();
    await member.put(`/markers/${id}`, { name: 'Theirs' });
    const delayed = delayNextChanges();
    const refreshed = app.list.refresh();
    const { arrive } = await delayed;
    await save(write(id));
    await waitFor(() => expect(app.unsentCount).toBe(0));

    network.intercept = () => 'lose_request';
    arrive();
    await act(() => refreshed);
    expect(names()).toEqual(left);
    await openOffline();
    await waitFor(() => expect(app.list.fetchedAt).not.toBeNull());
    expect(names()).toEqual(left);
  },
);

test("a write's late answer does not hide a later change from another phone", async () => {
  const { member, id } = await withSentMarker();
  let acknowledge;
  network.intercept = async ({ method }) => {
    if (method !== 'PUT') return undefined;
    const body = await member.put(`/markers/${id}`, { name: 'Mine' });
    await member.put(`/markers/${id}`, { name: 'Theirs' });
    await new Promise((resolve) => (acknowledge = resolve));
    return { status: 200, body };
  };
  await save(renaming(id, 'Mine'));
  await waitFor(() => expect(acknowledge).toBeDefined());
  await refresh();
  acknowledge();
  await waitFor(() => expect(app.unsentCount).toBe(0));
  await sees('Theirs: Sent');
});

test('a change of network gives up a request that hangs, and its late answer is ignored', async () => {
  const member = await startAsMember();
  const delayed = delayNextChanges();
  void app.list.refresh();
  const { arrive } = await delayed;
  await member.post('/markers', newMarker('Feeder').payload);
  await act(async () => network.report('cellular'));
  await sees('Feeder: Sent');

  await act(async () => arrive());
  await openOffline();
  await sees('Feeder: Sent');
});

test("a lapsed member's markers and photos are hidden, and are back offline after the return", async () => {
  const { member } = await withSentMarker(1);
  const office = await staff();
  const path = `/staff/members/${member.profile.id}`;
  await office.post(`${path}/end`);
  await refresh();
  await waitFor(() => expect(app.session.can('member')).toBe(false));
  expect(names()).toEqual([]);
  expect(photos()).toHaveLength(1);

  await goOffline();
  await act(async () => app.session.setProfile(member.profile));
  await sees('Feeder: Sent');
});

test('a 401 ends the session, and takes nothing off the phone', async () => {
  const { member } = await withSentMarker(1);
  const own = () =>
    [...disk.values].filter(
      ([key]) => /markers|\/changes$/.test(key) && key.startsWith('accounts'),
    );
  const before = own();
  await member.post('/auth/sign-out');
  await act(() => app.list.refresh());
  await waitFor(() => expect(app.session.expired).toBe(true));
  await refresh();
  expect(own()).toEqual(before);
  expect(photos()).toHaveLength(1);
});

test('a list, record or notification of an unknown kind costs only itself, and a later release asks again', async () => {
  const member = await startAsMember();
  const known = await member.post('/markers', newMarker('Feeder').payload);
  const novel = await member.post('/markers', newMarker('Novel').payload);
  const page = await member.get('/changes');
  const told = {
    id: randomUUID(),
    topic: 'news',
    title: 'Known',
    body: '',
    opens: 'news',
    record_id: known.id,
    created_at: known.created_at,
  };
  const changed = (...records) => ({ changed: records, removed: [] });
  page.lists = {
    meteors: changed({ id: randomUUID() }),
    markers: changed({ ...novel, type: 'crater' }, null, known),
    notifications: changed(
      { ...told, id: randomUUID(), opens: 'meteor' },
      told,
    ),
  };
  network.intercept = () => ({ status: 200, body: page });
  await refresh();
  await sees('Feeder: Sent');
  expect(names()).toEqual(['Feeder']);
  const notifications = await readCached(notificationList);
  expect(notifications.filter(({ title }) => title === 'Known')).toEqual([
    told,
  ]);

  await restartApp(() => {
    network.intercept = null;
    asNewRelease();
  });
  await sees('Novel: Sent');
});
