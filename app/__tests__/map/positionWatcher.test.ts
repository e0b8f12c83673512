import { offsetPoint } from '@hunting/core/geometry';
import { Platform } from 'react-native';
import { appState } from '../../__mocks__/device/appState';
import { gps } from '../../__mocks__/device/gps';
import {
  currentLocation,
  requestLocation,
  subscribeToLocation,
} from '../../src/helpers/position/positionWatcher';

const HERE = { lat: 42.8, lon: -1.45 };
const east = (metres: number) => offsetPoint(HERE, metres, 0);
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

let stops: (() => void)[] = [];
async function listen(listener = jest.fn()) {
  stops.push(subscribeToLocation(listener));
  await pass(0);
  return listener;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  stops.forEach((stop) => stop());
  stops = [];
  await pass(0);
  jest.useRealTimers();
});

test('a fix expires after 30 s, and a remembered one is never current', async () => {
  gps.position = { ...HERE, ageMs: 600_000 };
  await listen();
  expect(currentLocation()).toMatchObject({
    state: 'stale',
    fix: null,
    lastFix: HERE,
  });

  gps.moveTo(east(50));
  gps.loseSignal();
  await pass(29_000);
  expect(currentLocation().state).toBe('live');
  await pass(1_000);
  expect(currentLocation()).toMatchObject({
    state: 'stale',
    fix: null,
    lastFix: east(50),
  });
});

test('a remembered fix does not replace a newer one', async () => {
  await listen();
  gps.moveTo(HERE);
  gps.moveTo({ ...east(900), ageMs: 20_000 });
  expect(currentLocation().fix).toMatchObject(HERE);
});

test('asks for every fix and for no settings dialog', async () => {
  await listen();
  expect([...gps.watchers].map(({ options }) => options)).toEqual([
    {
      accuracy: 5,
      timeInterval: 1_000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
  ]);
});

test('shows a fix after 5 s or 10 m, whichever comes first', async () => {
  const listener = await listen();
  gps.moveTo(HERE);
  listener.mockClear();
  for (const metres of [1, 2, 3, 4]) {
    await pass(1_000);
    gps.moveTo(east(metres));
  }
  expect(listener).not.toHaveBeenCalled();
  await pass(1_000);
  expect(currentLocation().fix).toMatchObject(east(4));
  gps.moveTo(east(15));
  expect(currentLocation().fix).toMatchObject(east(15));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('screens share one watcher, which waits without hanging and ends with the last', async () => {
  await listen();
  await listen();
  await pass(60_000);
  expect(gps.watchers.size).toBe(1);
  expect(currentLocation().state).toBe('waiting');
  stops.pop()!();
  await pass(0);
  expect(gps.watchers.size).toBe(1);
  stops.pop()!();
  await pass(0);
  expect(gps.watchers.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('a watcher that has died is replaced before its fix expires', async () => {
  await listen();
  gps.moveTo(HERE);
  gps.fail();
  gps.position = east(80);
  await pass(Platform.OS === 'ios' ? 1_000 : 12_000);
  expect(gps.watchers.size).toBe(1);
  expect(currentLocation().fix).toMatchObject(east(80));
});

test('nothing runs in the background, and coming back only checks', async () => {
  gps.permission = 'undetermined';
  await listen();
  expect(currentLocation().state).toBe('not_asked');
  await requestLocation();
  await pass(0);
  expect([gps.asked, gps.watchers.size]).toEqual([1, 1]);

  appState.change('background');
  await pass(60_000);
  expect(gps.watchers.size).toBe(0);
  gps.permission = 'denied';
  appState.change('active');
  await pass(60_000);
  expect(currentLocation()).toEqual({
    state: 'denied',
    fix: null,
    lastFix: null,
  });
  expect([gps.asked, gps.watchers.size]).toEqual([1, 0]);
});

test('switching location off and on is noticed without leaving the app', async () => {
  gps.position = HERE;
  await listen();
  gps.switchedOn = false;
  await pass(5_000);
  expect(currentLocation()).toEqual({ state: 'off', fix: null, lastFix: null });
  gps.switchedOn = true;
  await pass(5_000);
  expect(currentLocation().state).toBe('live');
});

test.each([0, -1, null])(
  'an accuracy of %s counts as unknown',
  async (accuracy) => {
    await listen();
    gps.moveTo({ ...HERE, accuracy });
    expect(currentLocation().fix!.accuracy).toBeNull();
  },
);
