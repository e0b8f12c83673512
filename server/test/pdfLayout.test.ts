import { cellsOf, foldPage, isRow } from '@hunting/core/documents';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drawPdf } from '../../testing/pdfFixtures';
import { layOutPage, Reflow } from '../src/features/documents/paragraphs';
import { readPdf } from '../src/features/documents/readPdf';

const put = (pdf, text, x, y, options = {}) =>
  pdf.text(text, x, y, { lineBreak: false, ...options });
const shown = (line) =>
  isRow(line)
    ? cellsOf(line)
        .map(({ heading, text }) => (heading ? `${heading}=${text}` : text))
        .join(' | ')
    : line.replaceAll('\u00ad', '~');
async function read(...pages) {
  const text = await readPdf(new Uint8Array(await drawPdf(...pages)));
  return text.pages.map((page) => page.split('\n').map(shown));
}
const lines = async (draw) => (await read(draw))[0];

/** Draws runs one after the other. Each is its text, and then its size and rise if they differ. */
const along =
  (...runs) =>
  (pdf) => {
    let x = 50;
    for (const [text, size = 10, rise = 0] of runs) {
      put(pdf.fontSize(size), text, x, 100 - rise, { baseline: 'alphabetic' });
      x += pdf.widthOfString(text);
    }
  };

describe('words', () => {
  test('runs that are drawn out of order are neither glued nor torn', async () => {
    expect(
      await lines((pdf) => {
        put(pdf, 'JUEVES', 85, 50);
        put(pdf, '48360', 50, 50);
        put(pdf, 'cada', 50 + pdf.widthOfString('be'), 100);
        put(pdf, 'be', 50, 100);
      }),
    ).toEqual(['48360 JUEVES', 'be~cada']);
  });

  test('a number that touches a word in another font is found by itself', async () => {
    expect(
      await lines((pdf) => {
        put(pdf, '48360', 50, 50);
        const x = 50 + pdf.widthOfString('48360');
        put(pdf.font('Helvetica-Bold'), 'JUEVES', x, 50);
      }),
    ).toEqual(['48360~JUEVES']);
  });

  test.each([1, 2, 4, 8])(
    'a heading spaced by %d points',
    async (characterSpacing) => {
      expect(
        await lines((pdf) =>
          put(pdf, 'VEDAS DE 2026 Y AVES', 50, 50, { characterSpacing }),
        ),
      ).toEqual(['VEDAS DE 2026 Y AVES']);
    },
  );

  test('a heading typed with spaces is found as words and as letters', async () => {
    expect(
      await lines((pdf) => put(pdf, 'D I S P O N G O   Q U E', 50, 50)),
    ).toEqual(['D~I~S~P~O~N~G~O Q~U~E']);
    expect(
      await lines((pdf) => put(pdf, 'zonas A y B, días 1 2 3 4', 50, 50)),
    ).toEqual(['zonas A y B, días 1 2 3 4']);
  });

  test('accents drawn after their line go on their letters, and one by itself stays', async () => {
    expect(
      await lines((pdf) => {
        put(pdf, 'Aguila, ciguena ~ 3', 50, 50);
        const over = (before, accent, y = 50) =>
          put(pdf, accent, 51 + pdf.widthOfString(before), y);
        over('', '´', 48);
        over('Aguila, cig', '¨');
        over('Aguila, cigue', '˜');
      }),
    ).toEqual(['Águila, cigüeña ~ 3']);
  });

  test('overprinted bold is read once, and a double letter twice', async () => {
    expect(
      await lines((pdf) => {
        for (const shift of [0, 0.3, 0.6])
          put(pdf, 'Valle 1100', 50 + shift, 50 + shift);
      }),
    ).toEqual(['Valle 1100']);
  });

  test.each([
    [[['cupo de 25'], ['3', 6, 4], [' piezas']], 'cupo de 25 ³ piezas'],
    [[['cupo de 25³']], 'cupo de 25 ³'],
    [[['el oso'], ['12', 6, 4]], 'el oso~¹²'],
    [[['el oso'], ['a', 6, 4]], 'el oso a'],
    [[['2', 6, 4], ['Salvo en veda']], '2 Salvo en veda'],
    [[['the 1'], ['st', 6, 4]], 'the 1~st'],
    [[['A'], ['NEXO', 8]], 'ANEXO'],
  ])('small type: %j', async (runs, text) => {
    expect(await lines(along(...runs))).toEqual([text]);
  });
});

