import { crc32 } from 'node:zlib';
import { limits, MEGABYTE } from '@hunting/core/limits';
import yauzl from 'yauzl';
import { ApiError, refusal } from '../errors/ApiError';

const MAC_METADATA = /(^|\/)(__macosx\/|\._)/;

/** The files of a zip whose lower-cased path matches `wanted`, by that path. */
export async function readArchive(
  bytes: Buffer,
  wanted: RegExp,
): Promise<Map<string, Buffer>> {
  try {
    const zip = await yauzl.fromBufferPromise(bytes);
    const entries = new Map<string, yauzl.Entry>();
    let unpackedBytes = 0;
    for await (const entry of zip.eachEntry()) {
      unpackedBytes += entry.uncompressedSize;
      const path = entry.fileName.toLowerCase();
      if (wanted.test(path) && !MAC_METADATA.test(path)) {
        entries.set(path, entry);
      }
    }
    // yauzl stops an entry that outgrows its stated size, so the sum can be trusted.
    if (unpackedBytes > limits.mapFileUnpackedBytes) {
      throw refusal('map_file_too_large.zip', {
        megabytes: limits.mapFileUnpackedBytes / MEGABYTE,
      });
    }
    const files = new Map<string, Buffer>();
    for (const [path, entry] of entries) {
      files.set(path, await unpack(zip, entry));
    }
    return files;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw refusal('unreadable_map_file.zip');
  }
}

async function unpack(zip: yauzl.ZipFile, entry: yauzl.Entry): Promise<Buffer> {
  if (entry.isEncrypted()) {
    throw refusal('unreadable_map_file.password');
  }
  const content = Buffer.allocUnsafe(entry.uncompressedSize);
  let filled = 0;
  for await (const chunk of await zip.openReadStreamPromise(entry)) {
    filled += (chunk as Buffer).copy(content, filled);
  }
  if (crc32(content) !== entry.crc32) throw new Error('Wrong checksum');
  return content;
}
