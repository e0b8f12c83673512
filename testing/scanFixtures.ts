import { buffer } from 'node:stream/consumers';
import { projectRoot } from './standIn';

// Node's own loader, because Jest's phone presets would pick the browser builds.
const load = process
  .getBuiltinModule('module')
  .createRequire(`${projectRoot()}/`);
const pdfkit = load('pdfkit');
const PdfDocument = pdfkit.default ?? pdfkit;
const { createCanvas, GlobalFonts } = load('@napi-rs/canvas');
GlobalFonts.registerFromPath(
  load.resolve('dejavu-fonts-ttf/ttf/DejaVuSerif.ttf'),
  'Scanned',
);

/** In points. Small, since recognition takes as long as a page is large. */
export const SHEET = 240;

/** Draws one page of a pdfkit document. */
export type Sheet = (pdf: PDFKit.PDFDocument) => unknown;

export function pdfOf(...sheets: Sheet[]) {
  const pdf = new PdfDocument({
    autoFirstPage: false,
    size: [SHEET, SHEET],
    margin: 0,
  });
  for (const draw of sheets) draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** A JPEG of these lines, lying turned by so many degrees. */
export function scanOf(text: string, degrees = 0): Buffer {
  const canvas = createCanvas(SHEET * 3, SHEET * 3);
  const context = canvas.getContext('2d');
  context.scale(3, 3);
  context.fillStyle = 'white';
  context.fillRect(0, 0, SHEET, SHEET);
  context.translate(SHEET / 2, SHEET / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.fillStyle = 'black';
  context.font = '10px Scanned';
  text
    .split('\n')
    .forEach((line, row) => context.fillText(line, -100, -60 + 14 * row));
  return canvas.toBuffer('image/jpeg');
}

/** A scan of a ruled table, a little askew. Each cell's lines are centred on its row. */
export const scannedTable =
  (rows: string[][]): Sheet =>
  (pdf) => {
    const canvas = createCanvas(SHEET * 3, SHEET * 3);
    const context = canvas.getContext('2d');
    context.scale(3, 3);
    context.fillStyle = 'white';
    context.fillRect(0, 0, SHEET, SHEET);
    context.rotate(0.012);
    Object.assign(context, {
      fillStyle: 'black',
      font: '9px Scanned',
      lineWidth: 0.5,
    });
    rows.forEach((cells, row) =>
      cells.forEach((text, column) => {
        const [x, y] = [20 + 100 * column, 30 + 38 * row];
        const lines = text.split('\n');
        context.strokeRect(x, y, 100, 38);
        lines.forEach((line, at) =>
          context.fillText(
            line,
            x + 6,
            y + 22 + 16 * (at - (lines.length - 1) / 2),
          ),
        );
      }),
    );
    pdf.addPage().image(canvas.toBuffer('image/jpeg'), 0, 0, { width: SHEET });
  };

export const scanned =
  (text: string, degrees = 0): Sheet =>
  (pdf) =>
    pdf.addPage().image(scanOf(text, degrees), 0, 0, { width: SHEET });

export const typed =
  (text: string): Sheet =>
  (pdf) =>
    pdf.addPage().fontSize(8).text(text, 40, 40, { width: 160 });

export const stamped =
  (sheet: Sheet, stamp: string): Sheet =>
  (pdf) => {
    sheet(pdf);
    pdf.fontSize(7).text(stamp, 10, SHEET - 16);
  };

/** A scan so long and thin that the recogniser always fails on it. */
export const ribbon: Sheet = (pdf) =>
  pdf
    .addPage({ size: [20_000, 10], margin: 0 })
    .image(scanOf('Ribbon'), 0, 0, { width: 20_000, height: 10 });
