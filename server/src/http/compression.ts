import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { constants, createGzip, gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { pipedThrough } from '../files/pipedThrough';

const WORTH_COMPRESSING = 4096;
/** From here the tenth that the best level saves is seconds on one bar of signal. */
const WORTH_THE_BEST = 100_000;
const QUICKLY = { level: 3 };
/**
 * A long reply is mostly ids and coordinates. Their short repeats are chance, and cost more to
 * refer to than to spell, and short blocks let each stretch have a code of its own.
 */
const BEST = { level: 9, strategy: constants.Z_FILTERED, memLevel: 6 };

export const compress = promisify(gzip);

/** Only gzip, which is all that Android's XHR takes. */
export function takesGzip({ headers }: FastifyRequest): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(
    headers['accept-encoding'] ?? '',
  );
}

export function markAsGzip(reply: FastifyReply): void {
  reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
}

/** For text that is made for one request, and so is never resumed. */
export function compressed(
  request: FastifyRequest,
  reply: FastifyReply,
  text: string | Readable,
): string | Readable | Promise<Buffer> {
  const isShort = typeof text === 'string' && text.length < WORTH_COMPRESSING;
  if (isShort || !takesGzip(request)) return text;
  markAsGzip(reply);
  return text instanceof Readable
    ? pipedThrough(text, createGzip(QUICKLY))
    : compress(text, text.length < WORTH_THE_BEST ? QUICKLY : BEST);
}
