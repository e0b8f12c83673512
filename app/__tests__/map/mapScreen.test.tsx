import { indexBoundary, offsetPoint, ringsOf } from '@hunting/core/geometry';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform, Vibration } from 'react-native';
import {
  DEMO_ENCLAVE,
  DEMO_OUTSIDE,
  demoGrounds,
} from '../../../server/src/demo/groundShapes';
import { display } from '../../__mocks__/device/display';
import { gps } from '../../__mocks__/device/gps';
import { handover } from '../../__mocks__/device/handover';
import { mapLog } from '../../__mocks__/react-native-maps';
import { goOffline, open, restartApp } from '../support/app';
import { type Account, persona } from '../support/server';
import {
  longPressMap,
  panMapTo,
  pinLabels,
  pressMap,
  shownMap,
  walkTo,
} from './gestures';
import { bannerSays, openMap } from './openMap';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));

const [ground, threeParts] = demoGrounds;
const INSIDE = `Inside ${ground.name}`;
const OUTSIDE = 'Outside ground boundary';
const edge = indexBoundary(ground.boundary).locate(
  ground.inside,
).nearestEdgePoint;
const press = async (label: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(label));

let member: Account;
beforeAll(async () => {
  member = await persona('member');
});
beforeEach(() => {
  jest.clearAllMocks();
  gps.position = ground.inside;
});

test('acceptance check 4: leaving the ground changes the banner at the next fix', async () => {
  await openMap(member);
  await bannerSays('No ground chosen');
  await press('Choose a ground');
  fireEvent.press(await screen.findByText(ground.name));
  await bannerSays(INSIDE);
  await bannerSays('Boundary 761 m to the east');

  await walkTo(DEMO_OUTSIDE);
  expect(screen.getByText(OUTSIDE)).toBeOnTheScreen();
  await walkTo(ground.inside);
  expect(screen.getByText(INSIDE)).toBeOnTheScreen();
  await walkTo(DEMO_ENCLAVE);
  expect(screen.getByText(OUTSIDE)).toBeOnTheScreen();
});

test('each part of a ground is inside, and the land between them is not', async () => {
  gps.position = offsetPoint(ground.inside, 8600, -1600);
  await openMap(member, threeParts.id);
  await bannerSays(`Inside ${threeParts.name}`);
  await walkTo(offsetPoint(ground.inside, 7100, -1900));
  await bannerSays(OUTSIDE);
});

test('a crossing vibrates once, and jitter or a coarse fix never does', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  await openMap(member, ground.id);
  await bannerSays(INSIDE);
  for (const metres of [-8, 8, -8, 8]) {
    await walkTo({ ...offsetPoint(edge, metres, 0), accuracy: 15 });
    await bannerSays(metres < 0 ? INSIDE : OUTSIDE);
    await bannerSays('too close to be sure at ±15 m');
  }
  await walkTo({ ...DEMO_ENCLAVE, accuracy: 51 });
  await bannerSays('Low accuracy');
  expect(vibrate).not.toHaveBeenCalled();

  for (const metres of [60, 8, -8, 70])
    await walkTo({ ...offsetPoint(edge, metres, 0), accuracy: 15 });
  expect(vibrate).toHaveBeenCalledTimes(1);
  await walkTo({ ...ground.inside, accuracy: 50 });
  expect(vibrate).toHaveBeenCalledTimes(2);
});

