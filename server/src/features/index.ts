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
import { zonesFeature } from './zones';
import type { Feature } from './Feature';
import { federationFeature } from './federation';

export const features: Feature[] = [
  federationFeature,
  accountsFeature,
  notificationsFeature,
  groundsFeature,
  zonesFeature,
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
