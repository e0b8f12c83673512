import { buffer } from 'node:stream/consumers';
import { beforeAll, expect, test } from 'vitest';
import {
  createCompetition,
  registerFor,
} from '../../../testing/competitionFixtures';
import { raw, sql } from '../../src/database';
import { nationalIdHash } from '../../src/features/accounts/queries';
import { seedWorld } from '../access/world';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
let world, traces, before, photoKeys, contested, past;

/** The text of every table and stored file, by where it is. */
async function everythingStored() {
  const stored = new Map<string, string>();
  const tables = await server.system.rows(
    sql`select tablename::text from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of tables) {
    stored.set(
      tablename,
      JSON.stringify(
        await server.system.rows(sql`select t::text from ${raw(tablename)} t`),
      ),
    );
  }
  for await (const { key } of server.services.files.list()) {
    stored.set(
      key,
      (await buffer(await server.services.files.read(key))).toString(),
    );
  }
  return stored;
}

const placesWith = (stored, trace) =>
  [...stored]
    .filter(([, text]) => text.includes(trace))
    .map(([place]) => place);

beforeAll(async () => {
  ({ world } = await seedWorld(server));
  const { member, otherMember, staff } = world;
  const { id, email, licence_number } = member.profile;
  const identity = {
    full_name: 'Test Leaver',
    licence_number,
    national_id: '77777777B',
  };
  await staff.put(`/staff/members/${id}`, { full_name: identity.full_name });
  await member.post('/verification', identity);
  traces = [
    id,
    email,
    'Leaver',
    'leaver',
    licence_number,
    nationalIdHash(server.services, identity.national_id),
    server.services.keyedHash('email', email),
    server.services.keyedHash('token', member.token),
  ];

  contested = await createCompetition(staff, { capacity: 1 });
  past = await createCompetition(staff);
  await registerFor(member, contested);
  await registerFor(otherMember, contested);
  await registerFor(member, past);
  await server.system.rows(sql`
    update competitions set status = 'finished', date = app.today() - 1,
      registration_opens_at = now() - interval '9 days', registration_closes_at = now() - interval '3 days'
    where id = ${past.id}`);

  const photos = await server.system.rows(sql`
    select file_key::text, thumbnail_key::text from marker_photos
    union all select file_key, thumbnail_key from incident_photos`);
  photoKeys = photos.flatMap(Object.values);
  before = await everythingStored();
  await member.delete('/account');
});

test('no table or file holds anything that identifies the person', async () => {
  const after = await everythingStored();
  for (const trace of traces) {
    expect(placesWith(before, trace), trace).not.toEqual([]);
    expect(placesWith(after, trace), trace).toEqual([]);
  }
  expect(photoKeys.filter((key) => before.has(key))).toHaveLength(4);
  expect(photoKeys.filter((key) => after.has(key))).toEqual([]);
});

test('staff still see the incident, without its photos', async () => {
  expect(await world.staff.list('/staff/incidents')).toMatchObject([
    { description: 'A gate off its hinges', photo_paths: [] },
  ]);
});

test('a future place goes to the next in line, and a past one stays with no link', async () => {
  expect(await world.otherMember.list('/registrations')).toMatchObject([
    { competition_id: contested.id, status: 'confirmed' },
  ]);
  expect(
    await server.system.rows(
      sql`select profile_id from registrations where competition_id = ${past.id}`,
    ),
  ).toEqual([{ profile_id: null }]);
});

test('the token is dead, and the same address gets a fresh profile', async () => {
  expect((await world.member.send('GET', '/me')).status).toBe(401);
  const { profile } = await server.signIn(world.member.profile.email);
  expect(profile).toMatchObject({ membership_status: 'none', full_name: null });
  expect(profile.id).not.toBe(world.member.profile.id);
});

test('a phone can tell a deleted account from one that signed out, or that the server never knew', async () => {
  const signedOut = await server.signIn();
  await signedOut.post('/auth/sign-out');
  const fates = [
    world.member.profile.id,
    signedOut.profile.id,
    crypto.randomUUID(),
  ].map(async (id) => (await server.guest.get(`/auth/accounts/${id}`)).deleted);
  expect(await Promise.all(fates)).toEqual([true, false, false]);
});
