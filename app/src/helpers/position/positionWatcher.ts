import {
  type Fix,
  FIX_DELAY_MS,
  FixClock,
  hasLowAccuracy,
  isStale,
  isUpdateDue,
} from '@hunting/core/position';
import { isInForeground, watchForeground } from '../foreground';
import {
  askForLocation,
  type LocationAccess,
  readLocationAccess,
} from './locationAccess';
import { watchFixes } from './positionSource';

export type LocationState =
  | Exclude<LocationAccess, 'granted'>
  | 'checking'
  | 'waiting'
  | 'stale'
  | 'live';

export interface LocationReading {
  state: LocationState;
  /** The position now. Null in every state but `live`. */
  fix: Fix | null;
  /** The newest fix, however old, for as long as the app may know it. */
  lastFix: Fix | null;
}

const TICK_MS = 1_000;
/** Android's quick settings switch location off without leaving the app. */
const ACCESS_CHECK_TICKS = 5;
/** A watcher can die without an error, and a browser says nothing while it stands still. */
const SILENCE_TICKS = 12;

const listeners = new Set<() => void>();
let stopWatchingForeground: (() => void) | undefined;
let ticker: ReturnType<typeof setInterval> | undefined;
let watch: Promise<(() => void) | undefined> | undefined;
let ticks = 0;
let silentTicks = 0;
let access: LocationAccess | 'checking' = 'checking';
let clock = new FixClock();
let newest: Fix | null = null;
let reading: LocationReading = { state: 'checking', fix: null, lastFix: null };

function nextReading(now: number): LocationReading {
  if (access !== 'granted') return { state: access, fix: null, lastFix: null };
  if (!newest) return { state: 'waiting', fix: null, lastFix: null };
  if (isStale(newest, now))
    return { state: 'stale', fix: null, lastFix: newest };
  const shown = reading.fix;
  const keepsShown =
    shown &&
    shown.at <= now &&
    !isUpdateDue(shown, newest, now) &&
    hasLowAccuracy(shown) === hasLowAccuracy(newest);
  const fix = keepsShown ? shown : newest;
  return { state: 'live', fix, lastFix: fix };
}

function publish(): void {
  const now = Date.now();
  // The phone's clock was set back, so the fix's age is lost.
  if (newest && newest.at > now + FIX_DELAY_MS) newest = null;
  const next = nextReading(now);
  if (next.state === reading.state && next.lastFix === reading.lastFix) return;
  reading = next;
  for (const listener of listeners) listener();
}

function receive(fix: Fix): void {
  if (!ticker) return;
  silentTicks = 0;
  const now = Date.now();
  const at = clock.timeOf(fix.at, now);
  // A new watcher may begin with a remembered fix.
  if (at !== null && (!newest || at >= newest.at || newest.at > now))
    newest = { ...fix, at };
  publish();
}

function endWatch(ending: typeof watch): void {
  void ending?.then((stop) => stop?.());
  if (watch === ending) watch = undefined;
}

/** The old watcher ends only once the new one runs, so the receiver keeps its satellites. */
function renewWatch(): void {
  const old = watch;
  const renewed: typeof watch = watchFixes(receive, () =>
    endWatch(renewed),
  ).catch(() => {
    endWatch(renewed);
    return undefined;
  });
  watch = renewed;
  silentTicks = 0;
  if (old) void renewed.then(() => endWatch(old));
}

async function checkAccess(read = readLocationAccess): Promise<void> {
  const found = await read().catch((): LocationAccess => 'off');
  if (!ticker) return;
  access = found;
  if (access !== 'granted') {
    newest = null;
    endWatch(watch);
  } else if (!watch) {
    renewWatch();
  }
  publish();
}

function tick(): void {
  ticks += 1;
  silentTicks += 1;
  if (watch && silentTicks >= SILENCE_TICKS) renewWatch();
  const hasFailed = access === 'granted' && !watch;
  if (hasFailed || ticks % ACCESS_CHECK_TICKS === 0) void checkAccess();
  publish();
}

function setRunning(shouldRun: boolean): void {
  if (shouldRun) {
    ticker ??= setInterval(tick, TICK_MS);
    publish();
    void checkAccess();
  } else {
    clearInterval(ticker);
    ticker = undefined;
    endWatch(watch);
  }
}

/** One watcher serves every listener. It runs only while there is one and the app is in front. */
export function subscribeToLocation(listener: () => void): () => void {
  listeners.add(listener);
  if (!stopWatchingForeground) {
    stopWatchingForeground = watchForeground(setRunning);
    setRunning(isInForeground());
  }
  return () => {
    listeners.delete(listener);
    // When one screen hands over to the next, the watcher runs on.
    void Promise.resolve().then(() => {
      if (listeners.size > 0) return;
      stopWatchingForeground?.();
      stopWatchingForeground = undefined;
      setRunning(false);
      access = 'checking';
      clock = new FixClock();
      newest = null;
      publish();
    });
  };
}

export function currentLocation(): LocationReading {
  return reading;
}

export function requestLocation(): Promise<void> {
  return checkAccess(askForLocation);
}
