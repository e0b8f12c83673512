import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import {
  getDocument,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

export type Pdf = PDFDocumentProxy;

const library = dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** Takes `bytes` over. Fonts, character maps and picture decoders come from the installed package. */
export function openPdf(
  bytes: Uint8Array,
  { pictures = true } = {},
): Promise<Pdf> {
  return getDocument({
    data: bytes,
    cMapUrl: `${library}/cmaps/`,
    standardFontDataUrl: `${library}/standard_fonts/`,
    wasmUrl: `${library}/wasm/`,
    maxImageSize: pictures ? -1 : 0,
    isEvalSupported: false,
    verbosity: 0,
  }).promise;
}
