import type { Position } from '@hunting/core/geometry';
import { type ApiError, refusal } from '../../errors/ApiError';

export interface CoordinateSystem {
  /** Overwrites each position with its WGS84 `[lon, lat]`. */
  convert(positions: Position[]): void;
  /** Where the system is meant to be used, if that is known. */
  latitudes?: [south: number, north: number] | undefined;
}

/** WGS84, ETRS89 and NAD83 in a .prj. They agree to a metre or two. */
export const SAME_DATUM =
  /DATUM\["(D_)?(WGS_1984|ETRS_1989|European_Terrestrial_Reference_System_1989|North_American(_Datum)?_1983)",\s*SPHEROID\["[^"]*",\s*6378137(\.0*)?,\s*298\.2572/;

export function inDegrees(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

export function misfit(label: string): ApiError {
  return refusal('coordinate_system_unusable.misfit', { system: label });
}

/** The part of proj4 that turns metres into radians. */
export interface Projection {
  to_meter?: number;
  inverse(point: { x: number; y: number }): { x: number; y: number } | null;
}
