import type { Ground } from '@hunting/core/grounds';
import { useMemo } from 'react';
import { groundRecord } from '../../api/resources/grounds';
import { type CacheStatus, useCachedRecord } from '../data/useCached';
import {
  useQueueLoaded,
  useWithUnsent,
  type WithUnsent,
} from '../queue/useUnsent';

const NONE: Ground[] = [];

/** A ground with its whole boundary, from the device or the queue, kept in step with the server. */
export function useGround(
  id: string | null,
): CacheStatus & { ground: WithUnsent<Ground> | null } {
  const queueLoaded = useQueueLoaded();
  const onlyQueued = useWithUnsent('grounds', NONE).some(
    (ground) => ground.id === id,
  );
  const { record, ...status } = useCachedRecord(groundRecord(id ?? 'none'), {
    enabled: id !== null,
    refreshes: !onlyQueued,
  });
  const stored = useMemo(() => (record ? [record] : NONE), [record]);
  const ground =
    useWithUnsent('grounds', stored).find((row) => row.id === id) ?? null;
  return {
    ...status,
    ground,
    loading: id !== null && !ground && (status.loading || !queueLoaded),
  };
}
