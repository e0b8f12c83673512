import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './safeFileName';
import { writeWhole } from '../storage/writeWhole';

export interface SharedFile {
  /** What the receiver sees, with its extension. */
  name: string;
  mimeType: string;
  /** Text, bytes, or a file that is already on the device. */
  content: string | Uint8Array<ArrayBuffer> | { uri: string };
}

/** Opens the share sheet; a browser downloads the file. Needs no connection. */
export async function shareFile({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  // Android's receiver may read after the sheet closes, so each file is removed by the next share.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, safeFileName(name));
  if (typeof content === 'object' && 'uri' in content) {
    await new File(content.uri).copy(file);
  } else {
    writeWhole(file, content);
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
