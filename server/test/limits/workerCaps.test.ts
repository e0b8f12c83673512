import { execFileSync } from 'node:child_process';
import { open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { registerOfSquares } from '../../../testing/manyRecords';
import { runInWorker } from '../../src/workerPool';
import { serverForFile } from '../support/testServer';
import { zipOfSpaces } from './zipOfSpaces';

const server = serverForFile();
const pathOf = (name) => join(server.environment.DATA_DIR, name);
afterEach(() => vi.useRealTimers());

const refusalOf = (path, caps) =>
  runInWorker('readWaypoints', { path }, caps).catch(({ status, body }) => ({
    status,
    ...body,
  }));

const refusal = (limit) => ({
  status: 413,
  code: 'too_heavy',
  message: expect.stringContaining(
    `needs more than ${limit}, which is the limit`,
  ),
});

async function expectAnotherFileRead() {
  const { items } = await server.staff.upload(
    '/grounds/preview',
    {},
    { bytes: registerOfSquares(2) },
  );
  expect(items).toHaveLength(2);
}

test('a worker past its time is killed, and other requests go on meanwhile', async () => {
  // A pipe that stays open is a file without end.
  const path = pathOf('endless');
  execFileSync('mkfifo', [path]);
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout'],
    shouldAdvanceTime: true,
  });
  const reading = refusalOf(path, { seconds: 600, megabytes: 1000 });
  const pipe = await open(path, 'w');

  expect(await server.guest.list('/events')).toEqual([]);
  await expectAnotherFileRead();
  await pipe.write(' ');

  vi.advanceTimersByTime(600_000);
  vi.useRealTimers();
  expect(await reading).toMatchObject(refusal('600 seconds'));
  await expect
    .poll(() => pipe.write(' ').catch(({ code }) => code), { timeout: 30_000 })
    .toBe('EPIPE');
  await pipe.close();
});

test.each([
  ['buffers', () => zipOfSpaces(490)],
  [
    'objects',
    () =>
      `{"type":"FeatureCollection","features":[{"type":"Feature","properties":[${'{},'.repeat(12_000_000)}{}]}]}`,
  ],
])(
  'a worker past its memory in %s is stopped, and the next file is read',
  async (name, make) => {
    await writeFile(pathOf(name), make());
    expect(
      await refusalOf(pathOf(name), { seconds: 100, megabytes: 300 }),
    ).toMatchObject(refusal('300 MB of memory'));
    await expectAnotherFileRead();
  },
);
