import { strings } from '../../i18n';

/** What the cache hooks give: pass their result as `source`. */
export interface Source {
  loading: boolean;
  failure?: unknown;
  offline?: boolean;
  fetchedAt?: number | null;
  refreshing?: boolean;
  refresh: () => unknown;
}

export function isUnreachable(failure: unknown): boolean {
  return failure instanceof Error && 'kind' in failure && failure.kind === 'unreachable';
}

/** Why a request failed, in words for the user. */
export function failureMessage(failure: unknown): string {
  if (isUnreachable(failure)) return strings.common.connectionRequired;
  return failure instanceof Error ? failure.message : strings.common.checkConnection;
}
