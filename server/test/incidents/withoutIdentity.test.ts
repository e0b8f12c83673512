import type { Incident } from '@hunting/core/incidents';
import { beforeAll, describe, expect, test } from 'vitest';
import { textOfPdf } from '../../../testing/pdfText';
import { sql } from '../../src/database';
import { deleteAccount } from '../../src/features/accounts/deleteAccount';
import { nationalIdHash } from '../../src/features/accounts/queries';
import { withoutIdentity } from '../../src/features/incidents/withoutIdentity';
import { keyedHashWith } from '../../src/secret';
import { serverForFile } from '../support/testServer';
import { report } from './support';

const IÑIGO = {
  full_name: 'Íñigo Etxeberria Olañeta',
  licence_number: 'NA-77001',
  national_id: '12345678Z',
};

describe('the rule', () => {
  const services = { keyedHash: keyedHashWith('secret') };
  function cleaned(text, changes = {}) {
    const person = { ...IÑIGO, ...changes };
    const identity = {
      names: [person.full_name],
      email_and_licences: ['i.etxe+coto@mail.example', person.licence_number],
      national_id_hashes: [nationalIdHash(services, person.national_id)],
    };
    return withoutIdentity(text, identity, services);
  }

  test.each([
    ['Íñigo Etxeberria Olañeta'],
    ['Iñigo Etxeberria'],
    ['Iñigo Etxeberria'.normalize('NFD')],
    ['INIGO  OLANETA'],
    ['Etxeberria Olañeta, Íñigo'],
    ['Etxeberria y Olañeta'],
    ['inigo_etxeberria'],
    ['InigoEtxeberria'],
    ['Iñigo\nEtxe\u00adberria'],
    ['NA77001'],
    ['na 77.001'],
    ['ＮＡ－77001'],
    ['I.Etxe+coto@Mail.example'],
    ['12345678Z'],
    ['12.345.678-z'],
    ['1 2 3 4 5 6 7 8 Z'],
    ['12345678/Z'],
    ['María Fuente', { full_name: 'María de la Fuente Ruiz' }],
    ['maria de la fuente', { full_name: 'María de la Fuente Ruiz' }],
    ['María de la Fuente', { full_name: 'María Fuente Ruiz' }],
    ['García García', { full_name: 'Ana García García' }],
    ['Sean OBrien', { full_name: 'Seán Patrick O’Brien' }],
    ['lukasz strauss', { full_name: 'Łukasz Jan Strauß' }],
    ['ΓΙΩΡΓΟΣ ΠΑΠΑΣ', { full_name: 'Γιώργος Ν. Παπάς' }],
    ['Sukarno', { full_name: 'Sukarno' }],
    ['Le Van Do', { full_name: 'Lê Văn Đỗ' }],
    ['x-1234567-l', { national_id: 'X1234567L' }],
    ['780123/3540', { national_id: '780123/3540' }],
    ['RSS MRA 85T10 A562S', { national_id: 'RSSMRA85T10A562S' }],
  ])('takes out %j, and nothing around it', (typed, person = {}) => {
    expect(cleaned(typed, person)).toBe('[removed]');
    expect(cleaned(`🦌 El río de la peña (${typed}), a las 7.`, person)).toBe(
      '🦌 El río de la peña ([removed]), a las 7.',
    );
  });

  test.each([
    ['Gracias, Íñigo.'],
    ['Íñigo saw Etxeberria'],
    ['Iñigo Etxeberriagoikoa'],
    ['NA-770012 and ENA-77001'],
    ['12345679Z, 112345678Z and 42.12345, -1.678'],
    ['Junto a la fuente de la ermita', { full_name: 'María de la Fuente' }],
    ['A wolf, a lobo', { full_name: 'Juan A. Lobo' }],
    ['Licence 7', { licence_number: '7' }],
  ])('leaves %j as it is', (typed, person = {}) => {
    expect(cleaned(typed, person)).toBe(typed);
  });

  test('takes out what touches the sign for "number"', () => {
    expect(cleaned('Licencia nºNA77001')).toBe('Licencia nº[removed]');
    expect(cleaned('Mª Ruiz', { full_name: 'Mª Ruiz Sanz' })).toBe('[removed]');
  });

  test('reads a name that is repeated without end only once', () => {
    expect(cleaned(`A ${'Iñigo Olañeta '.repeat(30_000)}saw`)).toBe(
      'A [removed] saw',
    );
  });

  test('takes out each of several, also where a label touches it', () => {
    expect(
      cleaned('DNI12345678Z, NA77001; Iñigo Etxeberria de la Ribera, NA 77001'),
    ).toBe('DNI[removed], [removed]; [removed] de la Ribera, [removed]');
  });
});

