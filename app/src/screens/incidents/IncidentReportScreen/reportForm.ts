import type { Point } from '@hunting/core/geometry';
import { newIncidentSchema } from '@hunting/core/incidents';
import { photoIdOf, photoPathsOf } from '@hunting/core/photos';
import * as z from 'zod';
import { serverNow } from '../../../api/transport/serverClock';
import type { OwnIncident } from '../../../hooks/incidents/useOwnIncidents';
import { strings } from '../../../i18n';

const { report } = strings.incidents;
const { shape } = newIncidentSchema;
const CLOCK_SLACK_MS = 5 * 60_000;

/** The server's rules, with the position as the one field that the form shows. */
export const reportFormSchema = z.object({
  category: shape.category,
  description: shape.description,
  photo_ids: shape.photo_ids.unwrap(),
  position: z.object(
    { lat: shape.lat, lon: shape.lon, accuracy_m: shape.accuracy_m.unwrap() },
    report.positionMissing,
  ),
  seen_at: shape.seen_at
    .unwrap()
    .refine(
      (at) => !(Date.parse(at) > serverNow() + CLOCK_SLACK_MS),
      report.seenInFuture,
    ),
});
export type Report = z.infer<typeof reportFormSchema>;

export function blankReport({
  lat,
  lon,
}: Partial<Point> = {}): Partial<Report> {
  return {
    description: '',
    photo_ids: [],
    position:
      lat === undefined || lon === undefined
        ? undefined
        : { lat, lon, accuracy_m: null },
    seen_at: new Date(serverNow()).toISOString(),
  };
}

export function isBegun({
  category,
  description,
  photo_ids,
}: Partial<Report>): boolean {
  return Boolean(category || description || photo_ids?.length);
}

export function reportOf(listed: OwnIncident): Report {
  const incident = listed.asTyped ?? listed;
  const { category, description, lat, lon, accuracy_m, seen_at } = incident;
  return {
    category,
    description,
    photo_ids: photoPathsOf('incidents', incident).map(photoIdOf),
    position: { lat, lon, accuracy_m },
    seen_at,
  };
}
