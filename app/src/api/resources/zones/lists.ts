import { ownZoneSchema, zoneExtentSchema } from '@hunting/core/zones';
import { defineList } from '../../storage/cache';

export const ownZoneList = defineList({
  name: 'zones',
  item: ownZoneSchema,
  access: 'member',
});

/** With the grounds, these tell whether a ground's surroundings have changed. */
export const zoneExtentList = defineList({
  name: 'zone_extents',
  item: zoneExtentSchema,
  access: 'member',
});
