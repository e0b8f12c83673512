import { photoIdOf, photoSchema } from '@hunting/core/photos';
import * as z from 'zod';
import {
  changeRow,
  readCached,
  saveRows,
  whileWriting,
  type Identified,
} from '../../api/storage/cache';
import {
  ApiFailure,
  isRefusal,
  request,
  requestDone,
  upload as uploadFile,
  type Call,
} from '../../api/transport/client';
import { bestEffort } from '../../helpers/bestEffort';
import { fileSize } from '../../helpers/storage/files';
import {
  keptPhotoPath,
  unsentPhotoPath,
} from '../../helpers/storage/storagePaths';
import { strings } from '../../i18n';
import { recordIdsOf } from '../../reducers/uploads/steps';
import type { Fields, Upload, UploadStep } from '../../reducers/uploads/types';
import { uploadKinds } from './kinds';
import { noteSent } from './replay/journal';
import { sentWriteOf } from './replay/replayable';

export type SendOptions = Pick<Call, 'signal' | 'onProgress'> & {
  accountId: string;
};

const pathOf = ({ kind, recordId }: Upload): string => `/${kind}/${recordId}`;

const keyOf = (upload: Upload): Call['headers'] => ({
  'Idempotency-Key': upload.replayOf ?? upload.id,
});

function callFor(upload: Upload): Call {
  const { action, kind, payload } = upload;
  const body = uploadKinds[kind].bodyOf?.(upload) ?? payload;
  if (action !== 'create' && action !== 'import') {
    const headers = keyOf(upload);
    return { method: 'PUT', path: pathOf(upload), body, headers };
  }
  return {
    method: 'POST',
    path: upload.path ?? `/${kind}`,
    body: action === 'create' ? { ...body, id: upload.recordId } : body,
  };
}

/**
 * Only a refresh takes a photo off a record. The answer of a restored server may lack one that
 * only this phone still has, and the phone does not know of the restore yet.
 */
async function withKnownPhotos<
  Row extends Identified & { photo_paths?: string[] },
>(
  { kind, recordId }: Upload,
  answers: Row[],
  accountId: string,
): Promise<Row[]> {
  const rows = await readCached(uploadKinds[kind].list, accountId).catch(
    () => undefined,
  );
  const known = rows?.find(({ id }) => id === recordId)?.photo_paths ?? [];
  if (known.length === 0) return answers;
  return answers.map((row) => ({
    ...row,
    photo_paths: [...new Set([...(row.photo_paths ?? []), ...known])],
  }));
}

async function sendRecord(upload: Upload, options: SendOptions): Promise<void> {
  if (upload.action === 'delete') {
    const call = { ...options, path: pathOf(upload), headers: keyOf(upload) };
    await requestDone({ ...call, method: 'DELETE' });
    return;
  }
  const kind = uploadKinds[upload.kind];
  const schema = kind.answer ?? kind.list.item;
  const call = { ...options, ...callFor(upload) };
  const answers =
    upload.action === 'import'
      ? (
          await request({
            ...call,
            schema: z.object({ items: z.array(schema) }),
          })
        ).items
      : [await request({ ...call, schema })];
  await (kind.save
    ? bestEffort(kind.save(answers, options.accountId))
    : saveRows(
        kind.list,
        await withKnownPhotos(upload, answers, options.accountId),
        options.accountId,
      ));
  const sent = sentWriteOf(upload, answers as (Identified & Fields)[]);
  if (sent) await noteSent(options.accountId, sent);
}

function changePhotoPaths(
  { kind, recordId }: Upload,
  accountId: string,
  change: (paths: string[]) => string[],
): Promise<void> {
  return changeRow(
    uploadKinds[kind].list,
    recordId,
    (row) => ({ ...row, photo_paths: change(row.photo_paths ?? []) }),
    accountId,
  );
}

async function sendPhoto(
  upload: Upload,
  photoId: string,
  options: SendOptions,
): Promise<void> {
  const unsent = unsentPhotoPath(options.accountId, photoId);
  const kept = keptPhotoPath(options.accountId, photoId);
  if ((await fileSize(unsent)) === null) {
    // Moved means acknowledged: storage format 1 moved a photo before it rewrote the row.
    if ((await fileSize(kept)) !== null) return;
    throw new ApiFailure('refused', { message: strings.queue.photoMissing });
  }
  const { path } = await uploadFile({
    ...options,
    path: `${pathOf(upload)}/photos`,
    fields: { id: photoId },
    file: { path: unsent, name: `${photoId}.jpg`, type: 'image/jpeg' },
    schema: photoSchema,
  });
  await changePhotoPaths(upload, options.accountId, (paths) =>
    paths.includes(path) ? paths : [...paths, path],
  );
}

async function removePhoto(
  upload: Upload,
  photoId: string,
  options: SendOptions,
): Promise<void> {
  const path = `${pathOf(upload)}/photos/${photoId}`;
  await requestDone({ ...options, method: 'DELETE', path });
  const { kind, label, recordId } = upload;
  await noteSent(options.accountId, {
    kind,
    label,
    recordId,
    action: 'removal',
    photoId,
  });
  await changePhotoPaths(upload, options.accountId, (paths) =>
    paths.filter((each) => photoIdOf(each) !== photoId),
  );
}

/** The statuses of a photo that no Retry can cure. A missing file has none. */
const HOPELESS = [undefined, 415, 422];

/** Staff are told at once of a photo that is missing or that the server cannot read. */
async function sendOrRetractPhoto(
  upload: Upload,
  photoId: string,
  options: SendOptions,
): Promise<void> {
  try {
    await sendPhoto(upload, photoId, options);
  } catch (error) {
    const hopeless = isRefusal(error) && HOPELESS.includes(error.status);
    if (hopeless && uploadKinds[upload.kind].announcesPhotos) {
      await removePhoto(upload, photoId, options);
    }
    throw error;
  }
}

/** Sends one step and caches its answer, so that the record never drops out of sight. */
export function transmit(
  upload: Upload,
  step: UploadStep,
  options: SendOptions,
): Promise<void> {
  if (step.type === 'record') {
    const { list } = uploadKinds[upload.kind];
    return whileWriting(list, recordIdsOf(upload), () =>
      sendRecord(upload, options),
    );
  }
  const send = step.type === 'photo' ? sendOrRetractPhoto : removePhoto;
  return send(upload, step.photoId, options);
}
