import type * as z from 'zod';
import {
  removeRow,
  saveRows,
  whileWriting,
  type CachedSource,
} from '../storage/cache';
import { refreshSoon } from '../storage/changes';
import { refreshPaths } from '../storage/queryClient';
import {
  isRefusal,
  repeatIfUnanswered,
  request,
  requestDone,
  upload,
} from '../transport/client';

/** The server reads a whole PDF before it answers. */
const UPLOAD_DEADLINE_MS = 180_000;

export interface StaffRecord {
  id: string;
  edit_version: number;
}

export interface PickedFile {
  uri: string;
  name: string;
  type: string;
  size?: number | null;
}

/** A form's `file`: the path of the stored one, one that has just been picked, or none. */
export type RecordFile = string | PickedFile | null;

/** One kind of record that staff publish. */
export interface StaffKind<Row extends StaffRecord> {
  /** Such as `/events`, where it is written. Staff read it under `/staff/events`. */
  path: string;
  /** Where staff read it, if not there. */
  readPath?: string;
  record: z.ZodType<Row>;
  /** The device's copy of the staff's list, if it keeps one. */
  list?: CachedSource<Row[]>;
  prepareFile?: (file: PickedFile) => Promise<PickedFile>;
}

export interface Save {
  /** The record as it was read, or a key that is the same for each attempt to create one. */
  target: StaffRecord | { writeKey: string };
  /** Of a stored record, only those that have changed. */
  fields: { file?: RecordFile };
  onProgress?: (fraction: number) => void;
}

/**
 * Every write of staff. One record shows in many lists, and a refusal too means that they are
 * behind, so whatever the outcome, all that is on screen is asked for again.
 */
export function staffWrite<Result>(
  write: () => Promise<Result>,
  list?: CachedSource<unknown>,
): Promise<Result> {
  const send = (): Promise<Result> => repeatIfUnanswered(write);
  return (list ? whileWriting(list, undefined, send) : send()).finally(() => {
    refreshSoon();
    void refreshPaths('/');
  });
}

/** Never a stored copy. Null once it has been deleted. */
export async function readCurrent<Row extends StaffRecord>(
  { path, readPath = `/staff${path}`, record }: StaffKind<Row>,
  id: string,
): Promise<Row | null> {
  try {
    return await request({ path: `${readPath}/${id}`, schema: record });
  } catch (failure) {
    if (isRefusal(failure) && failure.status === 404) return null;
    throw failure;
  }
}

/** The fields and the file go in one request, so that a save is whole or nothing. */
export async function saveStaffRecord<Row extends StaffRecord>(
  { path, record: schema, list, prepareFile }: StaffKind<Row>,
  { target, fields: { file, ...fields }, onProgress }: Save,
): Promise<Row> {
  const { body, ...call } =
    'id' in target
      ? {
          method: 'PUT' as const,
          path: `${path}/${target.id}`,
          body: {
            ...fields,
            edit_version: target.edit_version,
            remove_file: file === null || undefined,
          },
        }
      : {
          method: 'POST' as const,
          path,
          headers: { 'Idempotency-Key': target.writeKey },
          body: fields,
        };
  const picked = isPicked(file) && ((await prepareFile?.(file)) ?? file);
  return staffWrite(async () => {
    const saved = await (picked
      ? upload({
          ...call,
          schema,
          fields: { record: JSON.stringify(body) },
          file: picked,
          deadlineMs: UPLOAD_DEADLINE_MS,
          onProgress,
        })
      : request({ ...call, schema, body }));
    if (list) await saveRows(list, [saved]);
    return saved;
  }, list);
}

export function deleteStaffRecord<Row extends StaffRecord>(
  { path, list }: StaffKind<Row>,
  id: string,
): Promise<void> {
  return staffWrite(async () => {
    await requestDone({ method: 'DELETE', path: `${path}/${id}` });
    if (list) await removeRow(list, id);
  }, list);
}

export function isPicked(file: RecordFile | undefined): file is PickedFile {
  return typeof file === 'object' && file !== null;
}
