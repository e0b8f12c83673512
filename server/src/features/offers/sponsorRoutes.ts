import { readFile } from 'node:fs/promises';
import {
  DONE,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@hunting/core/api';
import { limits } from '@hunting/core/limits';
import { sponsorInputSchema, sponsorSchema } from '@hunting/core/offers';
import * as z from 'zod';
import { setColumns, sql, type Sql } from '../../database';
import { listPage, route, storedFile } from '../../http';
import { createOnce, newRecordId } from '../createOnce';
import { sponsorColumns } from './queries';
import { refuseTakenName, sponsorValues, storeLogo } from './sponsors';

const changeSponsor = (id: string, values: object): Sql =>
  sql`update sponsors set ${setColumns(values)} where id = ${id} returning ${sponsorColumns}`;

export const sponsorRoutes = [
  route({
    method: 'GET',
    url: '/staff/sponsors',
    access: 'staff',
    summary: 'Every sponsor, by name',
    query: pageQuerySchema,
    response: pageOf(sponsorSchema),
    handler: ({ db, query: { cursor } }) =>
      listPage(db, {
        select: sql`select ${sponsorColumns}, name_key from sponsors`,
        orderBy: ['name_key'],
        cursor,
      }),
  }),
  route({
    method: 'POST',
    url: '/sponsors',
    access: 'staff',
    summary: 'Create a sponsor',
    body: sponsorInputSchema,
    response: sponsorSchema,
    status: 201,
    handler({ db, body, services, ...sender }) {
      const id = newRecordId(sender);
      return db.json(
        refuseTakenName(body.name, id),
        sql`${createOnce(id, 'sponsors', sponsorValues(services, body))} returning ${sponsorColumns}`,
      );
    },
  }),
  route({
    method: 'PUT',
    url: '/sponsors/:id',
    access: 'staff',
    summary: "Replace a sponsor's details",
    params: idParamsSchema,
    body: sponsorInputSchema,
    response: sponsorSchema,
    handler: ({ db, params: { id }, body, services }) =>
      db.json(
        refuseTakenName(body.name, id),
        changeSponsor(id, sponsorValues(services, body)),
      ),
  }),
  route({
    method: 'DELETE',
    url: '/sponsors/:id',
    access: 'staff',
    summary: 'Delete a sponsor that has no offers',
    params: idParamsSchema,
    response: doneSchema,
    async handler({ db, params: { id } }) {
      await db.one(
        sql`select app.fail(409, 'sponsor_has_offers', 'This sponsor has offers, so it cannot be deleted.')
          from offers where sponsor_id = ${id}`,
        sql`delete from sponsors where id = ${id} returning id`,
      );
      return DONE;
    },
  }),
  route({
    method: 'PUT',
    url: '/sponsors/:id/logo',
    access: 'staff',
    summary: "Set a sponsor's logo",
    params: idParamsSchema,
    upload: { label: 'A logo', maxBytes: limits.photoBytes },
    response: sponsorSchema,
    async handler({ db, params: { id }, file, services }) {
      await db.one(sql`select from sponsors where id = ${id}`);
      return db.json(
        changeSponsor(id, await storeLogo(services, await readFile(file.path))),
      );
    },
  }),
  route({
    method: 'DELETE',
    url: '/sponsors/:id/logo',
    access: 'staff',
    summary: "Remove a sponsor's logo",
    params: idParamsSchema,
    response: sponsorSchema,
    handler: ({ db, params: { id } }) =>
      db.json(changeSponsor(id, { logo_key: null, logo_hash: null })),
  }),
  route({
    method: 'GET',
    url: '/sponsors/:id/logo/:hash',
    access: 'member_or_staff',
    summary: "A sponsor's logo",
    params: idParamsSchema.extend({ hash: z.string() }),
    response: 'image/png',
    async handler(context) {
      const { id, hash } = context.params;
      const { key } = await context.db.one<{ key: string }>(
        sql`select logo_key as key from sponsors where id = ${id} and logo_hash = ${hash}`,
      );
      return storedFile(context, { key, tag: hash });
    },
  }),
];
