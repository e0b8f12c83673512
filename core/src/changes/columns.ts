/**
 * Records of one shape, as each field's values in the records' order. Like values then stand
 * together, and compress better.
 */
export type Columns = Record<string, unknown[]>;

type Row = Record<string, unknown>;

export function toColumns(rows: Row[]): Columns {
  return Object.fromEntries(
    Object.keys(rows[0] ?? {}).map((field) => [
      field,
      rows.map((row) => row[field]),
    ]),
  );
}

export function fromColumns(columns: Columns): Row[] {
  const rows: Row[] = [];
  for (const [field, values] of Object.entries(columns)) {
    values.forEach((value, at) => {
      (rows[at] ??= {})[field] = value;
    });
  }
  return rows;
}
