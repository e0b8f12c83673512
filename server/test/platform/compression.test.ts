import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { publishPdf } from '../../../testing/pdfFixtures';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

/** The bytes as they were sent. */
const get = (path, headers = {}) =>
  server.staff.send('GET', path, undefined, {
    headers: { 'accept-encoding': 'zstd, br, gzip', ...headers },
    responseType: 'arraybuffer',
    decompress: false,
  });
const plainly = async (path) =>
  (await get(path, { 'accept-encoding': 'identity' })).data;

describe("a document's text", () => {
  let path, plain;
  beforeAll(async () => {
    const pages = Array(20).fill('The season opens on the second Sunday.');
    path = (await publishPdf(server.staff, pages)).text_path;
    plain = await plainly(path);
  });

  test('comes compressed when it is asked for whole', async () => {
    const { data, headers } = await get(path);
    expect(gunzipSync(data)).toEqual(plain);
    expect(data.length).toBeLessThan(plain.length / 2);
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'content-length': String(data.length),
      vary: 'accept-encoding',
    });
    const again = await get(path, { 'if-none-match': headers.etag });
    expect(again.status).toBe(304);
  });

  test.each([0, 100])('comes plain by range, from byte %i', async (from) => {
    const { status, data, headers } = await get(path, {
      range: `bytes=${from}-`,
    });
    expect([status, data]).toEqual([206, plain.subarray(from)]);
    expect(headers['content-length']).toBe(String(plain.length - from));
    expect(headers['content-encoding']).toBeUndefined();
  });

  test('comes whole for a client that would join plain bytes to compressed ones', async () => {
    const { etag } = (await get(path)).headers;
    expect(
      await get(path, { range: 'bytes=100-', 'if-range': etag }),
    ).toMatchObject({ status: 200, data: plain });
  });

  test('comes plain for a client that refuses gzip', async () => {
    const { data } = await get(path, { 'accept-encoding': 'gzip;q=0, br' });
    expect(data).toEqual(plain);
  });
});

describe.each(['csv', 'geojson'])('an export as %s', (extension) => {
  const path = `/staff/incidents.${extension}`;

  test('comes compressed', async () => {
    const { data, headers } = await get(path);
    expect(headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(data)).toEqual(await plainly(path));
  });

  test('that fails is never a whole file, nor an error that cannot be read', async () => {
    await server.system.rows(
      sql`revoke execute on function app.identities_of from hunting_caller`,
    );
    const outcome = await server.staff.send('GET', path).then(
      ({ data }) => data.code,
      () => 'cut',
    );
    await server.system.rows(
      sql`grant execute on function app.identities_of to hunting_caller`,
    );
    expect(['forbidden', 'cut']).toContain(outcome);
  });
});
