import { useEffect, useState, useSyncExternalStore } from 'react';
import {
  refreshChanges,
  refreshStatus,
  type RefreshStatus,
} from '../../api/storage/changes';
import { isRefusal } from '../../api/transport/failure';
import { bestEffort } from '../../helpers/bestEffort';
import { usePull, type Pull } from './usePull';

const SLOW_MS = 4_000;

/** Whether the server has vouched for what the device holds. */
export type Freshness = 'asking' | 'confirmed' | 'unconfirmed';

export interface Asking extends Pull {
  /** The answer that will say whether there is anything has yet to come. */
  awaited: boolean;
  failure: Error | null;
  /** The server is slow, failing or unreachable. */
  offline: boolean;
  freshness: Freshness;
}

/** Each of `pages` starts the wait afresh. */
function useOverdue(waiting: boolean, pages: number): boolean {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setOverdue(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [waiting, pages]);
  return waiting && overdue;
}

/** What a screen says of a refresh. `failure` is undefined until one has ended. */
export function useAsking(
  {
    asking,
    failure,
    pages,
  }: Pick<RefreshStatus, 'asking' | 'failure' | 'pages'>,
  ask: () => Promise<unknown>,
): Asking {
  const slow = useOverdue(asking, pages);
  const answered = failure === null ? 'confirmed' : 'unconfirmed';
  return {
    ...usePull(ask),
    awaited: asking || failure === undefined,
    failure: failure ?? null,
    offline: slow || (Boolean(failure) && !isRefusal(failure)),
    freshness: asking ? 'asking' : answered,
  };
}

export function useRefreshStatus(): RefreshStatus {
  return useSyncExternalStore(refreshStatus.subscribe, refreshStatus.snapshot);
}

const askForChanges = (): Promise<void> => bestEffort(refreshChanges());

/** The app's one refresh, as a screen sees it. */
export function useRefresh(): Asking {
  return useAsking(useRefreshStatus(), askForChanges);
}
