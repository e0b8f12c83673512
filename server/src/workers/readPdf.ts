import { readFile } from 'node:fs/promises';
import {
  editionOf,
  withRecognised,
  type Edition,
  type RecognisedPage,
} from '../features/documents/edition';
import { readPdf } from '../features/documents/readPdf';
import { findScans } from '../features/documents/scans/findScans';
import { serveTask } from '../workerPool/serveTask';

export interface PdfOrder {
  path: string;
  /** Given once the scans have been through the recogniser. */
  recognised?: RecognisedPage[];
}

serveTask<PdfOrder, Edition>(async ({ path, recognised }) => {
  const pdf = await readFile(path);
  const text = await readPdf(new Uint8Array(pdf));
  return recognised
    ? editionOf(pdf, withRecognised(text, recognised))
    : editionOf(pdf, text, await findScans(new Uint8Array(pdf), text.pages));
});
