import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import {
  type Tile,
  tileListSchema,
  tileName,
  tilesInBox,
} from '@hunting/core/basemap';
import { boxAround, offsetPoint, type Point } from '@hunting/core/geometry';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { demoGrounds } from '../../../server/src/demo/groundShapes';
import { type Account, createPersona } from '../../../testing/client';
import { testTile, writeMbtiles } from '../../../testing/mbtiles';
import { positionsIn } from '../../../testing/positionLeaks';
import {
  type RunningServer,
  startServerProcess,
} from '../../../testing/standIn';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { streams } from '../../__mocks__/expo/fetch';
import {
  goOffline,
  goOnline,
  open,
  reopenApp,
  restartApp,
} from '../support/app';
import { panMapTo, shownMap, walkTo } from './gestures';
import { bannerSays, openMap } from './openMap';

const [ground, , neighbour] = demoGrounds;
const folder = mkdtempSync(join(tmpdir(), 'basemap-'));
const press = async (label: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(label));
const tileAt = ({ lat, lon }: Point, zoom: number) =>
  tilesInBox([lon, lat, lon, lat], zoom)[0];
const tileFiles = () =>
  disk.documents().filter((path) => path.includes('/basemap/tiles/'));
const packRequests = () =>
  network.requests.filter(({ path }) => path === '/basemap/pack');
const tilesFetched = () =>
  packRequests().flatMap(({ url }) =>
    tileListSchema(1000)
      .parse(new URL(url).searchParams.get('tiles'))
      .map(tileName),
  );
const isSaved = (name = ground.name) =>
  screen.findByText(`The map of ${name} is on this phone.`);

let server: RunningServer;
let member: Account;

/** A demo keeps its accounts when it restarts with another map. */
async function serveEdition(edition: string) {
  await server?.stop();
  const BASEMAP_FILE = writeMbtiles(join(folder, `${edition}.mbtiles`), {
    bounds: boxAround(ground.inside, 12_000),
    zooms: [9, 15],
    imageOf: (tile) => testTile(tile, edition),
  });
  server = await startServerProcess(['demo'], {
    BASEMAP_FILE,
    DATA_DIR: join(folder, 'data'),
  });
  network.apiUrl = server.url;
}

/** Finds a tile as the platform's overlay does, from its properties alone. */
function tileSeenByOverlay([zoom, x, y]: Tile) {
  const { tileCachePath, maximumNativeZ } =
    screen.getByTestId('map-tiles').props;
  const up = Math.max(zoom - maximumNativeZ, 0);
  const name = `${zoom - up}/${x >> up}/${y >> up}`;
  return disk.read(
    Platform.OS === 'ios'
      ? new URL(name, `${tileCachePath}/`).href
      : `file://${new URL(tileCachePath).pathname}/${name}`,
  );
}

beforeAll(async () => {
  await serveEdition('first');
  member = await createPersona(server.url, 'member');
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});
beforeEach(() => {
  network.apiUrl = server.url;
  gps.position = ground.inside;
});

async function openSavedMap() {
  await openMap(member, ground.id);
  await press('Layers and offline map');
  await isSaved();
}

test('the installed overlay still reads the layout that the app writes', () => {
  const library = dirname(require.resolve('react-native-maps/package.json'));
  const [path, facts] = Platform.select({
    ios: [
      'ios/AirMaps/AIRMapUrlTileCachedOverlay.m',
      [
        '@"%d/%d/", (int)path.z, (int)path.x] relativeToURL:self.tileCachePath',
        '@"%d", (int)path.y] relativeToURL:',
        'if (!self.offlineMode) { [self fetchTile',
        'maximumZ = self.maximumNativeZ',
      ],
    ],
    android: [
      'android/src/main/java/com/rnmaps/maps/MapTileProvider.java',
      [
        `this.tileCachePath + '/' + zoom + "/" + x + "/" + y;`,
        'else if (image == null && !this.offlineMode)',
        'if (zoom > this.maximumNativeZ)',
      ],
    ],
  })!;
  const source = readFileSync(join(library, path), 'utf8').replace(/\s+/g, ' ');
  expect(facts.filter((fact) => !source.includes(fact))).toEqual([]);
});

test('on Wi-Fi a chosen ground is saved in few requests, and drawn offline after an app update', async () => {
  await openSavedMap();
  expect(packRequests().length).toBeLessThanOrEqual(2);
  expect(disk.documents().filter((path) => path.includes('/packs/'))).toEqual(
    [],
  );

  await goOffline();
  await restartApp(() => {
    disk.emptyCache();
    disk.moveContainer();
  });
  await open('Map');
  const overlay = await screen.findByTestId('map-tiles');
  expect(overlay.props).toMatchObject({
    offlineMode: true,
    shouldReplaceMapContent: true,
    minimumZ: 9,
    maximumNativeZ: 15,
    tileSize: 256,
  });
  expect(overlay.props.urlTemplate).toMatch(/^file:/);
  expect(overlay.props.maximumZ).toBeUndefined();
  expect(shownMap().props.mapType).toBe(
    Platform.OS === 'android' ? 'none' : 'standard',
  );
  expect(screen.getByText('Test mapping agency')).toBeOnTheScreen();
  for (const zoom of [9, 12, 15, 19]) {
    expect(tileSeenByOverlay(tileAt(ground.inside, zoom))).toEqual(
      testTile(tileAt(ground.inside, Math.min(zoom, 15)), 'first'),
    );
  }
  await screen.findByTestId('map-polygon');
  expect(
    screen
      .getAllByTestId(/^map-(tiles|polygon)$/)
      .map(({ props }) => props.testID),
  ).toEqual(['map-tiles', 'map-polygon']);

  await goOnline();
  panMapTo({ lat: 40.4, lon: -3.7 });
  expect(screen.queryByTestId('map-tiles')).toBeNull();
});

