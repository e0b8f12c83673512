import {
  blockHas,
  inLibraryOrder,
  isNew,
  markParagraph,
  parseQuery,
  standingOf,
  TextLibrary,
  writeRow,
  writeTextFile,
} from '@hunting/core/documents';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mayHaveRuns, runsIn, writeRunFilter } from '../src/documents/wordRuns';

function shelf(...books) {
  const documents = books.map((_, index) => ({
    id: String(index),
    text_sha256: String(index),
    text_size_bytes: 1,
  }));
  const library = new TextLibrary(async ({ id }) =>
    writeTextFile({ outline: [], pages: books[id] }),
  );
  return (typed, cursor?) => library.search(documents, typed, cursor);
}
const places = ({ items }) =>
  items.map((hit) => `${hit.document_id}:${hit.page}`);
const marked = (hit) =>
  hit.marks.map(({ start, end }) => hit.snippet.slice(start, end));

describe('search', () => {
  test.each([
    ['La ﬁnca del JABALÍ.', 'finca del jabali', 'ﬁnca del JABALÍ'],
    ['un plan cine\u00adgético anual', 'plan cinegetico', 'plan cinegético'],
    ['a trail-\u00adcamera here', 'trail camera here', 'trail-camera here'],
    ['a trail\u00adcamera here', 'a trail-camera', 'a trailcamera'],
    ['el plan cinegético', 'plan cine-\ngético', 'plan cinegético'],
    [
      'Monarqui\u0301a parlamentaria',
      'monarquía parla',
      'Monarqui\u0301a parlamentaria',
    ],
    ['the open\nseason ends', 'open season', 'open season'],
  ])('finds %j from %j', async (page, typed, mark) => {
    const { items } = await shelf(['nothing', page])(typed);
    expect(items).toMatchObject([{ page: 2, exact: true }]);
    expect(marked(items[0])).toEqual([mark]);
  });

  test('an exact phrase ranks first, even from a later document', async () => {
    const search = shelf(
      ['limit of the bag', 'bag only'],
      ['x', 'the bag limit'],
    );
    const found = await search('bag limit');
    expect(places(found)).toEqual(['1:2', '0:1']);
    expect(marked(found.items[1])).toEqual(['limit', 'bag']);
  });

  test('a long word finds longer ones; short words and numbers do not', async () => {
    const search = shelf(['pescador lado 20270', 'pesca la 2027']);
    expect(places(await search('pesca'))).toEqual(['0:2', '0:1']);
    expect(places(await search('la'))).toEqual(['0:2']);
    expect(places(await search('2027'))).toEqual(['0:2']);
    expect(places(await search('(*'))).toEqual([]);
  });

  test('two-letter words neither choose the paragraph nor get marked', async () => {
    const page =
      'Los derechos y deberes de todos.\nUno.\nDos.\nLa pesca, la caza.';
    const { items } = await shelf([page])('derecho de caza y pesca');
    expect(marked(items[0])).toEqual(['pesca', 'caza']);
  });

  test('a snippet sets a heading apart from what follows it', async () => {
    const { items } = await shelf(['Wild boar\nTwo a day.\nDeer'])('boar');
    expect(items[0].snippet).toBe('Wild boar · Two a day. Deer');
  });

  test('a snippet is a short cut around the words', async () => {
    const filler = 'lorem ipsum '.repeat(100);
    const [hit] = (await shelf([`${filler}wild boar ${filler}`])('wild boar'))
      .items;
    expect(hit.snippet).toMatch(
      /^… (lorem|ipsum) .*wild boar.* (lorem|ipsum) …$/,
    );
    expect(hit.snippet.length).toBeLessThan(210);
    expect(marked(hit)).toEqual(['wild boar']);
  });

  test('following the cursor gives every matching page once, each with a mark', async () => {
    const word = fc.constantFrom('a', 'de', 'caza', 'cazador', 'coto', 'veda');
    const words = (maxLength) => fc.array(word, { minLength: 1, maxLength });
    const book = fc.array(words(5), { maxLength: 120, size: 'max' });
    await fc.assert(
      fc.asyncProperty(
        fc.array(book, { maxLength: 3 }),
        words(3),
        async (books, typed) => {
          const search = shelf(
            ...books.map((pages) => pages.map((page) => page.join(' '))),
          );
          const hits = [];
          let next;
          do {
            const found = await search(typed.join(' '), next);
            hits.push(...found.items);
            next = found.next;
          } while (next);
          const has = (page, wanted) =>
            page.some((w) =>
              wanted.length < 4 ? w === wanted : w.startsWith(wanted),
            );
          const expected = books.flatMap((pages, id) =>
            pages.flatMap((page, index) =>
              typed.every((wanted) => has(page, wanted))
                ? `${id}:${index + 1}`
                : [],
            ),
          );
          expect(places({ items: hits }).sort()).toEqual(expected.sort());
          expect(hits.filter((hit) => hit.marks.length === 0)).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 40 },
    );
  });

  test('bisecting a vocabulary agrees with scanning it', () => {
    const word = fc.stringMatching(/^[abñ1]{1,4}$/);
    fc.assert(
      fc.property(
        fc.uniqueArray(word),
        word,
        fc.boolean(),
        (words, wanted, whole) => {
          const vocabulary = ` ${words.sort().join(' ')} `;
          const needle = ` ${wanted}${whole ? ' ' : ''}`;
          expect(blockHas({ vocabulary }, needle)).toBe(
            vocabulary.includes(needle),
          );
        },
      ),
      { seed: 5, numRuns: 2000 },
    );
  });

  test('the text view shows no trace of a hyphen that only broke a line', () => {
    expect(
      markParagraph('re\u00adcoger la ca\u00adza', parseQuery('caza')),
    ).toEqual({
      text: 'recoger la caza',
      marks: [{ start: 11, end: 15 }],
    });
  });
});

describe('the filter of word runs', () => {
  const passes = (filter, typed) =>
    mayHaveRuns(filter, runsIn(parseQuery(typed).phrase));

  test('passes any phrase of the page, also with its last word half typed', () => {
    const word = fc.stringMatching(/^[a-d]{1,7}$/);
    fc.assert(
      fc.property(
        fc.array(word, { minLength: 2, maxLength: 60 }),
        fc.nat(),
        fc.integer({ min: 4, max: 7 }),
        (words, at, letters) => {
          const phrase = words.slice(at % (words.length - 1)).slice(0, 5);
          phrase.push(phrase.pop().slice(0, letters));
          expect(
            passes(writeRunFilter([` ${words.join(' ')} `]), phrase.join(' ')),
          ).toBe(true);
        },
      ),
      { seed: 5, numRuns: 500 },
    );
  });

  test('rules out most pairs whose words are there in another order', () => {
    const words = Array.from({ length: 1000 }, (_, index) => `w${index}`);
    const filter = writeRunFilter([` ${words.join(' ')} `]);
    const passed = words
      .slice(1)
      .filter((word, index) => passes(filter, `${word} ${words[index]}`));
    expect(passed.length).toBeLessThan(100);
  });
});

describe('standing', () => {
  const today = '2027-03-10';
  const plain = { id: 'a', published_on: '2027-01-01', version: 1 };

  test.each([
    [{}, 'in_force'],
    [{ in_force_from: today, in_force_to: today }, 'in_force'],
    [{ in_force_to: '2027-03-09' }, 'expired'],
    [{ in_force_from: '2027-03-11' }, 'upcoming'],
    [{ replaced_by_id: 'b' }, 'replaced'],
    [{ replaced_by_id: 'b', replaced_from: today }, 'replaced'],
    [{ replaced_by_id: 'b', replaced_from: '2027-03-11' }, 'in_force'],
    [{ withdrawn: true, replaced_by_id: 'b' }, 'withdrawn'],
  ])('%j is %s', (fields, standing) => {
    expect(standingOf({ ...plain, ...fields }, today)).toBe(standing);
  });

  test('new means published or revised in the last two weeks, and still applying', () => {
    const recent = { ...plain, published_on: '2027-03-01' };
    expect(isNew(recent, today)).toBe(true);
    expect(isNew({ ...recent, withdrawn: true }, today)).toBe(false);
    expect(isNew({ ...plain, uploaded_on: today }, today)).toBe(false);
    expect(isNew({ ...plain, uploaded_on: today, version: 2 }, today)).toBe(
      true,
    );
  });

  test('what no longer applies goes last, however recent', () => {
    const documents = [
      { id: 'gone', published_on: '2027-03-01', withdrawn: true },
      { id: 'old', published_on: '1990-01-01' },
      { id: 'new', published_on: '2026-01-01' },
    ];
    expect(inLibraryOrder(documents, today).map(({ id }) => id)).toEqual([
      'new',
      'old',
      'gone',
    ]);
  });
});

describe('a table', () => {
  const row = (species, limit) =>
    writeRow([
      { heading: 'Especie', text: species },
      { heading: 'Cupo', text: limit },
    ]);
  const page = [
    'Caza menor',
    row('Conejo', 'Sin cupo'),
    row('Becada', '3'),
    row('Zorro', 'Sin cupo'),
    'Fin',
  ].join('\n');

  test('a hit is one row with its headings, and no phrase runs over two', async () => {
    const [hit] = (await shelf([page])('cupo becada')).items;
    expect(hit).toMatchObject({
      snippet: 'Especie: Becada · Cupo: 3',
      exact: false,
    });
    expect(marked(hit)).toEqual(['Becada', 'Cupo']);
  });

  test('a phrase runs along a row', async () => {
    expect((await shelf([page])('zorro sin cupo')).items).toMatchObject([
      { snippet: 'Especie: Zorro · Cupo: Sin cupo', exact: true },
    ]);
  });

  test('the text above it does not run into its first row', async () => {
    expect((await shelf([page])('caza menor')).items[0].snippet).toBe(
      'Caza menor',
    );
  });

  test('a long cell is cut around the words, and the other cells stay', async () => {
    const long = `${'uno '.repeat(100)}becada${' dos'.repeat(100)}`;
    const [hit] = (await shelf([row(long, '3')])('becada')).items;
    expect(hit.snippet).toMatch(
      /^Especie: … (uno )+becada( dos)+ … · Cupo: 3$/,
    );
    expect(marked(hit)).toEqual(['becada']);
  });
});

test('a hit says whether its page was recognised', async () => {
  const pages = Array.from({ length: 52 }, (_, at) => (at < 49 ? '' : 'veda'));
  const library = new TextLibrary(async () =>
    writeTextFile({ outline: [], pages, recognised: [50, 52] }),
  );
  const { items } = await library.search(
    [{ id: 'a', text_sha256: 'a', text_size_bytes: 1 }],
    'veda',
  );
  expect(items.map(({ page, recognised }) => [page, recognised])).toEqual([
    [50, true],
    [51, false],
    [52, true],
  ]);
});
