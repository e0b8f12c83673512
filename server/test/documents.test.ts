import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TextLibrary } from '@hunting/core/documents';
import { limits } from '@hunting/core/limits';
import { describe, expect, test } from 'vitest';
import { multipart } from '../../testing/client';
import {
  makePdf,
  publishPdf,
  publishVersion,
  uniqueWord,
} from '../../testing/pdfFixtures';
import { hasSamples, samplesFolder } from '../../testing/samples';
import { drawSamplePdf } from '../src/demo/library/samplePdf';
import * as texts from '../src/demo/library/sampleTexts';
import { readPdf } from '../src/features/documents/readPdf';
import { removeReleasedFiles } from '../src/files/cleanUp';
import { foldText } from '@hunting/core/text';
import {
  postgresUrl,
  serverForFile,
  startTestServer,
} from './support/testServer';

const server = serverForFile();
const DETAILS = {
  title: 'Order',
  category: 'season_order',
  published_on: '2026-07-01',
};

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const search = (typed) =>
  server.guest.list(`/documents/search?q=${encodeURIComponent(typed)}`);
const listed = async (id) =>
  (await server.guest.list('/documents')).find((one) => one.id === id);
const send = (bytes, fields = {}) =>
  server.staff.send(
    'POST',
    '/documents',
    multipart({ ...DETAILS, ...fields }, { bytes }),
  );

async function storedFiles() {
  await removeReleasedFiles(server.services);
  const keys = [];
  for await (const { key } of server.services.files.list()) keys.push(key);
  return keys.sort();
}

test('a published PDF is listed, served unchanged and found by a guest', async () => {
  const word = uniqueWord();
  const pdf = await makePdf([
    'Scope',
    `El ${word} del plan cine-\ngético de caza`,
  ]);
  const document = await publishPdf(server.staff, pdf, {
    ...DETAILS,
    in_force_to: '2027-06-30',
  });
  expect(await listed(document.id)).toMatchObject({
    ...DETAILS,
    in_force_from: null,
    in_force_to: '2027-06-30',
    size_bytes: pdf.length,
    sha256: sha256(pdf),
    page_count: 2,
    searchable: true,
    version: 1,
  });
  expect(await server.guest.bytes(`/documents/${document.id}/file`)).toEqual(
    pdf,
  );
  expect(sha256(await server.guest.bytes(document.text_path))).toBe(
    document.text_sha256,
  );
  expect(await search(`${word} del plan CINEGETICO`)).toMatchObject([
    {
      document_id: document.id,
      page: 2,
      exact: true,
      snippet: `El ${word} del plan cinegético de caza`,
    },
  ]);
});

test('a file comes by range, with an ETag and a safe name', async () => {
  const pdf = await makePdf(['Text']);
  const { file_path } = await publishPdf(server.staff, pdf, {
    title: '../Veda "26"\r\nX-Evil: ñ',
  });
  const get = (headers) =>
    server.guest.send('GET', file_path, undefined, {
      headers,
      responseType: 'arraybuffer',
    });
  const rest = await get({ range: 'bytes=100-' });
  expect(rest).toMatchObject({ status: 206, data: pdf.subarray(100) });
  expect(rest.headers).toMatchObject({
    etag: `"${sha256(pdf)}"`,
    'content-type': 'application/pdf',
  });
  expect(rest.headers['content-disposition']).toMatch(
    /^attachment; filename="[^"/\r\n]+\.pdf"/,
  );
  expect((await get({ 'if-none-match': rest.headers.etag })).status).toBe(304);
  expect((await get({ range: `bytes=${pdf.length}-` })).status).toBe(416);
});

test('a new version keeps the id, replaces the text and frees the old files', async () => {
  const [before, after] = [uniqueWord(), uniqueWord()];
  const first = await publishPdf(server.staff, [before]);
  expect(await search(before)).toHaveLength(1);
  const files = await storedFiles();

  const second = await publishVersion(
    server.staff,
    first.id,
    ['Cover', after],
    'Dates moved',
  );
  expect(second).toMatchObject({
    id: first.id,
    title: first.title,
    version: 2,
    change_note: 'Dates moved',
    page_count: 2,
  });
  expect(await search(before)).toEqual([]);
  expect(await search(after)).toMatchObject([
    { document_id: first.id, page: 2 },
  ]);
  expect((await server.guest.send('GET', first.file_path)).status).toBe(410);
  expect(sha256(await server.guest.bytes(`/documents/${first.id}/file`))).toBe(
    second.sha256,
  );
  expect(await storedFiles()).toHaveLength(files.length);
});

