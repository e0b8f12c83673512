import type { Boundary } from '@hunting/core/geometry';
import type { Ground } from '@hunting/core/grounds';
import {
  judgeLand,
  type LandVerdict,
  settleSides,
  type Sides,
} from '@hunting/core/land';
import type { Fix } from '@hunting/core/position';
import { useEffect, useMemo, useRef } from 'react';
import { Vibration } from 'react-native';
import { useFederation } from '../../../context';
import type { KnownLand } from '../../../hooks/land/useLand';

/** Long enough to feel through a coat. iOS has one length only. */
const VIBRATION_MS = 700;

/** Judges each fix at full precision, and vibrates once for each clear crossing and each zone entered. */
export function useVerdict(
  boundary: Boundary | undefined,
  { land, state }: KnownLand,
  fix: Fix | null,
): LandVerdict<Ground> | null {
  const { today } = useFederation();
  const verdict = useMemo(
    () => (boundary && fix ? judgeLand(fix, boundary, land, today) : null),
    [boundary, land, fix, today],
  );

  const settled = useRef<{ boundary?: Boundary; sides: Sides }>({ sides: {} });
  const isLoading = state === 'loading';
  useEffect(() => {
    if (!verdict) return;
    // Choosing another ground is no crossing.
    const before =
      settled.current.boundary === boundary ? settled.current.sides : {};
    const { sides, alerts } = settleSides(before, verdict);
    // Nor is it an entry when a zone that one stands in has only just been read.
    const isBlind = isLoading && before.safety === undefined;
    settled.current = {
      boundary,
      sides: isBlind ? { ground: sides.ground } : sides,
    };
    if (alerts) Vibration.vibrate(VIBRATION_MS);
  }, [boundary, verdict, isLoading]);

  return verdict;
}
