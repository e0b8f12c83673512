import type { ListName } from '@hunting/core/changes';
import type { CachedList } from '../storage/cache';
import { competitionList, registrationList } from './competitions';
import { contactsList } from './contacts';
import { documentList } from './documents';
import { eventsList } from './events';
import { groundList } from './grounds';
import { ownIncidents } from './incidents';
import { markerList } from './markers';
import { newsList, newsReadList } from './news';
import { notificationList } from './notifications';
import { offerList, offerUseList } from './offers';
import { ownZoneList, zoneExtentList } from './zones';

/** Every list of `GET /changes`. The profile is the session's to keep. */
export const keptLists: Record<
  Exclude<ListName, 'profile'>,
  CachedList<unknown>
> = {
  competitions: competitionList,
  contacts: contactsList,
  documents: documentList,
  events: eventsList,
  grounds: groundList,
  incidents: ownIncidents,
  markers: markerList,
  news: newsList,
  news_reads: newsReadList,
  notifications: notificationList,
  offer_uses: offerUseList,
  offers: offerList,
  registrations: registrationList,
  zone_extents: zoneExtentList,
  zones: ownZoneList,
};
