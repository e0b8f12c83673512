import type { Position } from '@hunting/core/geometry';
import type { Geometry } from 'geojson';
import type { TextReader } from './text';

export interface MapFeature {
  /** The feature's columns as text. Empty and nested values are left out. */
  properties: Record<string, string>;
  /** The name of the KML folder that it stands in. */
  folder?: string | undefined;
  hasPolygons: boolean;
  /** Why a feature that should have a shape has none, as a reason for skipping it. */
  fault?: string;
  /**
   * The shape in WGS84 `[lon, lat]`, or null when the feature has none. It is worked out on
   * each call, so that a large file is never in memory as coordinates all at once.
   */
  geometry: () => Geometry | null;
}

export interface MapFile {
  features: MapFeature[];
  /** What the text was read as, when choosing another encoding could change it. */
  encoding: string | null;
}

/** What each format's reader is given. */
export interface Reading {
  /** Overrides the coordinate system that the file declares. */
  epsg: number | undefined;
  text: TextReader;
}

/** Overwrites each `[x, y]` with its `[lon, lat]`, and returns the same list. */
export type ToWgs84 = (positions: Position[]) => Position[];
