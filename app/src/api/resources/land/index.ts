import { groundSchema } from '@hunting/core/grounds';
import type { Steps } from '@hunting/core/land';
import {
  nearZoneSchema,
  type Surroundings,
  surroundingsSchema,
} from '@hunting/core/zones';
import * as z from 'zod';
import { inSteps } from '../../../helpers/inSteps';
import { changeCached, type FetchedSource } from '../../storage/cache';
import {
  dropTable,
  loadTable,
  readTableFile,
  tableKey,
} from '../../storage/cache/tables';
import { keyOf, show, writeInTurn } from '../../storage/cache/localCache';
import { ApiFailure, requestIfChanged } from '../../transport/client';
import {
  headOf,
  parseSurroundings,
  printSurroundings,
} from './surroundingsFile';

const replySchema = surroundingsSchema.extend({
  neighbours: z.array(z.unknown()),
  zones: z.array(z.unknown()),
});

/** A copy that lacked one zone would look whole, so one that cannot be read fails them all. */
function* checked<Row>(
  schema: z.ZodType<Row>,
  records: unknown[],
): Steps<Row[]> {
  const rows: Row[] = [];
  for (const record of records) {
    const { data } = schema.safeParse(record);
    if (!data) throw new ApiFailure('unreachable');
    rows.push(data);
    yield;
  }
  return rows;
}

/** A ground's neighbours, and staff's zones around it. The member's own zones are a list apart. */
export function surroundingsRecord(id: string): FetchedSource<Surroundings> {
  const path = `/grounds/${id}/surroundings`;
  return {
    name: `surroundings/${id}`,
    path,
    access: 'member',
    load: (key) => loadTable(key, (text) => inSteps(parseSurroundings(text))),
    print: (table) => inSteps(printSurroundings(table)),
    async fetch(accountId, etag) {
      const reply = await requestIfChanged(
        { path, query: { own: false }, schema: replySchema, accountId },
        etag,
      );
      if (!reply) return null;
      const { value } = reply;
      const neighbours = await inSteps(checked(groundSchema, value.neighbours));
      const zones = await inSteps(checked(nearZoneSchema, value.zones));
      return { ...reply, value: { ...value, neighbours, zones } };
    },
  };
}

/** Rejects if they cannot be fetched, or cannot be written to the device. */
export async function downloadSurroundings(
  id: string,
  accountId: string,
): Promise<void> {
  const source = surroundingsRecord(id);
  const fresh = await source.fetch(accountId, null);
  await changeCached(source, () => fresh?.value, accountId);
}

/** Unlike `saveRecord`, it does not read what it erases. */
export async function forgetSurroundings(
  id: string,
  accountId: string,
): Promise<void> {
  const source = surroundingsRecord(id);
  show(source, accountId, null);
  await writeInTurn(accountId, () => dropTable(keyOf(source, accountId)));
}

/** From the file itself, after any write that is under way, since what is on screen may be in memory only. */
export async function readStoredStamp(
  id: string,
  accountId: string,
): Promise<string | null> {
  let stamp: string | null = null;
  await writeInTurn(accountId, async () => {
    const text = await readTableFile(
      tableKey(accountId, surroundingsRecord(id).name),
    );
    stamp = text === null ? null : headOf(text).rows.stamp;
  }).catch(() => undefined);
  return stamp;
}

export async function firstWithSurroundings(
  ids: string[],
  accountId: string,
): Promise<string | null> {
  for (const id of ids) if (await readStoredStamp(id, accountId)) return id;
  return null;
}
