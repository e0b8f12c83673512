import { existsSync } from 'node:fs';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import {
  geoJsonFile,
  gpxFile,
  polygon,
  shapefileParts,
  square,
  zipFile,
} from '../../../testing/mapFixtures';
import { readMapFile } from '../../src/mapFiles';
import { ED50_UTM_30, FIELD, kml, metresOff, placemark, read } from './support';

const HAS_GRIDS = existsSync('/usr/share/proj/nzgd2kgrid0005.gsb');

const shapefile = (
  { encoding = 'utf8', ...options },
  rings = [FIELD],
  NAME = 'Oak',
) =>
  zipFile(
    shapefileParts([{ rings, cells: { NAME } }], {
      ...options,
      encode: (text) => iconv.encode(text, encoding),
    }),
  );

describe('coordinate systems', () => {
  // The right-hand positions are from GDAL's gdaltransform. Without its shift a datum is 50 to 300 m out.
  test.each([
    [25830, [626000, 4740000], [-1.459095, 42.802189]],
    [23030, [626000, 4740000], [-1.460451, 42.800323]],
    [4230, [-1.45, 42.8], [-1.451266, 42.798899]],
    [31370, [150000, 180000], [4.368753, 50.930305]],
    [28992, [155000, 463000], [5.387204, 52.155172]],
    [5514, [-740000, -1050000], [14.473398, 50.028661]],
    [3003, [1600000, 4900000], [10.25211, 44.246221]],
    [2056, [2600000, 1200000], [7.438632, 46.951083]],
    [3857, [-161000, 5280000], [-1.446288, 42.78959]],
    [31252, [20000, 260000], [13.597937, 47.478508]],
    [2263, [1000000, 200000], [-73.943185, 40.715616]],
    [23029, [485000, 4755000], [-9.185412, 42.945557]],
    [3994, [5000000, -3800000], [159.428169, -41.295295]],
    [3413, [0, -2000000], [-45, 71.688607]],
    [4087, [-161000, 4764000], [-1.446288, 42.79574]],
    [5513, [1050000, 740000], [14.473398, 50.028661]],
    [24047, [660000, 1520000], [100.475104, 13.748073]],
    ...(HAS_GRIDS
      ? [
          [27700, [400000, 300000], [-2.001433, 52.597792]],
          [31467, [3500000, 5500000], [8.998959, 49.636708]],
          [27572, [600000, 2200000], [2.336534, 46.799949]],
          [26713, [500000, 4400000], [-105.00057, 39.751774]],
        ]
      : []),
  ])(
    'EPSG:%i lands where GDAL puts it',
    async (code, coordinates, expected) => {
      const crs = {
        type: 'name',
        properties: { name: `urn:ogc:def:crs:EPSG::${code}` },
      };
      const [{ shape }] = await read(
        geoJsonFile([[{}, { type: 'Point', coordinates }]], { crs }),
      );
      expect(metresOff(shape.coordinates, expected)).toBeLessThan(3);
    },
  );

  test.each([
    ["Esri's words", ED50_UTM_30],
    [
      "the OGC's words",
      ED50_UTM_30.replace('GCS_European_1950', 'ED50').replace(
        'D_European_1950',
        'European_Datum_1950',
      ),
    ],
    [
      'an authority code',
      ED50_UTM_30.replace(/]$/, ',AUTHORITY["EPSG","23030"]]'),
    ],
    [
      'its own shift',
      ED50_UTM_30.replaceAll('European', 'Local').replace(
        '297.0]',
        '297.0],TOWGS84[-87,-98,-121,0,0,0,0]',
      ),
      [-1.460409, 42.800322],
    ],
  ])(
    'a .prj in ED50 gets its datum shift, given %s',
    async (_, prj, expected = [-1.460451, 42.800323]) => {
      const [{ shape }] = await read(
        shapefile({ prj }, [square(626000, 4740000, 1000)]),
      );
      expect(metresOff(shape.coordinates[0][0][0], expected)).toBeLessThan(3);
    },
  );

  test('an old datum with no known shift is refused rather than misplaced', async () => {
    const file = shapefile(
      { prj: ED50_UTM_30.replaceAll('European', 'Local') },
      [square(626000, 4740000, 1000)],
    );
    await expect(read(file)).rejects.toThrow(/shift .* is not known/);
  });

  test.skipIf(!HAS_GRIDS)(
    'a national grid is used where it is installed',
    async () => {
      const file = shapefile({}, [square(2600000, 6100000, 100)]);
      const [{ shape }] = await read(file, { epsg: 27200 });
      expect(
        metresOff(shape.coordinates[0][0][0], [174.05879, -40.301213]),
      ).toBeLessThan(0.2);
    },
  );

  test.each([
    ['in the north', [-71.5, 41.7, 42.7, 41, 1], [-69.02032841, 43.67443764]],
    ['in the south', [135, -18, -36, -25, 1], [136.95740569, -22.24873783]],
    ['in feet', [-74, 40.7, 41, 40, 0.3048], [-73.27739064, 40.82117572]],
    [
      'past the 180th meridian',
      [179, 51, 53, 51, 1],
      [-177.9747212, 53.65877994],
    ],
  ])(
    'a Lambert cone %s lands where cs2cs puts it',
    async (_, [lon, first, second, lat, unit], expected) => {
      const prj = `PROJCS["Cone",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Lambert_Conformal_Conic"],PARAMETER["False_Easting",200000],PARAMETER["False_Northing",200000],PARAMETER["Central_Meridian",${lon}],PARAMETER["Standard_Parallel_1",${first}],PARAMETER["Standard_Parallel_2",${second}],PARAMETER["Latitude_Of_Origin",${lat}],UNIT["Unit",${unit}]]`;
      const [{ shape }] = await read(
        shapefile({ prj }, [square(400000, 500000, 100)]),
      );
      expect(metresOff(shape.coordinates[0][0][0], expected)).toBeLessThan(
        0.01,
      );
    },
  );

  const ISRAEL =
    'PROJCS["Israel_TM_Grid",GEOGCS["GCS_Israel_1993",DATUM["D_Israel_1993",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",219529.584],PARAMETER["False_Northing",626907.39],PARAMETER["Central_Meridian",35.2045169444444],PARAMETER["Scale_Factor",1.0000067],PARAMETER["Latitude_Of_Origin",31.7343936111111],UNIT["Meter",1.0]]';

  test("a datum on WGS84's ellipsoid is shifted when it is known, and refused when it is not", async () => {
    const fileIn = (prj) => shapefile({ prj }, [square(200204, 656339, 100)]);
    const [{ shape }] = await read(fileIn(ISRAEL));
    expect(
      metresOff(shape.coordinates[0][0][0], [35.0007, 32.000022]),
    ).toBeLessThan(1);
    await expect(
      read(fileIn(ISRAEL.replaceAll('Israel', 'Local'))),
    ).rejects.toThrow(/shift .* is not known/);
  });

  test('a place that no shift of its datum covers is refused', async () => {
    const offMorocco = shapefile({}, [square(-15, 28, 0.01)]);
    await expect(read(offMorocco, { epsg: 4230 })).rejects.toThrow(
      /shift .* is not known/,
    );
  });

  test('metres with no system ask for the EPSG code, which then reads them', async () => {
    const file = shapefile({}, [square(626000, 4740000, 1000)]);
    await expect(read(file)).rejects.toMatchObject({
      code: 'coordinate_system_missing',
      message: expect.stringMatching(/not degrees.*EPSG/),
    });
    const [{ shape }] = await read(file, { epsg: 25830 });
    expect(
      metresOff(shape.coordinates[0][0][0], [-1.459095, 42.802189]),
    ).toBeLessThan(0.2);
  });

  test.each([
    [4326, /do not fit/],
    [2056, /do not fit/],
    [99999, /not a known/],
    [5703, /not a known/],
  ])('the wrong code %i is refused', async (epsg, message) => {
    await expect(
      read(shapefile({}, [square(626000, 4740000, 1000)]), { epsg }),
    ).rejects.toThrow(message);
  });

  test.each([
    'urn:ogc:def:crs:OGC:1.3:CRS84',
    'EPSG:4326',
    'http://www.opengis.net/def/crs/EPSG/0/4258',
  ])('%s is degrees', async (name) => {
    const [{ shape }] = await read(
      geoJsonFile([[{}, polygon(FIELD)]], { crs: { properties: { name } } }),
    );
    expect(metresOff(shape.coordinates[0][0], FIELD[0])).toBeLessThan(0.01);
  });
});

