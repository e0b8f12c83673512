import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { raw, sql } from '../../src/database';
import { serverForFile } from '../support/testServer';
import {
  type AccessRules,
  type Caller,
  EVERYONE,
  type TableRule,
  type World,
} from './rules';
import { features, seedWorld } from './world';

const tableRules = features.flatMap(({ tables }) => Object.entries(tables));

// What removes records or ends sessions goes last.
const lateness = (name: string) =>
  ['DELETE /account', 'POST /auth/sign-out'].includes(name)
    ? 1000
    : name.startsWith('DELETE')
      ? 500 - name.length
      : name.startsWith('GET')
        ? 0
        : 1;
const routeRules = features
  .flatMap((feature) =>
    Object.entries(feature.routes).map(([name, rule]) => ({
      name,
      feature,
      ...('allow' in rule ? rule : { allow: rule }),
    })),
  )
  .sort((a, b) => lateness(a.name) - lateness(b.name));

const server = serverForFile();
let seeded: Map<AccessRules, unknown>;
let world: World;
let operations: Record<string, { requestBody?: { content: object } }>;

beforeAll(async () => {
  ({ world, seeded } = await seedWorld(server));
  const { paths } = await server.guest.get('/openapi.json');
  operations = Object.fromEntries(
    Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
        operation,
      ]),
    ),
  );
});

const sorted = (names: readonly string[] = []) => [...names].sort();

class Undo extends Error {}

/** Whether the caller's statement reaches any of the rows. Nothing that it does is kept. */
async function reaches(
  caller: Caller,
  table: string,
  rule: TableRule,
  action: string,
) {
  const { token } = world[caller];
  const name = raw(table);
  const where = raw(rule.where?.(world) ?? 'true');
  let reached = false;
  await server.system
    .transaction(async (tx) => {
      const granted = async (privilege: string) =>
        (
          await tx.rows<{ attname: string }>(sql`
            select quote_ident(attname) as attname from pg_attribute
            where attrelid = ${table}::regclass and attnum > 0 and not attisdropped
              and attgenerated = '' and attidentity <> 'a'
              and has_column_privilege('hunting_caller', attrelid, attnum, ${privilege})`)
        ).map(({ attname }) => attname);
      const { row } = await tx.one<{ row: object }>(
        sql`select to_jsonb(found) as row from ${name} found where ${where} limit 1`,
      );
      const stored = sql`jsonb_populate_record(null::${name}, ${row})`;
      let statement = sql`select 1 from ${name} where ${where}`;
      if (action === 'delete')
        statement = sql`delete from ${name} where ${where}`;
      if (action === 'update') {
        const [column] = await granted('update');
        if (!column) throw new Undo();
        statement = sql`update ${name} set ${raw(column)} = (${stored}).${raw(column)} where ${where}`;
      }
      if (action === 'insert') {
        const columns = (await granted('insert')).join(', ');
        if (!columns) throw new Undo();
        statement = sql`insert into ${name} (${raw(columns)}) select ${raw(columns)} from ${stored}`;
      }
      const hash = token && server.services.keyedHash('token', token);
      await tx.rows(
        sql`select app.enter(${hash}, ${token ? 'signed_in' : 'anyone'})`,
      );
      reached = await tx
        .rows(action === 'read' ? statement : sql`${statement} returning 1`)
        .then(
          (rows) => rows.length > 0,
          (error) => {
            // A constraint is checked only once the policy has let the row through.
            if (/^23|^HF(409|410)/.test(error.code)) return true;
            if (/^42501|^HF40[134]/.test(error.code)) return false;
            throw error;
          },
        );
      throw new Undo();
    })
    .catch((error) => {
      if (!(error instanceof Undo)) throw error;
    });
  return reached;
}

describe('the database, queried directly', () => {
  test('every table has row-level security and a rule here', async () => {
    const tables = await server.system.rows<{
      name: string;
      secured: boolean;
    }>(sql`
      select oid::regclass::text as name, relrowsecurity as secured from pg_class
      where relkind in ('r', 'p') and relnamespace in ('public'::regnamespace, 'app'::regnamespace)`);
    expect(tables.filter(({ secured }) => !secured)).toEqual([]);
    expect(sorted(tableRules.map(([name]) => name))).toEqual(
      sorted(tables.map(({ name }) => name)),
    );
  });

  test('no view or function opens a way round the policies', async () => {
    expect(
      await server.system.rows(sql`
        select relname::text as name from pg_class
        where relkind in ('v', 'm') and relnamespace::regnamespace::text in ('public', 'app', 'placed')
          and has_table_privilege('hunting_caller', oid, 'select')
          and not coalesce(reloptions::text ~ 'security_invoker=(true|on)', false)
        union all
        select proname::text from pg_proc
        where prosecdef and pronamespace in ('public'::regnamespace, 'app'::regnamespace)
          and not coalesce(proconfig::text like '%search_path%', false)`),
    ).toEqual([]);
  });

  test.each(tableRules)('%s', async (table, rule) => {
    const found: Record<string, string[]> = {};
    const expected: Record<string, string[]> = {};
    for (const action of ['read', 'insert', 'update', 'delete'] as const) {
      expected[action] = sorted(rule[action]);
      found[action] = [];
      for (const caller of sorted(EVERYONE) as Caller[]) {
        if (await reaches(caller, table, rule, action))
          found[action].push(caller);
      }
    }
    expect(found).toEqual(expected);
  });
});

describe('the routes', () => {
  test('every route has a rule here', () => {
    expect(sorted(routeRules.map(({ name }) => name))).toEqual(
      sorted(Object.keys(operations)),
    );
  });

  test.each(routeRules.map((rule) => [rule.name, rule] as const))(
    '%s',
    async (name, { feature, allow, path, body }) => {
      const [method, pattern] = name.split(' ');
      const record = seeded.get(feature);
      const url =
        path?.(record) ?? pattern.replace(/:\w+/g, () => randomUUID());
      const refusals = path ? [401, 403, 404, 410] : [401, 403];
      const content = operations[name].requestBody?.content;
      const isUpload = content && !('application/json' in content);
      const wrong = [];
      const refusedFirst = [...EVERYONE].sort(
        (a, b) => +allow.includes(a) - +allow.includes(b),
      );
      for (const caller of refusedFirst) {
        const client =
          lateness(name) === 1000 && caller !== 'guest'
            ? await server.signIn(world[caller].profile.email)
            : world[caller];
        const data = body?.(record) ?? (method === 'GET' ? undefined : {});
        const { status } = await client.send(method, url, data);
        const mustSucceed = path && !isUpload && (body || method === 'GET');
        const right = allow.includes(caller)
          ? status < (mustSucceed ? 300 : 500) && ![401, 403].includes(status)
          : refusals.includes(status);
        if (!right) wrong.push(`${caller} got ${status}`);
      }
      expect(wrong).toEqual([]);
    },
  );
});
