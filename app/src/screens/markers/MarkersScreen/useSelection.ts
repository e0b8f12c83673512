import { useMemo, useState } from 'react';
import { toast } from '../../../components/ui';
import type { OwnMarker } from '../../../hooks/markers/useMarkers';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';

/** Each is a write of its own in the queue, which Android's storage holds only so many of. */
export const MOST_SELECTED = 1_000;

export interface Selection {
  /** Null while nothing is being selected. */
  ids: ReadonlySet<string> | null;
  /** Only those in the list, so that a marker which a filter hides is never changed. */
  markers: OwnMarker[];
  select: (markers: OwnMarker[]) => void;
  toggle: (id: string) => void;
  end: () => void;
}

export function useSelection(listed: OwnMarker[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const markers = useMemo(
    () => (ids ? listed.filter(({ id }) => ids.has(id)) : []),
    [listed, ids],
  );
  const toggle = useStableHandler((id: string) => {
    const next = new Set(ids);
    if (!next.delete(id)) next.add(id);
    if (next.size <= MOST_SELECTED) setIds(next);
    else toast.info(strings.markers.several.limit(MOST_SELECTED));
  });
  return {
    ids,
    markers,
    toggle,
    select: (chosen) =>
      setIds(new Set(chosen.slice(0, MOST_SELECTED).map(({ id }) => id))),
    end: () => setIds(null),
  };
}
