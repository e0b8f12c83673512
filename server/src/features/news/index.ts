import { idSchema } from '@hunting/core/api';
import { newsItemSchema, newsReadSchema } from '@hunting/core/news';
import { sql } from '../../database';
import type { Feature } from '../Feature';
import { memberRoutes } from './memberRoutes';
import { publishedNews, staffRoutes } from './staffRoutes';

export const newsFeature: Feature = {
  lists: [
    {
      name: 'news',
      access: 'member',
      item: newsItemSchema,
      select: publishedNews,
    },
    {
      name: 'news_reads',
      access: 'member',
      item: newsReadSchema.extend({ id: idSchema }),
      select: sql`select news_id as id, news_id from news_reads`,
    },
  ],
  routes: [...memberRoutes, ...staffRoutes],
};
