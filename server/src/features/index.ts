import { accountsFeature } from './accounts';
import { basemapFeature } from './basemap';
import { competitionsFeature } from './competitions';
import { contactsFeature } from './contacts';
import { documentsFeature } from './documents';
import { eventsFeature } from './events';
import { groundsFeature } from './grounds';
import { incidentsFeature } from './incidents';
import { markersFeature } from './markers';
import { newsFeature } from './news';
import { notificationsFeature } from './notifications';
import { offersFeature } from './offers';
import { replayFeature } from './replay';
import type { Feature } from './Feature';
import { federationFeature } from './federation';

export const features: Feature[] = [
  federationFeature,
  accountsFeature,
  notificationsFeature,
  groundsFeature,
  markersFeature,
  incidentsFeature,
  replayFeature,
  documentsFeature,
  offersFeature,
  competitionsFeature,
  eventsFeature,
  contactsFeature,
  newsFeature,
  basemapFeature,
];
