import { jpegFile } from '../../../../testing/photoFixtures';
import {
  defineRules,
  MEMBERS,
  MEMBERS_AND_STAFF,
  OWNER,
  STAFF,
} from '../rules';

const ITEM = {
  title: 'Title',
  body: 'Text',
  published_at: '2020-01-01T00:00:00Z',
};
const staffOnItem = (suffix = '') => ({
  allow: STAFF,
  path: ({ id }) => `/news/${id}${suffix}`,
  body: () => ITEM,
});

export default defineRules({
  async seed({ staff, member }) {
    const { id } = await staff.post('/news', ITEM);
    await member.post(`/news/${id}/read`);
    return staff.upload(`/news/${id}/image`, {}, await jpegFile());
  },
  tables: {
    news: {
      read: MEMBERS_AND_STAFF,
      insert: STAFF,
      update: STAFF,
      delete: STAFF,
    },
    news_reads: { read: OWNER, insert: OWNER },
  },
  routes: {
    'GET /news': { allow: MEMBERS, path: () => '/news' },
    'GET /news/reads': { allow: MEMBERS, path: () => '/news/reads' },
    'POST /news/:id/read': {
      allow: MEMBERS,
      path: ({ id }) => `/news/${id}/read`,
      body: () => ({}),
    },
    'GET /news/:id/image/:version': {
      allow: MEMBERS_AND_STAFF,
      path: (item) => item.image_path,
    },
    'GET /staff/news': { allow: STAFF, path: () => '/staff/news' },
    'GET /staff/news/:id': {
      allow: STAFF,
      path: ({ id }) => `/staff/news/${id}`,
    },
    'POST /news': { allow: STAFF, path: () => '/news', body: () => ITEM },
    'PUT /news/:id': staffOnItem(),
    'DELETE /news/:id': staffOnItem(),
    'POST /news/:id/image': STAFF,
    'DELETE /news/:id/image': staffOnItem('/image'),
  },
});
