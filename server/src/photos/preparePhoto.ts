import { createHash } from 'node:crypto';
import { limits, MEGABYTE } from '@hunting/core/limits';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '@hunting/core/photos';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http';

const THUMBNAIL_LONG_EDGE = 400;
const DECODING_SECONDS = 20;
const DECODABLE = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif']);

// libvips decodes off the main thread, in the pool that file reads need too.
const decoding = pLimit(2);
sharp.cache(false);

export interface PreparedPhoto {
  image: Buffer;
  thumbnail: Buffer;
  contentType: 'image/jpeg' | 'image/png';
  width: number;
  height: number;
  /** Of `image`. */
  sha256: string;
}

export interface PhotoOptions {
  longEdge?: number;
  /** For logos: PNG, where a photo becomes a JPEG on white. */
  keepTransparency?: boolean;
}

async function formatOf(bytes: Buffer): Promise<string> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext;
  if (extension && DECODABLE.has(extension)) return extension.toUpperCase();
  const cause = extension
    ? `This file is ${extension.toUpperCase()}, which cannot be read as a photo`
    : 'This file is not a photo';
  throw new ApiError(
    415,
    'unsupported_photo',
    `${cause}. Send a JPEG, PNG or WebP.`,
  );
}

async function checkPixels(bytes: Buffer): Promise<void> {
  const { width, height } = await sharp(bytes, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > limits.photoPixels) {
    throw new ApiError(
      413,
      'photo_too_large',
      `A photo can have at most ${limits.photoPixels / 1e6} megapixels; this one is ${width} by ${height}.`,
    );
  }
}

async function redraw(
  bytes: Buffer,
  { longEdge = PHOTO_LONG_EDGE, keepTransparency = false }: PhotoOptions,
): Promise<PreparedPhoto> {
  // sharp writes no metadata unless asked. Some cameras' files draw harmless warnings.
  const fitted = (source: Buffer, edge: number): Sharp => {
    const upright = sharp(source, { autoOrient: true, failOn: 'error' })
      .timeout({ seconds: DECODING_SECONDS })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
    return keepTransparency
      ? upright.png()
      : upright
          .flatten({ background: 'white' })
          .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 });
  };
  const { data: image, info } = await fitted(bytes, longEdge).toBuffer({
    resolveWithObject: true,
  });
  return {
    image,
    thumbnail: await fitted(image, THUMBNAIL_LONG_EDGE).toBuffer(),
    contentType: keepTransparency ? 'image/png' : 'image/jpeg',
    width: info.width,
    height: info.height,
    sha256: createHash('sha256').update(image).digest('hex'),
  };
}

/** Proves that an upload is a picture by decoding it, and redraws it upright with no metadata. */
export async function preparePhoto(
  bytes: Buffer,
  options: PhotoOptions = {},
): Promise<PreparedPhoto> {
  if (bytes.length > limits.photoBytes) {
    throw new ApiError(
      413,
      'photo_too_large',
      `A photo can be at most ${limits.photoBytes / MEGABYTE} MB.`,
    );
  }
  const format = await formatOf(bytes);
  try {
    await checkPixels(bytes);
    return await decoding(() => redraw(bytes, options));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      422,
      'damaged_photo',
      `This ${format} file is damaged or incomplete, and cannot be read.`,
    );
  }
}
