import { strings } from '../../../i18n';
import {
  isUnsentCreate,
  isWaitingDelete,
  LOST_CODE,
  LOST_IN_PART_CODE,
  recordIdsOf,
} from '../../../reducers/uploads/steps';
import type {
  Fields,
  Upload,
  UploadProblem,
  Write,
} from '../../../reducers/uploads/types';
import { groupBy } from '../../../reducers/uploads/unsentState';
import { uploadOf } from '../enqueue';
import { uploadKinds } from '../kinds';
import type { Absent } from './absentIds';
import type { SentWrite } from './journal';
import { makePhotosUnsent, type OwnRecord } from './ownRecords';
import { replayable, withValuesOf } from './replayable';

// The uploads that give a restored server what it lacks. What is in the queue already is left
// out, so planning again after a kill, or after a second restore, adds nothing twice.

/** All of it goes before the writes that were waiting. Deletes make room, and markers name their ground. */
const ORDER = { delete: 0, grounds: 1, create: 2, rest: 3, journal: 4 };

/** More plain records than this go as imports, so that thousands do not fill the queue's storage. */
const MOST_SENT_SINGLY = 20;

const LOST: UploadProblem = {
  type: 'refused',
  code: LOST_CODE,
  message: strings.queue.lost.reason,
};
const LOST_IN_PART: UploadProblem = {
  type: 'refused',
  code: LOST_IN_PART_CODE,
  message: strings.queue.lost.noCopy,
};

export interface Situation extends Absent {
  accountId: string;
  records: OwnRecord[];
  sent: SentWrite[];
  queue: Upload[];
}

function replay(write: Write, order: number, key?: string): Upload {
  const upload = uploadOf(write, []);
  return { ...upload, order, replayOf: key ?? upload.id };
}

/** A create that this phone did not make is no replay: it waits for its owner, and is then theirs. */
function creation(write: Write, madeHere: boolean): Upload {
  const order = write.kind === 'grounds' ? ORDER.grounds : ORDER.create;
  const upload = replay(write, order);
  return madeHere ? upload : { ...upload, replayOf: undefined, problem: LOST };
}

/** The record as the phone last saw it, under its own id, and then its checks. */
async function remake(
  { kind, row }: OwnRecord,
  photo_ids: string[],
  awaited: string[],
  madeHere: boolean,
  accountId: string,
): Promise<Upload[]> {
  const { whole, copy, origin, announcesPhotos } = uploadKinds[kind];
  const record = whole ? await whole(row, accountId) : row;
  if (!record) {
    const write = { kind, recordId: row.id, label: String(row.name) };
    const shell = creation({ ...write, action: 'create', payload: {} }, false);
    return [{ ...shell, damaged: true, problem: LOST_IN_PART }];
  }
  const [first, ...rest] = copy(row.id, { ...record, photo_ids }, accountId);
  const made = creation(first as Write, madeHere);
  const payload = {
    ...replayable(made.payload),
    ...origin?.(row),
    ...(announcesPhotos && { photo_ids: [...photo_ids, ...awaited] }),
  };
  return [
    { ...made, payload, backup: { photo_ids } },
    ...rest
      .map((write) => replay(write, ORDER.rest))
      .map((edit) => ({
        ...edit,
        payload: { ...replayable(edit.payload), saved_at: row.updated_at },
      })),
  ];
}

function photosOf({ kind, row }: OwnRecord, photoIds: string[]): Upload {
  const label = uploadKinds[kind].labelOf(row);
  const write = { kind, label, recordId: row.id, payload: {}, photoIds };
  return {
    ...replay({ ...write, action: 'edit' }, ORDER.rest),
    recordSent: true,
  };
}

function madeOnThisPhone({ sent, queue }: Situation): Set<string> {
  return new Set([
    ...sent.flatMap((write) =>
      write.action === 'create' ? write.recordIds : [],
    ),
    ...queue.filter(({ action }) => action === 'create').flatMap(recordIdsOf),
  ]);
}

async function planRecords(
  situation: Situation,
  records: OwnRecord[],
): Promise<Upload[]> {
  const { accountId, missing, queue } = situation;
  const madeHere = madeOnThisPhone(situation);
  const waiting = groupBy(queue, recordIdsOf);
  const uploads: Upload[] = [];
  for (const record of records) {
    const { id } = record.row;
    const own = waiting.get(id) ?? [];
    const awaited = own.flatMap(({ photos }) => photos.map(({ id }) => id));
    const photoIds = await makePhotosUnsent(
      record.photoIds.filter(
        (photoId) => missing.has(photoId) && !awaited.includes(photoId),
      ),
      accountId,
    );
    if (missing.has(id) && !own.some(isUnsentCreate)) {
      uploads.push(
        ...(await remake(
          record,
          photoIds,
          awaited,
          madeHere.has(id),
          accountId,
        )),
      );
    } else if (photoIds.length > 0) {
      uploads.push(photosOf(record, photoIds));
    }
  }
  return uploads;
}

