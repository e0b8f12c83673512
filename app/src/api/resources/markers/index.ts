import {
  markerPreviewSchema,
  markerSchema,
  type MarkerPreview,
} from '@hunting/core/markers';
import type { PickedDocument } from '../../../helpers/files/pickDocument';
import { defineList } from '../../storage/cache';
import { upload } from '../../transport/client';
import { keptPhotosOf } from '../../storage/images';

/** The server answers only once it has read the whole file. */
const READING_DEADLINE_MS = 120_000;

export const markerList = defineList({
  name: 'markers',
  path: '/markers',
  item: markerSchema,
  access: 'member',
  freshForMs: 5_000,
  filesOf: keptPhotosOf,
});

export function previewWaypoints(
  { uri, name, mimeType: type }: PickedDocument,
  onProgress: (fraction: number) => void,
): Promise<MarkerPreview> {
  return upload({
    path: '/markers/preview',
    file: { uri, name, type },
    schema: markerPreviewSchema,
    deadlineMs: READING_DEADLINE_MS,
    onProgress,
  });
}
