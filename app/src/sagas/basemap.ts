import { all, type SagaGenerator } from 'typed-redux-saga';

export function* basemapSaga(): SagaGenerator<void> {
  yield* all([]);
}
