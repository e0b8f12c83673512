import { useQueue } from '../../hooks/queue/useUnsent';
import { strings } from '../../i18n';
import { failureMessage, toast } from '../ui';

export function useKeepAsNew(): (recordId: string) => Promise<void> {
  const { keepAsNew } = useQueue();
  return (recordId) =>
    keepAsNew(recordId).then(
      () => toast.success(strings.queue.gone.kept),
      (failure: unknown) =>
        toast.error(strings.common.notSaved, failureMessage(failure)),
    );
}
