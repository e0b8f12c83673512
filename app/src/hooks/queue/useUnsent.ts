import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { overlay } from '../../reducers/uploads/overlay';
import type {
  RecordKind,
  WayOut,
  WithUnsent,
  Write,
} from '../../reducers/uploads/types';
import {
  unsentRecordsOf,
  type UnsentRecord,
} from '../../reducers/uploads/unsentState';
import {
  enqueue,
  giveUp,
  keepAsNew,
  outcomeOf,
  retryUnsent,
  type Outcome,
} from '../../sagas/uploads';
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
  giveUp: (recordId: string, wayOut: WayOut) => Promise<void>;
  keepAsNew: (recordId: string) => Promise<void>;
  outcomeOf: (recordId: string) => Promise<Outcome>;
}

export function useQueue(): QueueActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      enqueue: (...writes) => dispatch(enqueue(...writes)),
      retry: (recordId) => dispatch(retryUnsent(recordId)),
      giveUp: (recordId, wayOut) => dispatch(giveUp(recordId, wayOut)),
      keepAsNew: (recordId) => dispatch(keepAsNew(recordId)),
      outcomeOf: (recordId) => dispatch(outcomeOf(recordId)),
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

export function useUnsentRecords(): UnsentRecord[] {
  const items = useAppSelector(({ uploads }) => uploads.items);
  const sending = useAppSelector(({ uploads }) => uploads.sending);
  return useMemo(() => unsentRecordsOf(items, sending), [items, sending]);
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
