import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import manifest from '../../package.json';
import { beginRun, changesRoute, forgetOldChanges } from './changes';
import { features } from './features';
import { settingsTagOf } from './features/federation/settingsTag';
import { RawJson, type Route, route } from './http';
import { createHttpServer } from './http/createHttpServer';
import { openApiDocument } from './http/openApi';
import type { BackgroundJob, Job } from './jobs';
import { checkClockAtStart } from './jobs/clock';
import type { Services } from './services';
import { createFaultSwitch } from './standIn/faults';

/** Connections past it are dropped, and try again only after seconds. The system may cap it. */
const BACKLOG = 16_384;

export const nightlyJobs: Record<string, Job> = Object.assign(
  { forgetOldChanges },
  ...features.map(({ nightly }) => nightly),
);

export const backgroundJobs: Record<string, BackgroundJob> = Object.assign(
  {},
  ...features.map(({ background }) => background),
);

function openApiRoute(routes: Route[]): Route {
  let document: RawJson | undefined;
  return route({
    method: 'GET',
    url: '/openapi.json',
    access: 'anyone',
    summary: 'This document',
    response: z.looseObject({ openapi: z.string() }),
    handler: () =>
      (document ??= new RawJson(
        JSON.stringify(openApiDocument(routes, manifest.version)),
      )),
  });
}

/** Starts every feature and gives the HTTP server, not yet listening. */
export async function assembleServer(
  services: Services,
): Promise<FastifyInstance> {
  const faults =
    services.settings.mode === 'stand-in' ? createFaultSwitch() : undefined;
  const routes = features.flatMap((feature) => feature.routes);
  const lists = features.flatMap((feature) => feature.lists ?? []);
  routes.push(changesRoute(lists, settingsTagOf));
  routes.push(openApiRoute(routes), ...(faults ? [faults.route] : []));
  const server = createHttpServer(services, routes);
  faults?.attach(server);
  await beginRun(services);
  await checkClockAtStart(services);
  for (const feature of features) {
    const stop = await feature.start?.(services);
    if (stop) server.addHook('onClose', async () => stop());
  }
  return server;
}

export async function listen(
  server: FastifyInstance,
  services: Services,
): Promise<string> {
  const { HOST: host, PORT: port, PUBLIC_URL } = services.settings;
  const address = await server.listen({ host, port, backlog: BACKLOG });
  services.publicUrl = PUBLIC_URL ?? address;
  return address;
}
