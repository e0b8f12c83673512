import { buffers, eventChannel, type EventChannel } from 'redux-saga';
import { rereadCached } from '../../api/storage/cache';
import { watchOtherTabs } from '../../helpers/storage/otherTabs';
import type { AppThunk } from '../../reducers';
import { uploadsRemoved, uploadsSaved } from '../../reducers/uploads';
import { uploadKinds } from './kinds';
import { loadUpload, uploadIdOf } from './pendingUploads';

// The tabs of a browser share one queue: each shows all of it, and any of them sends it.

/** The ids of the uploads that another tab has added, changed or removed. */
export function uploadsChangedElsewhere(
  accountId: string,
): EventChannel<string> {
  return eventChannel<string>(
    (emit) =>
      watchOtherTabs((key) => {
        const id = uploadIdOf(accountId, key);
        if (id !== null) emit(id);
      }),
    buffers.expanding(),
  );
}

/** Takes over what is stored now, and writes nothing. Never rejects. */
export function reloadUpload(accountId: string, id: string): AppThunk {
  return async (dispatch, getState) => {
    try {
      // The other tab has cached the server's answer, without which the record would drop out of sight.
      const known = getState().uploads.items.find((each) => each.id === id);
      if (known) await rereadCached(uploadKinds[known.kind].list, accountId);
      const stored = await loadUpload(accountId, id);
      if (getState().device.accountId !== accountId) return;
      dispatch(stored ? uploadsSaved([stored]) : uploadsRemoved([id]));
    } catch {
      // The next start reads it again.
    }
  };
}
