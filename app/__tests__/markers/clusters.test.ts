import fc from 'fast-check';
import { groupNear } from '../../src/helpers/map/groupNear';
import { MOST_PINS, PinClusters } from '../../src/helpers/map/PinClusters';

const pinAt = ([lat, lon], at) => ({
  id: `m${at}`,
  lat,
  lon,
  label: '',
  symbol: 'marker_feeder',
});
const region = (zoom) => ({ box: [-2, 42, -1, 43], zoom });
const total = (pins) => pins.reduce((sum, { count = 1 }) => sum + count, 0);

test('whatever the spread, every pin is counted and few are mounted', () => {
  const step = fc.constantFrom(0, 1e-6, 1e-4, 1e-2);
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 900 }),
      step,
      fc.integer({ min: 0, max: 21 }),
      (count, apart, zoom) => {
        const pins = Array.from({ length: count }, (_, at) =>
          pinAt(
            [42.5 + (at % 30) * apart, -1.5 + Math.floor(at / 30) * apart],
            at,
          ),
        );
        const shown = new PinClusters(String).inView(pins, region(zoom));
        expect(shown.length).toBeLessThanOrEqual(MOST_PINS);
        expect(total(shown)).toBe(count);
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});

test('a new badge reaches its pin and leaves the clusters alone, and a cluster knows its box', () => {
  const clusters = new PinClusters(String);
  const pins = [
    [42.5, -1.5],
    [42.501, -1.5],
    [42.9, -1.1],
  ].map(pinAt);
  const cluster = clusters
    .inView(pins, region(12))
    .find(({ count }) => count === 2);
  const badged = { ...pins[2], badge: 'unsent' };
  const after = clusters.inView([pins[0], pins[1], badged], region(12));
  expect(after).toContain(cluster);
  expect(after).toContain(badged);
  const [, south, , north] = clusters.boxOf(cluster.id);
  expect([south < 42.5, north > 42.501, north < 42.51]).toEqual([
    true,
    true,
    true,
  ]);
  expect(clusters.boxOf('m2')).toBeUndefined();
});

test('a point joins a group only within the radius, and no two groups start within it', () => {
  const share = fc.integer({ min: 0, max: 1000 }).map((n) => 0.4 + n / 10_000);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(share, share), { size: 'medium' }),
      (points) => {
        const radius = 0.01;
        const groups = groupNear(
          points.map(([x]) => x),
          points.map(([, y]) => y),
          radius,
        );
        const apart = (a, b) =>
          Math.hypot(points[a][0] - points[b][0], points[a][1] - points[b][1]);
        expect(groups.flat().sort((a, b) => a - b)).toEqual([...points.keys()]);
        const strays = groups.flatMap((group) =>
          group.filter((at) => apart(group[0], at) > radius * 1.001),
        );
        const tooClose = groups.filter(([a]) =>
          groups.some(([b]) => a !== b && apart(a, b) < radius * 0.999),
        );
        expect([strays, tooClose]).toEqual([[], []]);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('a cluster carries the overdue mark only while it holds something overdue', () => {
  const clusters = new PinClusters(String);
  const [a, b] = [
    [42.5, -1.5],
    [42.501, -1.5],
  ].map(pinAt);
  const badges = (pins) =>
    clusters.inView(pins, region(12)).map(({ badge }) => badge);
  expect(badges([a, { ...b, badge: 'unsent', overdue: true }])).toEqual([
    'overdue',
  ]);
  expect(badges([a, b])).toEqual([undefined]);
});
