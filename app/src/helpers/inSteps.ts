import type { Steps } from '@hunting/core/land';
import { letScreenDraw } from './letScreenDraw';

const STEP_MS = 12;

export function inSteps<Result>(steps: Steps<Result>): Promise<Result>;
/** Gives nothing if `signal` is aborted first. */
export function inSteps<Result>(
  steps: Steps<Result>,
  signal: AbortSignal,
): Promise<Result | undefined>;
/** Works for about a frame at a time. */
export async function inSteps<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result | undefined> {
  let startedAt = performance.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - startedAt < STEP_MS) continue;
    await letScreenDraw();
    startedAt = performance.now();
  }
  return undefined;
}