describe('shapefiles', () => {
  test.each([
    ['Señorío', { cpg: 'UTF-8' }],
    ['Señorío', { cpg: '65001' }],
    ['Señorío', {}],
    ['Cœur d’Ain', { cpg: 'ANSI 1252\r\n', encoding: 'cp1252' }],
    ['Señorío', { cpg: '88591', encoding: 'latin1' }],
    ['Łowisko', { cpg: '1250', encoding: 'cp1250', languageByte: 87 }],
    ['Señorío', { languageByte: 87, encoding: 'cp1252' }],
    ['Señorío', { languageByte: 2, encoding: 'cp850' }],
    ['Łowisko', { languageByte: 100, encoding: 'cp852' }],
  ])('"%s" keeps its accents with %o', async (name, options) => {
    expect(await read(shapefile(options, [FIELD], name))).toMatchObject([
      { NAME: name },
    ]);
  });

  test('accents in no declared encoding get a message, not wrong letters', async () => {
    await expect(
      read(shapefile({ encoding: 'latin1' }, [FIELD], 'Señorío')),
    ).rejects.toThrow(/\.cpg/);
  });

  test.each([
    ['unstated', { encoding: 'cp1252' }, 'windows-1252'],
    ['stated as UTF-8', { cpg: 'UTF-8', encoding: 'cp1252' }, 'windows-1252'],
    ['unknown', { cpg: 'Klingon', encoding: 'cp850' }, 'cp850'],
  ])(
    'an encoding that is %s is asked for, and then used',
    async (_, options, encoding) => {
      const file = shapefile(options, [FIELD], 'Cañada');
      await expect(read(file)).rejects.toMatchObject({ field: 'encoding' });
      expect(await read(file, { encoding })).toMatchObject([
        { NAME: 'Cañada' },
      ]);
    },
  );

  test('the encoding is reported when another could change the text, and can be overruled', async () => {
    const file = shapefile({ cpg: '1252' }, [FIELD], 'Cañada');
    expect((await readMapFile(file)).encoding).toBe('windows-1252');
    expect((await readMapFile(shapefile({ cpg: '1252' }))).encoding).toBeNull();
    expect(await read(file, { encoding: 'utf-8' })).toMatchObject([
      { NAME: 'Cañada' },
    ]);
  });

  test('a value cut in the middle of a letter does not cost the file', async () => {
    const parts = shapefileParts(
      [{ rings: [FIELD], cells: { NAME: `${'a'.repeat(59)}ñ` } }],
      {
        cpg: 'UTF-8',
        encode: (text) => Buffer.from(text).subarray(0, 60),
      },
    );
    expect(await read(zipFile(parts))).toMatchObject([
      { NAME: `${'a'.repeat(59)}\uFFFD` },
    ]);
  });

  test('zeros after the last record are ignored, and gaps between records are passed by the index', async () => {
    const { 'grounds.shp': shp, 'grounds.shx': shx } = shapefileParts([
      { rings: [FIELD], cells: {} },
    ]);
    const withZerosAt = (at) => {
      const longer = Buffer.concat([
        shp.subarray(0, at),
        Buffer.alloc(16),
        shp.subarray(at),
      ]);
      longer.writeInt32BE(longer.length / 2, 24);
      return longer;
    };
    shx.writeInt32BE(58, 100);
    for (const parts of [
      { 'a.shp': withZerosAt(shp.length) },
      { 'a.shp': withZerosAt(100), 'a.shx': shx },
    ]) {
      expect(await read(zipFile(parts))).toMatchObject([
        { shape: { coordinates: [[FIELD]] } },
      ]);
    }
  });

  test('a hole joins the outline that it lies in, and a wrongly wound part is kept', async () => {
    const corner = [
      [0, 0],
      [0, 1],
      [0.1, 1],
      [0.1, 0.1],
      [1, 0.1],
      [1, 0],
      [0, 0],
    ];
    const hole = square(0.4, 0.4, 0.1).reverse();
    const backwards = square(3, 3, 0.5).reverse();
    const [{ shape }] = await read(
      shapefile({}, [corner, square(0.3, 0.3, 1), hole, backwards]),
    );
    expect(shape.coordinates).toEqual([
      [corner],
      [square(0.3, 0.3, 1), hole],
      [backwards],
    ]);
  });

  test('rows marked as deleted are not features', async () => {
    const rows = [
      { rings: [FIELD], cells: { NAME: 'Old' }, deleted: true },
      { rings: [FIELD], cells: { NAME: 'New' } },
    ];
    expect(await read(zipFile(shapefileParts(rows)))).toMatchObject([
      { NAME: 'New' },
    ]);
  });

  test("folders, capitals, a Mac's extra files and a second layer are all read", async () => {
    const parts = shapefileParts([{ rings: [FIELD], cells: { NAME: 'Oak' } }]);
    const file = zipFile({
      'Export/COTOS.SHP': parts['grounds.shp'],
      'Export/Cotos.dbf': parts['grounds.dbf'],
      '__MACOSX/Export/._COTOS.SHP': 'junk',
      'metadata.json': '{"title":"Register"}',
      ...parts,
    });
    expect(await read(file)).toMatchObject([{ NAME: 'Oak' }, { NAME: 'Oak' }]);
  });

  test.each(['grounds.shp', 'grounds.dbf'])(
    'a cut-off %s is refused',
    async (name) => {
      const parts = shapefileParts([
        { rings: [FIELD], cells: { NAME: 'Oak' } },
      ]);
      await expect(
        read(zipFile({ ...parts, [name]: parts[name].subarray(0, -20) })),
      ).rejects.toThrow(/incomplete/);
    },
  );
});

