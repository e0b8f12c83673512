import { strings } from '../../i18n';
import { isUnreachable } from './failure';

/** Why a request failed, in words for the user. */
export function failureMessage(failure: unknown): string {
  if (isUnreachable(failure)) return strings.common.connectionRequired;
  return failure instanceof Error
    ? failure.message
    : strings.common.checkConnection;
}
