import type { Geometry, Position } from 'geojson';

export interface MapFeature {
  /** The feature's columns as text. Empty and nested values are left out. */
  properties: Record<string, string>;
  hasPolygons: boolean;
  /**
   * The shape in WGS84 `[lon, lat]`, or null when the feature has none. It is worked out on
   * each call, so that a large file is never in memory as coordinates all at once.
   */
  geometry: () => Geometry | null;
}

export interface MapFileOptions {
  /** Overrides the coordinate system that a GeoJSON file or shapefile declares. */
  epsg?: number | undefined;
}

export type ToWgs84 = (x: number, y: number) => Position;
