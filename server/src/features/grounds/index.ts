import { groundSummarySchema } from '@hunting/core/grounds';
import { sql } from '../../database';
import type { Feature } from '../Feature';
import { registerRoutes } from './registerRoutes';
import { groundRoutes, listedGrounds } from './routes';
import { forgetOldRegisterImports } from './stageRegister';

export const groundsFeature: Feature = {
  lists: [
    {
      name: 'grounds',
      access: 'member',
      item: groundSummarySchema,
      select: listedGrounds,
      alikeBy: 'registry_code',
      ofGround: (id) => sql`select ${id}::uuid`,
    },
  ],
  routes: [...groundRoutes, ...registerRoutes],
  nightly: { forgetOldRegisterImports },
};
