import { createRequire } from 'node:module';
import { english } from '@hunting/core/words';
import proj4, { type Converter } from 'proj4';
import { ApiError, refusal } from '../errors/ApiError';
import type { ToWgs84 } from './types';

interface ListedSystem {
  latestWkid: number;
  name: string;
  description: string;
  wkt?: string;
  extent?: { slat: number; nlat: number; llon: number; rlon: number }[];
}

// The lists are 15 MB of JSON, so each is loaded only when a file needs it.
const load = createRequire(import.meta.url);

const WGS84_RADIUS = 6_378_137;
const GREENWICH = 'PRIMEM["Greenwich"';
const WEB_MERCATOR_ALIAS = 900913;
/** National systems are used well past their nominal zone, as UTM 30 is for all of Spain. */
const EXTENT_MARGIN_DEGREES = 15;

/**
 * The projections that proj4 reads from a .prj as PROJ does, in Esri's and the OGC's words. It
 * takes others without complaint and puts them kilometres out: Mercator, the polar ones, NZMG.
 */
const TRUSTED_PROJECTIONS = new Set([
  'albers',
  'albersconicequalarea',
  'cassini',
  'cassinisoldner',
  'doublestereographic',
  'gausskruger',
  'hotineobliquemercator',
  'hotineobliquemercatorazimuthcenter',
  'hotineobliquemercatorazimuthnaturalorigin',
  'igacplanocartesiano',
  'krovak',
  'labordeobliquemercator',
  'lambertazimuthalequalarea',
  'lambertconformalconic',
  'lambertconformalconic1sp',
  'lambertconformalconic2sp',
  'mercatorauxiliarysphere',
  'obliquestereographic',
  'polyconic',
  'transversemercator',
]);
/** Datums whose shift in proj4 is 70 m or more from PROJ's, by EPSG code. */
const DOUBTFUL_DATUMS = new Set([4144, 4240, 4630, 6990]);

function inDegrees(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

/** For a file that declares no system. */
export const fromDegrees: ToWgs84 = (x, y) => {
  if (inDegrees(x, y)) return [x, y];
  throw refusal('coordinate_system_missing', {
    x: Math.round(x),
    y: Math.round(y),
  });
};

/** For KML and GPX, which are WGS84 by definition. */
export const fromStrictDegrees: ToWgs84 = (x, y) => {
  if (inDegrees(x, y)) return [x, y];
  throw refusal('unreadable_map_file.point', { x, y });
};

export function fromEpsg(code: number): ToWgs84 {
  const label = `EPSG:${code}`;
  if (code === 4326) return converter('WGS84', label);
  const { lookup } = load('@esri/proj-codes') as {
    lookup: (code: number) => ListedSystem | undefined;
  };
  const system = lookup(code === WEB_MERCATOR_ALIAS ? 3857 : code);
  if (!system?.wkt || !/^(PROJCS|GEOGCS)/.test(system.wkt)) {
    throw refusal('coordinate_system_unusable.code', { system: label });
  }
  const toWgs84 = converter(withDatumShift(system.wkt, label), label);
  const latitudes = (system.extent ?? []).flatMap((area) => [
    area.slat,
    area.nlat,
  ]);
  if (latitudes.length === 0) return toWgs84;
  const south = Math.min(...latitudes) - EXTENT_MARGIN_DEGREES;
  const north = Math.max(...latitudes) + EXTENT_MARGIN_DEGREES;
  return (x, y) => {
    const position = toWgs84(x, y);
    const lat = position[1] as number;
    if (lat < south || lat > north) throw misfit(label);
    return position;
  };
}

/** For a shapefile's .prj, in Esri's or the OGC's words. */
export function fromWkt(wkt: string): ToWgs84 {
  const code = /(?:AUTHORITY|ID)\["EPSG",\s*"?(\d+)"?\]\s*\]$/.exec(wkt)?.[1];
  if (code && !wkt.includes('TOWGS84')) return fromEpsg(Number(code));
  const label = english('label.prj');
  return converter(withDatumShift(wkt, label), label);
}

