import {
  offerSchema,
  offerUseSchema,
  passKeySchema,
  sponsorSchema,
  staffOfferSchema,
  type Sponsor,
  type StaffOffer,
} from '@hunting/core/offers';
import { byTime } from '../../../helpers/byTime';
import { defineList, defineRecord, defineStaffList } from '../../storage/cache';
import { request } from '../../transport/client';
import { staffWrite, type StaffKind } from '../staffRecords';

export const offerList = defineList({
  name: 'offers',
  item: offerSchema,
  access: 'member',
  order: byTime('valid_to'),
});

export const offerUseList = defineList({
  name: 'offer_uses',
  item: offerUseSchema,
  access: 'member',
  order: (a, b) => byTime('used_at')(b, a),
});

export const passKeyRecord = defineRecord({
  name: 'offer-pass-key',
  path: '/offer-pass-key',
  schema: passKeySchema,
  access: 'member',
});

export const sponsorList = defineStaffList({
  name: 'sponsors',
  path: '/staff/sponsors',
  item: sponsorSchema,
});

export const STAFF_OFFERS = '/staff/offers';

export const staffOffers: StaffKind<StaffOffer> = {
  path: '/offers',
  record: staffOfferSchema,
};

/** A logo is sent as picked: shrinking it to a JPEG would turn a clear background black. */
export const staffSponsors: StaffKind<Sponsor> = {
  path: '/sponsors',
  record: sponsorSchema,
  list: sponsorList,
};

export function withdrawOffer(id: string): Promise<StaffOffer> {
  return staffWrite(() =>
    request({
      method: 'POST',
      path: `/offers/${id}/withdraw`,
      schema: staffOfferSchema,
    }),
  );
}
