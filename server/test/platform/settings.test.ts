import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../testing/standIn';
import { claimDataFolder } from '../../src/dataFolder';
import { readSettings } from '../../src/settings';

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
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'settings-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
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

test('the real server refuses to start without SMTP_URL', async () => {
  await expect(startServerProcess(['serve'])).rejects.toThrow(
    'SMTP_URL: required',
  );
});
