import { distanceMetres, toPoint } from '@hunting/core/geometry';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import {
  ETRS89_UTM_30,
  geoJsonFile,
  gpxFile,
  polygon,
  shapefileParts,
  square,
  zipFile,
} from '../../../testing/mapFixtures';
import { readMapFile } from '../../src/mapFiles';

const FIELD = square(-1.45, 42.8, 0.01);
const ED50_UTM_30 = ETRS89_UTM_30.replaceAll(
  'ETRS_1989',
  'European_1950',
).replace(
  '"GRS_1980",6378137.0,298.257222101',
  '"International_1924",6378388.0,297.0',
);

async function read(file, options?) {
  return (await readMapFile(Buffer.from(file), options)).features.map(
    (feature) => ({
      ...feature.properties,
      shape: feature.geometry() as never,
    }),
  );
}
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
const kml = (body) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
const placemark = (name, coordinates = FIELD.join(' ')) =>
  `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;
const metresOff = (position, expected) =>
  distanceMetres(toPoint(position), toPoint(expected));

describe('coordinate systems', () => {
  // The right-hand positions are from GDAL's gdaltransform. Without its shift a datum is 50 to 300 m out.
  test.each([
    [25830, [626000, 4740000], [-1.459095, 42.802189]],
    [23030, [626000, 4740000], [-1.460451, 42.800323]],
    [4230, [-1.45, 42.8], [-1.451266, 42.798899]],
    [31370, [150000, 180000], [4.368753, 50.930305]],
    [27700, [400000, 300000], [-2.001433, 52.597792]],
    [31467, [3500000, 5500000], [8.998959, 49.636708]],
    [28992, [155000, 463000], [5.387204, 52.155172]],
    [27572, [600000, 2200000], [2.336534, 46.799949]],
    [5514, [-740000, -1050000], [14.473398, 50.028661]],
    [3003, [1600000, 4900000], [10.25211, 44.246221]],
    [2056, [2600000, 1200000], [7.438632, 46.951083]],
    [3857, [-161000, 5280000], [-1.446288, 42.78959]],
    [31252, [20000, 260000], [13.597937, 47.478508]],
    [2263, [1000000, 200000], [-73.943185, 40.715616]],
    [23029, [485000, 4755000], [-9.185412, 42.945557]],
    [26713, [500000, 4400000], [-105.00057, 39.751774]],
    [3994, [5000000, -3800000], [159.428169, -41.295295]],
    [3413, [0, -2000000], [-45, 71.688607]],
    [4087, [-161000, 4764000], [-1.446288, 42.79574]],
    [5513, [1050000, 740000], [14.473398, 50.028661]],
    [24047, [660000, 1520000], [100.475104, 13.748073]],
    [27200, [2600000, 6100000], [174.05879, -40.301213]],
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
    ],
  ])('a .prj in ED50 gets its datum shift, given %s', async (_, prj) => {
    const [{ shape }] = await read(
      shapefile({ prj }, [square(626000, 4740000, 1000)]),
    );
    expect(
      metresOff(shape.coordinates[0][0][0], [-1.460451, 42.800323]),
    ).toBeLessThan(3);
  });

  test('an old datum with no known shift is refused rather than misplaced', async () => {
    const file = shapefile(
      { prj: ED50_UTM_30.replaceAll('European', 'Local') },
      [square(626000, 4740000, 1000)],
    );
    await expect(read(file)).rejects.toThrow(/shift .* is not known/);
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

  test("a picture's frame is not a shape", async () => {
    const overlay =
      '<GroundOverlay><name>Scan</name><LatLonBox><north>43</north><south>42</south><east>-1</east><west>-2</west></LatLonBox></GroundOverlay>';
    expect(await read(kml(overlay))).toEqual([{ name: 'Scan', shape: null }]);
  });

  test('an empty track is still a feature', async () => {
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
