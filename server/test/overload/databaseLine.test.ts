import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { Client, newEmail } from '../../../testing/client';
import { sql } from '../../src/database';
import {
  LONGEST_WAIT_MS,
  PLACES_PER_MEMBER,
  SHORT_LINE,
} from '../../src/http/overload/DatabaseLine';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
const CROWD = 300;
const members = [];
beforeAll(async () => {
  while (members.length < 10) members.push(await server.create('member'));
});

let releases = [];
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  releases.forEach((release) => release());
});

/** Sends requests, and gives their answers to come once the server has read them all. */
async function arrive(count, send) {
  let read = 0;
  const onRequest = (request) =>
    request.method === 'GET'
      ? (read += 1)
      : request.once('end', () => (read += 1));
  server.http.on('request', onRequest);
  const answers = Array.from({ length: count }, (_, n) => send(n));
  while (read < count) await new Promise(setImmediate);
  server.http.off('request', onRequest);
  return answers;
}

const guests = (count) =>
  arrive(count, () => server.guest.send('GET', '/events'));

/** Takes every connection and fills the line up to where ranks count. */
async function jam() {
  const { database } = server.services;
  releases = await Promise.all(
    Array.from(
      { length: database.connections },
      () =>
        new Promise((taken) =>
          database.withConnection(() => new Promise(taken)),
        ),
    ),
  );
  const first = await arrive(database.connections + SHORT_LINE, () =>
    server.guest.send('GET', `/documents/${randomUUID()}/file`),
  );
  /** Serves on one connection, and gives the routes in the order of their answers. */
  return async (...waiting) => {
    const from = server.logLines.length;
    releases[0]();
    await Promise.all([first, ...waiting].flat());
    return server.logLines.slice(from).map((line) => JSON.parse(line).route);
  };
}

const servedBefore = (order, route, other) =>
  order.slice(0, order.indexOf(route)).filter((one) => one === other).length;

const report = (member, id = randomUUID(), config = {}) =>
  member.send(
    'POST',
    '/incidents',
    {
      id,
      category: 'fire_risk',
      description: 'Smoke above the ridge',
      lat: 42.8,
      lon: -1.45,
      seen_at: new Date().toISOString(),
    },
    config,
  );
const isStored = async (id) =>
  Boolean(
    await server.system.maybe(sql`select from incidents where id = ${id}`),
  );

test('members and staff pass a crowd of guests, on open routes too', async () => {
  const serve = await jam();
  const order = await serve(
    await guests(CROWD),
    await arrive(1, () => members[0].get('/me')),
    await arrive(1, () => server.staff.get('/contacts')),
  );
  for (const route of ['/me', '/contacts'])
    expect(servedBefore(order, route, '/events')).toBeLessThan(CROWD / 2);
});

test("a report passes other members' reads", async () => {
  const reporter = await server.create('member');
  const serve = await jam();
  const reads = await arrive(CROWD, (n) =>
    members[n % members.length].get('/me'),
  );
  const [answer] = await arrive(1, () => report(reporter));
  const order = await serve(reads, answer);
  expect((await answer).status).toBe(201);
  expect(servedBefore(order, '/incidents', '/me')).toBeLessThan(CROWD / 2);
});

test('a made-up token, an account without membership and a sign-in wait as guests', async () => {
  const [user, expired] = [
    await server.create('user'),
    await server.create('expired'),
  ];
  const impostor = new Client(server.url, 'made-up');
  const serve = await jam();
  const order = await serve(
    await guests(CROWD),
    await arrive(1, () => impostor.get('/contacts')),
    await arrive(1, () => report(impostor)),
    await arrive(1, () => user.get('/me')),
    await arrive(1, () => expired.get('/notifications')),
    await arrive(1, () =>
      server.guest.send('POST', '/auth/verify', {
        email: newEmail(),
        code: '000000',
      }),
    ),
  );
  expect(order.slice(-5).sort()).toEqual([
    '/auth/verify',
    '/contacts',
    '/incidents',
    '/me',
    '/notifications',
  ]);
});

test('one member cannot hold up the others', async () => {
  const serve = await jam();
  const order = await serve(
    await arrive(CROWD, () => members[0].put('/me', { notify_news: true })),
    await arrive(1, () => members[1].get('/contacts')),
  );
  expect(servedBefore(order, '/contacts', '/me')).toBeLessThan(
    PLACES_PER_MEMBER + CROWD / 3,
  );
});

test('/health passes the crowd, and many who ask cost one query', async () => {
  const serve = await jam();
  const crowd = await guests(CROWD);
  const queries = vi.spyOn(server.services.database, 'withConnection');
  const checks = await arrive(20, () => server.guest.get('/health'));
  expect(queries).toHaveBeenCalledTimes(1);
  const order = await serve(crowd, checks);
  expect(servedBefore(order, '/health', '/events')).toBe(0);
});

test('a wait that lasts too long ends in 503, with nothing done', async () => {
  const serve = await jam();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const id = randomUUID();
  const waiting = [
    ...(await guests(1)),
    ...(await arrive(1, () => report(members[0], id))),
  ];
  let refused;
  void Promise.all(waiting).then((answers) => (refused = answers));
  while (!refused) await vi.advanceTimersByTimeAsync(LONGEST_WAIT_MS);
  for (const { status, data, headers } of refused)
    expect([status, data.code, headers['retry-after']]).toEqual([
      503,
      'busy',
      '5',
    ]);
  await serve();
  expect(await isStored(id)).toBe(false);
  expect((await report(members[0], id)).status).toBe(201);
});

test('nothing is done for a client that has gone', async () => {
  const serve = await jam();
  const leaving = new AbortController();
  const id = randomUUID();
  const closed = new Promise((resolve) =>
    server.http.once('request', (_, response) => response.on('close', resolve)),
  );
  await arrive(1, () =>
    report(members[0], id, { signal: leaving.signal }).catch(() => {}),
  );
  leaving.abort();
  await closed;
  await serve(await arrive(1, () => report(members[0])));
  expect(await isStored(id)).toBe(false);
});
