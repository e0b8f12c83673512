import { all, type SagaGenerator } from 'typed-redux-saga';

export function* newsSaga(): SagaGenerator<void> {
  yield* all([]);
}
