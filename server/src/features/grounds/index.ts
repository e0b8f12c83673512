import type { Feature } from '../Feature';
import { registerRoutes } from './registerRoutes';
import { groundRoutes } from './routes';
import { forgetOldRegisterImports } from './stageRegister';

export const groundsFeature: Feature = {
  routes: [...groundRoutes, ...registerRoutes],
  nightly: { forgetOldRegisterImports },
};
