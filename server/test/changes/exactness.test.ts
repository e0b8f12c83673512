import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { listsOf, Mirror } from '../../../testing/changes/Mirror';
import {
  accessMoves,
  BOUNDARY,
  memberMoves,
  play,
  Scene,
  staffMoves,
  zoneMoves,
} from '../../../testing/changes/moves';
import { type Account, Client } from '../../../testing/client';
import { createDatabase } from '../../../testing/postgres';
import { Dice } from '../../../testing/simulation/dice';
import { runCommand } from '../../../testing/standIn';
import { makeBackup } from '../../src/backup/makeBackup';
import { beginRun } from '../../src/changes';
import { join as joinSql, type Sql, sql } from '../../src/database';
import {
  postgresUrl,
  startTestServer,
  type TestServer,
} from '../support/testServer';
import {
  declaredLists,
  movableClock,
  scratchFolder,
  withSmallPages,
  writeUncommitted,
} from './support';

const STEPS = Number(process.env.STEPS ?? 600);
const SEEDS = (process.env.SEED ?? '1').split(',');

const WAITING_FOR_LOCK = sql`select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

const FURNITURE = [
  sql`insert into grounds (name, registry_code, boundary, area_ha, bbox)
    values ('Official', 'A-1', ${JSON.stringify(BOUNDARY)}, 1, '{-1.5,42.7,-1.4,42.9}')`,
  sql`insert into documents (title, category, published_on, pdf_key, size_bytes, sha256, page_count,
      searchable, text_key, text_size_bytes, text_sha256)
    select 'Order ' || n, 'forms', date '2020-01-01' + n, 'absent', 1,
      repeat('0', 64), 1, false, 'absent', 1, repeat('0', 64)
    from generate_series(1, 4) as n`,
  // Old enough for the notifications that are about to leave the list.
  sql`update profiles set created_at = now() - interval '40 days'`,
];

/** Writes that no route makes quickly, or that can be held uncommitted. */
function directWrite(scene: Scene): Sql {
  const word = scene.word();
  const { id } = scene.one(...scene.members).profile;
  const anyOf = (table: Sql, name: Sql) =>
    sql`(select id from ${table} order by md5(${name} || ${word}) limit 1)`;
  return scene.one(
    sql`insert into markers (profile_id, type, name, lat, lon) values (${id}, 'blind', ${word}, 0, 0)`,
    sql`update markers set name = ${word} where id = ${anyOf(sql`markers`, sql`name`)}`,
    sql`delete from markers where id = ${anyOf(sql`markers`, sql`name`)}`,
    sql`update grounds set name = ${word} where owner_profile_id is null`,
    sql`update grounds set archived_at = case when archived_at is null then now() end
      where owner_profile_id is null`,
    sql`update sponsors set address = ${word} where id = ${anyOf(sql`sponsors`, sql`name`)}`,
    sql`insert into news (title, body) values (${word}, ${word})`,
    sql`delete from news where id = ${anyOf(sql`news`, sql`title`)}`,
    sql`update documents set withdrawn = not withdrawn where id = ${anyOf(sql`documents`, sql`title`)}`,
    sql`update profiles set notify_news = not notify_news where id = ${id}`,
    sql`select app.notify_members('news', ${word}, '', 'news', gen_random_uuid(),
      now() - interval '29 days')`,
  );
}

/** One federation on one database, with several servers where the engine allows it. */
async function startServers(settings = {}) {
  const first = await startTestServer(settings);
  const all = postgresUrl
    ? [first, await startTestServer(first.environment)]
    : [first];
  const feeds = [first.url, await withSmallPages(all.at(-1), 2)];
  feeds.push(await withSmallPages(first, 9));
  const stop = async () => {
    for (const server of all.splice(0).reverse()) await server.stop();
  };
  onTestFinished(stop);
  return { first, all, feeds, stop };
}

async function visibleIds(server: TestServer, client: Account) {
  const lists = declaredLists
    .filter(({ access }) => client.token || access === 'anyone')
    .map(({ select }) => sql`select id from (${select}) as item`);
  const rows = await server.dbAs(client).rows(joinSql(lists, ' union all '));
  // A direct write can give a marker to a member who has lapsed.
  const own = await server.system.rows(
    sql`select id from markers where profile_id = ${client.profile?.id ?? null}`,
  );
  return [...rows, ...own].map(({ id }) => id);
}

test.each(SEEDS)(
  'every copy ends equal to the lists, and hears only of what it could see (seed %s)',
  async (seed) => {
    const dice = new Dice(seed);
    // Apart, since the number of pages hangs on random ids, and must not shift the seed's moves.
    const routing = new Dice(`routing ${seed}`);
    const scratch = scratchFolder();
    const moveClock = movableClock();
    let servers = await startServers();
    const { first } = servers;
    const members = [
      await first.create('member'),
      await first.create('member'),
    ];
    // One of the staff is a member too, and so has wider policies.
    const second = await first.create('staff');
    await first.system.batch([
      ...FURNITURE,
      sql`update profiles set membership_status = 'active', membership_expires = app.today() + 300
        where id = ${second.profile.id}`,
    ]);
    members.push(second);

    const reach = ({ token }: Client) =>
      new Client(routing.pick(servers.all).url, token);
    const scene = new Scene(dice, first.staff, members, reach);
    const callers = [first.guest, ...members] as Account[];
    const everVisible = new Map(callers.map(({ token }) => [token, new Set()]));
    const mirrors = [...callers, members[0]].map((one) => new Mirror(one));
    const reasons = new Set();
    const listsRemovedFrom = new Set();
    const uncommitted = [];

    async function noteVisible() {
      for (const caller of callers)
        for (const id of await visibleIds(servers.first, caller))
          everVisible.get(caller.token).add(id);
    }

    async function step(mirror: Mirror) {
      const { token } = mirror.client;
      mirror.client = new Client(routing.pick(servers.feeds), token);
      mirror.ground = scene.idOf(`/grounds:${members[0].profile.id}`);
      const answer = await mirror.step();
      reasons.add(answer.reset_reason);
      for (const [name, { changed, removed }] of Object.entries(answer.lists)) {
        const seen = everVisible.get(token);
        expect(
          removed.filter((id) => !seen.has(id)),
          name,
        ).toEqual([]);
        expect(changed.filter(({ id }) => removed.includes(id))).toEqual([]);
        changed.forEach(({ id }) => seen.add(id));
        if (removed.length > 0) listsRemovedFrom.add(name);
      }
      return answer.more;
    }

    async function compare(mirror: Mirror) {
      const before = await listsOf(reach(mirror.client));
      while (await step(mirror));
      if (isDeepStrictEqual(mirror.lists, before)) return;
      // The clock runs on, and may have brought something since.
      if (isDeepStrictEqual(await listsOf(reach(mirror.client)), before))
        expect(mirror.lists).toEqual(before);
      await compare(mirror);
    }

    async function commitAll() {
      while (uncommitted.length > 0) {
        await uncommitted.shift()();
        await noteVisible();
      }
    }

    /** A write that waits for an uncommitted one is let through. */
    async function write(work: Promise<unknown>) {
      const ended = work.then(() => true);
      while (uncommitted.length > 0) {
        if (await Promise.race([ended, sleep(20, false)])) break;
        const waiting = await servers.first.system.rows(WAITING_FOR_LOCK);
        if (waiting.length > 0) await commitAll();
      }
      await ended;
    }

    const moves = {
      member: () => write(play(scene, memberMoves)),
      staff: () => write(play(scene, staffMoves)),
      zone: () => write(play(scene, zoneMoves)),
      lapse: () => write(accessMoves.lapse(scene, dice.pick(members))),
      renew: () => write(accessMoves.renew(scene, dice.pick(members))),
      direct: () => write(servers.first.system.rows(directWrite(scene))),
      async late() {
        if (!postgresUrl) return moveClock(scene.one(0.5, 1, 1, -1, -0.5));
        const begun = writeUncommitted(servers.first, directWrite(scene));
        await write(begun);
        uncommitted.push(await begun);
      },
      // Any of them, so that transactions commit in another order than they began.
      commit: () =>
        uncommitted.splice(dice.below(uncommitted.length), 1)[0]?.(),
      page: () => step(dice.pick(mirrors)),
      lostReply: () => dice.pick(mirrors).ask(),
      compare: () => compare(dice.pick(mirrors)),
      switchAccount: () => void (mirrors.at(-1).client = dice.pick(callers)),
      restart: () => beginRun(servers.first.services),
      prune: () =>
        servers.first.system.rows(sql`select app.forget_removals(now())`),
    };

    async function restore() {
      await commitAll();
      const { APP_SECRET } = servers.first.environment;
      const settings = {
        APP_SECRET,
        DATA_DIR: join(scratch, 'restored'),
        DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl)),
      };
      await runCommand(['restore', join(scratch, 'backup')], settings);
      await servers.stop();
      servers = await startServers(settings);
      for (const mirror of mirrors) await step(mirror);
    }

    for (const mirror of mirrors) await step(mirror);
    for (let at = 0; at < STEPS; at++) {
      if (at === Math.floor(STEPS * 0.7)) {
        const { services, environment } = servers.first;
        await makeBackup(
          services,
          environment.APP_SECRET,
          join(scratch, 'backup'),
        );
      }
      if (at === Math.floor(STEPS * 0.85)) await restore();
      const name = dice.weighted({
        member: 44,
        staff: 50,
        zone: 10,
        direct: 12,
        late: 10,
        commit: 7,
        lapse: 1,
        renew: 5,
        page: 50,
        lostReply: 3,
        compare: 12,
        switchAccount: 2,
        restart: 1,
        prune: 1,
      });
      await moves[name]();
      await noteVisible();
    }
    await commitAll();
    for (const mirror of mirrors) await compare(mirror);

    // The run has met what it is about.
    expect(reasons).toContain('restored');
    expect(listsRemovedFrom.size).toBeGreaterThan(3);
    expect(scene.accepted.size).toBeGreaterThan(25);
  },
  600_000,
);
