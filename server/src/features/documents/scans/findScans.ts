import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { openPdf } from '../openPdf';

/** No stamp, header and footer together have this many characters. */
const MOST_ON_A_SCAN = 2000;
/** The share of a page, from each edge, where stamps, headers and footers stand. */
const MARGIN = 0.12;
/** Characters inside the margins: a signature's box or a watermark, and next to nothing. */
const BODY = { stamp: 400, none: 40 };
/** The share of a page that pictures cover: a sheet shrunk to make room for a stamp, and a clipping under a header. */
const PICTURES = { sheet: 0.6, clipping: 0.2 };
/** Some printers turn every letter into a shape. */
const SHAPES_OF_A_TEXT = 50;
const INVISIBLE_TEXT = 3;

const DRAWS = new Set([OPS.constructPath, OPS.showText, OPS.shadingFill]);

async function charactersInBody(page: PDFPageProxy): Promise<number> {
  const viewport = page.getViewport({ scale: 1 });
  const inside = (at: number, length: number): boolean =>
    Math.abs(at / length - 0.5) < 0.5 - MARGIN;
  let count = 0;
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item)) continue;
    const [a = 1, b = 0, , , x = 0, y = 0] = Util.transform(
      viewport.transform,
      item.transform,
    ) as number[];
    const half = item.width / 2 / (Math.hypot(a, b) || 1);
    if (
      inside(x + a * half, viewport.width) &&
      inside(y + b * half, viewport.height)
    )
      count += item.str.trim().length;
  }
  return count;
}

/**
 * To decode pictures would keep an upload waiting, so pdf.js leaves them out. What remains of one
 * is the place that was made for it: a transform, after which nothing is drawn.
 */
async function drawingOf(
  page: PDFPageProxy,
): Promise<{ pictures: number; shapes: number; hiddenText: boolean }> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const { width, height, userUnit } = page.getViewport({ scale: 1 });
  const drawing = { pictures: 0, shapes: 0, hiddenText: false };
  // A picture is a unit square, so this is its share of the page.
  let area = userUnit ** 2 / (width * height);
  let emptyPlace = 0;
  const saved: number[] = [];
  function transform(matrix: ArrayLike<number> | null): void {
    const [a = 1, b = 0, c = 0, d = 1] = Array.from(matrix ?? []);
    emptyPlace = area *= Math.abs(a * d - b * c);
  }
  fnArray.forEach((operator, index) => {
    const given = argsArray[index];
    if (DRAWS.has(operator)) emptyPlace = 0;
    switch (operator) {
      case OPS.save:
        return saved.push(area);
      case OPS.transform:
        return transform(given);
      case OPS.paintFormXObjectBegin:
        saved.push(area);
        return transform(given[0]);
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        drawing.pictures += emptyPlace;
        emptyPlace = 0;
        return (area = saved.pop() ?? area);
      case OPS.constructPath:
        return (drawing.shapes += 1);
      case OPS.setTextRenderingMode:
        return (drawing.hiddenText ||= given[0] === INVISIBLE_TEXT);
    }
  });
  return { ...drawing, pictures: drawing.pictures + emptyPlace };
}

/** Whether a page's words are in a picture. One that a scanner has recognised already is no scan. */
async function isScan(page: PDFPageProxy): Promise<boolean> {
  const body = await charactersInBody(page);
  if (body > BODY.stamp) return false;
  const { pictures, shapes, hiddenText } = await drawingOf(page);
  if (hiddenText && body > 0) return false;
  if (body > BODY.none) return pictures >= PICTURES.sheet;
  return pictures >= PICTURES.clipping || shapes >= SHAPES_OF_A_TEXT;
}

/** The numbers of the pages to recognise, given each page's own text. Takes `bytes` over. */
export async function findScans(
  bytes: Uint8Array,
  texts: string[],
): Promise<number[]> {
  const pdf = await openPdf(bytes, { pictures: false });
  const scans: number[] = [];
  for (const [index, text] of texts.entries()) {
    if (text.length > MOST_ON_A_SCAN) continue;
    const page = await pdf.getPage(index + 1);
    if (await isScan(page)) scans.push(index + 1);
    page.cleanup();
  }
  await pdf.destroy();
  return scans;
}
