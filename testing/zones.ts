import type { ZoneImport, ZoneLayer } from '@hunting/core/zones';
import type { Client } from './client';
import { stageFile } from './register';

export const ZONE_LAYERS = '/staff/zone-layers';

export function stageZones(
  staff: Client,
  bytes: Uint8Array,
  choices?: Record<string, string>,
): Promise<ZoneImport> {
  return stageFile('/staff/zone-imports', staff, bytes, choices);
}

export async function publishLayer(
  staff: Client,
  bytes: Uint8Array,
  terms: object = {},
): Promise<ZoneLayer> {
  const { id } = await stageZones(staff, bytes);
  return staff.post(ZONE_LAYERS, {
    name: 'Layer',
    kind: 'safety',
    import_id: id,
    ...terms,
  });
}
