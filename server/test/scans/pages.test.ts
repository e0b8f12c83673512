import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import {
  pdfOf,
  scanned,
  scannedTable,
  scanOf,
  SHEET,
  stamped,
  typed,
  type Sheet,
} from '../../../testing/scanFixtures';
import { openPdf } from '../../src/features/documents/openPdf';
import { layOutPage } from '../../src/features/documents/paragraphs';
import { readPdf } from '../../src/features/documents/readPdf';
import { findScans } from '../../src/features/documents/scans/findScans';
import { pictureOf } from '../../src/features/documents/scans/pagePicture';
import { Recogniser } from '../../src/features/documents/scans/Recogniser';

const ORDER =
  'La caza del jabalí y de la tórtola\nqueda cerrada durante el otoño.\nThe season closes on 31 July.';
const STAMP = 'Copia auténtica. Verificable en la sede electrónica.';

async function pictureOfSheet(sheet: Sheet) {
  const bytes = new Uint8Array(await pdfOf(sheet));
  return pictureOf(await (await openPdf(bytes, { pictures: true })).getPage(1));
}

describe('which pages are scans', () => {
  const over =
    (sheet: Sheet, draw: Sheet): Sheet =>
    (pdf) => (sheet(pdf), draw(pdf));
  const scan = scanned(ORDER);

  test.each<[string, boolean, Sheet]>([
    ['a picture of a page', true, scan],
    ['a scan with a stamp in its margin', true, stamped(scan, STAMP)],
    [
      "a scan with a signature's box in its middle",
      true,
      over(scan, (pdf) => pdf.fontSize(5).text(STAMP.repeat(4), 0, 120)),
    ],
    [
      'a scan shrunk to make room for a long stamp',
      true,
      over(typed(''), (pdf) =>
        pdf
          .image(scanOf(ORDER), 25, 0, { width: 190 })
          .fontSize(5)
          .text(STAMP.repeat(4), 0, 195),
      ),
    ],
    [
      'a clipping under a header',
      true,
      over(stamped(typed(''), STAMP), (pdf) =>
        pdf.image(scanOf(ORDER), 50, 50, { width: 130 }),
      ),
    ],
    [
      'a scan in strips',
      true,
      over(typed(''), (pdf) => {
        for (let y = 0; y < SHEET; y += 20)
          pdf.image(scanOf(''), 0, y, { width: SHEET, height: 20 });
      }),
    ],
    [
      'letters drawn as shapes',
      true,
      over(typed(''), (pdf) => {
        for (let x = 0; x < 200; x += 2) pdf.circle(x, 100, 1).fill();
      }),
    ],
    ['a blank page', false, typed('')],
    ['a short text', false, typed('Annex')],
    [
      'a short text under a logo',
      false,
      over(typed('Annex'), (pdf) => pdf.image(scanOf(''), 0, 0, { width: 30 })),
    ],
    [
      'a paragraph with a large picture',
      false,
      over(typed(ORDER), (pdf) =>
        pdf.image(scanOf(''), 30, 70, { width: 170 }),
      ),
    ],
    [
      'a text on a background picture',
      false,
      over(scanned(''), (pdf) => pdf.fontSize(6).text(ORDER.repeat(6), 40, 40)),
    ],
    [
      'a scan that its scanner has recognised',
      false,
      over(scan, (pdf) => pdf.addContent('3 Tr').text('La caza', 40, 60)),
    ],
  ])('%s: %s', async (_, isScan, sheet) => {
    const bytes = await pdfOf(typed('Cover'), sheet);
    const { pages } = await readPdf(new Uint8Array(bytes));
    expect(await findScans(new Uint8Array(bytes), pages)).toEqual(
      isScan ? [2] : [],
    );
  });
});

describe("a scanner's compression is drawn", () => {
  /** 16 pixels square, its left half black. */
  const JPEG_2000 =
    'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAEAAAABAAAQcHAAAAAAAPY29scgEAAAAAABEAAACvanAyY/9P/1EAKQAAAAAAEAAAABAAAAAAAAAAAAAAABAAAAAQAAAAAAAAAAAAAQcBAf9SAAwAAAABAAIEBAAB/1wACkBASEhQSEhQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS40/5AACgAAAAAANwAB/5PfgJART4Uh26pe/rfsVlGzjIltdX/PwCQXLKiJOiYWV63H2ggAIW4H+v/Z';
  /** The same in Group 4: no white and 8 black, to the edge; then 15 rows as the one above. */
  const group4 = Buffer.from(
    `00100110101000101${'1'.repeat(1 + 15 * 3)}000000000001000000000001`
      .padEnd(88, '0')
      .match(/.{8}/g)!
      .map((byte) => parseInt(byte, 2)),
  );
  const segment = (number: number, type: number, hex: string) =>
    `0000000${number}${type.toString(16)}0001${(hex.length / 2).toString(16).padStart(8, '0')}${hex}`;
  const square = '00000010000000100000000000000000';
  /** A page, and a region that is coded as in Group 4. */
  const jbig2 =
    segment(0, 48, `${square}000000`) +
    segment(1, 38, `${square}0001${group4.toString('hex')}`);

  test.each([
    ['CCITTFaxDecode', 1, group4, { K: -1, Columns: 16, Rows: 16 }],
    ['JBIG2Decode', 1, Buffer.from(jbig2, 'hex'), {}],
    ['JPXDecode', 8, Buffer.from(JPEG_2000, 'base64'), {}],
  ])('%s', async (Filter, BitsPerComponent, data, DecodeParms) => {
    const picture = await pictureOfSheet((pdf) => {
      const image = pdf.addPage().ref({
        Subtype: 'Image',
        Width: 16,
        Height: 16,
        ColorSpace: 'DeviceGray',
        BitsPerComponent,
        Filter,
        DecodeParms,
      });
      image.end(data);
      Object.assign(pdf.page.xobjects, { Scan: image });
      pdf.scale(SHEET).addContent('/Scan Do');
    });
    const halves = await sharp(await picture.turned(0))
      .resize(4, 1, { fit: 'fill', kernel: 'nearest' })
      .greyscale()
      .raw()
      .toBuffer();
    expect([halves[0], halves[3]]).toEqual([0, 255]);
  });
});

describe('recognising', async () => {
  const recogniser = await Recogniser.start();
  afterAll(() => recogniser.stop());
  const read = async (sheet: Sheet) =>
    layOutPage(await recogniser.read(await pictureOfSheet(sheet))).replace(
      /\s+/g,
      ' ',
    );
  const WORDS = ORDER.replaceAll('\n', ' ');

  test.each([0, 3, -4, 90, 180, 270])(
    'Spanish and English, turned by %i degrees',
    async (degrees) => expect(await read(scanned(ORDER, degrees))).toBe(WORDS),
  );

  test("a ruled table's rows are told by its rules", async () => {
    const table = scannedTable([
      ['Especie', 'Periodo'],
      ['Becada', 'Octubre\nNoviembre'],
      ['Conejo\nLiebre', 'Agosto'],
    ]);
    expect(await read(table)).toBe(
      'Especie: Becada Periodo: Octubre Noviembre Especie: Conejo Liebre Periodo: Agosto ',
    );
  });

  test('leaves out a stamp, which is text already', async () => {
    expect(await read(stamped(scanned(ORDER), STAMP))).toBe(WORDS);
  });

  test('a blank sheet has no words', async () => {
    expect(await read(scanned(''))).toBe('');
  });
});
