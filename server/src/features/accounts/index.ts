import { profileSchema } from '@hunting/core/accounts';
import type { Feature } from '../Feature';
import { ownProfile } from './queries';
import { appointStaff, expireMemberships, forgetOldSignIns } from './upkeep';
import { memberRoutes } from './memberRoutes';
import { profileRoutes } from './profileRoutes';
import { signInRoutes } from './signInRoutes';
import { verificationRoutes } from './verificationRoutes';

export const accountsFeature: Feature = {
  lists: [
    {
      name: 'profile',
      access: 'signed_in',
      item: profileSchema,
      select: ownProfile,
    },
  ],
  routes: [
    ...signInRoutes,
    ...profileRoutes,
    ...verificationRoutes,
    ...memberRoutes,
  ],
  nightly: { expireMemberships, forgetOldSignIns },
  start: appointStaff,
};
