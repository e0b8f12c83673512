import { METRES_PER_DEGREE } from '@hunting/core/geometry';
import { DUPLICATE_WITHIN, type TriageFilter } from '@hunting/core/incidents';
import { join, type Sql, sql } from '../../database';

const MOST_DUPLICATES = 20;

const columns = sql`i.id, i.profile_id, i.reference, i.category, i.description, i.lat, i.lon,
  i.accuracy_m, i.ground_id, (select name from grounds where id = i.ground_id) as ground_name,
  i.photo_paths, cardinality(i.awaited_photo_ids) as photos_pending, i.status, i.staff_note,
  i.seen_at, i.created_at, i.updated_at`;

export const ownIncidents = sql`
  select ${columns}, i.timeline, app.receipt_of(i.id, i.number, i.created_at) as receipt
  from incidents i where i.profile_id = (select app.caller_id())`;

const startOf = (day: Sql): Sql =>
  sql`(${day})::timestamp at time zone app.time_zone()`;

/** The condition on `incidents`; with only a status and a category, on `incident_tallies` too. */
export function matching({
  status,
  category,
  ground_id,
  from,
  to,
  reference,
}: TriageFilter): Sql {
  const conditions = [
    sql`true`,
    status && sql`status = ${status}`,
    category && sql`category = ${category}`,
    ground_id && sql`ground_id = ${ground_id}`,
    from && sql`created_at >= ${startOf(sql`${from}::date`)}`,
    to && sql`created_at < ${startOf(sql`${to}::date + 1`)}`,
    reference && sql`number = ${numberIn(reference)}`,
  ];
  return join(conditions.filter(Boolean), ' and ');
}

/** "INC-1042", "inc 1042" and "10 42" are one reference. Zero matches none. */
function numberIn(reference: string): number {
  const digits = reference.replace(/\D/g, '');
  return digits.length > 9 ? 0 : Number(digits);
}

export function triageItems(filter: TriageFilter): Sql {
  return sql`select ${columns}, i.version from incidents i where ${matching(filter)}`;
}

export function countsByStatus(filter: TriageFilter): Sql {
  const { ground_id, from, to, reference } = filter;
  return ground_id || from || to || reference
    ? sql`select status, count(*)::int as count from incidents where ${matching(filter)} group by status`
    : sql`select status, sum(count)::int as count from incident_tallies where ${matching(filter)} group by status`;
}

const span = sql`make_interval(days => ${DUPLICATE_WITHIN.days})`;

// A flat map is exact enough over a few hundred metres.
const duplicates = sql`
  select d.id, d.reference, d.category, d.status, d.lat, d.lon, d.seen_at, round(metres) as distance_m
  from incidents d,
    lateral (select ${METRES_PER_DEGREE}::float8
      * (point(0, 0) <-> point(d.lat - i.lat, (d.lon - i.lon) * cosd(i.lat))) as metres) apart
  where d.category = i.category and d.id <> i.id
    and d.seen_at between i.seen_at - ${span} and i.seen_at + ${span}
    and metres <= ${DUPLICATE_WITHIN.metres}
  order by metres, d.id limit ${MOST_DUPLICATES}`;

export function incidentCase(id: string): Sql {
  return sql`
    select ${columns}, i.version,
      (select row_to_json(reporter) from (
        select full_name, licence_number, email from profiles where id = i.profile_id) reporter
      ) as reporter,
      (select coalesce(json_agg(entry), '[]') from (
        select r.at, r.status, r.staff_note, r.internal_note, coalesce(p.full_name, p.email) as by
        from incident_reviews r left join profiles p on p.id = r.staff_id
        where r.incident_id = i.id order by r.version) entry
      ) as history,
      (select coalesce(json_agg(other), '[]') from (${duplicates}) other) as duplicates
    from incidents i where i.id = ${id}`;
}
