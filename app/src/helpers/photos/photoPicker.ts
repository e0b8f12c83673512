import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '@hunting/core/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** Full quality, so that the one compression is ours. EXIF is never asked for. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  exif: false,
};

/** The URIs of the originals: none when the user cancels. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
): Promise<string[] | 'denied'> {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  try {
    const { assets } = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(PICKER_OPTIONS)
      : ImagePicker.launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
          shouldDownloadFromNetwork: true,
        }));
    return (assets ?? []).map(({ uri }) => uri);
  } catch (error) {
    // Before Android 10 the camera asks for storage as well, by itself.
    const { code } = error as { code?: string };
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  }
}

/** What the picker gave after Android had killed the app behind it. Answers once. */
export async function interruptedPhotos(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return (assets ?? []).map(({ uri }) => uri);
}

/** Writes an upright JPEG of at most 1600 px to the cache folder, and gives its URI. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const bitmaps: { release(): void }[] = [context];
  try {
    // The picker reports the sides of a rotated photo swapped; the decoded image does not.
    let image = await context.renderAsync();
    bitmaps.push(image);
    if (Math.max(image.width, image.height) > PHOTO_LONG_EDGE) {
      const side = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [side]: PHOTO_LONG_EDGE }).renderAsync();
      bitmaps.push(image);
    }
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return saved.uri;
  } finally {
    for (const bitmap of bitmaps) bitmap.release();
  }
}
