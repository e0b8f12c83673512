import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  put,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import { sendNewsReads, UNSENT_READS } from '../api/resources/news';
import { savePreference } from '../api/storage/preferences';
import { bestEffort } from '../helpers/bestEffort';
import type { AppState } from '../reducers';
import { accountChanged, resumed } from '../reducers/device';
import { newsOpened } from '../reducers/news';

const READ_NOTED = 'news/readNoted';

/** Notes a read on the phone at once, and tells the server when it can. */
export function* newsSaga(): SagaGenerator<void> {
  const chances = yield* actionChannel<Action>(
    [READ_NOTED, resumed.type, accountChanged.type],
    buffers.sliding(1),
  );
  yield* takeEvery(newsOpened, function* ({ payload: id }) {
    yield* call(() =>
      bestEffort(
        savePreference(UNSENT_READS, (ids) => [...new Set([...ids, id])]),
      ),
    );
    yield* put({ type: READ_NOTED });
  });
  for (;;) {
    yield* take(chances);
    const accountId = yield* select(({ device }: AppState) => device.accountId);
    if (accountId !== null)
      yield* call(() => bestEffort(sendNewsReads(accountId)));
  }
}
