import { existsSync, readFileSync } from 'node:fs';
import { limits, MEGABYTE } from '@hunting/core/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  type Account,
  createPersona,
  multipart,
  staffOf,
} from '../../../testing/client';
import { postMarkers, scatteredWaypoints } from '../../../testing/manyRecords';
import { geoJsonFile, polygon } from '../../../testing/mapFixtures';
import { makePdf } from '../../../testing/pdfFixtures';
import { picture } from '../../../testing/photoFixtures';
import { type RunningServer, startStandIn } from '../../../testing/standIn';
import { DEMO_CENTRE, windingRing } from '../../src/demo/groundShapes';
import { zipOfSpaces } from './zipOfSpaces';

const HEAP_MEGABYTES = 192;
const MOST_GROWTH_MEGABYTES = 150;
const MOST_SECONDS = 60;

let server: RunningServer;
let staff: Account;
let member: Account;
let photosPath: string;

beforeAll(async () => {
  server = await startStandIn({
    empty: true,
    settings: { NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}` },
  });
  staff = await staffOf(server.url);
  member = await createPersona(server.url, 'member');
  photosPath = `/markers/${(await member.post('/markers', marker)).id}/photos`;
});
afterAll(() => server?.stop());

/** Buffers lie outside the capped heap. Only Linux tells this of another process. */
function residentMegabytes() {
  const status = `/proc/${server.pid}/status`;
  return existsSync(status)
    ? Number(/VmRSS:\s*(\d+)/.exec(readFileSync(status, 'utf8'))[1]) / 1024
    : 0;
}

const [marker] = scatteredWaypoints(1);
const details = {
  title: 'Order',
  category: 'forms',
  published_on: '2020-01-01',
};
const oneTooMany = () =>
  polygon(windingRing(DEMO_CENTRE, 9000, limits.verticesPerGround + 1, 1));
const photo = (bytes) => [member, photosPath, multipart({}, { bytes })];
const pdf = (bytes) => [staff, '/documents', multipart(details, { bytes })];
const mapFile = (path, bytes) => [member, path, multipart({}, { bytes })];
const unpacksTooLarge = () =>
  zipOfSpaces(limits.mapFileUnpackedBytes / MEGABYTE + 1);

test.each([
  [
    'a photo of a byte too many',
    '15 MB',
    () => photo(Buffer.alloc(limits.photoBytes + 1)),
  ],
  [
    'a photo of a row too many',
    '50 megapixels',
    async () => photo(await picture(10_000, 5_001).png().toBuffer()),
  ],
  [
    'a PDF of a byte too many',
    '50 MB',
    () => pdf(Buffer.alloc(limits.pdfBytes + 1)),
  ],
  [
    'a PDF of a page too many',
    '2,000 pages',
    async () => pdf(await makePdf(Array(limits.pdfPages + 1).fill(''))),
  ],
  [
    'a map file of a byte too many',
    '100 MB',
    () => mapFile('/grounds/preview', Buffer.alloc(limits.mapFileBytes + 1)),
  ],
  [
    'a small zip of grounds that unpacks too large',
    '500 MB',
    () => mapFile('/grounds/preview', unpacksTooLarge()),
  ],
  [
    'a small zip of waypoints that unpacks too large',
    '500 MB',
    () => mapFile('/markers/preview', unpacksTooLarge()),
  ],
  [
    'a file with a vertex too many',
    '100,000',
    () =>
      mapFile(
        '/grounds/preview',
        geoJsonFile([[{ name: 'Coast' }, oneTooMany()]]),
      ),
  ],
  [
    'a ground with a vertex too many',
    /100,?000 vertices/,
    () => [member, '/grounds', { name: 'Coast', boundary: oneTooMany() }],
  ],
  [
    'a marker too many',
    '10,000 markers',
    async () => {
      await postMarkers(member, limits.markersPerMember - 1);
      return [member, '/markers', marker];
    },
  ],
])(
  '%s is refused by name, on a server short of memory',
  async (_, limit, prepare) => {
    const [caller, path, body] = await prepare();
    const resident = [residentMegabytes()];
    const sampling = setInterval(() => resident.push(residentMegabytes()), 10);
    const { status, data } = await caller
      .send('POST', path, body, { timeout: MOST_SECONDS * 1000 })
      .finally(() => clearInterval(sampling));

    expect([400, 409, 413]).toContain(status);
    expect(data.message).toMatch(limit);
    expect(Math.max(...resident) - resident[0]).toBeLessThan(
      MOST_GROWTH_MEGABYTES,
    );
    expect((await member.get('/me')).id).toBe(member.profile.id);
  },
);
