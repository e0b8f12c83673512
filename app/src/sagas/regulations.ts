import { all, type SagaGenerator } from 'typed-redux-saga';

export function* regulationsSaga(): SagaGenerator<void> {
  yield* all([]);
}
