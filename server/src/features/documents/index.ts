import { documentSchema } from '@hunting/core/documents';
import type { Feature } from '../Feature';
import { progressRoute } from './background/progressRoute';
import { readDocuments } from './background/readDocuments';
import { allDocuments, withPredecessors } from './queries';
import { readerRoutes } from './readerRoutes';
import { prepareSearch } from './search';
import { staffRoutes } from './staffRoutes';

export const documentsFeature: Feature = {
  lists: [
    {
      name: 'documents',
      access: 'anyone',
      item: documentSchema,
      select: allDocuments,
      follows: { replaced_documents: withPredecessors },
    },
  ],
  routes: [...readerRoutes, ...staffRoutes, progressRoute],
  background: { readDocuments },
  start: async (services) => prepareSearch(services),
};
