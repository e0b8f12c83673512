import * as z from 'zod';
import {
  editVersionSchema,
  idSchema,
  optionalText,
  orNull,
  requiredText,
} from '../api';
import { compareText, foldText } from '../text';
import { english } from '../words';

export const contactGroups = [
  'federation_offices',
  'official_bodies',
  'emergency',
  'other',
] as const;
export type ContactGroup = (typeof contactGroups)[number];

const groupSchema = z.enum(contactGroups, english('rule.group'));

export const contactSchema = z.object({
  id: idSchema,
  name: z.string(),
  group: groupSchema,
  /** What to dial: E.164, or the digits of a short number such as 112. */
  phone_e164: z.string(),
  /** What to show. The server formats it, so phones need no numbering plans. */
  phone_display: z.string(),
  notes: z.string().nullable(),
  /** The position in its group, from 1. With none it is 0, and follows those that have one. */
  sort: z.number(),
  edit_version: editVersionSchema,
});
export type Contact = z.infer<typeof contactSchema>;

const SORT_RULE = english('rule.position');

export const contactInputSchema = z.object({
  name: requiredText('name', 120),
  group: groupSchema,
  /** As people write it; the server stores it in E.164. */
  phone_e164: requiredText('phoneNumber', 40),
  notes: orNull(optionalText('notes', 300)),
  sort: z.int(SORT_RULE).min(0, SORT_RULE).max(9999, SORT_RULE).nullish(),
});

export function inDirectoryOrder(contacts: readonly Contact[]): Contact[] {
  return contacts
    .map((contact) => ({ contact, name: foldText(contact.name) }))
    .sort(
      (a, b) =>
        Number(a.contact.sort === 0) - Number(b.contact.sort === 0) ||
        a.contact.sort - b.contact.sort ||
        compareText(a.name, b.name),
    )
    .map(({ contact }) => contact);
}
