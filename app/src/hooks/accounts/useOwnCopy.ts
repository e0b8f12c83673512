import type { Ground } from '@hunting/core/grounds';
import type { Marker } from '@hunting/core/markers';
import { useQuery } from '@tanstack/react-query';
import { groundList, groundRecord } from '../../api/resources/grounds';
import { markerList } from '../../api/resources/markers';
import { readCached } from '../../api/storage/cache';
import { storedQuery } from '../../api/storage/cache/localCache';
import { useSession } from '../../context';
import { NO_ROWS } from '../data/useCached';
import { useWithUnsent } from '../queue/useUnsent';

export interface OwnCopy {
  markers: Marker[];
  hasAllMarkers: boolean;
  grounds: Ground[];
  /** The names of own grounds whose boundary never came to this phone. */
  groundsLeftOut: string[];
}

/** The user's own markers and grounds as the phone has them, unsent work included, member or not. */
export function useOwnCopy(): OwnCopy {
  const { accountId } = useSession();
  const markerTable = useQuery(storedQuery(markerList, accountId)).data;
  const groundTable = useQuery(storedQuery(groundList, accountId)).data;
  const markers = useWithUnsent('markers', markerTable?.rows ?? NO_ROWS);
  const listed = useWithUnsent('grounds', groundTable?.rows ?? NO_ROWS).filter(
    ({ owner_profile_id }) => owner_profile_id === accountId,
  );
  const ids = listed.map(({ id }) => id);
  const { data: stored } = useQuery({
    queryKey: ['own-boundaries', accountId, ids],
    queryFn: () =>
      Promise.all(
        ids.map((id) =>
          readCached(groundRecord(id), accountId).catch(() => undefined),
        ),
      ),
    gcTime: 0,
  });

  // An unsent ground carries its boundary, and the list has the latest name.
  const own = stored
    ? listed.map((row, at) => ({ ...stored[at], ...row }))
    : [];
  return {
    markers,
    hasAllMarkers: Boolean(markerTable?.fetched_at),
    grounds: own.filter(({ boundary }) => boundary) as Ground[],
    groundsLeftOut: own.flatMap(({ boundary, name }) => (boundary ? [] : name)),
  };
}