describe('prose', () => {
  const LEFT = [
    'La caza menor se practica en los terrenos cine-',
    'géticos durante los periodos que fija la orden',
    'anual de vedas, con los límites de cada apro-',
  ];
  const RIGHT = [
    'vechamiento y de los planes que la conse-',
    'jería haya aprobado para cada uno de los',
    'cotos de la comunidad autónoma.',
  ];
  const whole = [...LEFT, ...RIGHT].join(' ').replaceAll('- ', '~');
  const column = (texts, x) =>
    texts.map((text, row) => ({ text, x, y: 50 + 12 * row }));
  const byColumn = [...column(LEFT, 50), ...column(RIGHT, 280)];

  test.each([
    ['column by column', byColumn],
    ['row by row', byColumn.toSorted((a, b) => a.y - b.y)],
  ])('two columns drawn %s are read in turn', async (_, runs) => {
    expect(
      await lines((pdf) =>
        runs.forEach(({ text, x, y }) => put(pdf, text, x, y)),
      ),
    ).toEqual([whole]);
  });

  test('a list with hanging marks is no table', async () => {
    expect(
      await lines((pdf) =>
        ['Lazos.', 'Redes.', 'Cepos.'].forEach((text, row) => {
          put(pdf, `${'abc'[row]})`, 50, 50 + 12 * row);
          put(pdf, text, 90, 50 + 12 * row);
        }),
      ),
    ).toEqual(['a) Lazos.', 'b) Redes.', 'c) Cepos.']);
  });
});

