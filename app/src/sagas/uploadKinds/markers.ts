import type { Marker } from '@hunting/core/markers';
import { markerList } from '../../api/resources/markers';
import type { UploadKind } from './types';

export const markerUploads: UploadKind<Marker> = { list: markerList };
