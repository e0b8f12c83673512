import { createSignal } from '../../helpers/signal';
import type { AppThunk } from '../../reducers';
import { nextStepOf } from '../../reducers/uploads/steps';
import type { Upload } from '../../reducers/uploads/types';
import { unsentStateOf } from '../../reducers/uploads/unsentState';
import { uploadsOf } from './revise';

/** With signal, an answer comes well within this. */
const PATIENCE_MS = 3_000;

/** What may be said of the latest change to a record. */
export type Outcome =
  /** The server has carried it out. Photos may still follow. */
  | { is: 'done' }
  | { is: 'waiting' }
  | { is: 'refused'; reason: string }
  | { is: 'gone' }
  /** The owner has since done something else to the record, or has signed out. */
  | { is: 'overtaken' };

/** Each gives a record's id. */
export const serverAnswered = createSignal<string>();
export const ownerActed = createSignal<string>();

function outcomeNow(own: Upload[]): Outcome {
  const unanswered = own.filter((upload) => {
    const step = nextStepOf(upload);
    return step !== null && step.type !== 'photo';
  });
  if (unanswered.length === 0) return { is: 'done' };
  const unsent = unsentStateOf(unanswered, null);
  if (unsent.state === 'gone') return { is: 'gone' };
  return unsent.state === 'not_sent' && unsent.refused
    ? { is: 'refused', reason: unsent.reason }
    : { is: 'waiting' };
}

/** Waits a moment for the server's word on a change that has just been queued. */
export function outcomeOf(recordId: string): AppThunk<Outcome> {
  return async (_, getState) => {
    const { accountId, connected } = getState().device;
    const now = (): Outcome =>
      accountId !== null && getState().device.accountId === accountId
        ? outcomeNow(uploadsOf(getState(), recordId))
        : { is: 'overtaken' };
    if (!connected || now().is !== 'waiting') return now();
    return new Promise((resolve) => {
      const timer = setTimeout(() => end({ is: 'waiting' }), PATIENCE_MS);
      const stops = [
        ownerActed.listen((id) => id === recordId && end({ is: 'overtaken' })),
        serverAnswered.listen(
          (id) => id === recordId && now().is !== 'waiting' && end(now()),
        ),
      ];
      function end(outcome: Outcome): void {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
        resolve(outcome);
      }
    });
  };
}
