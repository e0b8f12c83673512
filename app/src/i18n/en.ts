import { accounts } from './en/accounts';
import { basemap } from './en/basemap';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { competitions } from './en/competitions';
import { directory } from './en/directory';
import { downloads } from './en/downloads';
import { fieldReady } from './en/fieldReady';
import { grounds } from './en/grounds';
import { incidents } from './en/incidents';
import { map } from './en/map';
import { markers } from './en/markers';
import { news } from './en/news';
import { notifications } from './en/notifications';
import { offers } from './en/offers';
import { photos } from './en/photos';
import { queue } from './en/queue';
import { regulations } from './en/regulations';

export const en = {
  accounts,
  basemap,
  calendar,
  common,
  competitions,
  directory,
  downloads,
  fieldReady,
  grounds,
  incidents,
  map,
  markers,
  news,
  notifications,
  offers,
  photos,
  queue,
  regulations,
};
