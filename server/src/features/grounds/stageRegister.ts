import { createReadStream } from 'node:fs';
import { mkdtemp, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FileReport, ImportChoices } from '@hunting/core/grounds';
import { MEGABYTE } from '@hunting/core/limits';
import { raw, type Session, sql } from '../../database';
import { BusyError } from '../../errors/ApiError';
import { linesIn } from '../../files/linesIn';
import type { Upload } from '../../http';
import { toApiError } from '../../http/toApiError';
import type { Services } from '../../services';
import type { Ticket } from '../../WaitingLine';
import { runInWorker } from '../../workerPool';
import {
  type GroundFileOrder,
  type RegisterProgress,
  WORKER_LIMITS,
} from './import/orders';

const HEARTBEAT_MS = 500;
/** Small enough for other requests to get a turn on the embedded database's one connection. */
const BATCH_BYTES = MEGABYTE;

const stagedColumns = raw(
  'name, registry_code, area_ha, bbox, digest, to_check, notes, sketch, boundary',
);

/** Starts reading a register into `staged_grounds`, and gives the import's id without waiting. */
export async function startRegisterImport(
  db: Session,
  { log, database: { system } }: Services,
  file: Upload,
  choices: ImportChoices,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    sql`insert into register_imports default values returning id`,
  );
  // The upload itself is removed as soon as the request is answered.
  const folder = await mkdtemp(join(tmpdir(), 'register-'));
  const order = {
    path: join(folder, 'file'),
    outputPath: join(folder, 'rows'),
    choices,
  };
  await rename(file.path, order.path);

  // With no owner, so that an import that staff have left does not hold up their next file.
  const ticket = { ...file.ticket, owner: undefined };
  void stage(system, id, order, ticket)
    .catch(async (error: unknown) => {
      const failure = toApiError(error);
      await system.batch([
        sql`update register_imports set status = 'failed', failure = ${failure.body} where id = ${id}`,
        sql`delete from staged_grounds where import_id = ${id}`,
      ]);
      if (failure.status >= 500 && !(error instanceof BusyError)) throw error;
    })
    .finally(() => rm(folder, { recursive: true }))
    .catch((error: unknown) =>
      log.error({ code: toApiError(error).code }, 'register import failed'),
    );
  return id;
}

async function stage(
  db: Session,
  id: string,
  order: GroundFileOrder,
  ticket: Ticket,
): Promise<void> {
  // Reading the file and storing its grounds each count for half.
  let read: RegisterProgress = { done: 0, total: 0 };
  let storedShare = 0;
  const heartbeat = setInterval(() => {
    const done = Math.floor((read.done * (1 + storedShare)) / 2);
    db.rows(
      sql`update register_imports set done = ${done}, total = ${read.total}, touched_at = now()
        where id = ${id} and status = 'reading'`,
    ).catch(() => undefined);
  }, HEARTBEAT_MS);

  try {
    const report = await runInWorker<FileReport, RegisterProgress>(
      'groundRegister',
      order,
      {
        ...WORKER_LIMITS,
        ticket,
        onProgress: (progress) => (read = progress),
      },
    );
    const { size } = await stat(order.outputPath);
    const text = createReadStream(order.outputPath, {
      highWaterMark: BATCH_BYTES,
    });
    for await (const lines of linesIn(text)) {
      const rows = `[${lines.join()}]`;
      await db.rows(sql`
        insert into staged_grounds (import_id, ${stagedColumns})
        select ${id}, ${stagedColumns} from json_populate_recordset(null::staged_grounds, ${rows})`);
      storedShare += rows.length / size;
    }
    const codes = report.skipped.flatMap(({ code }) => code ?? []);
    const names = report.skipped.flatMap(({ code, name }) =>
      code ? [] : name,
    );
    await db.rows(sql`
      update register_imports set status = 'ready', report = ${report}, done = ${read.total},
        total = ${read.total}, unread_codes = ${codes}, unread_names = ${names}, touched_at = now()
      where id = ${id}`);
  } finally {
    clearInterval(heartbeat);
  }
}

export async function forgetOldRegisterImports({
  database,
}: Services): Promise<void> {
  await database.system.rows(
    sql`delete from register_imports where touched_at < now() - interval '1 day'`,
  );
}
