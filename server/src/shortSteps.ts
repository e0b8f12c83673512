import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { WaitingLine } from './WaitingLine';

const STEP_MS = 1;

const steps = new WaitingLine({
  atOnce: 1,
  mostWaiting: 200,
  longestWaitMs: 15_000,
});

/**
 * Paces a long computation, which awaits what this gives as often as it can. All of them together
 * take one short step in each turn of the event loop. The one that has taken fewest goes first,
 * and the one that has taken most is the first to be refused.
 */
export function shortSteps(signal?: AbortSignal): () => Promise<void> {
  let taken = 0;
  let since = performance.now();
  return async () => {
    if (performance.now() - since < STEP_MS) return;
    taken += 1;
    const rank = Math.floor(Math.log2(taken));
    await steps.run(nextLoopTurn, { rank, signal });
    since = performance.now();
  };
}
