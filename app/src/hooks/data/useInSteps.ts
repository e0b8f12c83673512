import type { Steps } from '@hunting/core/land';
import { useEffect, useState } from 'react';
import { inSteps } from '../../helpers/inSteps';

/** A memo for long work, which starts again whenever `work` is another function. Meanwhile the last value stays. */
export function useInSteps<Value>(work: (() => Steps<Value>) | null): {
  value: Value | undefined;
  isCurrent: boolean;
} {
  const [done, setDone] = useState<{ work: unknown; value: Value }>();
  useEffect(() => {
    if (!work) return undefined;
    const stop = new AbortController();
    void inSteps(work(), stop.signal).then((value) => {
      if (!stop.signal.aborted) setDone({ work, value: value as Value });
    });
    return () => stop.abort();
  }, [work]);
  return {
    value: work ? done?.value : undefined,
    isCurrent: done?.work === work,
  };
}
