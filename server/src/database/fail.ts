import sql, { type Sql } from 'sql-template-tag';
import type { ApiError } from '../errors/ApiError';

/** An expression that ends its statement, and so its transaction, with this refusal. */
export function fail({ status, code, message }: ApiError): Sql {
  return sql`app.fail(${status}, ${code}, ${message})`;
}
