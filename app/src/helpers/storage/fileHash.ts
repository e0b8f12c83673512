import BlobUtil from 'react-native-blob-util';
import { fileUri } from './files';

/** In hex, or null for no such file. The file is read in pieces, off the JavaScript thread. */
export async function sha256OfFile(path: string): Promise<string | null> {
  const uri = await fileUri(path);
  if (uri === null) return null;
  return BlobUtil.fs.hash(
    decodeURIComponent(uri.replace('file://', '')),
    'sha256',
  );
}
