import { areaHectares, type Boundary, boxOf } from '@hunting/core/geometry';
import type { GroundSummary } from '@hunting/core/grounds';
import type { Backup, Write } from '../../../reducers/uploads/types';

// What the queue is asked to send for each thing that a member does to a ground.

export interface GroundDraft {
  name: string;
  registry_code: string | null;
  boundary: Boundary;
}

const kind = 'grounds';

export function creation(
  id: string,
  { name, registry_code, boundary }: GroundDraft,
  accountId: string,
): Write {
  return {
    kind,
    action: 'create',
    recordId: id,
    label: name,
    payload: { name, registry_code, boundary },
    shows: {
      owner_profile_id: accountId,
      area_ha: areaHectares(boundary),
      bbox: boxOf(boundary),
      archived: false,
      updated_at: new Date().toISOString(),
    },
  };
}

export function renaming(id: string, name: string): Write {
  return { kind, action: 'edit', recordId: id, label: name, payload: { name } };
}

export function deletion({ id, name }: GroundSummary): Write {
  return { kind, action: 'delete', recordId: id, label: name };
}

/** A deleted ground as a new one. */
export function copy(id: string, backup: Backup, accountId: string): Write[] {
  return [creation(id, backup as Backup & GroundDraft, accountId)];
}
