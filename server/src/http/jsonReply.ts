import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { RawJson } from '../database/RawJson';
import { compressed } from './compression';

const JSON_TYPE = 'application/json; charset=utf-8';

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
): ReturnType<typeof compressed> {
  if (result instanceof Readable)
    return compressed(request, reply.type(JSON_TYPE), result);
  const { text, tag } =
    result instanceof RawJson ? result : new RawJson(JSON.stringify(result));
  if (
    request.method === 'GET' &&
    isUnchanged(request, reply, `W/"${tag ?? tagOf(text)}"`)
  ) {
    return '';
  }
  return compressed(request, reply.type(JSON_TYPE), text);
}
