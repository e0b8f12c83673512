import {
  licenceCheckSchema,
  licenceVerdictSchema,
  memberChangesSchema,
  memberSearchSchema,
  memberSummarySchema,
} from '@hunting/core/accounts';
import { foldedWords } from '@hunting/core/text';
import { type Sql, sql } from '../../database';
import { listRoute, ON_SCROLL, route } from '../../http';
import { memberById, memberColumns, searchTextOf } from './queries';

/** A licence number may be typed without its separators, which are stored as spaces. */
function textToSearch(typed: string): Sql {
  return /\d/.test(typed)
    ? sql`replace(search_text, ' ', '')`
    : sql`search_text`;
}

export const memberRoutes = [
  listRoute({
    url: '/staff/members',
    access: 'staff',
    summary:
      'Find present and past members by name, licence number or e-mail address',
    query: memberSearchSchema,
    item: memberSummarySchema,
    list: ({ query: { q } }) => ({
      select: sql`
          select ${memberColumns}, search_text from profiles
          where membership_expires is not null and (
            ${textToSearch(q)} like all(${foldedWords(q).map((word) => `%${word}%`)})
            or starts_with(email, ${q.toLowerCase()}))`,
      orderBy: ['search_text', 'id'],
      ...ON_SCROLL,
    }),
  }),
  route({
    method: 'GET',
    url: '/staff/members/:id',
    access: 'staff',
    summary: 'One present or past member',
    response: memberSummarySchema,
    handler: ({ db, params: { id } }) =>
      db.json(sql`${memberById(id)} and membership_expires is not null`),
  }),
  route({
    method: 'GET',
    url: '/staff/members/:id/licence-check',
    access: 'staff',
    summary: 'Whether another present or past member holds a licence number',
    query: licenceCheckSchema,
    response: licenceVerdictSchema,
    handler: ({ db, params: { id }, query }) =>
      db.json(sql`select app.licence_in_use(${query.licence_number}, ${id})`),
  }),
  route({
    method: 'PUT',
    url: '/staff/members/:id',
    access: 'staff',
    summary:
      'Renew a membership, or correct the verified name or licence number',
    body: memberChangesSchema,
    response: memberSummarySchema,
    handler: ({ db, params: { id }, body }) =>
      db.transaction(async (tx) => {
        const stored = await tx.one<{
          full_name: string;
          licence_number: string;
          edit_version: number;
        }>(sql`
          select full_name, licence_number, edit_version from profiles
          where id = ${id} and membership_expires is not null`);
        const member = { ...stored, ...body };
        return tx.json(
          sql`select app.change_member(${id}, ${body.membership_expires ?? null},
            ${member.full_name}, ${member.licence_number}, ${searchTextOf(member)}, ${member.edit_version})`,
          memberById(id),
        );
      }),
  }),
  route({
    method: 'POST',
    url: '/staff/members/:id/end',
    access: 'staff',
    summary: 'End a membership now',
    response: memberSummarySchema,
    handler: ({ db, params: { id } }) =>
      db.json(sql`select app.end_membership(${id})`, memberById(id)),
  }),
];
