import type { Box } from '@hunting/core/geometry';
import { type Gdal, queryEpsg } from '../gdal';

export interface PublishedShift {
  /** Where it holds, in degrees. */
  box: Box;
  /** In metres, as its publisher states it. */
  accuracy: number;
  /** The system in PROJ's words, with this shift. Null for a national grid. */
  definition: string | null;
}

type Row = Record<'west' | 'south' | 'east' | 'north' | 'accuracy', number> & {
  parameters: string | null;
};

const ELLIPSOID =
  /ELLIPSOID\["[^"]*",([\d.]+),([\d.]+),\s*LENGTHUNIT\["[^"]*",([\d.]+)/;

/** Method 9607 turns the other way from `+towgs84`, which wants arc-seconds and parts in a million. */
const PARAMETERS = `printf('%f,%f,%f,%f,%f,%f,%f', tx * metres, ty * metres, tz * metres, rx * turn, ry * turn, rz * turn, scale)`;

const factorOf = (measure: string) =>
  `(select conv_factor from unit_of_measure where code = ${measure}_uom_code)`;

/** The datum's name comes from a user's file, so it goes in as bytes. */
const queryFor = (datum: string) => `
  with own as (
    select c.code from geodetic_crs c
    join geodetic_datum d on (d.auth_name, d.code) = (c.datum_auth_name, c.datum_code)
    where c.auth_name = 'EPSG' and d.name = cast(x'${Buffer.from(datum).toString('hex')}' as text)
  ), replaced as (
    select * from supersession where same_source_target_crs
  ), shifts as (
    select 'helmert_transformation' as kind, code, accuracy, ${PARAMETERS} as parameters from (
      select h.*, ${factorOf('translation')} as metres,
        iif(method_code = 9607, -206264.806, 206264.806) * ${factorOf('rotation')} as turn,
        scale_difference * 1e6 * ${factorOf('scale_difference')} as scale
      from helmert_transformation_table h
      where auth_name = 'EPSG' and not deprecated and method_code in (9603, 9606, 9607)
        and source_crs_code in own and target_crs_code = 4326
        and code not in (select superseded_code from replaced
          where replacement_code in (select superseded_code from replaced)))
    union all
    select 'grid_transformation', code, accuracy, null from grid_transformation
    where auth_name = 'EPSG' and not deprecated and (source_crs_code in own or target_crs_code in own)
      and grid_name in (select original_grid_name from grid_alternatives where proj_method = 'hgridshift')
  )
  select parameters, accuracy, west_lon as west, south_lat as south, east_lon as east, north_lat as north
  from shifts
  join usage u on (u.object_table_name, u.object_auth_name, u.object_code) = (kind, 'EPSG', shifts.code)
  join extent e on (e.auth_name, e.code) = (u.extent_auth_name, u.extent_code)
  where accuracy is not null and e.name not like '%- offshore%'`;

/**
 * The shifts that the EPSG database has for a system's datum, on land. The one that each has
 * superseded is among them, since an older database still uses it.
 */
export async function publishedShifts(
  gdal: Gdal,
  wkt: string,
): Promise<PublishedShift[]> {
  const [, datum = ''] = /DATUM\["([^"]*)/.exec(wkt) ?? [];
  const [, meridian] = /PRIMEM\["([^"]*)/.exec(wkt) ?? [];
  const [, radius, flattening, metres] = ELLIPSOID.exec(wkt) ?? [];
  const degrees = `+proj=longlat +a=${Number(radius) * Number(metres)} +rf=${flattening}`;
  // A datum on another meridian is shifted as its namesake on Greenwich.
  const query = queryFor(datum.replace(` (${meridian})`, ''));
  return (await queryEpsg<Row>(gdal, query)).flatMap(
    ({ west, south, east, north, accuracy, parameters }) => {
      const boxes: Box[] =
        west < east
          ? [[west, south, east, north]]
          : [
              [west, south, 180, north],
              [-180, south, east, north],
            ];
      const definition = parameters && `${degrees} +towgs84=${parameters}`;
      return boxes.map((box) => ({ box, accuracy, definition }));
    },
  );
}
