import type { Zone, ZoneInput } from '@hunting/core/zones';
import type { Backup, Write } from '../../../reducers/uploads/types';

// What the queue is asked to send for each thing that a member does to a zone.

const kind = 'zones';

type Fields = Omit<Zone, 'id' | 'owner_profile_id'>;

/** The fields that a member decides, with null for each that is empty. */
export function fieldsOf(zone: ZoneInput): Fields {
  return {
    name: zone.name,
    kind: zone.kind,
    geometry: zone.geometry,
    buffer_m: zone.buffer_m ?? null,
    valid_from: zone.valid_from ?? null,
    valid_to: zone.valid_to ?? null,
    note: zone.note || null,
  };
}

export function creation(
  id: string,
  zone: ZoneInput,
  accountId: string,
): Write {
  return {
    kind,
    action: 'create',
    recordId: id,
    label: zone.name,
    payload: fieldsOf(zone),
    shows: {
      owner_profile_id: accountId,
      updated_at: new Date().toISOString(),
    },
  };
}

/** Sends only what has changed, so that it undoes nothing that another phone did. Null if nothing has. */
export function edit(
  id: string,
  before: ZoneInput,
  after: ZoneInput,
): Write | null {
  const old: Record<string, unknown> = fieldsOf(before);
  const changed = Object.entries(fieldsOf(after)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(old[name]),
  );
  if (changed.length === 0) return null;
  return {
    kind,
    action: 'edit',
    recordId: id,
    label: after.name,
    payload: Object.fromEntries(changed),
    backup: { ...old, photo_ids: [] },
  };
}

export function deletion(id: string, name: string): Write {
  return { kind, action: 'delete', recordId: id, label: name };
}

/** A deleted zone as a new one. */
export function copy(id: string, backup: Backup, accountId: string): Write[] {
  return [creation(id, backup as Backup & ZoneInput, accountId)];
}
