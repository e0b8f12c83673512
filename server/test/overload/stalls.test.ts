import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { MEGABYTE } from '@hunting/core/limits';
import { beforeAll, expect, test } from 'vitest';
import { multipart } from '../../../testing/client';
import { makePdf, publishPdf } from '../../../testing/pdfFixtures';
import { STALL_MS } from '../../src/http/overload/cutIfStalled';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
let member, largeFile;
beforeAll(async () => {
  member = await server.create('member');
  const pdf = await makePdf(['Large'], { padding: 20 * MEGABYTE });
  largeFile = (await publishPdf(server.staff, pdf)).file_path;
});

/** Begins a request. `socket` is the server's end, on which a stall is soon noticed. */
async function begin(method, path, headers = {}, body?) {
  const outgoing = request(server.url + path, {
    method,
    agent: false,
    headers: { authorization: `Bearer ${member.token}`, ...headers },
  }).on('error', () => {});
  const answer = new Promise((resolve) => outgoing.on('response', resolve));
  if (body) outgoing.write(body);
  else outgoing.end();
  const [{ socket }] = await once(server.http, 'request');
  expect(socket.timeout).toBe(STALL_MS);
  socket.setTimeout(50);
  const closed = new Promise((resolve) => socket.on('close', resolve));
  return { outgoing, answer, socket, closed };
}

const waypoints = multipart(
  {},
  {
    name: 'walk.gpx',
    bytes: Buffer.from(
      `<gpx><wpt lat="42.8" lon="-1.45"><name>${randomUUID()}</name></wpt></gpx>`,
    ),
  },
);
const upload = waypoints.getBuffer();
const uploadHeaders = waypoints.getHeaders({ 'content-length': upload.length });

test.each([
  ['file', '/markers/preview', uploadHeaders, upload.subarray(0, -60)],
  [
    'JSON',
    '/markers',
    { 'content-type': 'application/json', 'content-length': 100 },
    '{"name":',
  ],
])('a %s upload that has stalled is cut', async (_, path, headers, part) => {
  const { socket, closed } = await begin('POST', path, headers, part);
  await closed;
  expect(socket.bytesWritten).toBe(0);
});

test('a download that has stalled is cut', async () => {
  const { socket, closed, outgoing } = await begin('GET', largeFile);
  await closed;
  outgoing.destroy();
  expect(socket.bytesWritten).toBeLessThan(20 * MEGABYTE);
});

test('a client that is waiting for the server is not cut', async () => {
  const { database } = server.services;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  for (let n = 0; n < database.connections; n += 1)
    void database.withConnection(() => held);
  const reading = await begin('GET', '/me');
  const sending = await begin(
    'POST',
    '/markers/preview',
    uploadHeaders,
    upload.subarray(0, 10),
  );
  for (const { socket } of [reading, sending, reading, sending])
    await once(socket, 'timeout');
  for (const { socket } of [reading, sending]) socket.setTimeout(STALL_MS);
  sending.outgoing.end(upload.subarray(10));
  release();
  expect(await json(await reading.answer)).toMatchObject({
    id: member.profile.id,
  });
  expect((await sending.answer).statusCode).toBe(200);
});
