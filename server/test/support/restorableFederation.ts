import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from '../../../testing/freePort';
import { makeBackup } from '../../src/backup/makeBackup';
import { issueCode } from '../../src/features/accounts/signIn';
import { postgresUrl, startTestServer, type TestServer } from './testServer';

/** One server on the embedded database, or three on PostgreSQL. */
export async function startRestorableFederation() {
  const scratch = await mkdtemp(join(tmpdir(), 'restores-'));
  const ports: string[] = [];
  while (ports.length < (postgresUrl ? 3 : 1))
    ports.push(String(await freePort()));
  let servers: TestServer[] = [];

  async function start(backup?: string) {
    const first = await startTestServer({ PORT: ports[0] }, backup);
    servers = [first];
    for (const PORT of ports.slice(1))
      servers.push(await startTestServer({ ...first.environment, PORT }));
  }
  async function stopServers() {
    for (const server of servers.reverse()) await server.stop();
  }

  await start();
  return {
    urls: servers.map(({ url }) => url),
    staff: () => servers[0].staff,
    signIn: (email) => servers[0].signIn(email),
    codeFor: (email) => issueCode(servers[0].services, email),
    async backUp() {
      const folder = await mkdtemp(join(scratch, 'backup-'));
      const [{ services, environment }] = servers;
      await makeBackup(services, environment.APP_SECRET, folder);
      return folder;
    },
    async restore(backup) {
      await stopServers();
      await start(backup);
    },
    async stop() {
      await stopServers();
      await rm(scratch, { recursive: true });
    },
  };
}
