import {
  markerPreviewSchema,
  markerSchema,
  type MarkerPreview,
} from '@hunting/core/markers';
import { defineList } from '../../storage/cache';
import { refreshChanges } from '../../storage/changes';
import { releasePhotos } from '../../storage/images';
import { sendMapFile, type FileReading } from '../mapFiles';

export const markerList = defineList({
  name: 'markers',
  item: markerSchema,
  access: 'member',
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
  await refreshChanges();
  return preview;
}
