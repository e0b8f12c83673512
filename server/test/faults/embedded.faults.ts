import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { Client, STAFF_EMAIL } from '../../../testing/client';
import { startMailServer } from '../../../testing/mailServer';
import { startServerProcess } from '../../../testing/standIn';
import { Database, sql } from '../../src/database';
import { openEmbeddedFolder } from '../../src/database/embedded';
import { startMixedLoad } from './mixedLoad';

// One server on the embedded database and a folder. The tests share one load, and run in order.
const disk = mkdtempSync(join(tmpdir(), 'small-disk-'));
// Mounting needs root. Without it the disk cannot be filled, and those tests are skipped.
const isSmallDisk =
  spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', disk])
    .status === 0;
let mail, server, load;

const startServer = () =>
  startServerProcess(['serve'], {
    DATA_DIR: join(disk, 'data'),
    SMTP_URL: mail.url,
    STAFF_EMAILS: STAFF_EMAIL,
  });

beforeAll(async () => {
  mail = await startMailServer();
  server = await startServer();
  load = await startMixedLoad(() => [server.url], mail);
});

afterAll(async () => {
  await load?.stop();
  await Promise.all([server?.stop(), mail?.stop()]);
  if (isSmallDisk) execFileSync('umount', ['--lazy', disk]);
  rmSync(disk, { recursive: true });
});

function fillDisk() {
  const filler = join(disk, 'filler');
  spawnSync('dd', ['if=/dev/zero', `of=${filler}`, 'bs=4k', 'count=60000']);
  return () => rmSync(filler);
}

test('the server is killed 10 times', async () => {
  for (let kill = 0; kill < 10; kill += 1) {
    await load.untilServing();
    await sleep((kill * 37) % 150);
    await server.stop('SIGKILL');
    server = await startServer();
  }
});

test.runIf(isSmallDisk)(
  'the disk fills: errors say so, and service returns once there is room',
  async () => {
    const makeRoom = fillDisk();
    await load.untilRefused('503 storage_unavailable');
    expect((await new Client(server.url).send('GET', '/events')).status).toBe(
      200,
    );
    makeRoom();
    await load.untilServing();
  },
);

test.runIf(isSmallDisk)(
  'the disk fills under the log of the database: it reopens by itself with every commit',
  async () => {
    const engine = await openEmbeddedFolder(join(disk, 'second'));
    const db = new Database(engine, 'UTC').system;
    const count = () => db.one(sql`select count(*) from saved`);
    await db.batch([
      sql`create table saved ()`,
      sql`insert into saved default values`,
    ]);

    const makeRoom = fillDisk();
    await expect(
      db.batch([
        sql`select pg_switch_wal()::text`,
        sql`insert into saved default values`,
      ]),
    ).rejects.toMatchObject({ status: 503 });
    await count().catch(() => {});
    makeRoom();

    await vi.waitFor(async () => expect(await count()).toEqual({ count: 1 }), {
      timeout: 60_000,
      interval: 500,
    });
    await db.rows(sql`insert into saved default values`);
    expect(await count()).toEqual({ count: 2 });
    await engine.close();
  },
);

test('no acknowledged write was lost, and no record points at a missing file', () =>
  load.expectNothingLost());
