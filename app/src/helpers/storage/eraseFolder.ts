import { removeFolder } from './files';
import { keysUnder, removeValues } from './keyValues';

/** Erases both the values and the files under a storage path. */
export async function eraseFolder(folder: string): Promise<void> {
  await Promise.all([
    keysUnder(folder).then(removeValues),
    removeFolder(folder),
  ]);
}
