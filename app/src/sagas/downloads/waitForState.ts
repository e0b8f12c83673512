import { select, take, type SagaGenerator } from 'typed-redux-saga';
import type { AppState } from '../../reducers';

/** Waits until a selector gives something, and gives it back. */
export function* waitForState<Value>(
  selector: (state: AppState) => Value | false | undefined,
): SagaGenerator<Value> {
  for (;;) {
    const value = yield* select(selector);
    if (value) return value;
    yield* take('*');
  }
}
