import { expect, test } from 'vitest';
import { parseShape } from '../../src/features/zones/shapes/parseShape';

const path = (count: number, lon: number) =>
  Array.from({ length: count }, (_, index) => [
    lon + index / 7e4,
    -index / 3e4,
  ]);

test.each([
  ['MultiPoint', path(6_001, -2)],
  ['LineString', path(6_000, 1e-7)],
  ['Polygon', [path(6_001, -2), path(4, -1)]],
  ['MultiPolygon', [[path(4, 3)], [path(4_000, -2), path(2_001, -1)]]],
])('a long %s is read whole, with pauses', async (type, coordinates) => {
  const shape = { type, coordinates };
  for (const comma of [',', ', ']) {
    let pauses = 0;
    const text = JSON.stringify(shape).replaceAll(',', comma);
    const parsed = await parseShape(text, async () => void (pauses += 1));
    expect(JSON.stringify(parsed)).toBe(JSON.stringify(shape));
    expect(pauses).toBeGreaterThanOrEqual(3);
  }
});

test('a point stays a point, however long its text', async () => {
  const point = { type: 'Point', coordinates: [1, 0] };
  const text = JSON.stringify(point).padEnd(200_000);
  expect(await parseShape(text, async () => {})).toEqual(point);
});
