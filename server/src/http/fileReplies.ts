import { open, rm } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@hunting/core/limits';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import parseRange from 'range-parser';
import type { ByteRange } from '../files';
import { type FileStore, isMissingFile } from '../files/FileStore';
import { newSpoolPath } from '../files/spool';
import { refusal } from '../errors/ApiError';
import { compress, markAsGzip, takesGzip } from './compression';
import { isUnchanged } from './jsonReply';
import { paced } from './overload/paced';
import type { RouteContext } from './route';

type Exchange = Pick<RouteContext, 'request' | 'reply'>;

/** Names the download. Whatever the name holds, it stays one harmless file name. */
export function attachAs(reply: FastifyReply, fileName: string): void {
  const safe = fileName.replace(/[\p{C}\\/:*?"<>|%]+/gu, ' ').trim();
  reply.header('content-disposition', contentDisposition(safe));
}

export interface RangedContent {
  size: number;
  /** Changes whenever the bytes do, such as their hash. */
  tag: string;
  read(range?: ByteRange): Promise<Readable | Buffer>;
}

/** Answers with `ETag`, 304, `Range` and `If-Range`. */
export async function rangedContent(
  { request, reply }: Exchange,
  { size, tag, read }: RangedContent,
): Promise<Readable | Buffer | ''> {
  const etag = `"${tag}"`;
  if (isUnchanged(request, reply, etag)) return '';
  const { range: wanted, 'if-range': clientTag = etag } = request.headers;
  const ranges =
    wanted && clientTag === etag ? parseRange(size, wanted) : undefined;
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw refusal('bad_range');
  }
  const range =
    typeof ranges === 'object' && ranges.length === 1 ? ranges[0] : undefined;
  const content = await read(range);
  if (range) {
    reply
      .code(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  }
  reply
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : size);
  return content;
}

type FileExchange = Exchange & Pick<RouteContext, 'services'>;

function logIfMissing(
  { services }: FileExchange,
  key: string,
): (error: unknown) => never {
  return (error) => {
    if (isMissingFile(error)) services.log.error({ key }, 'file_missing');
    throw error;
  };
}

/** Streams a stored file. Look its key up as the caller first: that is the access check. */
export async function storedFile(
  context: FileExchange,
  { key, size, tag = key }: { key: string; size?: number; tag?: string },
): Promise<Readable | Buffer | ''> {
  const { files } = context.services;
  const failed = logIfMissing(context, key);
  return rangedContent(context, {
    size: size ?? (await files.size(key).catch(failed)),
    tag,
    read: (range) => files.read(key, range).then(paced, failed),
  });
}

/** By file key, whose bytes never change. A crowd that saves one text costs one compression. */
const compressedFiles = new LRUCache<string, Buffer, FileStore>({
  maxSize: 16 * MEGABYTE,
  sizeCalculation: ({ length }) => length,
  ignoreFetchAbort: true,
  fetchMethod: async (key, _stale, { context: files }) =>
    compress(await buffer(await files.read(key))),
});

/**
 * A stored file of text, compressed when it is asked for whole. Clients unpack as they receive, so
 * what they hold after a cut is a part of the plain file, and a `Range` is always of that.
 */
export async function storedText(
  context: FileExchange,
  file: { key: string; size: number; tag: string },
): Promise<Readable | Buffer | ''> {
  const { request, reply, services } = context;
  reply.header('vary', 'accept-encoding');
  if (request.headers.range || !takesGzip(request))
    return storedFile(context, file);
  // Weak, so that `If-Range` never joins plain bytes to compressed ones.
  if (isUnchanged(request, reply, `W/"${file.tag}"`)) return '';
  const content = await compressedFiles
    .forceFetch(file.key, { context: services.files })
    .catch(logIfMissing(context, file.key));
  markAsGzip(reply);
  return content;
}

/** Streams the JSON that `write` leaves at a path: for an answer too large to hold in memory. */
export async function spooledJson(
  write: (path: string) => Promise<void>,
): Promise<Readable> {
  const path = newSpoolPath();
  // An open file outlives its name.
  const file = await write(path)
    .then(() => open(path))
    .finally(() => rm(path, { force: true }));
  return file.createReadStream();
}
