import {
  importKeyOf,
  markerFormOf,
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
import type {
  Backup,
  Fields,
  Upload,
  Write,
} from '../../../reducers/uploads/types';
import { onServerClock, serverNow } from '../../transport/serverClock';
import { placedEdit } from '../placedEdit';

// What the queue is asked to send for each thing that a member does to a marker.

type Named = Pick<Marker, 'id' | 'name'>;

const kind = 'markers';

/** What the server will add, so that an unsent marker can be drawn like any other. */
function serverFields(accountId: string, now: string): Partial<Marker> {
  return {
    profile_id: accountId,
    photo_paths: [],
    checks: [],
    updated_at: now,
  };
}

export function creation(
  id: string,
  { position, photo_ids, ...fields }: MarkerForm,
  groundId: string | null,
  accountId: string,
): Write {
  const now = new Date(serverNow()).toISOString();
  const payload: NewMarker = {
    ...fields,
    ...position,
    ground_id: groundId,
    created_at: now,
  };
  return {
    kind,
    action: 'create',
    recordId: id,
    label: fields.name,
    payload,
    photoIds: photo_ids,
    shows: { ...serverFields(accountId, now), import_key: null },
  };
}

export function edit(
  id: string,
  before: MarkerForm,
  after: MarkerForm,
  groundId: string | null,
): Write {
  const { payload, ...rest } = placedEdit(before, after);
  return {
    kind,
    action: 'edit',
    recordId: id,
    label: after.name,
    payload: { ...payload, ...('lat' in payload && { ground_id: groundId }) },
    ...rest,
  };
}

export function deletion({ id, name }: Named): Write {
  return { kind, action: 'delete', recordId: id, label: name };
}

export function fieldsEdit({ id, name }: Named, payload: MarkerChanges): Write {
  return { kind, action: 'edit', recordId: id, label: name, payload };
}

function checksChange(
  marker: Named,
  payload: MarkerChanges,
  checks: Marker['checks'],
): Write {
  return { ...fieldsEdit(marker, payload), shows: { checks } };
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

/** A deleted marker as a new one, with its checks. */
export function copy(id: string, backup: Backup, accountId: string): Write[] {
  const marker = {
    ground_id: null,
    checks: [],
    ...backup,
    id,
    photo_paths: [],
  } as unknown as Marker;
  const { checks, ground_id } = marker;
  const form = { ...markerFormOf(marker), photo_ids: backup.photo_ids };
  return [
    creation(id, form, ground_id, accountId),
    ...(checks.length > 0
      ? [checksChange(marker, { added_checks: checks }, checks)]
      : []),
  ];
}

export function imports(waypoints: Waypoint[], accountId: string): Write[] {
  const now = new Date(serverNow()).toISOString();
  const shows = {
    ...serverFields(accountId, now),
    ground_id: null,
    check_interval_days: null,
  };
  const items = waypoints.map((waypoint) => ({
    ...waypointSchema.parse(waypoint),
    id: newId(),
    import_key: importKeyOf(waypoint),
    created_at: now,
  }));
  return batches(items, shows);
}

export function batches(markers: { id: string }[], shows?: object): Write[] {
  const writes: Write[] = [];
  for (let start = 0; start < markers.length; start += markerLimits.batch) {
    const items = markers.slice(start, start + markerLimits.batch);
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

/** A marker that version 0.1.0 queued carries no time, and was made when it was queued. */
export function withTimeMade({ action, payload, queuedAt }: Upload): Fields {
  const created_at = new Date(onServerClock(queuedAt)).toISOString();
  const timed = (marker: Fields): Fields => ({ created_at, ...marker });
  if (action === 'import')
    return { items: (payload.items as Fields[]).map(timed) };
  return action === 'create' ? timed(payload) : payload;
}
