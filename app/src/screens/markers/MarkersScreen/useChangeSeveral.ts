import { useRef, useState } from 'react';
import { failureMessage, toast } from '../../../components/ui';
import type { OwnMarker } from '../../../hooks/markers/useMarkers';
import { useEnqueue, type Write } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import type { Selection } from './useSelection';

/** Each slice is stored whole or not at all, and the screen is drawn between them. */
const SLICE = 100;
const words = strings.markers.several;

export type WriteOf = (marker: OwnMarker) => Write;

interface ChangeSeveral {
  change: (kind: keyof typeof words.queued, writeOf: WriteOf) => Promise<void>;
  /** From 0 to 1, while the writes are being stored. */
  progress: number | null;
  problem: { title: string; message: string } | null;
}

/** Queues a write for each selected marker. Those that the phone could not store stay selected. */
export function useChangeSeveral(selection: Selection): ChangeSeveral {
  const enqueue = useEnqueue();
  const isBusy = useRef(false);
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<ChangeSeveral['problem']>(null);

  const change: ChangeSeveral['change'] = async (kind, writeOf) => {
    const { markers } = selection;
    if (isBusy.current || markers.length === 0) return;
    isBusy.current = true;
    setProblem(null);
    let stored = 0;
    try {
      for (; stored < markers.length; stored += SLICE) {
        setProgress(stored / markers.length);
        await new Promise((resolve) => setTimeout(resolve, 0));
        await enqueue(...markers.slice(stored, stored + SLICE).map(writeOf));
      }
      const { whenSent } = strings.queue.announce.edit;
      toast.info(words.queued[kind](markers.length), whenSent);
      selection.end();
    } catch (failure) {
      const title = words.storedOnly(stored, markers.length);
      setProblem({ title, message: failureMessage(failure) });
      // The member may have left the list meanwhile.
      toast.error(title);
      selection.select(markers.slice(stored));
    }
    setProgress(null);
    isBusy.current = false;
  };

  return { change, progress, problem };
}
