import { createHash, randomUUID } from 'node:crypto';
import PDFDocument from 'pdfkit';
import { beforeAll, expect, test, vi } from 'vitest';
import { textOfPdf } from '../../../testing/pdfText';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';
import { addOfficialGround, report, sendPhoto } from './support';

const NAME = 'Łukasz Nguyễn Ştefan Γιώργος Ἀθηνᾶ Їжак Әлия';
const DESCRIPTION = '=HYPERLINK("x"), a snare at the Peña';

const server = serverForFile({ FEDERATION_TIME_ZONE: 'Europe/Madrid' });
let member, incident;

beforeAll(async () => {
  member = await server.create('member');
  await server.system.rows(
    sql`update profiles set full_name = ${NAME.normalize('NFD')} where id = ${member.profile.id}`,
  );
  await addOfficialGround(server, 'Coto Añorbe', 42.79, -1.46);
  const photo_ids = [randomUUID(), randomUUID(), randomUUID()];
  incident = await report(member, {
    description: DESCRIPTION,
    seen_at: '2020-07-01T04:30:00Z',
    accuracy_m: 6.4,
    photo_ids,
  });
  await sendPhoto(member, incident.id, photo_ids[0], 'red');
  await sendPhoto(member, incident.id, photo_ids[1], 'blue');
  await report(member, { category: 'other' });
  incident = await server.staff.put(`/staff/incidents/${incident.id}`, {
    status: 'in_review',
    staff_note: 'A warden is on the way',
    internal_note: 'SECRET',
  });
});

test('the CSV holds the filtered list, in local time, with formulas inert', async () => {
  const text = (
    await server.staff.bytes('/staff/incidents.csv?category=fire_risk')
  ).toString();
  const [header, row, ...rest] = text.split('\r\n');
  expect(header).toMatch(
    /^\uFEFFReference,Status,Category,Description,Seen,Received,Latitude,Longitude,/,
  );
  expect(row).toContain(
    `${incident.reference},In review,Fire risk,"'=HYPERLINK(""x""), a snare at the Peña",2020-07-01 06:30,`,
  );
  expect(row).toContain(',42.8,-1.45,6,Coto Añorbe,');
  expect(rest).toEqual(['']);
  expect(text).not.toMatch(/SECRET|test\.example/);
});

test('a CSV with semicolons has decimal commas, and no other separator is taken', async () => {
  const text = (
    await server.staff.bytes(
      '/staff/incidents.csv?category=fire_risk&separator=%3B',
    )
  ).toString();
  expect(text).toMatch(/^\uFEFFReference;Status;/);
  expect(text).toContain(';"42,8";"-1,45";6;Coto Añorbe;');
  await expect(
    server.staff.get('/staff/incidents.csv?separator=x'),
  ).rejects.toThrow('The separator is a comma or a semicolon');
});

test('the GeoJSON has longitude first, and is valid when empty', async () => {
  const collection = await server.staff.get(
    '/staff/incidents.geojson?status=in_review',
  );
  expect(collection.features).toMatchObject([
    {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [-1.45, 42.8] },
      properties: {
        reference: incident.reference,
        description: DESCRIPTION,
        ground_name: 'Coto Añorbe',
      },
    },
  ]);
  expect(JSON.stringify(collection)).not.toMatch(
    new RegExp(`SECRET|${member.profile.id}`),
  );
  expect(
    await server.staff.get('/staff/incidents.geojson?status=dismissed'),
  ).toEqual({ type: 'FeatureCollection', features: [] });
});

async function dossier(query = '') {
  const bytes = await server.staff.bytes(
    `/staff/incidents/${incident.id}/report.pdf${query}`,
  );
  return { bytes, text: await textOfPdf(bytes) };
}

test('the PDF has the facts, the timeline and each photo with its hash, and no reporter', async () => {
  const { bytes, text } = await dossier();
  for (const part of [
    incident.reference,
    DESCRIPTION,
    '42.80000, -1.45000',
    '1 Jul 2020, 06:30',
    'Coto Añorbe',
    'A warden is on the way',
    '2, and 1 not yet received',
    'Withheld',
  ]) {
    expect(text).toContain(part);
  }
  expect(incident.photo_paths).toHaveLength(2);
  for (const path of incident.photo_paths) {
    const photo = await server.staff.bytes(path);
    expect(bytes.includes(photo)).toBe(true);
    expect(text).toContain(createHash('sha256').update(photo).digest('hex'));
  }
  expect(text).not.toMatch(/SECRET|test\.example|Łukasz/);
});

test('the PDF names the reporter when asked, in Latin, Greek and Cyrillic script', async () => {
  const { text } = await dossier('?reporter=true');
  for (const part of [
    NAME,
    member.profile.email,
    member.profile.licence_number,
  ])
    expect(text).toContain(part);
});

test("a PDF is printed outside the server's own process", async () => {
  const printedHere = vi.spyOn(PDFDocument.prototype, 'end');
  expect((await dossier()).text).toContain(incident.reference);
  expect(printedHere).not.toHaveBeenCalled();
  printedHere.mockRestore();
});

test('a PDF says which photo is missing, and has the others', async () => {
  const [lost] = await server.system.rows(sql`
    select file_key::text as key, sha256 from incident_photos
    where record_id = ${incident.id} order by created_at, id`);
  await server.services.files.remove(lost.key);
  const { bytes, text } = await dossier();
  expect(text).toMatch(/photo is missing[^]*Photo 1 of 2[^]*Photo 2 of 2/);
  expect(text).toContain(lost.sha256);
  expect(String(bytes).match(/DCTDecode/g)).toHaveLength(1);
});

test('a PDF that withholds the reporter does so in the description and the notes too', async () => {
  const signer = await server.create('member');
  const { full_name, licence_number, email } = signer.profile;
  incident = await report(signer, {
    description: `A "snare", {wire} \\ here. ${full_name}, licence ${licence_number}`,
  });
  const path = `/staff/incidents/${incident.id}`;
  await server.staff.put(path, { status: 'in_review' });
  await server.staff.put(path, { staff_note: `We wrote to ${email}` });
  const { text } = await dossier();
  expect(text).toContain(
    'A "snare", {wire} \\ here. [removed], licence [removed]',
  );
  expect(text).toContain('In review');
  expect(text).toContain('We wrote to [removed]');
  expect((await dossier('?reporter=true')).text).toContain(
    `We wrote to ${email}`,
  );
});
