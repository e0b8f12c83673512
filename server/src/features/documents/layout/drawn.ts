/**
 * Follows a page's drawing operators. pdf.js's own text has no rules and no places of single
 * glyphs, and has already guessed where the spaces are.
 */
import {
  normalizeUnicode,
  OPS,
  Util,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { turned, type Rule, type TextRun } from './shapes';

type Matrix = [number, number, number, number, number, number];
type Glyph = { unicode: string; width: number; isSpace: boolean };
interface Font {
  name?: string;
  fontMatrix?: number[];
  vertical?: boolean;
  isType3Font?: boolean;
  bbox?: number[];
}

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
/** Writing within this many degrees of an edge of the page runs along it. */
const SKEW = 8;
const THICKEST_RULE = 3;
/** How many numbers follow each operator of a path: move, line, two curves, close. */
const PATH_OPERANDS = [2, 2, 6, 4, 0];
const [LINE, CLOSE] = [1, 4];
const FILLS = new Set([OPS.fill, OPS.eoFill]);

const times = (a: Matrix, b: ArrayLike<number>): Matrix =>
  Util.transform(a, b) as Matrix;
const placed = (m: Matrix, x: number, y: number): [number, number] => [
  m[0] * x + m[2] * y + m[4],
  m[1] * x + m[3] * y + m[5],
];

function turnOf(x: number, y: number): number {
  const degrees = (Math.atan2(y, x) * 180) / Math.PI + 360;
  const square = Math.round(degrees / 90) * 90;
  return (
    (Math.abs(degrees - square) < SKEW ? square : Math.round(degrees)) % 360
  );
}

/** The straight edges of each part of a path. */
function edgesOf(path: ArrayLike<number>, matrix: Matrix): Rule[][] {
  const parts: Rule[][] = [];
  let start: [number, number] = [0, 0];
  let [x1, y1] = start;
  for (let at = 0; at < path.length; at++) {
    const operator = path[at] ?? CLOSE;
    at += PATH_OPERANDS[operator] ?? 0;
    const [x2, y2] =
      operator === CLOSE
        ? start
        : placed(matrix, path[at - 1] ?? 0, path[at] ?? 0);
    if (operator === 0) {
      start = [x2, y2];
      parts.push([]);
    } else if (operator === LINE || operator === CLOSE)
      parts.at(-1)?.push({ x1, y1, x2, y2 });
    [x1, y1] = [x2, y2];
  }
  return parts;
}

/** Word draws its rules as thin filled boxes. A wider box is only shading. */
function isThin(edges: Rule[]): boolean {
  const reach = (values: number[]): number =>
    Math.max(...values) - Math.min(...values);
  return (
    edges.length <= 6 &&
    Math.min(
      reach(edges.flatMap(({ x1, x2 }) => [x1, x2])),
      reach(edges.flatMap(({ y1, y2 }) => [y1, y2])),
    ) <= THICKEST_RULE
  );
}

class Pen {
  readonly runs: TextRun[] = [];
  readonly rules: Rule[] = [];
  private state = {
    matrix: IDENTITY,
    font: {} as Font,
    size: 0,
    charSpacing: 0,
    wordSpacing: 0,
    stretch: 1,
    leading: 0,
    rise: 0,
  };
  private readonly initial = { ...this.state };
  private readonly saved: Pen['state'][] = [];
  private line = IDENTITY;
  /** How far the text has run from the line's start. */
  private advance = 0;

  constructor(private readonly fonts: Map<string, Font>) {}

  follow(operator: number, args: never[]): void {
    const { state } = this;
    const [first, second, third, fourth] = args as [never, never, never, never];
    switch (operator) {
      case OPS.save:
        return void this.saved.push({ ...state });
      case OPS.paintFormXObjectBegin:
        this.saved.push({ ...state });
        state.matrix = times(state.matrix, first ?? IDENTITY);
        return;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        this.state = this.saved.pop() ?? state;
        return;
      case OPS.beginAnnotation:
        this.state = { ...this.initial, matrix: times(third, fourth) };
        return;
      case OPS.transform:
        state.matrix = times(state.matrix, args);
        return;
      case OPS.setFont:
        return this.setFont(first, second);
      case OPS.setGState:
        for (const [key, value] of first as [string, [string, number]][])
          if (key === 'Font') this.setFont(...value);
        return;
      case OPS.setCharSpacing:
        return void (state.charSpacing = first);
      case OPS.setWordSpacing:
        return void (state.wordSpacing = first);
      case OPS.setHScale:
        return void (state.stretch = first / 100);
      case OPS.setLeading:
        return void (state.leading = first);
      case OPS.setTextRise:
        return void (state.rise = first);
      case OPS.beginText:
        return this.startLine(IDENTITY);
      case OPS.setTextMatrix:
        return this.startLine(first);
      case OPS.setLeadingMoveText:
        state.leading = -second;
        return this.moveLine(first, second);
      case OPS.moveText:
        return this.moveLine(first, second);
      case OPS.nextLine:
        return this.moveLine(0, -state.leading);
      case OPS.showText:
        return this.show(first);
      case OPS.constructPath:
        return this.paint(first, second[0]);
    }
  }

  private setFont(name: string, size: number): void {
    Object.assign(this.state, { font: this.fonts.get(name) ?? {}, size });
  }

  private startLine(matrix: Matrix): void {
    this.line = matrix;
    this.advance = 0;
  }

  private moveLine(x: number, y: number): void {
    this.startLine(times(this.line, [1, 0, 0, 1, x, y]));
  }

  private show(glyphs: (Glyph | number)[]): void {
    const { font, size, stretch, rise, charSpacing, wordSpacing } = this.state;
    const flat = times(this.state.matrix, this.line);
    const matrix = font.vertical ? times(flat, [0, -1, 1, 0, 0, 0]) : flat;
    const [a, b, c, d] = matrix;
    const unit = font.fontMatrix?.[0] ?? 0.001;
    const scale = Math.hypot(a, b);
    const turn = turnOf(a * size * stretch, b * size * stretch);
    const height = Math.abs((size * (a * d - b * c)) / scale) * emOf(font);
    const name = font.name?.replace(/^[A-Z]{6}\+/, '');
    for (const glyph of glyphs) {
      if (typeof glyph === 'number') {
        this.advance -= (glyph * size * stretch) / 1000;
        continue;
      }
      const width = glyph.width * unit * size * stretch;
      const [x, y] = turned(...placed(matrix, this.advance, rise), turn);
      if (height > 0 && Number.isFinite(x + y + width))
        this.runs.push({
          text:
            glyph.unicode < '\u00a0'
              ? glyph.unicode
              : (normalizeUnicode(glyph.unicode) as string),
          x,
          y,
          width: Math.abs(width) * scale,
          size: height,
          font: name,
          turn,
        });
      this.advance +=
        width + (charSpacing + (glyph.isSpace ? wordSpacing : 0)) * stretch;
    }
  }

  private paint(how: number, path: ArrayLike<number> | null): void {
    if (!path || how === OPS.endPath) return;
    for (const edges of edgesOf(path, this.state.matrix))
      if (!FILLS.has(how) || isThin(edges))
        for (const edge of edges) this.rules.push(edge);
  }
}

/** A font drawn as shapes may keep its size in its own matrix, as TeX's bitmap fonts do. */
function emOf({ isType3Font, bbox, fontMatrix }: Font): number {
  const [, bottom = 0, , top = 0] = bbox ?? [];
  const height = Math.abs((top - bottom) * (fontMatrix?.[3] ?? 0));
  return isType3Font && height > 3 ? height : 1;
}

/** Every glyph of a page and its filled-in fields, in the order of drawing, and every rule. */
export async function drawnOn(
  page: PDFPageProxy,
): Promise<{ runs: TextRun[]; rules: Rule[] }> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const fonts = new Map<string, Font>();
  for (const [at, operator] of fnArray.entries())
    if (operator === OPS.dependency)
      for (const name of argsArray[at] as string[])
        if (/_f\d+$/.test(name) && !fonts.has(name))
          fonts.set(
            name,
            await new Promise<Font>((loaded) =>
              page.commonObjs.get(name, loaded),
            ),
          );
  const pen = new Pen(fonts);
  fnArray.forEach((operator, at) => pen.follow(operator, argsArray[at] ?? []));
  page.cleanup();
  return pen;
}
