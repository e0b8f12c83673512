import { useMemo } from 'react';
import { useAppSelector } from '../../../hooks/data/useAppState';
import { groupBy, unsentStateOf } from '../../../reducers/uploads/overlay';
import type {
  RecordKind,
  UnsentState,
  Upload,
} from '../../../reducers/uploads/types';

export interface UnsentRecord {
  id: string;
  kind: RecordKind;
  label: string;
  queuedAt: number;
  unsent: UnsentState;
}

/** One entry a record, however many of its writes wait. Oldest first. */
export function useUnsentRecords(): UnsentRecord[] {
  const items = useAppSelector(({ uploads }) => uploads.items);
  const sending = useAppSelector(({ uploads }) => uploads.sending);
  return useMemo(
    () =>
      [...groupBy(items, ({ recordId }) => [recordId])].map(([id, uploads]) => {
        const { kind, label, queuedAt } = uploads.at(-1) as Upload;
        const unsent = unsentStateOf(uploads, sending);
        return { id, kind, label, queuedAt, unsent };
      }),
    [items, sending],
  );
}
