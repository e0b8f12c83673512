import { ApiFailure, isRefusal, UnknownOutcome } from './failure';

const PAUSE_MS = 500;

/**
 * For a write that does no harm when it arrives twice. If the server may have acted, the write
 * is sent once more, and that answer says what happened. With no answer it throws `UnknownOutcome`.
 */
export async function repeatIfUnanswered<Result>(
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (failure) {
    if (!(failure instanceof ApiFailure && failure.mayHaveActed)) throw failure;
  }
  await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  try {
    return await write();
  } catch (failure) {
    throw isRefusal(failure) ? failure : new UnknownOutcome();
  }
}
