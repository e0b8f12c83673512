import { contactInputSchema, contactSchema } from '@hunting/core/contacts';
import { sql } from '../../database';
import { recordRoutes } from '../../staffRecords';
import type { Feature } from '../Feature';
import { phoneColumns } from './phoneNumber';

const allContacts = sql`select *, sort = 0 as has_no_position from contacts`;

export const contactsFeature: Feature = {
  lists: [
    {
      name: 'contacts',
      access: 'anyone',
      item: contactSchema,
      select: allContacts,
    },
  ],
  routes: recordRoutes({
    table: 'contacts',
    noun: 'a contact',
    input: contactInputSchema,
    record: contactSchema,
    select: allContacts,
    list: () => ({
      orderBy: ['has_no_position', 'sort', 'id'],
      trackedAs: ['contacts'],
    }),
    readers: { access: 'anyone' },
    toColumns: {
      phone_e164: (typed, { services }) =>
        phoneColumns(typed, services, 'phone_e164'),
      sort: (sort) => ({ sort: sort ?? 0 }),
    },
  }),
};
