/** What the cache hooks give: pass their result as `source`. */
export interface Source {
  loading: boolean;
  failure?: unknown;
  offline?: boolean;
  fetchedAt?: number | null;
  refreshing?: boolean;
  refresh: () => unknown;
  /** A list calls it as its end comes into view. */
  loadMore?: () => void;
}
