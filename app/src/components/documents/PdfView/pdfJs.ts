import type * as Library from 'pdfjs-dist';
import type * as Viewer from 'pdfjs-dist/web/pdf_viewer.mjs';

export const VENDOR = '/vendor/';

type PdfJs = { pdfjsLib: typeof Library; pdfjsViewer: typeof Viewer };

function attach(element: HTMLElement): Promise<unknown> {
  return new Promise((loaded, failed) => {
    element.onload = loaded;
    element.onerror = failed;
    document.head.append(element);
  });
}

const script = (name: string): Promise<unknown> =>
  attach(
    Object.assign(document.createElement('script'), {
      type: 'module',
      src: VENDOR + name,
    }),
  );

/** pdf.js is as large as the app, so the web build loads it only when a document is opened. */
export async function loadPdfJs(): Promise<PdfJs> {
  const globals = globalThis as unknown as PdfJs;
  if (globals.pdfjsViewer) return globals;
  await Promise.all([
    attach(
      Object.assign(document.createElement('link'), {
        rel: 'stylesheet',
        href: `${VENDOR}pdf_viewer.css`,
      }),
    ),
    script('pdf.min.mjs'),
  ]);
  globals.pdfjsLib.GlobalWorkerOptions.workerSrc = `${VENDOR}pdf.worker.min.mjs`;
  await script('pdf_viewer.mjs');
  return globals;
}
