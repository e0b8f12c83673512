import { randomUUID } from 'node:crypto';
import { limits } from '@hunting/core/limits';
import { beforeAll, expect, test } from 'vitest';
import { sql } from '../../src/database';
import { postgresUrl, serverForFile } from '../support/testServer';
import { FIELDS, refusal, report } from './support';

// Fourteen hours ahead of UTC, all year.
const server = serverForFile({ FEDERATION_TIME_ZONE: 'Pacific/Kiritimati' });
const DAY_SECONDS = 24 * 3600;
let member, answers, filed;

const send = (id = randomUUID()) =>
  member.send('POST', '/incidents', { ...FIELDS, id });

beforeAll(async () => {
  member = await server.create('member');
  const repeated = randomUUID();
  await Promise.all([send(repeated), send(repeated), send(repeated)]);
  answers = [];
  await Promise.all(
    Array.from({ length: 8 }, async () => {
      for (let n = 0; n < 15; n += 1) answers.push(await send());
    }),
  );
  filed = await member.list('/incidents');
});

test('of 121 reports sent side by side, one of them three times, exactly 100 are taken', () => {
  expect(filed).toHaveLength(limits.incidentsPerDay);
  expect(answers.filter(({ status }) => status !== 201).map(refusal)).toEqual(
    Array(21).fill([429, 'too_many_reports']),
  );
});

test('the refusal names the limit, and asks to wait until the federation’s midnight', async () => {
  const { data, headers } = await send();
  expect(data.message).toContain(
    `${limits.incidentsPerDay} incident reports a day`,
  );
  const then = Date.now() + 1000 * (Number(headers['retry-after']) + 30);
  const pastMidnight = (then / 1000 + 14 * 3600) % DAY_SECONDS;
  expect(pastMidnight).toBeLessThan(60);
});

test('at the limit, a repeat and an edit are still answered, and so is another member', async () => {
  const [{ id, reference }] = filed;
  expect(await send(id)).toMatchObject({ status: 201, data: { reference } });
  expect(
    await member.put(`/incidents/${id}`, { category: 'other' }),
  ).toMatchObject({ category: 'other' });
  expect(await report(await server.create('member'))).toMatchObject({
    status: 'submitted',
  });
});

test('deleting a report makes no room', async () => {
  await member.delete(`/incidents/${filed[1].id}`);
  expect(refusal(await send())).toEqual([429, 'too_many_reports']);
});

test('a report that was refused is taken the next day', async () => {
  const id = randomUUID();
  expect((await send(id)).status).toBe(429);
  await server.system.rows(sql`update reports_today set day = day - 1`);
  expect(await send(id)).toMatchObject({ status: 201, data: { id } });
});

test.runIf(postgresUrl)(
  'a report waits for the deletion of its account, and holds nothing that the deletion needs',
  async () => {
    const leaver = await server.create('member');
    const { id } = leaver.profile;
    await report(leaver);
    let late;
    await server.system.transaction(async (tx) => {
      await tx.rows(sql`select from profiles where id = ${id} for update`);
      late = leaver.send('POST', '/incidents', FIELDS);
      await expect
        .poll(
          () =>
            server.system.rows(sql`select from pg_stat_activity
              where datname = current_database() and wait_event_type = 'Lock'`),
          { timeout: 10_000 },
        )
        .toHaveLength(1);
      await tx.rows(
        sql`select from reports_today where profile_id = ${id} for update nowait`,
      );
      await tx.rows(sql`delete from profiles where id = ${id}`);
    });
    expect(refusal(await late)).toEqual([401, 'unauthenticated']);
  },
);