function misfit(label: string): ApiError {
  return refusal('coordinate_system_unusable.misfit', { system: label });
}

function unsupported(label: string): ApiError {
  return refusal('coordinate_system_unusable.unsupported', { system: label });
}

function converter(definition: string, label: string): ToWgs84 {
  const method = plainName(definition, '(?:PROJECTION|METHOD)');
  if (method !== undefined && !TRUSTED_PROJECTIONS.has(method)) {
    throw unsupported(label);
  }
  let projection: Converter;
  try {
    projection = proj4(definition, 'WGS84');
  } catch {
    throw unsupported(label);
  }
  // proj4 knows Krovak only with axes east and north, where every easting is negative.
  const mostX = method === 'krovak' ? 0 : Infinity;
  return (x, y) => {
    if (!Number.isFinite(x + y)) throw misfit(label);
    if (x > mostX) throw unsupported(label);
    const position = projection.forward<[number, number]>([x, y]);
    if (!inDegrees(position[0], position[1])) throw misfit(label);
    return position;
  };
}

/**
 * A .prj names its datum but gives no shift, and proj4 then applies none, which puts ED50 or
 * Belge 1972 over 100 m out. proj4 does hold the shifts, under each datum's EPSG code.
 */
function withDatumShift(wkt: string, label: string): string {
  const radius = Number(
    /(?:SPHEROID|ELLIPSOID)\["[^"]*",\s*([\d.]+)/.exec(wkt)?.[1],
  );
  if (wkt.includes('TOWGS84') || Number.isNaN(radius)) return wkt;
  const datum = datumCode(wkt);
  if (datum === undefined || !DOUBTFUL_DATUMS.has(datum)) {
    const shift = datum && datumShift(datum);
    const spheroid = /SPHEROID\["[^"]*"[^[\]]*(\[[^\]]*\])?\s*\]/;
    if (shift && spheroid.test(wkt)) {
      return wkt.replace(spheroid, `$&,TOWGS84[${shift.join()}]`);
    }
    // ETRS89, NAD83 and the other satellite datums agree with WGS84 to a metre or two.
    if (radius === WGS84_RADIUS) return wkt;
  }
  throw refusal('coordinate_system_unusable.datum', { system: label });
}

function datumCode(wkt: string): number | undefined {
  const { GeographicCoordinateSystems: systems } = load(
    '@esri/proj-codes/pe_list_geogcs.json',
  ) as { GeographicCoordinateSystems: ListedSystem[] };
  const name = plainName(wkt, 'GEOGCS');
  const datum = plainName(wkt, 'DATUM');
  if (datum === undefined) return undefined;
  const system =
    systems.find((listed) => plain(listed.name) === name) ??
    systems.find(
      (listed) =>
        plainName(listed.wkt ?? '', 'DATUM') === datum ||
        plain(listed.description) === datum,
    );
  if (!system?.wkt || system.wkt.includes(GREENWICH)) return system?.latestWkid;
  // A shift does not depend on the prime meridian, and proj4's for MGI (Ferro) is 300 m out in Austria.
  const shared = plainName(system.wkt, 'DATUM');
  const twin = systems.find(
    (listed) =>
      listed.wkt?.includes(GREENWICH) &&
      plainName(listed.wkt, 'DATUM') === shared,
  );
  return (twin ?? system).latestWkid;
}

function datumShift(code: number): string[] | undefined {
  const definition = proj4.Proj(`+proj=longlat +datum=EPSG_${code}`) as {
    datum_params?: string[];
  };
  return definition.datum_params ?? undefined;
}

function plainName(wkt: string, keyword: string): string | undefined {
  const name = new RegExp(`${keyword}\\["([^"]*)"`).exec(wkt)?.[1];
  return name === undefined ? undefined : plain(name);
}

function plain(name: string): string {
  return name.toLowerCase().replace(/^(gcs|d)_|[^a-z\d+]/g, '');
}
