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

async function walk(...metres: number[]) {
  for (const step of metres) {
    await pass(1_000);
    gps.moveTo(east(step));
  }
}

function setPhoneClock(byMs: number) {
  jest.setSystemTime(Date.now() + byMs);
  gps.phoneAheadMs += byMs;
}

describe.each([30_000, -30_000, 3_600_000, -3_600_000])(
  'on a phone whose clock is %d ms ahead',
  (aheadMs) => {
    beforeEach(() => setPhoneClock(aheadMs));

    test('the second fix is live, and expires 30 s after it arrived', async () => {
      await listen();
      await walk(0, 20);
      gps.loseSignal();
      expect(currentLocation().fix).toMatchObject({
        ...east(20),
        at: Date.now(),
      });
      await pass(29_000);
      expect(currentLocation().state).toBe('live');
      await pass(1_000);
      expect(currentLocation().state).toBe('stale');
    });

    test.each([15_000, 300_000])(
      'a fix remembered from %d ms ago is never live, however often it is repeated',
      async (ageMs) => {
        gps.position = { ...HERE, takenAt: gps.now() - ageMs };
        const states = new Set();
        await listen(jest.fn(() => states.add(currentLocation().state)));
        await pass(120_000);
        expect([...states]).toContain('waiting');
        expect([...states]).not.toContain('live');
      },
    );

    test('a burst of remembered fixes is not live', async () => {
      await listen();
      for (const ageMs of [302_000, 301_000, 300_000])
        gps.moveTo({ ...HERE, ageMs });
      expect(currentLocation().fix).toBeNull();
    });

    test('a fix that freezes expires, though it keeps arriving', async () => {
      await listen();
      await walk(0, 20);
      const frozen = { ...east(20), takenAt: gps.now() };
      for (let second = 0; second < 30; second++) {
        gps.moveTo(frozen);
        await pass(1_000);
      }
      expect(currentLocation().state).toBe('stale');
    });

    test('a fix remembered from the time in the pocket has its true age', async () => {
      await listen();
      await walk(0, 20);
      appState.change('background');
      await pass(600_000);
      gps.position = { ...east(900), ageMs: 120_000 };
      appState.change('active');
      await pass(0);
      expect(currentLocation()).toMatchObject({
        state: 'stale',
        lastFix: { ...east(900), at: Date.now() - 120_000 },
      });
    });

    test('putting the clock right voids the last fix, and costs two more', async () => {
      await listen();
      await walk(0, 20);
      gps.loseSignal();
      setPhoneClock(-aheadMs);
      await pass(1_000);
      expect(currentLocation().fix).toBeNull();
      await walk(40, 60);
      expect(currentLocation().fix).toMatchObject(east(60));
    });
  },
);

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