describe('with no usable fix', () => {
  const isAndroid = Platform.OS === 'android';
  test.each([
    ['waiting', { position: null }, 'Finding your position', null],
    [
      'a stale fix',
      { position: { ...ground.inside, ageMs: 300_000 } },
      'Last fix 5 min ago',
      null,
    ],
    [
      'switched off',
      { switchedOn: false },
      'Location is switched off',
      isAndroid ? 'sendIntent' : 'openSettings',
    ],
    [
      'approximate location',
      { permission: 'approximate' },
      'Approximate location only',
      'openSettings',
    ],
    [
      'denied',
      { permission: 'undetermined', answer: 'denied' },
      'Location permission denied',
      'openSettings',
    ],
  ])(
    '%s gives no verdict and no dot, and a marker is placed by hand',
    async (_, phone, text, settings) => {
      Object.assign(gps, phone);
      await openMap(member, ground.id);
      await screen.findByLabelText(`${ground.name}. Choose a ground`);
      await bannerSays(text);
      expect(screen.queryByText(/^(Inside|Outside)/)).toBeNull();
      expect(pinLabels()).not.toContain('Your position');
      if (settings) {
        await press('Open settings');
        expect(Linking[settings]).toHaveBeenCalledTimes(1);
      }

      await press('Mark or report');
      await press('Mark here');
      await screen.findByText('Tap the map to set the position.');
      pressMap({ lat: 42.81, lon: -1.44 });
      await screen.findByText('42.81000, -1.44000');
    },
  );
});

test('a long press marks that place, and "Use my position" moves it to the member', async () => {
  await openMap(member, ground.id);
  longPressMap({ lat: 42.805, lon: -1.455 });
  await screen.findByText('42.80500, -1.45500');
  await walkTo(offsetPoint(ground.inside, 0, 111.2));
  expect(screen.getByText('42.80500, -1.45500')).toBeOnTheScreen();
  await press('Use my position');
  await screen.findByText('42.80100, -1.45000');
});

test('a coarse first fix in a form is flagged and sharpened, but a good one stays put', async () => {
  gps.position = { ...ground.inside, accuracy: 300 };
  await openMap(member, ground.id);
  await open('MarkerEditor');
  await screen.findByText(/^Low accuracy \(±300 m\)/);
  await walkTo({ ...offsetPoint(ground.inside, 0, 111.2), accuracy: 10 });
  await screen.findByText('42.80100, -1.45000');
  await walkTo({ ...offsetPoint(ground.inside, 0, 125), accuracy: 3 });
  expect(screen.getByText('42.80100, -1.45000')).toBeOnTheScreen();
});

test('the watcher and the wakeful screen last only while the map is in front', async () => {
  await openMap(member, ground.id);
  fireEvent.press(await screen.findByText('Keep screen on for alerts'));
  await waitFor(() =>
    expect([gps.watchers.size, display.awakeTags.size]).toEqual([1, 1]),
  );
  await open('Directory');
  await waitFor(() =>
    expect([gps.watchers.size, display.awakeTags.size]).toEqual([0, 0]),
  );
  await open('Map');
  await waitFor(() =>
    expect([gps.watchers.size, display.awakeTags.size]).toEqual([1, 1]),
  );
});

test('following moves the view with the dot at one zoom, until the member pans', async () => {
  await openMap(member, ground.id);
  await bannerSays(INSIDE);
  await press('Follow me');
  const { longitudeDelta } = mapLog.moves.at(-1)!.region;
  await walkTo(DEMO_ENCLAVE);
  const { region } = mapLog.moves.at(-1)!;
  expect(region.longitude).toBeCloseTo(DEMO_ENCLAVE.lon, 6);
  expect(region.longitudeDelta).toBeCloseTo(longitudeDelta, 8);

  panMapTo(ground.inside);
  const moves = mapLog.moves.length;
  await walkTo(DEMO_OUTSIDE);
  expect(mapLog.moves).toHaveLength(moves);
});

test('coordinates are copied as decimal degrees or UTM', async () => {
  await openMap(member, ground.id);
  fireEvent.press(await screen.findByText(INSIDE));
  await press('Copy coordinates');
  await waitFor(() => expect(handover.clipboard).toBe('42.80000, -1.45000'));
  await press('UTM');
  await screen.findByText('30T 626748 4739771');
  await press('Copy coordinates');
  await waitFor(() => expect(handover.clipboard).toBe('30T 626748 4739771'));
});

