import type { Ground } from '@hunting/core/grounds';
import { useMemo } from 'react';
import { groundList, groundRecord } from '../../api/resources/grounds';
import { type CacheStatus, useCachedList } from '../data/useCached';
import { useFetched } from '../data/useFetched';
import {
  useQueueLoaded,
  useWithUnsent,
  type WithUnsent,
} from '../queue/useUnsent';

const NONE: Ground[] = [];

/** A ground with its whole boundary, from the device or the queue, fetched again when its row in the list moves. */
export function useGround(
  id: string | null,
): CacheStatus & { ground: WithUnsent<Ground> | null } {
  const queueLoaded = useQueueLoaded();
  const onlyQueued = useWithUnsent('grounds', NONE).some(
    (ground) => ground.id === id,
  );
  const { items, fetchedAt, opening } = useCachedList(groundList, {
    enabled: id !== null,
  });
  const version = useMemo(
    () => items.find((ground) => ground.id === id)?.updated_at,
    [items, id],
  );
  const { record, ...status } = useFetched(groundRecord(id ?? 'none'), {
    enabled: id !== null,
    asks: !onlyQueued,
    version,
    isCurrent(table) {
      if (version !== undefined)
        return table?.rows.updated_at === version && !table.rows.archived;
      // One that has left the list is asked for until it proves to be archived or deleted.
      return table
        ? table.rows.archived || fetchedAt === null
        : opening || fetchedAt !== null;
    },
  });
  const stored = useMemo(() => (record ? [record] : NONE), [record]);
  const ground =
    useWithUnsent('grounds', stored).find((row) => row.id === id) ?? null;
  return {
    ...status,
    ground,
    loading:
      id !== null && !ground && (status.loading || opening || !queueLoaded),
  };
}
