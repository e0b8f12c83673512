import { expect, test } from 'vitest';
import type { Box } from '../src/geometry';
import { twinsOfGrounds } from '../src/grounds';

const ground = (name, north = 0, area_ha = 92) => ({
  name,
  area_ha,
  bbox: [1, 42 + north, 1.01, 42.01 + north] as Box,
});

test('a twin has the same name and nearly the same shape, in the file or among the saved', () => {
  const file = [
    ground('PENA', 0.00005, 92.3),
    ground('Ash', 1),
    ground('Ash', 1),
  ];
  expect(twinsOfGrounds(file, [ground('Peña')])).toEqual([
    { name: 'Peña', isSaved: true, isNamesake: true },
    undefined,
    { name: 'Ash', isSaved: false, isNamesake: true },
  ]);
});

test('a namesake elsewhere or of another size is no twin, and another name is only noted', () => {
  const file = [ground('Oak', 0.001), ground('Oak', 0, 60), ground('Elm')];
  expect(twinsOfGrounds(file, [ground('Oak')])).toEqual([
    undefined,
    undefined,
    { name: 'Oak', isSaved: true, isNamesake: false },
  ]);
});
