import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listsOf, Mirror } from '../../../testing/changes/Mirror';
import { Client } from '../../../testing/client';
import { inDays } from '../../../testing/competitionFixtures';
import { createOffer } from '../../../testing/offerFixtures';
import { createDatabase, postgresProgram } from '../../../testing/postgres';
import { nightlyJobs } from '../../src/assembleServer';
import { beginRun } from '../../src/changes';
import { readCursor } from '../../src/changes/cursor';
import { sql } from '../../src/database';
import {
  postgresUrl,
  serverForFile,
  startTestServer,
} from '../support/testServer';
import {
  current,
  MARKER,
  movableClock,
  scratchFolder,
  withSmallPages,
  writeUncommitted,
} from './support';

const server = serverForFile();
const onPostgres = test.runIf(postgresUrl);
const onEmbedded = test.skipIf(postgresUrl);

async function started(settings) {
  const other = await startTestServer(settings);
  onTestFinished(other.stop);
  return other;
}

onPostgres(
  'a transaction that commits late is not skipped, and holds up no other',
  async () => {
    const member = await server.create('member');
    const slow = await member.post('/markers', MARKER);
    const mirror = await current(member);
    const commit = await writeUncommitted(
      server,
      sql`update markers set name = 'Late' where id = ${slow.id}`,
    );
    const quick = await member.post('/markers', MARKER);
    expect((await mirror.step()).lists.markers.changed).toEqual([quick]);
    expect((await mirror.step()).lists).toEqual({});

    await commit();
    expect((await mirror.step()).lists.markers.changed).toEqual([
      { ...slow, name: 'Late' },
    ]);
  },
);

onPostgres(
  'an offer made while its sponsor is being changed gets that change',
  async () => {
    const { sponsor } = await createOffer(server.staff);
    const member = await server.create('member');
    const commit = await writeUncommitted(
      server,
      sql`update sponsors set address = 'High Street' where id = ${sponsor.id}`,
    );
    const { id } = await server.system.one(sql`
      insert into offers (sponsor_id, title, valid_from, valid_to)
      values (${sponsor.id}, 'New', app.today() - 1, app.today() + 1) returning id`);
    const mirror = await current(member);
    await commit();
    await mirror.step();
    expect(mirror.lists.offers[id].sponsor).toMatchObject({
      address: 'High Street',
    });
  },
);

onEmbedded(
  'the id of an undone transaction, which a crash may give out again, counts as unseen',
  async () => {
    const { undone } = await server.system
      .transaction(async (tx) => {
        throw await tx.one(
          sql`select pg_current_xact_id()::text::bigint as undone`,
        );
      })
      .catch((row) => row);
    const { cursor } = await current(server.guest);
    const { reached } = readCursor(server.services.keyedHash, cursor);
    expect(reached.snapshot.next).toBe(undone);
  },
);

onEmbedded('the clock brings and takes away, in both directions', async () => {
  const moveClock = movableClock();
  const member = await server.create('member');
  const offer = await createOffer(server.staff, { from: 2, to: 4 });
  const news = await server.staff.post('/news', {
    title: 'Soon',
    body: 'Text',
    published_at: inDays(2),
  });
  await server.system.batch([
    sql`update profiles set created_at = now() - interval '1 year'`,
    sql`select app.notify_members('news', 'Old', '', 'news', gen_random_uuid(), now() - interval '29 days')`,
  ]);
  const [old] = await member.list('/notifications');
  const mirror = await current(member);
  const after = async (days) => {
    moveClock(days);
    const { lists, reset } = await mirror.step();
    expect(reset).toBe(false);
    expect(mirror.lists).toEqual(await listsOf(member));
    return lists;
  };

  const due = await after(3);
  expect(Object.keys(due)).toEqual(['notifications', 'offers', 'news']);
  expect(due.notifications.removed).toEqual([old.id]);
  expect(await after(3)).toEqual({
    offers: { changed: [], removed: [offer.id] },
  });
  expect(await after(-6)).toEqual({
    notifications: {
      changed: [old],
      removed: [due.notifications.changed[0].id],
    },
    news: { changed: [], removed: [news.id] },
  });
});

