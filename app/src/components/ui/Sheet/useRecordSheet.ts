import { useState } from 'react';
import { useSheet, type SheetControl } from '.';

interface RecordSheet<Row> extends Pick<SheetControl, 'close' | 'props'> {
  /** Stays while the sheet slides away. */
  record?: Row;
  show: (record: Row) => void;
}

export function useRecordSheet<Row>(): RecordSheet<Row> {
  const { open, close, props } = useSheet();
  const [record, setRecord] = useState<Row>();
  return {
    record,
    close,
    props,
    show: (next) => {
      setRecord(next);
      open();
    },
  };
}
