import {
  TextLibrary,
  type LibraryDocument,
  type TextSource,
} from '@hunting/core/documents';
import {
  listFiles,
  readText,
  removeFile,
  writeFile,
} from '../../../helpers/storage/files';
import { createSignal } from '../../../helpers/signal';
import { PUBLIC_FOLDER } from '../../../helpers/storage/storagePaths';
import { isIntact, type DownloadFile } from '../../transport/download';

/** A document on the device. Its record is a file beside the PDF, written only after it. */
export interface DocumentCopy {
  /** The version that the device holds. */
  document: LibraryDocument;
  /** What the server last said of it. */
  latest: LibraryDocument;
  /** False for one that was only opened, which later ones push out. */
  saved: boolean;
  storedAt: number;
  damaged: boolean;
}

const FOLDER = `${PUBLIC_FOLDER}/documents`;
const RECORD = '.json';

const nameOf = (id: string, sha256: string, extension: string): string =>
  `${FOLDER}/${id}.${sha256.slice(0, 16)}.${extension}`;

export function pdfFileOf({
  id,
  file_path,
  size_bytes,
  sha256,
}: LibraryDocument): DownloadFile {
  return {
    path: file_path,
    saveAs: nameOf(id, sha256, 'pdf'),
    bytes: size_bytes,
    sha256,
  };
}

export function textFileOf(
  { id, text_sha256: sha256, text_size_bytes: bytes }: TextSource,
  path = '',
): DownloadFile {
  return { path, saveAs: nameOf(id, sha256, 'text'), bytes, sha256 };
}

export function filesOf(document: LibraryDocument): DownloadFile[] {
  return [pdfFileOf(document), textFileOf(document, document.text_path)];
}

/** Reads every byte. */
export async function isCopyIntact({
  document,
}: DocumentCopy): Promise<boolean> {
  const verdicts = await Promise.all(
    filesOf(document).map((file) => isIntact(file)),
  );
  return verdicts.every(Boolean);
}

function parseRecord(text: string | null): DocumentCopy[] {
  try {
    return text === null ? [] : [JSON.parse(text) as DocumentCopy];
  } catch {
    // Its files stay, so saving the document again needs no download.
    return [];
  }
}

/** Checks sizes only, which is quick enough for every start. Rejects if it cannot read. */
export async function readCopies(): Promise<DocumentCopy[]> {
  const files = await listFiles(FOLDER);
  const sizes = new Map(
    files.map(({ name, size }) => [`${FOLDER}/${name}`, size]),
  );
  const records = [...sizes.keys()].filter((path) => path.endsWith(RECORD));
  return (await Promise.all(records.map(readText)))
    .flatMap(parseRecord)
    .map((copy) => ({
      ...copy,
      damaged:
        copy.damaged ||
        filesOf(copy.document).some(
          (file) => sizes.get(file.saveAs) !== file.bytes,
        ),
    }));
}

export function writeCopy(copy: DocumentCopy): Promise<void> {
  return writeFile(
    `${FOLDER}/${copy.document.id}${RECORD}`,
    JSON.stringify(copy),
  );
}

export function removeCopy(id: string): Promise<void> {
  return removeFile(`${FOLDER}/${id}${RECORD}`);
}

/** Removes a document's files, but for those of the versions named. */
export async function removeOtherVersions(
  id: string,
  kept: LibraryDocument[],
): Promise<void> {
  const names = kept.flatMap(filesOf).map((file) => file.saveAs);
  for (const { name } of await listFiles(FOLDER)) {
    const path = `${FOLDER}/${name}`;
    const stray =
      name.startsWith(`${id}.`) && !names.some((used) => path.startsWith(used));
    if (stray && !name.endsWith(RECORD)) await removeFile(path);
  }
}

/** Emits the id of a document whose text could not be read. */
export const textDamaged = createSignal<string>();

export const deviceLibrary = new TextLibrary(async (document) => {
  const file = textFileOf(document);
  if (await isIntact(file)) return readText(file.saveAs);
  textDamaged.emit(document.id);
  return null;
});
