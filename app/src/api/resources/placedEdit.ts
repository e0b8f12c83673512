import type { Point } from '@hunting/core/geometry';
import type { Backup } from '../../reducers/uploads/types';

/** What the forms of a marker and of a report have in common. */
export type PlacedValues = { position: Point; photo_ids: string[] };

/** Only what the member changed, so that another phone's edit of the rest survives. */
export function placedEdit<Values extends PlacedValues>(
  before: Values,
  { position, photo_ids, ...fields }: Values,
): {
  payload: object;
  photoIds: string[];
  removedPhotoIds: string[];
  backup: Backup;
} {
  const changed = Object.entries(fields).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
  );
  const moved =
    position.lat !== before.position.lat ||
    position.lon !== before.position.lon;
  return {
    payload: { ...Object.fromEntries(changed), ...(moved && position) },
    photoIds: photo_ids.filter((id) => !before.photo_ids.includes(id)),
    removedPhotoIds: before.photo_ids.filter((id) => !photo_ids.includes(id)),
    backup: { ...fields, ...position, photo_ids },
  };
}
