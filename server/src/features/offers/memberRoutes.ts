import {
  offerSchema,
  offerUseSchema,
  passKeySchema,
} from '@hunting/core/offers';
import { sql } from '../../database';
import { listRoute, route } from '../../http';
import { callerId } from '../accounts/queries';
import { liveOffers, ownUses } from './queries';
import { passKeyOf } from './scanPass';

export const memberRoutes = [
  route({
    method: 'GET',
    url: '/offers/:id',
    access: 'member',
    summary: 'One offer that is valid today',
    response: offerSchema,
    handler: ({ db, params: { id } }) =>
      db.json(sql`${liveOffers} and offers.id = ${id}`),
  }),
  listRoute({
    url: '/offer-uses',
    access: 'member',
    summary: 'The uses that shops have recorded for the caller, latest first',
    item: offerUseSchema,
    list: () => ({
      select: ownUses,
      orderBy: ['used_at', 'id'],
      descending: true,
      trackedAs: ['offer_uses'],
    }),
  }),
  route({
    method: 'GET',
    url: '/offer-pass-key',
    access: 'member',
    summary: "The key with which the caller's phone signs passes",
    response: passKeySchema,
    handler: async ({ db, services }) =>
      passKeyOf(services, await callerId(db)),
  }),
];
