import {
  markerPreviewSchema,
  markerSchema,
  type MarkerPreview,
} from '@hunting/core/markers';
import type { PickedDocument } from '../helpers/pickDocument';
import { defineList } from './cache';
import { upload } from './client';
import { keptPhotosOf } from './images';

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
