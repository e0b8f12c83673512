import { newFileKey, type FileStore } from '../files';
import { type PhotoSource, preparePhoto } from './preparePhoto';

/** The columns of a photo's row, apart from its ids. */
export interface StoredPhoto {
  file_key: string;
  thumbnail_key: string;
  width: number;
  height: number;
  size_bytes: number;
  sha256: string;
}

/** Stores the files of a record's photo. Insert the row afterwards. */
export async function storePhoto(
  files: FileStore,
  source: PhotoSource,
): Promise<StoredPhoto> {
  const { image, thumbnail, width, height, sha256 } =
    await preparePhoto(source);
  const [file_key, thumbnail_key] = [newFileKey(), newFileKey()];
  await Promise.all([
    files.put(file_key, image),
    files.put(thumbnail_key, thumbnail),
  ]);
  return {
    file_key,
    thumbnail_key,
    width,
    height,
    size_bytes: image.length,
    sha256,
  };
}
