import { changeCached } from '../../api/storage/cache';
import { bestEffort } from '../../helpers/bestEffort';
import { strings } from '../../i18n';
import type { AppThunk } from '../../reducers';
import { DELETED_CODE, isWaitingDelete } from '../../reducers/uploads/steps';
import type { Upload, UploadProblem } from '../../reducers/uploads/types';
import { uploadKinds } from './kinds';
import { noteSent } from './replay/journal';
import { inTurnOnRecord, revise, uploadsOf } from './revise';

const GONE: UploadProblem = {
  type: 'refused',
  code: DELETED_CODE,
  message: strings.queue.gone.label,
};

async function forgetRecord(
  { kind, recordId }: Upload,
  accountId: string,
): Promise<void> {
  const { list, forget } = uploadKinds[kind];
  if (forget) await bestEffort(forget(recordId, accountId));
  await changeCached(
    list,
    (rows) => rows?.filter(({ id }) => id !== recordId),
    accountId,
  );
}

/**
 * The server has deleted the record. If its owner asked for that, its unsent work is erased, and
 * otherwise it waits for their decision. Rejects, leaving the delete queued, while the stored
 * list would bring the record back at the next start.
 */
export function settleDeleted(accountId: string, upload: Upload): AppThunk {
  const { kind, label, recordId } = upload;
  return (dispatch, getState) =>
    inTurnOnRecord(recordId, async () => {
      const change = (next: (own: Upload) => Upload | null): Promise<void> =>
        dispatch(
          revise(accountId, (each) =>
            each.recordId === recordId ? next(each) : each,
          ),
        );
      await noteSent(accountId, { kind, label, recordId, action: 'delete' });
      // A replay is older than the delete, so nobody is asked about it.
      const own = uploadsOf(getState(), recordId).filter(
        ({ replayOf }) => !replayOf,
      );
      const wanted =
        !own.some(isWaitingDelete) &&
        own.some(({ action }) => action !== 'retract');
      if (wanted) {
        await change((each) =>
          each.replayOf ? null : { ...each, problem: GONE },
        );
        return bestEffort(forgetRecord(upload, accountId));
      }
      // The delete goes last: without it, a kill would leave the rest to be offered as new.
      await change((each) => (isWaitingDelete(each) ? each : null));
      await forgetRecord(upload, accountId);
      await change(() => null);
    });
}
