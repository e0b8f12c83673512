import { contactSchema, type Contact } from '@hunting/core/contacts';
import { defineList } from '../../storage/cache';
import type { StaffKind } from '../staffRecords';

export const contactsList = defineList({
  name: 'contacts',
  item: contactSchema,
  access: 'anyone',
});

export const staffContacts: StaffKind<Contact> = {
  path: '/contacts',
  record: contactSchema,
  list: contactsList,
};
