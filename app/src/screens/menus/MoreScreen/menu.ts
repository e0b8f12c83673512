import type { MenuItem } from '../../../components/menus/Menu';
import { useOverdueCount } from '../../../hooks/markers/useMarkers';
import { useUnreadNewsCount } from '../../../hooks/news/useNews';
import { useUnsentCount } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';

export const moreMenu: MenuItem[] = [
  {
    screen: 'Regulations',
    label: strings.documents.title,
    description: strings.documents.menuDescription,
    icon: 'book-open-page-variant-outline',
  },
  {
    screen: 'Offers',
    label: strings.offers.title,
    description: strings.offers.menuDescription,
    icon: 'tag-outline',
    access: 'member',
  },
  {
    screen: 'News',
    label: strings.news.title,
    description: strings.news.menuDescription,
    icon: 'newspaper-variant-outline',
    access: 'member',
    useCount: useUnreadNewsCount,
  },
  {
    screen: 'MyIncidents',
    label: strings.incidents.mine.title,
    description: strings.incidents.mine.menuDescription,
    icon: 'alert-outline',
    access: 'member',
  },
  {
    screen: 'Markers',
    label: strings.markers.title,
    description: strings.markers.menuDescription,
    icon: 'map-marker-multiple-outline',
    access: 'member',
    useCount: useOverdueCount,
  },
  {
    screen: 'Unsent',
    label: strings.queue.title,
    description: strings.queue.menuDescription,
    icon: 'cloud-upload-outline',
    access: 'signed_in',
    useCount: useUnsentCount,
  },
];
