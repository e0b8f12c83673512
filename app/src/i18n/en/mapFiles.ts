import { counted, whole } from '../numbers';

export const mapFiles = {
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  tooLarge: (megabytes: number): string =>
    `A map file can be at most ${megabytes} MB.`,
  sending: 'Sending the file',
  reading: 'Reading the file',
  readSoFar: (done: number, total: number): string =>
    `Read ${whole(done)} of ${counted(total, 'ground')}`,
  failed: 'The file could not be read',
  needsSystem: 'Which coordinate system?',
  epsg: 'EPSG code',
  epsgHint:
    'Whoever made the file can tell you. ETRS89 / UTM zone 30N is 25830.',
  readAgain: 'Read the file',
};
