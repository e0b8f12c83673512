import { type Queries, sql } from '../../database';
import { ApiError, refusal } from '../../errors/ApiError';
import type { RouteContext } from '../../http';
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

type Asker = Pick<RouteContext, 'services' | 'system' | 'request'>;
type Counter = Limit & { key: string };

function tooManyAttempts(seconds: number): ApiError {
  const minutes = Math.ceil(seconds / 60);
  return Object.assign(refusal('too_many_requests', { minutes }), {
    retryAfterSeconds: seconds,
  });
}

/** Only reads, so that whoever keeps asking past a limit costs no writes. */
async function refuseIfUsedUp(db: Queries, counters: Counter[]): Promise<void> {
  const { seconds } = await db.one<{ seconds: number | null }>(sql`
    select ceil(extract(epoch from max(resets_at) - now())) as seconds
    from rate_limits join unnest(${counters.map(({ key }) => key)}::text[],
      ${counters.map(({ uses }) => uses)}::int[]) as limits (key, most) using (key)
    where uses >= most and resets_at > now()`);
  if (seconds) throw tooManyAttempts(seconds);
}

/** Counted in the database, so that the limits hold across servers. */
async function spend(db: Queries, counters: Counter[]): Promise<void> {
  await refuseIfUsedUp(db, counters);
  for (const counter of counters) {
    const { uses, seconds } = await db.one<{
      uses: number;
      seconds: number;
    }>(sql`
      insert into rate_limits as counted (key, uses, resets_at)
      values (${counter.key}, 1, now() + make_interval(mins => ${counter.minutes}))
      on conflict (key) do update set
        uses = case when counted.resets_at < now() then 1 else counted.uses + 1 end,
        resets_at = case when counted.resets_at < now() then excluded.resets_at else counted.resets_at end
      returning uses, ceil(extract(epoch from resets_at - now())) as seconds`);
    if (uses > counter.uses) throw tooManyAttempts(seconds);
  }
}

function counterOf(
  { keyedHash }: Services,
  limit: Limit,
  subject: string,
): Counter {
  return { ...limit, key: keyedHash(limit.name, subject) };
}

/** One IPv6 customer holds a whole /64. */
async function networkOf({ system, request }: Asker): Promise<string> {
  const address = request.ip.replace(/^::ffff:(?=.*\.)|%.*$/g, '');
  if (!address.includes(':')) return address;
  const { network } = await system.one<{ network: string }>(
    sql`select network(set_masklen(${address}::inet, 64))`,
  );
  return network;
}

export async function limitCodeRequests(
  asker: Asker,
  email: string,
): Promise<void> {
  const { services, system } = asker;
  await spend(system, [
    counterOf(services, CODES_PER_NETWORK, await networkOf(asker)),
    ...PER_ADDRESS.map((limit) => counterOf(services, limit, email)),
  ]);
}

export async function limitCodeTries(asker: Asker): Promise<void> {
  await spend(asker.system, [
    counterOf(asker.services, TRIES_PER_NETWORK, await networkOf(asker)),
  ]);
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