describe('tables', () => {
  const HEADINGS = ['Especie', 'Periodo', 'Cupo'];
  const ROWS = [
    ['Becada', 'Octubre a enero', '3'],
    [
      'Paloma torcaz y Paloma bravía',
      'Del 15 de agosto al 15 de septiembre',
      '15',
    ],
    ['Conejo', 'Todo el año', 'Sin cupo'],
  ];
  const headed = (rows, headings = HEADINGS) =>
    rows.map((row) =>
      row.map((text, at) => `${headings[at]}=${text}`).join(' | '),
    );
  const bare = (rows) => rows.map((row) => row.join(' | '));

  function table(
    pdf,
    rows,
    {
      rules = '',
      bold = 1,
      padding = 3,
      top = 100,
      lowered = 0,
      backwards = false,
    } = {},
  ) {
    let y = top;
    rows.forEach((row, index) => {
      pdf.font(index < bold ? 'Helvetica-Bold' : 'Helvetica');
      const heights = row.map((text) =>
        pdf.heightOfString(text, { width: 90 }),
      );
      const height = Math.max(...heights) + 2 * padding;
      for (const at of backwards ? [...row.keys()].reverse() : row.keys()) {
        const x = 50 + 110 * at;
        pdf.text(
          row[at],
          x + 4,
          y + padding + lowered * (height - 2 * padding - heights[at]),
          { width: 90 },
        );
        if (rules.includes('-'))
          pdf
            .rect(x, y, 110, 0.5)
            .rect(x, y + height, 110, 0.5)
            .fill();
        if (rules.includes('|'))
          pdf
            .rect(x, y, 0.5, height)
            .rect(x + 110, y, 0.5, height)
            .fill();
      }
      y += height;
    });
    return pdf.font('Helvetica');
  }

  test.each([
    { rules: '-|' },
    { rules: '-' },
    { rules: '|' },
    {},
    { padding: 0 },
    { lowered: 0.5 },
    { backwards: true },
    { bold: 0 },
  ])('rows keep their headings and their wrapped cells: %j', async (look) => {
    expect(await lines((pdf) => table(pdf, [HEADINGS, ...ROWS], look))).toEqual(
      headed(ROWS),
    );
  });

  test.each(
    ['', '-', '|'].flatMap((rules) =>
      [0.5, 1].map((lowered) => ({ rules, lowered })),
    ),
  )('cells in the middle or at the foot of their rows: %j', async (look) => {
    const rows = [
      ROWS[0],
      ['Zorzal común, alirrojo y real', 'Enero', '15'],
      ['Liebre', 'Del 12 de octubre al 6 de enero', '1'],
      ROWS[2],
    ];
    expect(await lines((pdf) => table(pdf, [HEADINGS, ...rows], look))).toEqual(
      headed(rows),
    );
  });

  test('a row with one cell and a note below do not join the rows above them', async () => {
    const rows = [
      HEADINGS,
      ROWS[0],
      ['Oso', '', ''],
      ROWS[2],
      ['Véase el anexo.', '', ''],
    ];
    expect(await lines((pdf) => table(pdf, rows, { padding: 0 }))).toEqual([
      ...headed([ROWS[0]]),
      'Oso',
      ...headed([ROWS[2]]),
      'Véase el anexo.',
    ]);
  });

  test('a rule under the headings and a note below do not make one row of sparse ones', async () => {
    const rows = [HEADINGS, ROWS[0], ['Conejo', '', 'Sin cupo']];
    expect(
      await lines((pdf) => {
        table(pdf, rows, { padding: 0 }).rect(50, 109.5, 330, 0.5).fill();
        put(pdf, 'Los cupos son personales y diarios.', 54, 150);
      }),
    ).toEqual([
      ...headed([ROWS[0]]),
      'Especie=Conejo | Cupo=Sin cupo',
      'Los cupos son personales y diarios.',
    ]);
  });

  test('a heading that begins above the others is kept whole', async () => {
    expect(
      await lines((pdf) => {
        pdf.font('Helvetica-Bold');
        put(pdf, 'Especie', 54, 85);
        put(pdf, 'Periodo', 164, 85);
        put(pdf, 'Cupo por', 274, 73);
        put(pdf, 'jornada', 274, 85);
        table(pdf, ROWS, { bold: 0 });
      }),
    ).toEqual(headed(ROWS, ['Especie', 'Periodo', 'Cupo por jornada']));
  });

  test('a centred heading heads the short cells at its left', async () => {
    const rows = [ROWS[0], ROWS[2]];
    expect(
      await lines((pdf) => {
        pdf.font('Helvetica-Bold');
        [95, 180, 274].forEach((x, at) => put(pdf, HEADINGS[at], x, 85));
        table(pdf, rows, { bold: 0 });
      }),
    ).toEqual(headed(rows));
  });

  test('two columns with their rows far apart', async () => {
    const rows = [
      ['Especie', 'Cupo'],
      ['Becada', '3'],
      ['Liebre', '1'],
    ];
    expect(await lines((pdf) => table(pdf, rows, { padding: 14 }))).toEqual(
      headed(rows.slice(1), rows[0]),
    );
  });

  test('a table set sideways', async () => {
    expect(
      await lines((pdf) =>
        table(pdf.rotate(-90, { origin: [300, 300] }), [HEADINGS, ...ROWS], {
          rules: '-|',
        }),
      ),
    ).toEqual(headed(ROWS));
  });

  test('bold headings need not be known words', async () => {
    const headings = ['Ehizakia', 'Garaia', 'Muga'];
    expect(await lines((pdf) => table(pdf, [headings, ...ROWS]))).toEqual(
      headed(ROWS, headings),
    );
  });

  test.each([
    [[ROWS[2], ROWS[0], ROWS[1]]],
    [
      [
        ['Especie', 'Becada'],
        ['Cupo', '3'],
        ['Fin', '31 de enero'],
      ],
    ],
  ])('a first row of values heads nothing: %j', async (rows) => {
    expect(
      await lines((pdf) => table(pdf, rows, { bold: 0, rules: '-|' })),
    ).toEqual(bare(rows));
  });

  test('merged cells', async () => {
    const cells = [
      ['Especie', 0, 0, 1, 2],
      ['Periodo', 1, 0, 2, 1],
      ['Inicio', 1, 1],
      ['Fin', 2, 1],
      ['Corzo', 0, 2, 1, 2],
      ['1 abril', 1, 2],
      ['31 julio', 2, 2],
      ['1 sept.', 1, 3],
      ['15 oct.', 2, 3],
      ['Protegidas', 0, 4, 3, 1],
      ['Lobo', 0, 5],
      ['Vedado', 1, 5, 2, 1],
    ] as [string, number, number, number?, number?][];
    expect(
      await lines((pdf) => {
        for (const [text, column, row, wide = 1, tall = 1] of cells) {
          const [x, y] = [50 + 100 * column, 50 + 20 * row];
          pdf.rect(x, y, 100 * wide, 20 * tall).stroke();
          put(
            pdf.font(row < 2 ? 'Helvetica-Bold' : 'Helvetica'),
            text,
            x + 4,
            y + 10 * tall - 4,
          );
        }
      }),
    ).toEqual([
      'Especie=Corzo | Periodo, Inicio=1 abril | Periodo, Fin=31 julio',
      'Especie=Corzo | Periodo, Inicio=1 sept. | Periodo, Fin=15 oct.',
      'Protegidas',
      'Especie=Lobo | Periodo, Inicio / Fin=Vedado',
    ]);
  });

  test.each(['-|', ''])(
    'headings go on over a page, but not past other text: "%s"',
    async (rules) => {
      const page = (number, rows, bold, title?) => (pdf) => {
        put(pdf, `Boletín Oficial, página ${number}`, 50, 20);
        if (title) put(pdf, title, 50, 55);
        table(pdf, rows, { rules, bold });
      };
      const pages = await read(
        page(1, [HEADINGS, ...ROWS], 1),
        page(2, ROWS, 0),
        page(3, [HEADINGS, ...ROWS], 1),
        page(4, ROWS, 0, 'Anexo sobre otra cosa'),
      );
      expect(
        pages.map((page) => page.filter((line) => line.includes(' | '))),
      ).toEqual([headed(ROWS), headed(ROWS), headed(ROWS), bare(ROWS)]);
    },
  );

  test('a ruled row stays whole when its wrapped line is drawn last', async () => {
    expect(
      await lines((pdf) => {
        table(pdf, [HEADINGS, ['', '', '']], { rules: '-|', padding: 14 });
        put(pdf, 'Becada', 54, 148);
        put(pdf, 'Octubre a', 164, 142);
        put(pdf, '3', 274, 148);
        put(pdf, 'enero', 164, 154);
      }),
    ).toEqual(headed([ROWS[0]]));
  });

  test('recognised words make rows too', () => {
    const words = [
      HEADINGS,
      ['Becada', 'Enero', '3'],
      ['Liebre', 'Octubre', '1'],
    ].flatMap((row, at) =>
      row.map((text, column) => ({
        text: `${text} `,
        x: 100 * column,
        y: -14 * at,
        width: 5 * text.length,
        size: 10,
      })),
    );
    expect(layOutPage({ runs: words }).split('\n').map(shown)).toEqual([
      'Especie=Becada | Periodo=Enero | Cupo=3',
      'Especie=Liebre | Periodo=Octubre | Cupo=1',
    ]);
  });
});

