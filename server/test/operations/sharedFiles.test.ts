import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { publishPdf } from '../../../testing/pdfFixtures';
import { createDatabase } from '../../../testing/postgres';
import { startServerProcess } from '../../../testing/standIn';
import { sql } from '../../src/database';
import { postgresUrl, serverForFile } from '../support/testServer';

const server = serverForFile();
const REFUSAL = /S3_URL: another server is running on this database/;

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'shared-files-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

async function start(settings) {
  const running = await startServerProcess(['serve'], {
    ...server.environment,
    ...settings,
  });
  onTestFinished(() => running.stop());
  return running;
}

const claims = () =>
  server.system.rows(sql`
    select pid from pg_locks join pg_database on pg_database.oid = database
    where classid = 1001 and datname = current_database()`);

describe.runIf(postgresUrl)('a second server on one database', () => {
  test('is refused with another folder, a copy of the folder, or a bucket', async () => {
    const copy = await newFolder();
    await cp(server.environment.DATA_DIR, copy, { recursive: true });
    for (const elsewhere of [
      { DATA_DIR: await newFolder() },
      { DATA_DIR: copy },
      { S3_URL: server.url.replace('//', '//key:secret@') + '/bucket' },
    ]) {
      await expect(start(elsewhere)).rejects.toThrow(REFUSAL);
    }
  });

  test('is still refused after the first has lost its connection', async () => {
    const [{ pid }] = await claims();
    await server.system.rows(sql`select pg_terminate_backend(${pid}, 30000)`);
    await expect.poll(claims, { timeout: 30_000 }).toHaveLength(1);
    await expect(start({ DATA_DIR: await newFolder() })).rejects.toThrow(
      REFUSAL,
    );
  });

  test('starts with the same folder, after a crash, and anywhere once the others have gone', async () => {
    const settings = {
      DATABASE_URL: await createDatabase(postgresUrl),
      DATA_DIR: await newFolder(),
    };
    const [first, second] = [await start(settings), await start(settings)];
    await first.stop('SIGKILL');
    const restarted = await start(settings);
    await Promise.all([second.stop('SIGKILL'), restarted.stop()]);
    const moved = await start({ ...settings, DATA_DIR: await newFolder() });
    expect((await fetch(`${moved.url}/health`)).status).toBe(200);
  });
});

test('a file that has gone from the folder is named as missing, and logged', async () => {
  const { id, file_path } = await publishPdf(server.staff, ['A page']);
  const { key } = await server.system.one(
    sql`select pdf_key::text as key from documents where id = ${id}`,
  );
  await server.services.files.remove(key);
  const { status, data } = await server.staff.send('GET', file_path);
  expect([status, data.code]).toEqual([404, 'file_missing']);
  expect(server.logLines.join()).toContain(key);
});
