import type { Point } from '@hunting/core/geometry';
import { useState } from 'react';
import { useLocation } from './useLocation';

/** The first position known, then no other, so that a list does not reorder under the thumb. */
export function useFirstFix(): Point | null {
  const { fix, lastFix } = useLocation({ ask: false });
  const [first, setFirst] = useState<Point | null>(null);
  const latest = fix ?? lastFix;
  if (!first && latest) setFirst(latest);
  return first ?? latest ?? null;
}
