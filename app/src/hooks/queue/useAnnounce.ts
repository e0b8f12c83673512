import { toast } from '../../helpers/ui/toast';
import { strings } from '../../i18n';
import { useQueue } from './useUnsent';

const { announce } = strings.queue;

/**
 * Says what became of a change that has just been queued. The words for `done`
 * are shown only once the server has carried it out.
 */
export function useAnnounce(): (
  recordId: string,
  change: keyof typeof announce,
  done: string,
) => void {
  const { outcomeOf } = useQueue();
  return (recordId, change, done) =>
    void outcomeOf(recordId).then((outcome) => {
      const words = announce[change];
      if (outcome.is === 'done') toast.success(done);
      if (outcome.is === 'waiting') toast.info(words.waiting, words.whenSent);
      if (outcome.is === 'refused') toast.error(words.refused, outcome.reason);
    });
}
