import { doneSchema, pageOf, type Page } from '@hunting/core/api';
import type * as z from 'zod';
import { attachFile } from '../../helpers/storage/files';
import type { UploadFile } from '../../helpers/storage/fileTypes';
import { noteContact, noteSilence } from './serverClock';
import { exchange, type Call, type Reply } from './exchange';
import { ApiFailure } from './failure';

export { authHeaders } from './credentials';
export { apiUrl, type Call, type Query } from './exchange';
export { ApiFailure, isRefusal, UnknownOutcome } from './failure';
export { repeatIfUnanswered } from './repeatIfUnanswered';

export interface TypedCall<Result> extends Call {
  schema: z.ZodType<Result>;
}

export interface Versioned<Value> {
  value: Value;
  etag: string | null;
}

/** Only a reply that fits its schema is proof that our server answered. */
function proved<Result>(reply: Reply, schema: z.ZodType<Result>): Result {
  const parsed = schema.safeParse(reply.data);
  if (!parsed.success) {
    noteSilence();
    throw new ApiFailure('unreachable', {
      status: reply.status,
      mayHaveActed: true,
    });
  }
  noteContact(reply.headers.date);
  return parsed.data;
}

export async function request<Result>(
  call: TypedCall<Result>,
): Promise<Result> {
  return proved(await exchange(call), call.schema);
}

/** For a route that answers `DONE`. */
export async function requestDone(call: Call): Promise<void> {
  await request({ ...call, schema: doneSchema });
}

/** Multipart, with the fields before the file so that the server can stream it. */
export async function upload<Result>({
  fields = {},
  file,
  method = 'POST',
  ...call
}: TypedCall<Result> & {
  fields?: Record<string, string | number | undefined>;
  file: UploadFile;
}): Promise<Result> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) body.append(name, String(value));
  }
  await attachFile(body, 'file', file);
  return request({ ...call, method, body });
}

/** Nothing proves these bytes: the caller checks their type, size or hash. */
export async function requestBytes(
  call: Call,
): Promise<Omit<Reply, 'data'> & { bytes: Uint8Array }> {
  const { status, headers, data } = await exchange(call, 'arraybuffer');
  return { status, headers, bytes: new Uint8Array(data as ArrayBuffer) };
}

/** Null when the server still has the version that `etag` names. */
export async function requestIfChanged<Result>(
  call: TypedCall<Result>,
  etag: string | null,
): Promise<Versioned<Result> | null> {
  const reply = await exchange(
    etag ? { ...call, headers: { 'If-None-Match': etag } } : call,
  );
  if (etag && reply.status === 304) {
    noteContact(reply.headers.date);
    return null;
  }
  return {
    value: proved(reply, call.schema),
    etag: reply.headers.etag ?? null,
  };
}

/** Follows `next` to the end. Null when the collection has not changed. */
export async function requestWholeList<Item>(
  { item, ...call }: Call & { item: z.ZodType<Item> },
  etag: string | null = null,
): Promise<Versioned<Item[]> | null> {
  const schema: z.ZodType<Page<Item>> = pageOf(item);
  const first = await requestIfChanged({ ...call, schema }, etag);
  if (!first) return null;
  const pages = [first.value.items];
  for (let cursor = first.value.next; cursor !== null;) {
    const page = await request({
      ...call,
      query: { ...call.query, cursor },
      schema,
    });
    pages.push(page.items);
    cursor = page.next;
  }
  // The first page's tag: a change made meanwhile then shows at the next refresh.
  return { value: pages.flat(), etag: first.etag };
}
