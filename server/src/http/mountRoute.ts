import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Services } from '../services';
import { brokenRule, refusal } from '../errors/ApiError';
import type { Ticket } from '../WaitingLine';
import { compressed } from './compression';
import { jsonReply } from './jsonReply';
import type { DatabaseLine } from './overload/DatabaseLine';
import { leaveJsonUnread, withLargeJson } from './readLargeJson';
import { withUpload } from './readUpload';
import type { Route, Upload } from './route';
import { ticketOf } from './ticketOf';
import { toApiError } from './toApiError';

const EXPORTED_TEXT = /^(text\/csv|application\/geo\+json)/;

function parse(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  const issue = result?.error?.issues[0];
  if (!issue) return result?.data;
  throw brokenRule(issue);
}

function tokenHashOf(
  request: FastifyRequest,
  services: Services,
): string | null {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  return token ? services.keyedHash('token', token) : null;
}

/** Fastify's own `request.signal` also fires once a body has been read. */
function signalOf({ raw }: FastifyReply): AbortSignal {
  if (raw.destroyed) return AbortSignal.abort(refusal('client_gone'));
  const controller = new AbortController();
  raw.once('close', () => {
    if (!raw.writableFinished) controller.abort(refusal('client_gone'));
  });
  return controller.signal;
}

async function answer(
  route: Route,
  services: Services,
  line: DatabaseLine,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const signal = signalOf(reply);
  const inTurn = line.placeFor({
    tokenHash: () => tokenHashOf(request, services),
    writes: !['GET', 'HEAD'].includes(request.method),
    signal,
  });
  const access =
    route.knowsCaller && request.headers.authorization !== undefined
      ? 'signed_in'
      : route.access;
  let admitted = access === 'anyone';
  const tokenHash = admitted ? null : tokenHashOf(request, services);
  const db = services.database.asCaller(tokenHash, access, inTurn, () => {
    admitted = true;
  });
  const admit = async (): Promise<void> => {
    if (!admitted) await db.batch([]);
  };
  const writeKey = request.headers['idempotency-key'];
  // Before a large body is read, so that a stranger cannot make the server take one.
  const ticket: Ticket =
    route.upload || route.bodyLimit ? await ticketOf(db, signal) : { signal };
  const handle = (body: unknown, file?: Upload): unknown =>
    route.handler({
      db,
      system: services.database.asOwner(inTurn),
      params: parse(route.params, request.params),
      query: parse(route.query, request.query),
      body: parse(route.body, body ?? {}),
      file: file as Upload,
      writeKey: typeof writeKey === 'string' ? writeKey : null,
      tokenHash,
      admit,
      signal,
      ticket,
      services,
      request,
      reply,
    });

  let result: unknown;
  try {
    if (route.upload) {
      result = await withUpload(request, route.upload, ticket, handle);
    } else if (route.bodyLimit) {
      result = await withLargeJson(request, route.bodyLimit, ticket, handle);
    } else result = await handle(request.body);
    // A handler that made no query has not been checked yet.
    await admit();
  } catch (error) {
    if (result instanceof Readable) result.destroy();
    // A stranger learns that they are refused, and not what else was wrong.
    if ([400, 404, 409, 413, 415, 422].includes(toApiError(error).status)) {
      await admit();
    }
    throw error;
  }

  if (route.status) reply.code(route.status);
  if (typeof route.response !== 'string')
    return jsonReply(request, reply, result);
  if (!reply.hasHeader('content-type')) reply.type(route.response);
  return EXPORTED_TEXT.test(route.response)
    ? compressed(request, reply, result as string | Readable)
    : result;
}

export function mountRoute(
  server: FastifyInstance,
  services: Services,
  line: DatabaseLine,
  route: Route,
): void {
  void server.register(async (scope) => {
    if (route.bodyLimit) leaveJsonUnread(scope);
    scope.route({
      method: route.method,
      url: route.url,
      config: { route },
      handler: (request, reply) =>
        answer(route, services, line, request, reply),
    });
  });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
}
