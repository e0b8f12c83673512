import { DONE, doneSchema, idParamsSchema, pageOf } from '@hunting/core/api';
import {
  offerInputSchema,
  staffOfferSchema,
  staffOffersQuerySchema,
} from '@hunting/core/offers';
import { empty, setColumns, sql } from '../../database';
import { listPage, route } from '../../http';
import { createOnce, newRecordId } from '../createOnce';
import {
  makeSponsorIfNew,
  offerStage,
  sponsorIdOf,
  staffOfferById,
  staffOffers,
} from './queries';

export const staffRoutes = [
  route({
    method: 'GET',
    url: '/staff/offers',
    access: 'staff',
    summary: 'Offers with their uses, at one stage or at all',
    query: staffOffersQuerySchema,
    response: pageOf(staffOfferSchema),
    handler: ({ db, query: { stage, cursor } }) =>
      listPage(db, {
        select: sql`${staffOffers} ${stage ? sql`where ${offerStage} = ${stage}` : empty}`,
        orderBy: [stage === 'scheduled' ? 'valid_from' : 'valid_to', 'id'],
        descending: stage === 'ended',
        cursor,
        pageSize: 100,
        keptWhole: false,
      }),
  }),
  route({
    method: 'GET',
    url: '/staff/offers/:id',
    access: 'staff',
    summary: 'One offer, at any stage',
    params: idParamsSchema,
    response: staffOfferSchema,
    handler: ({ db, params: { id } }) => db.json(staffOfferById(id)),
  }),
  route({
    method: 'POST',
    url: '/offers',
    access: 'staff',
    summary: 'Create an offer, finding or making its sponsor by name',
    body: offerInputSchema,
    response: staffOfferSchema,
    status: 201,
    handler({ db, body: { sponsor_name, ...offer }, ...sender }) {
      const id = newRecordId(sender);
      return db.json(
        makeSponsorIfNew(sponsor_name),
        createOnce(id, 'offers', {
          ...offer,
          sponsor_id: sponsorIdOf(sponsor_name),
        }),
        staffOfferById(id),
      );
    },
  }),
  route({
    method: 'PUT',
    url: '/offers/:id',
    access: 'staff',
    summary: 'Replace an offer',
    params: idParamsSchema,
    body: offerInputSchema,
    response: staffOfferSchema,
    // A transaction, so that a missing offer leaves no new sponsor behind.
    handler: ({ db, params: { id }, body: { sponsor_name, ...offer } }) =>
      db.transaction((tx) =>
        tx.json(
          makeSponsorIfNew(sponsor_name),
          sql`update offers set ${setColumns({ ...offer, sponsor_id: sponsorIdOf(sponsor_name) })} where id = ${id}`,
          staffOfferById(id),
        ),
      ),
  }),
  route({
    method: 'POST',
    url: '/offers/:id/withdraw',
    access: 'staff',
    summary: 'End an offer now, keeping its figures',
    params: idParamsSchema,
    response: staffOfferSchema,
    handler: ({ db, params: { id } }) =>
      db.json(
        sql`update offers set withdrawn_at = now() where id = ${id} and withdrawn_at is null`,
        staffOfferById(id),
      ),
  }),
  route({
    method: 'DELETE',
    url: '/offers/:id',
    access: 'staff',
    summary: 'Delete an offer that has no recorded uses',
    params: idParamsSchema,
    response: doneSchema,
    async handler({ db, params: { id } }) {
      await db.one(
        sql`select app.fail(409, 'offer_used', 'This offer has recorded uses. Withdraw it instead, so that its figures stay.')
          from offer_use_totals where offer_id = ${id}`,
        sql`delete from offers where id = ${id} returning id`,
      );
      return DONE;
    },
  }),
];