describe('KML, GPX and GeoJSON', () => {
  test.each([
    ['KML', kml(placemark('Peña'))],
    [
      'KML with a byte order mark',
      `\uFEFF\n<?xml version="1.0"?>${kml(placemark('Peña'))}`,
    ],
    [
      'Latin-1 KML',
      Buffer.from(
        `<?xml version="1.0" encoding="ISO-8859-1"?>${kml(placemark('Peña'))}`,
        'latin1',
      ),
    ],
    [
      'KML with spaces after its commas',
      kml(
        placemark('Peña', FIELD.map((at) => `${at.join(', ')}, 0`).join('\n')),
      ),
    ],
    [
      'KML in UTF-16',
      iconv.encode(kml(placemark('Peña')), 'utf16be', { addBOM: true }),
    ],
    [
      'KML in UTF-16 with no mark',
      iconv.encode(
        `<?xml version="1.0" encoding="UTF-16"?>${kml(placemark('Peña'))}`,
        'utf16le',
      ),
    ],
    [
      'KML with a prefix',
      kml(placemark('Peña'))
        .replace(/<\/?/g, '$&k:')
        .replace('xmlns', 'xmlns:k'),
    ],
    [
      'KML with an undeclared prefix',
      kml(placemark('Peña').replace(/<\/?/g, '$&kml:')),
    ],
    [
      'KML with decimal commas',
      kml(placemark('Peña', FIELD.join(',0 ').replaceAll('.', ','))),
    ],
    ['KML with commas alone', kml(placemark('Peña', FIELD.join()))],
    [
      'KML with commas alone, and heights',
      kml(placemark('Peña', `${FIELD.join(',600,')},600`)),
    ],
    ['KML with spaces alone', kml(placemark('Peña', FIELD.flat().join(' ')))],
    ['KML with an empty position', kml(placemark('Peña', FIELD.join(' ,, ')))],
    [
      'GeoJSON with empty positions',
      geoJsonFile([
        [{ name: 'Peña' }, polygon([[], ...FIELD, [null, null]], [])],
      ]),
    ],
    [
      'GeoJSON in UTF-16',
      iconv.encode(
        `${geoJsonFile([[{ name: 'Peña' }, polygon(FIELD)]])}`,
        'utf16',
      ),
    ],
    [
      'KMZ',
      zipFile({ 'doc.kml': kml(placemark('Peña')), 'files/icon.png': 'png' }),
    ],
    [
      'GeoJSON with a byte order mark',
      `\uFEFF${geoJsonFile([[{ name: 'Peña' }, polygon(FIELD)]])}`,
    ],
    [
      'a lone GeoJSON feature',
      JSON.stringify({
        type: 'Feature',
        properties: { name: 'Peña' },
        geometry: polygon(FIELD),
      }),
    ],
    [
      'zipped GeoJSON',
      zipFile({ 'a.json': geoJsonFile([[{ name: 'Peña' }, polygon(FIELD)]]) }),
    ],
  ])('%s', async (_, file) => {
    expect(await read(file)).toEqual([{ name: 'Peña', shape: polygon(FIELD) }]);
  });

  test('a false declaration of UTF-16 is named, and can be overruled', async () => {
    const file = `<?xml version="1.0" encoding="utf-16"?>${kml(placemark('Peña'))}`;
    await expect(read(file)).rejects.toMatchObject({
      field: 'encoding',
      message: expect.stringContaining('UTF-16'),
    });
    expect(await read(file, { encoding: 'utf-8' })).toMatchObject([
      { name: 'Peña' },
    ]);
  });

  test.each([
    ['GPX', '<gpx><wpt lat="40,4552" lon="-3,7051"/></gpx>'],
    [
      'GPX with a prefix',
      '<g:gpx xmlns:g="http://www.topografix.com/GPX/1/1"><g:wpt lat="40,4552" lon="-3,7051"><g:extensions><osmand:icon/></g:extensions></g:wpt></g:gpx>',
    ],
    ...['-3,7051,40,4552', '-3,7051, 40,4552, 650,5', '-3,7051 40,4552'].map(
      (text) => [
        `"${text}"`,
        kml(
          `<Placemark><Point><coordinates>${text}</coordinates></Point></Placemark>`,
        ),
      ],
    ),
    [
      'a track with a gap',
      kml(
        '<Placemark><gx:Track><gx:coord/><gx:coord>-3,7051 40,4552 600</gx:coord></gx:Track></Placemark>',
      ),
    ],
  ])('decimal commas keep their place in %s', async (_, file) => {
    expect(await read(file)).toMatchObject([
      { shape: { coordinates: [-3.7051, 40.4552] } },
    ]);
  });

  test.each([
    [
      'degrees and minutes',
      `<gpx><wpt lat="40°27'" lon="-3°42'"/><wpt lat="40" lon="-3"/></gpx>`,
    ],
    [
      'a latitude off the globe',
      kml(placemark('A', '-3.1,400.2') + placemark('B')),
    ],
    [
      'a word among numbers',
      kml(placemark('A', `${FIELD.join(' ')} 1.5,x`) + placemark('B')),
    ],
    [
      'words',
      geoJsonFile([
        [{}, polygon([['a', 'b']])],
        [{}, polygon(FIELD)],
      ]),
    ],
  ])('%s costs that feature alone, and says so', async (_, file) => {
    expect(await read(file)).toMatchObject([
      { shape: null, fault: 'Its coordinates cannot be read.' },
      { shape: { type: expect.any(String) }, fault: undefined },
    ]);
  });

  test.each([
    [
      'a row each',
      '<table><tr><td>Peña</td></tr><tr><td><table><tr><th>Field</th><th>Value</th></tr><tr><td>NOMBRE<td>Pe&ntilde;a<tr><th>CODE:</th><td>M-1</td></tr><tr><td>OWNER</td><td>&lt;Null&gt;</td></tr></table></td></tr></table>',
    ],
    [
      'a row of headings',
      '<table><tr><th>NOMBRE</th><th>CODE</th></tr><tr><td>Peña</td><td>M-1</td></tr></table>',
    ],
  ])("a description's table with %s gives columns", async (_, html) => {
    const [{ description, ...columns }] = await read(
      kml(
        `<Placemark><description><![CDATA[${html}]]></description></Placemark>`,
      ),
    );
    expect(columns).toEqual({ NOMBRE: 'Peña', CODE: 'M-1', shape: null });
    expect(description).not.toContain('<td>');
  });

  test('HTML in a description becomes text, and a sign that is no tag stays', async () => {
    const waypoint = (desc) =>
      `<wpt lat="40" lon="-3"><desc><![CDATA[${desc}]]></desc></wpt>`;
    expect(
      await read(
        `<gpx>${waypoint('<p>Fill <b>weekly</b></p><img src="a.jpg"/>')}${waypoint('a<b, 2 > 1')}</gpx>`,
      ),
    ).toMatchObject([{ desc: 'Fill weekly' }, { desc: 'a<b, 2 > 1' }]);
  });

  test.each([
    ['KML', kml(placemark('Oak').repeat(10_000))],
    [
      'GPX',
      `<gpx>${'<wpt lat="40,5" lon="-3"><name>Oak</name></wpt>'.repeat(10_000)}</gpx>`,
    ],
  ])('%s of 10,000 features is read whole', async (_, file) => {
    expect((await read(file)).filter(({ shape }) => shape)).toHaveLength(
      10_000,
    );
  });

  test("a picture's frame is not a shape", async () => {
    const overlay =
      '<GroundOverlay><name>Scan</name><LatLonBox><north>43</north><south>42</south><east>-1</east><west>-2</west></LatLonBox></GroundOverlay>';
    expect(await read(kml(overlay))).toEqual([{ name: 'Scan', shape: null }]);
  });

  test('an empty track is still a feature', async () => {
    expect(await read('<gpx><trk/></gpx>')).toEqual([{ shape: null }]);
    expect(await read(gpxFile({ Empty: [[]] }))).toEqual([
      { name: 'Empty', shape: null },
    ]);
  });

  test('XML entities are never expanded or fetched', async () => {
    const [{ name }] = await read(
      `<!DOCTYPE kml [<!ENTITY long "expanded">]>${kml(placemark('&long;'))}`,
    );
    expect(name).not.toContain('expanded');
  });
});

