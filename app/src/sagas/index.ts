import { basemapSaga } from './basemap';
import { downloadsSaga } from './downloads';
import { groundsSaga } from './grounds';
import { incidentsSaga } from './incidents';
import { markersSaga } from './markers';
import { newsSaga } from './news';
import { regulationsSaga } from './regulations';
import { uploadsSaga } from './uploads';

export const featureSagas: (() => Generator)[] = [
  uploadsSaga,
  groundsSaga,
  markersSaga,
  incidentsSaga,
  downloadsSaga,
  regulationsSaga,
  newsSaga,
  basemapSaga,
];
