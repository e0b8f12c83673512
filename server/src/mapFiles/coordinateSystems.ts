import { createRequire } from 'node:module';
import proj4, { type Converter } from 'proj4';
import { MapFileError, unreadable } from './MapFileError';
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
const WEB_MERCATOR_ALIAS = 900913;
/** National systems are used well past their nominal zone, as UTM 30 is for all of Spain. */
const EXTENT_MARGIN_DEGREES = 15;

function inDegrees(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

function unusable(message: string): MapFileError {
  return new MapFileError('coordinate_system_unusable', message);
}

/** For a file that declares no system. */
export const fromDegrees: ToWgs84 = (x, y) => {
  if (inDegrees(x, y)) return [x, y];
  throw new MapFileError(
    'coordinate_system_missing',
    `The file names no coordinate system, and its coordinates (${Math.round(x)}, ${Math.round(y)}) are not degrees. Enter the EPSG code that it was made in.`,
  );
};

/** For KML and GPX, which are WGS84 by definition. */
export const fromStrictDegrees: ToWgs84 = (x, y) => {
  if (inDegrees(x, y)) return [x, y];
  throw unreadable(
    `The file has a point (${x}, ${y}) that is not a longitude and latitude.`,
  );
};

export function fromEpsg(code: number): ToWgs84 {
  const label = `EPSG:${code}`;
  if (code === 4326) return converter('WGS84', label);
  const { lookup } = load('@esri/proj-codes') as {
    lookup: (code: number) => ListedSystem | undefined;
  };
  const system = lookup(code === WEB_MERCATOR_ALIAS ? 3857 : code);
  if (!system?.wkt || !/^(PROJCS|GEOGCS)/.test(system.wkt)) {
    throw unusable(
      `${label} is not a known coordinate system. Check the code.`,
    );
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
  const label = "the file's .prj";
  return converter(withDatumShift(wkt, label), label);
}

function misfit(label: string): MapFileError {
  return unusable(
    `The coordinates do not fit the system of ${label}. Enter the EPSG code that the file was made in.`,
  );
}

function converter(definition: string, label: string): ToWgs84 {
  let projection: Converter;
  try {
    projection = proj4(definition, 'WGS84');
  } catch {
    throw unusable(
      `The coordinate system of ${label} is not supported. Enter its EPSG code, or export the file as WGS84.`,
    );
  }
  return (x, y) => {
    if (!Number.isFinite(x + y)) throw misfit(label);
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
  const shift = datumShift(wkt);
  if (shift) {
    return wkt.replace(
      /SPHEROID\["[^"]*"[^[\]]*(\[[^\]]*\])?\s*\]/,
      `$&,TOWGS84[${shift.join()}]`,
    );
  }
  // ETRS89, NAD83 and the other satellite datums agree with WGS84 to a metre or two.
  if (radius === WGS84_RADIUS) return wkt;
  throw unusable(
    `The shift from the datum of ${label} to WGS84 is not known. Enter the EPSG code, or export the file as WGS84.`,
  );
}

function datumShift(wkt: string): string[] | undefined {
  const { GeographicCoordinateSystems: systems } = load(
    '@esri/proj-codes/pe_list_geogcs.json',
  ) as { GeographicCoordinateSystems: ListedSystem[] };
  const name = plainName(wkt, 'GEOGCS');
  const datum = plainName(wkt, 'DATUM');
  const system =
    systems.find((listed) => plain(listed.name) === name) ??
    systems.find(
      (listed) =>
        plainName(listed.wkt ?? '', 'DATUM') === datum ||
        plain(listed.description) === datum,
    );
  if (!system) return undefined;
  const definition = proj4.Proj(
    `+proj=longlat +datum=EPSG_${system.latestWkid}`,
  ) as { datum_params?: string[] };
  return definition.datum_params ?? undefined;
}

function plainName(wkt: string, keyword: string): string {
  return plain(new RegExp(`${keyword}\\["([^"]*)"`).exec(wkt)?.[1] ?? keyword);
}

function plain(name: string): string {
  return name.toLowerCase().replace(/^(gcs|d)_|[^a-z\d+]/g, '');
}
