import type { AppThunk } from '../../../reducers';
import {
  afterStep,
  isLost,
  recordIdsOf,
} from '../../../reducers/uploads/steps';
import { revise } from '../revise';
import { askWhatIsAbsent } from './absentIds';

/** Stops asking about lost records that another phone has since sent again, or deleted. */
export function recheckLost(accountId: string): AppThunk {
  return async (dispatch, getState) => {
    const asked = getState().uploads.items.filter(isLost);
    if (asked.length === 0) return;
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
