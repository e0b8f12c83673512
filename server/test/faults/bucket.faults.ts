import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startBucket } from '../../../testing/bucket';
import { makePdf, publishPdf } from '../../../testing/pdfFixtures';
import { jpegFile } from '../../../testing/photoFixtures';
import { sql } from '../../src/database';
import { bucketStore } from '../../src/files/bucketStore';
import { startTestServer } from '../support/testServer';

let bucket, server, member, photosPath;

beforeAll(async () => {
  bucket = await startBucket();
  server = await startTestServer({ S3_URL: bucket.url });
  member = await server.create('member');
  const marker = { type: 'other', name: 'Oak', lat: 42, lon: 1 };
  photosPath = `/markers/${(await member.post('/markers', marker)).id}/photos`;
});

afterAll(async () => {
  await server?.stop();
  await bucket?.remove();
});

test('downloads that nobody reads leave uploads and other downloads their sockets', async () => {
  // Larger than every buffer on the way, so that each download stalls.
  const pdf = await makePdf(['A page'], { padding: 30_000_000 });
  const { file_path } = await publishPdf(server.staff, pdf);
  const stalled = Array.from({ length: 60 }, () => get(server.url + file_path));
  onTestFinished(() => stalled.forEach((request) => request.destroy()));
  const replies = await Promise.all(
    stalled.map((request) => once(request, 'response')),
  );
  expect(replies.map(([reply]) => reply.statusCode)).toEqual(
    Array(60).fill(200),
  );

  const photo = await member.upload(photosPath, {}, await jpegFile());
  expect(await member.bytes(photo.path)).toHaveLength(photo.size_bytes);
  expect((await member.bytes(file_path)).equals(pdf)).toBe(true);
});

test('a missing object is no outage, but a missing bucket is', async () => {
  const photo = await member.upload(photosPath, {}, await jpegFile());
  const { key } = await server.system.one(
    sql`select file_key::text as key from marker_photos where id = ${photo.id}`,
  );
  const { files } = server.services;
  await files.remove(key);
  const { status, data, headers } = await member.send('GET', photo.path);
  expect([status, data.code, headers['retry-after']]).toEqual([
    404,
    'file_missing',
    undefined,
  ]);
  await expect(files.read(key)).rejects.toMatchObject({ code: 'file_missing' });

  const gone = bucketStore(`${bucket.url}-gone`);
  const outage = { status: 503, code: 'file_store_unavailable' };
  await expect(gone.size(key)).rejects.toMatchObject(outage);
  await expect(gone.read(key)).rejects.toMatchObject(outage);
});
