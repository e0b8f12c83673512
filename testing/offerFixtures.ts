import { randomUUID } from 'node:crypto';
import { addDays, dayIn } from '@hunting/core/dates';
import { makePass } from '@hunting/core/offers';
import type { Client } from './client';

export async function daysFromToday(client: Client) {
  const today = dayIn((await client.get('/federation')).time_zone);
  return (days: number) => addDays(today, days);
}

/** Runs from `from` to `to` days after today. Its title and sponsor are its own. */
export async function createOffer(
  staff: Client,
  {
    from = -30,
    to = 30,
    ...fields
  }: Record<string, unknown> & { from?: number; to?: number } = {},
) {
  const day = await daysFromToday(staff);
  const tag = randomUUID().slice(0, 6);
  return staff.post('/offers', {
    sponsor_name: `Shop ${tag}`,
    title: `Offer ${tag}`,
    description: 'On everything in stock.',
    code: 'HUNT-10',
    conditions: 'In store only.',
    valid_from: day(from),
    valid_to: day(to),
    ...fields,
  });
}

/** The path that the member's QR code would open. */
export async function passPath(
  member: Client,
  offerId: string,
  at = Date.now(),
) {
  return `/pass/${makePass(await member.get('/offer-pass-key'), offerId, at)}`;
}
