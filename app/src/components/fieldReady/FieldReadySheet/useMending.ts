import { useEffect, useRef, useState } from 'react';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';
import { failureMessage } from '../../ui';
import type { Readiness } from './readiness';

/**
 * One press tries each lack once, including one that can be mended only
 * after another has been, as the map after its boundary.
 */
export function useMending(checks: Readiness[]): {
  /** With those being mended shown as at work. */
  checks: Readiness[];
  mendAll: () => void;
  problem?: string;
} {
  const tried = useRef<Set<string>>(null);
  const [running, setRunning] = useState<string[]>([]);
  const [problem, setProblem] = useState<string>();

  const mendUntried = useStableHandler(() => {
    for (const { title, mend } of checks) {
      if (!mend || !tried.current || tried.current.has(title)) continue;
      tried.current.add(title);
      setRunning((titles) => [...titles, title]);
      void mend()
        .catch((failure: unknown) => setProblem(failureMessage(failure)))
        .finally(() =>
          setRunning((titles) => titles.filter((each) => each !== title)),
        );
    }
  });
  useEffect(mendUntried);

  return {
    checks: checks.map((check) =>
      check.state === 'lacking' && running.includes(check.title)
        ? {
            ...check,
            state: 'working',
            detail: strings.fieldReady.mending,
            mend: undefined,
          }
        : check,
    ),
    mendAll: () => {
      tried.current = new Set(running);
      setProblem(undefined);
      mendUntried();
    },
    problem,
  };
}
