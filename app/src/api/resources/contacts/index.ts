import { contactSchema, type Contact } from '@hunting/core/contacts';
import { defineList } from '../../storage/cache';
import type { StaffKind } from '../staffRecords';

export const contactsList = defineList({
  name: 'contacts',
  path: '/contacts',
  item: contactSchema,
  access: 'anyone',
});

export const staffContacts: StaffKind<Contact> = {
  path: contactsList.path,
  record: contactSchema,
  list: contactsList,
};
