import * as z from 'zod';
import { defineList, type Identified } from '../../api/cache';
import type { UploadKind } from './types';

export const groundUploads: UploadKind<Identified> = {
  list: defineList({
    name: 'grounds',
    path: '/grounds',
    item: z.looseObject({ id: z.string() }),
    access: 'member',
  }),
};
