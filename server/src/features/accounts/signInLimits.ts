import { sql } from '../../database';
import { ApiError } from '../../http';
import type { Services } from '../../services';

interface Limit {
  name: string;
  uses: number;
  minutes: number;
}

const PER_ADDRESS: Limit[] = [
  { name: 'codes', uses: 5, minutes: 15 },
  { name: 'codes-a-day', uses: 20, minutes: 24 * 60 },
];
// Generous, because a club's members share one network.
const CODES_PER_NETWORK: Limit = {
  name: 'network-codes',
  uses: 300,
  minutes: 15,
};
const TRIES_PER_NETWORK: Limit = {
  name: 'network-tries',
  uses: 900,
  minutes: 15,
};

/** Counted in the database, so that the limit holds across servers. */
async function spend(
  services: Services,
  limit: Limit,
  subject: string,
): Promise<void> {
  const { uses, seconds } = await services.database.system.one<{
    uses: number;
    seconds: number;
  }>(sql`
    insert into rate_limits as counted (key, uses, resets_at)
    values (${services.keyedHash(limit.name, subject)}, 1, now() + make_interval(mins => ${limit.minutes}))
    on conflict (key) do update set
      uses = case when counted.resets_at < now() then 1 else counted.uses + 1 end,
      resets_at = case when counted.resets_at < now() then excluded.resets_at else counted.resets_at end
    returning uses, ceil(extract(epoch from resets_at - now())) as seconds`);
  if (uses <= limit.uses) return;
  const message = `Too many sign-in attempts. Try again in ${Math.ceil(seconds / 60)} min.`;
  throw Object.assign(new ApiError(429, 'too_many_requests', message), {
    retryAfterSeconds: seconds,
  });
}

/** One IPv6 customer holds a whole /64. */
async function networkOf({ database }: Services, ip: string): Promise<string> {
  const address = ip.replace(/^::ffff:(?=.*\.)|%.*$/g, '');
  if (!address.includes(':')) return address;
  const { network } = await database.system.one<{ network: string }>(
    sql`select network(set_masklen(${address}::inet, 64))`,
  );
  return network;
}

export async function limitCodeRequests(
  services: Services,
  email: string,
  ip: string,
): Promise<void> {
  await spend(services, CODES_PER_NETWORK, await networkOf(services, ip));
  for (const limit of PER_ADDRESS) await spend(services, limit, email);
}

export async function limitCodeTries(
  services: Services,
  ip: string,
): Promise<void> {
  await spend(services, TRIES_PER_NETWORK, await networkOf(services, ip));
}

function addressKeys({ keyedHash }: Services, email: string): string[] {
  return PER_ADDRESS.map(({ name }) => keyedHash(name, email));
}

/** A code that could not be sent does not count, or a mail outage would lock members out. */
export async function refundCodeRequest(
  services: Services,
  email: string,
): Promise<void> {
  await services.database.system.rows(
    sql`update rate_limits set uses = uses - 1 where key = any(${addressKeys(services, email)})`,
  );
}

export async function forgetAddress(
  services: Services,
  email: string,
): Promise<void> {
  await services.database.system.batch([
    sql`delete from rate_limits where key = any(${addressKeys(services, email)})`,
    sql`delete from sign_in_codes where email_hash = ${services.keyedHash('email', email)}`,
  ]);
}
