import { isDeepStrictEqual } from 'node:util';
import { type Queries, type Sql, sql } from '../../database';
import type { Services } from '../../services';
import { shortSteps } from '../../shortSteps';
import { type Identity, withoutIdentity } from './withoutIdentity';

interface IncidentTexts {
  id: string;
  description: string;
  staff_note: string | null;
}

interface ReviewTexts {
  incident_id: string;
  version: number;
  staff_note: string | null;
  internal_note: string | null;
}

interface CleanedAhead {
  identity?: Identity;
  descriptions: Map<string, string>;
}

const identityOf = (profileId: string): Sql =>
  sql`select identity from app.identities where profile_id = ${profileId}`;

/** Texts full of numbers are slow to clean, so this is done in short steps, with no connection held. */
export async function cleanAhead(
  db: Queries,
  services: Services,
  profileId: string,
): Promise<CleanedAhead> {
  const { identity } =
    (await db.maybe<{ identity: Identity }>(identityOf(profileId))) ?? {};
  const incidents = await db.rows<{ description: string }>(
    sql`select description from incidents where profile_id = ${profileId}`,
  );
  const breathe = shortSteps();
  const descriptions = new Map<string, string>();
  for (const { description } of incidents) {
    await breathe();
    descriptions.set(
      description,
      withoutIdentity(description, identity ?? null, services),
    );
  }
  return { identity, descriptions };
}

/**
 * Takes a person out of the texts of their reports, in the transaction that deletes their profile.
 * The profile's trigger then unlinks the reports and rebuilds their timelines from the reviews.
 */
export async function forgetReporter(
  tx: Queries,
  services: Services,
  profileId: string,
  ahead: CleanedAhead,
): Promise<void> {
  const { identity } = await tx.one<{ identity: Identity }>(
    identityOf(profileId),
  );
  if (!isDeepStrictEqual(identity, ahead.identity)) ahead.descriptions.clear();
  const clean = (text: string | null): string | null =>
    withoutIdentity(text, identity, services);
  // The lock keeps out a note that would be written between here and the commit.
  const incidents = await tx.rows<IncidentTexts>(sql`
    select id, description, staff_note from incidents where profile_id = ${profileId}
    order by id for no key update`);
  const reviews = await tx.rows<ReviewTexts>(sql`
    select incident_id, version, staff_note, internal_note from incident_reviews
    where incident_id = any (${incidents.map(({ id }) => id)})`);

  const cleanIncidents = incidents.map((incident) => ({
    ...incident,
    description:
      ahead.descriptions.get(incident.description) ??
      clean(incident.description),
    staff_note: clean(incident.staff_note),
  }));
  const cleanReviews = reviews.map((review) => ({
    ...review,
    staff_note: clean(review.staff_note),
    internal_note: clean(review.internal_note),
  }));
  await tx.batch([
    sql`update incidents i set description = clean.description, staff_note = clean.staff_note
      from json_populate_recordset(null::incidents, ${JSON.stringify(cleanIncidents)}) clean
      where i.id = clean.id`,
    sql`update incident_reviews r set staff_note = clean.staff_note, internal_note = clean.internal_note
      from json_populate_recordset(null::incident_reviews, ${JSON.stringify(cleanReviews)}) clean
      where (r.incident_id, r.version) = (clean.incident_id, clean.version)`,
  ]);
}
