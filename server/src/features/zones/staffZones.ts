import { staffZoneSchema, zoneInputSchema } from '@hunting/core/zones';
import { sql } from '../../database';
import { ON_SCROLL } from '../../http';
import { recordRoutes } from '../../staffRecords';
import { GROUND_BODY_BYTES } from '../grounds/routes';
import { shapeColumns, termColumns } from './columns';
import { soundGeometry } from './soundGeometry';

export const staffZoneRoutes = recordRoutes({
  table: 'zones',
  path: '/staff/zones',
  noun: 'a zone for every member',
  input: zoneInputSchema,
  bodyLimit: GROUND_BODY_BYTES,
  record: staffZoneSchema,
  select: sql`select id, name, ${termColumns}, null::uuid as owner_profile_id, edit_version,
    geometry::json from zones`,
  list: () => ({ orderBy: ['name', 'id'], ...ON_SCROLL }),
  prepare: async ({ geometry }, ticket) =>
    geometry ? { geometry: await soundGeometry(geometry, ticket) } : {},
  toColumns: { geometry: shapeColumns },
});
