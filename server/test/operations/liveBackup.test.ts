import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { accountOf } from '../../../testing/client';
import { insertLargeGrounds } from '../../../testing/largeGrounds';
import { jpegFile } from '../../../testing/photoFixtures';
import { runCommand } from '../../../testing/standIn';
import { lockForBackup } from '../../src/backup/backupLock';
import { sql } from '../../src/database';
import { checkpointEmbedded } from '../../src/database/checkpoint';
import { removeReleasedFiles } from '../../src/files/cleanUp';
import {
  postgresUrl,
  serverForFile,
  startTestServer,
} from '../support/testServer';

const scratch = mkdtempSync(join(tmpdir(), 'live-backup-'));
afterAll(() => rmSync(scratch, { recursive: true }));
const server = serverForFile({ DATA_DIR: join(scratch, 'source') });
const newPath = () => join(scratch, randomUUID());

/** Backs the running server up, and serves the backup from the embedded database. */
async function backUpAndRestore(settings = {}) {
  const folder = newPath();
  await runCommand(['backup', folder], { ...server.environment, ...settings });
  expect(readdirSync(folder)).not.toContain('unfinished');
  const target = { DATA_DIR: newPath(), DATABASE_URL: undefined };
  await runCommand(['restore', folder], { ...target, ...settings });
  const restored = await startTestServer(target);
  onTestFinished(restored.stop);
  return restored;
}

test('a backup amid writes and removals holds one moment, with its files', async () => {
  const member = await server.create('member');
  const photo = await jpegFile();
  let newest = 0;
  let last;
  // At any moment there are one or two markers, numbered in a row.
  async function replaceMarker() {
    const marker = await member.post('/markers', {
      type: 'feeder',
      name: String(newest + 1),
      lat: 42.8,
      lon: -1.45,
    });
    await member.upload(
      `/markers/${marker.id}/photos`,
      { id: randomUUID() },
      photo,
    );
    newest += 1;
    if (last) await member.delete(`/markers/${last.id}`);
    last = marker;
    await removeReleasedFiles(server.services);
  }
  await replaceMarker();

  let finished = false;
  const [restored] = await Promise.all([
    backUpAndRestore().finally(() => (finished = true)),
    (async () => {
      while (!finished) await replaceMarker();
    })(),
  ]);

  const returning = accountOf(restored.url, {
    token: member.token,
    profile: member.profile,
  });
  const markers = await returning.list('/markers');
  const numbers = markers.map(({ name }) => Number(name)).sort((a, b) => a - b);
  expect([[numbers[0]], [numbers[0], numbers[0] + 1]]).toContainEqual(numbers);
  expect(numbers[0]).toBeLessThan(newest);
  const [path] = markers.flatMap(({ photo_paths }) => photo_paths);
  const [current] = (await member.list('/markers'))[0].photo_paths;
  expect(await returning.bytes(path)).toEqual(await member.bytes(current));
});

test('rows that together outgrow the heap are backed up and restored', async () => {
  const boundaries = sql`select id, md5(boundary::text) from grounds order by id`;
  await insertLargeGrounds(server.system, 40);
  const restored = await backUpAndRestore({
    NODE_OPTIONS: '--max-old-space-size=96',
  });
  expect(await restored.system.rows(boundaries)).toEqual(
    await server.system.rows(boundaries),
  );
});

test.skipIf(postgresUrl)(
  'a second backup is refused while one runs',
  async () => {
    onTestFinished(lockForBackup(server.services.settings));
    await expect(
      runCommand(['backup', newPath()], server.environment),
    ).rejects.toThrow('Another backup');
  },
);

test.skipIf(postgresUrl)(
  "the embedded database's log is cut short once it is long, but not under a backup",
  async () => {
    const replayStart = async () => {
      await checkpointEmbedded(server.services);
      return server.system.one(
        sql`select redo_lsn::text from pg_control_checkpoint()`,
      );
    };
    const first = await replayStart();
    expect(await replayStart()).toEqual(first);
    for (let segment = 0; segment < 3; segment += 1) {
      await server.signIn();
      await server.system.rows(sql`select pg_switch_wal()::text`);
    }

    const unlock = lockForBackup(server.services.settings);
    expect(await replayStart()).toEqual(first);
    unlock();
    expect(await replayStart()).not.toEqual(first);
  },
);
