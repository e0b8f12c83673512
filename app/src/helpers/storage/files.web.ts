import {
  createStore,
  del,
  get,
  promisifyRequest,
  set,
  update,
} from 'idb-keyval';
import type { StoredFile, UploadFile } from './fileTypes';

const store = createStore('hunting-federation', 'files');
const objectUrls = new Map<string, string>();

function read(path: string): Promise<Blob | undefined> {
  return get<Blob>(path, store);
}

function under(folder: string): IDBKeyRange {
  return IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
}

function revokeUrl(path: string): void {
  const url = objectUrls.get(path);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(path);
}

async function put(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  revokeUrl(path);
}

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function mustRead(path: string): Promise<Blob> {
  const blob = await read(path);
  if (!blob) throw new Error(`No file at ${path}`);
  return blob;
}

export async function readText(path: string): Promise<string | null> {
  return (await read(path))?.text() ?? null;
}

export async function readBytes(path: string): Promise<Uint8Array | null> {
  const blob = await read(path);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export function writeFile(
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  return put(path, new Blob([content as BlobPart]));
}

export async function copyIn(uri: string, path: string): Promise<void> {
  await put(path, await blobAt(uri));
}

export async function appendBytes(
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await update<Blob>(
    path,
    (start) => new Blob([start ?? '', bytes as BlobPart]),
    store,
  );
  revokeUrl(path);
}

export async function moveFile(from: string, to: string): Promise<void> {
  await put(to, await mustRead(from));
  // Its URL stays good, so that a picture on screen outlives the move.
  const url = objectUrls.get(from);
  if (url) objectUrls.set(to, url);
  objectUrls.delete(from);
  await del(from, store);
}

export async function moveFolder(from: string, to: string): Promise<void> {
  const paths = await store('readonly', (files) =>
    promisifyRequest(files.getAllKeys(under(from))),
  );
  for (const path of paths as string[])
    await moveFile(path, path.replace(from, to));
}

export async function removeFile(path: string): Promise<void> {
  await del(path, store);
  revokeUrl(path);
}

export async function removeFolder(path: string): Promise<void> {
  await store('readwrite', (files) => {
    files.delete(under(path));
    return promisifyRequest(files.transaction);
  });
  for (const name of objectUrls.keys()) {
    if (name.startsWith(`${path}/`)) revokeUrl(name);
  }
}

export async function listFiles(path: string): Promise<StoredFile[]> {
  const [paths, blobs] = await store('readonly', (files) =>
    Promise.all([
      promisifyRequest(files.getAllKeys(under(path))),
      promisifyRequest<Blob[]>(files.getAll(under(path))),
    ]),
  );
  return blobs
    .map(({ size }, index) => ({
      name: (paths[index] as string).slice(path.length + 1),
      size,
    }))
    .filter(({ name }) => !name.includes('/'));
}

export async function fileSize(path: string): Promise<number | null> {
  return (await read(path))?.size ?? null;
}

export async function fileUri(path: string): Promise<string | null> {
  const blob = await read(path);
  if (!blob) return null;
  const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
  objectUrls.set(path, url);
  return url;
}

export async function freeBytes(): Promise<number> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

export async function attachFile(
  form: FormData,
  field: string,
  file: UploadFile,
): Promise<void> {
  const blob = await ('path' in file ? mustRead(file.path) : blobAt(file.uri));
  form.append(field, new Blob([blob], { type: file.type }), file.name);
}
