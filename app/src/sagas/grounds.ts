import { all, type SagaGenerator } from 'typed-redux-saga';

export function* groundsSaga(): SagaGenerator<void> {
  yield* all([]);
}
