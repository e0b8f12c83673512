import { newsInputSchema, newsItemSchema } from '@hunting/core/news';
import { sql } from '../../database';
import { photoUpload, preparePhoto } from '../../photos';
import { recordRoutes } from '../../staffRecords';

const allNews = sql`select id, title, body, published_at, edit_version,
  '/news/' || id || '/image/' || left(md5(image_key), 16) as image_path from news`;
/** The policy says the same, but would show more to a member who is also staff. */
export const publishedNews = sql`${allNews} where published_at <= now()`;
const NEWEST_FIRST = {
  orderBy: ['published_at', 'id'],
  descending: true,
  trackedAs: ['news'],
};

export const staffRoutes = recordRoutes({
  table: 'news',
  noun: 'a news item',
  input: newsInputSchema,
  record: newsItemSchema,
  select: allNews,
  list: () => NEWEST_FIRST,
  readers: {
    access: 'member',
    list: () => ({ ...NEWEST_FIRST, select: publishedNews }),
  },
  file: {
    upload: photoUpload,
    async prepare({ file }) {
      const { image, sha256 } = await preparePhoto(file);
      return {
        columns: { image_hash: sha256 },
        contents: { image_key: image },
      };
    },
    hashColumn: 'image_hash',
    none: { image_key: null, image_hash: null },
    route: { method: 'POST', name: 'image' },
  },
});
