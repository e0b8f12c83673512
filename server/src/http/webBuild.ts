import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../paths';

const WEB_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "worker-src 'self' blob:",
  // Crash reports go to the Sentry host that the build names.
  "connect-src 'self' blob: data: https:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebBuild(server: FastifyInstance): Promise<void> {
  const root = packagePath('dist/web');
  if (!existsSync(root)) return;
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('content-security-policy', WEB_POLICY);
    reply.header(
      'cache-control',
      HASHED_NAME.test(request.url)
        ? 'public, max-age=31536000, immutable'
        : 'no-cache',
    );
    done();
  });
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
  });
  for (const url of ['/app', '/app/*']) {
    server.get(url, (_request, reply) => reply.sendFile('index.html'));
  }
}
