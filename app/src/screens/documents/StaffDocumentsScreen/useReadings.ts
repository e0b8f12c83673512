import {
  documentReadingsSchema,
  type DocumentReading,
} from '@hunting/core/documents';
import { useEffect, useMemo, useRef } from 'react';
import { DOCUMENT_READINGS_PATH } from '../../../api/resources/documents';
import { refreshSoon } from '../../../api/storage/changes';
import { useLiveRecord } from '../../../hooks/data/useLive';

const ASK_EVERY_MS = 3000;

/** By document. It follows the server's work for as long as there is any. */
export function useReadings(): Map<string, DocumentReading> {
  const items = useLiveRecord({
    path: DOCUMENT_READINGS_PATH,
    schema: documentReadingsSchema,
    askAgainAfter: (record) => record.items.some(isUnderWay) && ASK_EVERY_MS,
  }).record?.items;

  // A document that has been read may have become searchable.
  const underWay = items?.filter(isUnderWay).length ?? 0;
  const before = useRef(underWay);
  useEffect(() => {
    if (underWay < before.current) refreshSoon();
    before.current = underWay;
  }, [underWay]);

  return useMemo(
    () => new Map(items?.map((reading) => [reading.document_id, reading])),
    [items],
  );
}

function isUnderWay({ state }: DocumentReading): boolean {
  return state === 'waiting' || state === 'recognising';
}
