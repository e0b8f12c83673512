import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { multipart } from '../../../testing/client';
import { raw, sql } from '../../src/database';
import { seedDemo } from '../../src/demo';
import { demoAccounts } from '../../src/demo/accounts';
import { features } from '../../src/features';
import { serverForFile } from '../support/testServer';

const server = serverForFile({ STAFF_EMAILS: 'staff@demo.example' });
let paths;
let knownIds: Record<string, string[]>;

beforeAll(async () => {
  await server.system.rows(sql`delete from profiles`);
  await seedDemo(server.services);
  ({ paths } = await server.guest.get('/openapi.json'));
  const tables = await server.system.rows(sql`
    select table_name::text from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'`);
  knownIds = {};
  for (const { table_name } of tables) {
    const rows = await server.system.rows(
      sql`select id from ${raw(table_name)} limit 3`,
    );
    knownIds[table_name] = rows.map(({ id }) => id);
  }
});

const awkward = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    '\ud800',
    "'; --",
    '%',
    '\\',
    'x'.repeat(20_000),
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    -1,
    2 ** 31,
    2 ** 53,
    1e308,
    1e-320,
    0.5,
    [],
    [[]],
    {},
    null,
  ),
);

/** Values that fit a JSON schema, so that the one bad value in a request gets past the others. */
function fitting(schema, ids) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices)
    return fc.oneof(...choices.map((choice) => fitting(choice, ids)));
  if (schema.enum ?? schema.const)
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(
        ([name, field]) => [name, fitting(field, ids)],
      );
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case 'array':
      return fc.array(
        fitting(schema.items ?? schema.prefixItems?.[0] ?? {}, ids),
        {
          minLength: schema.minItems ?? 0,
          maxLength: Math.max(2, schema.minItems ?? 0),
        },
      );
    case 'integer':
    case 'number':
      return fc.integer({
        min: Math.max(schema.minimum ?? -99, -99),
        max: Math.max(Math.min(schema.maximum ?? 99, 99), schema.minimum ?? 0),
      });
    case 'boolean':
      return fc.boolean();
    case 'string':
      if (/uid$/.test(schema.format)) return fc.constantFrom(...ids);
      if (schema.format === 'date')
        return fc.constantFrom('2027-03-01', '2099-01-01');
      if (schema.format === 'date-time')
        return fc.constantFrom(
          '2027-03-01T08:00:00Z',
          '2099-01-01T08:00:00+01:00',
        );
      return fc.constantFrom('Some ordinary text', '948123456');
    default:
      return fc.constant(null);
  }
}

function malformed(schema, ids) {
  const names = Object.keys(schema.properties ?? {});
  if (names.length === 0) return awkward;
  const spoilt = fc
    .tuple(fitting(schema, ids), fc.constantFrom(...names), awkward)
    .map(([fields, name, value]) => ({ ...fields, [name]: value }));
  return fc.oneof(
    { arbitrary: spoilt, weight: 6 },
    { arbitrary: fitting(schema, ids), weight: 2 },
    awkward,
  );
}

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value))
    .toWellFormed()
    .slice(0, 400);
const textFields = (fields) =>
  Object.fromEntries(
    Object.entries(Object(fields))
      .slice(0, 20)
      .map(([name, value]) => [name, asText(value)]),
  );

function parameterSchema({ parameters }, place) {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(
      here.map(({ name, schema }) => [name, schema]),
    ),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

const routes = features
  .flatMap((feature) => feature.routes)
  .sort(
    (a, b) =>
      +(a.method === 'DELETE') - +(b.method === 'DELETE') ||
      +(a.url === '/account') - +(b.url === '/account'),
  );

test.each(routes)(
  '$method $url never answers 500',
  async ({ method, url, access }) => {
    const operation =
      paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const caller = await server.signIn(
      demoAccounts[access === 'staff' ? 'staff' : 'member'].email,
    );
    const table =
      Object.keys(knownIds).find((name) => url.includes(`/${name}`)) ??
      'profiles';
    const ids = [randomUUID(), ...knownIds[table]];
    const [type, content] =
      Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const isUpload = type === 'multipart/form-data';
    const pathSchema = parameterSchema(operation, 'path');

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          { arbitrary: fitting(pathSchema, ids), weight: 4 },
          malformed(pathSchema, ids),
        ),
        malformed(parameterSchema(operation, 'query'), ids),
        malformed(content?.schema ?? {}, [
          randomUUID(),
          ...Object.values(knownIds).flat(),
        ]),
        fc.uint8Array({ maxLength: 64 }),
        async (params, query, body, bytes) => {
          const path = url.replace(/:(\w+)/g, (_, name) =>
            encodeURIComponent(asText(params?.[name] ?? '-')),
          );
          const data = isUpload
            ? multipart(textFields(body), { bytes })
            : JSON.stringify(body);
          const answer = await caller.send(
            method,
            path,
            method === 'GET' ? undefined : data,
            {
              params: textFields(query),
              headers: isUpload ? {} : { 'content-type': 'application/json' },
            },
          );
          expect(answer.status).toBeLessThan(500);
          if (
            answer.status >= 400 &&
            answer.headers['content-type'].includes('json')
          ) {
            expect(answer.data).toMatchObject({
              code: expect.any(String),
              message: expect.any(String),
            });
          }
        },
      ),
      // An upload may start a worker, which takes a moment.
      { seed: 2027, numRuns: isUpload ? 8 : 60, endOnFailure: true },
    );
  },
);

test.each([
  ['cut-off JSON', '{"email":', 'application/json', 400],
  ['another content type', '<email/>', 'application/xml', 415],
  [
    'a body past the limit',
    JSON.stringify({ email: 'x'.repeat(1_100_000) }),
    'application/json',
    413,
  ],
])('%s is refused clearly', async (_name, body, type, status) => {
  const answer = await server.guest.send(
    'POST',
    '/auth/code',
    Buffer.from(body),
    { headers: { 'content-type': type } },
  );
  expect([answer.status, Object.keys(answer.data)]).toEqual([
    status,
    ['code', 'message', 'key'],
  ]);
});
