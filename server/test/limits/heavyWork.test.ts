import { execFileSync } from 'node:child_process';
import { setMaxListeners } from 'node:events';
import { open } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { MEGABYTE } from '@hunting/core/limits';
import sharp from 'sharp';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { multipart } from '../../../testing/client';
import { registerOfSquares } from '../../../testing/manyRecords';
import { polygon, square } from '../../../testing/mapFixtures';
import { makePdf } from '../../../testing/pdfFixtures';
import { jpegFile, picture } from '../../../testing/photoFixtures';
import { newSpoolPath } from '../../src/files/spool';
import { toApiError } from '../../src/http/toApiError';
import { redraw, refuseAsDamaged } from '../../src/photos/redraw';
import { WaitingLine } from '../../src/WaitingLine';
import { runInWorker } from '../../src/workerPool';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
const MAP_FILE = { bytes: registerOfSquares(2) };
const GROUND = { name: 'Oak', boundary: polygon(square(1, 42, 0.01)) };
const LARGE_GROUND = JSON.stringify(GROUND).padEnd(MEGABYTE);
const AS_JSON = { 'content-type': 'application/json' };
const BUSY = { status: 503, code: 'busy', retryAfter: '5' };
/** Less than a line's longest wait, which would also empty it. */
const PATIENTLY = { timeout: 15_000 };

// Only watched, to know when a request has reached a line.
const joinLine = vi.spyOn(WaitingLine.prototype, 'run');
const lineWith = (mostWaiting) =>
  joinLine.mock.contexts.find((line) => line.rules.mostWaiting === mostWaiting);
const placesOf = ({ profile }) =>
  [...new Set(joinLine.mock.contexts)].reduce(
    (sum, line) => sum + (line.placesOf.get(profile.id) ?? 0),
    0,
  );
const untilWaitingForWorkers = (count) =>
  expect.poll(() => lineWith(32).waiting, PATIENTLY).toBe(count);

let other;
beforeAll(async () => void (other = await server.create('member')));

const outcomeOf = ({ status, data, headers }) => ({
  status,
  code: data.code,
  retryAfter: headers['retry-after'],
});

const preview = (client, signal = undefined) =>
  client.send('POST', '/grounds/preview', multipart({}, MAP_FILE), { signal });

async function photosPathOf(member) {
  const marker = { type: 'other', name: 'Oak', lat: 42, lon: 1 };
  return `/markers/${(await member.post('/markers', marker)).id}/photos`;
}

/** Keeps a worker at a file without end, until it is abandoned. */
async function occupyWorker(owner = undefined) {
  const path = join(server.environment.DATA_DIR, crypto.randomUUID());
  execFileSync('mkfifo', [path]);
  const controller = new AbortController();
  const ending = runInWorker(
    'readWaypoints',
    { path },
    {
      seconds: 600,
      megabytes: 1000,
      ticket: { owner, signal: controller.signal },
    },
  ).catch((reason) => reason);
  const pipe = await open(path, 'w');
  const abandon = () => (controller.abort('abandoned'), ending);
  onTestFinished(() => abandon().then(() => pipe.close()));
  return { pipe, abandon };
}

