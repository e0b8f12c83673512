import { type Sql, sql } from '../database';
import type { ChangeList } from './ChangeList';
import type { Head } from './queries';

/** A round goes through its parts in order, and a bookmark names the one that it stopped in. */
export interface Part {
  name: string;
  list: ChangeList;
  /** A condition on `id`. */
  among?: Sql;
}

export function readableLists(lists: ChangeList[], head: Head): ChangeList[] {
  const may = {
    anyone: true,
    signed_in: head.caller !== null,
    member: head.is_member,
  };
  return lists.filter(({ access }) => may[access]);
}

/** The lists that may have changed, each following only what has. */
export function touchedLists(
  lists: ChangeList[],
  { touched }: Head,
): ChangeList[] {
  return lists.flatMap((list) => {
    const follows = Object.entries(list.follows ?? {}).filter(([name]) =>
      touched.includes(name),
    );
    return touched.includes(list.name) || follows.length > 0
      ? { ...list, follows: Object.fromEntries(follows) }
      : [];
  });
}

/** The profile, the chosen ground's records, the short lists, and then the rest of the long ones. */
export function partsOf(lists: ChangeList[], groundId?: string): Part[] {
  const first: Part[] = [];
  const short: Part[] = [];
  const long: Part[] = [];
  for (const list of lists) {
    const { name } = list;
    const ofGround = groundId && list.ofGround?.(groundId);
    if (ofGround)
      first.push({ name: `${name}-1`, list, among: sql`id in (${ofGround})` });
    if (name === 'profile') first.unshift({ name, list });
    else if (!list.ofGround) short.push({ name, list });
    else {
      const among = ofGround ? sql`id not in (${ofGround})` : undefined;
      // In reverse, so that the register comes last: the field needs it least.
      long.unshift({ name, list, among });
    }
  }
  return [...first, ...short, ...long];
}
