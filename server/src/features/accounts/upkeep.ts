import { sql } from '../../database';
import type { Services } from '../../services';

/** The accounts in STAFF_EMAILS are staff, and no others. */
export async function appointStaff({
  database,
  settings,
}: Services): Promise<void> {
  const emails = settings.STAFF_EMAILS;
  await database.system.batch([
    sql`select pg_advisory_xact_lock(1, 2)`,
    sql`delete from staff_emails where email <> all(${emails})`,
    sql`insert into staff_emails select unnest(${emails}::text[]) on conflict do nothing`,
    sql`update profiles set role = 'user' where role = 'staff' and email <> all(${emails})`,
    sql`update profiles set role = 'staff' where role = 'user' and email = any(${emails})`,
  ]);
}

export async function expireMemberships({ database }: Services): Promise<void> {
  await database.system.rows(sql`
    update profiles set membership_status = 'expired'
    where membership_status = 'active' and membership_expires < app.today()`);
}

export async function forgetOldSignIns({ database }: Services): Promise<void> {
  await database.system.batch([
    sql`delete from sign_in_codes where expires_at < now()`,
    sql`delete from rate_limits where resets_at < now()`,
    sql`delete from tokens where last_used_at < now() - app.token_lifetime()`,
  ]);
}
