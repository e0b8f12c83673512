import { strings } from '../../i18n';

/**
 * - `unreachable`: no answer, or one that is not our server's.
 * - `busy`: the server asks to try again later (408, 429, 5xx).
 * - `refused`: the server will not take this request as it is.
 */
export type FailureKind = 'unreachable' | 'busy' | 'refused';

interface FailureDetails {
  status?: number;
  code?: string;
  message?: string;
  field?: string;
  retryAfterMs?: number;
}

/** How every request fails. Its message is fit to show. */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';
  readonly kind: FailureKind;
  readonly status?: number;
  readonly code?: string;
  readonly field?: string;
  readonly retryAfterMs?: number;

  constructor(kind: FailureKind, details: FailureDetails = {}) {
    super(details.message ?? strings.queue.failures[kind]);
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.field = details.field;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind === 'unreachable';
}

export function isRefusal(error: unknown, code?: string): error is ApiFailure {
  return (
    error instanceof ApiFailure &&
    error.kind === 'refused' &&
    (code === undefined || error.code === code)
  );
}
