import {
  competitionSchema,
  registrationSchema,
} from '@hunting/core/competitions';
import type { Feature } from '../Feature';
import { ownRegistrations, publishedCompetitions } from './queries';
import { memberRoutes } from './memberRoutes';
import { staffRoutes } from './staffRoutes';

export const competitionsFeature: Feature = {
  lists: [
    {
      name: 'competitions',
      access: 'member',
      item: competitionSchema,
      select: publishedCompetitions,
    },
    {
      name: 'registrations',
      access: 'member',
      item: registrationSchema,
      select: ownRegistrations,
    },
  ],
  routes: [...memberRoutes, ...staffRoutes],
};
