import { useEffect } from 'react';
import { useUnsentRecords } from '../../hooks/queue/useUnsent';
import { strings } from '../../i18n';
import { isLostState } from '../../reducers/uploads/unsentState';
import { toast } from '../ui';

const { lost: text } = strings.queue;

/** On any screen, tells once that the server has lost records which wait for their owner. */
export function LostRecordsNotice(): null {
  const anyLost = useUnsentRecords().some(({ unsent }) => isLostState(unsent));
  useEffect(() => {
    if (anyLost) toast.info(text.title, text.where);
  }, [anyLost]);
  return null;
}
