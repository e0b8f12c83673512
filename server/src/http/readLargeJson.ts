import { readFile, writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@hunting/core/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError, refusal } from '../errors/ApiError';
import { type Ticket, WaitingLine } from '../WaitingLine';
import { withSpool } from './withSpool';

/** Up to this a body costs little, and is not kept behind large ones. */
const SMALL_BYTES = 256 * 1024;

// Parsed, a body takes several times its size, until its handler ends.
const parsing = new WaitingLine({
  atOnce: 2,
  atOnceEach: 1,
  mostWaiting: 64,
  longestWaitMs: 20_000,
});

/** Makes the body of a JSON request in this scope its unread stream, for `withLargeJson`. */
export function leaveJsonUnread(scope: FastifyInstance): void {
  scope.removeContentTypeParser('application/json');
  scope.addContentTypeParser('application/json', (_request, stream, done) =>
    done(null, stream),
  );
}

function tooLarge(maxBytes: number): ApiError {
  return refusal('too_large.request', { megabytes: maxBytes / MEGABYTE });
}

async function* chunksOf(
  body: Readable,
  maxBytes: number,
): AsyncGenerator<Buffer> {
  let bytes = 0;
  try {
    // Destroying the request would take the refusal's connection with it.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      bytes += (chunk as Buffer).length;
      if (bytes > maxBytes) break;
      yield chunk as Buffer;
    }
  } catch {
    throw refusal('client_gone');
  } finally {
    body.resume();
  }
  if (bytes > maxBytes) throw tooLarge(maxBytes);
}

function parseJson(request: FastifyRequest, bytes: Buffer): Promise<unknown> {
  const parser = request.server.getDefaultJsonParser('error', 'error');
  return new Promise((resolve, reject) => {
    if (bytes.length === 0) return resolve(undefined);
    void parser(request, bytes.toString(), (error, value) =>
      error ? reject(error) : resolve(value),
    );
  });
}

/** Keeps a large body on disk until its turn, which lasts for as long as `use` does. */
export async function withLargeJson(
  request: FastifyRequest,
  maxBytes: number,
  ticket: Ticket,
  use: (body: unknown) => unknown,
): Promise<unknown> {
  const { body, headers } = request;
  if (!(body instanceof Readable)) return use(body);
  const bytes = Number(headers['content-length'] ?? maxBytes);
  if (bytes > maxBytes) throw tooLarge(maxBytes);
  const chunks = chunksOf(body, maxBytes);
  if (bytes <= SMALL_BYTES) {
    return use(await parseJson(request, await buffer(chunks)));
  }
  return withSpool(bytes, ticket, async (path) => {
    await writeFile(path, chunks, { mode: 0o600 });
    return parsing.run(
      async () => use(await parseJson(request, await readFile(path))),
      ticket,
    );
  });
}
