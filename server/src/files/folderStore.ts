import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { refusal } from '../errors/ApiError';
import type { FileStore } from './FileStore';
import { writeDurably } from './writeDurably';

function refuse(error: NodeJS.ErrnoException): never {
  throw error.code === 'ENOENT' ? refusal('file_missing') : error;
}

export async function folderStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(folder, key);
  return {
    put: (key, content) =>
      writeDurably(
        pathOf(key),
        'path' in content ? createReadStream(content.path) : content,
      ),
    read: async (key, range) =>
      (await open(pathOf(key)).catch(refuse)).createReadStream(range),
    size: async (key) => (await stat(pathOf(key)).catch(refuse)).size,
    remove: (key) => rm(pathOf(key), { force: true }),
    async *list() {
      for (const name of await readdir(folder, { recursive: true })) {
        const found = await stat(pathOf(name)).catch(() => undefined);
        if (found?.isFile()) {
          yield { key: name.replaceAll('\\', '/'), modifiedAt: found.mtime };
        }
      }
    },
  };
}
