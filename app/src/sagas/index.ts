import { basemapSaga } from './basemap';
import { downloadsSaga } from './downloads';
import { newsSaga } from './news';
import { regulationsSaga } from './documents';
import { uploadsSaga } from './uploads';

export const featureSagas: (() => Generator)[] = [
  uploadsSaga,
  downloadsSaga,
  regulationsSaga,
  newsSaga,
  basemapSaga,
];
