import { randomUUID, timingSafeEqual } from 'node:crypto';
import {
  makePass,
  MINUTES_BETWEEN_USES,
  passAge,
  readPassClaim,
  usesLeft,
  type OfferStage,
  type PassClaim,
  type PassKey,
} from '@hunting/core/offers';
import { sql, type Queries, type Sql } from '../../database';
import type { RouteContext } from '../../http';
import type { Services } from '../../services';
import type { Scan, Verdict } from './passPage';
import { offerStage } from './queries';

interface Standing {
  offer: NonNullable<Scan['offer']> & {
    stage: OfferStage;
    max_uses: number | null;
  };
  member: {
    full_name: string | null;
    licence_number: string | null;
    active: boolean;
  } | null;
  uses: number;
  last_used_at: string | null;
  just_used: boolean;
}

/** Derived, so that the database holds nothing with which to forge a pass. */
export function passKeyOf(services: Services, profileId: string): PassKey {
  return {
    profile_id: profileId,
    key: services.keyedHash('offer-pass', profileId),
  };
}

function provedClaim(services: Services, token: string): PassClaim | null {
  const claim = readPassClaim(token);
  if (!claim) return null;
  const expected = makePass(
    passKeyOf(services, claim.profileId),
    claim.offerId,
    claim.madeAt,
  );
  const genuine =
    expected.length === token.length &&
    timingSafeEqual(Buffer.from(expected), Buffer.from(token));
  return genuine ? claim : null;
}

function standingOf({ profileId, offerId }: PassClaim): Sql {
  return sql`
    select json_build_object('sponsor_name', sponsors.name, 'title', title, 'discount_text', discount_text,
        'stage', ${offerStage}, 'max_uses', max_uses_per_member) as offer,
      (select json_build_object('full_name', full_name, 'licence_number', licence_number,
          'active', app.membership(membership_status, membership_expires) = 'active')
        from profiles where id = ${profileId}) as member,
      history.*
    from offers join sponsors on sponsors.id = sponsor_id,
      (select count(*) as uses, max(used_at) as last_used_at,
          coalesce(bool_or(abs(extract(epoch from now() - used_at)) < ${MINUTES_BETWEEN_USES * 60}), false) as just_used
        from offer_uses where profile_id = ${profileId} and offer_id = ${offerId}) history
    where offers.id = ${offerId}`;
}

function verdictOn({ offer, member, uses, just_used }: Standing): Verdict {
  if (offer.stage === 'ended') return 'offer_ended';
  if (offer.stage === 'scheduled') return 'offer_not_started';
  if (!member?.active) return 'membership_lapsed';
  if (usesLeft(offer.max_uses, uses) === 0) return 'used_up';
  return just_used ? 'just_used' : 'valid';
}

function holderOf({ member }: Standing): Scan['holder'] {
  if (!member) return null;
  // Registers often write "Surname, Name".
  const givenNames = member.full_name?.replace(/^.*,\s*(?=\S)/, '') ?? '';
  const digits = member.licence_number?.replace(/\D/g, '') ?? '';
  return {
    first_name: givenNames.split(/\s/)[0] ?? '',
    licence_ending: digits.slice(Math.max(1, digits.length - 3)),
  };
}

async function judge(db: Queries, claim: PassClaim): Promise<Scan> {
  const standing = await db.maybe<Standing>(standingOf(claim));
  if (!standing) return { verdict: 'offer_ended' };
  const { offer, last_used_at } = standing;
  // An old link must not go on telling whoever has it about the member.
  const age = passAge(claim, Date.now());
  if (age !== 'fresh') return { verdict: age, offer };
  const verdict = verdictOn(standing);
  const used = verdict === 'used_up' || verdict === 'just_used';
  return {
    verdict,
    offer,
    holder: holderOf(standing),
    last_used_at: used ? last_used_at : null,
  };
}

type Scanner = Pick<RouteContext, 'services' | 'system'>;

/** A shop has no account: the pass's signature is what lets this read past the policies. */
export async function checkPass(
  { services, system }: Scanner,
  token: string,
): Promise<Scan> {
  const claim = provedClaim(services, token);
  return claim ? judge(system, claim) : { verdict: 'not_genuine' };
}

export async function recordUse(
  { services, system }: Scanner,
  token: string,
  useId: string = randomUUID(),
): Promise<Scan> {
  const claim = provedClaim(services, token);
  if (!claim) return { verdict: 'not_genuine' };
  return system.transaction(async (tx) => {
    // One scan of a member at a time, on any number of servers.
    await tx.rows(
      sql`select from profiles where id = ${claim.profileId} for no key update`,
    );
    const scan = await judge(tx, claim);
    const repeated = await tx.maybe<{ used_at: string }>(sql`
      select used_at from offer_uses
      where id = ${useId} and profile_id = ${claim.profileId} and offer_id = ${claim.offerId}`);
    if (repeated)
      return { ...scan, verdict: 'recorded', last_used_at: repeated.used_at };
    if (scan.verdict !== 'valid') return scan;
    const { used_at } = await tx.one<{ used_at: string }>(sql`
      insert into offer_uses (id, profile_id, offer_id, offer_title, sponsor_name)
      values (${useId}, ${claim.profileId}, ${claim.offerId}, ${scan.offer?.title}, ${scan.offer?.sponsor_name})
      returning used_at`);
    return { ...scan, verdict: 'recorded', last_used_at: used_at };
  });
}
