import { readFile } from 'node:fs/promises';
import { newsInputSchema, newsItemSchema } from '@hunting/core/news';
import { sql } from '../../database';
import { photoUpload, preparePhoto } from '../../photos';
import { recordRoutes } from '../../staffRecords';
import { NEWEST_FIRST, newsFields } from './queries';

export const staffRoutes = recordRoutes({
  table: 'news',
  noun: 'a news item',
  input: newsInputSchema,
  record: newsItemSchema,
  select: sql`select ${newsFields} from news`,
  list: () => NEWEST_FIRST,
  file: {
    upload: photoUpload,
    async prepare({ file }) {
      const { image, sha256 } = await preparePhoto(await readFile(file.path));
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
