import type { Position } from '@hunting/core/geometry';
import { type ApiError, refusal } from '../../errors/ApiError';

export interface CoordinateSystem {
  /** Overwrites each position with its WGS84 `[lon, lat]`. */
  convert(positions: Position[]): void;
  /** Where the system is meant to be used, if that is known. */
  latitudes?: [south: number, north: number] | undefined;
}

export function inDegrees(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

export function misfit(label: string): ApiError {
  return refusal('coordinate_system_unusable.misfit', { system: label });
}
