import { hash } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import {
  makePdf,
  publishPdf,
  publishVersion,
} from '../../../testing/pdfFixtures';
import {
  pdfOf,
  ribbon,
  scanned,
  stamped,
  typed,
} from '../../../testing/scanFixtures';
import { insertValues, sql } from '../../src/database';
import {
  readDocuments,
  readNextDocument,
} from '../../src/features/documents/background/readDocuments';
import { Turn } from '../../src/features/documents/background/Turn';
import { editionOf, filesOf } from '../../src/features/documents/edition';
import { keysInUse, removeReleasedFiles } from '../../src/files/cleanUp';
import { storeFile } from '../../src/staffRecords';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
const boar = scanned('Cierre de la caza del jabalí\nen todos los cotos');
const deer = scanned('Apertura de la caza del corzo\nen los montes');

const step = (stopping?: AbortSignal) =>
  readNextDocument(server.services, stopping);
const readAll = () => readDocuments(server.services);
const readings = async () =>
  (await server.staff.get('/staff/document-readings')).items;
const current = ({ id }) => server.staff.get(`/staff/documents/${id}`);
const search = (typed) => server.guest.list(`/documents/search?q=${typed}`);
const publish = async (...sheets) =>
  publishPdf(server.staff, await pdfOf(...sheets));

/** Stores a PDF that says one thing, with the text that an older reader made of it. */
async function storedEarlier(says: string, olderText: string) {
  const pdf = await makePdf([says]);
  const edition = editionOf(pdf, { outline: [], pages: [olderText] });
  const columns = {
    ...(await storeFile(server.services.files, filesOf(pdf, edition))),
    title: says,
    category: 'season_order',
    published_on: '2020-01-01',
    reader_version: undefined,
  };
  return current(
    await server.system.one<{ id: string }>(
      sql`insert into documents ${insertValues(columns)} returning id`,
    ),
  );
}

afterEach(async () => {
  await removeReleasedFiles(server.services);
  const stored = new Set();
  for await (const { key } of server.services.files.list()) stored.add(key);
  expect(stored).toEqual(await keysInUse(server.system));
  await server.system.rows(sql`delete from documents`);
});

test('a document with no scan leaves nothing to do', async () => {
  await publish(typed('Annex'), typed(''));
  expect(await readings()).toEqual([]);
  expect(await step()).toBe(false);
});

test('the scans among its pages are recognised, once, with progress for staff', async () => {
  const document = await publish(
    typed('Orden de vedas'),
    stamped(boar, 'Copia auténtica'),
    deer,
  );
  const progress = { document_id: document.id, failed_pages: [] };
  expect(await readings()).toEqual([
    { ...progress, state: 'waiting', pages: 0, pages_done: 0 },
  ]);
  expect(await search('vedas')).toMatchObject([{ page: 1 }]);

  const { cursor } = await server.guest.get('/changes');
  const changed = async () =>
    (await server.guest.get(`/changes?since=${cursor}`)).lists.documents
      ?.changed ?? [];

  // As several servers would.
  expect((await Promise.all([step(), step(), step()])).sort()).toEqual([
    false,
    false,
    true,
  ]);
  expect(await readings()).toEqual([
    { ...progress, state: 'recognising', pages: 2, pages_done: 0 },
  ]);
  await step();
  expect((await readings())[0].pages_done).toBeGreaterThan(0);
  expect(await current(document)).toEqual(document);
  expect(await changed()).toEqual([]);

  await readAll();
  expect(await changed()).toEqual([await current(document)]);
  expect(await readings()).toEqual([]);
  expect(await search('jabali+autentica')).toMatchObject([
    { page: 2, recognised: true },
  ]);
  expect(await search('corzo')).toMatchObject([{ page: 3, recognised: true }]);
  expect(await search('vedas')).toMatchObject([{ page: 1, recognised: false }]);
});