test('however words and rules are strewn over a page, every word is found', () => {
  const step = (most, by) => fc.nat(most).map((count) => count * by);
  const word = fc.record({
    x: step(8, 45),
    y: step(20, 7),
    width: fc.constantFrom(0, 20, 44, 120),
    size: fc.constantFrom(10, 10, 10, 6, 0.5, 30),
    font: fc.constantFrom('plain', 'plain', 'bold'),
    turn: fc.constantFrom(0, 0, 0, 0, 90),
  });
  const box = fc.tuple(step(4, 90), step(5, 28), step(4, 90), step(5, 28));
  fc.assert(
    fc.property(
      fc.array(word, { maxLength: 80, size: 'max' }),
      fc.array(box),
      (words, boxes) => {
        const reflow = new Reflow();
        reflow.addPage(
          words.map((word, at) => ({ ...word, text: `(w${at}) ` })),
          boxes.flatMap(([x1, y1, x2, y2]) => [
            { x1, y1, x2, y2: y1 },
            { x1, y1: y2, x2, y2 },
            { x1, y1, x2: x1, y2 },
            { x1: x2, y1, x2, y2 },
          ]),
        );
        const folded = foldPage(reflow.finish()[0]);
        expect(
          [...words.keys()].filter((at) => !folded.includes(` w${at} `)),
        ).toEqual([]);
      },
    ),
    { seed: 16, numRuns: 500 },
  );
});
