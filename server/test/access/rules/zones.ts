import { geoJsonFile, polygon, square } from '../../../../testing/mapFixtures';
import { publishLayer } from '../../../../testing/zones';
import {
  defineRules,
  MEMBERS,
  MEMBERS_AND_STAFF,
  OWNER,
  STAFF,
} from '../rules';

const geometry = polygon(square(6, 45, 0.01));
const zone = { name: 'Reserve', kind: 'no_hunting', geometry };
const managed = {
  read: MEMBERS_AND_STAFF,
  insert: STAFF,
  update: STAFF,
  delete: STAFF,
};
const rename = () => ({ name: 'Renamed' });
const ownZone = ({ own }) => `/zones/${own.id}`;
const imported = ({ layer }) => `/staff/zone-imports/${layer.import_id}`;

function staffRecordRules(path, record) {
  const one = (seeded) => `${path}/${seeded[record].id}`;
  return {
    [`GET ${path}`]: STAFF,
    [`POST ${path}`]: STAFF,
    [`GET ${path}/:id`]: { allow: STAFF, path: one },
    [`PUT ${path}/:id`]: { allow: STAFF, path: one, body: rename },
    [`DELETE ${path}/:id`]: { allow: STAFF, path: one, body: () => ({}) },
  };
}

export default defineRules({
  seed: async ({ member, staff }) => ({
    own: await member.post('/zones', zone),
    ground: await member.post('/grounds', { name: 'Own', boundary: geometry }),
    drawn: await staff.post('/staff/zones', zone),
    layer: await publishLayer(staff, geoJsonFile([[{}, geometry]])),
  }),
  tables: {
    private_zones: { read: OWNER, insert: OWNER, update: OWNER, delete: OWNER },
    zones: managed,
    zone_layers: managed,
    zone_imports: { read: STAFF, insert: STAFF, update: STAFF },
    // The rule for a file that is not published is in zones/layers.test.ts.
    imported_zones: { read: MEMBERS_AND_STAFF },
    zone_extents: { read: MEMBERS_AND_STAFF },
  },
  routes: {
    'GET /zones': MEMBERS,
    'POST /zones': MEMBERS,
    'GET /zones/:id': { allow: OWNER, path: ownZone },
    'PUT /zones/:id': { allow: OWNER, path: ownZone, body: rename },
    // Another's zone is left alone, which zones/ownZones.test.ts shows.
    'DELETE /zones/:id': MEMBERS,
    'GET /zone-extents': MEMBERS,
    'GET /grounds/:id/surroundings': {
      allow: OWNER,
      path: ({ ground }) => `/grounds/${ground.id}/surroundings`,
    },
    ...staffRecordRules('/staff/zones', 'drawn'),
    ...staffRecordRules('/staff/zone-layers', 'layer'),
    'POST /staff/zone-imports': STAFF,
    'GET /staff/zone-imports/:id': { allow: STAFF, path: imported },
    'GET /staff/zone-imports/:id/zones': {
      allow: STAFF,
      path: (seeded) => `${imported(seeded)}/zones`,
    },
    'GET /staff/zone-imports/:id/view': {
      allow: STAFF,
      path: (seeded) => `${imported(seeded)}/view`,
    },
    'GET /staff/grounds': STAFF,
    'GET /staff/grounds/view': STAFF,
  },
});
