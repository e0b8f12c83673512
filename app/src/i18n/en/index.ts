import { type Catalogue, en as shared } from '@hunting/core/words';
import { accounts } from './accounts';
import { basemap } from './basemap';
import { common } from './common';
import { competitions } from './competitions';
import { contacts } from './contacts';
import { documents } from './documents';
import { downloads } from './downloads';
import { drawing } from './drawing';
import { events } from './events';
import { fieldReady } from './fieldReady';
import { grounds } from './grounds';
import { incidents } from './incidents';
import { land } from './land';
import { map } from './map';
import { mapFiles } from './mapFiles';
import { markers } from './markers';
import { news } from './news';
import { notifications } from './notifications';
import { offers } from './offers';
import { photos } from './photos';
import { queue } from './queue';
import { staffRecords } from './staffRecords';
import { zones } from './zones';

export const en = {
  accounts,
  basemap,
  common,
  competitions,
  contacts,
  documents,
  downloads,
  drawing,
  events,
  fieldReady,
  grounds,
  incidents,
  land,
  map,
  mapFiles,
  markers,
  news,
  notifications,
  offers,
  photos,
  queue,
  shared: shared as Catalogue,
  staffRecords,
  zones,
};
