import { english } from '@hunting/core/words';
import {
  type ZoneLayer,
  zoneLayerInputSchema,
  zoneLayerSchema,
} from '@hunting/core/zones';
import { sql } from '../../../database';
import { ApiError, refusal } from '../../../errors/ApiError';
import { recordRoutes } from '../../../staffRecords';
import { termColumns } from '../columns';

const layers = sql`select layer.id, name, ${termColumns}, import_id, edit_version, counts, bbox
  from zone_layers layer join zone_imports on zone_imports.id = import_id`;

export const layerRoutes = recordRoutes({
  table: 'zone_layers',
  path: '/staff/zone-layers',
  noun: 'a layer of imported zones',
  input: zoneLayerInputSchema,
  record: zoneLayerSchema,
  select: layers,
  list: () => ({ orderBy: ['name', 'id'] }),
  toColumns: {
    // An import is published once, so a late repeat cannot bring back what a colleague has replaced.
    async import_id(import_id, { tx, id }) {
      const taken = await tx.maybe(sql`
        update zone_imports set status = 'applied', touched_at = now()
        where id = ${import_id} and (status = 'ready' and bbox is not null
          or id = (select import_id from zone_layers where id = ${id}))
        returning id`);
      if (!taken) throw refusal('nothing_to_apply.zones').at('import_id');
      return { import_id };
    },
  },
  async afterWrite({ tx, id }) {
    const { buffer_m, counts } = await tx.one<ZoneLayer>(
      sql`${layers} where layer.id = ${id}`,
    );
    if (!buffer_m && counts.lines + counts.points > 0)
      throw new ApiError(
        400,
        'invalid_input',
        english('rule.zoneNeedsDistance'),
      ).at('buffer_m');
  },
});
