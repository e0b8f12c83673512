import { subtle } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { TextSource } from '@hunting/core/documents';
import { sql } from '../../database';
import { nullIfMissing } from '../../files/FileStore';
import type { Services } from '../../services';

const LOOK_AGAIN_MS = 60_000;

/** Reads documents' text files. One that is missing or damaged is logged, and gives null. */
export function textFileReader({
  database,
  files,
  log,
}: Services): (document: TextSource) => Promise<string | null> {
  const unreadableUntil = new Map<string, number>();

  async function readWhole(
    key: string,
    sha256: string,
  ): Promise<string | null> {
    const bytes = await buffer(await files.read(key));
    const digest = Buffer.from(await subtle.digest('SHA-256', bytes));
    return digest.toString('hex') === sha256 ? bytes.toString() : null;
  }

  return async ({ id, text_sha256 }) => {
    const version = `${id} ${text_sha256}`;
    if (performance.now() < (unreadableUntil.get(version) ?? 0)) return null;
    const row = await database.system.maybe<{ text_key: string }>(
      sql`select text_key from documents where id = ${id} and text_sha256 = ${text_sha256}`,
    );
    if (!row) return null;
    const text = await readWhole(row.text_key, text_sha256).catch(
      nullIfMissing,
    );
    if (text === null) {
      unreadableUntil.set(version, performance.now() + LOOK_AGAIN_MS);
      log.error(
        { document: id, file: row.text_key },
        'A text file is missing or damaged, so searches leave its document out',
      );
    }
    return text;
  };
}
