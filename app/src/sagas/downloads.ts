import { all, type SagaGenerator } from 'typed-redux-saga';

export function* downloadsSaga(): SagaGenerator<void> {
  yield* all([]);
}
