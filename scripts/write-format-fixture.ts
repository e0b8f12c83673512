import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import manifest from '../package.json';
import { demoAccounts } from '../server/src/demo/accounts';
import { signIn } from '../testing/client';
import { runCommand, startServerProcess } from '../testing/standIn';

// Run once for each release that changes a migration. Later releases must open what it writes.
const folder = `server/test/fixtures/${manifest.version}`;
const settings = {
  DATA_DIR: mkdtempSync(join(tmpdir(), 'fixture-')),
  APP_SECRET: 'the-secret-of-a-demo-kept-as-a-test-fixture',
};

const demo = await startServerProcess(['demo'], settings);
const { token } = await signIn(demo.url, demoAccounts.member.email);
await demo.stop();
await runCommand(['backup', '--demo', folder], settings);
writeFileSync(join(folder, 'member-token'), token);
rmSync(settings.DATA_DIR, { recursive: true });
