import { readFile } from 'node:fs/promises';
import type { RecognisedPage } from '../features/documents/edition';
import { openPdf } from '../features/documents/openPdf';
import { layOutPage } from '../features/documents/paragraphs';
import { pictureOf } from '../features/documents/scans/pagePicture';
import { Recogniser } from '../features/documents/scans/Recogniser';
import { serveTask } from '../workerPool/serveTask';

export interface PagesOrder {
  path: string;
  pages: number[];
  /** No page is begun after this long. */
  seconds: number;
}

serveTask<PagesOrder, void, RecognisedPage>(
  async ({ path, pages, seconds }, report) => {
    const until = performance.now() + seconds * 1000;
    const [pdf, recogniser] = await Promise.all([
      readFile(path).then((bytes) =>
        openPdf(new Uint8Array(bytes), { pictures: true }),
      ),
      Recogniser.start(),
    ]);
    for (const number of pages) {
      const page = await pdf.getPage(number);
      const found = await recogniser.read(await pictureOf(page));
      page.cleanup();
      report({ page: number, text: layOutPage(found) });
      if (performance.now() > until) return;
    }
  },
);
