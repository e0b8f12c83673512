import { foldText, searchableList } from '@hunting/core/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['Monarquía  PARLAMENTARIA', 'monarquia parlamentaria'],
  ['Monarqui\u0301a', 'monarquia'],
  ['ﬁnca, ﬂuvial; oﬃce', 'finca fluvial office'],
  ['Straße Œuvre Łoś Ærø', 'strasse oeuvre los aero'],
  ['ci\u00adnegético', 'cinegetico'],
  ["l’Isle-d'Abeau\n(2.º)", 'l isle d abeau 2 o'],
  ['ΚΥΝΗΓΌΣ Охота', 'κυνηγοσ охота'],
  ['¿…?', ''],
])('%s folds to "%s"', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('folding twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldText(foldText(text))).toBe(foldText(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a list search wants every word, in any order, and keeps all for none', () => {
  const names = ['Peña Álava', 'Alava Norte', 'Soria'];
  const search = searchableList(names, (name) => name);
  expect(search('ALAVA pen')).toEqual(['Peña Álava']);
  expect(search('álav')).toEqual(['Peña Álava', 'Alava Norte']);
  expect(search(' ')).toEqual(names);
});
