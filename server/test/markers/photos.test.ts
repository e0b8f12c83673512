import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { multipart } from '../../../testing/client';
import { jpegFile, picture } from '../../../testing/photoFixtures';
import { hasSamples, samplesFolder } from '../../../testing/samples';
import { keysInUse, removeReleasedFiles } from '../../src/files/cleanUp';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
let member, marker;
const newMarker = async () => {
  marker = `/markers/${(await member.post('/markers', { type: 'blind', name: 'Seat', lat: 1, lon: 2 })).id}`;
};
beforeEach(async () => {
  member = await server.create('member');
  await newMarker();
});

const send = (bytes, id = randomUUID(), as = member) =>
  as.send('POST', `${marker}/photos`, multipart({ id }, { bytes }));
const listed = async () => (await member.list('/markers'))[0].photo_paths;
const plain = async () => (await jpegFile()).bytes;

async function expectNoStrayFiles() {
  await removeReleasedFiles(server.services);
  const stored = new Set();
  for await (const { key } of server.services.files.list()) stored.add(key);
  expect(stored).toEqual(await keysInUse(server.system));
}

async function expectBare(bytes) {
  const { format, exif, xmp, iptc, icc, orientation, width, height } =
    await sharp(bytes).metadata();
  expect({ format, exif, xmp, iptc, icc, orientation }).toEqual({
    format: 'jpeg',
  });
  return { width, height };
}

test('a photo is stored upright at 1600 px with no metadata, a thumbnail and its hash', async () => {
  const redLeft = {
    input: await picture(1600, 2000, 'red').png().toBuffer(),
    left: 0,
    top: 0,
  };
  const onItsSide = await picture(3200, 2000, 'blue')
    .composite([redLeft])
    .withExif({
      IFD0: { Make: 'Camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 48/1 0/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { data: photo } = await send(onItsSide);
  const stored = await member.bytes(photo.path);
  expect(await expectBare(stored)).toEqual({ width: 1000, height: 1600 });
  const [red, , blue] = await sharp(stored)
    .extract({ left: 999, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
  expect(photo).toMatchObject({
    width: 1000,
    size_bytes: stored.length,
    sha256: createHash('sha256').update(stored).digest('hex'),
  });
  expect(
    await expectBare(await member.bytes(`${photo.path}/thumbnail`)),
  ).toEqual({ width: 250, height: 400 });
  expect(await listed()).toEqual([photo.path]);
});

test('repeating an upload makes no twin, even at the same moment', async () => {
  const [id, bytes] = [randomUUID(), await plain()];
  const replies = [
    ...(await Promise.all([send(bytes, id), send(bytes, id)])),
    await send(bytes, id),
  ];
  expect(replies.map(({ data }) => data.path)).toEqual(
    Array(3).fill(`${marker}/photos/${id}`),
  );
  expect(await listed()).toHaveLength(1);
  await expectNoStrayFiles();
});

test('only five photos fit, and removing one makes room but never lets it back', async () => {
  const bytes = await plain();
  const replies = await Promise.all(
    Array.from({ length: 7 }, () => send(bytes)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    201, 201, 201, 201, 201, 409, 409,
  ]);
  const { data: removed } = replies.find(({ status }) => status === 201);
  await member.delete(removed.path);
  await member.delete(removed.path);
  expect(await send(bytes, removed.id)).toMatchObject({
    status: 410,
    data: { code: 'photo_removed' },
  });
  expect((await member.send('GET', removed.path)).status).toBe(404);
  expect((await send(bytes)).status).toBe(201);
  expect(await listed()).toHaveLength(5);
  await expectNoStrayFiles();
});

test('the files go with their marker or account, and nobody else can attach one', async () => {
  const before = (await keysInUse(server.system)).size;
  await send(await plain());
  expect(
    (await send(await plain(), randomUUID(), await server.create('member')))
      .status,
  ).toBe(404);
  await member.delete(marker);
  expect(await send(await plain())).toMatchObject({
    status: 410,
    data: { code: 'deleted' },
  });
  await newMarker();
  await send(await plain());
  await member.delete('/account');
  expect((await keysInUse(server.system)).size).toBe(before);
  await expectNoStrayFiles();
});

test.each([
  [
    'HEIC',
    415,
    async () =>
      Buffer.from(`\0\0\0\x18ftypheic\0\0\0\0mif1heic${'\0'.repeat(64)}`),
  ],
  ['PDF', 415, async () => Buffer.from('%PDF-1.7\n')],
  [
    'not a photo',
    415,
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'damaged',
    422,
    async () => (await jpegFile(800, 800)).bytes.subarray(0, 1500),
  ],
  ['50 megapixels', 413, () => picture(7100, 7100).jpeg().toBuffer()],
  ['15 MB', 413, async () => Buffer.alloc(15 * 1024 * 1024 + 1)],
])('a refusal says "%s"', async (cause, status, make) => {
  expect(await send(await make())).toMatchObject({
    status,
    data: { message: expect.stringContaining(cause) },
  });
  expect(await listed()).toEqual([]);
});

test.skipIf(!hasSamples)(
  'every sample photo is stored upright and bare, or its format is named',
  async () => {
    const sample = (name) => readFileSync(join(samplesFolder, 'photos', name));
    const { _about, ...expected } = JSON.parse(
      sample('expected.json').toString(),
    );
    for (const [name, { mime, width, height }] of Object.entries(expected)) {
      const { data } = await send(sample(name));
      if (mime === 'image/heic') {
        expect(data.message).toContain('HEIC');
        continue;
      }
      const scale = Math.min(1, 1600 / Math.max(width, height));
      expect([name, await expectBare(await member.bytes(data.path))]).toEqual([
        name,
        {
          width: Math.round(width * scale),
          height: Math.round(height * scale),
        },
      ]);
    }
  },
);
