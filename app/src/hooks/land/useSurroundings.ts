import { dayIn, daysBetween } from '@hunting/core/dates';
import { type Surroundings, surroundingsStamp } from '@hunting/core/zones';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { groundList } from '../../api/resources/grounds';
import { surroundingsRecord } from '../../api/resources/land';
import { zoneExtentList } from '../../api/resources/zones';
import { storedQuery } from '../../api/storage/cache/localCache';
import { useFederation, useSession } from '../../context';
import { type Freshness, useCachedList } from '../data/useCached';
import { useFetched } from '../data/useFetched';
import { useGround } from '../grounds/useGround';

/** A copy that the server has not vouched for in this many days is old. */
const OLD_AFTER_DAYS = 7;

/** An `outdated` copy is known to lack a change. An `old` one may. */
export type CopyState = 'loading' | 'missing' | 'outdated' | 'old' | 'current';

export interface SurroundingsCopy {
  copy: Surroundings | undefined;
  state: CopyState;
  /** The last day on which the server vouched for it. */
  checkedOn: string | null;
  freshness: Freshness;
}

/** From the device, and fetched again when the lists of the app's one refresh show that they have changed. */
export function useSurroundings(
  id: string | null,
  { asks = true } = {},
): SurroundingsCopy {
  const { accountId, can } = useSession();
  const { today, timeZone } = useFederation();
  const enabled = id !== null && can('member');
  const source = surroundingsRecord(id ?? 'none');
  const { ground } = useGround(id);
  const grounds = useCachedList(groundList, { enabled });
  const extents = useCachedList(zoneExtentList, { enabled });
  const stored = useQuery({ ...storedQuery(source, accountId), enabled }).data
    ?.rows;

  const opening = grounds.opening || extents.opening;
  const areWhole = grounds.fetchedAt !== null && extents.fetchedAt !== null;
  const stamp = useMemo(
    () =>
      stored && areWhole
        ? surroundingsStamp(stored, grounds.items, extents.items)
        : undefined,
    [stored, areWhole, grounds.items, extents.items],
  );
  const isOnServer = ground !== null && ground.unsent?.recordArrived !== false;
  const {
    record: copy,
    loading,
    offline,
    freshness,
    fetchedAt,
  } = useFetched(source, {
    enabled,
    asks: asks && isOnServer && !opening,
    version: stamp,
    isCurrent: (table) => table !== null && table.rows.stamp === stamp,
  });
  const checkedOn = fetchedAt ? dayIn(timeZone, fetchedAt) : null;

  function stateOf(): CopyState {
    if (opening) return 'loading';
    if (!copy) return loading && !offline ? 'loading' : 'missing';
    // The route's own answer may be newer than the lists.
    if (
      stamp !== undefined &&
      stamp !== copy.stamp &&
      freshness !== 'confirmed'
    )
      return freshness === 'asking' && !offline ? 'loading' : 'outdated';
    return checkedOn && daysBetween(checkedOn, today) < OLD_AFTER_DAYS
      ? 'current'
      : 'old';
  }

  return { copy, state: stateOf(), checkedOn, freshness };
}
