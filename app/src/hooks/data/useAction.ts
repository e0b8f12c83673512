import { useState } from 'react';
import { failureMessage } from '../../api/transport/failureMessage';
import { toast } from '../../helpers/ui/toast';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  running: boolean;
}

/** A button's work: says while it runs, and shows a failure under the given title. */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  work: (...args: Args) => unknown,
): Action<Args> {
  const [running, setRunning] = useState(false);

  async function attempt(...args: Args): Promise<void> {
    setRunning(true);
    try {
      await work(...args);
    } catch (failure) {
      toast.error(failureTitle, failureMessage(failure));
    }
    setRunning(false);
  }

  return { run: (...args) => void attempt(...args), running };
}
