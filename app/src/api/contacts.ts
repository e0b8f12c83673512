import { contactSchema } from '@hunting/core/contacts';
import { defineList } from './cache';

export const contactsList = defineList({
  name: 'contacts',
  path: '/contacts',
  item: contactSchema,
  access: 'anyone',
});
