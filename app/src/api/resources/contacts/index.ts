import { contactSchema } from '@hunting/core/contacts';
import { defineList } from '../../storage/cache';

export const contactsList = defineList({
  name: 'contacts',
  path: '/contacts',
  item: contactSchema,
  access: 'anyone',
});
