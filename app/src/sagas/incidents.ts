import { all, type SagaGenerator } from 'typed-redux-saga';

export function* incidentsSaga(): SagaGenerator<void> {
  yield* all([]);
}
