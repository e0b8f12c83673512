import * as z from 'zod';
import { defineList, type Identified } from '../../api/cache';
import type { UploadKind } from './types';

export const incidentUploads: UploadKind<Identified> = {
  list: defineList({
    name: 'incidents',
    path: '/incidents',
    item: z.looseObject({ id: z.string() }),
    access: 'member',
  }),
};
