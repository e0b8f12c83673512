import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { overlay } from '../../reducers/uploads/overlay';
import type {
  RecordKind,
  WithUnsent,
  Write,
} from '../../reducers/uploads/types';
import { discardUnsent, enqueue, retryUnsent } from '../../sagas/uploads';
import { useAppDispatch, useAppSelector } from '../data/useAppState';

export type {
  UnsentState,
  WithUnsent,
  Write,
} from '../../reducers/uploads/types';

export interface QueueActions {
  /** Resolves once the writes are safe on the device; rejects with a message fit to show. */
  enqueue: (...writes: Write[]) => Promise<void>;
  /** Of one record, or of everything. */
  retry: (recordId?: string) => Promise<void>;
  discard: (recordId: string) => Promise<void>;
}

export function useQueue(): QueueActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      enqueue: (...writes) => dispatch(enqueue(...writes)),
      retry: (recordId) => dispatch(retryUnsent(recordId)),
      discard: (recordId) => dispatch(discardUnsent(recordId)),
    }),
    [dispatch],
  );
}

export function useEnqueue(): QueueActions['enqueue'] {
  return useQueue().enqueue;
}

/** A cached list with unsent creates, edits and deletes applied, and their state in `unsent`. */
export function useWithUnsent<Row extends { id: string }>(
  kind: RecordKind,
  rows: Row[],
): WithUnsent<Row>[] {
  const own = useAppSelector(
    ({ uploads }) => uploads.items.filter((upload) => upload.kind === kind),
    shallowEqual,
  );
  const sending = useAppSelector(({ uploads }) =>
    own.some(({ id }) => id === uploads.sending?.uploadId)
      ? uploads.sending
      : null,
  );
  return useMemo(() => overlay(rows, own, sending), [rows, own, sending]);
}

/** False for the moment after a start in which unsent records may still be missing. */
export function useQueueLoaded(): boolean {
  return useAppSelector(({ uploads }) => uploads.loaded);
}

/** How many records have unsent work. An import counts once for each batch. */
export function useUnsentCount(): number {
  return useAppSelector(
    ({ uploads }) =>
      new Set(uploads.items.map(({ recordId }) => recordId)).size,
  );
}

/** Of the step being sent, from 0 to 1. It changes often: use it in the bar itself. */
export function useSendingProgress(): number {
  return useAppSelector(({ uploads }) => uploads.progress);
}
