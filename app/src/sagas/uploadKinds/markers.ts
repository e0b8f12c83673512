import type { Marker } from '@hunting/core/markers';
import { readCached } from '../../api/cache';
import { forgetImage } from '../../api/images';
import { markerList } from '../../api/markers';
import type { UploadKind } from './types';

export const markerUploads: UploadKind<Marker> = {
  list: markerList,
  async forget(id, accountId) {
    const markers = await readCached(markerList, accountId);
    const paths = markers?.find((marker) => marker.id === id)?.photo_paths;
    for (const path of paths ?? []) await forgetImage(accountId, path);
  },
};