test('a walk sends no position, and asks for no tile', async () => {
  await openSavedMap();
  await press('Close');
  await press('Follow me');
  network.requests = [];
  const walk = Array.from({ length: 20 }, (_, step) =>
    offsetPoint(ground.inside, -313 * (step + 1), 217 * (step + 1)),
  );
  for (const point of walk) await walkTo(point);
  await bannerSays('Outside ground boundary');
  await reopenApp();
  await restartApp();
  await open('Map');
  await bannerSays('Outside ground boundary');
  await waitFor(() =>
    expect(network.requests.map(({ path }) => path)).toContain('/changes'),
  );

  const traffic = network.requests.map(({ url, headers, body }) =>
    JSON.stringify([url, headers, String(body)]),
  );
  expect(positionsIn(traffic, walk)).toEqual([]);
  expect(
    network.requests.filter(({ path }) => path.startsWith('/basemap/')),
  ).toEqual([]);
  expect(
    positionsIn(
      [`?at=${walk[3].lat.toFixed(2)}`, tileName(tileAt(walk[7], 15))],
      walk,
    ),
  ).toHaveLength(2);
});

test('on mobile data it asks first, with the size, and can wait for Wi-Fi', async () => {
  network.report('cellular');
  await openMap(member, ground.id);
  await screen.findByText(/^Save map on data \(\d+ KB\)$/);
  fireEvent.press(screen.getByLabelText('Wait for Wi-Fi'));
  await press('Layers and offline map');
  await screen.findByText(/^Waiting for Wi-Fi/);
  expect(packRequests()).toEqual([]);
  await goOnline('wifi');
  await isSaved();
});

test('a cut download goes on with only the rest', async () => {
  streams.stops.push({
    path: /basemap\/pack/,
    afterBytes: 20_000,
    then: 'cut',
  });
  await openSavedMap();
  expect(packRequests().map(({ headers }) => headers.range)).toContain(
    'bytes=20000-',
  );
});

test('a cancelled map is not saved again unasked, and resumes when told to', async () => {
  streams.stops.push({
    path: /basemap\/pack/,
    afterBytes: 1_000,
    then: 'hang',
  });
  await openMap(member, ground.id);
  await press('Layers and offline map');
  await waitFor(() => expect(streams.stops).toEqual([]));
  await press('Cancel saving');
  await screen.findByLabelText(/^Resume saving \(/);
  await restartApp();
  network.requests = [];
  await open('Map');
  await press('Layers and offline map');
  const resume = await screen.findByLabelText(/^Resume saving \(/);
  expect(packRequests()).toEqual([]);
  fireEvent.press(resume);
  await isSaved();
});

test('a lost or cut tile is found from the files, and only it is fetched', async () => {
  await openSavedMap();
  const [lost, cut] = tileFiles().slice(-2);
  await restartApp(() => {
    disk.files.delete(`${disk.documentUri}/${lost}`);
    disk.files.set(`${disk.documentUri}/${cut}`, new Uint8Array(3));
    network.report('cellular');
    network.requests = [];
  });
  await open('Map');
  await press('Layers and offline map');
  await press('Resume saving (1 KB)');
  await isSaved();
  expect(tilesFetched().sort()).toEqual(
    [lost, cut].map((path) => path.split('/').slice(-3).join('/')).sort(),
  );
});

test('two grounds share tiles, and removing one keeps the other whole', async () => {
  await openSavedMap();
  const firstAlone = tileFiles().sort();
  await press('Close');
  await press(/Choose a ground$/);
  fireEvent.press(await screen.findByText(neighbour.name));
  await screen.findByLabelText(`${neighbour.name}. Choose a ground`);
  await press('Layers and offline map');
  await isSaved(neighbour.name);
  expect(tilesFetched()).toHaveLength(tileFiles().length);
  const bytes = tileFiles().reduce(
    (sum, path) => sum + disk.read(`${disk.documentUri}/${path}`).length,
    0,
  );
  await screen.findByText(`${Math.ceil(bytes / 1024)} KB used on this phone`);

  await press(`Remove the map of ${neighbour.name}`);
  await press('Remove');
  await screen.findByLabelText(/^Save map for offline \(/);
  expect(tileFiles().sort()).toEqual(firstAlone);
});

test('a full phone is told so, and keeps no part of a pack', async () => {
  network.intercept = ({ path }) =>
    void (disk.full ||= path === '/basemap/pack');
  await openMap(member, ground.id);
  fireEvent.press(await screen.findByText('The map was not saved'));
  await screen.findByText(/not enough space/);
  expect(disk.documents().filter((path) => path.includes('/packs/'))).toEqual(
    [],
  );
});

test("a change of the federation's map is noticed, and the old one serves until the new is whole", async () => {
  await openSavedMap();
  await act(async () => network.report('cellular'));
  await restartApp(() => serveEdition('second'));
  await open('Map');
  await press('Layers and offline map');
  await screen.findByText(/has a newer map/);
  const tile = tileAt(ground.inside, 15);
  expect(tileSeenByOverlay(tile)).toEqual(testTile(tile, 'first'));

  await press(/^Update the map \(/);
  await isSaved();
  await waitFor(() =>
    expect(tileSeenByOverlay(tile)).toEqual(testTile(tile, 'second')),
  );
  expect(new Set(tileFiles().map((path) => path.split('/')[4])).size).toBe(1);
});
