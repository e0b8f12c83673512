import {
  useEffect,
  useId,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { createSignal } from '../../../helpers/signal';
import { strings } from '../../../i18n';
import { Button } from '../Button';
import { Text } from '../Text';
import { SheetFrame } from './SheetFrame';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Asked extends Question {
  answer?: boolean;
  resolve: (answer: boolean) => void;
}

let state: { hosts: string[]; asked?: Asked } = { hosts: [] };
const changed = createSignal();

function update(changes: Partial<typeof state>): void {
  state = { ...state, ...changes };
  changed.emit();
}

function answer(given: boolean): void {
  if (state.asked) update({ asked: { answer: given, ...state.asked } });
}

function settle(): void {
  state.asked?.resolve(state.asked.answer ?? false);
  update({ asked: undefined });
}

/** Asks, and answers once the question has left the screen. */
export function confirm(question: Question): Promise<boolean> {
  // A second tap must not ask, or act, twice.
  if (state.asked) return Promise.resolve(false);
  return new Promise((resolve) => update({ asked: { ...question, resolve } }));
}

export function confirmDiscard(inDoubt = false): Promise<boolean> {
  return confirm({
    title: strings.common.discardTitle,
    message: strings.common.discardMessage,
    confirmLabel: strings.common.discard,
    ...(inDoubt && strings.common.leaveInDoubt),
    cancelLabel: strings.common.keepEditing,
    destructive: true,
  });
}

/** The innermost host asks, since iOS shows a second modal only from within the first. */
export function ConfirmHost(): ReactElement | null {
  const id = useId();
  const { hosts, asked } = useSyncExternalStore(changed.listen, () => state);

  useEffect(() => {
    update({ hosts: [...state.hosts, id] });
    return () => {
      update({ hosts: state.hosts.filter((host) => host !== id) });
      if (state.asked?.answer !== undefined || state.hosts.length === 0)
        settle();
    };
  }, [id]);

  if (!asked || hosts.at(-1) !== id) return null;
  return (
    <SheetFrame
      visible={asked.answer === undefined}
      title={asked.title}
      onClose={() => answer(false)}
      onHidden={settle}
      footer={
        <>
          <Button
            label={asked.confirmLabel}
            variant={asked.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={asked.cancelLabel ?? strings.common.cancel}
            variant="secondary"
            onPress={() => answer(false)}
          />
        </>
      }
    >
      <Text>{asked.message}</Text>
    </SheetFrame>
  );
}
