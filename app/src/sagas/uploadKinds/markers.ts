import * as z from 'zod';
import { defineList, type Identified } from '../../api/cache';
import type { UploadKind } from './types';

export const markerUploads: UploadKind<Identified> = {
  list: defineList({
    name: 'markers',
    path: '/markers',
    item: z.looseObject({ id: z.string() }),
    access: 'member',
  }),
};
