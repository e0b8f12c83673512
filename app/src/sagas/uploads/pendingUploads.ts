import { moveTablesToFiles } from '../../api/storage/cache/tables';
import { bestEffort } from '../../helpers/bestEffort';
import { readText, removeFile, writeFile } from '../../helpers/storage/files';
import {
  readValue,
  readValuesUnder,
  removeValues,
  writeValue,
} from '../../helpers/storage/keyValues';
import { unsentFolder } from '../../helpers/storage/storagePaths';
import { strings } from '../../i18n';
import type { Upload } from '../../reducers/uploads/types';

// The durable queue: one AsyncStorage row an upload, so that no write can overwrite another.

type Content = Pick<Upload, 'payload' | 'shows' | 'backup'>;
type StoredUpload = Omit<Upload, keyof Content> & Partial<Content>;

const LARGEST_INLINE_CONTENT = 4_000;

export const queueFolder = (accountId: string): string =>
  `${unsentFolder(accountId)}/pending_uploads`;
const keyOf = (accountId: string, id: string): string =>
  `${queueFolder(accountId)}/${id}`;
const fileOf = (accountId: string, id: string): string =>
  `${keyOf(accountId, id)}.json`;

/** Null for a storage key that is no row of this account's queue. */
export function uploadIdOf(accountId: string, key: string): string | null {
  const prefix = keyOf(accountId, '');
  return key.startsWith(prefix) ? key.slice(prefix.length) : null;
}

/** Payloads that live in a file, and so are left out of their row. */
const payloadsInFiles = new WeakSet<object>();

export function rewriteUpload(
  accountId: string,
  upload: Upload,
): Promise<void> {
  // The row still names its photos, which keeps them from being swept as strays.
  const backup = upload.backup && { photo_ids: upload.backup.photo_ids };
  const row: StoredUpload = payloadsInFiles.has(upload.payload)
    ? { ...upload, payload: undefined, shows: undefined, backup }
    : upload;
  return writeValue(keyOf(accountId, upload.id), row);
}

/** Resolves once the upload would survive the app being killed. */
export async function storeUpload(
  accountId: string,
  upload: Upload,
): Promise<void> {
  const { payload, shows, backup } = upload;
  const content = JSON.stringify({ payload, shows, backup });
  if (content.length > LARGEST_INLINE_CONTENT) {
    await writeFile(fileOf(accountId, upload.id), content);
    payloadsInFiles.add(payload);
  }
  await rewriteUpload(accountId, upload).catch(async () => {
    await moveTablesToFiles();
    await rewriteUpload(accountId, upload);
  });
}

export async function eraseUploads(
  accountId: string,
  uploads: Upload[],
): Promise<void> {
  await removeValues(uploads.map(({ id }) => keyOf(accountId, id)));
  for (const { id, payload } of uploads) {
    if (payloadsInFiles.has(payload))
      await bestEffort(removeFile(fileOf(accountId, id)));
  }
}

async function withContent(
  accountId: string,
  row: StoredUpload,
): Promise<Upload> {
  if (row.payload) return row as Upload;
  const text = await readText(fileOf(accountId, row.id));
  if (text === null) {
    return {
      ...row,
      payload: { items: [] },
      damaged: true,
      problem: { type: 'refused', message: strings.queue.contentMissing },
    };
  }
  const content = JSON.parse(text) as Content;
  payloadsInFiles.add(content.payload);
  return { ...row, ...content };
}

export function readRows(accountId: string): Promise<StoredUpload[]> {
  return readValuesUnder<StoredUpload>(queueFolder(accountId));
}

export async function loadUpload(
  accountId: string,
  id: string,
): Promise<Upload | null> {
  const row = await readValue<StoredUpload>(keyOf(accountId, id));
  return row && withContent(accountId, row);
}

/** Rejects when the device cannot be read, which is not an empty queue. */
export async function loadUploads(accountId: string): Promise<Upload[]> {
  const rows = await readRows(accountId);
  return Promise.all(rows.map((row) => withContent(accountId, row)));
}
