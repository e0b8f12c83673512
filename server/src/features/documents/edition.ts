import { hash } from 'node:crypto';
import { writeTextFile, type DocumentText } from '@hunting/core/documents';
import type { FileContent } from '../../files';
import type { PreparedFile } from '../../staffRecords';

/** Raise it when a PDF would give a better text, and every stored document is read again. */
export const READER_VERSION = 1;

/** The caps on reading one PDF's text. */
export const READING_CAPS = { seconds: 120, megabytes: 1024 };

export interface RecognisedPage {
  page: number;
  /** Empty for a page with no words in a picture. */
  text: string;
}

/** One version of a document: the columns that describe its two files, and the second file. */
export interface Edition {
  facts: {
    size_bytes: number;
    sha256: string;
    page_count: number;
    searchable: boolean;
    text_size_bytes: number;
    text_sha256: string;
    reader_version: number;
  };
  textFile: Uint8Array;
  /** The pages that are yet to be recognised. */
  scans: number[];
}

export function editionOf(
  pdf: Uint8Array,
  text: DocumentText,
  scans: number[] = [],
): Edition {
  const textFile = Buffer.from(writeTextFile(text));
  return {
    facts: {
      size_bytes: pdf.length,
      sha256: hash('sha256', pdf),
      page_count: text.pages.length,
      searchable: text.pages.some(
        (page, index) => /\p{L}{2}/u.test(page) && !scans.includes(index + 1),
      ),
      text_size_bytes: textFile.length,
      text_sha256: hash('sha256', textFile),
      reader_version: scans.length > 0 ? 0 : READER_VERSION,
    },
    textFile,
    scans,
  };
}

/** A scan's own text, which is a stamp, follows its recognised words. */
export function withRecognised(
  text: DocumentText,
  scans: RecognisedPage[],
): DocumentText {
  const found = scans.filter((scan) => scan.text !== '');
  const pages = [...text.pages];
  for (const { page, text: words } of found)
    pages[page - 1] = [words, pages[page - 1]].filter(Boolean).join('\n');
  return { ...text, pages, recognised: found.map(({ page }) => page) };
}

export function filesOf(
  pdf: FileContent,
  { facts, textFile }: Edition,
): PreparedFile {
  return { columns: facts, contents: { pdf_key: pdf, text_key: textFile } };
}
