import { strings } from '../../i18n';
import { isUnreachable, UnknownOutcome } from './failure';

/** `notDone`, such as "Not saved", unless it may have been done. */
export function failureTitle(failure: unknown, notDone: string): string {
  return failure instanceof UnknownOutcome
    ? strings.common.outcomeUnknown.title
    : notDone;
}

/** Why a request failed, in words for the user. */
export function failureMessage(failure: unknown): string {
  if (isUnreachable(failure)) return strings.common.connectionRequired;
  return failure instanceof Error
    ? failure.message
    : strings.common.checkConnection;
}