onEmbedded(
  'an offer that a wrong clock hid from one page is not lost',
  async () => {
    const moveClock = movableClock();
    const member = await server.create('member');
    await createOffer(server.staff, { to: 2 });
    const mirror = new Mirror(
      new Client(await withSmallPages(server, 1), member.token),
    );
    await mirror.step();
    moveClock(5);
    mirror.client = member;
    await mirror.step();
    moveClock(-5);
    await mirror.catchUp();
    expect(mirror.lists).toEqual(await listsOf(member));
  },
);

test('removals are forgotten after 60 days, and only a cursor that missed one starts afresh', async () => {
  const member = await server.create('member');
  const { id } = await member.post('/markers', MARKER);
  const [behind, recent] = [await current(member), await current(member)];
  await member.delete(`/markers/${id}`);
  // A list's last write is never forgotten.
  await member.post('/markers', MARKER);
  const removal = sql`app.placements where record_id = ${id}`;
  const forgetAfter = async (days) => {
    await server.system.rows(sql`
      update app.placements set ended_at = now() - make_interval(days => ${days})
      where record_id = ${id}`);
    await nightlyJobs.forgetOldChanges(server.services);
  };

  // Older transactions, which other databases of the cluster may have, put the forgetting off.
  const settled = sql`select from ${removal} and changed < pg_snapshot_xmin(pg_current_snapshot())`;
  await expect
    .poll(() => server.system.rows(settled), { timeout: 60_000 })
    .toHaveLength(1);

  await forgetAfter(59);
  expect((await recent.step()).lists.markers.removed).toEqual([id]);
  await forgetAfter(61);
  expect(await server.system.rows(sql`select from ${removal}`)).toEqual([]);
  expect((await behind.step()).reset_reason).toBe('too_old');
  expect(behind.lists).toEqual(await listsOf(member));
  expect((await behind.step()).reset).toBe(false);
  expect((await recent.step()).reset).toBe(false);
});

test('a restart keeps every cursor', async () => {
  const mirror = await current(await server.create('member'));
  await beginRun(server.services);
  await beginRun(server.services);
  expect(await mirror.step()).toMatchObject({ reset: false });
});

test("a new time zone moves the offers' days", async () => {
  const own = await started({ FEDERATION_TIME_ZONE: 'Pacific/Pago_Pago' });
  const member = await own.create('member');
  await createOffer(own.staff, { from: 1 });
  await createOffer(own.staff, { to: 0 });
  const mirror = await current(member);
  const zone = 'Pacific/Kiritimati';
  if (postgresUrl) {
    const { url } = await started({
      ...own.environment,
      FEDERATION_TIME_ZONE: zone,
    });
    mirror.client = new Client(url, member.token);
  } else {
    await own.system.rows(
      sql`select set_config('app.time_zone', ${zone}, false)`,
    );
    await beginRun(own.services);
  }
  expect((await mirror.step()).reset).toBe(false);
  expect(mirror.lists.offers).toBeDefined();
  expect(mirror.lists).toEqual(await listsOf(mirror.client));
});

/** Takes a copy by another tool than `backup`, loses one marker, and goes on from the copy. */
async function expectRestoreNoticed(original, copy) {
  const member = await original.create('member');
  await member.post('/markers', MARKER);
  const settings = await copy();
  await member.post('/markers', MARKER);
  const mirror = await current(member);

  const restored = await started(settings);
  mirror.client = new Client(restored.url, member.token);
  // It counts transactions past those that were lost.
  for (let count = 0; count < 5; count++)
    await mirror.client.post('/markers', MARKER);
  expect((await mirror.step()).reset_reason).toBe('restored');
  expect(mirror.lists).toEqual(await listsOf(mirror.client));
  expect(Object.keys(mirror.lists.markers)).toHaveLength(6);
  expect((await mirror.step()).reset).toBe(false);
}

onEmbedded('files that were rolled back count as a restore', async () => {
  const scratch = scratchFolder();
  const [live, copy] = [join(scratch, 'live'), join(scratch, 'copy')];
  await expectRestoreNoticed(await started({ DATA_DIR: live }), () => {
    cpSync(live, copy, { recursive: true });
    return { DATA_DIR: copy };
  });
});

onPostgres('a database loaded from pg_dump counts as a restore', async () => {
  await expectRestoreNoticed(server, async () => {
    const DATABASE_URL = await createDatabase(postgresUrl);
    const input = execFileSync(postgresProgram('pg_dump'), [
      server.environment.DATABASE_URL,
    ]);
    execFileSync(postgresProgram('psql'), ['-q', DATABASE_URL], { input });
    return { DATABASE_URL };
  });
});
