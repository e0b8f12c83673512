import type { Server } from 'node:http';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';

const LONGEST_PAUSE_MS = 200;

/**
 * Node.js accepts one connection in each turn of its event loop. With a query in every turn, a
 * crowd would wait in the system's backlog, where nobody can be put first or turned away. Await
 * what this gives before a query: it is pending for as long as connections keep coming in.
 */
export function acceptFirst(server: Server): () => Promise<void> | undefined {
  let arrived = false;
  let pause: Promise<void> | undefined;

  async function untilQuiet(): Promise<void> {
    const deadline = performance.now() + LONGEST_PAUSE_MS;
    await nextLoopTurn();
    while (arrived && performance.now() < deadline) {
      arrived = false;
      await nextLoopTurn();
    }
    pause = undefined;
  }

  server.on('connection', () => {
    arrived = true;
    pause ??= untilQuiet();
  });
  return () => pause;
}
