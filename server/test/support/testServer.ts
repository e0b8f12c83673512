import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import {
  accountOf,
  become,
  Client,
  newEmail,
  type Persona,
  STAFF_EMAIL,
} from '../../../testing/client';
import { startMailServer } from '../../../testing/mailServer';
import { createDatabase } from '../../../testing/postgres';
import { assembleServer, listen } from '../../src/assembleServer';
import { readManifest } from '../../src/backup/manifest';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { openEmbeddedMemory } from '../../src/database/embedded';
import { openSession } from '../../src/features/accounts/signIn';
import { toApiError } from '../../src/http/toApiError';
import { createLog } from '../../src/log';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { openStores } from '../../src/stores';
import { emptyDatabasePath } from './prepareDatabase';

/** Set by `npm run test:postgres`. */
export const postgresUrl = process.env.TEST_POSTGRES_URL;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server, in this process, with an empty database and a local mail server. Jobs do not
 * run by themselves. Pass another's `environment` to make a second server on the same PostgreSQL.
 */
export async function startTestServer(
  overrides: Record<string, string | undefined> = {},
  backupToRestore?: string,
) {
  const mail = await startMailServer();
  const folder = await mkdtemp(join(tmpdir(), 'server-test-'));
  const environment = {
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL:
      overrides.DATABASE_URL ??
      (postgresUrl && (await createDatabase(postgresUrl))),
    APP_SECRET: 'a-secret-for-tests-and-nothing-else',
    SMTP_URL: mail.url,
    STAFF_EMAILS: `${STAFF_EMAIL},second-staff@test.example`,
    ...overrides,
  };
  const logLines: string[] = [];
  const settings = readSettings('serve', environment);
  const engine =
    environment.DATABASE_URL || overrides.DATA_DIR
      ? undefined
      : await openEmbeddedMemory(new Blob([await readFile(emptyDatabasePath)]));
  if (backupToRestore) {
    const stores = await openStores(settings, engine);
    await restoreBackup(
      stores,
      backupToRestore,
      await readManifest(backupToRestore),
    );
    if (!engine) await stores.close();
  }
  const services = await openServices(settings, {
    engine,
    log: createLog('info', { write: (line) => void logLines.push(line) }),
  });
  const http = await assembleServer(services);

  // Every answer of every test is held against its route's schema.
  const faults: string[] = [];
  http.addHook('onSend', async ({ routeOptions }, reply, payload) => {
    const { response, method, url } = routeOptions.config.route ?? {};
    if (
      typeof response === 'object' &&
      reply.statusCode < 300 &&
      typeof payload === 'string'
    ) {
      const { error } = response.safeParse(JSON.parse(payload));
      if (error) faults.push(`${method} ${url}: ${error.message}`);
    }
  });
  http.addHook('onError', async ({ method, routeOptions }, _reply, error) => {
    if (toApiError(error).status === 500)
      console.error(method, routeOptions.url, error);
  });

  const url = await listen(http, services);
  const signIn = async (email = newEmail()) =>
    accountOf(url, await openSession(services, email));
  const staff = await signIn(STAFF_EMAIL);
  return {
    url,
    environment,
    services,
    http: http.server,
    /** Past every policy. */
    system: services.database.system,
    mail,
    logLines,
    guest: new Client(url),
    staff,
    signIn,
    /** A new account in that state. Staff is a second staff member. */
    create: async (persona: Persona) =>
      persona === 'staff'
        ? signIn('second-staff@test.example')
        : become(persona, await signIn(), staff),
    /** Queries the database directly, as that caller. */
    dbAs: ({ token }: Client) =>
      token
        ? services.database.asCaller(
            services.keyedHash('token', token),
            'signed_in',
          )
        : services.database.asCaller(null, 'anyone'),
    async stop() {
      http.server.closeAllConnections();
      await http.close();
      await services.close();
      await mail.stop();
      await rm(folder, { recursive: true });
      expect(faults, 'answers that break their schema').toEqual([]);
    },
  };
}

/** One server for a test file. Its fields are set once the tests start. */
export function serverForFile(overrides?: Record<string, string>) {
  const server = {} as TestServer;
  beforeAll(
    async () => void Object.assign(server, await startTestServer(overrides)),
  );
  afterAll(() => server.stop?.());
  return server;
}
