import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { setColumns, sql } from '../../../database';
import { newFileKey } from '../../../files';
import { newSpoolPath } from '../../../files/spool';
import type { Services } from '../../../services';
import { runInBackground } from '../../../workerPool';
import type { PdfOrder } from '../../../workers/readPdf';
import type { PagesOrder } from '../../../workers/recognisePages';
import { type Edition, READING_CAPS, type RecognisedPage } from '../edition';
import { TRIES, Turn } from './Turn';

/** A worker begins pages for this long, and then the other documents have their turn. */
const SECONDS_A_TURN = 30;
const RECOGNISING_CAPS = { seconds: 300, megabytes: 1024 };

/** A worker that dies or runs past its caps costs the page that it was on one of its tries. */
async function recognise(
  { database: { system }, log }: Services,
  turn: Turn,
  path: string,
  pages: number[],
): Promise<void> {
  const saves: Promise<unknown>[] = [];
  const change = (page: number, columns: object): Promise<unknown> =>
    system.rows(sql`update scanned_pages set ${setColumns(columns)}
      where document_id = (${turn.held}) and page = ${page}`);
  try {
    await runInBackground<void, RecognisedPage>(
      'recognisePages',
      { path, pages, seconds: SECONDS_A_TURN } satisfies PagesOrder,
      {
        ...RECOGNISING_CAPS,
        ticket: { signal: turn.signal },
        onProgress({ page, text }) {
          const save = change(page, { text });
          // Awaited below.
          save.catch(() => undefined);
          saves.push(save);
        },
      },
    );
  } catch (err) {
    if (turn.signal.aborted) return;
    const page = pages[saves.length];
    log.warn({ err, document: turn.documentId, page }, 'A scan was not read');
    if (page) await change(page, { failures: sql`failures + 1` });
  } finally {
    await Promise.all(saves);
  }
}

/** Changes the text alone, so the document keeps its version and its edit version. */
async function publish(
  { database: { system }, files }: Services,
  { documentId: id, held }: Turn,
  { facts, textFile }: Edition,
  storedHash: string,
): Promise<void> {
  const { searchable, reader_version, text_sha256, text_size_bytes } = facts;
  const text_key = text_sha256 === storedHash ? undefined : newFileKey();
  if (text_key) await files.put(text_key, textFile);
  const text = text_key && { text_key, text_sha256, text_size_bytes };
  // After an outage the row may have been written after all, so the nightly sweep decides.
  const [, published] = await system.batch([
    // Locked in the order of a new version: the document, then its reading.
    sql`select from documents where id = ${id} for no key update`,
    sql`update documents set ${setColumns({ searchable, reader_version, ...text })}
      where id = (${held}) returning id`,
    sql`delete from scanned_pages where document_id = (${held}) and text is not null`,
    sql`delete from document_readings
      where document_id = (${held}) and not exists (select from scanned_pages where document_id = ${id})`,
  ]);
  if (text_key && published?.length === 0) await files.remove(text_key);
}

/** Lists a document's scans, or recognises some of them, or gives the document its text. */
async function step(
  services: Services,
  turn: Turn,
  path: string,
): Promise<void> {
  const { system } = services.database;
  const stored = await system.maybe<{
    pdf_key: string;
    text_sha256: string;
    listed: boolean;
    waiting: number[];
  }>(sql`
    select pdf_key, text_sha256, exists (select from scanned_pages where document_id = id) as listed,
      to_json(array(select page from scanned_pages where document_id = id and text is null
        and failures < ${TRIES} order by failures, page)) as waiting
    from documents where id = (${turn.held})`);
  if (!stored) return;
  await pipeline(
    await services.files.read(stored.pdf_key),
    createWriteStream(path, { mode: 0o600 }),
    { signal: turn.signal },
  );
  if (stored.waiting.length > 0)
    return recognise(services, turn, path, stored.waiting);

  const recognised = stored.listed
    ? await system.rows<RecognisedPage>(sql`select page, text from scanned_pages
        where document_id = ${turn.documentId} and text is not null order by page`)
    : undefined;
  const edition = await runInBackground<Edition, never>(
    'readPdf',
    { path, recognised } satisfies PdfOrder,
    { ...READING_CAPS, ticket: { signal: turn.signal } },
  );
  if (edition.scans.length === 0)
    return publish(services, turn, edition, stored.text_sha256);
  await system.rows(sql`insert into scanned_pages (document_id, page)
    select document_id, unnest(${edition.scans}::int[]) from (${turn.held}) as held`);
}

/** Takes one step with one document. False if none was due. */
export async function readNextDocument(
  services: Services,
  stopping = new AbortController().signal,
): Promise<boolean> {
  const turn = await Turn.take(services.database.system, stopping);
  if (!turn) return false;
  const path = newSpoolPath();
  let failed = false;
  try {
    await step(services, turn, path);
  } catch (err) {
    failed = !turn.signal.aborted;
    if (failed)
      services.log.error(
        { err, document: turn.documentId },
        'A document was not read',
      );
  } finally {
    await Promise.all([turn.end({ failed }), rm(path, { force: true })]);
  }
  return true;
}

/** Recognises scans, and reads again what an older reader stored, until nothing is due. */
export async function readDocuments(
  services: Services,
  stopping = new AbortController().signal,
): Promise<void> {
  while (!stopping.aborted && (await readNextDocument(services, stopping)));
}
