import { distanceMetres, type Point } from '@hunting/core/geometry';
import { type Fix, hasLowAccuracy } from '@hunting/core/position';
import { useEffect, useState } from 'react';
import {
  type LocationState,
  useLocation,
} from '../../../hooks/position/useLocation';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';

interface OwnPosition {
  state: LocationState;
  fix: Fix | null;
  /** The fix that the value came from, until it is moved by hand. */
  source: Fix | null;
  /** A position was asked for, and there is none yet. */
  isAwaited: boolean;
  take: () => void;
  cancel: () => void;
}

/** A later fix may be of another place: the phone may have gone home in a pocket. */
const LONGEST_WAIT_MS = 5 * 60_000;

function sharpens(fix: Fix, source: Fix): boolean {
  const radius = source.accuracy ?? Infinity;
  return (
    hasLowAccuracy(source) &&
    (fix.accuracy ?? Infinity) < radius &&
    distanceMetres(fix, source) <= 2 * radius
  );
}

/** Puts the user's own position into a field, if a fresh one comes soon after it is asked for. */
export function useOwnPosition(
  value: Point | null,
  autoLocate: boolean,
  onTaken: (fix: Fix) => void,
): OwnPosition {
  const [askedAt, setAskedAt] = useState(() =>
    autoLocate && value === null ? Date.now() : null,
  );
  const [taken, setTaken] = useState<Fix | null>(null);
  const isAwaited = askedAt !== null;
  const { state, fix } = useLocation({ ask: isAwaited });
  const source =
    taken && taken.lat === value?.lat && taken.lon === value.lon ? taken : null;

  if (fix && isAwaited) {
    // A copy, so that taking the same fix a second time is reported too.
    if (fix.at - askedAt <= LONGEST_WAIT_MS) setTaken({ ...fix });
    setAskedAt(null);
  } else if (fix && source && sharpens(fix, source)) {
    setTaken(fix);
  }

  const report = useStableHandler(onTaken);
  useEffect(() => {
    if (taken) report(taken);
  }, [taken, report]);

  return {
    state,
    fix,
    source,
    isAwaited,
    take: () => setAskedAt(Date.now()),
    cancel: () => setAskedAt(null),
  };
}
