import { geoJsonFile, polygon, square } from '../../../../testing/mapFixtures';
import { stageRegister } from '../../../../testing/register';
import {
  defineRules,
  MEMBERS,
  MEMBERS_AND_STAFF,
  OWNER,
  STAFF,
} from '../rules';

const boundary = polygon(square(5, 45, 0.01));
const ownGround = ({ ground }) => `/grounds/${ground.id}`;
const staged = ({ register }) => `/staff/register-imports/${register.id}`;

export default defineRules({
  async seed({ member, staff }) {
    const file = geoJsonFile([[{ code: 'WALK-1' }, boundary]]);
    return {
      ground: await member.post('/grounds', { name: 'Own', boundary }),
      register: await stageRegister(staff, file),
    };
  },
  tables: {
    // The rule for official grounds is in grounds/register.test.ts.
    grounds: {
      where: ({ member }) => `owner_profile_id = '${member.profile.id}'`,
      read: OWNER,
      insert: OWNER,
      update: OWNER,
      delete: OWNER,
    },
    register_imports: { read: STAFF, insert: STAFF, update: STAFF },
    staged_grounds: { read: STAFF, insert: STAFF, delete: STAFF },
  },
  routes: {
    'GET /grounds': MEMBERS,
    'POST /grounds': MEMBERS,
    'POST /grounds/preview': MEMBERS_AND_STAFF,
    'GET /grounds/:id': { allow: OWNER, path: ownGround },
    'PUT /grounds/:id': {
      allow: OWNER,
      path: ownGround,
      body: () => ({ name: 'Renamed' }),
    },
    'DELETE /grounds/:id': { allow: OWNER, path: ownGround, body: () => ({}) },
    'POST /staff/register-imports': STAFF,
    'GET /staff/register-imports/:id': { allow: STAFF, path: staged },
    'GET /staff/register-imports/:id/changes': {
      allow: STAFF,
      path: (seeded) => `${staged(seeded)}/changes?kind=new`,
    },
    'POST /staff/register-imports/:id/apply': {
      allow: STAFF,
      path: (seeded) => `${staged(seeded)}/apply`,
      body: () => ({}),
    },
  },
});
