import { idParamsSchema } from '@hunting/core/api';
import { limits } from '@hunting/core/limits';
import {
  sponsorInputSchema,
  sponsorKey,
  staffSponsorSchema,
} from '@hunting/core/offers';
import * as z from 'zod';
import { sql, fail } from '../../database';
import { refusal } from '../../errors/ApiError';
import { route, storedFile } from '../../http';
import { type PhotoSource, preparePhoto } from '../../photos';
import { type PreparedFile, recordRoutes } from '../../staffRecords';
import { phoneColumns } from '../contacts/phoneNumber';
import { sponsorColumns } from './queries';

const LOGO_LONG_EDGE = 256;

export async function prepareLogo(picture: PhotoSource): Promise<PreparedFile> {
  const { image, sha256 } = await preparePhoto(picture, {
    longEdge: LOGO_LONG_EDGE,
    keepTransparency: true,
  });
  return {
    columns: { logo_hash: sha256.slice(0, 24) },
    contents: { logo_key: image },
  };
}

export const sponsorRoutes = [
  ...recordRoutes({
    table: 'sponsors',
    noun: 'a sponsor',
    input: sponsorInputSchema,
    record: staffSponsorSchema,
    select: sql`select ${sponsorColumns}, phone_display as phone, name_key from sponsors`,
    list: () => ({ orderBy: ['name_key'], trackedAs: ['sponsors'] }),
    toColumns: {
      async name(name, { tx, id }) {
        const name_key = sponsorKey(name);
        const [taken] = await tx.rows<{ name: string }>(
          sql`select name from sponsors where name_key = ${name_key} and id <> ${id}`,
        );
        if (taken) throw refusal('name_taken', taken).at('name');
        return { name, name_key };
      },
      phone: (typed, { services }) =>
        typed
          ? phoneColumns(typed, services, 'phone')
          : { phone_e164: null, phone_display: null },
    },
    file: {
      upload: { label: 'logo', maxBytes: limits.photoBytes },
      prepare: ({ file }) => prepareLogo(file),
      hashColumn: 'logo_hash',
      none: { logo_key: null, logo_hash: null },
      route: { method: 'PUT', name: 'logo' },
    },
    beforeDelete: (id) => sql`
      select ${fail(refusal('sponsor_has_offers'))}
      from offers where sponsor_id = ${id}`,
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
