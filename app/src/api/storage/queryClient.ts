import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The phone's own idea of being online is a hint, so it never holds back a request.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** The first part of the key of every query that asks the server. */
export const SERVER = 'server';

export function serverKey(
  accountId: string | null,
  path: string,
  ...rest: unknown[]
): unknown[] {
  return [SERVER, accountId, path, ...rest];
}

/** Asks again for what is on screen from a route of its own, whose path starts with any of these. */
export function refreshPaths(...paths: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: [SERVER],
    predicate: ({ queryKey }) =>
      paths.some((path) => String(queryKey[2]).startsWith(path)),
  });
}
