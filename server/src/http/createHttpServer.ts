import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { Services } from '../services';
import { BusyError, refusal } from '../errors/ApiError';
import { mountRoute } from './mountRoute';
import { cutIfStalled, STALL_MS } from './overload/cutIfStalled';
import { DatabaseLine } from './overload/DatabaseLine';
import type { Route } from './route';
import { toApiError } from './toApiError';
import { serveWebBuild } from './webBuild';

function defaultHeaders({ publicUrl }: Services): Record<string, string> {
  return {
    // A phone's HTTP cache would keep a member's data past Sign out. The app keeps its own copies.
    'cache-control': 'no-store',
    'content-security-policy':
      "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000',
    }),
  };
}

export function createHttpServer(
  services: Services,
  routes: Route[],
): FastifyInstance {
  const { log, settings } = services;

  function refuse(error: unknown, reply: FastifyReply): void {
    const failure = toApiError(error);
    if (failure.status >= 500 && !(failure instanceof BusyError)) {
      const route = reply.request.routeOptions.url;
      log.error({ err: failure.cause ?? failure, route }, failure.code);
    }
    if (failure.retryAfterSeconds) {
      reply.header('retry-after', failure.retryAfterSeconds);
    }
    reply
      .removeHeader('etag')
      .removeHeader('content-disposition')
      .removeHeader('content-encoding')
      .header('cache-control', 'no-store')
      .code(failure.status)
      .type('application/json')
      .send(failure.body);
  }

  const server = Fastify({
    trustProxy: settings.TRUST_PROXY,
    // Long enough for a photo on one bar of signal.
    requestTimeout: 30 * 60_000,
    connectionTimeout: STALL_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 500 },
    frameworkErrors: (error, _request, reply) =>
      refuse(error, reply as FastifyReply),
  });
  server.setErrorHandler((error, _request, reply) => refuse(error, reply));
  server.setNotFoundHandler((_request, reply) =>
    refuse(refusal('not_found'), reply),
  );

  const headers = defaultHeaders(services);
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    cutIfStalled(request.raw, reply.raw);
    done();
  });
  // The route's pattern, never its address: that may hold a search, a pass or tile numbers.
  server.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms });
    done();
  });

  // Many clients name JSON on a request that has no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
  void server.register(multipart);
  void server.register(formbody);
  const line = new DatabaseLine(services.database, server.server);
  void server.register(async (api) => {
    routes.forEach((route) => mountRoute(api, services, line, route));
  });
  void server.register(serveWebBuild);
  return server;
}
