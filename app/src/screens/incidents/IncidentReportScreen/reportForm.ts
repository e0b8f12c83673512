import {
  newIncidentSchema,
  type Incident,
  type IncidentChanges,
  incidentCategoryNames,
} from '@hunting/core/incidents';
import { photoIdOf, photoPathsOf } from '@hunting/core/photos';
import * as z from 'zod';
import type { OwnIncident } from '../../../hooks/incidents/useOwnIncidents';
import type { Write } from '../../../hooks/queue/useUnsent';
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
      (at) => !(Date.parse(at) > Date.now() + CLOCK_SLACK_MS),
      report.seenInFuture,
    ),
});
export type Report = z.infer<typeof reportFormSchema>;

export interface ReportDraft {
  id: string;
  values: Partial<Report>;
  /** For an edit: the report as it was when the edit began. */
  before?: Report;
}

export function isBlank({
  category,
  description,
  photo_ids,
}: Partial<Report>): boolean {
  return !category && !description && !photo_ids?.length;
}

export function reportOf(incident: OwnIncident): Report {
  const { category, description, lat, lon, accuracy_m, seen_at } = incident;
  return {
    category,
    description,
    photo_ids: photoPathsOf('incidents', incident).map(photoIdOf),
    position: { lat, lon, accuracy_m },
    seen_at,
  };
}

export function creation(id: string, { position, ...fields }: Report): Write {
  const untilItArrives: Partial<Incident> = {
    reference: '',
    status: 'submitted',
    ground_id: null,
    ground_name: null,
    staff_note: null,
    timeline: [],
  };
  return {
    kind: 'incidents',
    action: 'create',
    recordId: id,
    label: incidentCategoryNames[fields.category],
    payload: { ...fields, ...position },
    photoIds: fields.photo_ids,
    shows: untilItArrives,
  };
}

/** Only what changed, so that it cannot undo an edit made on another phone. */
export function revision(id: string, before: Report, after: Report): Write {
  const photoIds = after.photo_ids.filter(
    (photo) => !before.photo_ids.includes(photo),
  );
  const removedPhotoIds = before.photo_ids.filter(
    (photo) => !after.photo_ids.includes(photo),
  );
  const moved =
    after.position.lat !== before.position.lat ||
    after.position.lon !== before.position.lon;
  const payload: IncidentChanges = {
    ...(after.category !== before.category && { category: after.category }),
    ...(after.description !== before.description && {
      description: after.description,
    }),
    ...(after.seen_at !== before.seen_at && { seen_at: after.seen_at }),
    ...(moved && after.position),
    ...(photoIds.length + removedPhotoIds.length > 0 && {
      photo_ids: after.photo_ids,
    }),
  };
  return {
    kind: 'incidents',
    action: 'edit',
    recordId: id,
    label: incidentCategoryNames[after.category],
    payload,
    photoIds,
    removedPhotoIds,
  };
}
