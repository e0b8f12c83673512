import {
  offerSchema,
  offerUseSchema,
  passKeySchema,
  sponsorSchema,
  staffOfferSchema,
  type OfferInput,
  type Sponsor,
  type SponsorInput,
  type StaffOffer,
} from '@hunting/core/offers';
import { defineList, defineRecord } from '../../storage/cache';
import { request, requestDone, upload } from '../../transport/client';
import { savingCall, type SaveTarget } from '../editableList';
import { refreshPaths } from '../../storage/queryClient';

export const offerList = defineList({
  name: 'offers',
  path: '/offers',
  item: offerSchema,
  access: 'member',
});

export const offerUseList = defineList({
  name: 'offer-uses',
  path: '/offer-uses',
  item: offerUseSchema,
  access: 'member',
});

export const passKeyRecord = defineRecord({
  name: 'offer-pass-key',
  path: '/offer-pass-key',
  schema: passKeySchema,
  access: 'member',
});

export const sponsorList = defineList({
  name: 'sponsors',
  path: '/staff/sponsors',
  item: sponsorSchema,
  access: 'staff',
});

export const STAFF_OFFERS = '/staff/offers';

async function refreshedAfter<Result>(write: Promise<Result>): Promise<Result> {
  const result = await write;
  void refreshPaths(offerList.path, STAFF_OFFERS, sponsorList.path);
  return result;
}

export function saveOffer(
  target: SaveTarget,
  body: OfferInput,
): Promise<StaffOffer> {
  return refreshedAfter(
    request({
      ...savingCall('/offers', target),
      body,
      schema: staffOfferSchema,
    }),
  );
}

export function withdrawOffer(id: string): Promise<StaffOffer> {
  return refreshedAfter(
    request({
      method: 'POST',
      path: `/offers/${id}/withdraw`,
      schema: staffOfferSchema,
    }),
  );
}

export function deleteOffer(id: string): Promise<void> {
  return refreshedAfter(
    requestDone({ method: 'DELETE', path: `/offers/${id}` }),
  );
}

export function saveSponsor(
  target: SaveTarget,
  body: SponsorInput,
): Promise<Sponsor> {
  return refreshedAfter(
    request({
      ...savingCall('/sponsors', target),
      body,
      schema: sponsorSchema,
    }),
  );
}

/** The server decides what kind of picture it is. Null removes the logo. */
export function saveLogo(id: string, uri: string | null): Promise<Sponsor> {
  const call = { path: `/sponsors/${id}/logo`, schema: sponsorSchema };
  return refreshedAfter(
    uri === null
      ? request({ ...call, method: 'DELETE' })
      : upload({
          ...call,
          method: 'PUT',
          file: { uri, name: 'logo', type: 'application/octet-stream' },
        }),
  );
}

export function deleteSponsor(id: string): Promise<void> {
  return refreshedAfter(
    requestDone({ method: 'DELETE', path: `/sponsors/${id}` }),
  );
}
