import type { DocumentText, OutlineEntry } from '@hunting/core/documents';
import { limits } from '@hunting/core/limits';
import { ApiError, refusal } from '../../errors/ApiError';
import { drawnOn } from './layout/drawn';
import { openPdf, type Pdf } from './openPdf';
import { Reflow } from './paragraphs';

type OutlineNode = NonNullable<Awaited<ReturnType<Pdf['getOutline']>>>[number];

/** How far from each end of the file a reader looks for the format's markers. */
const MARKER_REACH = 4096;
const OUTLINE_ENTRIES = 5000;
const OUTLINE_TITLE_LENGTH = 200;

const damaged = (): ApiError => refusal('pdf_damaged').at('file');

async function pageOf(pdf: Pdf, { dest }: OutlineNode): Promise<number | null> {
  try {
    const [target] =
      (typeof dest === 'string' ? await pdf.getDestination(dest) : dest) ?? [];
    const index =
      typeof target === 'number' ? target : await pdf.getPageIndex(target);
    return index >= 0 && index < pdf.numPages ? index + 1 : null;
  } catch {
    // An entry that leads nowhere is common, and no reason to refuse the document.
    return null;
  }
}

async function outlineOf(pdf: Pdf): Promise<OutlineEntry[]> {
  const entries: OutlineEntry[] = [];
  async function visit(nodes: OutlineNode[], depth: number): Promise<void> {
    for (const node of nodes) {
      if (entries.length >= OUTLINE_ENTRIES) return;
      const page = await pageOf(pdf, node);
      const title = node.title.replace(/[\s\p{Cc}]+/gu, ' ').trim();
      if (page && title)
        entries.push({
          title: title.slice(0, OUTLINE_TITLE_LENGTH),
          page,
          depth,
        });
      await visit(node.items as OutlineNode[], depth + 1);
    }
  }
  await visit((await pdf.getOutline()) ?? [], 0);
  return entries;
}

function checkMarkers(bytes: Uint8Array): void {
  const has = (part: Uint8Array, marker: string): boolean =>
    Buffer.from(part).includes(marker);
  if (!has(bytes.subarray(0, MARKER_REACH), '%PDF-'))
    throw refusal('not_a_pdf').at('file');
  // pdf.js makes what it can of half a file, which a phone's viewer may not open.
  if (!has(bytes.subarray(-MARKER_REACH), '%%EOF')) throw damaged();
}

/** Slow, and it takes `bytes` over: call it in a worker. */
export async function readPdf(bytes: Uint8Array): Promise<DocumentText> {
  checkMarkers(bytes);
  try {
    const pdf = await openPdf(bytes, { pictures: false });
    if (pdf.numPages > limits.pdfPages)
      throw refusal('too_many_pages', {
        most: limits.pdfPages,
        pages: pdf.numPages,
      }).at('file');
    if (pdf.numPages === 0) throw damaged();
    const reflow = new Reflow();
    for (let page = 1; page <= pdf.numPages; page++) {
      const { runs, rules } = await drawnOn(await pdf.getPage(page));
      reflow.addPage(runs, rules);
    }
    const outline = await outlineOf(pdf);
    await pdf.loadingTask.destroy();
    return { outline, pages: reflow.finish() };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if ((error as Error).name === 'PasswordException')
      throw refusal('pdf_needs_password').at('file');
    throw damaged();
  }
}
