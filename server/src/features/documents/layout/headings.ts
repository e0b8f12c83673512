/** Gives cells their columns' headings. A wrong one is worse than none, so each needs evidence. */
import { foldText } from '@hunting/core/text';
import {
  groupBy,
  isTable,
  type Block,
  type Span,
  type Table,
  type TableCell,
} from './shapes';

type Row = TableCell[];

/** How the headings of orders and regulations begin, in Spain's languages, English, French and German. */
const HEADING_WORD = new RegExp(
  `^(${[
    'especie especies espezie cupo cupos periodo periodos epoca fecha fechas data dates inicio fin desde hasta apertura cierre dias horario',
    'modalidad modalidades zona zonas comarca provincia municipio coto nombre numero tipo clase concepto descripcion observaciones',
    'importe precio tasa cuantia licencia limite talla capturas infraccion sancion articulo codigo matricula superficie titular',
    'species season seasons date opens closes bag daily possession limit quota zone area unit name number type license licence fee price notes',
    'espece especes periode ouverture fermeture art wildart jagdzeit schonzeit',
  ]
    .join(' ')
    .replaceAll(' ', '|')})( |$)`,
);
const VALUE_WORD =
  /^(sin|no|si|yes|tod[oa]s?|all|any|none|closed|libre|unlimited|(vedad|prohibid|ilimitad)[oa]s?)( |$)/;
const LONGEST_HEADING = 120;
const LONGEST_SUBHEADING = 50;
/** A page's head or foot has at most this many lines. */
const FURNITURE = 4;

const textOf = ({ lines }: TableCell): string =>
  lines.map(({ text }) => text).join(' ');
const filled = (row: Row): Row => row.filter(({ lines }) => lines.length > 0);
const fontOf = ({ lines }: TableCell): string | undefined => lines[0]?.font;
const hasDigit = (cell: TableCell): boolean => /\d/.test(textOf(cell));
const isNamed = (cell: TableCell): boolean =>
  HEADING_WORD.test(foldText(textOf(cell)));
const under = (row: Row, { from, to }: TableCell): Row =>
  row.filter((cell) => cell.from <= to && cell.to >= from);

/** The first column is often bold all the way down, so it does not count. */
function usualFont(rows: Row[]): string | undefined {
  const fonts = groupBy(
    rows.flatMap((row) => filled(row.slice(1))),
    fontOf,
  );
  return [...fonts].sort((a, b) => b[1].length - a[1].length)[0]?.[0];
}

/** How many rows from the first on are headings. `sure` asks for more than the shape of the words. */
function headingDepth(
  rows: Row[],
  bodyFont: string | undefined,
  sure: boolean,
): number {
  const [first = []] = rows;
  const standsOut = (row: Row): boolean =>
    bodyFont !== undefined &&
    filled(row).every((cell) => fontOf(cell) !== bodyFont);
  let depth = 1;
  // A heading over several columns has theirs below it.
  for (let row = first, next; (next = rows[depth]); row = next, depth++) {
    const [above, below] = [row, next];
    const splits = filled(above).some((cell) => under(below, cell).length > 1);
    const goesOn = below.some((cell) => above.includes(cell));
    // With no rules, it shows only in that one of the two rows leaves the first column out.
    const isLevel = splits
      ? goesOn || standsOut(below) || !below.some(hasDigit)
      : [above, below].some(([cell]) => cell && cell.from > 0) &&
        !below.some(hasDigit) &&
        (standsOut(below) || below.every(isNamed));
    const isWordy = below.some(
      (cell) =>
        !above.includes(cell) && textOf(cell).length > LONGEST_SUBHEADING,
    );
    if (!isLevel || (isWordy && !goesOn)) break;
  }
  const cells = filled(first);
  const body = rows.slice(depth);
  if (depth > 3 || body.length === 0 || cells.length < (depth > 1 ? 1 : 2))
    return 0;
  if (
    cells.some(
      (cell) => textOf(cell).length > (depth > 1 ? 2 : 1) * LONGEST_HEADING,
    )
  )
    return 0;
  // Text that stands over several columns with no headings below it is a title.
  const isTitle = (cell: TableCell): boolean =>
    body.filter((row) => filled(under(row, cell)).length > 1).length >
    body.length / 2;
  if (depth === 1 && cells.some((cell) => isTitle(cell) && !isNamed(cell)))
    return 0;
  const named = cells.filter(isNamed).length;
  const figures = cells.filter(hasDigit).length;
  if (standsOut(first) && !body.every(standsOut))
    return depth > 1 ||
      named > 0 ||
      figures === 0 ||
      (!sure && cells.every((cell) => !/\d\D+\d/.test(textOf(cell))))
      ? depth
      : 0;
  if (figures > 0) return 0;
  if (named >= 2) return depth;
  if (sure || cells.some((cell) => VALUE_WORD.test(foldText(textOf(cell)))))
    return 0;
  const overFigures = cells.filter(
    (cell) =>
      body.length > 1 && body.every((row) => under(row, cell).some(hasDigit)),
  ).length;
  const isFormLike = body.some(([cell]) => cell && isNamed(cell));
  return overFigures + (isFormLike ? 0 : named) >= 2 ? depth : 0;
}

