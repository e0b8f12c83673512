import { open, rm } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGzip } from 'node:zlib';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../files';
import { isMissingFile } from '../files/FileStore';
import { newSpoolPath } from '../files/spool';
import { refusal } from '../errors/ApiError';
import { isUnchanged } from './jsonReply';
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

/** Streams a stored file. Look its key up as the caller first: that is the access check. */
export async function storedFile(
  context: Exchange & Pick<RouteContext, 'services'>,
  { key, size, tag = key }: { key: string; size?: number; tag?: string },
): Promise<Readable | Buffer | ''> {
  const { files, log } = context.services;
  try {
    return await rangedContent(context, {
      size: size ?? (await files.size(key)),
      tag,
      read: (range) => files.read(key, range),
    });
  } catch (error) {
    if (isMissingFile(error)) log.error({ key }, 'file_missing');
    throw error;
  }
}

/** Streams the JSON that `write` leaves at a path: for an answer too large to hold in memory. */
export async function spooledJson(
  { request, reply }: Exchange,
  write: (path: string) => Promise<void>,
): Promise<Readable> {
  const path = newSpoolPath();
  // An open file outlives its name.
  const file = await write(path)
    .then(() => open(path))
    .finally(() => rm(path, { force: true }));
  const json = file.createReadStream();
  reply.type('application/json; charset=utf-8');
  if (!request.headers['accept-encoding']?.includes('gzip')) return json;
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  // A failure reaches Fastify through the stream that it is given.
  return pipeline(json, createGzip({ level: 3 }), () => {});
}