/** A record that is made again has the phone's latest values, which its older edits must not undo. */
function asLastSeen(payload: Fields, row: Fields | undefined): Fields {
  const savedAt = Date.parse(payload.saved_at as string);
  return row && Date.parse(row.updated_at as string) >= savedAt
    ? withValuesOf(row, payload)
    : payload;
}

/** The id by which the server knows that it has this write. */
function traceOf(write: Exclude<SentWrite, { action: 'create' }>): string {
  if (write.action === 'edit') return write.key;
  return write.action === 'removal' ? write.photoId : write.recordId;
}

function planJournal(
  { sent, queue, missing, deleted }: Situation,
  records: OwnRecord[],
  erased: Set<string>,
): Upload[] {
  const rows = new Map(records.map(({ row }) => [row.id, row]));
  const coming = new Set(queue.filter(isUnsentCreate).flatMap(recordIdsOf));
  const planned = new Set(
    queue.flatMap((upload) => [
      ...upload.removedPhotoIds,
      ...(isWaitingDelete(upload) ? [upload.recordId] : []),
      ...(upload.recordSent ? [] : [upload.replayOf ?? upload.id]),
    ]),
  );
  return sent.flatMap((write, index) => {
    if (write.action === 'create') return [];
    const trace = traceOf(write);
    if (planned.has(trace)) return [];
    planned.add(trace);
    const { kind, label, recordId } = write;
    const base = { kind, label, recordId };
    if (deleted.has(recordId) || deleted.has(trace)) return [];
    if (write.action === 'delete') {
      return [replay({ ...base, action: 'delete' }, ORDER.delete)];
    }
    if (erased.has(recordId)) return [];
    const isLost = missing.has(recordId);
    // Missing here too: it was deleted on another phone, or its copy was discarded.
    if (isLost && !rows.has(recordId) && !coming.has(recordId)) return [];
    const order = ORDER.journal + index;
    if (write.action === 'removal') {
      const removal = { payload: {}, removedPhotoIds: [write.photoId] };
      return [replay({ ...base, action: 'edit', ...removal }, order)];
    }
    if (!missing.has(write.key)) return [];
    const row = isLost ? rows.get(recordId) : undefined;
    const payload = asLastSeen(replayable(write.payload), row);
    return [replay({ ...base, action: 'edit', payload }, order, write.key)];
  });
}

/** Turns the creates that nothing else depends on into imports, where there are many. */
function inBatches(uploads: Upload[], queue: Upload[]): Upload[] {
  const byRecord = groupBy([...uploads, ...queue], recordIdsOf);
  const plain = uploads.filter(
    ({ kind, action, recordId, photos }) =>
      uploadKinds[kind].batches &&
      action === 'create' &&
      photos.length === 0 &&
      byRecord.get(recordId)?.length === 1,
  );
  if (plain.length <= MOST_SENT_SINGLY) return uploads;
  const batched = new Set(plain);
  const groups = groupBy(plain, ({ kind, problem }) => [`${kind} ${!problem}`]);
  return [
    ...[...groups.values()].flatMap((group) => {
      const [{ kind, problem, shows }] = group as [Upload];
      const items = group.map(({ recordId, payload }) => ({
        ...payload,
        id: recordId,
      }));
      const writes = uploadKinds[kind].batches?.(items, shows) ?? [];
      return writes.map((write) => creation(write, !problem));
    }),
    ...uploads.filter((upload) => !batched.has(upload)),
  ];
}

/** Also copies the photos that the uploads name. Rejects if the device is full. */
export async function planReplay(situation: Situation): Promise<Upload[]> {
  const { sent, deleted, queue } = situation;
  const erased = new Set(
    sent.flatMap((write) => (write.action === 'delete' ? write.recordId : [])),
  );
  const records = situation.records.filter(
    ({ row: { id } }) => !deleted.has(id) && !erased.has(id),
  );
  const uploads = [
    ...(await planRecords(situation, records)),
    ...planJournal(situation, records, erased),
  ];
  return inBatches(uploads, queue);
}
