import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import { refreshStatus } from '../../../api/storage/changes';
import type { AppThunk } from '../../../reducers';
import {
  afterStep,
  isLost,
  recordIdsOf,
} from '../../../reducers/uploads/steps';
import type { Upload } from '../../../reducers/uploads/types';
import { revise, withFreshAttempts } from '../revise';
import { askWhatIsAbsent } from './absentIds';
import { readOwnRecords } from './ownRecords';

export function finishedRefreshes(): EventChannel<true> {
  return eventChannel<true>((emit) => {
    let { checkedAt } = refreshStatus.snapshot();
    return refreshStatus.subscribe(() => {
      const before = checkedAt;
      ({ checkedAt } = refreshStatus.snapshot());
      if (checkedAt !== before) emit(true);
    });
  }, buffers.sliding(1));
}

/** A restore has lost its record or that record's delete, and another phone may yet send either. */
function wasNotFound({ problem }: Upload): boolean {
  return problem?.code === 'not_found';
}

async function listedAmong(
  uploads: Upload[],
  accountId: string,
): Promise<Upload[]> {
  const records = await readOwnRecords(accountId);
  const listed = new Set(records.map(({ row }) => row.id));
  return uploads.filter((upload) =>
    recordIdsOf(upload).every((id) => listed.has(id)),
  );
}

/**
 * Lets go of the lost records that another phone has since sent again, or deleted. With `onlyListed`,
 * it asks only about those that a refresh has brought back, so that a poll stays one request.
 */
export function recheckLost(accountId: string, onlyListed: boolean): AppThunk {
  return async (dispatch, getState) => {
    const lost = getState().uploads.items.filter(
      (upload) => isLost(upload) || wasNotFound(upload),
    );
    if (lost.length === 0) return;
    const asked = onlyListed ? await listedAmong(lost, accountId) : lost;
    const { missing, deleted } = await askWhatIsAbsent(
      accountId,
      asked.flatMap(recordIdsOf),
    );
    await dispatch(
      revise(accountId, (upload) => {
        if (upload.replayOf && deleted.has(upload.recordId)) return null;
        const ids = asked.includes(upload) ? recordIdsOf(upload) : [];
        if (ids.length === 0 || ids.some((id) => missing.has(id)))
          return upload;
        if (wasNotFound(upload)) return withFreshAttempts(upload);
        if (deleted.has(upload.recordId)) return null;
        // Its photos still go, since this phone may have some that the other lacks.
        return {
          ...afterStep(upload, { type: 'record' }),
          problem: undefined,
          replayOf: upload.id,
        };
      }),
    );
  };
}
