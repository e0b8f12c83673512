import { jpegFile } from '../../../../testing/photoFixtures';
import { defineRules, MEMBERS, OWNER, STAFF } from '../rules';

const fields = {
  category: 'other',
  description: 'A gate off its hinges',
  lat: 42.8,
  lon: -1.45,
};
const OWNER_AND_STAFF = [...OWNER, ...STAFF];

export default defineRules({
  async seed({ member, staff }) {
    const incident = `/incidents/${(await member.post('/incidents', fields)).id}`;
    const { path } = await member.upload(
      `${incident}/photos`,
      {},
      await jpegFile(),
    );
    await staff.put(`/staff${incident}`, { internal_note: 'For staff only' });
    return { incident, photo: path as string };
  },
  tables: {
    incidents: { read: OWNER_AND_STAFF },
    incident_photos: { read: OWNER_AND_STAFF, insert: OWNER, delete: OWNER },
    incident_reviews: { read: STAFF },
    incident_tallies: { read: STAFF },
    reports_today: {},
  },
  routes: {
    'GET /incidents': MEMBERS,
    'POST /incidents': {
      allow: MEMBERS,
      path: () => '/incidents',
      body: () => fields,
    },
    'PUT /incidents/:id': {
      allow: OWNER,
      path: ({ incident }) => incident,
      body: () => ({ category: 'fire_risk' }),
    },
    'DELETE /incidents/:id': { allow: OWNER, path: ({ incident }) => incident },
    'POST /incidents/:id/photos': MEMBERS,
    'GET /incidents/:id/photos/:photoId': {
      allow: OWNER_AND_STAFF,
      path: ({ photo }) => photo,
    },
    'GET /incidents/:id/photos/:photoId/thumbnail': {
      allow: OWNER_AND_STAFF,
      path: ({ photo }) => `${photo}/thumbnail`,
    },
    'DELETE /incidents/:id/photos/:photoId': {
      allow: OWNER,
      path: ({ photo }) => photo,
    },
    'GET /staff/incidents': STAFF,
    'GET /staff/incidents.csv': STAFF,
    'GET /staff/incidents.geojson': STAFF,
    'GET /staff/incidents/counts': STAFF,
    'GET /staff/incidents/grounds': STAFF,
    'GET /staff/incidents/map': STAFF,
    'GET /staff/incidents/:id': {
      allow: STAFF,
      path: ({ incident }) => `/staff${incident}`,
    },
    'GET /staff/incidents/:id/report.pdf': {
      allow: STAFF,
      path: ({ incident }) => `/staff${incident}/report.pdf`,
    },
    'PUT /staff/incidents/:id': {
      allow: STAFF,
      path: ({ incident }) => `/staff${incident}`,
      body: () => ({ staff_note: 'Thank you' }),
    },
  },
});
