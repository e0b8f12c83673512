import * as z from 'zod';
import { idSchema } from '../api';
import { limits } from '../limits';
import { english } from '../words';

export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;

/** The records that carry photos, named as their routes and tables are. */
export type PhotoRecordKind = 'markers' | 'incidents';

export const photoSchema = z.object({
  id: idSchema,
  path: z.string(),
  width: z.int(),
  height: z.int(),
  size_bytes: z.int(),
  /** Of the file as it is served. */
  sha256: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

const TOO_MANY_PHOTOS = english('rule.manyPhotos', {
  most: limits.photosPerRecord,
});

export const photoIdsSchema = z
  .array(idSchema)
  .max(limits.photosPerRecord, TOO_MANY_PHOTOS);

export function photoPath(
  kind: PhotoRecordKind,
  recordId: string,
  photoId: string,
): string {
  return `/${kind}/${recordId}/photos/${photoId}`;
}

export function photoIdOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function thumbnailPath(path: string): string {
  return `${path}/thumbnail`;
}

/** The paths of a record's photos, followed by those that its unsent photos will have. */
export function photoPathsOf(
  kind: PhotoRecordKind,
  record: {
    id: string;
    photo_paths: readonly string[];
    unsent?: { photoIds: readonly string[] };
  },
): string[] {
  const unsent = record.unsent?.photoIds ?? [];
  return [
    ...new Set([
      ...record.photo_paths,
      ...unsent.map((photoId) => photoPath(kind, record.id, photoId)),
    ]),
  ];
}
