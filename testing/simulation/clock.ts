/** Time as a simulated phone sees it. */
export interface Clock {
  now(): number;
  setTimeout(run: () => void, ms?: number): unknown;
  clearTimeout(timer: unknown): void;
}

/** Stands still until it is advanced, so that a run depends on its seed alone. */
export class SteppedClock implements Clock {
  private time = Date.now();
  private readonly timers = new Set<{ at: number; run: () => void }>();

  now(): number {
    return this.time;
  }

  setTimeout(run: () => void, ms = 0): unknown {
    const timer = { at: this.time + ms, run };
    this.timers.add(timer);
    return timer;
  }

  clearTimeout(timer: unknown): void {
    this.timers.delete(timer as never);
  }

  advance(ms: number): void {
    this.time += ms;
    for (const timer of [...this.timers].sort((a, b) => a.at - b.at)) {
      if (timer.at <= this.time && this.timers.delete(timer)) timer.run();
    }
  }
}

export function fastClock(speed: number): Clock {
  const start = Date.now();
  return {
    now: () => start + (Date.now() - start) * speed,
    setTimeout: (run, ms = 0) => setTimeout(run, ms / speed).unref(),
    clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  };
}
