import type { File } from 'expo-file-system';

/** Android writes bytes with one system call, and says nothing when a full disk takes only a part. */
export function writeWhole(file: File, content: string | Uint8Array): void {
  file.write(content);
  if (typeof content !== 'string' && file.size !== content.length)
    throw new Error('The disk took only a part of the file');
}
