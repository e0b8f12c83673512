import { counted, whole } from '../numbers';

export const mapFiles = {
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  tooLarge: (megabytes: number): string =>
    `A map file can be at most ${megabytes} MB.`,
  sending: 'Sending the file',
  reading: 'Reading the file',
  readSoFar: (done: number, total: number): string =>
    `Read ${whole(done)} of ${counted(total, 'shape')}`,
  failed: 'The file could not be read',
  needsSystem: 'Which coordinate system?',
  epsg: 'EPSG code',
  epsgHint:
    'Whoever made the file can tell you. ETRS89 / UTM zone 30N is 25830.',
  readAgain: 'Read the file',
  needsEncoding: 'Which encoding?',
  encoding: 'Text encoding',
  encodingHint:
    'It decides how accents are read. Files from Windows are mostly Windows-1252.',
  settings: 'Columns and text',
  nameInUse: (field: string | null): string => `Name: ${field ?? 'none'}`,
  nameColumn: 'Column with the name',
  noColumn: 'None',
  column: (field: string, example: string): string => `${field} (${example})`,
  needsColumns: 'Which columns hold the position?',
  latColumn: 'Column with the latitude, or Y',
  lonColumn: 'Column with the longitude, or X',
  positionInUse: (lat: string | null, lon: string | null): string =>
    `Latitude: ${lat ?? 'none'} · Longitude: ${lon ?? 'none'}`,
  skipped: (value: number): string => `${counted(value, 'item')} skipped`,
  skippedTitle: 'Skipped',
  moreSkipped: (value: number): string => `And ${whole(value)} more.`,
  view: {
    partial: (shown: number, all: number): string =>
      `${whole(shown)} of the ${whole(all)} in view are drawn. Zoom in for the rest.`,
    failed: 'This part of the map could not be loaded.',
  },
  tickAll: 'Tick all',
  tickNone: 'Untick all',
};
