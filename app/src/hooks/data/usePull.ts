import { useCallback, useState } from 'react';

export interface Pull {
  /** True only for a refresh that the user asked for. */
  refreshing: boolean;
  refresh: () => Promise<void>;
}

export function usePull(refetch: () => Promise<unknown>): Pull {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await refetch().finally(() => setRefreshing(false));
  }, [refetch]);
  return { refreshing, refresh };
}
