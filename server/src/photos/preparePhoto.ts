import { limits } from '@hunting/core/limits';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import sharp, { type Metadata } from 'sharp';
import { refusal } from '../errors/ApiError';
import type { FileContent } from '../files';
import { type Ticket, WaitingLine } from '../WaitingLine';
import { runInWorker } from '../workerPool';
import {
  type PhotoOptions,
  type PhotoOrder,
  type Picture,
  type PreparedPhoto,
  redraw,
  refuseAsDamaged,
} from './redraw';

const DECODABLE = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif']);
/** The app's own photos have at most half as many. */
const PIXELS_WITHOUT_WORKER = 8_000_000;
const EDGE_WITHOUT_WORKER = 16_000;
const SECONDS_WITHOUT_WORKER = 20;
const WORKER_LIMITS = { seconds: 40, megabytes: 1200 };

// libvips decodes off the main thread, in the pool that file reads need too.
const decoding = new WaitingLine({
  atOnce: 2,
  atOnceEach: 1,
  mostWaiting: 200,
  longestWaitMs: 20_000,
});

/** An upload, or the server's own picture. */
export type PhotoSource = FileContent & { ticket?: Ticket };

async function formatOf(picture: Picture): Promise<string> {
  const type = await (typeof picture === 'string'
    ? fileTypeFromFile(picture)
    : fileTypeFromBuffer(picture));
  if (type && DECODABLE.has(type.ext)) return type.ext.toUpperCase();
  throw type
    ? refusal('unsupported_photo.format', { format: type.ext.toUpperCase() })
    : refusal('unsupported_photo');
}

function checkPixels({ width, height }: Metadata): void {
  if (width * height > limits.photoPixels) {
    throw refusal('photo_too_large', {
      most: limits.photoPixels / 1e6,
      width,
      height,
    });
  }
}

/** A camera's JPEG is shrunk as it is read. Other kinds may be unpacked whole, to hundreds of megabytes. */
function needsWorker({
  format,
  isProgressive,
  width,
  height,
}: Metadata): boolean {
  if (format === 'jpeg' && !isProgressive) return false;
  return (
    width * height > PIXELS_WITHOUT_WORKER ||
    Math.max(width, height) > EDGE_WITHOUT_WORKER
  );
}

/**
 * Proves that an upload is a picture by decoding it, and redraws it upright with no metadata.
 * The file stays on disk until its turn.
 */
export async function preparePhoto(
  source: PhotoSource,
  options: PhotoOptions = {},
): Promise<PreparedPhoto> {
  const { ticket } = source;
  const picture = 'path' in source ? source.path : source;
  const format = await formatOf(picture);
  const damaged = refuseAsDamaged(format);
  const drawn = await decoding.run(async () => {
    const header = await sharp(picture, { limitInputPixels: false })
      .metadata()
      .catch(damaged);
    checkPixels(header);
    return needsWorker(header)
      ? null
      : redraw(picture, options, SECONDS_WITHOUT_WORKER).catch(damaged);
  }, ticket);
  // libvips cannot be stopped halfway, but what it drew need not be stored.
  ticket?.signal?.throwIfAborted();
  const order: PhotoOrder = { picture, format, options };
  return (
    drawn ?? runInWorker('redrawPhoto', order, { ...WORKER_LIMITS, ticket })
  );
}
