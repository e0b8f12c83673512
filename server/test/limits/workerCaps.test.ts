import { execFileSync } from 'node:child_process';
import { open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, describe, expect, test, vi } from 'vitest';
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

describe('a worker that stays warm', () => {
  const processes = () =>
    execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], {
      encoding: 'utf8',
    })
      .split('\n')
      .map((row) => row.trim().split(/\s+/))
      .filter(
        (row) =>
          +row[1] === process.pid && row.includes('--max-old-space-size=555'),
      )
      .map(([pid]) => pid);
  async function read(content, owner = 'Ana') {
    const path = pathOf(crypto.randomUUID());
    await writeFile(path, content);
    return refusalOf(path, {
      seconds: 100,
      megabytes: 555,
      staysWarm: true,
      ticket: { owner },
    });
  }
  const eventually = () => expect.poll(processes, { timeout: 30_000 });

  test("reads its owner's next file under the same cap and nobody else's, is replaced after a refusal, and ends when idle", async () => {
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout'],
      shouldAdvanceTime: true,
    });
    const file = registerOfSquares(2);
    await read(file);
    // Ana's, and a new one.
    const first = processes();
    expect(first).toHaveLength(2);
    expect((await read(file)).skipped).toHaveLength(2);
    expect(processes()).toEqual(first);

    // The new one becomes Berta's, which ends Ana's.
    await read(file, 'Berta');
    await eventually().not.toEqual(expect.arrayContaining(first));
    const bertas = processes().filter((pid) => first.includes(pid));
    expect(bertas).toHaveLength(1);

    expect(await read('{', 'Berta')).toMatchObject({ status: 422 });
    await eventually().not.toContain(bertas[0]);
    expect(processes()).toHaveLength(1);

    await read(file);
    expect(await read(`[${'[{}],'.repeat(12_000_000)}[]]`)).toMatchObject(
      refusal('555 MB of memory'),
    );

    await read(file);
    vi.advanceTimersByTime(5 * 60_000);
    vi.useRealTimers();
    await eventually().toEqual([]);
  });
});