describe('every way out', () => {
  const server = serverForFile();
  const MARKS =
    'Iñigo Etxeberria, NA77001, 12.345.678-z; renewing as Inaki Goni, NA 88002, X1234567L';
  const REMOVED =
    '[removed], [removed], [removed]; renewing as [removed], [removed], [removed]';
  let member, path, byAnother;

  beforeAll(async () => {
    member = await server.signIn();
    await member.post('/verification', IÑIGO);
    await server.staff.post(
      `/staff/verifications/${member.profile.id}/approve`,
      {
        membership_expires: `${new Date().getFullYear() + 1}-12-31`,
      },
    );
    await member.post('/verification', {
      full_name: 'Iñaki Goñi',
      licence_number: 'NA-88002',
      national_id: 'X1234567L',
    });
    const { id } = await report(member, { description: `Seen: ${MARKS}` });
    path = `/staff/incidents/${id}`;
    for (const note of ['First', 'Last'])
      await server.staff.put(path, {
        staff_note: `${note}: ${MARKS}`,
        internal_note: `Internal: ${MARKS}`,
      });
    byAnother = await report(await server.create('member'), {
      description: 'Test Member saw Iñigo Etxeberria',
    });
  });

  test('the CSV', async () => {
    const [, other, own] = (await server.staff.bytes('/staff/incidents.csv'))
      .toString()
      .split('\r\n');
    expect(own).toContain(`,"Seen: ${REMOVED}",`);
    expect(own).toContain(`,"Last: ${REMOVED}"`);
    expect(other).toContain(',[removed] saw Iñigo Etxeberria,');
  });

  test('the GeoJSON', async () => {
    const { features } = await server.staff.get('/staff/incidents.geojson');
    expect(features[1].properties).toEqual({
      id: path.slice(-36),
      reference: 'INC-1001',
      status: 'submitted',
      category: 'fire_risk',
      description: `Seen: ${REMOVED}`,
      staff_note: `Last: ${REMOVED}`,
      accuracy_m: null,
      ground_name: null,
      registry_code: null,
      photos: 0,
      seen_at: (await server.staff.get(path)).seen_at,
      created_at: (await server.staff.get(path)).created_at,
    });
  });

  test('the PDF that withholds the reporter', async () => {
    const bytes = await server.staff.bytes(`${path}/report.pdf`);
    const text = await textOfPdf(bytes);
    for (const start of ['Seen', 'First', 'Last'])
      expect(text).toContain(`${start}: ${REMOVED}`);
  });

  test('only staff are given what the rule looks for', async () => {
    const ask = (caller) =>
      server
        .dbAs(caller)
        .rows(
          sql`select profile_id from app.identities_of(${[member.profile.id]})`,
        );
    expect(await ask(server.staff)).toHaveLength(1);
    expect(await ask(member)).toEqual([]);
    await expect(
      server.dbAs(member).rows(sql`select from app.identities`),
    ).rejects.toThrow('permission denied');
  });

  test('the deletion of the account, which exports had left as written', async () => {
    expect((await server.staff.get(path)).description).toBe(`Seen: ${MARKS}`);
    await member.delete('/account');

    expect(await server.staff.get(path)).toMatchObject({
      description: `Seen: ${REMOVED}`,
      staff_note: `Last: ${REMOVED}`,
      history: ['First', 'Last'].map((note) => ({
        staff_note: `${note}: ${REMOVED}`,
        internal_note: `Internal: ${REMOVED}`,
      })),
    });
    const { timeline } = await server.system.one<Incident>(
      sql`select timeline from incidents where id = ${path.slice(-36)}`,
    );
    expect(timeline.map(({ staff_note }) => staff_note)).toEqual([
      `First: ${REMOVED}`,
      `Last: ${REMOVED}`,
    ]);
    expect(
      await server.staff.get(`/staff/incidents/${byAnother.id}`),
    ).toMatchObject({
      description: byAnother.description,
    });
  });

  /** Deletes a reporter, with `meanwhile` run just before the deletion takes its connection. */
  async function deleteReporter(description, meanwhile = async (_) => {}) {
    const leaver = await server.create('member');
    const { id } = await report(leaver, { description });
    let [holding, guessesWhileHolding] = [false, 0];
    const system = Object.assign(Object.create(server.system), {
      async transaction(work) {
        await meanwhile(leaver);
        holding = true;
        return server.system.transaction(work).finally(() => (holding = false));
      },
    });
    const keyedHash = (purpose, value) => {
      if (holding) guessesWhileHolding += 1;
      return server.services.keyedHash(purpose, value);
    };
    const services = { ...server.services, keyedHash };
    await deleteAccount(system, services, leaver.profile.id);
    const left = await server.staff.get(`/staff/incidents/${id}`);
    return { description: left.description, guessesWhileHolding };
  }

  test('a deletion looks for the national ID before it holds the database', async () => {
    expect(await deleteReporter('Test Member, 1 2 3 4 5')).toEqual({
      description: '[removed], 1 2 3 4 5',
      guessesWhileHolding: 0,
    });
  });

  test('a deletion also takes out details that were sent after it began', async () => {
    const { description } = await deleteReporter(
      'Seen by Iñigo Etxeberria',
      (leaver) => leaver.post('/verification', IÑIGO),
    );
    expect(description).toBe('Seen by [removed]');
  });
});
