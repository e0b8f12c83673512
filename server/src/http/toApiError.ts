import pg from 'pg';
import { ApiError, invalidInput, UnavailableError } from '../errors/ApiError';

function fromDatabase(error: pg.DatabaseError): ApiError | undefined {
  const code = error.code ?? '';
  if (code.startsWith('HF')) {
    const status = Number(code.slice(2));
    const field = error.column || undefined;
    const refusal = new ApiError(
      status,
      error.hint ?? '',
      error.message,
      field,
    );
    if (status === 429) refusal.retryAfterSeconds = Number(error.detail);
    return refusal;
  }
  if (code === '42501') {
    return new ApiError(403, 'forbidden', 'You may not do that.');
  }
  if (code === '23505') {
    return new ApiError(409, 'conflict', 'That record already exists.');
  }
  if (code === '23503') {
    const message =
      'That refers to a record that is missing, or is still in use.';
    return new ApiError(409, 'broken_reference', message);
  }
  if (/^(22|23|54)/.test(code)) {
    return invalidInput(
      'A value is out of range or holds a character that cannot be stored.',
    );
  }
  if (code === '53100') return new UnavailableError('storage', error);
  if (/^(08|40|53|55P03|57|58)/.test(code)) {
    return new UnavailableError('database', error);
  }
}

function fromPlatform(error: unknown): ApiError | undefined {
  const { code, statusCode, message } = error as Error & {
    code?: string;
    statusCode?: number;
  };
  if (code === 'ENOSPC' || code === 'EDQUOT') {
    return new UnavailableError('storage', error);
  }
  if (statusCode && statusCode >= 400 && statusCode < 500) {
    const kind = statusCode === 413 ? 'too_large' : 'invalid_request';
    return new ApiError(statusCode, kind, message);
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const known =
    error instanceof pg.DatabaseError
      ? fromDatabase(error)
      : fromPlatform(error);
  return (
    known ??
    Object.assign(
      new ApiError(
        500,
        'server_error',
        'The server failed. Try again shortly.',
      ),
      { cause: error },
    )
  );
}
