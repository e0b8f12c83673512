import {
  type Ground,
  type GroundPreview,
  groundPreviewSchema,
  groundSchema,
  groundSummarySchema,
} from '@hunting/core/grounds';
import {
  defineList,
  defineRecord,
  type FetchedSource,
  readCached,
} from '../../storage/cache';
import { type FileReading, sendMapFile } from '../mapFiles';

export const groundList = defineList({
  name: 'grounds',
  item: groundSummarySchema,
  access: 'member',
});

/** One ground with its boundary at full precision. */
export function groundRecord(id: string): FetchedSource<Ground> {
  return defineRecord({
    name: `grounds/${id}`,
    path: `/grounds/${id}`,
    schema: groundSchema,
    access: 'member',
    // After a restore this may be the only copy, so it waits for its row to leave the list.
    outlivesServer: async (accountId) =>
      Boolean(
        (await readCached(groundList, accountId))?.some((row) => row.id === id),
      ),
  });
}

export function previewGrounds(reading: FileReading): Promise<GroundPreview> {
  return sendMapFile('/grounds/preview', groundPreviewSchema, reading);
}
