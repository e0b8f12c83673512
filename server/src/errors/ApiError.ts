import type { ErrorBody } from '@hunting/core/api';

export class ApiError extends Error {
  retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export function notFound(): ApiError {
  return new ApiError(404, 'not_found', 'That was not found.');
}

export function invalidInput(message: string, field?: string): ApiError {
  return new ApiError(400, 'invalid_input', message, field);
}

const OUTAGES = {
  database: 'The database is not available right now.',
  file_store: 'The file store is not available right now.',
  mail: 'The e-mail could not be sent right now.',
  storage: 'The server has run out of storage.',
};

export class UnavailableError extends ApiError {
  override retryAfterSeconds = 5;

  constructor(part: keyof typeof OUTAGES, cause: unknown) {
    super(503, `${part}_unavailable`, `${OUTAGES[part]} Try again shortly.`);
    this.cause = cause;
  }
}

/** Work that was turned away before it began, so the same request is safe to send again. */
export class BusyError extends ApiError {
  override retryAfterSeconds = 5;

  constructor(message = 'The server is busy. Try again shortly.') {
    super(503, 'busy', message);
  }
}

/** Ends the work for a client that has hung up. Only the log sees its status. */
export function clientGone(): ApiError {
  return new ApiError(499, 'client_gone', 'The connection was closed.');
}
