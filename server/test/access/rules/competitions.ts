import {
  createCompetition,
  registerFor,
} from '../../../../testing/competitionFixtures';
import {
  defineRules,
  MEMBERS,
  MEMBERS_AND_STAFF,
  OWNER,
  STAFF,
} from '../rules';

export default defineRules({
  async seed({ staff, member }) {
    const competition = await createCompetition(staff);
    return {
      competition,
      registration: await registerFor(member, competition),
    };
  },
  tables: {
    competitions: {
      read: MEMBERS_AND_STAFF,
      insert: STAFF,
      update: STAFF,
      delete: STAFF,
    },
    registrations: { read: [...OWNER, ...STAFF] },
  },
  routes: {
    'GET /competitions': MEMBERS,
    'GET /competitions/:id': {
      allow: MEMBERS,
      path: ({ competition }) => `/competitions/${competition.id}`,
    },
    'GET /registrations': MEMBERS,
    'POST /competitions/:id/register': MEMBERS,
    'DELETE /registrations/:id': {
      allow: OWNER,
      path: ({ registration }) => `/registrations/${registration.id}`,
      body: () => ({}),
    },
    'DELETE /staff/registrations/:id': STAFF,
    'POST /competitions': STAFF,
    'PUT /competitions/:id': STAFF,
    'DELETE /competitions/:id': STAFF,
    'GET /staff/competitions': STAFF,
    'GET /staff/competitions/:id': STAFF,
    'GET /staff/competitions/:id/registrations': STAFF,
    'GET /staff/competitions/:id/registrations.csv': STAFF,
  },
});
