export const MEGABYTE = 1024 * 1024;

export const limits = {
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  photosPerRecord: 5,
  pdfBytes: 50 * MEGABYTE,
  pdfPages: 2_000,
  mapFileBytes: 100 * MEGABYTE,
  mapFileUnpackedBytes: 500 * MEGABYTE,
  spreadsheetBytes: 50 * MEGABYTE,
  spreadsheetRows: 250_000,
  verticesPerGround: 100_000,
  verticesPerImportedZone: 250_000,
  zonesPerLayer: 250_000,
  zoneDistanceMetres: 50_000,
  surroundingsBytes: 32 * MEGABYTE,
  markersPerMember: 10_000,
  incidentsPerDay: 100,
} as const;
