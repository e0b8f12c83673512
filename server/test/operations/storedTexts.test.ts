import { readFileSync } from 'node:fs';
import {
  blockHas,
  parseQuery,
  readTextFile,
  snippetOf,
  writeRow,
  writeTextFile,
} from '@hunting/core/documents';
import { expect, test } from 'vitest';

/** The text of "Sample order for this season". */
const stored = readFileSync(
  'server/test/fixtures/0.1.0/files/0a/0aa53c29-25ab-4cb7-aff7-68006deab239',
  'utf8',
);
const read = (file) => readTextFile(file, async () => undefined);

test('a text that 0.1.0 stored opens whole, and is searched', async () => {
  const { text, index } = await read(stored);
  expect(text).toMatchObject({ pages: { length: 4 }, recognised: [] });
  expect(blockHas(index[0], ' boar ')).toBe(true);
  const page = text.pages.find((each) => each.includes('boar'));
  const { text: snippet, marks } = snippetOf(page, parseQuery('boar'));
  expect(snippet.slice(marks[0].start, marks[0].end)).toBe('boar');
});

test('the same pages are indexed byte for byte as 0.1.0 did, whose phones search that index', async () => {
  const { outline, pages } = (await read(stored)).text;
  expect(writeTextFile({ outline, pages })).toBe(stored);
});

test('rows and recognised pages stand in the fields that 0.1.0 reads', () => {
  const row = writeRow([
    { heading: 'Especie', text: 'Becada' },
    { heading: 'Cupo', text: '3' },
  ]);
  const file = writeTextFile({
    outline: [],
    pages: [row, 'Corzo'],
    recognised: [2],
  });
  expect(file.split('\n').map((line) => JSON.parse(line))).toMatchObject([
    [],
    {
      firstPage: 1,
      block: ['Especie:\u00a0Becada\tCupo:\u00a03\t', 'Corzo'],
      folded: [' becada 3 | especie | cupo ', ' corzo '],
      vocabulary: ' 3 becada corzo cupo especie | ',
      runs: expect.any(String),
    },
  ]);
});