/** Sends the start of a body and no more. */
function stall({ token }, path, headers, start) {
  const sending = request(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  sending.on('error', () => {}).write(start);
  return sending;
}

test('an abandoned job is killed while it runs', async () => {
  const { pipe, abandon } = await occupyWorker();
  expect(await abandon()).toBe('abandoned');
  await expect
    .poll(() => pipe.write(' ').catch(({ code }) => code), PATIENTLY)
    .toBe('EPIPE');
});

test('every kind of job leaves the line when its client hangs up', async () => {
  const member = await server.create('member');
  const photosPath = await photosPathOf(member);
  await Promise.all([occupyWorker(), occupyWorker()]);
  const crossed = polygon([
    [1, 42],
    [2, 43],
    [2, 42],
    [1, 43],
    [1, 42],
  ]);
  const progressive = await picture(4000, 3000)
    .jpeg({ progressive: true })
    .toBuffer();
  const details = {
    title: 'Law',
    category: 'forms',
    published_on: '2026-01-01',
  };
  const controller = new AbortController();
  const { signal } = controller;
  const sent = Promise.allSettled(
    [
      [member, '/grounds/preview', multipart({}, MAP_FILE)],
      [member, '/markers/preview', multipart({}, MAP_FILE)],
      [member, '/grounds', { ...GROUND, boundary: crossed }],
      [member, photosPath, multipart({}, { bytes: progressive })],
      [
        server.staff,
        '/documents',
        multipart(details, { bytes: await makePdf(['Text']) }),
      ],
    ].map(([client, path, body]) =>
      client.send('POST', path, body, { signal }),
    ),
  );
  await untilWaitingForWorkers(5);
  controller.abort();
  await sent;
  await untilWaitingForWorkers(0);
  await expect.poll(() => placesOf(member), PATIENTLY).toBe(0);
});

test('a member has one worker and four places, on all their phones together', async () => {
  const member = await server.create('member');
  const secondPhone = await server.signIn(member.profile.email);
  const { abandon } = await occupyWorker(member.profile.id);
  const waiting = [preview(member), preview(secondPhone), preview(member)];
  await untilWaitingForWorkers(3);

  expect(outcomeOf(await preview(secondPhone))).toEqual(BUSY);
  expect((await preview(other)).data.items).toHaveLength(2);
  expect(lineWith(32).waiting).toBe(3);

  await abandon();
  for (const { data } of await Promise.all(waiting)) {
    expect(data.items).toHaveLength(2);
  }
});

test('a full line turns members away, and makes room for staff', async () => {
  const [{ abandon }] = await Promise.all([occupyWorker(), occupyWorker()]);
  const crowd = new AbortController();
  setMaxListeners(32, crowd.signal);
  const ticket = { rank: 1, signal: crowd.signal };
  const crowded = Promise.allSettled(
    Array.from({ length: 32 }, () =>
      runInWorker('readWaypoints', {}, { seconds: 1, megabytes: 100, ticket }),
    ),
  );
  expect(outcomeOf(await preview(other))).toEqual(BUSY);

  const staffs = preview(server.staff);
  await expect.poll(() => placesOf(server.staff), PATIENTLY).toBe(2);
  crowd.abort();
  await Promise.all([crowded, abandon()]);
  expect((await staffs).data.items).toHaveLength(2);
});

test('a member sends ten bodies at once, and has the places back when they are cut off', async () => {
  const member = await server.create('member');
  const photosPath = await photosPathOf(member);
  const form = { 'content-type': 'multipart/form-data; boundary=b' };
  const inFile =
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nstart';
  const starts = [
    [photosPath, form, '--b'],
    [photosPath, form, inFile],
    [photosPath, form, `${inFile}\r\n--b\r\n`],
    ['/grounds', AS_JSON, '{"name":'],
    ['/markers/batch', AS_JSON, '{'],
  ];
  const stalled = [...starts, ...starts].map((start) =>
    stall(member, ...start),
  );
  await expect.poll(() => placesOf(member), PATIENTLY).toBe(10);

  const photo = await jpegFile();
  const sendPhoto = () => member.send('POST', photosPath, multipart({}, photo));
  const sendGround = (client) =>
    client.send('POST', '/grounds', LARGE_GROUND, {
      headers: AS_JSON,
      transformRequest: [],
    });
  expect(outcomeOf(await sendPhoto())).toEqual(BUSY);
  expect(outcomeOf(await sendGround(member))).toEqual(BUSY);
  expect((await sendGround(other)).status).toBe(201);
  await member.post('/grounds', GROUND);

  stalled.forEach((sending) => sending.destroy());
  await expect.poll(() => placesOf(member), PATIENTLY).toBe(0);
  expect((await sendPhoto()).status).toBe(201);
  expect((await sendGround(member)).status).toBe(201);
});

test('a large body is not parsed before its turn', async () => {
  const member = await server.create('member');
  const send = (text) =>
    member.send('POST', '/grounds', text.padEnd(MEGABYTE), {
      headers: AS_JSON,
      transformRequest: [],
    });
  const { abandon } = await occupyWorker(member.profile.id);
  const flat = polygon([
    [1, 42],
    [2, 42],
    [3, 42],
    [1, 42],
  ]);
  const first = send(JSON.stringify({ ...GROUND, boundary: flat }));
  await untilWaitingForWorkers(1);
  const malformed = send('{');
  await expect.poll(() => lineWith(64).waiting, PATIENTLY).toBe(1);

  await abandon();
  expect((await first).data.field).toBe('boundary');
  expect(outcomeOf(await malformed)).toMatchObject({
    status: 400,
    code: 'invalid_request',
  });
});

test('a large body of unstated length is refused at its limit', async () => {
  const body = Readable.from(Array(9).fill(LARGE_GROUND));
  const { status, data } = await other.send('POST', '/grounds', body, {
    headers: AS_JSON,
  });
  expect([status, data.message]).toEqual([
    413,
    'This request can be at most 8 MB.',
  ]);
});

test('a picture that must be unpacked whole is redrawn by a worker, or refused as damaged', async () => {
  const path = await photosPathOf(other);
  const bytes = await picture(4000, 3000).png({ progressive: true }).toBuffer();
  const photo = await other.upload(path, {}, { bytes });
  expect(await sharp(await other.bytes(photo.path)).metadata()).toMatchObject({
    format: 'jpeg',
    width: photo.width,
    height: (photo.width * 3) / 4,
  });
  const cut = multipart({}, { bytes: bytes.subarray(0, bytes.length / 2) });
  expect((await other.send('POST', path, cut)).data.code).toBe('damaged_photo');
});

test.each([
  ['whose spooled file is gone', () => redraw(newSpoolPath(), {})],
  [
    'that ran out of time',
    () => picture(20_000, 10_000).blur(60).timeout({ seconds: 1 }).toBuffer(),
  ],
])('a photo %s is to be sent again, not called damaged', async (_, draw) => {
  const failure = await draw().catch(refuseAsDamaged('JPG')).catch(toApiError);
  expect(failure).toMatchObject({ status: 500, code: 'server_error' });
});
