import { PushListener } from '../../components/notifications/PushListener';
import type { FeatureRoutes } from '../types';

export const notificationsRoutes: FeatureRoutes = {
  rootComponents: [PushListener],
};
