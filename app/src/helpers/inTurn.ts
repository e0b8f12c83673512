import { bestEffort } from './bestEffort';

const lastTurns = new Map<string, Promise<void>>();

/** Runs the work once all earlier work of the same name has ended, well or badly. */
export function inTurn<Result>(
  name: string,
  work: () => Result | Promise<Result>,
): Promise<Result> {
  const turn = (lastTurns.get(name) ?? Promise.resolve()).then(work);
  const over = bestEffort(turn).then(() => {
    if (lastTurns.get(name) === over) lastTurns.delete(name);
  });
  lastTurns.set(name, over);
  return turn;
}
