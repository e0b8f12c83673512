import { sponsorKey } from '@hunting/core/offers';
import { sql, type Sql } from '../../database';

export const sponsorColumns = sql`id, name, category, address, phone_e164, phone_display, website, edit_version,
  '/sponsors/' || id || '/logo/' || logo_hash as logo_path`;

const offerColumns = sql`offers.id, offers.edit_version, sponsor.name as sponsor_name, row_to_json(sponsor) as sponsor,
  title, description, discount_text, code, valid_from, valid_to, conditions, max_uses_per_member`;

const offersWithSponsors = sql`offers
  join (select ${sponsorColumns} from sponsors) sponsor on sponsor.id = offers.sponsor_id`;

export const offerStage = sql`app.offer_stage(offers, (select app.today()))`;

/** The policy says the same, but would show more to a member who is also staff. */
export const liveOffers = sql`
  select ${offerColumns} from ${offersWithSponsors} where ${offerStage} = 'live'`;

export const ownUses = sql`select id, offer_id, offer_title, sponsor_name, used_at from offer_uses`;

export const staffOffers = sql`
  select ${offerColumns}, ${offerStage} as stage, withdrawn_at,
    (select coalesce(sum(uses), 0) from offer_use_totals where offer_id = offers.id) as uses
  from ${offersWithSponsors}`;

export function sponsorIdOf(name: string): Sql {
  return sql`(select id from sponsors where name_key = ${sponsorKey(name)})`;
}
