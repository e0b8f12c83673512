import { normaliseNationalId } from '@hunting/core/accounts';
import { foldText } from '@hunting/core/text';
import { type Queries, type Sql, sql } from '../../database';
import type { Services } from '../../services';

const personColumns = sql`id, email, full_name, licence_number,
  app.membership(membership_status, membership_expires) as membership_status, membership_expires`;

export const memberColumns = sql`${personColumns}, edit_version,
  app.licence_in_use(licence_number, id) as licence_in_use`;

export const profileColumns = sql`${personColumns}, role, notify_news, notify_competitions,
  notify_incidents, verification_requested_at, rejection_reason, created_at`;

export const ownProfile = sql`select ${profileColumns} from profiles where id = app.caller_id()`;

export async function callerId(db: Queries): Promise<string> {
  return (await db.one<{ id: string }>(sql`select app.caller_id() as id`)).id;
}

export function memberById(id: string): Sql {
  return sql`select ${memberColumns} from profiles where id = ${id}`;
}

export function nationalIdHash(
  services: Pick<Services, 'keyedHash'>,
  typed: string,
): string {
  return services.keyedHash('national-id', normaliseNationalId(typed));
}

export function searchTextOf(person: {
  full_name: string;
  licence_number: string;
}): string {
  return foldText(`${person.full_name} ${person.licence_number}`);
}
