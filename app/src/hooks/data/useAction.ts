import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  failureMessage,
  failureTitle,
} from '../../api/transport/failureMessage';
import { toast } from '../../helpers/ui/toast';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  running: boolean;
}

/** A button's mutation. A failure is shown in a toast under `notDone`, such as "Not deleted". */
export function useAction<Args extends unknown[]>(
  notDone: string,
  work: (...args: Args) => unknown,
): Action<Args> {
  // `isPending` arrives a moment late, which would let a double tap through.
  const started = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async (args: Args) => work(...args),
    onError: (failure) =>
      toast.error(failureTitle(failure, notDone), failureMessage(failure)),
    onSettled: () => void (started.current = false),
  });

  function run(...args: Args): void {
    if (started.current) return;
    started.current = true;
    mutate(args);
  }

  return { run, running: isPending };
}
