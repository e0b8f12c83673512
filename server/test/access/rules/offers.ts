import { multipart } from '../../../../testing/client';
import { createOffer, passPath } from '../../../../testing/offerFixtures';
import { drawLogo } from '../../../src/demo/sponsorLogos';
import {
  defineRules,
  EVERYONE,
  MEMBERS,
  MEMBERS_AND_STAFF,
  OWNER,
  STAFF,
} from '../rules';

const STAFF_WRITE = {
  read: MEMBERS_AND_STAFF,
  insert: STAFF,
  update: STAFF,
  delete: STAFF,
};

export default defineRules({
  async seed({ staff, member, guest }) {
    const offer = await createOffer(staff);
    const logo = await drawLogo({
      emblem: 'paw',
      ground: 'white',
      ink: 'black',
    });
    const sponsor = await staff.put(
      `/sponsors/${offer.sponsor.id}/logo`,
      multipart({}, { bytes: logo }),
    );
    await guest.post(await passPath(member, offer.id));
    return { offer, sponsor };
  },
  tables: {
    offers: STAFF_WRITE,
    sponsors: STAFF_WRITE,
    offer_uses: { read: OWNER },
    offer_use_totals: { read: STAFF },
  },
  routes: {
    'GET /offers': MEMBERS,
    'GET /offers/:id': {
      allow: MEMBERS,
      path: ({ offer }) => `/offers/${offer.id}`,
    },
    'GET /offer-uses': MEMBERS,
    'GET /offer-pass-key': MEMBERS,
    'GET /sponsors/:id/logo/:hash': {
      allow: MEMBERS_AND_STAFF,
      path: ({ sponsor }) => sponsor.logo_path,
    },
    'GET /pass/:token': EVERYONE,
    'POST /pass/:token': EVERYONE,
    'GET /staff/offers': STAFF,
    'GET /staff/offers/:id': STAFF,
    'GET /staff/offers/:id/uses': STAFF,
    'GET /staff/offers/:id/uses.csv': STAFF,
    'POST /offers': STAFF,
    'PUT /offers/:id': STAFF,
    'POST /offers/:id/withdraw': STAFF,
    'DELETE /offers/:id': STAFF,
    'GET /staff/sponsors': STAFF,
    'GET /staff/sponsors/:id': STAFF,
    'GET /staff/sponsors/:id/uses.csv': STAFF,
    'POST /sponsors': STAFF,
    'PUT /sponsors/:id': STAFF,
    'DELETE /sponsors/:id': STAFF,
    'PUT /sponsors/:id/logo': STAFF,
    'DELETE /sponsors/:id/logo': STAFF,
  },
});
