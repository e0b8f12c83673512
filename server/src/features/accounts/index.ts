import type { Feature } from '../Feature';
import { appointStaff, expireMemberships, forgetOldSignIns } from './upkeep';
import { memberRoutes } from './memberRoutes';
import { profileRoutes } from './profileRoutes';
import { signInRoutes } from './signInRoutes';
import { verificationRoutes } from './verificationRoutes';

export const accountsFeature: Feature = {
  routes: [
    ...signInRoutes,
    ...profileRoutes,
    ...verificationRoutes,
    ...memberRoutes,
  ],
  nightly: { expireMemberships, forgetOldSignIns },
  start: appointStaff,
};
