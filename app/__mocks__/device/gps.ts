export type Permission = 'undetermined' | 'granted' | 'denied' | 'approximate';

export interface Reading {
  lat: number;
  lon: number;
  accuracy?: number | null;
  /** How long ago the fix was taken. */
  ageMs?: number;
  /** On the receiver's clock. A frozen fix keeps it at every delivery. */
  takenAt?: number;
}

export interface Watcher {
  options: Record<string, unknown>;
  deliver: (reading: Reading) => void;
  fail: () => void;
}

/** The phone's location, under the fake of expo-location. Wrap `moveTo` in `act`. */
class Gps {
  permission: Permission = 'granted';
  /** What the user answers when asked. */
  answer: Permission = 'granted';
  switchedOn = true;
  /** Given to each new watcher at once. Null while there is no fix. */
  position: Reading | null = null;
  /** How often the app has asked for permission. */
  asked = 0;
  /** How far the phone's clock, which is `Date`, is ahead of the receiver's. */
  phoneAheadMs = 0;
  readonly watchers = new Set<Watcher>();

  /** The time on the receiver's own clock. */
  now(): number {
    return Date.now() - this.phoneAheadMs;
  }

  moveTo(reading: Reading): void {
    this.position = reading;
    if (this.switchedOn)
      [...this.watchers].forEach(({ deliver }) => deliver(reading));
  }

  loseSignal(): void {
    this.position = null;
  }

  /** An error that ends every watcher. Only iOS tells the app. */
  fail(): void {
    [...this.watchers].forEach(({ fail }) => fail());
  }

  reset(): void {
    this.permission = 'granted';
    this.answer = 'granted';
    this.switchedOn = true;
    this.position = null;
    this.asked = 0;
    this.phoneAheadMs = 0;
    this.watchers.clear();
  }
}

export const gps = new Gps();

beforeEach(() => gps.reset());
