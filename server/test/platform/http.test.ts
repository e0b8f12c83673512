import { randomUUID } from 'node:crypto';
import { existsSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';
import { Client } from '../../../testing/client';
import { startStandIn } from '../../../testing/standIn';
import { sql } from '../../src/database';
import { newFileKey } from '../../src/files';
import { removeUnusedFiles } from '../../src/files/cleanUp';
import { newSpoolPath, removeAbandonedSpools } from '../../src/files/spool';
import { listPage } from '../../src/http';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

describe('a list', () => {
  async function pagesOf(ranks, pageSize, descending = false) {
    const select = sql`select rank, id::int from unnest(${ranks}::int[]) with ordinality as item (rank, id)`;
    const pages = [];
    let cursor;
    do {
      const { text, tag } = await listPage(server.system, {
        select,
        orderBy: ['rank', 'id'],
        descending,
        cursor,
        pageSize,
        trackedAs: ['ranks'],
      });
      pages.push({ ...JSON.parse(text), tag });
      cursor = pages.at(-1).next ?? undefined;
    } while (cursor);
    return pages;
  }

  test('gives every row once, in order, under one tag', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(5), { maxLength: 12 }),
        fc.integer({ min: 1, max: 4 }),
        fc.boolean(),
        async (ranks, size, descending) => {
          const rows = ranks
            .map((rank, index) => ({ rank, id: index + 1 }))
            .sort((a, b) => a.rank - b.rank);
          const pages = await pagesOf(ranks, size, descending);
          expect(pages.flatMap(({ items }) => items)).toEqual(
            descending ? rows.reverse() : rows,
          );
          expect(new Set(pages.map(({ tag }) => tag)).size).toBe(1);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test('changes its tag with a tracked write, whichever page it is on', async () => {
    const tagOf = async () =>
      (await pagesOf([1, 2, 3, 4, 5], 2))[0].tag.split('-')[0];
    const before = await tagOf();
    expect(await tagOf()).toBe(before);
    await server.system.rows(sql`
      insert into app.placements (list, audience, record_id) values ('ranks', app.everyone(), ${randomUUID()})`);
    expect(await tagOf()).not.toBe(before);
  });

  test('answers 304 when unchanged, and names a bad cursor', async () => {
    const { headers } = await server.staff.send('GET', '/staff/members');
    const again = await server.staff.send('GET', '/staff/members', undefined, {
      headers: { 'if-none-match': headers.etag },
    });
    expect(again.status).toBe(304);
    expect(
      (await server.staff.send('GET', '/staff/members?cursor=nonsense')).data
        .field,
    ).toBe('cursor');
  });
});

test('a request checks its caller and runs its query in one round trip', async () => {
  const member = await server.create('member');
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await member.get('/me');
  expect(query).toHaveBeenCalledTimes(1);
  query.mockRestore();
});

test("one request's caller never reaches the next on the same connection", async () => {
  const member = await server.create('member');
  await expect(server.dbAs(member).rows(sql`select 1 / 0`)).rejects.toThrow(
    'division',
  );
  await member.get('/me');
  expect(
    await server
      .dbAs(server.guest)
      .one(sql`select app.caller_id(), app.is_member(), current_user::text`),
  ).toEqual({
    caller_id: null,
    is_member: false,
    current_user: 'hunting_caller',
  });
});

test('the log names the route and nothing that was sent', async () => {
  const id = randomUUID();
  await server.staff.send('GET', '/staff/members?q=private-name');
  await server.staff.send('PUT', `/staff/members/${id}`, {
    full_name: 'private-name',
  });
  await server.guest.send('GET', '/private-name');
  await vi.waitFor(() =>
    expect(server.logLines.at(-1)).toContain('"status":404'),
  );
  const log = server.logLines.join();
  expect(log).toContain('"route":"/staff/members/:id"');
  for (const sent of [id, 'private-name', server.staff.token, '127.0.0.1'])
    expect(log).not.toContain(sent);
});

test('answers carry the security headers, and the real server has no fault switch', async () => {
  const { status, headers, data } = await server.guest.send(
    'PUT',
    '/stand-in/mode',
    { offline: true },
  );
  expect([status, data.code]).toEqual([404, 'not_found']);
  expect((await server.staff.send('GET', '/me')).headers['cache-control']).toBe(
    'no-store',
  );
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['content-security-policy']).toContain(
    "frame-ancestors 'none'",
  );
});

test('a file that no record uses is removed once it is a day old', async () => {
  const { files } = server.services;
  const key = newFileKey();
  await files.put(key, Buffer.from('left by a crash'));
  await removeUnusedFiles(server.services);
  expect(await files.size(key)).toBe(15);

  await removeUnusedFiles(server.services, new Date(Date.now() + 60_000));
  await expect(files.size(key)).rejects.toMatchObject({ code: 'file_missing' });
});

test('an upload that a crash left in the temporary folder is removed', async () => {
  const [abandoned, running] = [newSpoolPath(), newSpoolPath()];
  for (const path of [abandoned, running]) writeFileSync(path, 'photo');
  utimesSync(abandoned, 0, 0);
  await removeAbandonedSpools();
  expect([abandoned, running].map(existsSync)).toEqual([false, true]);
  rmSync(running);
});

test('a stranger cannot have a large body parsed', async () => {
  const answer = await new Client(server.url, 'made-up').send(
    'POST',
    '/grounds',
    Buffer.from('{"name":'),
    { headers: { 'content-type': 'application/json' } },
  );
  expect(answer.status).toBe(401);
});

test("the stand-in's latency, offline and error modes switch on and off", async () => {
  const standIn = await startStandIn({ empty: true });
  const client = new Client(standIn.url);
  try {
    await client.setMode({ latency_ms: 3000 });
    await expect(
      client.send('GET', '/health', undefined, { timeout: 300 }),
    ).rejects.toThrow('timeout');
    await client.setMode({ offline: true });
    await expect(client.get('/health')).rejects.toThrow(/hang up|ECONNRESET/);
    await client.setMode({ error_status: 503 });
    expect((await client.send('GET', '/health')).status).toBe(503);
    await client.setMode({});
    expect((await client.get('/health')).status).toBe('ok');
  } finally {
    await standIn.stop();
  }
});
