import { PushListener } from '../../components/PushListener';
import type { FeatureRoutes } from '../types';

export const notificationsRoutes: FeatureRoutes = {
  rootComponents: [PushListener],
};