test('an upload sent again after a lost reply makes one document and one version', async () => {
  const [pdf, corrected] = [await makePdf(['One']), await makePdf(['Two'])];
  const headers = { 'idempotency-key': randomUUID() };
  const create = (fields) =>
    server.staff.call(
      'POST',
      '/documents',
      multipart({ ...DETAILS, ...fields }, { bytes: pdf }),
      { headers },
    );
  const { id } = await create({ in_force_to: '2030-01-01' });
  const files = await storedFiles();
  expect(await create({ title: 'Retyped' })).toMatchObject({
    id,
    title: 'Retyped',
    in_force_to: null,
    version: 1,
  });

  const revise = (change_note) =>
    server.staff.send(
      'POST',
      `/documents/${id}/versions`,
      multipart({ change_note }, { bytes: corrected }),
    );
  expect((await revise('Dates moved')).data.version).toBe(2);
  expect((await revise('Dates moved')).data.version).toBe(2);
  expect(await revise('Quota raised')).toMatchObject({
    status: 409,
    data: { code: 'same_file', field: 'file' },
  });
  expect(await storedFiles()).toHaveLength(files.length);
});

test.skipIf(!postgresUrl)(
  "a second server's search follows the first's changes",
  async () => {
    const [before, after] = [uniqueWord(), uniqueWord()];
    const { id } = await publishPdf(server.staff, [before]);
    const { DATABASE_URL, DATA_DIR } = server.environment;
    const second = await startTestServer({ DATABASE_URL, DATA_DIR });
    const found = async () =>
      Promise.all(
        [before, after].map(
          async (word) =>
            (await second.guest.list(`/documents/search?q=${word}`)).length,
        ),
      );
    try {
      expect(await found()).toEqual([1, 0]);
      await publishVersion(server.staff, id, [after]);
      expect(await found()).toEqual([0, 1]);
      await server.staff.delete(`/documents/${id}`);
      expect(await found()).toEqual([0, 0]);
    } finally {
      await second.stop();
    }
  },
);

test('replacing, withdrawing and deleting', async () => {
  const word = uniqueWord();
  const publish = (fields) => publishPdf(server.staff, [word], fields);
  const order = async () => (await search(word)).map((hit) => hit.document_id);
  const change = (id, body) =>
    server.staff.send('PUT', `/documents/${id}`, body);
  const old = await publish({ published_on: '2020-03-01' });
  const middle = await publish({
    published_on: '2020-02-01',
    replaces_id: old.id,
    in_force_from: '2020-02-15',
  });
  const last = await publish({
    published_on: '2020-01-01',
    replaces_id: middle.id,
  });
  expect(await listed(old.id)).toMatchObject({
    replaced_by_id: middle.id,
    replaced_from: '2020-02-15',
  });
  expect(await order()).toEqual([last.id, old.id, middle.id]);

  for (const replaces_id of [last.id, old.id, randomUUID()])
    expect(await change(old.id, { replaces_id })).toMatchObject({
      status: 400,
      data: { field: 'replaces_id' },
    });
  expect(await change(middle.id, { in_force_to: '2020-02-14' })).toMatchObject({
    status: 400,
    data: { field: 'in_force_to' },
  });

  expect((await change(last.id, { withdrawn: true })).data).toMatchObject({
    withdrawn: true,
    replaces_id: middle.id,
  });
  expect(await listed(middle.id)).toMatchObject({
    replaced_by_id: null,
    replaced_from: null,
  });
  expect(await order()).toEqual([middle.id, old.id, last.id]);

  await change(last.id, { withdrawn: false });
  await change(middle.id, { withdrawn: true });
  expect(await listed(old.id)).toMatchObject({
    replaced_by_id: last.id,
    replaced_from: null,
  });

  const files = await storedFiles();
  await server.staff.delete(`/documents/${middle.id}`);
  expect(await listed(old.id)).toMatchObject({ replaced_by_id: last.id });
  expect(await order()).toEqual([last.id, old.id]);
  expect(await storedFiles()).toHaveLength(files.length - 2);
});

