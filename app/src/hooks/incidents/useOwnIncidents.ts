import type { Incident } from '@hunting/core/incidents';
import { useMemo } from 'react';
import { ownIncidents } from '../../api/resources/incidents';
import { useCachedList, type ListStatus } from '../data/useCached';
import {
  useQueueLoaded,
  useWithUnsent,
  type WithUnsent,
} from '../queue/useUnsent';

/** Until it has arrived, a report has an empty reference and no ground. */
export type OwnIncident = WithUnsent<Incident>;

/** The member's reports, newest first, with those that still wait on this phone. */
export function useOwnIncidents(): ListStatus & { items: OwnIncident[] } {
  const { items: stored, ...status } = useCachedList(ownIncidents);
  const merged = useWithUnsent('incidents', stored);
  const queueLoaded = useQueueLoaded();
  const items = useMemo(
    () =>
      merged
        .map((incident) => ({ incident, at: Date.parse(incident.seen_at) }))
        .sort((a, b) => b.at - a.at)
        .map(({ incident }) => incident),
    [merged],
  );
  return { ...status, loading: status.loading || !queueLoaded, items };
}
