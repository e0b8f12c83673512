import { type Access, idParamsSchema } from '@hunting/core/api';
import { type NameIn } from '@hunting/core/words';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Session } from '../database';
import type { Services } from '../services';
import type { Ticket } from '../WaitingLine';

/** An uploaded file, spooled to disk. It is removed when the handler returns. */
export interface Upload {
  path: string;
  size: number;
  /** Its sender's, for the line in which it waits to be read. */
  ticket: Ticket;
}

export interface UploadRule {
  maxBytes: number;
  /** Begins the refusal: "A photo" can be at most 15 MB. */
  label: NameIn<'label'>;
  /** The body may also be plain JSON, and the handler then gets no `file`. */
  optional?: boolean;
}

export interface RouteContext<
  Params = unknown,
  Query = unknown,
  Body = unknown,
> {
  /** Runs as the caller, under row-level security. On an `anyone` route, as a guest unless it `knowsCaller`. */
  db: Session;
  /** Past every policy. Unlike `services.database.system`, it waits for the request's turn. */
  system: Session;
  params: Params;
  query: Query;
  /** The JSON body. Of an upload, the JSON in its part `record`, or else its text fields. */
  body: Body;
  /** The multipart part `file`, on a route with `upload`. */
  file: Upload;
  /** The `Idempotency-Key` header, for `app.first_use`. */
  writeKey: string | null;
  tokenHash: string | null;
  /** Refuses with 401 or 403 now. Call it before costly work that precedes the first query. */
  admit(): Promise<void>;
  /** Fires when the client hangs up before its answer is complete. Throw its `reason`. */
  signal: AbortSignal;
  /** For `runInWorker`. It names the caller on a route with `upload` or `bodyLimit`. */
  ticket: Ticket;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route<Params = unknown, Query = unknown, Body = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  access: Access;
  /** For an `anyone` route: a request with an `Authorization` header runs as `signed_in`. */
  knowsCaller?: boolean;
  summary: string;
  /** For an address with any parameter other than `:id`. */
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Makes the body multipart. */
  upload?: UploadRule;
  /** For a JSON body that may pass 1 MB. A large one waits on disk for its turn. */
  bodyLimit?: number;
  /** The JSON's schema, or the content type of any other answer. */
  response: z.ZodType | string;
  status?: number;
  /** Returns a value or `RawJson` for JSON; otherwise text, a buffer or a stream. */
  handler(context: RouteContext<Params, Query, Body>): unknown;
}

/** Infers the handler's types from the schemas. An `:id` in the address must be a UUID. */
export function route<Params = { id: string }, Query = unknown, Body = unknown>(
  definition: Route<Params, Query, Body>,
): Route {
  const params = definition.url.includes('/:id') ? idParamsSchema : undefined;
  return { params, ...definition };
}
