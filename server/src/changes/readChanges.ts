import { isDeepStrictEqual } from 'node:util';
import type { ChangesQuery, ResetReason } from '@hunting/core/changes';
import type { Queries, Session, Sql } from '../database';
import { BusyError } from '../errors/ApiError';
import type { ChangeList } from './ChangeList';
import type { Bookmark, Cursor, Viewpoint } from './cursor';
import { callerOf, isFromLostHistory, obstacleTo } from './judgeCursor';
import { Page, type PageSize } from './Page';
import { type Part, partsOf, readableLists, touchedLists } from './parts';
import {
  type Head,
  selectHead,
  selectSlice,
  type Slice,
  type Standing,
} from './queries';

const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';
const MOST_ATTEMPTS = 3;

export interface Reading {
  db: Session;
  system: Queries;
  lists: ChangeList[];
  pageSize: PageSize;
  query: ChangesQuery;
  /** Null when one was sent that cannot be read. */
  cursor: Cursor | null | undefined;
}

export interface Answer {
  cursor: Cursor;
  more: boolean;
  reset?: ResetReason;
  page: Page;
}

/** The way from one viewpoint to the next, or what is left of it. */
interface Round {
  /** The cursor that it leads to. */
  goal: Cursor;
  from?: Viewpoint;
  ground?: string;
  parts: Part[];
  after?: string;
}

function groupsOf({ lists, query }: Reading): Sql[] {
  return lists.flatMap((list) => list.groups?.(query) ?? []);
}

function newRound(
  lists: ChangeList[],
  head: Head,
  from: Viewpoint | undefined,
  ground: string | undefined,
): Round {
  const reached = {
    snapshot: { next: head.next, open: head.open },
    instant: head.instant,
    groups: head.groups,
    topics: head.topics ?? from?.topics ?? {},
  };
  const goal = { run: head.run, caller: callerOf(head), reached };
  if (!from) return { goal, ground, parts: partsOf(lists, ground) };
  const seesAlike =
    isDeepStrictEqual(from.groups, reached.groups) &&
    isDeepStrictEqual(from.topics, reached.topics);
  return {
    goal,
    from,
    parts: partsOf(seesAlike ? touchedLists(lists, head) : lists),
  };
}

/** Undefined if the bookmark is in a list that this version of the server lacks. */
function resumedRound(
  lists: ChangeList[],
  cursor: Cursor,
  { from, ground, part, after }: Bookmark,
): Round | undefined {
  const parts = partsOf(lists, ground);
  const at = parts.findIndex(({ name }) => name === part);
  if (at < 0) return undefined;
  const goal = { ...cursor, bookmark: undefined };
  return { goal, from, ground, parts: parts.slice(at), after };
}

/** Fills the page and gives its cursor, or nothing if the caller's access changed meanwhile. */
async function fill(
  reading: Reading,
  { goal, from, ground, parts, after = BEFORE_ALL_IDS }: Round,
  page: Page,
): Promise<Cursor | undefined> {
  let readAt = goal.readAt ?? goal.reached.instant;
  for (const [at, { name, list, among }] of parts.entries()) {
    const start = at === 0 ? after : BEFORE_ALL_IDS;
    const stoppedAfter = (id: string): Cursor => ({
      ...goal,
      readAt,
      bookmark: { from, ground, part: name, after: id },
    });
    if (page.isFull) return stoppedAfter(start);
    const slice = await reading.db.one<Standing & Slice>(
      selectSlice(groupsOf(reading), {
        list,
        from,
        target: goal.reached,
        among,
        after: start,
        most: page.room,
      }),
    );
    if (obstacleTo(stoppedAfter(start), slice)) return undefined;
    readAt = slice.instant;
    page.add(list.name, slice);
    if (slice.cut_at) return stoppedAfter(slice.cut_at);
  }
  return { ...goal, readAt: goal.readAt && readAt };
}

async function attempt(reading: Reading): Promise<Answer | undefined> {
  const { db, system, cursor, query } = reading;
  const readHead = (since?: Viewpoint): Promise<Head> =>
    db.brief.one<Head>(selectHead(groupsOf(reading), since));
  const page = new Page(reading.pageSize);
  let head = await readHead(cursor?.reached);
  let reset: ResetReason | undefined = cursor === null ? 'unknown' : undefined;

  if (cursor) {
    reset = (await isFromLostHistory(system, cursor, head))
      ? 'restored'
      : obstacleTo(cursor, head);
    const lists = readableLists(reading.lists, head);
    const next = newRound(lists, head, cursor.reached, undefined);
    const { bookmark } = cursor;
    const round = bookmark ? resumedRound(lists, cursor, bookmark) : next;
    if (!reset && round) {
      const filled = await fill(reading, round, page);
      // What changed while a round went through its pages is the next round's.
      const isBehind = round !== next && next.parts.length > 0;
      return (
        filled && { cursor: filled, more: !!filled.bookmark || isBehind, page }
      );
    }
    reset ??= 'too_old';
    // The cursor's topics may be another's.
    head = await readHead();
  }

  const lists = readableLists(reading.lists, head);
  lists.forEach(({ name }) => page.name(name));
  const whole = newRound(lists, head, undefined, query.ground);
  const filled = await fill(reading, whole, page);
  return filled && { cursor: filled, more: !!filled.bookmark, reset, page };
}

/** One page of what the holder of the cursor lacks. */
export async function readChanges(reading: Reading): Promise<Answer> {
  for (let attempts = 0; attempts < MOST_ATTEMPTS; attempts++) {
    const answer = await attempt(reading);
    if (answer) return answer;
  }
  throw new BusyError();
}
