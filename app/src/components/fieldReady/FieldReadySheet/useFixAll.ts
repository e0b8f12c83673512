import { useEffect, useRef, useState } from 'react';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';
import { failureMessage } from '../../ui';
import type { Readiness } from './readiness';

/**
 * One press tries each lack once, including one that can be fixed only
 * after another has been, as the map after its boundary.
 */
export function useFixAll(checks: Readiness[]): {
  /** With those being fixed shown as at work. */
  checks: Readiness[];
  fixAll: () => void;
  problem?: string;
} {
  const tried = useRef<Set<string>>(null);
  const [running, setRunning] = useState<string[]>([]);
  const [problem, setProblem] = useState<string>();

  const fixUntried = useStableHandler(() => {
    for (const { title, fix } of checks) {
      if (!fix || !tried.current || tried.current.has(title)) continue;
      tried.current.add(title);
      setRunning((titles) => [...titles, title]);
      void fix()
        .catch((failure: unknown) => setProblem(failureMessage(failure)))
        .finally(() =>
          setRunning((titles) => titles.filter((each) => each !== title)),
        );
    }
  });
  useEffect(fixUntried);

  return {
    checks: checks.map((check) =>
      check.state === 'lacking' && running.includes(check.title)
        ? {
            ...check,
            state: 'working',
            detail: strings.fieldReady.fixing,
            fix: undefined,
          }
        : check,
    ),
    fixAll: () => {
      tried.current = new Set(running);
      setProblem(undefined);
      fixUntried();
    },
    problem,
  };
}
