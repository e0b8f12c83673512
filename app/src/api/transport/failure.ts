import { type Phrase, wordsFor } from '@hunting/core/words';
import { strings } from '../../i18n';

/**
 * - `unreachable`: no answer, or one that is not our server's.
 * - `busy`: the server asks to try again later (408, 429, 5xx).
 * - `refused`: the server will not take this request as it is.
 */
export type FailureKind = 'unreachable' | 'busy' | 'refused';

interface FailureDetails extends Partial<Phrase> {
  status?: number;
  code?: string;
  message?: string;
  field?: string;
  retryAfterMs?: number;
  mayHaveActed?: boolean;
}

/** How every request fails. Its message is fit to show. */
export class ApiFailure extends Error {
  override readonly name = 'ApiFailure';
  readonly kind: FailureKind;
  readonly status?: number;
  readonly code?: string;
  readonly field?: string;
  readonly retryAfterMs?: number;
  /** The request left the phone, and nothing says that the server turned it away. */
  readonly mayHaveActed: boolean;

  constructor(kind: FailureKind, details: FailureDetails = {}) {
    super(
      wordsFor(strings.shared, details) ??
        details.message ??
        strings.queue.failures[kind],
    );
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.field = details.field;
    this.retryAfterMs = details.retryAfterMs;
    this.mayHaveActed = details.mayHaveActed ?? false;
  }
}

/** A write that may or may not have been carried out. */
export class UnknownOutcome extends Error {
  override readonly name = 'UnknownOutcome';

  constructor() {
    super(strings.common.outcomeUnknown.message);
  }
}

/** The server says that the thing asked for is not there, or has been deleted. */
export function isGone(error: unknown): boolean {
  return isRefusal(error) && [404, 410].includes(error.status ?? 0);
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
