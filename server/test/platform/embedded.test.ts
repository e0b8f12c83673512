import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { accountOf, signIn } from '../../../testing/client';
import { heapInUse } from '../../../testing/heap';
import { startServerProcess } from '../../../testing/standIn';
import { sql } from '../../src/database';
import { tidyEmbeddedTables } from '../../src/database/tidyTables';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { postgresUrl } from '../support/testServer';

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'embedded-'));
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true }));

const startDemo = (settings = {}) =>
  startServerProcess(['demo', '--empty'], { DATA_DIR, ...settings });
const open = () => openServices(readSettings('demo', { DATA_DIR }));

describe.skipIf(postgresUrl)('the embedded database', () => {
  test('locks its folder, and after a kill opens at once with every commit', async () => {
    const first = await startDemo();
    const account = await signIn(first.url);
    await expect(startDemo()).rejects.toThrow('another process is using');
    await account.put('/me', { notify_news: false });
    await first.stop('SIGKILL');

    const second = await startDemo();
    const profile = await accountOf(second.url, {
      token: account.token,
      profile: account.profile,
    }).get('/me');
    await second.stop();
    expect(profile.notify_news).toBe(false);
  });

  test('syncs each commit to the disk', async () => {
    const services = await open();
    const fsync = vi.spyOn(fs, 'fsyncSync');
    const syncsAfterEach = [];
    for (const key of ['a', 'b', 'c']) {
      fsync.mockClear();
      await services.database.system.rows(
        sql`insert into released_files values (${key})`,
      );
      syncsAfterEach.push(fsync.mock.calls.length);
    }
    fsync.mockRestore();
    await services.close();
    expect(Math.min(...syncsAfterEach)).toBeGreaterThan(0);
  });

  test('keeps no reply in memory', async () => {
    const services = await open();
    const before = heapInUse();
    for (let n = 0; n < 50; n += 1) {
      const { text } = await services.database.system.one(
        sql`select repeat('abcdefghij', 100000) as text`,
      );
      expect(text).toBe('abcdefghij'.repeat(100_000));
    }
    const kept = heapInUse() - before;
    await services.close();
    expect(kept).toBeLessThan(10_000_000);
  });

  test('learns the size of a table that has grown', async () => {
    const services = await open();
    const { system } = services.database;
    await system.rows(
      sql`insert into rate_limits select n, 1, now() from generate_series(1, 2000) n`,
    );
    await vi
      .waitFor(async () => {
        await tidyEmbeddedTables(services);
        expect(
          await system.one(
            sql`select reltuples from pg_class where relname = 'rate_limits'`,
          ),
        ).toEqual({ reltuples: 2000 });
      }, 30_000)
      .finally(services.close);
  });

  test('refuses another secret than its own', async () => {
    await expect(startDemo({ APP_SECRET: 'x'.repeat(32) })).rejects.toThrow(
      'APP_SECRET: this is not the secret',
    );
  });

  test("refuses a newer version's data", async () => {
    const services = await open();
    await services.database.system.rows(
      sql`insert into migrations values ('999-later.sql')`,
    );
    await services.close();
    await expect(open()).rejects.toThrow('newer version');
  });
});
