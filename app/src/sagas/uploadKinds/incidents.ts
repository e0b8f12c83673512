import type { Incident } from '@hunting/core/incidents';
import { ownIncidents } from '../../api/resources/incidents';
import type { UploadKind } from './types';

export const incidentUploads: UploadKind<Incident> = {
  list: ownIncidents,
  announcesPhotos: true,
};
