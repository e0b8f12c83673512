import { DONE, doneSchema } from '@hunting/core/api';
import { limits, MEGABYTE } from '@hunting/core/limits';
import {
  markerBatchSchema,
  markerChangesSchema,
  markerPreviewSchema,
  markerSchema,
  newMarkerSchema,
  waypointChoicesSchema,
} from '@hunting/core/markers';
import * as z from 'zod';
import { sql } from '../../database';
import { listRoute, route } from '../../http';
import { placeInTerritory } from '../../mapImports';
import { runInWorker } from '../../workerPool';
import {
  changeMarker,
  deleteMarker,
  insertMarker,
  insertMarkers,
} from './queries';
import type { WaypointOrder } from './readWaypoints';

export const markerRoutes = [
  listRoute({
    url: '/markers',
    access: 'member',
    summary: "The caller's markers, oldest first",
    item: markerSchema,
    list: () => ({
      select: sql`select * from markers`,
      orderBy: ['created_at', 'id'],
      pageSize: 1000,
      trackedAs: ['markers'],
    }),
  }),
  route({
    method: 'POST',
    url: '/markers',
    access: 'member',
    summary: 'Create a marker; repeating its id changes nothing',
    body: newMarkerSchema,
    response: markerSchema,
    status: 201,
    handler: ({ db, body }) => db.brief.json(insertMarker(body)),
  }),
  route({
    method: 'POST',
    url: '/markers/batch',
    access: 'member',
    summary: 'Create many markers, all or none; deleted ids are left out',
    body: markerBatchSchema,
    bodyLimit: 2 * MEGABYTE,
    response: z.object({ items: z.array(markerSchema) }),
    status: 201,
    handler: ({ db, body: { items } }) =>
      db.json(
        insertMarkers(items),
        sql`select array(select markers from markers where id = any(${items.map(({ id }) => id)})) as items`,
      ),
  }),
  route({
    method: 'PUT',
    url: '/markers/:id',
    access: 'member',
    summary:
      'Change the given fields; a repeated Idempotency-Key changes nothing',
    body: markerChangesSchema,
    response: markerSchema,
    handler: ({ db, params, body, writeKey }) =>
      db.json(...changeMarker(params.id, body, writeKey)),
  }),
  route({
    method: 'DELETE',
    url: '/markers/:id',
    access: 'member',
    summary: 'Delete a marker and its photos for good',
    response: doneSchema,
    async handler({ db, params, writeKey }) {
      await db.batch(deleteMarker(params.id, writeKey));
      return DONE;
    },
  }),
  route({
    method: 'POST',
    url: '/markers/preview',
    access: 'member_or_staff',
    summary:
      'Read the waypoints of a map file or a spreadsheet; nothing is stored',
    upload: { maxBytes: limits.mapFileBytes, label: 'mapFile' },
    body: waypointChoicesSchema,
    response: markerPreviewSchema,
    async handler({ db, file: { path, ticket }, body: choices }) {
      const near = await placeInTerritory(db);
      const order: WaypointOrder = { path, choices, near };
      return runInWorker('readWaypoints', order, {
        seconds: 60,
        megabytes: 1000,
        staysWarm: true,
        ticket,
      });
    },
  }),
];
