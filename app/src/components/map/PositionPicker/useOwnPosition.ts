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

function sharpens(fix: Fix, source: Fix): boolean {
  const radius = source.accuracy ?? Infinity;
  return (
    hasLowAccuracy(source) &&
    (fix.accuracy ?? Infinity) < radius &&
    distanceMetres(fix, source) <= 2 * radius
  );
}

/** Puts the user's own position into a field, as soon as there is a fresh one. */
export function useOwnPosition(
  value: Point | null,
  autoLocate: boolean,
  onTaken: (fix: Fix) => void,
): OwnPosition {
  const [isAsked, setAsked] = useState(false);
  const [taken, setTaken] = useState<Fix | null>(null);
  const isAwaited = isAsked || (autoLocate && value === null);
  const { state, fix } = useLocation({ ask: isAwaited });
  const source =
    taken && taken.lat === value?.lat && taken.lon === value.lon ? taken : null;

  if (fix && (isAwaited || (source && sharpens(fix, source)))) {
    // A copy, so that taking the same fix a second time is reported too.
    if (!taken || taken.at !== fix.at || isAsked) setTaken({ ...fix });
    if (isAsked) setAsked(false);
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
    take: () => setAsked(true),
    cancel: () => setAsked(false),
  };
}
