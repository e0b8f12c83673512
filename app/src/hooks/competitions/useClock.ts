import type { Clock } from '@hunting/core/competitions';
import { useMemo } from 'react';
import { useFederation } from '../../context';
import { useServerTime } from '../data/useServerTime';

const CLOCK_INTERVAL_MS = 15_000;

export function useClock(): Clock {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const { today } = useFederation();
  return useMemo(() => ({ now, today }), [now, today]);
}
