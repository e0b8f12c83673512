import tesseract, { type Line, type Word } from 'tesseract.js';
import { packagePath } from '../../../paths';
import type { Rule, TextRun } from '../layout/shapes';
import { LANGUAGES_FOLDER, SCAN_LANGUAGES } from './languages';
import type { PagePicture } from './pagePicture';
import { rulesIn } from './rules';

const TURNS = [0, 90, 270, 180];
/** Tesseract's confidence, of 100. A signature, a seal or a photo gives lines below it. */
const LEGIBLE = 55;
const SURE = 80;
/** Lines of one type measure up to this much apart, by which letters they happen to have. */
const SIZE_JITTER = 0.25;
/** Between two words, in text sizes. */
const LEAST_GAP = 0.2;

interface Reading {
  lines: Line[];
  /** The picture in which the lines' boxes are measured. */
  straightened: Buffer | null;
}

const lengthOf = (lines: Line[]): number =>
  lines.reduce((sum, { text }) => sum + text.trim().length, 0);

/** Tesseract also reads some lines that run down the page, but gives them in no useful order. */
const isLevel = ({ baseline: { x0, x1, y0, y1 } }: Line): boolean =>
  Math.abs(x1 - x0) > Math.abs(y1 - y0);

const sureLengthOf = (lines: Line[]): number =>
  lines
    .filter(isLevel)
    .flatMap(({ words }) => words)
    .filter(({ confidence, text }) => confidence >= SURE && text.length > 1)
    .reduce((sum, { text }) => sum + text.length + 1, 0);

/** Tesseract reads a speck or a piece of a rule as a mark that stands alone. */
const isWriting = ({ text }: Word): boolean => !/^[|.,;:'‘’"_]+$/.test(text);

function runsOf(lines: Line[], pixelsPerPoint: number): TextRun[] {
  const heightOf = ({ rowAttributes }: Line): number =>
    // The library's types call it `row_height`.
    (rowAttributes as unknown as { rowHeight: number }).rowHeight;
  const heights = lines.map(heightOf).sort((a, b) => a - b);
  const usual = heights[heights.length >> 1] ?? 1;
  return lines.flatMap((line) => {
    const isUsual = Math.abs(heightOf(line) / usual - 1) <= SIZE_JITTER;
    const size = (isUsual ? usual : heightOf(line)) / pixelsPerPoint;
    const y = -(line.baseline.y0 + line.baseline.y1) / 2 / pixelsPerPoint;
    let free = 0;
    return line.words.filter(isWriting).map(({ text, bbox }) => {
      // Tesseract's boxes may touch, which the layout would take for one word.
      const x = Math.max(bbox.x0 / pixelsPerPoint, free);
      const width = Math.max(bbox.x1 / pixelsPerPoint - x, LEAST_GAP * size);
      free = x + width + LEAST_GAP * size;
      return { text: `${text} `, x, y, width, size };
    });
  });
}

/** Finds the words and rules in pictures of pages. It keeps a thread busy: use it in a worker. */
export class Recogniser {
  /** A page most likely lies as the one before it did. */
  private lastTurn = 0;

  private constructor(private readonly engine: tesseract.Worker) {}

  static async start(): Promise<Recogniser> {
    // With no `langPath` it would download the languages.
    const engine = await tesseract.createWorker(
      SCAN_LANGUAGES,
      tesseract.OEM.LSTM_ONLY,
      { langPath: packagePath(LANGUAGES_FOLDER), cacheMethod: 'none' },
    );
    await engine.setParameters({ tessedit_pageseg_mode: tesseract.PSM.AUTO });
    return new Recogniser(engine);
  }

  /** Tries each way up until one reads well, and else takes the best. */
  async read(
    picture: PagePicture,
  ): Promise<{ runs: TextRun[]; rules: Rule[] }> {
    let best: Reading & { sure: number } = {
      lines: [],
      straightened: null,
      sure: 0,
    };
    for (const turn of new Set([this.lastTurn, ...TURNS])) {
      const { lines, straightened } = await this.readTurned(picture, turn);
      const sure = sureLengthOf(lines);
      if (sure > best.sure) best = { lines, straightened, sure };
      if (lines.length === 0) break;
      if (sure < lengthOf(lines) / 2) continue;
      this.lastTurn = turn;
      break;
    }
    const { pixelsPerPoint } = picture;
    return {
      runs: runsOf(
        best.lines.filter(
          (line) => isLevel(line) && line.confidence >= LEGIBLE,
        ),
        pixelsPerPoint,
      ),
      rules: best.straightened
        ? await rulesIn(best.straightened, pixelsPerPoint)
        : [],
    };
  }

  async stop(): Promise<void> {
    await this.engine.terminate();
  }

  private async readTurned(
    picture: PagePicture,
    turn: number,
  ): Promise<Reading> {
    await this.engine.setParameters({
      user_defined_dpi: String(Math.round(picture.pixelsPerPoint * 72)),
    });
    const { data } = await this.engine.recognize(
      await picture.turned(turn),
      // Straightens a skewed page, so that the cells of a row are level.
      { rotateAuto: true },
      { text: false, blocks: true, imageGrey: true },
    );
    const lines = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .flatMap(({ lines }) => lines)
      .filter(({ text }) => text.trim() !== '');
    const png = data.imageGrey?.split(',')[1];
    return { lines, straightened: png ? Buffer.from(png, 'base64') : null };
  }
}
