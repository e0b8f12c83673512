import type { Upload } from '../../reducers/uploads/types';

export const MOST_RETRIES = 5;
export const LONGEST_WAIT_MS = 60 * 60_000;

const FIRST_BACKOFF_MS = 2_000;
/** The phone may be wrong about being offline, so the queue still tries now and then. */
const OFFLINE_PROBE_MS = 30_000;

/** Doubles each time, with jitter so that phones leaving one valley do not call together. */
function backoffMs(attempts: number): number {
  return FIRST_BACKOFF_MS * 2 ** (attempts - 1) * (0.75 + Math.random() / 2);
}

/** When each upload may next be tried. A restart forgets all but the server's Retry-After. */
export class Pacing {
  private linkAt = 0;
  private readonly uploadAt = new Map<string, number>();

  reset(): void {
    this.linkAt = 0;
    this.uploadAt.clear();
  }

  pauseWhileOffline(): void {
    this.linkAt = Date.now() + OFFLINE_PROBE_MS;
  }

  /** With no answer at all, the other uploads would fare no better. */
  backOff(upload: Upload, attempts: number, wholeLink: boolean): void {
    const at = Date.now() + backoffMs(attempts);
    if (wholeLink) this.linkAt = at;
    this.uploadAt.set(upload.id, at);
  }

  waitMs(upload: Upload): number {
    const at = Math.max(this.linkAt, this.uploadAt.get(upload.id) ?? 0);
    return Math.max(remaining(at), remaining(upload.overLimitUntil ?? 0));
  }
}

/** A wait longer than any that we set means that the clock was put back. */
function remaining(at: number): number {
  const wait = at - Date.now();
  return wait > 0 && wait <= LONGEST_WAIT_MS ? wait : 0;
}

export function retryAfterMs(uploads: Upload[]): number {
  return uploads.reduce(
    (longest, { holdUntil = 0 }) => Math.max(longest, remaining(holdUntil)),
    0,
  );
}
