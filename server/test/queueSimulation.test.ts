import { afterAll, beforeAll, expect, test } from 'vitest';
import { Simulation } from '../../testing/simulation';
import { sabotages } from '../../testing/simulation/sabotage';

let simulation: Simulation;

beforeAll(async () => {
  simulation = await Simulation.start();
});
afterAll(() => simulation?.stop());

test('over 50 seeded runs, the queue loses, doubles, resurrects and misdirects nothing, shows nothing false, and drains', async () => {
  const { violations, events } = await simulation.play({
    runs: 50,
    runsPerServerKill: 30,
  });
  expect(violations).toEqual([]);
  expect(events.runs).toBe(50);
  expect(events['confirmed writes']).toBeGreaterThan(250);
  expect(Object.keys(events)).toEqual(
    expect.arrayContaining([
      'lost request',
      'lost reply',
      'late request',
      '5xx',
      '429',
      'captive portal',
      '401',
      'switch of account',
      'full disk',
      'app killed',
      'server killed',
      'withdraw',
      'undo delete',
      'drop changes',
      'keep as new',
      'report taken up',
      'background run',
      'claims checked',
    ]),
  );
}, 300_000);

test.each(sabotages)(
  'the simulation catches a queue that $name',
  async (sabotage) => {
    const { violations } = await simulation.play({ runs: 600, sabotage });
    expect(violations.map(({ verdict }) => verdict)).toContain(sabotage.finds);
  },
  300_000,
);
