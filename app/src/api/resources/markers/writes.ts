import {
  importKeyOf,
  markerLimits,
  type Marker,
  type MarkerChanges,
  type MarkerForm,
  type NewMarker,
  type Waypoint,
  waypointSchema,
} from '@hunting/core/markers';
import { newId } from '../../../helpers/ids';
import { strings } from '../../../i18n';
import type { Write } from '../../../reducers/uploads/types';
import { placedEdit } from '../placedEdit';

// What the queue is asked to send for each thing that a member does to a marker.

type Named = Pick<Marker, 'id' | 'name'>;

const kind = 'markers';

/** What the server will add, so that an unsent marker can be drawn like any other. */
function serverFields(accountId: string): Partial<Marker> {
  const now = new Date().toISOString();
  return {
    profile_id: accountId,
    photo_paths: [],
    checks: [],
    created_at: now,
    updated_at: now,
  };
}

export function creation(
  id: string,
  { position, photo_ids, ...fields }: MarkerForm,
  groundId: string | null,
  accountId: string,
): Write {
  const payload: NewMarker = { ...fields, ...position, ground_id: groundId };
  return {
    kind,
    action: 'create',
    recordId: id,
    label: fields.name,
    payload,
    photoIds: photo_ids,
    shows: { ...serverFields(accountId), import_key: null },
  };
}

export function edit(
  id: string,
  before: MarkerForm,
  after: MarkerForm,
  groundId: string | null,
): Write {
  const { payload, ...photos } = placedEdit(before, after);
  return {
    kind,
    action: 'edit',
    recordId: id,
    label: after.name,
    payload: { ...payload, ...('lat' in payload && { ground_id: groundId }) },
    ...photos,
  };
}

export function deletion({ id, name }: Named): Write {
  return { kind, action: 'delete', recordId: id, label: name };
}

function checksChange(
  { id, name }: Named,
  payload: MarkerChanges,
  checks: Marker['checks'],
): Write {
  return {
    kind,
    action: 'edit',
    recordId: id,
    label: name,
    payload,
    shows: { checks },
  };
}

export function newCheck(marker: Marker, day: string, note: string): Write {
  const check = { id: newId(), checked_on: day, note };
  return checksChange(marker, { added_checks: [check] }, [
    check,
    ...marker.checks,
  ]);
}

export function checkRemoval(marker: Marker, checkId: string): Write {
  return checksChange(
    marker,
    { removed_check_ids: [checkId] },
    marker.checks.filter(({ id }) => id !== checkId),
  );
}

export function imports(waypoints: Waypoint[], accountId: string): Write[] {
  const shows = {
    ...serverFields(accountId),
    ground_id: null,
    check_interval_days: null,
  };
  const writes: Write[] = [];
  for (let start = 0; start < waypoints.length; start += markerLimits.batch) {
    const items = waypoints
      .slice(start, start + markerLimits.batch)
      .map((waypoint) => ({
        ...waypointSchema.parse(waypoint),
        id: newId(),
        import_key: importKeyOf(waypoint),
      }));
    writes.push({
      kind,
      action: 'import',
      path: '/markers/batch',
      label: strings.markers.importing.batchLabel(items.length),
      payload: { items },
      shows,
    });
  }
  return writes;
}
