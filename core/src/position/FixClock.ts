import { isStale } from './fix';

/** How late a fresh fix may reach the app. */
export const FIX_DELAY_MS = 5_000;
/** Remembered fixes can come in a burst, so only those that arrive this far apart are compared. */
const SHORTEST_GAP_MS = 500;
const PACE_TOLERANCE_MS = 2_000;

interface Arrival {
  stamp: number;
  now: number;
}

/**
 * Puts the receiver's time stamps on the phone's clock, which may be wrong either way. Stamps that
 * advance in step with their arrival are fresh, and so tell how far the two clocks are apart.
 */
export class FixClock {
  private phoneAheadMs = 0;
  private earlier: Arrival | null = null;
  private last: { stamp: number; at: number | null } | null = null;

  /** When a fix that arrives `now` was taken, or null if it is neither plainly fresh nor plainly old. */
  timeOf(stamp: number, now: number): number | null {
    // A frozen fix is judged once, or a slow clock would catch up with it.
    if (stamp !== this.last?.stamp) {
      this.learnFrom({ stamp, now });
      const at = stamp + this.phoneAheadMs;
      const isPlain =
        Math.abs(now - at) <= FIX_DELAY_MS || isStale({ at }, now);
      this.last = { stamp, at: isPlain ? Math.min(at, now) : null };
    }
    return this.last.at;
  }

  private learnFrom(arrival: Arrival): void {
    if (this.earlier) {
      const gap = arrival.now - this.earlier.now;
      const advance = arrival.stamp - this.earlier.stamp;
      if (Math.abs(gap) < SHORTEST_GAP_MS) return;
      if (advance > 0 && Math.abs(advance - gap) <= PACE_TOLERANCE_MS)
        this.phoneAheadMs = arrival.now - arrival.stamp;
    }
    this.earlier = arrival;
  }
}
