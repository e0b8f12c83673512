import { rm } from 'node:fs/promises';
import { MEGABYTE } from '@hunting/core/limits';
import { newSpoolPath } from '../files/spool';
import { type Ticket, WaitingLine } from '../WaitingLine';

const LARGE_BYTES = 16 * MEGABYTE;

// These bound the disk that bodies take. Two lines, so that large files cannot keep photos out.
const noWait = { mostWaiting: 0, longestWaitMs: 0 };
const ordinary = new WaitingLine({ ...noWait, atOnce: 500, mostEach: 10 });
const large = new WaitingLine({ ...noWait, atOnce: 20, mostEach: 3 });

/**
 * Lends `use` a path at which a body of at most `bytes` can wait for its turn, out of memory.
 * With no room it refuses as busy at once, before the client has sent the body.
 */
export function withSpool<T>(
  bytes: number,
  ticket: Ticket,
  use: (path: string) => Promise<T>,
): Promise<T> {
  return (bytes > LARGE_BYTES ? large : ordinary).run(() => {
    const path = newSpoolPath();
    return use(path).finally(() => rm(path, { force: true }));
  }, ticket);
}
