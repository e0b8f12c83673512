import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { RawJson } from '../database/RawJson';

const compress = promisify(gzip);
const WORTH_COMPRESSING = 4096;

export function tagOf(text: string): string {
  return hash('sha1', text, 'base64url');
}

/** Sets the ETag, and the status 304 when the client already holds this version. */
export function isUnchanged(
  request: FastifyRequest,
  reply: FastifyReply,
  etag: string,
): boolean {
  reply.header('etag', etag);
  const unchanged = request.headers['if-none-match']?.includes(
    etag.replace(/^W\//, ''),
  );
  if (unchanged) reply.code(304);
  return unchanged === true;
}

export function jsonReply(
  request: FastifyRequest,
  reply: FastifyReply,
  result: unknown,
): string | Promise<Buffer> {
  const { text, tag } =
    result instanceof RawJson ? result : new RawJson(JSON.stringify(result));
  if (
    request.method === 'GET' &&
    isUnchanged(request, reply, `W/"${tag ?? tagOf(text)}"`)
  ) {
    return '';
  }
  reply.type('application/json; charset=utf-8');
  if (
    text.length < WORTH_COMPRESSING ||
    !request.headers['accept-encoding']?.includes('gzip')
  ) {
    return text;
  }
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
  return compress(text, { level: 3 });
}