/** Whether each cell begins where a heading does. */
function fits(row: Row, headings: Row[]): boolean {
  return row.every(
    ({ from }) =>
      from === 0 || headings.flat().some((heading) => heading.from === from),
  );
}

/** Sets each cell's headings, takes out the rows that only hold them, and gives the last ones. */
function headTable(table: Table, inherited: Row[]): Row[] {
  const bodyFont = usualFont(
    table.rows.filter((row) => Array.isArray(row)).slice(1),
  );
  const used = new Set<TableCell>();
  const headingRows = new Set<Table['rows'][number]>();
  let headings = inherited;
  let adjoins = false;
  table.rows.forEach((row, at) => {
    if (!Array.isArray(row)) return void (adjoins = false);
    if (headingRows.has(row)) return;
    const rest = table.rows.slice(at).filter((other) => Array.isArray(other));
    // Two lowest headings that run together belong to neither column.
    const isShared = (heading: TableCell, level: number): boolean =>
      level > 0 &&
      level === headings.length - 1 &&
      filled(under(row, heading)).length > 1;
    const opens = !Array.isArray(table.rows[at - 1]);
    // Inside a table, only a row that names its columns starts another.
    const may =
      opens || (filled(row).filter(isNamed).length > 1 && !row.some(hasDigit));
    const repeats =
      headings.length > 0 &&
      headings.every(
        (level, index) =>
          level.map(textOf).join() === rest[index]?.map(textOf).join(),
      );
    const depth = repeats
      ? headings.length
      : may
        ? headingDepth(rest, bodyFont, headings.length > 0)
        : 0;
    if (depth > 0) {
      headings = rest.slice(0, depth);
      for (const heading of headings) headingRows.add(heading);
      adjoins = true;
    } else if (adjoins || fits(row, headings))
      for (const cell of filled(row)) {
        cell.heading = headings.map((level, index) =>
          filled(under(level, cell)).filter(
            (own) =>
              !headings[index - 1]?.includes(own) && !isShared(own, index),
          ),
        );
        for (const heading of cell.heading.flat()) used.add(heading);
      }
    else headings = [];
  });
  // The heading of an empty column is on the page all the same.
  table.rows = table.rows.filter(
    (row) =>
      !headingRows.has(row) ||
      filled(row as Row).some((cell) => !used.has(cell)),
  );
  return headings;
}

/** Facing pages may have different margins. */
function sameColumns(a: Span[], b: Span[]): boolean {
  const matches = (shift: number): boolean =>
    a.every(({ left, right }, at) => {
      const column = { left: left - shift, right: right - shift };
      return (
        b.findIndex(
          (other) =>
            Math.min(other.right, column.right) -
              Math.max(other.left, column.left) >
            3,
        ) === at
      );
    });
  return (
    a.length === b.length &&
    (matches(0) || matches((a[0]?.left ?? 0) - (b[0]?.left ?? 0)))
  );
}

/** A block's words without figures, by which a page's head is known again. */
function wordingOf(block: Block): string {
  const lines = isTable(block)
    ? block.rows.flat().flatMap((part) => ('lines' in part ? part.lines : part))
    : [block];
  return foldText(
    lines
      .map(({ text }) => text)
      .join(' ')
      .replace(/\d/g, ''),
  );
}

/** Takes a document's pages in order, so that a table keeps its headings over a page break. */
export class Headings {
  private readonly heads = new Set<string>(['']);
  private open?: { columns: Span[]; headings: Row[] };

  addPage(blocks: Block[]): void {
    let carried = this.open;
    const head = blocks.slice(0, FURNITURE).map(wordingOf);
    this.open = undefined;
    blocks.forEach((block, at) => {
      const wording = head[at];
      const isHead =
        wording !== undefined &&
        (this.heads.has(wording) || /\bcontinu/.test(wording));
      if (isTable(block)) {
        const goesOn =
          carried &&
          sameColumns(carried.columns, block.columns) &&
          !(isHead && block.rows.length === 1);
        const headings = headTable(block, (goesOn && carried?.headings) || []);
        if (headings.length > 0 || block.rows.length > 1)
          this.open =
            blocks.length - at <= FURNITURE
              ? { columns: block.columns, headings }
              : undefined;
        if (goesOn) carried = undefined;
      }
      if (!isHead) carried = undefined;
    });
    for (const wording of head) this.heads.add(wording);
  }
}
