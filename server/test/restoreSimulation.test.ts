import { beforeAll, expect, test } from 'vitest';
import { playRestores } from '../../testing/simulation/restore';
import { restoreSabotages } from '../../testing/simulation/restore/sabotage';
import { startRestorableFederation } from './support/restorableFederation';

const RUNS = Number(process.env.RUNS ?? 6);
const SEED = Number(process.env.SEED ?? 1);

const seeds = (first, count) =>
  Array.from({ length: count }, (_, index) => first + index);

let honest;
let sabotaged;

beforeAll(async () => {
  const federation = await startRestorableFederation();
  [honest, ...sabotaged] = await playRestores(federation, [
    { seeds: seeds(SEED, RUNS) },
    ...restoreSabotages.map((sabotage) => ({
      seeds: [sabotage.seed ?? 2],
      sabotage,
    })),
  ]).finally(federation.stop);
}, 900_000);

test('through two restores, nothing acknowledged is lost or comes back, and each phone ends equal to the lists', () => {
  expect(honest.violations).toEqual([]);
  expect(honest.events['confirmed writes']).toBeGreaterThan(20 * RUNS);
  expect(Object.keys(honest.events)).toEqual(
    expect.arrayContaining([
      'lost request',
      'lost reply',
      'refresh cut',
      'app killed',
      'membership ends',
      'signed in again',
      'account lost',
      'send again',
    ]),
  );
});

test.each(restoreSabotages.map((sabotage, index) => ({ ...sabotage, index })))(
  'the simulation catches a phone that $name',
  ({ index, finds }) => {
    const { violations } = sabotaged[index];
    expect(violations.map(({ verdict }) => verdict)).toContain(finds);
  },
);
