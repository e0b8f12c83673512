import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Client } from './client';
import { projectRoot } from './standIn';

// Node's own loader, because Jest's phone presets would pick pdfkit's browser build.
const pdfkit = process
  .getBuiltinModule('module')
  .createRequire(`${projectRoot()}/`)('pdfkit');
const PdfDocument = pdfkit.default ?? pdfkit;

interface Options {
  /** Titles by page number. */
  outline?: Record<number, string>;
  /** Grows the file by about this many bytes, as scanned pictures do. */
  padding?: number;
  userPassword?: string;
  ownerPassword?: string;
}

/** A PDF with one text a page. A line break in a text is drawn as one. */
export function makePdf(
  pages: string[],
  { outline = {}, padding, ...passwords }: Options = {},
) {
  const pdf = new PdfDocument({
    autoFirstPage: false,
    size: 'A4',
    ...passwords,
  });
  pages.forEach((text, index) => {
    pdf.addPage().fontSize(10).text(text);
    if (outline[index + 1]) pdf.outline.addItem(outline[index + 1]);
  });
  if (padding)
    pdf.file(randomBytes(padding), { name: 'padding', hidden: true });
  pdf.end();
  return buffer(pdf);
}

/** A PDF whose pages are drawn by hand, in 10 pt Helvetica unless they say otherwise. */
export function drawPdf(...pages: ((pdf: PDFKit.PDFDocument) => unknown)[]) {
  const pdf = new PdfDocument({ autoFirstPage: false, size: 'A4', margin: 0 });
  for (const draw of pages) draw(pdf.addPage().font('Helvetica', 10));
  pdf.end();
  return buffer(pdf);
}

/** A word that no other test's documents have. */
export function uniqueWord() {
  return `x${randomBytes(6).toString('hex')}x`;
}

/** Publishes a document as staff do. It is a form, so that no phone counts it as a season order. */
export async function publishPdf(
  staff: Client,
  pages: string[] | Uint8Array,
  fields: Record<string, string> = {},
) {
  const details = {
    title: `Test ${uniqueWord()}`,
    category: 'forms',
    published_on: '2020-01-01',
    ...fields,
  };
  const bytes = Array.isArray(pages) ? await makePdf(pages) : pages;
  return staff.upload('/documents', details, { bytes });
}

export async function publishVersion(
  staff: Client,
  id: string,
  pages: string[],
  change_note = 'Corrected',
) {
  return staff.upload(
    `/documents/${id}/versions`,
    { change_note },
    { bytes: await makePdf(pages) },
  );
}
