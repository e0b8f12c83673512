import { useState } from 'react';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { useSheet, type SheetControl } from '.';

interface RecordSheet<Row> extends Pick<SheetControl, 'close' | 'props'> {
  /** Stays while the sheet slides away. */
  record?: Row;
  show: (record: Row) => void;
  replace: (newer: Row) => void;
}

/** An answer may come when another record is open, so `close` and `replace` act only on their own. */
export function useRecordSheet<Row>(): RecordSheet<Row> {
  const { open, close, props } = useSheet();
  const [record, setRecord] = useState<Row>();
  const isShown = useStableHandler((row?: Row) => row === record);
  return {
    record,
    close: () => void (isShown(record) && close()),
    replace: (newer) => void (isShown(record) && setRecord(newer)),
    props,
    show: (next) => {
      setRecord(next);
      open();
    },
  };
}
