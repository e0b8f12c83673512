import { memberMoves, play, Scene, staffMoves } from '../../changes/moves';
import { buildApp } from '../build';
import { Dice } from '../dice';
import { smallPhoto, type Report } from '../index';
import type { Sabotage } from '../sabotage';
import type { Federation } from './federation';
import { Household } from './household';

export type { Federation };

export interface Cast {
  /** The first backup lacks the account of every fourth seed, and the second phone's token of the next. */
  seeds: number[];
  sabotage?: Sabotage;
}

/** Households that act at once. More would only wait in the server's lines. */
const LANES = 4;

/** What changes the other lists meanwhile. A household's own records are its phones' to change. */
const { topic, read, register, cancel } = memberMoves;
const OTHER_MOVES = {
  ...staffMoves,
  topic,
  read,
  register,
  cancel,
} as typeof staffMoves;

/**
 * A restore takes seconds, so all households live through the same ones: first of a backup from
 * before most of their writes, then of one that was made while their phones were still replaying.
 * Gives a report for each cast.
 */
export async function playRestores(
  federation: Federation,
  casts: Cast[],
): Promise<Report[]> {
  const photo = await smallPhoto();
  const reports: Report[] = [];
  const households = new Map<Household, Report>();
  /** These do only the work that every household does, so that luck cannot hide their fault. */
  const sabotaged = new Set<Household>();
  for (const { seeds, sabotage } of casts) {
    const build = await buildApp(sabotage);
    const report: Report = { events: {}, violations: [] };
    const count = (event: string): void => {
      report.events[event] = (report.events[event] ?? 0) + 1;
    };
    reports.push(report);
    for (const seed of seeds) {
      const household = new Household(build, federation, photo, seed, count);
      households.set(household, report);
      if (sabotage) sabotaged.add(household);
    }
  }

  async function everyone(
    act: (household: Household) => Promise<void>,
  ): Promise<void> {
    const waiting = [...households.keys()];
    const lane = async (): Promise<void> => {
      for (let next; (next = waiting.shift());) await act(next);
    };
    await Promise.all(Array.from({ length: LANES }, lane));
  }
  const dice = new Dice(`staff ${casts[0]?.seeds[0]}`);
  const made = {};
  async function changeOtherLists(moves: number): Promise<void> {
    const members = [...households.keys()].flatMap(
      ({ member }) => member ?? [],
    );
    const scene = Object.assign(new Scene(dice, federation.staff(), members), {
      made,
    });
    for (let move = 0; move < moves; move++) await play(scene, OTHER_MOVES);
  }
  const live = (steps: number): Promise<unknown> =>
    Promise.all([
      everyone((each) => each.live(sabotaged.has(each) ? 0 : steps)),
      changeOtherLists(steps),
    ]);
  async function restore(backup: string): Promise<void> {
    await everyone((each) => each.beforeRestore());
    await federation.restore(backup);
    await everyone((each) => each.afterRestore());
  }

  await everyone((each) => each.join(Math.min(each.seed % 4, 2)));
  await live(8);
  const first = await federation.backUp();
  await changeOtherLists(20);
  await everyone((each) => each.join(2));
  await everyone((each) => each.makeWorkToLose());
  await live(30);
  await restore(first);
  await live(8);
  const second = await federation.backUp();
  await live(16);
  await restore(second);
  await live(12);
  await everyone(async (each) => {
    const found = await each.finish();
    households
      .get(each)
      ?.violations.push(...found.map((one) => ({ ...one, seed: each.seed })));
  });
  return reports;
}
