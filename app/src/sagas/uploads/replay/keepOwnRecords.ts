import { ApiFailure } from '../../../api/transport/client';
import { strings } from '../../../i18n';
import type { AppThunk } from '../../../reducers';
import { uploadsLoaded, uploadsSaved } from '../../../reducers/uploads';
import { isLost } from '../../../reducers/uploads/steps';
import type { Upload } from '../../../reducers/uploads/types';
import { storeAllOrNone } from '../enqueue';
import { loadUploads } from '../pendingUploads';
import { revise, withFreshAttempts } from '../revise';
import { askWhatIsAbsent, type Absent } from './absentIds';
import { readSentWrites, type SentWrite } from './journal';
import { letLoadGoFirst } from './loadFirst';
import {
  ownAmong,
  readOwnRecords,
  type OwnRecord,
  type RowsByKind,
} from './ownRecords';
import { planReplay } from './plan';

/** What a refresh tells before it erases anything. */
interface Warning {
  accountId: string;
  restored: boolean;
  /** At the end of a whole load, the rows that the server did not send. */
  lacking: RowsByKind;
}

function askAbout(
  accountId: string,
  records: OwnRecord[],
  sent: SentWrite[],
): Promise<Absent> {
  const ids = records.flatMap(({ row, photoIds }) => [row.id, ...photoIds]);
  const keys = [];
  for (const write of sent) {
    if (write.action !== 'create') ids.push(write.recordId);
    if (write.action === 'removal') ids.push(write.photoId);
    if (write.action === 'edit') keys.push(write.key);
  }
  return askWhatIsAbsent(accountId, ids, keys);
}

function wasRefused({ problem, photos }: Upload): boolean {
  return problem !== undefined || photos.some(({ refusal }) => refusal);
}

function queueWhatIsMissing(accountId: string, asked: OwnRecord[]): AppThunk {
  return async (dispatch, getState) => {
    const refuseIfSignedOut = (): void => {
      if (getState().device.accountId !== accountId) {
        throw new ApiFailure('unreachable');
      }
    };
    const sent = await readSentWrites(accountId);
    const absent = await askAbout(accountId, asked, sent);
    if (!getState().uploads.loaded) {
      const stored = await loadUploads(accountId);
      refuseIfSignedOut();
      dispatch(uploadsLoaded(stored));
    }
    // Read again, since the queue went on while the server was asked.
    const records = await readOwnRecords(accountId);
    refuseIfSignedOut();
    const { items: queue } = getState().uploads;
    const situation = { ...absent, accountId, records, sent, queue };
    const uploads = await planReplay(situation);
    // Creates last: after a kill, a stored create tells that the rest of its record is stored too.
    await storeAllOrNone(accountId, [...uploads].reverse());
    refuseIfSignedOut();
    letLoadGoFirst();
    dispatch(uploadsSaved(uploads));
    // What was sent before the phone knew may have been refused as not found.
    await dispatch(
      revise(accountId, (upload) =>
        isLost(upload) || !wasRefused(upload)
          ? upload
          : withFreshAttempts(upload),
      ),
    );
  };
}

/**
 * Queues what the server has lost, and resolves once that is on the disk. Until then the refresh
 * must erase nothing. Rejects with an `ApiFailure`, and may be repeated.
 */
export function keepOwnRecords({
  accountId,
  restored,
  lacking,
}: Warning): AppThunk {
  return async (dispatch) => {
    // The end of a restore's load finds what its start has dealt with, and its owner may have discarded.
    if (restored && Object.keys(lacking).length > 0) return;
    // With no cursor, as after version 0.1.0, missing rows are the only sign of a restore.
    if (!restored && ownAmong(lacking).length === 0) return;
    try {
      const asked = restored
        ? await readOwnRecords(accountId)
        : ownAmong(lacking);
      await dispatch(queueWhatIsMissing(accountId, asked));
    } catch (failure) {
      if (failure instanceof ApiFailure) throw failure;
      throw new ApiFailure('busy', { message: strings.queue.lost.noRoom });
    }
  };
}
