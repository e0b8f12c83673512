import type { Identified } from '../../api/storage/cache';
import type { RecordKind } from '../../reducers/uploads/types';
import { groundUploads } from './grounds';
import { incidentUploads } from './incidents';
import { markerUploads } from './markers';
import type { UploadKind } from './types';

export const uploadKinds: Record<
  RecordKind,
  UploadKind<Identified & { photo_paths?: string[] }, Identified>
> = {
  markers: markerUploads,
  grounds: groundUploads,
  incidents: incidentUploads,
};
