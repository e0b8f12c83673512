import { useAnnounce } from '../../hooks/queue/useAnnounce';
import { useQueue } from '../../hooks/queue/useUnsent';
import { strings } from '../../i18n';
import type { WayOut } from '../../reducers/uploads/types';
import { failureMessage, toast } from '../ui';

/** Gives up a record's unsent work, and says what came of it. */
export function useGiveUp(): (
  recordId: string,
  wayOut: WayOut,
) => Promise<void> {
  const { giveUp } = useQueue();
  const announce = useAnnounce();
  return async (recordId, wayOut) => {
    const { done, notDone } = strings.queue.waysOut[wayOut];
    try {
      await giveUp(recordId, wayOut);
    } catch (failure) {
      return toast.error(notDone, failureMessage(failure));
    }
    if (wayOut === 'withdraw') announce(recordId, 'delete', done);
    else if (wayOut === 'undo_delete') announce(recordId, 'undo', done);
    else toast.info(done);
  };
}
