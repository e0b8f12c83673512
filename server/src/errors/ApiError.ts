import { BUSY_CODE, type ErrorBody } from '@hunting/core/api';
import {
  english,
  type NameIn,
  type Params,
  type ParamsFor,
  type Phrase,
  phraseOf,
  plainRule,
} from '@hunting/core/words';
import type * as z from 'zod';
import { STATUSES } from './statuses';

type Code = keyof typeof STATUSES;
export type RefusalName = Extract<NameIn<'error'>, Code | `${Code}.${string}`>;
export type InputFault = {
  [Name in RefusalName]: Name extends `invalid_input.${infer Fault}`
    ? Fault
    : never;
}[Exclude<RefusalName, 'invalid_input.boundary' | 'invalid_input.category'>];

/** Make one with `refusal`. The constructor is for errors that come already worded, as those of SQL do. */
export class ApiError extends Error {
  field?: string;
  retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly phrase: Partial<Phrase> | undefined = phraseOf(message),
  ) {
    super(message);
  }

  /** Names the input field at fault. */
  at(field: string | undefined): this {
    this.field = field;
    return this;
  }

  get body(): ErrorBody {
    const { code, message, field, phrase } = this;
    return { code, message, field, key: phrase?.key, params: phrase?.params };
  }
}

export function refusal<Name extends RefusalName>(
  name: Name,
  ...params: ParamsFor<`error.${Name}`>
): ApiError {
  const code = name.split('.')[0] as Code;
  const key = `error.${name}` as const;
  const phrase = { key, params: params[0] as Params | undefined };
  return new ApiError(STATUSES[code], code, english(key, ...params), phrase);
}

export function invalidInput(fault: InputFault, field?: string): ApiError {
  return refusal(`invalid_input.${fault}`).at(field);
}

export function brokenRule(
  issue: z.core.$ZodIssue,
  field = issue.path.join('.') || undefined,
): ApiError {
  const ours = phraseOf(issue.message);
  // Zod's own wording does not say which field it means.
  const message = ours || !field ? issue.message : `${field}: ${issue.message}`;
  const phrase = ours ?? phraseOf(plainRule(issue));
  return new ApiError(400, 'invalid_input', message, phrase).at(field);
}

export class UnavailableError extends ApiError {
  override retryAfterSeconds = 5;

  constructor(
    part: 'database' | 'file_store' | 'mail' | 'storage',
    cause: unknown,
  ) {
    super(503, `${part}_unavailable`, english(`error.${part}_unavailable`));
    this.cause = cause;
  }
}

/** Work that was turned away before it began, so the same request is safe to send again. */
export class BusyError extends ApiError {
  override retryAfterSeconds = 5;

  constructor() {
    super(503, BUSY_CODE, english('error.busy'));
  }
}
