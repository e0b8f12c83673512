import { describe, expect, test } from 'vitest';
import { makePdf } from '../../testing/pdfFixtures';
import { Reflow } from '../src/features/documents/paragraphs';
import { readPdf } from '../src/features/documents/readPdf';

const read = async (...pdf: Parameters<typeof makePdf>) =>
  readPdf(new Uint8Array(await makePdf(...pdf)));

test('gives each page its text and the outline its pages', async () => {
  expect(
    await read(['Jabalí', '', 'Corzo'], { outline: { 1: 'Boar', 3: 'Deer' } }),
  ).toEqual({
    pages: ['Jabalí', '', 'Corzo'],
    outline: [
      { title: 'Boar', page: 1, depth: 0 },
      { title: 'Deer', page: 3, depth: 0 },
    ],
  });
});

test('wrapped lines become one paragraph, and a gap starts another', async () => {
  const long =
    'The season opens in October and closes in February'.repeat(6) + '.';
  const { pages } = await read([`Article 1\n\n${long}\n\n${long}`]);
  expect(pages[0].split('\n')).toEqual(['Article 1', long, long]);
});

test('a PDF that only forbids editing is read', async () => {
  expect(
    (await read(['Open to all'], { ownerPassword: 'secret' })).pages,
  ).toEqual(['Open to all']);
});

describe('a word that runs over two lines', () => {
  function reflowed(...lines: string[]) {
    const reflow = new Reflow();
    reflow.addPage(
      lines.map((text, row) => ({
        text,
        x: 0,
        y: -12 * row,
        width: 400,
        size: 10,
      })),
    );
    return reflow.finish()[0].replaceAll('\u00ad', '|');
  }

  test.each([
    [['el plan cine-', 'gético anual'], 'el plan cine|gético anual'],
    [
      ['a trail-camera or a trail-', 'camera'],
      'a trail-camera or a trail-|camera',
    ],
    [['season 2026-', '2027 opens'], 'season 2026-|2027 opens'],
    [['in Vitoria-', 'Gasteiz'], 'in Vitoria-|Gasteiz'],
    [
      ['uso cinegético del plan cine', 'gético'],
      'uso cinegético del plan cine|gético',
    ],
    [
      ['go into or in and to it in', 'to go'],
      'go into or in and to it in to go',
    ],
    [['a dash -', 'is no hyphen'], 'a dash - is no hyphen'],
  ])('%j', (lines, text) => {
    expect(reflowed(...lines)).toBe(text);
  });
});
