import { addDays, dayIn } from '@hunting/core/dates';
import { offsetPoint, toPosition } from '@hunting/core/geometry';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { PixelRatio, Platform, Vibration } from 'react-native';
import { createPersona, staffOf } from '../../../testing/client';
import { geoJsonFile, polygon } from '../../../testing/mapFixtures';
import { positionsIn } from '../../../testing/positionLeaks';
import { applyRegister, stageRegister } from '../../../testing/register';
import { startStandIn } from '../../../testing/standIn';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { refreshChanges } from '../../src/api/storage/changes';
import { bannerColors } from '../../src/theme/mapColors';
import { tap } from '../grounds/steps';
import { panMapTo, pressMap, walkTo } from '../map/gestures';
import { bannerSays, openMap } from '../map/openMap';
import { goOffline, goOnline, open, restartApp } from '../support/app';
import { answer, press } from '../support/forms';

// West Wood and East Wood are squares of 2 km that share the line `east = 1000`. Bare Hill is far off.
const at = (east: number, north: number) =>
  offsetPoint({ lat: 41, lon: -3 }, east, north);
const path = (...corners: number[][]) =>
  corners.map(([east, north]) => toPosition(at(east, north)));
const squareAt = (east: number, north: number, half: number) =>
  polygon(
    path(
      ...[
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, -1],
      ].map(([x, y]) => [east + x * half, north + y * half]),
    ),
  );
const houseAt = (name: string, east: number, north: number, terms = {}) => ({
  name,
  kind: 'safety',
  buffer_m: 100,
  geometry: { type: 'Point', coordinates: toPosition(at(east, north)) },
  ...terms,
});

let server, staff, member, today;
const ids: Record<string, string> = {};
beforeAll(async () => {
  server = await startStandIn();
  staff = await staffOf(server.url);
  today = dayIn((await staff.get('/federation')).time_zone);
  const grounds = [
    ['West Wood', 0],
    ['East Wood', 2000],
    ['Bare Hill', 30_000],
  ] as const;
  const file = geoJsonFile(
    grounds.map(([name, east]) => [
      { code: name, name },
      squareAt(east, 0, 1000),
    ]),
  );
  await applyRegister(staff, await stageRegister(staff, file));
  for (const { id, name } of await staff.list('/staff/grounds')) ids[name] = id;
  for (const zone of [
    {
      name: 'Road NA-150',
      kind: 'safety',
      buffer_m: 50,
      note: 'No shooting across it.',
      valid_from: '2020-03-01',
      valid_to: '2099-02-28',
      geometry: {
        type: 'LineString',
        coordinates: path([-1500, 600], [2500, 600]),
      },
    },
    {
      name: 'Heron reserve',
      kind: 'no_hunting',
      geometry: squareAt(-600, -600, 150),
    },
    { name: 'Southern zone', kind: 'season', geometry: squareAt(0, 0, 800) },
    houseAt('Last year’s fair', 0, 0, { valid_to: addDays(today, -2) }),
    houseAt('Next month’s fair', 0, 0, { valid_from: addDays(today, 30) }),
  ])
    await staff.post('/staff/zones', zone);
});
afterAll(() => server.stop());
beforeEach(async () => {
  jest.clearAllMocks();
  network.apiUrl = server.url;
  gps.position = at(0, 0);
  member = await createPersona(server.url, 'member');
});

const bannerIs = (tone: keyof typeof bannerColors) =>
  waitFor(() =>
    expect(screen.getByTestId('banner')).toHaveStyle({
      backgroundColor: bannerColors[tone].fill,
    }),
  );
const bannerLines = () =>
  within(screen.getByTestId('banner'))
    .getAllByText(/\w\w/)
    .map(({ props }) => props.children);
const fetches = () =>
  network.requests.filter(({ path }) => path.endsWith('/surroundings'));
const storedCopies = () =>
  [...disk.files.keys()].filter((uri) => uri.includes('/surroundings/'));

async function openWestWood() {
  await openMap(member, ids['West Wood']);
  await bannerIs('inside');
  await waitFor(() => expect(storedCopies()).toHaveLength(1));
}

