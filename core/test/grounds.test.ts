import { closeRing, crossesItself } from '@hunting/core/grounds';
import { kinks } from '@turf/turf';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('crossesItself agrees with Turf', () => {
  const verdicts = new Set();
  fc.assert(
    fc.property(
      fc.integer({ min: 4, max: 60 }),
      fc.nat(999),
      fc.nat(4),
      (count, seed, disorder) => {
        const corners = Array.from({ length: count }, (_, index) => {
          const angle =
            ((index + (disorder / 5) * Math.sin(seed + index * 7.7)) / count) *
            2 *
            Math.PI;
          const radius = 1 + 0.5 * Math.sin(seed * 3 + index * 12.9);
          return [radius * Math.cos(angle), radius * Math.sin(angle)];
        });
        const shape = { type: 'Polygon', coordinates: [closeRing(corners)] };
        verdicts.add(crossesItself(shape));
        expect(crossesItself(shape)).toBe(kinks(shape).features.length > 0);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
  expect(verdicts.size).toBe(2);
});
