import { sql, type Sql } from '../../database';

export const allCompetitions = sql`select id, title, modality, venue, date, capacity,
  capacity - confirmed_count as places_left, categories, registration_opens_at,
  registration_closes_at, rules_document_id, status, edit_version from competitions`;

export const registrationColumns = sql`id, competition_id, profile_id, category, status, created_at`;

export const publishedCompetitions = sql`${allCompetitions} where status <> 'draft'`;

export const ownRegistrations = sql`select ${registrationColumns} from registrations
  where profile_id = (select app.caller_id()) and status <> 'cancelled'`;

export function competitionById(id: string): Sql {
  return sql`${allCompetitions} where id = ${id}`;
}

/** `rank` and `arrival` give the list's order: confirmed, waitlisted, cancelled. */
export function entrantsOf(competitionId: string): Sql {
  return sql`
    select r.id, r.competition_id, r.profile_id, r.category, r.status, r.created_at,
      p.full_name, p.licence_number, p.email, r.arrival,
      array_position(array['confirmed', 'waitlisted', 'cancelled'], r.status) as rank
    from registrations r left join profiles p on p.id = r.profile_id
    where r.competition_id = ${competitionId}`;
}
