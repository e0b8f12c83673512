import { RADIANS, WGS84 } from './measure';
import type { Point } from './shapes';

export const coordinateFormats = ['decimal', 'utm'] as const;
export type CoordinateFormat = (typeof coordinateFormats)[number];

export interface Utm {
  zone: number;
  band: string;
  easting: number;
  northing: number;
}

const BANDS = 'CDEFGHJKLMNPQRSTUVWXX';
const N = WGS84.flattening / (2 - WGS84.flattening);
const SCALED_RADIUS =
  (0.9996 * WGS84.semiMajorAxis * (1 + N ** 2 / 4)) / (1 + N);
/** Krüger's series, good to a millimetre. proj4 would add 300 KB to the app for this alone. */
const SERIES = [
  N / 2 - (2 * N ** 2) / 3 + (5 * N ** 3) / 16,
  (13 * N ** 2) / 48 - (3 * N ** 3) / 5,
  (61 * N ** 3) / 240,
];

function utmZone({ lat, lon }: Point): number {
  const isSouthWestNorway = lat >= 56 && lat < 64 && lon >= 3 && lon < 12;
  if (isSouthWestNorway) return 32;
  const isSvalbard = lat >= 72 && lon >= 0 && lon < 42;
  if (isSvalbard) return 31 + 2 * Math.floor((lon + 3) / 12);
  return Math.min(Math.floor((lon + 180) / 6) + 1, 60);
}

/** Null near the poles, where UTM is not defined. */
export function toUtm(point: Point): Utm | null {
  if (point.lat < -80 || point.lat > 84) return null;
  const zone = utmZone(point);
  const lon = (point.lon - (zone * 6 - 183)) * RADIANS;
  const sine = Math.sin(point.lat * RADIANS);
  const eccentricity = (2 * Math.sqrt(N)) / (1 + N);
  const conformal = Math.sinh(
    Math.atanh(sine) - eccentricity * Math.atanh(eccentricity * sine),
  );
  const xi = Math.atan2(conformal, Math.cos(lon));
  const eta = Math.atanh(Math.sin(lon) / Math.hypot(1, conformal));
  let east = eta;
  let north = xi;
  SERIES.forEach((factor, index) => {
    const order = 2 * (index + 1);
    east += factor * Math.cos(order * xi) * Math.sinh(order * eta);
    north += factor * Math.sin(order * xi) * Math.cosh(order * eta);
  });
  return {
    zone,
    band: BANDS.charAt(Math.floor((point.lat + 80) / 8)),
    easting: 500_000 + SCALED_RADIUS * east,
    northing: (point.lat < 0 ? 10_000_000 : 0) + SCALED_RADIUS * north,
  };
}

/** "42.80000, -1.45000" or "30T 626746 4739772": both to about a metre. */
export function formatCoordinates(
  point: Point,
  format: CoordinateFormat = 'decimal',
): string {
  const utm = format === 'utm' ? toUtm(point) : null;
  return utm
    ? `${utm.zone}${utm.band} ${Math.round(utm.easting)} ${Math.round(utm.northing)}`
    : `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
}

/** "85 m", "1.2 km", "37 km". */
export function formatDistance(metres: number): string {
  if (Math.round(metres) < 1_000) return `${Math.round(metres)} m`;
  return `${(metres / 1_000).toFixed(metres < 9_950 ? 1 : 0)} km`;
}

export const compassPoints = [
  'N',
  'NE',
  'E',
  'SE',
  'S',
  'SW',
  'W',
  'NW',
] as const;
export type CompassPoint = (typeof compassPoints)[number];

export function compassPoint(bearing: number): CompassPoint {
  return compassPoints[Math.round(bearing / 45) % 8] as CompassPoint;
}
