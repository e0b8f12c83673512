import { useEffect, useRef } from 'react';
import { goneReason, unsentName } from '../../helpers/queue/unsentLabel';
import { inTurn } from '../../helpers/inTurn';
import { useUnsentRecords } from '../../hooks/queue/useUnsent';
import { useStableHandler } from '../../hooks/ui/useStableHandler';
import { strings } from '../../i18n';
import { confirm, toast } from '../ui';
import { useKeepAsNew } from './useKeepAsNew';

const { gone: text } = strings.queue;

/** On any screen, tells once of each record that proved to be deleted while it had unsent work. */
export function GoneRecordOffer(): null {
  const gone = useUnsentRecords().filter(
    ({ unsent }) => unsent.state === 'gone',
  );
  const keep = useKeepAsNew();
  const told = useRef(new Set<string>());

  const offer = useStableHandler(async (id: string) => {
    const record = gone.find((each) => each.id === id);
    if (record?.unsent.state !== 'gone') return;
    const title = text.title(unsentName(record));
    const message = goneReason(record.unsent);
    if (!record.unsent.keepable) return toast.error(title, message);
    const labels = { confirmLabel: text.keep, cancelLabel: text.later };
    if (await confirm({ title, message, ...labels })) await keep(id);
  });
  useEffect(() => {
    for (const { id } of gone) {
      if (!told.current.has(id)) void inTurn('gone records', () => offer(id));
      told.current.add(id);
    }
  }, [gone, offer]);
  return null;
}
