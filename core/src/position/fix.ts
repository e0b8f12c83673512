import { distanceMetres, type Point } from '../geometry';

/** One reading of the phone's position. */
export interface Fix extends Point {
  /** Radius in metres, or null when the device does not say. */
  accuracy: number | null;
  /** Milliseconds since 1970: on the receiver's clock as it arrives, and on the phone's after `FixClock`. */
  at: number;
}

const UPDATE_EVERY_MS = 5_000;
const UPDATE_EVERY_METRES = 10;
const STALE_AFTER_MS = 30_000;
const LOW_ACCURACY_METRES = 50;

export function isStale({ at }: Pick<Fix, 'at'>, now: number): boolean {
  return now - at >= STALE_AFTER_MS;
}

export function hasLowAccuracy({ accuracy }: Fix): boolean {
  return accuracy === null || accuracy > LOW_ACCURACY_METRES;
}

/** "Every 5 s or 10 m", which neither platform's own options can express. */
export function isUpdateDue(shown: Fix, newest: Fix, now: number): boolean {
  return (
    now - shown.at >= UPDATE_EVERY_MS ||
    distanceMetres(shown, newest) >= UPDATE_EVERY_METRES
  );
}
