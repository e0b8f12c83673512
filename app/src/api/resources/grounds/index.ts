import {
  type Ground,
  type GroundPreview,
  groundPreviewSchema,
  groundSchema,
  groundSummarySchema,
} from '@hunting/core/grounds';
import {
  type CachedSource,
  defineList,
  defineRecord,
} from '../../storage/cache';
import { type FileReading, sendMapFile } from '../mapFiles';

export const groundList = defineList({
  name: 'grounds',
  path: '/grounds',
  item: groundSummarySchema,
  access: 'member',
  freshForMs: 10_000,
});

/** One ground with its boundary at full precision. */
export function groundRecord(id: string): CachedSource<Ground> {
  return defineRecord({
    name: `grounds/${id}`,
    path: `/grounds/${id}`,
    schema: groundSchema,
    access: 'member',
  });
}

export function previewGrounds(reading: FileReading): Promise<GroundPreview> {
  return sendMapFile('/grounds/preview', groundPreviewSchema, reading);
}
