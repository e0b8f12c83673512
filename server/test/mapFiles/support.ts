import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { distanceMetres, toPoint } from '@hunting/core/geometry';
import Database from 'libsql';
import { ETRS89_UTM_30, square } from '../../../testing/mapFixtures';
import { readMapFile } from '../../src/mapFiles';

export const FIELD = square(-1.45, 42.8, 0.01);

export const ED50_UTM_30 = ETRS89_UTM_30.replaceAll(
  'ETRS_1989',
  'European_1950',
).replace(
  '"GRS_1980",6378137.0,298.257222101',
  '"International_1924",6378388.0,297.0',
);

export async function read(file, options?) {
  const { features } = await readMapFile(Buffer.from(file), options);
  return features.map(({ properties, fault, geometry }) => ({
    ...properties,
    fault,
    shape: geometry() as never,
  }));
}

export const metresOff = (position, expected) =>
  distanceMetres(toPoint(position), toPoint(expected));

export const kml = (body) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;

export const placemark = (name, coordinates = FIELD.join(' ')) =>
  `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`;

/** Each layer is its EPSG code and its named points. The file is left as QGIS leaves one. */
export function geoPackage(layers): Buffer {
  const folder = mkdtempSync(join(tmpdir(), 'gpkg-'));
  const path = join(folder, 'layers.gpkg');
  const database = new Database(path);
  database.exec(`
    pragma application_id = 0x47504B47; pragma user_version = 10200;
    create table gpkg_spatial_ref_sys (srs_name, srs_id integer primary key, organization, organization_coordsys_id, definition, description);
    create table gpkg_contents (table_name, data_type, identifier, description, last_change, min_x, min_y, max_x, max_y, srs_id);
    create table gpkg_geometry_columns (table_name, column_name, geometry_type_name, srs_id, z, m);
    create table layer_styles (id integer primary key, name text);
    insert into layer_styles values (1, 'Green');
    insert into gpkg_contents (table_name, data_type) values ('layer_styles', 'attributes');`);
  for (const [table, [epsg, points]] of Object.entries<never>(layers)) {
    database.exec(`
      insert or ignore into gpkg_spatial_ref_sys values ('${epsg ? 'System' : 'Undefined geographic SRS'}', ${epsg}, '${epsg ? 'EPSG' : 'NONE'}', ${epsg}, 'undefined', '');
      insert into gpkg_contents (table_name, data_type, srs_id) values ('${table}', 'features', ${epsg});
      insert into gpkg_geometry_columns values ('${table}', 'geom', 'POINT', ${epsg}, 0, 0);
      create table "${table}" (fid integer primary key, geom POINT, name TEXT);`);
    for (const [name, [x, y]] of Object.entries<never>(points)) {
      const blob = Buffer.alloc(29);
      blob.write('GP\0\x01');
      blob.writeInt32LE(epsg, 4);
      blob.write('\x01\x01', 8);
      blob.writeDoubleLE(y, blob.writeDoubleLE(x, 13));
      database.exec(
        `insert into "${table}" values (null, x'${blob.toString('hex')}', '${name}')`,
      );
    }
  }
  database.exec('pragma journal_mode = wal');
  database.close();
  const bytes = readFileSync(path);
  rmSync(folder, { recursive: true });
  return bytes;
}
