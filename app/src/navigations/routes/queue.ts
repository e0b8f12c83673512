import { useUnsentCount } from '../../hooks/queue/useUnsent';
import { strings } from '../../i18n';
import { UnsentScreen } from '../../screens/queue/UnsentScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    Unsent: undefined;
  }
}

export const queueRoutes: FeatureRoutes = {
  screens: {
    // A member whose licence has lapsed must still see what waits.
    Unsent: {
      component: UnsentScreen,
      title: strings.queue.title,
      access: 'signed_in',
    },
  },
  moreMenu: [
    {
      screen: 'Unsent',
      label: strings.queue.title,
      description: strings.queue.menuDescription,
      icon: 'cloud-upload-outline',
      order: 70,
      useCount: useUnsentCount,
    },
  ],
};
