import { type Readable, Transform } from 'node:stream';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { pipedThrough } from '../../files/pipedThrough';
import { WaitingLine } from '../../WaitingLine';
import { STALL_MS } from './cutIfStalled';

const pieces = new WaitingLine({
  atOnce: 1,
  mostWaiting: Infinity,
  longestWaitMs: STALL_MS,
});

/**
 * All downloads together send one piece in each turn of the event loop. Hundreds at once would
 * make each turn long, and a new connection or an embedded query needs a turn of its own.
 * A first piece does not wait, since it is all of a thumbnail.
 */
export function paced(content: Readable): Readable {
  let isFirst = true;
  const inTurn = new Transform({
    transform(piece: Buffer, _encoding, done) {
      if (isFirst) {
        isFirst = false;
        done(null, piece);
      } else pieces.run(nextLoopTurn).then(() => done(null, piece), done);
    },
  });
  return pipedThrough(content, inTurn);
}
