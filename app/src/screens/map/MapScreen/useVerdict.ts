import { type Boundary, indexBoundary } from '@hunting/core/geometry';
import {
  type Fix,
  judgeFix,
  settledSide,
  type Side,
  type Verdict,
} from '@hunting/core/position';
import { useEffect, useMemo, useRef } from 'react';
import { Vibration } from 'react-native';

/** Long enough to feel through a coat. iOS has one length only. */
const VIBRATION_MS = 700;

/** Judges each fix against the full boundary, and vibrates once for each clear crossing. */
export function useVerdict(
  boundary: Boundary | undefined,
  fix: Fix | null,
): Verdict | null {
  const index = useMemo(() => boundary && indexBoundary(boundary), [boundary]);
  const verdict = useMemo(
    () => (index && fix ? judgeFix(fix, index) : null),
    [index, fix],
  );

  const settled = useRef<{ index: typeof index; side: Side | null }>(null);
  useEffect(() => {
    if (!verdict) return;
    // Choosing another ground is no crossing.
    const before =
      settled.current && settled.current.index === index
        ? settled.current.side
        : null;
    const side = settledSide(before, verdict);
    settled.current = { index, side };
    if (before !== null && side !== before) Vibration.vibrate(VIBRATION_MS);
  }, [index, verdict]);

  return verdict;
}
