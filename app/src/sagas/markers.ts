import { all, type SagaGenerator } from 'typed-redux-saga';

export function* markersSaga(): SagaGenerator<void> {
  yield* all([]);
}
