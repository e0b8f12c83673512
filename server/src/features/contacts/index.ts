import {
  contactInputSchema,
  contactSchema,
  type ContactInput,
} from '@hunting/core/contacts';
import { invalidInput } from '../../http';
import type { Services } from '../../services';
import type { Feature } from '../Feature';
import { openListRoutes } from '../openListRoutes';
import { readPhoneNumber } from './phoneNumber';

export function contactRow(
  contact: ContactInput,
  { settings }: Services,
): object {
  const phone = readPhoneNumber(
    contact.phone_e164,
    settings.FEDERATION_COUNTRY,
  );
  if ('problem' in phone) throw invalidInput(phone.problem, 'phone_e164');
  return {
    ...contact,
    ...phone,
    notes: contact.notes || null,
    sort: contact.sort ?? 0,
  };
}

export const contactsFeature: Feature = {
  routes: openListRoutes({
    table: 'contacts',
    noun: 'a contact',
    record: contactSchema,
    input: contactInputSchema,
    orderBy: ['sort', 'id'],
    toRow: contactRow,
  }),
};
