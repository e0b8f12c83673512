import { createReadStream } from 'node:fs';
import { mkdtemp, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { raw, type Session, setColumns, sql } from '../database';
import { BusyError } from '../errors/ApiError';
import { linesIn } from '../files/linesIn';
import type { Upload } from '../http';
import { toApiError } from '../http/toApiError';
import type { Services } from '../services';
import type { Ticket } from '../WaitingLine';
import { runInWorker } from '../workerPool';
import { type FileOrder, type ImportProgress, WORKER_LIMITS } from './orders';

const HEARTBEAT_MS = 500;

/** A kind of map file that staff review before it changes anything. */
export interface ImportKind<Report> {
  /** Has a row for each import, with its progress. */
  table: string;
  /** Gives the report, and writes a line of JSON for each row of `stagedTable`. */
  worker: string;
  stagedTable: string;
  stagedColumns: string;
  /** Small enough for other requests to get a turn on the embedded database's one connection. */
  batchBytes: number;
  /** More columns of an import that is ready. */
  columnsOf(report: Report): object;
}

/** Starts reading the file into the kind's staging table, and gives the import's id without waiting. */
export async function startImport<Report>(
  kind: ImportKind<Report>,
  db: Session,
  { log, database: { system } }: Services,
  file: Upload,
  choices: object,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    sql`insert into ${raw(kind.table)} default values returning id`,
  );
  // The upload itself is removed as soon as the request is answered.
  const folder = await mkdtemp(join(tmpdir(), 'import-'));
  const order = {
    path: join(folder, 'file'),
    outputPath: join(folder, 'rows'),
    choices,
  };
  await rename(file.path, order.path);

  // With no owner, so that an import that staff have left does not hold up their next file.
  const ticket = { ...file.ticket, owner: undefined };
  void stage(kind, system, id, order, ticket)
    .catch(async (error: unknown) => {
      const failure = toApiError(error);
      await system.batch([
        sql`update ${raw(kind.table)} set status = 'failed', failure = ${failure.body} where id = ${id}`,
        sql`delete from ${raw(kind.stagedTable)} where import_id = ${id}`,
      ]);
      if (failure.status >= 500 && !(error instanceof BusyError)) throw error;
    })
    .finally(() => rm(folder, { recursive: true }))
    .catch((error: unknown) =>
      log.error({ code: toApiError(error).code }, 'map import failed'),
    );
  return id;
}

async function stage<Report>(
  kind: ImportKind<Report>,
  db: Session,
  id: string,
  order: FileOrder<object>,
  ticket: Ticket,
): Promise<void> {
  const table = raw(kind.table);
  const staged = raw(kind.stagedTable);
  const columns = raw(kind.stagedColumns);
  // Reading the file and storing its shapes each count for half.
  let read: ImportProgress = { done: 0, total: 0 };
  let storedShare = 0;
  const heartbeat = setInterval(() => {
    const done = Math.floor((read.done * (1 + storedShare)) / 2);
    db.rows(
      sql`update ${table} set done = ${done}, total = ${read.total}, touched_at = now()
        where id = ${id} and status = 'reading'`,
    ).catch(() => undefined);
  }, HEARTBEAT_MS);

  try {
    const report = await runInWorker<Report, ImportProgress>(
      kind.worker,
      order,
      {
        ...WORKER_LIMITS,
        ticket,
        onProgress: (progress) => (read = progress),
      },
    );
    const { size } = await stat(order.outputPath);
    const text = createReadStream(order.outputPath, {
      highWaterMark: kind.batchBytes,
    });
    for await (const lines of linesIn(text)) {
      const rows = `[${lines.join()}]`;
      await db.rows(sql`
        insert into ${staged} (import_id, ${columns})
        select ${id}, ${columns} from json_populate_recordset(null::${staged}, ${rows})`);
      storedShare += rows.length / size;
    }
    await db.rows(sql`
      update ${table} set status = 'ready', report = ${report}, done = ${read.total},
        total = ${read.total}, ${setColumns(kind.columnsOf(report))}, touched_at = now()
      where id = ${id}`);
  } finally {
    clearInterval(heartbeat);
  }
}
