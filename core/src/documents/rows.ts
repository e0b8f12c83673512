/**
 * A table's row is one line of a page's text. Each cell brings its column's heading, so the line
 * makes sense alone, also to a reader that knows nothing of rows. No other text has a tab or a
 * no-break space.
 */
const CELL_END = '\t';
const HEADING_END = ':\u00a0';

export interface Cell {
  /** Empty where the table does not make it plain. */
  heading: string;
  text: string;
}

export function writeRow(cells: Cell[]): string {
  return cells
    .map(({ heading, text }) => (heading && heading + HEADING_END) + text)
    .map((cell) => cell + CELL_END)
    .join('');
}

export function isRow(line: string): boolean {
  return line.endsWith(CELL_END);
}

export function cellsOf(row: string): Cell[] {
  return row
    .split(CELL_END)
    .slice(0, -1)
    .map((cell) => {
      const [text = '', heading = ''] = cell.split(HEADING_END).reverse();
      return { heading, text };
    });
}
