import { sponsorKey, type SponsorInput } from '@hunting/core/offers';
import { sql, type Sql } from '../../database';
import { newFileKey } from '../../files';
import { invalidInput } from '../../http';
import { preparePhoto } from '../../photos/preparePhoto';
import type { Services } from '../../services';
import { readPhoneNumber } from '../contacts/phoneNumber';

const LOGO_LONG_EDGE = 256;

export function sponsorValues(
  { settings }: Services,
  { phone, ...sponsor }: SponsorInput,
): object {
  const number = phone
    ? readPhoneNumber(phone, settings.FEDERATION_COUNTRY)
    : { phone_e164: null, phone_display: null };
  if ('problem' in number) throw invalidInput(number.problem, 'phone');
  return { ...sponsor, ...number, name_key: sponsorKey(sponsor.name) };
}

export function refuseTakenName(name: string, ownId: string): Sql {
  return sql`select app.fail(409, 'name_taken', 'There is already a sponsor named ' || name || '.', 'name')
    from sponsors where name_key = ${sponsorKey(name)} and id <> ${ownId}`;
}

export async function storeLogo(
  { files }: Services,
  picture: Buffer,
): Promise<{ logo_key: string; logo_hash: string }> {
  const { image, sha256 } = await preparePhoto(picture, {
    longEdge: LOGO_LONG_EDGE,
    keepTransparency: true,
  });
  const key = newFileKey();
  await files.put(key, image);
  return { logo_key: key, logo_hash: sha256.slice(0, 24) };
}
