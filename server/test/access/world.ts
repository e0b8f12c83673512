import { sql } from '../../src/database';
import type { TestServer } from '../support/testServer';
import type { AccessRules, World } from './rules';

export const features = Object.values(
  import.meta.glob<AccessRules>('./rules/*.ts', {
    eager: true,
    import: 'default',
  }),
);

/** One caller of each kind, and a row in every table. `member` has used every feature. */
export async function seedWorld(server: TestServer) {
  const world: World = {
    server,
    guest: server.guest,
    staff: server.staff,
    user: await server.create('user'),
    pending: await server.create('pending'),
    rejected: await server.create('rejected'),
    expired: await server.create('member'),
    member: await server.create('member'),
    otherMember: await server.create('member'),
  };
  // Still `active` in the table, as before the nightly job has run.
  await server.system.rows(
    sql`update profiles set membership_expires = app.today() - 1 where id = ${world.expired.profile.id}`,
  );
  const seeded = new Map<AccessRules, unknown>();
  for (const feature of features)
    seeded.set(feature, await feature.seed(world));
  return { world, seeded };
}
