import { strings } from '../../i18n';
import { MapScreen } from '../../screens/map/MapScreen';
import type { FeatureRoutes } from '../types';

declare global {
  interface ScreenParams {
    /** With a position, the map opens there. */
    Map: { lat?: number; lon?: number; markerId?: string } | undefined;
  }
}

export const mapRoutes: FeatureRoutes = {
  screens: {
    Map: {
      component: MapScreen,
      title: strings.map.title,
      access: 'member',
      numberParams: ['lat', 'lon'],
    },
  },
};
