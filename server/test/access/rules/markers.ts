import { randomUUID } from 'node:crypto';
import { jpegFile } from '../../../../testing/photoFixtures';
import { defineRules, MEMBERS, MEMBERS_AND_STAFF, OWNER } from '../rules';

const fields = { type: 'feeder', name: 'Oak', lat: 42.8, lon: -1.45 };

export default defineRules({
  async seed({ member }) {
    const marker = `/markers/${(await member.post('/markers', fields)).id}`;
    const { path } = await member.upload(
      `${marker}/photos`,
      {},
      await jpegFile(),
    );
    return { marker, photo: path as string };
  },
  tables: {
    // Another member can insert too, but only ever a marker of their own.
    markers: { read: OWNER, insert: MEMBERS, update: OWNER, delete: OWNER },
    marker_photos: { read: OWNER, insert: OWNER, delete: OWNER },
  },
  routes: {
    'GET /markers': MEMBERS,
    'POST /markers': {
      allow: MEMBERS,
      path: () => '/markers',
      body: () => fields,
    },
    'POST /markers/batch': {
      allow: MEMBERS,
      path: () => '/markers/batch',
      body: () => ({ items: [{ ...fields, id: randomUUID() }] }),
    },
    'POST /markers/preview': MEMBERS_AND_STAFF,
    'PUT /markers/:id': {
      allow: OWNER,
      path: ({ marker }) => marker,
      body: () => ({ name: 'Beech' }),
    },
    'DELETE /markers/:id': { allow: OWNER, path: ({ marker }) => marker },
    'POST /markers/:id/photos': MEMBERS,
    'GET /markers/:id/photos/:photoId': {
      allow: OWNER,
      path: ({ photo }) => photo,
    },
    'GET /markers/:id/photos/:photoId/thumbnail': {
      allow: OWNER,
      path: ({ photo }) => `${photo}/thumbnail`,
    },
    'DELETE /markers/:id/photos/:photoId': {
      allow: OWNER,
      path: ({ photo }) => photo,
    },
  },
});
