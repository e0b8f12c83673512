import { hash } from 'node:crypto';
import { writeTextFile, type DocumentText } from '@hunting/core/documents';
import type { FileContent } from '../../files';
import type { PreparedFile } from '../../staffRecords';

/** One version of a document: the columns that describe its two files, and the second file. */
export interface Edition {
  facts: {
    size_bytes: number;
    sha256: string;
    page_count: number;
    searchable: boolean;
    text_size_bytes: number;
    text_sha256: string;
  };
  textFile: Uint8Array;
}

export function editionOf(pdf: Uint8Array, text: DocumentText): Edition {
  const textFile = Buffer.from(writeTextFile(text));
  return {
    facts: {
      size_bytes: pdf.length,
      sha256: hash('sha256', pdf),
      page_count: text.pages.length,
      searchable: text.pages.some((page) => /\p{L}{2}/u.test(page)),
      text_size_bytes: textFile.length,
      text_sha256: hash('sha256', textFile),
    },
    textFile,
  };
}

export function filesOf(
  pdf: FileContent,
  { facts, textFile }: Edition,
): PreparedFile {
  return { columns: facts, contents: { pdf_key: pdf, text_key: textFile } };
}
