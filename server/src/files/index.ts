import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Settings } from '../settings';
import type { FileStore } from './FileStore';
import { folderStore } from './folderStore';

export type { ByteRange, FileContent, FileStore } from './FileStore';

/** Never reused, so that removing a released file cannot touch a newer one. */
export function newFileKey(): string {
  const id = randomUUID();
  return `${id.slice(0, 2)}/${id}`;
}

export async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_URL) return folderStore(join(settings.DATA_DIR, 'files'));
  const { bucketStore } = await import('./bucketStore');
  return bucketStore(settings.S3_URL);
}
