import { createHash } from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { accountOf } from '../../../testing/client';
import { createDatabase } from '../../../testing/postgres';
import { runCommand, startServerProcess } from '../../../testing/standIn';
import { readManifest } from '../../src/backup/manifest';
import { raw, sql } from '../../src/database';
import { seedDemo } from '../../src/demo';
import { demoAccounts } from '../../src/demo/accounts';
import { openSession } from '../../src/features/accounts/signIn';
import { keysInUse } from '../../src/files/cleanUp';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { postgresUrl } from '../support/testServer';

const scratch = mkdtempSync(join(tmpdir(), 'backup-'));
const backupFolder = join(scratch, 'backup');
const source = { DATA_DIR: join(scratch, 'source') };
let original;
let session;

/** Every row of every table, and the hash of every file in use. */
async function contentsOf({ database: { system }, files }) {
  const tables = await system.rows(
    sql`select tablename::text from pg_tables where schemaname = 'public'`,
  );
  const contents = { tables: {}, files: {} };
  for (const { tablename } of tables) {
    const rows = await system.rows(
      sql`select to_jsonb(t) as row from ${raw(tablename)} t`,
    );
    contents.tables[tablename] = rows
      .map(({ row }) => JSON.stringify(row))
      .sort();
  }
  for (const key of await keysInUse(system)) {
    contents.files[key] = createHash('sha256')
      .update(await buffer(await files.read(key)))
      .digest('hex');
  }
  return contents;
}

/** On PostgreSQL when the tests run there, which moves an embedded federation to it. */
async function newTarget() {
  const DATA_DIR = mkdtempSync(join(scratch, 'target-'));
  if (!postgresUrl) return { DATA_DIR };
  const APP_SECRET = readFileSync(join(backupFolder, 'secret'), 'utf8');
  return {
    DATA_DIR,
    APP_SECRET,
    DATABASE_URL: await createDatabase(postgresUrl),
  };
}

function alteredBackup(alter) {
  const folder = mkdtempSync(join(scratch, 'altered-'));
  cpSync(backupFolder, folder, { recursive: true });
  alter(folder);
  return folder;
}

beforeAll(async () => {
  const services = await openServices(
    readSettings('serve', { ...source, LOG_LEVEL: 'silent' }),
  );
  await seedDemo(services);
  session = await openSession(services, demoAccounts.member.email);
  await services.database.system.rows(
    sql`update profiles set rejection_reason = ${'Tab\t"quote" \\N\nnew line\r\u2028\u2029\u0085 ñ 🦌'} where role = 'staff'`,
  );
  original = await contentsOf(services);
  await services.close();
  await runCommand(['backup', backupFolder], source);
});
afterAll(() => rmSync(scratch, { recursive: true }));

test('a restore holds every row and file, and the old tokens still work', async () => {
  const target = await newTarget();
  await runCommand(['restore', backupFolder], target);

  const services = await openServices(readSettings('serve', target));
  const restored = await contentsOf(services);
  await services.close();
  expect(Object.keys(original.files).length).toBeGreaterThan(0);
  expect(restored).toEqual(original);

  const server = await startServerProcess(['serve'], target);
  const profile = await accountOf(server.url, session).get('/me');
  await server.stop();
  expect(profile.email).toBe(demoAccounts.member.email);

  await expect(runCommand(['restore', backupFolder], target)).rejects.toThrow(
    'never overwrites',
  );
});

test('no reference is issued twice, even when one backup is restored twice', async () => {
  const numbersIssuedBy = async (settings) => {
    const server = await startServerProcess(['serve'], settings);
    const member = accountOf(server.url, session);
    const numbers = [];
    for (const description of ['A fallen tree.', 'An open gate.']) {
      const { reference } = await member.post('/incidents', {
        category: 'other',
        description,
        lat: 42.8,
        lon: -1.45,
      });
      numbers.push(Number(reference.replace('INC-', '')));
    }
    await server.stop();
    return numbers;
  };
  const DATA_DIR = mkdtempSync(join(scratch, 'lost-'));
  cpSync(source.DATA_DIR, DATA_DIR, { recursive: true });
  const issued = await numbersIssuedBy({ DATA_DIR });
  for (let restore = 0; restore < 2; restore += 1) {
    const target = await newTarget();
    await runCommand(['restore', backupFolder], target);
    const numbers = await numbersIssuedBy(target);
    expect(numbers[0]).toBeGreaterThan(issued.at(-1));
    issued.push(...numbers);
  }
});

test('a damaged backup is refused, and a good one then restores to the same place', async () => {
  const target = await newTarget();
  for (const name of [
    `files/${Object.keys(original.files)[0]}`,
    'tables/profiles.jsonl.gz',
  ]) {
    const folder = alteredBackup((copy) => truncateSync(join(copy, name), 40));
    await expect(runCommand(['restore', folder], target)).rejects.toThrow(
      `damaged at ${name}`,
    );
  }
  expect(await runCommand(['restore', backupFolder], target)).toContain(
    'Restored',
  );
});

test("neither a restore nor a new database takes over a folder that holds another's files", async () => {
  const target = await newTarget();
  cpSync(join(source.DATA_DIR, 'files'), join(target.DATA_DIR, 'files'), {
    recursive: true,
  });
  await expect(runCommand(['restore', backupFolder], target)).rejects.toThrow(
    'already holds files',
  );
  await expect(openServices(readSettings('serve', target))).rejects.toThrow(
    'already holds files',
  );
});

test('a backup that finds a file missing names it, and keeps the rest', async () => {
  const [lost, ...kept] = Object.keys(original.files);
  const DATA_DIR = mkdtempSync(join(scratch, 'holed-'));
  cpSync(source.DATA_DIR, DATA_DIR, { recursive: true });
  rmSync(join(DATA_DIR, 'files', lost));
  const folder = join(scratch, 'holed-backup');
  await expect(runCommand(['backup', folder], { DATA_DIR })).rejects.toThrow(
    lost,
  );
  expect(Object.keys((await readManifest(folder)).files).sort()).toEqual(
    kept.sort(),
  );
});

test("a newer version's backup is refused", async () => {
  const folder = alteredBackup((copy) =>
    writeFileSync(
      join(copy, 'backup.json'),
      JSON.stringify({ format: 1, migrations: ['999-later.sql'] }),
    ),
  );
  await expect(
    runCommand(['restore', folder], await newTarget()),
  ).rejects.toThrow('newer version');
});

test('a backup never overwrites another, nor copies a database that is not there', async () => {
  await expect(runCommand(['backup', backupFolder], source)).rejects.toThrow(
    'not empty',
  );
  await expect(
    runCommand(['backup', join(scratch, 'new')], {
      DATA_DIR: join(scratch, 'typo'),
    }),
  ).rejects.toThrow('there is no database');
});