test('boundary, markers, dot and banner need no tiles and no signal', async () => {
  const owner = await persona('member');
  await owner.post('/markers', {
    type: 'feeder',
    name: 'Oak',
    ...offsetPoint(ground.inside, 300, 0),
  });
  await openMap(owner, ground.id);
  await screen.findByLabelText('Feeder: Oak');
  await bannerSays(INSIDE);
  await goOffline();
  await restartApp();
  await open('Map');

  await bannerSays(INSIDE);
  await waitFor(() =>
    expect(pinLabels().sort()).toEqual(['Feeder: Oak', 'Your position']),
  );
  await screen.findByText(/^Offline, last updated/);
  expect(screen.getByTestId('map-circle').props.radius).toBe(5);
  expect(screen.queryByTestId('map-tiles')).toBeNull();
  expect(screen.getAllByTestId('map-polygon')).toHaveLength(1);
});

test('pins are static images, and a fix draws none of them again', async () => {
  const owner = await persona('member');
  const { id } = await owner.post('/markers', {
    type: 'blind',
    name: 'Ridge',
    ...offsetPoint(ground.inside, 0, 900),
  });
  await openMap(owner, ground.id);
  await bannerSays(INSIDE);
  const { props, children } = await screen.findByLabelText('Blind: Ridge');
  expect(props.tracksViewChanges).toBe(false);
  expect([props.image !== undefined, children.length]).toEqual(
    Platform.OS === 'android' ? [true, 0] : [false, 1],
  );

  await press('Follow me');
  const before = new Map(mapLog.markerRenders);
  for (const metres of [20, 40, 60])
    await walkTo(offsetPoint(ground.inside, 0, metres));
  expect(mapLog.markerRenders.get(id)).toBe(before.get(id));
  expect(mapLog.markerRenders.get('dot')).toBeGreaterThanOrEqual(
    before.get('dot')! + 3,
  );
});

test('the ground is fitted only once the map has its size', async () => {
  mapLog.holdsLayout = true;
  await openMap(member, ground.id);
  await bannerSays(INSIDE);
  expect(shownMap().props.initialCamera).toBeDefined();
  expect(mapLog.moves).toEqual([]);

  await act(async () => mapLog.release());
  const { longitude, longitudeDelta } = mapLog.moves.at(-1)!.region;
  const lons = ringsOf(ground.boundary)[0].map(([lon]) => lon);
  expect(longitude - longitudeDelta / 2).toBeLessThan(Math.min(...lons));
  expect(longitude + longitudeDelta / 2).toBeGreaterThan(Math.max(...lons));
  expect(longitudeDelta).toBeLessThan(
    2 * (Math.max(...lons) - Math.min(...lons)),
  );
});

test('a hole has an outline of its own', async () => {
  await openMap(member, ground.id);
  await screen.findByTestId('map-polygon');
  const rings = ringsOf(ground.boundary).map((ring) =>
    ring.map(([longitude, latitude]) => ({ latitude, longitude })),
  );
  const outlined = screen
    .getAllByTestId('map-polyline')
    .map(({ props }) => props.coordinates);
  expect(rings).toHaveLength(2);
  expect(outlined).toEqual(expect.arrayContaining(rings));
});

test("only the platform's own basemaps are offered, and the choice is remembered", async () => {
  await openMap(member, ground.id);
  expect(shownMap().props.mapType).toBe(
    Platform.OS === 'ios' ? 'standard' : 'terrain',
  );
  await press('Layers and offline map');
  await screen.findByText(/has not installed a map of its own/);
  expect(
    screen
      .getAllByRole('radio')
      .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel),
  ).toEqual([Platform.OS === 'ios' ? 'Standard' : 'Topographic', 'Satellite']);
  await press('Satellite');
  await waitFor(() => expect(shownMap().props.mapType).toBe('satellite'));
  await restartApp();
  await open('Map');
  await waitFor(() => expect(shownMap().props.mapType).toBe('satellite'));
});
