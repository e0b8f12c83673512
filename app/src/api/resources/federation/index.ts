import { federationSchema } from '@hunting/core/federation';
import { defineRecord } from '../../storage/cache';

export const federationRecord = defineRecord({
  name: 'federation',
  path: '/federation',
  schema: federationSchema,
  access: 'anyone',
});