test('a scan is accepted and marked as not searchable', async () => {
  expect(await publishPdf(server.staff, ['', '2'])).toMatchObject({
    searchable: false,
    page_count: 2,
  });
});

test.each([
  [
    'an error page',
    async () => Buffer.from('<html>Not found</html>'),
    415,
    /not a PDF/,
  ],
  [
    'half a file',
    async () => (await makePdf(['Text'])).subarray(0, 700),
    422,
    /damaged/,
  ],
  [
    'a file with nothing between its markers',
    async () => Buffer.from('%PDF-1.7\nnoise\n%%EOF'),
    422,
    /damaged/,
  ],
  [
    'a locked file',
    () => makePdf(['Text'], { userPassword: 'secret' }),
    422,
    /needs a password/,
  ],
  [
    'too many pages',
    () => makePdf(Array(limits.pdfPages + 1).fill('')),
    413,
    /at most 2,000 pages/,
  ],
  [
    'too many bytes',
    async () => Buffer.alloc(limits.pdfBytes + 1),
    413,
    /at most 50 MB/,
  ],
])(
  '%s is refused with the reason, and leaves nothing',
  async (_, make, status, message) => {
    const before = [await storedFiles(), await server.guest.list('/documents')];
    expect(await send(await make())).toMatchObject({
      status,
      data: { field: 'file', message: expect.stringMatching(message) },
    });
    expect([
      await storedFiles(),
      await server.guest.list('/documents'),
    ]).toEqual(before);
  },
);

test('a good PDF with a bad detail leaves no file', async () => {
  const before = await storedFiles();
  expect(
    (await send(await makePdf(['Text']), { replaces_id: randomUUID() })).status,
  ).toBe(400);
  expect(await storedFiles()).toEqual(before);
});

test.each(
  Object.entries({
    ...texts,
    seasonOrder: texts.seasonOrder('2026-09-01', 'one a day'),
  }),
)(
  "the demo's %s has, page by page, the text that is stored for it",
  async (_, chapters) => {
    const { pdf, text } = await drawSamplePdf('Sample', chapters);
    const read = await readPdf(new Uint8Array(pdf));
    expect(read.pages.map(foldText)).toEqual(text.pages.map(foldText));
    expect(read.outline).toEqual(text.outline);
    expect(
      read.pages.filter((page) => !page.includes('This is not law')),
    ).toEqual([]);
  },
);

describe.skipIf(!hasSamples)('real PDFs', () => {
  const read = (name) => readFileSync(join(samplesFolder, 'pdfs', name));
  const { _about, ...files } = hasSamples
    ? JSON.parse(read('expected.json').toString())
    : { _about: '' };

  test.each(Object.entries(files))('%s', async (name, expected) => {
    const { status, data: document } = await send(read(name));
    if (expected.needs_password)
      return expect([status, document.code]).toEqual([
        422,
        'pdf_needs_password',
      ]);
    expect(document).toMatchObject({
      size_bytes: expected.bytes,
      page_count: expected.pages,
      searchable: expected.has_text,
    });
    const phone = new TextLibrary(async () =>
      String(await server.guest.bytes(document.text_path)),
    );
    for (const { text, all_pages } of expected.phrases) {
      for (const typed of [
        text,
        text.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase(),
      ]) {
        const online = (await search(typed)).filter(
          (hit) => hit.document_id === document.id,
        );
        expect(
          online.filter((hit) => hit.exact).map((hit) => hit.page),
        ).toEqual(all_pages);
        expect(online[0].snippet.toLowerCase()).toContain(text.toLowerCase());
        expect((await phone.search([document], typed)).items).toEqual(
          online.slice(0, 20),
        );
      }
    }
  });
});
