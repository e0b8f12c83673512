import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { Mirror } from '../../../testing/changes/Mirror';
import type { Client } from '../../../testing/client';
import { type ChangeList, changesRoute } from '../../src/changes';
import { features } from '../../src/features';
import { createHttpServer } from '../../src/http/createHttpServer';
import type { TestServer } from '../support/testServer';

export const MARKER = { type: 'feeder', name: 'Feeder', lat: 42.8, lon: -1.45 };

export const declaredLists = features.flatMap(({ lists = [] }) => lists);

export async function current(client: Client): Promise<Mirror> {
  const mirror = new Mirror(client);
  await mirror.catchUp();
  return mirror;
}

/** The address of the same route on the same database, with pages of so few records. */
export async function withSmallPages(
  { services }: TestServer,
  count: number,
  lists: ChangeList[] = declaredLists,
): Promise<string> {
  const http = createHttpServer(services, [
    changesRoute(lists, () => '', { count, bytes: 100_000 }),
  ]);
  onTestFinished(async () => {
    http.server.closeAllConnections();
    await http.close();
  });
  return http.listen({ host: '127.0.0.1', port: 0 });
}

/** Writes on a connection of its own, and gives the function that commits. */
export async function writeUncommitted(
  { environment, services }: TestServer,
  statement: { text: string; values: unknown[] },
): Promise<() => Promise<void>> {
  const client = new pg.Client(environment.DATABASE_URL);
  await client.connect();
  await client.query(`select set_config('app.time_zone', $1, false)`, [
    services.settings.FEDERATION_TIME_ZONE,
  ]);
  await client.query('begin');
  await client.query(statement.text, statement.values);
  return async () => {
    await client.query('commit').finally(() => client.end());
  };
}

/** Gives the function that moves the clock. The embedded database reads this process's. */
export function movableClock(): (days: number) => void {
  const trueNow = Date.now;
  let ahead = 0;
  Date.now = () => trueNow() + ahead;
  onTestFinished(() => void (Date.now = trueNow));
  return (days) => void (ahead += days * 86_400_000);
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'changes-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