test('with no signal the banner tells of a zone that is near, too close to call or entered, and vibrates once', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  await openWestWood();
  await goOffline();
  await restartApp();
  await open('Map');
  await bannerIs('inside');

  await walkTo(at(0, 430));
  expect(bannerLines()).toEqual([
    'Inside West Wood',
    'Safety zone 120 m away: Road NA-150',
    'Boundary 570 m to the north',
  ]);
  await bannerIs('inside');
  await walkTo({ ...at(0, 540), accuracy: 15 });
  expect(bannerLines().slice(1)).toEqual([
    'Safety zone 10 m away: Road NA-150',
    'Too close to be sure at ±15 m',
  ]);
  await bannerIs('caution');
  await walkTo({ ...at(0, 558), accuracy: 15 });
  await bannerIs('zone');
  await walkTo({ ...at(0, 600), accuracy: 80 });
  expect(bannerLines()).toEqual([
    'Low accuracy',
    'Safety zone here or near: Road NA-150',
    '±80 m',
  ]);
  expect(vibrate).not.toHaveBeenCalled();

  for (const north of [580, 545, 590])
    await walkTo({ ...at(0, north), accuracy: 15 });
  expect(bannerLines().slice(0, 2)).toEqual([
    'Inside West Wood',
    'Safety zone: Road NA-150',
  ]);
  expect(vibrate).toHaveBeenCalledTimes(1);
  await walkTo(at(-600, -600));
  await bannerSays('No-hunting zone: Heron reserve');
  expect(vibrate).toHaveBeenCalledTimes(2);
  expect(
    positionsIn(
      network.requests.map(({ url }) => url),
      [at(0, 0)],
    ),
  ).toEqual([]);
});

test('one tap chooses the ground that the hunter is in, with no signal and without losing the zones', async () => {
  await openWestWood();
  await goOffline();
  await walkTo(at(1500, 600));
  expect(bannerLines()).toEqual([
    'Outside ground boundary',
    'In East Wood',
    'Safety zone: Road NA-150',
    'Choose',
  ]);
  await tap('Choose East Wood');
  await bannerSays('Inside East Wood');
  await restartApp();
  await open('Map');
  await bannerSays('Safety zone: Road NA-150');
  await walkTo(at(1500, 0));
  await bannerIs('inside');

  await walkTo(at(2900, 0));
  await bannerSays('Zones are not known this far out');
  await bannerIs('caution');
  await goOnline();
  await bannerIs('inside');
});

test('the banner is not green before the zones have come, nor when they cannot', async () => {
  let refuse;
  const refusal = new Promise<'lose_request'>(
    (resolve) => (refuse = () => resolve('lose_request')),
  );
  network.intercept = ({ path }) =>
    path.endsWith('/surroundings') ? refusal : undefined;
  await openMap(member, ids['West Wood']);
  await bannerSays('Inside West Wood');
  await waitFor(() => expect(fetches()).not.toEqual([]));
  expect(bannerLines()[1]).toBe('Checking the zones…');
  await bannerIs('plain');
  refuse();
  await bannerSays('Zones are not on this phone');
  await bannerIs('caution');

  await tap('Ready for the field');
  await screen.findByLabelText(
    'Neighbours and zones: Needs attention. Not on this phone',
  );
  network.intercept = null;
  await tap('Get everything ready');
  await screen.findByLabelText(
    'Neighbours and zones: Ready. 1 neighbour and 5 zones on this phone',
  );
  await tap('Close');
  await bannerIs('inside');

  storedCopies().forEach((uri) => disk.files.delete(uri));
  await tap('Ready for the field');
  await screen.findByLabelText(/^Neighbours and zones: Needs attention/);
});

test('a change by staff comes with the one refresh, and a copy that lacks it says so', async () => {
  gps.position = at(30_000, 0);
  await openMap(member, ids['Bare Hill']);
  await bannerSays('Staff have published no zones here');
  const before = fetches().length;
  await staff.post('/staff/zones', houseAt('Far away', 60_000, 0));
  await act(() => refreshChanges());
  await restartApp();
  await open('Map');
  await bannerIs('inside');
  expect(fetches()).toHaveLength(before);

  network.intercept = ({ path }) =>
    path.endsWith('/surroundings') ? 'lose_request' : undefined;
  const { id } = await staff.post(
    '/staff/zones',
    houseAt('New farm', 30_000, 0, { valid_from: today }),
  );
  await act(() => refreshChanges());
  await bannerSays('The zones here are out of date');
  await bannerIs('caution');
  network.intercept = null;
  await goOffline();
  await goOnline();
  await bannerSays('Safety zone: New farm');
  await staff.send('DELETE', `/staff/zones/${id}`);
  await act(() => refreshChanges());
  await bannerIs('inside');
});

