import type { Incident } from '@hunting/core/incidents';
import { strings } from '../../../i18n';
import type { Backup, Write } from '../../../reducers/uploads/types';
import { placedEdit } from '../placedEdit';

// What the queue is asked to send for each thing that a member does to a report.

type Report = Pick<Incident, 'category' | 'description' | 'seen_at'> & {
  position: Pick<Incident, 'lat' | 'lon' | 'accuracy_m'>;
  photo_ids: string[];
};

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
    label: strings.shared.incidentCategory[fields.category],
    payload: { ...fields, ...position },
    photoIds: fields.photo_ids,
    shows: untilItArrives,
  };
}

export function revision(id: string, before: Report, after: Report): Write {
  const { payload, backup, ...photos } = placedEdit(before, after);
  const photosChanged =
    photos.photoIds.length + photos.removedPhotoIds.length > 0;
  return {
    kind: 'incidents',
    action: 'edit',
    recordId: id,
    label: strings.shared.incidentCategory[after.category],
    payload: {
      ...payload,
      ...(photosChanged && { photo_ids: after.photo_ids }),
    },
    backup,
    ...photos,
  };
}

export function deletion({
  id,
  category,
}: Pick<Incident, 'id' | 'category'>): Write {
  const label = strings.shared.incidentCategory[category];
  return { kind: 'incidents', action: 'delete', recordId: id, label };
}

/** A deleted report as a new one. */
export function copy(id: string, backup: Backup): Write[] {
  const { category, description, seen_at, lat, lon, accuracy_m, photo_ids } =
    backup as Backup & Incident;
  const position = { lat, lon, accuracy_m };
  return [
    creation(id, { category, description, seen_at, position, photo_ids }),
  ];
}