test('a stamped scan becomes searchable, across a stop and a crash, keeping what was read', async () => {
  const document = await publish(
    stamped(boar, 'Copia auténtica'),
    stamped(deer, 'Copia auténtica'),
  );
  expect(document.searchable).toBe(false);
  await step();
  await server.system.rows(
    sql`update scanned_pages set text = 'Earlier words' where page = 1`,
  );

  const stopping = new AbortController();
  const stopped = step(stopping.signal);
  stopping.abort();
  await stopped;
  expect(
    await server.system.rows(
      sql`select text, failures from scanned_pages order by page`,
    ),
  ).toEqual([
    { text: 'Earlier words', failures: 0 },
    { text: null, failures: 0 },
  ]);

  await server.system.rows(sql`update document_readings
    set claim = gen_random_uuid(), claimed_until = now() + interval '20 seconds'`);
  expect(await step()).toBe(false);
  await server.system.rows(
    sql`update document_readings set claimed_until = now()`,
  );
  await readAll();
  expect(await search('earlier')).toMatchObject([{ page: 1 }]);
  expect(await search('corzo')).toMatchObject([{ page: 2 }]);
  expect((await current(document)).searchable).toBe(true);
});

test('a page that always fails is given up and named, and the others are read', async () => {
  const document = await publish(ribbon, deer);
  await readAll();
  expect(await readings()).toMatchObject([
    { document_id: document.id, state: 'finished', failed_pages: [1] },
  ]);
  expect(await search('corzo')).toMatchObject([{ page: 2 }]);
  await publishVersion(server.staff, document.id, ['Typed']);
  expect(await readings()).toEqual([]);
});

test("an older reader's text is replaced, and nothing else of the document changes", async () => {
  const old = await storedEarlier('Zorzal común', 'Zorzalcomún');
  const told = () => server.system.rows(sql`select * from notifications`);
  const notifications = await told();
  expect(await search('comun')).toEqual([]);

  await readAll();
  const fresh = await current(old);
  const { text_path, text_sha256, text_size_bytes } = fresh;
  expect(fresh).toEqual({ ...old, text_path, text_sha256, text_size_bytes });
  expect(await told()).toEqual(notifications);
  expect(await search('comun')).toMatchObject([{ page: 1 }]);
  expect(hash('sha256', await server.guest.bytes(fresh.text_path))).toBe(
    fresh.text_sha256,
  );
  expect((await server.guest.send('GET', old.text_path)).status).toBe(410);
  const edit = { title: 'Renamed', edit_version: old.edit_version };
  expect(await server.staff.put(`/documents/${old.id}`, edit)).toMatchObject({
    title: 'Renamed',
    edit_version: old.edit_version + 1,
  });
});

test.each([
  [
    'a new version',
    async ({ id }) => [await publishVersion(server.staff, id, ['Second'])],
  ],
  [
    'a delete',
    async ({ id }) => (await server.staff.delete(`/documents/${id}`), []),
  ],
])('%s in mid-run is not written over', async (_, interrupt) => {
  const document = await storedEarlier('First', 'Older');
  // The store answers slowly, just as the new text is about to be published.
  const { files } = server.services;
  let expected;
  const slowStore = {
    ...files,
    async put(key, content) {
      expected = await interrupt(document);
      await files.put(key, content);
    },
  };
  await readDocuments({ ...server.services, files: slowStore });
  expect(await server.guest.list('/documents')).toEqual(expected);
  expect(await readings()).toEqual([]);
});

test('a PDF that cannot be read keeps its text, and holds up no other', async () => {
  const lost = await storedEarlier('Lost', 'Older');
  await storedEarlier('Whole', '');
  const { pdf_key } = await server.system.one<{ pdf_key: string }>(
    sql`select pdf_key from documents where id = ${lost.id}`,
  );
  await server.services.files.remove(pdf_key);
  const tryAgain = async () => {
    await server.system.rows(
      sql`update document_readings set claimed_until = now()`,
    );
    await readAll();
  };
  for (let tries = 0; tries < 3; tries++) await tryAgain();
  expect(await readings()).toMatchObject([
    { document_id: lost.id, state: 'failed' },
  ]);
  expect(await search('older')).toHaveLength(1);
  expect(await search('whole')).toHaveLength(1);
  await server.staff.delete(`/documents/${lost.id}`);
});

test('documents of one day take turns', async () => {
  const ids = [];
  for (const text of ['One', 'Two'])
    ids.push((await storedEarlier(text, '')).id);
  const served = [];
  for (let turns = 0; turns < 2; turns++) {
    const turn = await Turn.take(server.system, new AbortController().signal);
    served.push(turn!.documentId);
    await turn!.end({ failed: false });
  }
  expect(served.sort()).toEqual(ids.sort());
});
