import { type Key } from '@hunting/core/words';
import pg from 'pg';
import {
  ApiError,
  invalidInput,
  UnavailableError,
  refusal,
} from '../errors/ApiError';

function fromDatabase(error: pg.DatabaseError): ApiError | undefined {
  const code = error.code ?? '';
  if (code.startsWith('HF')) {
    const status = Number(code.slice(2));
    const refused = new ApiError(status, error.hint ?? '', error.message);
    if (status === 429) refused.retryAfterSeconds = Number(error.detail);
    return refused.at(error.column || undefined);
  }
  if (code === '42501') return refusal('forbidden');
  if (code === '23505') return refusal('conflict');
  if (code === '23503') return refusal('broken_reference');
  if (/^(22|23|54)/.test(code)) return invalidInput('unstorable');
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
    return new ApiError(statusCode, kind, message, {
      key: `error.${kind}` satisfies Key,
    });
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const known =
    error instanceof pg.DatabaseError
      ? fromDatabase(error)
      : fromPlatform(error);
  return known ?? Object.assign(refusal('server_error'), { cause: error });
}
