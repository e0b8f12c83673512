import { hash } from 'node:crypto';
import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE } from '@hunting/core/photos';
import sharp, { type Sharp } from 'sharp';
import { refusal } from '../errors/ApiError';

const THUMBNAIL_LONG_EDGE = 400;
/** sharp's errors have no codes. These are the server's trouble, not the picture's. */
const OWN_TROUBLE =
  /^timeout:|file is missing|unable to open|(out of|insufficient) memory/im;

sharp.cache(false);

export interface PreparedPhoto {
  image: Buffer;
  thumbnail: Buffer;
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

/** A picture's bytes, or the path of its file. */
export type Picture = Uint8Array | string;

/** What the `redrawPhoto` worker is given. */
export interface PhotoOrder {
  picture: Picture;
  format: string;
  options: PhotoOptions;
}

/** The `catch` for sharp's work on a picture of this format. A phone gives up on a damaged photo. */
export function refuseAsDamaged(format: string): (error: Error) => never {
  return (error) => {
    if (OWN_TROUBLE.test(error.message)) throw error;
    throw refusal('damaged_photo', { format });
  };
}

/** With no `seconds` it takes as long as it needs: a worker has a deadline of its own. */
export async function redraw(
  picture: Picture,
  { longEdge = PHOTO_LONG_EDGE, keepTransparency = false }: PhotoOptions,
  seconds = 0,
): Promise<PreparedPhoto> {
  // sharp writes no metadata unless asked. Some cameras' files draw harmless warnings.
  const fitted = (source: Picture, edge: number): Sharp => {
    const upright = sharp(source, { autoOrient: true, failOn: 'error' })
      .timeout({ seconds })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
    return keepTransparency
      ? upright.png()
      : upright
          .flatten({ background: 'white' })
          .jpeg({ quality: PHOTO_JPEG_QUALITY * 100 });
  };
  const { data: image, info } = await fitted(picture, longEdge).toBuffer({
    resolveWithObject: true,
  });
  return {
    image,
    thumbnail: await fitted(image, THUMBNAIL_LONG_EDGE).toBuffer(),
    width: info.width,
    height: info.height,
    sha256: hash('sha256', image),
  };
}
