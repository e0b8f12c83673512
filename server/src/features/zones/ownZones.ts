import { DONE, doneSchema } from '@hunting/core/api';
import { english } from '@hunting/core/words';
import {
  isArea,
  newZoneSchema,
  ownZoneSchema,
  zoneChangesSchema,
  type ZoneGeometry,
} from '@hunting/core/zones';
import {
  fail,
  insertValues,
  raw,
  setColumns,
  type Sql,
  sql,
} from '../../database';
import { ApiError, refusal } from '../../errors/ApiError';
import { listRoute, route } from '../../http';
import type { Ticket } from '../../WaitingLine';
import { deleteStands } from '../deleteStands';
import { GROUND_BODY_BYTES } from '../grounds/routes';
import { unlessEditedSince } from '../replay/latestEdit';
import { shapeColumns, termColumns } from './columns';
import { soundGeometry } from './soundGeometry';

export const ownZones = sql`select id, name, ${termColumns}, owner_profile_id, updated_at,
  geometry::json from private_zones`;

function zoneById(id: string): Sql {
  return sql`${ownZones} where id = ${id}`;
}

async function ownShapeColumns(
  given: ZoneGeometry,
  ticket: Ticket,
): Promise<object> {
  return {
    ...shapeColumns(await soundGeometry(given, ticket)),
    is_area: isArea(given),
  };
}

/** A change may clash with the fields that it leaves alone. */
function refuseClash(id: string): Sql {
  const broken = (rule: 'zoneNeedsDistance' | 'offerDays'): Sql =>
    fail(new ApiError(400, 'invalid_input', english(`rule.${rule}`)));
  return sql`select case
      when not is_area and coalesce(buffer_m, 0) = 0 then ${broken('zoneNeedsDistance')}
      when valid_from > valid_to then ${broken('offerDays')} end
    from private_zones where id = ${id}`;
}

export const ownZoneRoutes = [
  listRoute({
    url: '/zones',
    access: 'member',
    summary: "The caller's own zones",
    item: ownZoneSchema,
    list: () => ({
      select: ownZones,
      orderBy: ['id'],
      pageSize: 50,
      trackedAs: ['zones'],
    }),
  }),
  route({
    method: 'GET',
    url: '/zones/:id',
    access: 'member',
    summary: "One of the caller's own zones",
    response: ownZoneSchema,
    handler: ({ db, params: { id } }) => db.json(zoneById(id)),
  }),
  route({
    method: 'POST',
    url: '/zones',
    access: 'member',
    summary:
      'Add a private zone. Repeating it with the same id changes nothing',
    body: newZoneSchema,
    bodyLimit: GROUND_BODY_BYTES,
    response: ownZoneSchema,
    status: 201,
    async handler({
      db,
      ticket,
      body: { id = crypto.randomUUID(), geometry, ...terms },
    }) {
      const columns = {
        id,
        ...terms,
        ...(await ownShapeColumns(geometry, ticket)),
      };
      return db.json(
        sql`select app.refuse_if_deleted(${id})`,
        sql`insert into private_zones ${insertValues(columns)} on conflict (id) do nothing`,
        zoneById(id),
      );
    },
  }),
  route({
    method: 'PUT',
    url: '/zones/:id',
    access: 'member',
    summary: 'Change the given fields of a private zone',
    body: zoneChangesSchema,
    bodyLimit: GROUND_BODY_BYTES,
    response: ownZoneSchema,
    async handler({
      db,
      ticket,
      writeKey,
      params: { id },
      body: { geometry, saved_at, ...terms },
    }) {
      const shape = geometry && (await ownShapeColumns(geometry, ticket));
      const changes = unlessEditedSince(id, saved_at, { ...terms, ...shape });
      return db.json(
        sql`select app.refuse_if_deleted(${id})`,
        // Fails inside the transaction, so that the key is not spent.
        sql`select ${fail(refusal('not_found'))} where not exists (${zoneById(id)})`,
        sql`update private_zones set ${setColumns(changes, raw('name = name'))}, updated_at = now()
          where id = ${id} and (select app.first_use(${writeKey}))`,
        refuseClash(id),
        zoneById(id),
      );
    },
  }),
  route({
    method: 'DELETE',
    url: '/zones/:id',
    access: 'member',
    summary: 'Delete a private zone',
    response: doneSchema,
    async handler({ db, params: { id }, writeKey }) {
      await db.batch([
        sql`select app.mark_deleted(${id}) where ${deleteStands(id, writeKey)}`,
        sql`delete from private_zones where id = ${id} and (select app.is_deleted(${id}))`,
      ]);
      return DONE;
    },
  }),
];
