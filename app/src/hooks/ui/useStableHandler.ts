import { useCallback, useInsertionEffect, useRef } from 'react';

/** A handler that never changes identity and always runs the newest closure. Not for use in render. */
export function useStableHandler<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const newest = useRef(handler);
  useInsertionEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args: Args) => newest.current(...args), []);
}
