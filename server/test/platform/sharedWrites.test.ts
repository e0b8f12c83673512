import { describe, expect, test } from 'vitest';
import { sql } from '../../src/database';
import { postgresUrl, serverForFile } from '../support/testServer';

describe.runIf(postgresUrl)('batches that share a write', () => {
  const server = serverForFile();
  const WHERE = sql`select pg_backend_pid() as pid, app.caller_id() as caller, current_user as role`;
  const insert = (name) =>
    sql`insert into markers (type, name, lat, lon) values ('blind', ${name}, 42, -1)`;

  test('run on one connection, each as its own caller', async () => {
    const member = await server.create('member');
    const rows = await Promise.all(
      [server.dbAs(member), server.dbAs(server.guest), server.system].map(
        (db) => db.brief.one(WHERE),
      ),
    );
    const { pid } = rows[0];
    expect(rows).toEqual([
      { pid, caller: member.profile.id, role: 'hunting_caller' },
      { pid, caller: null, role: 'hunting_caller' },
      { pid, caller: null, role: 'federation' },
    ]);
  });

  test.each([
    ['is refused', sql`select app.fail(409, 'conflict', 'No')`],
    ['cannot be parsed', sql`select nonsense from nowhere`],
    ['cannot be bound', sql`select ${'text'}::uuid`],
  ])('commit or fail alone when one %s', async (_, failing) => {
    const member = await server.create('member');
    const { brief } = server.dbAs(member);
    const outcomes = await Promise.allSettled([
      brief.rows(insert('undone'), failing),
      brief.rows(insert('second')),
      brief.rows(insert('undone'), failing),
      brief.rows(insert('fourth')),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual([
      'rejected',
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
    const names = (await member.list('/markers')).map(({ name }) => name);
    expect(names.sort()).toEqual(['fourth', 'second']);
  });

  test('keep their answers when the connection is lost, and the rest may try again', async () => {
    const outcomes = await Promise.all(
      [
        sql`select 1 as status`,
        sql`select pg_terminate_backend(pg_backend_pid()), pg_sleep(60)`,
        sql`select 3 as status`,
      ].map((one) => server.system.brief.one(one).catch((error) => error)),
    );
    expect(outcomes.map(({ status }) => status)).toEqual([1, 503, 503]);
    expect(await server.system.brief.one(sql`select 4 as n`)).toEqual({ n: 4 });
  });
});
