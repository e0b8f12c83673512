import { constants, crc32, deflateRawSync } from 'node:zlib';
import { MEGABYTE } from '@hunting/core/limits';
import { Zip, type ZipInputFile } from 'fflate';

/** A true zip of one KML file of spaces, made by repeating one packed megabyte. */
export function zipOfSpaces(megabytes: number): Buffer {
  const spaces = Buffer.alloc(MEGABYTE, ' ');
  const packed = deflateRawSync(spaces, {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const repeats = Array.from({ length: megabytes }, () => packed);
  const file: ZipInputFile = {
    filename: 'doc.kml',
    compression: 8,
    size: megabytes * MEGABYTE,
    crc: repeats.reduce((sum) => crc32(spaces, sum), 0),
  };
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  zip.add(file);
  file.ondata(null, Buffer.concat([...repeats, deflateRawSync('')]), true);
  zip.end();
  return Buffer.concat(chunks);
}