describe('bad files', () => {
  const statingSize = (zip, size) => {
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  };

  test.each([
    ['an empty file', '', /empty/],
    ['a KML with no places', kml(''), /holds no points, lines or areas/],
    [
      'GeoJSON with no features',
      geoJsonFile([]),
      /holds no points, lines or areas/,
    ],
    [
      'a link to an online map',
      kml(
        '<NetworkLink><Link><href>https://maps.example/1</href></Link></NetworkLink>',
      ),
      /link to an online map.*export its data/,
    ],
    ['a PDF', '%PDF-1.7', /not a map file/],
    ['a web page', '<html><body>Sign in</body></html>', /neither KML nor GPX/],
    ['other JSON', '{"rows":[]}', /not GeoJSON/],
    [
      'cut-off JSON',
      geoJsonFile([[{}, polygon(FIELD)]]).subarray(0, 90),
      /incomplete/,
    ],
    [
      'cut-off KML',
      kml(placemark('A') + placemark('B')).slice(0, -90),
      /incomplete/,
    ],
    ['a cut-off zip', shapefile({}).subarray(0, 200), /incomplete/],
    ['a zip of other things', zipFile({ 'notes.txt': 'x' }), /holds no/],
    [
      'a bare .shp',
      shapefileParts([{ rings: [FIELD], cells: {} }])['grounds.shp'],
      /one zip/,
    ],
    [
      'words for coordinates',
      geoJsonFile([[{}, polygon([['a', 'b']])]]),
      /Feature 1/,
    ],
    [
      'a zip that unpacks too large',
      statingSize(zipFile({ 'doc.kml': 'x'.repeat(999) }), 501 * 2 ** 20),
      /500 MB/,
    ],
    [
      'a zip that understates its size',
      statingSize(zipFile({ 'doc.kml': Buffer.alloc(2 ** 22) }), 100),
      /damaged/,
    ],
  ])('%s gets a message that names the cause', async (_, file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });
});