test('a copy that has not been checked for a week says so', async () => {
  await openWestWood();
  await goOffline();
  const now = Date.now;
  await restartApp(() =>
    jest.spyOn(Date, 'now').mockImplementation(() => now() + 8 * 86_400_000),
  );
  try {
    await open('Map');
    await bannerSays(/Zones last checked \d+ \w+ \d{4}/);
    await bannerIs('caution');
  } finally {
    jest.mocked(Date.now).mockRestore();
  }
});

test("a member's own zone counts", async () => {
  await member.post('/zones', houseAt('Beehives', 0, -300));
  await openWestWood();
  await walkTo(at(0, -300));
  await bannerSays('Safety zone: Beehives');
  pressMap(at(0, -300));
  await screen.findByText('Your own zone');
});

test('a hazard is named and is not green, a disease zone is named, and a long name gets both rows', async () => {
  const farm = 'The farmhouse and barns of the upper valley';
  for (const zone of [
    houseAt('Mine shaft', 300, -300, { kind: 'hazard' }),
    houseAt('Swine fever', -600, 100, { kind: 'disease' }),
    houseAt(farm, 600, 200),
  ])
    await member.post('/zones', zone);
  await openWestWood();
  await walkTo(at(300, -150));
  await bannerSays('Hazard 50 m away: Mine shaft');
  await bannerIs('inside');
  await walkTo(at(300, -300));
  await bannerSays('Hazard: Mine shaft');
  await bannerIs('caution');
  await walkTo(at(-600, 100));
  await bannerSays('Disease zone: Swine fever');
  await walkTo(at(600, 200));
  expect(bannerLines()).toEqual(['Inside West Wood', `Safety zone: ${farm}`]);
});

test('zones and neighbours are drawn where they are in view, once, and a tap tells of a zone', async () => {
  await openWestWood();
  panMapTo(at(600, 0), 0.04);
  await screen.findByText('East Wood', { includeHiddenElements: true });
  screen.getAllByTestId('map-outline-neighbour');
  screen.getByTestId('map-fill-no_hunting');
  expect(screen.queryByTestId('map-fill-season')).toBeNull();
  const road = () => screen.getAllByTestId('map-outline-safety')[0].props;
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  expect(road()).toMatchObject({
    lineDashPattern: [8 * scale, 4 * scale],
    lineCap: 'butt',
  });

  const { coordinates } = road();
  for (const north of [20, 40, 60]) await walkTo(at(0, north));
  panMapTo(at(600, 60), 0.04);
  await walkTo(at(0, 80));
  expect(road().coordinates).toBe(coordinates);

  pressMap(at(0, 0));
  expect(screen.queryByText('Southern zone')).toBeNull();
  pressMap(at(0, 640));
  for (const text of [
    'Road NA-150',
    'No shooting across it.',
    '50 m on each side',
    '1 Mar 2020 to 28 Feb 2099',
  ])
    await screen.findByText(text);
  await tap('Close');

  await tap('Layers and offline map');
  fireEvent.press(await screen.findByLabelText('Show season zones'));
  await screen.findByTestId('map-fill-season', { includeHiddenElements: true });
  await tap('Close');
  panMapTo(at(-600, -600), 0.006);
  await waitFor(() =>
    expect(screen.queryByTestId('map-fill-safety')).toBeNull(),
  );
  screen.getByTestId('map-fill-no_hunting');
  expect(screen.queryByTestId('map-outline-neighbour')).toBeNull();
});

test('signing out erases the surroundings', async () => {
  await openWestWood();
  await open('Profile');
  await press('Sign out');
  await answer('Sign out?', 'Sign out');
  await waitFor(() => expect(storedCopies()).toEqual([]));
});
