import type { Ground } from '@hunting/core/grounds';
import {
  indexLand,
  isInForce,
  type Land,
  type LandZone,
} from '@hunting/core/land';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { groundRecord } from '../../api/resources/grounds';
import { groundChoice } from '../../api/resources/grounds/choice';
import { firstWithSurroundings } from '../../api/resources/land';
import { type Shown, storedQuery } from '../../api/storage/cache/localCache';
import { useFederation, useSession } from '../../context';
import { NO_ROWS } from '../data/useCached';
import { useInSteps } from '../data/useInSteps';
import { usePreference } from '../data/usePreference';
import { useGround } from '../grounds/useGround';
import { useQueueLoaded } from '../queue/useUnsent';
import { useOwnZones } from '../zones/useOwnZones';
import { type CopyState, useSurroundings } from './useSurroundings';

export interface KnownLand {
  /** Null until it has been indexed. */
  land: Land<Ground> | null;
  /** Anything but `current` means that a zone may be unknown. */
  state: CopyState;
  checkedOn: string | null;
  /** Whether any zone of staff's, other than a season zone, is in force around the ground. */
  hasStaffZones: boolean;
  neighbours: Ground[];
  /** Staff's and the member's own, as far as they are in force today. */
  zones: LandZone[];
}

const storedGrounds = (results: { data?: Shown<Ground> }[]): Ground[] =>
  results.flatMap(({ data }) => (data && !data.rows.archived ? data.rows : []));

/** Everything that the phone knows around the chosen ground. */
export function useLand(ground: Ground | null): KnownLand {
  const { accountId } = useSession();
  const { today } = useFederation();
  const id = ground?.id ?? null;
  const [{ recentIds }] = usePreference(groundChoice);
  const otherIds = recentIds.filter((other) => other !== id);

  // Whoever chooses the next ground with no signal keeps the zones that came with the last.
  const chosen = useSurroundings(id);
  const lacks = id !== null && chosen.state === 'missing';
  const lender = useQuery({
    queryKey: ['device', accountId, 'surroundings-lender', otherIds],
    queryFn: () => firstWithSurroundings(otherIds, accountId as string),
    enabled: lacks,
    gcTime: 0,
  });
  const lenderId = (lacks && lender.data) || null;
  const lent = useSurroundings(lenderId, { asks: false });
  const lendingGround = useGround(lenderId).ground;
  const { copy, checkedOn, ...surroundings } = lenderId ? lent : chosen;
  const anchor = (lenderId ? lendingGround : ground)?.boundary;

  const own = useOwnZones();
  const recent = useQueries({
    queries: otherIds.map((other) =>
      storedQuery(groundRecord(other), accountId),
    ),
    combine: storedGrounds,
  });
  const neighbours = useMemo(() => {
    const around = [...(copy?.neighbours ?? NO_ROWS), ...recent];
    return around.filter(
      (each, index) =>
        each.id !== id &&
        around.findIndex((first) => first.id === each.id) === index,
    );
  }, [copy, recent, id]);
  const zones = useMemo(
    () =>
      [...(copy?.zones ?? NO_ROWS), ...own.items].filter((zone) =>
        isInForce(zone, today),
      ),
    [copy, own.items, today],
  );

  const metres = copy?.covers.within_m;
  const indexed = useInSteps(
    useCallback(
      function* () {
        const index = yield* indexLand(neighbours, zones);
        return {
          index,
          cover: anchor && metres ? { boundary: anchor, metres } : null,
        };
      },
      [neighbours, zones, anchor, metres],
    ),
  );
  const hasStaffZones = useMemo(
    () =>
      zones.some(
        ({ kind, owner_profile_id }) => !owner_profile_id && kind !== 'season',
      ),
    [zones],
  );

  const isQueueLoaded = useQueueLoaded();
  function stateOf(): CopyState {
    if (!indexed.isCurrent || !isQueueLoaded || (lacks && lender.isPending))
      return 'loading';
    if (own.fetchedAt !== null || surroundings.state !== 'current')
      return surroundings.state;
    return own.loading ? 'loading' : 'outdated';
  }

  return {
    land: indexed.value ?? null,
    state: stateOf(),
    checkedOn,
    hasStaffZones,
    neighbours,
    zones,
  };
}
