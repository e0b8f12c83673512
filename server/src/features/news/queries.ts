import { sql } from '../../database';

export const newsFields = sql`id, title, body, published_at, edit_version,
  '/news/' || id || '/image/' || left(md5(image_key), 16) as image_path`;

export const NEWEST_FIRST = {
  orderBy: ['published_at', 'id'],
  descending: true,
};
