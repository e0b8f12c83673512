import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../testing/standIn';
import { sql } from '../../src/database';
import { claimDataFolder } from '../../src/dataFolder';
import { readSettings, refuseUnlessReadyToServe } from '../../src/settings';
import { startTestServer } from '../support/testServer';

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'settings-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'hunt.example'],
  ['DATABASE_URL', 'mysql://host/db'],
  ['S3_URL', 'https://key:secret@s3.example.org/'],
  ['APP_SECRET', 'short'],
  ['SMTP_URL', 'post.example'],
  ['MAIL_FROM', 'Federation'],
  ['STAFF_EMAILS', 'a@example.org, b.example.org'],
  ['TRUST_PROXY', 'true'],
  ['FEDERATION_TIME_ZONE', 'Pamplona'],
  ['FEDERATION_COUNTRY', 'Spain'],
])(
  'a bad %s (%s) is refused by name, without being repeated',
  (name, value) => {
    const read = () => readSettings('serve', { [name]: value });
    expect(read).toThrow(new RegExp(`^${name}: `));
    expect(read).not.toThrow(value);
  },
);

test('settings are read as people type them', () => {
  expect(
    readSettings('serve', {
      STAFF_EMAILS: ' One@Example.org; two@example.org, ',
      PUBLIC_URL: 'https://app.example.org/',
      FEDERATION_COUNTRY: 'fr',
      DATABASE_URL: '',
    }),
  ).toMatchObject({
    STAFF_EMAILS: ['one@example.org', 'two@example.org'],
    PUBLIC_URL: 'https://app.example.org',
    FEDERATION_COUNTRY: 'FR',
  });
});

test('DATABASE_URL needs APP_SECRET', () => {
  expect(() =>
    readSettings('serve', { DATABASE_URL: 'postgres://host/db' }),
  ).toThrow(/^APP_SECRET: /);
});

test("a demo listens on loopback and never opens a real server's stores", async () => {
  const DATA_DIR = newFolder();
  const demo = readSettings('demo', {
    DATA_DIR,
    DATABASE_URL: 'postgres://host/db',
    S3_URL: 'https://host/bucket',
  });
  expect([demo.HOST, demo.DATABASE_URL, demo.S3_URL]).toEqual([
    '127.0.0.1',
    undefined,
    undefined,
  ]);

  await claimDataFolder(readSettings('serve', { DATA_DIR }));
  await expect(claimDataFolder(demo)).rejects.toThrow(/^DATA_DIR: /);
});

test.each([
  ['SMTP_URL', { SMTP_URL: undefined }],
  ['STAFF_EMAILS', { STAFF_EMAILS: undefined }],
  ['STAFF_EMAILS', { STAFF_EMAILS: ' , ' }],
  ['PUBLIC_URL', { PUBLIC_URL: undefined }],
  ['TRUST_PROXY', { PUBLIC_URL: 'https://app.example.org' }],
  ['TRUST_PROXY', { PUBLIC_URL: 'HTTPS://app.example.org' }],
])(
  'the real server refuses to start without %s (%j), before it touches any data',
  async (name, settings) => {
    const DATA_DIR = newFolder();
    await expect(
      startServerProcess(['serve'], { DATA_DIR, ...settings }),
    ).rejects.toThrow(`${name}: required`);
    expect(readdirSync(DATA_DIR)).toEqual([]);
  },
);

test('every missing setting is named at once', () => {
  expect(() => refuseUnlessReadyToServe(readSettings('serve', {}))).toThrow(
    /^SMTP_URL: .*\nSTAFF_EMAILS: .*\nPUBLIC_URL: .*$/,
  );
});

test('TRUST_PROXY=none serves an https address, and believes no forwarded address', async () => {
  const server = await startTestServer({
    PUBLIC_URL: 'https://app.example.org',
    TRUST_PROXY: 'none',
  });
  onTestFinished(server.stop);
  refuseUnlessReadyToServe(server.services.settings);

  const limitsAfterCodeFrom = async (address) => {
    await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-forwarded-for': address,
      },
      body: JSON.stringify({ email: 'one@test.example' }),
    });
    return server.system.rows(sql`select key from rate_limits order by key`);
  };
  const first = await limitsAfterCodeFrom('192.0.2.1');
  expect(first).not.toEqual([]);
  expect(await limitsAfterCodeFrom('192.0.2.2')).toEqual(first);
});
