import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { paced } from '../../src/http/overload/paced';

const PIECES = ['a', 'b', 'c', 'd'].map((letter) => Buffer.from(letter));

test('many downloads come whole, and share one piece in each turn', async () => {
  let turns = 0;
  let counting = setImmediate(function count() {
    turns += 1;
    counting = setImmediate(count);
  });
  const bodies = await Promise.all(
    Array.from({ length: 50 }, () => buffer(paced(Readable.from(PIECES)))),
  );
  clearImmediate(counting);
  expect(bodies.map(String)).toEqual(Array(50).fill('abcd'));
  expect(turns).toBeGreaterThanOrEqual(50 * (PIECES.length - 1));
});

test('a download that is given up lets go of its file', async () => {
  const file = new Readable({ read: () => file.push('piece') });
  const closed = new Promise((resolve) => file.on('close', resolve));
  paced(file).destroy();
  await closed;
  expect(file.destroyed).toBe(true);
});
