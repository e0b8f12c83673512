import type { Account, Client } from '../../../testing/client';
import type { TestServer } from '../support/testServer';

export const EVERYONE = [
  'guest',
  'user',
  'pending',
  'rejected',
  'expired',
  'otherMember',
  'staff',
  'member',
] as const;
export type Caller = (typeof EVERYONE)[number];
export type Callers = readonly Caller[];

export const SIGNED_IN: Callers = EVERYONE.filter((name) => name !== 'guest');
export const MEMBERS: Callers = ['member', 'otherMember'];
export const STAFF: Callers = ['staff'];
export const MEMBERS_AND_STAFF: Callers = [...MEMBERS, ...STAFF];
/** `member` owns whatever a seed makes. */
export const OWNER: Callers = ['member'];

export type World = { server: TestServer; guest: Client } & Record<
  Exclude<Caller, 'guest'>,
  Account
>;

/** Who can do what to the table's seeded rows by querying the database directly. Left out: nobody. */
export interface TableRule {
  read?: Callers;
  insert?: Callers;
  update?: Callers;
  delete?: Callers;
  /** An SQL condition that narrows the rule to some rows, when others are there too. */
  where?(world: World): string;
}

/**
 * Who gets past the route's door. The others must get 401 or 403, or, on a seeded record, 404 or 410.
 * With `path` and a valid `body`, those allowed must get a 2xx, unless the route is an upload.
 */
export type RouteRule<Seeded> =
  | Callers
  | {
      allow: Callers;
      path?(seeded: Seeded): string;
      body?(seeded: Seeded): unknown;
    };

export interface AccessRules<Seeded = unknown> {
  /** Puts at least one row in each of the feature's tables. */
  seed(world: World): Promise<Seeded>;
  tables: Record<string, TableRule>;
  /** By "METHOD /url/:param". */
  routes: Record<string, RouteRule<Seeded>>;
}

export function defineRules<Seeded>(rules: AccessRules<Seeded>) {
  return rules;
}
