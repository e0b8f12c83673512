import { Directory, File, Paths } from 'expo-file-system';
import type { StoredFile, UploadFile } from './fileTypes';
import { writeWhole } from './writeWhole';

// Paths are relative to the document folder, which iOS moves at each update.

const HALF_WRITTEN = '.writing';
const REPLACING = '.replacing';

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The library replaces by deleting, then moving: finish a replacement cut in between. */
function open(path: string): File {
  const file = new File(Paths.document, path);
  if (!file.exists) {
    const replacement = new File(Paths.document, path + REPLACING);
    if (replacement.exists) replacement.moveSync(file);
  }
  return file;
}

function replace(path: string, source: File): void {
  const target = withFolder(new File(Paths.document, path));
  if (target.exists) {
    source.moveSync(new File(Paths.document, path + REPLACING), {
      overwrite: true,
    });
  }
  source.moveSync(target, { overwrite: true });
}

function create(path: string, fill: (file: File) => void): void {
  const file = withFolder(new File(Paths.document, path + HALF_WRITTEN));
  try {
    fill(file);
  } catch (error) {
    discard(file);
    throw error;
  }
  replace(path, file);
}

/** Null means that there is no such file. A failed read rejects. */
export async function readText(path: string): Promise<string | null> {
  const file = open(path);
  return file.exists ? file.text() : null;
}

export async function readBytes(path: string): Promise<Uint8Array | null> {
  const file = open(path);
  return file.exists ? file.bytes() : null;
}

/** Leaves the old content or the new, never a part. */
export async function writeFile(
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  create(path, (file) => writeWhole(file, content));
}

/** Copies in a file that a picker or the camera left in the system's cache. */
export async function copyIn(uri: string, path: string): Promise<void> {
  const source = new File(uri);
  // On a full disk Android's image encoder leaves an empty file, and reports success.
  if (source.size === 0) throw new Error('The file is empty');
  create(path, (file) => source.copySync(file, { overwrite: true }));
}

export async function appendBytes(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  // Appending through `write` crashes iOS when the disk is full; a handle throws.
  const file = withFolder(open(path));
  if (!file.exists) file.create();
  const handle = file.open();
  try {
    handle.offset = handle.size;
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export async function moveFile(from: string, to: string): Promise<void> {
  replace(to, open(from));
}

/** Moves each file, so the target may hold others, and a move that was cut can be repeated. */
export async function moveFolder(from: string, to: string): Promise<void> {
  const folder = new Directory(Paths.document, from);
  if (!folder.exists) return;
  for (const entry of folder.list()) {
    const target = `${to}/${entry.name}`;
    if (entry instanceof File) replace(target, entry);
    else await moveFolder(`${from}/${entry.name}`, target);
  }
  discard(folder);
}

export async function removeFile(path: string): Promise<void> {
  discard(new File(Paths.document, path + REPLACING));
  discard(new File(Paths.document, path));
}

export async function removeFolder(path: string): Promise<void> {
  discard(new Directory(Paths.document, path));
}

/** The files directly inside a folder. */
export async function listFiles(path: string): Promise<StoredFile[]> {
  const folder = new Directory(Paths.document, path);
  if (!folder.exists) return [];
  return folder
    .list()
    .flatMap((entry) =>
      entry instanceof File &&
      !entry.name.endsWith(HALF_WRITTEN) &&
      !entry.name.endsWith(REPLACING)
        ? [{ name: entry.name, size: entry.size }]
        : [],
    );
}

export async function fileSize(path: string): Promise<number | null> {
  const file = open(path);
  return file.exists ? file.size : null;
}

/** For showing or sharing a file now. Never store it. */
export async function fileUri(path: string): Promise<string | null> {
  const file = open(path);
  return file.exists ? file.uri : null;
}

export async function freeBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}

export async function attachFile(
  form: FormData,
  field: string,
  file: UploadFile,
): Promise<void> {
  const uri = 'path' in file ? open(file.path).uri : file.uri;
  // React Native streams such a part from disk; Android refuses one with no type.
  const part = { uri, name: file.name, type: file.type };
  form.append(field, part as unknown as Blob);
}
