import {
  type StaffZone,
  staffZoneSchema,
  type ZoneImport,
  zoneImportSchema,
  type ZoneLayer,
  zoneLayerSchema,
} from '@hunting/core/zones';
import { type FileReading, importMapFile } from '../mapFiles';
import type { StaffKind } from '../staffRecords';

export const ZONE_IMPORTS = '/staff/zone-imports';

export const staffZones: StaffKind<StaffZone> = {
  path: '/staff/zones',
  readPath: '/staff/zones',
  record: staffZoneSchema,
};

export const zoneLayers: StaffKind<ZoneLayer> = {
  path: '/staff/zone-layers',
  readPath: '/staff/zone-layers',
  record: zoneLayerSchema,
};

/** Members see none of it until a layer names the import. */
export function readLayerFile(reading: FileReading): Promise<ZoneImport> {
  return importMapFile(ZONE_IMPORTS, zoneImportSchema, reading);
}
