import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listsOf, Mirror } from '../../../testing/changes/Mirror';
import { Client } from '../../../testing/client';
import { createDatabase } from '../../../testing/postgres';
import { runCommand } from '../../../testing/standIn';
import { readManifest } from '../../src/backup/manifest';
import { raw, sql } from '../../src/database';
import { postgresUrl, startTestServer } from '../support/testServer';

const FIXTURES = 'server/test/fixtures';

test.each(readdirSync(FIXTURES))(
  "version %s's data opens whole",
  async (version) => {
    const folder = join(FIXTURES, version);
    const read = (name) => readFileSync(join(folder, name), 'utf8');
    const { tables, files } = await readManifest(folder);
    const settings = {
      DATA_DIR: mkdtempSync(join(tmpdir(), 'stored-format-')),
      DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl)),
      APP_SECRET: read('secret'),
      STAFF_EMAILS: 'staff@demo.example',
    };
    await runCommand(['restore', folder], settings);
    const server = await startTestServer(settings);
    onTestFinished(async () => {
      await server.stop();
      rmSync(settings.DATA_DIR, { recursive: true });
    });

    for (const [name, { rows }] of Object.entries(tables)) {
      const { count } = await server.system.one(
        sql`select count(*) from ${raw(name)}`,
      );
      expect(count, name).toBeGreaterThanOrEqual(rows);
    }

    // The fixture grows old, and its membership and token would lapse.
    await server.system.batch([
      sql`update tokens set last_used_at = now()`,
      sql`update profiles set membership_expires = app.today() + 1 where membership_status = 'active'`,
    ]);
    const member = new Client(server.url, read('member-token'));
    for (const list of [
      'grounds',
      'markers',
      'incidents',
      'events',
      'contacts',
      'documents',
      'competitions',
      'news',
    ]) {
      expect(await member.list(`/${list}`), list).not.toEqual([]);
    }
    const mirror = new Mirror(member);
    await mirror.catchUp();
    expect(mirror.lists).toEqual(await listsOf(member));
    const [document] = await member.list('/documents');
    const photos = (await member.list('/incidents')).flatMap(
      ({ photo_paths }) => photo_paths,
    );
    for (const path of [`/documents/${document.id}/file`, photos[0]]) {
      const hash = createHash('sha256')
        .update(await member.bytes(path))
        .digest('hex');
      expect(Object.values(files)).toContain(hash);
    }
  },
);
