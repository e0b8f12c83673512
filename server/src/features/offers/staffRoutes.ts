import {
  offerInputSchema,
  offerSchema,
  sponsorKey,
  staffOfferSchema,
  staffOffersQuerySchema,
} from '@hunting/core/offers';
import { empty, sql, fail } from '../../database';
import { refusal } from '../../errors/ApiError';
import { route } from '../../http';
import { recordRoutes } from '../../staffRecords';
import { liveOffers, offerStage, sponsorIdOf, staffOffers } from './queries';

export const staffRoutes = [
  ...recordRoutes({
    table: 'offers',
    noun: 'an offer',
    input: offerInputSchema,
    record: staffOfferSchema,
    select: staffOffers,
    listQuery: staffOffersQuerySchema,
    list: ({ stage }) => ({
      select: sql`${staffOffers} ${stage ? sql`where ${offerStage} = ${stage}` : empty}`,
      orderBy: [stage === 'scheduled' ? 'valid_from' : 'valid_to', 'id'],
      descending: stage === 'ended',
      pageSize: 100,
    }),
    readers: {
      access: 'member',
      record: offerSchema,
      list: () => ({
        select: liveOffers,
        orderBy: ['valid_to', 'id'],
        trackedAs: ['offers', 'sponsors'],
      }),
    },
    toColumns: {
      async sponsor_name(name, { tx }) {
        await tx.rows(sql`insert into sponsors (name, name_key) values (${name}, ${sponsorKey(name)})
          on conflict (name_key) do nothing`);
        return { sponsor_id: sponsorIdOf(name) };
      },
    },
    beforeDelete: (id) => sql`
      select ${fail(refusal('offer_used'))}
      from offer_use_totals where offer_id = ${id}`,
  }),
  route({
    method: 'POST',
    url: '/offers/:id/withdraw',
    access: 'staff',
    summary: 'End an offer now, keeping its figures',
    response: staffOfferSchema,
    handler: ({ db, params: { id } }) =>
      db.json(
        sql`update offers set withdrawn_at = now() where id = ${id} and withdrawn_at is null`,
        sql`${staffOffers} where offers.id = ${id}`,
      ),
  }),
];
