import { buffer } from 'node:stream/consumers';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { publishPdf, uniqueWord } from '../../../testing/pdfFixtures';
import { csvFile, csvStream } from '../../src/csv';
import { sql } from '../../src/database';
import { shelfOf } from '../../src/features/documents/search';
import { shortSteps } from '../../src/shortSteps';
import { serverForFile } from '../support/testServer';

const server = serverForFile();
afterEach(() => void vi.restoreAllMocks());

function makeEveryStepLong() {
  let now = performance.now();
  vi.spyOn(performance, 'now').mockImplementation(() => (now += 2));
}

async function compute(steps, onStep = () => {}) {
  const breathe = shortSteps();
  for (let step = 0; step < steps; step += 1) {
    await breathe();
    onStep();
  }
}

test('many computations together take one step in each turn of the event loop', async () => {
  makeEveryStepLong();
  let taken = 0;
  for (let n = 0; n < 20; n += 1) void compute(5, () => (taken += 1));
  let most = 0;
  while (taken < 100) {
    const before = taken;
    await nextLoopTurn();
    most = Math.max(most, taken - before);
  }
  expect(most).toBe(1);
});

test('a short computation passes long ones', async () => {
  makeEveryStepLong();
  let taken = 0;
  const long = Array.from({ length: 20 }, () =>
    compute(50, () => (taken += 1)),
  );
  while (taken < 400) await nextLoopTurn();
  await compute(10);
  expect(taken).toBeLessThan(420);
  await Promise.all(long);
});

test('a search stops when its client has gone, and the next one is whole', async () => {
  const q = uniqueWord();
  await publishPdf(server.staff, [q]);
  makeEveryStepLong();
  const search = (signal) =>
    shelfOf(server.services).search(server.system, { q }, signal);
  const [gone, present] = await Promise.allSettled([
    search(AbortSignal.abort('gone')),
    search(new AbortController().signal),
  ]);
  expect(gone).toEqual({ status: 'rejected', reason: 'gone' });
  expect(present).toMatchObject({ value: { items: [{ snippet: q }] } });
});

test.each([
  ['missing', (files, key) => files.remove(key)],
  ['damaged', (files, key) => files.put(key, Buffer.from('[]\n{"firstP'))],
])(
  'a text file that is %s leaves out its own document, until it is back',
  async (_, spoil) => {
    const word = uniqueWord();
    const sound = await publishPdf(server.staff, [`Sound ${word}`]);
    const spoilt = await publishPdf(server.staff, [`Spoilt ${word}`]);
    const text = await server.guest.bytes(spoilt.text_path);
    const { files } = server.services;
    const { text_key } = await server.system.one(
      sql`select text_key from documents where id = ${spoilt.id}`,
    );
    await spoil(files, text_key);
    const found = async () =>
      (await server.guest.list(`/documents/search?q=${word}`))
        .map((hit) => hit.document_id)
        .sort();
    expect([await found(), await found()]).toEqual([[sound.id], [sound.id]]);
    expect(
      server.logLines.filter((line) => line.includes(spoilt.id)),
    ).toHaveLength(1);

    await files.put(text_key, text);
    const aMinuteOn = performance.now() + 60_000;
    vi.spyOn(performance, 'now').mockReturnValue(aMinuteOn);
    expect(await found()).toEqual([sound.id, spoilt.id].sort());
  },
);

test.each(['csv', 'geojson'])(
  'others are answered all through an export as %s',
  async (format) => {
    await server.system.rows(sql`
      insert into incidents (id, category, description, lat, lon, seen_at)
      select gen_random_uuid(), 'other', 'Seen', 42, -1, now() from generate_series(1, 2000)
      where not exists (select from incidents)`);
    let exporting = true;
    const exported = server.staff
      .bytes(`/staff/incidents.${format}`)
      .finally(() => (exporting = false));
    let answered = 0;
    for (; exporting; answered += 1)
      await server.dbAs(server.guest).rows(sql`select`);
    expect(String(await exported).match(/INC-\d+/g)).toHaveLength(2000);
    expect(answered).toBeGreaterThan(30);
  },
);

test('a long list becomes the same CSV in many turns of the event loop', async () => {
  const columns = { Number: (n) => n, Half: (n) => n / 2 };
  const rows = Array.from({ length: 1001 }, (_, n) => n);
  const format = { separator: ';' } as const;
  let [turns, written] = [0, undefined];
  void buffer(csvStream(columns, rows, format)).then((all) => (written = all));
  for (; !written; turns += 1) await nextLoopTurn();
  expect(String(written)).toBe(csvFile(columns, rows, format));
  expect(turns).toBeGreaterThan(20);
});
