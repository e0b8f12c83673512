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

export function touchedLists(lists: ChangeList[], head: Head): ChangeList[] {
  return lists.filter(({ name, follows = {} }) =>
    [name, ...Object.keys(follows)].some((one) => head.touched.includes(one)),
  );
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
