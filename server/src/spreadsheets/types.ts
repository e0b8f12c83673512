/** Trimmed text, which is empty for a blank cell. Only a workbook holds numbers. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet program shows it, from 1. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for CSV. */
  name: string | null;
  /** Without the blank ones. */
  rows: Row[];
}

export interface TableRow extends Row {
  /** A separator inside a cell has moved the cells out from under their headings. */
  isShifted: boolean;
}

export interface Table {
  /** One for each column, and no two alike. */
  headings: string[];
  rows: TableRow[];
}
