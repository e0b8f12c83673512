import {
  markerPreviewSchema,
  markerSchema,
  type MarkerPreview,
} from '@hunting/core/markers';
import { defineList, refreshCached } from '../../storage/cache';
import { releasePhotos } from '../../storage/images';
import { sendMapFile, type FileReading } from '../mapFiles';

export const markerList = defineList({
  name: 'markers',
  path: '/markers',
  item: markerSchema,
  access: 'member',
  freshForMs: 5_000,
  releaseFiles: releasePhotos,
});

export async function previewWaypoints(
  reading: FileReading,
): Promise<MarkerPreview> {
  const preview = await sendMapFile(
    '/markers/preview',
    markerPreviewSchema,
    reading,
  );
  // Another phone may have imported this file already.
  await refreshCached(markerList);
  return preview;
}
