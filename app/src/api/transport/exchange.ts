import { errorSchema, SIGNED_OUT_CODE } from '@hunting/core/api';
import axios, { type AxiosProgressEvent } from 'axios';
import { apiAddress } from '../../helpers/network/apiAddress';
import { isConnected } from '../../helpers/network/connectivity';
import { strings } from '../../i18n';
import { noteContact, noteSilence } from './serverClock';
import {
  accessDenied,
  authHeaders,
  currentAccountId,
  isCurrentToken,
  tokenRejected,
} from './credentials';
import { ApiFailure } from './failure';

const READ_DEADLINE_MS = 20_000;
// The system reports bytes as sent once they are in its buffer, long before they arrive.
const WRITE_DEADLINE_MS = 60_000;

export type Query = Record<string, string | number | boolean | undefined>;

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Query;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** How long the call may go without progress. */
  deadlineMs?: number;
  /** Fails unless this account is still signed in. By default, whoever is; null sends no token. */
  accountId?: string | null;
  /** Of the body being sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface Reply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  data: unknown;
}

export function apiUrl(path: string): string {
  return apiAddress() + path;
}

async function transmit(
  call: Call,
  headers: Record<string, string>,
  responseType: 'json' | 'arraybuffer',
): Promise<Reply> {
  const sending = call.body !== undefined;
  const deadlineMs =
    call.deadlineMs ?? (sending ? WRITE_DEADLINE_MS : READ_DEADLINE_MS);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let deadline = setTimeout(abort, deadlineMs);
  const extend = (): void => {
    clearTimeout(deadline);
    deadline = setTimeout(abort, deadlineMs);
  };
  const onUploadProgress = ({ progress }: AxiosProgressEvent): void => {
    extend();
    call.onProgress?.(progress ?? 0);
  };
  if (call.signal?.aborted) abort();
  call.signal?.addEventListener('abort', abort);
  // A request with no answer does not tell how far it got: only the lack of any network does.
  const hadNetwork = isConnected();
  try {
    const reply = await axios.request<unknown>({
      url: apiUrl(call.path),
      method: call.method ?? 'GET',
      params: call.query,
      data: call.body,
      headers,
      responseType,
      signal: controller.signal,
      validateStatus: null,
      onUploadProgress: sending ? onUploadProgress : undefined,
      onDownloadProgress: extend,
    });
    return reply as Reply;
  } catch {
    if (!call.signal?.aborted) noteSilence();
    throw new ApiFailure('unreachable', {
      mayHaveActed: hadNetwork || isConnected(),
    });
  } finally {
    clearTimeout(deadline);
    call.signal?.removeEventListener('abort', abort);
  }
}

function retryAfterMs({ headers }: Reply): number | undefined {
  const value = headers['retry-after'];
  if (!value) return undefined;
  const wait = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.parse(headers.date ?? '');
  return wait > 0 ? wait : undefined;
}

function jsonOf(bytes: unknown): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes as ArrayBuffer));
  } catch {
    return undefined;
  }
}

function failureOf(reply: Reply, body: unknown): ApiFailure {
  const { status } = reply;
  const ours = errorSchema.safeParse(body).data;
  if (ours) noteContact(reply.headers.date);
  if (status >= 500 || status === 408 || status === 429) {
    return new ApiFailure('busy', {
      ...ours,
      status,
      retryAfterMs: retryAfterMs(reply),
      // A gateway gives up on a slow server, and the server can fail after its commit.
      // Only `busy` promises that nothing was done.
      mayHaveActed: status >= 500 && ours?.code !== 'busy',
    });
  }
  if (ours) return new ApiFailure('refused', { ...ours, status });
  if (status === 413) {
    // A proxy's limit, which no repeat will get past.
    const message = strings.queue.tooLarge;
    return new ApiFailure('refused', { status, message });
  }
  // A portal or a proxy answered in the server's place.
  noteSilence();
  return new ApiFailure('unreachable', { status, mayHaveActed: true });
}

/** One HTTP exchange. Rejects with an `ApiFailure` unless the status is 2xx or 304. */
export async function exchange(
  call: Call,
  responseType: 'json' | 'arraybuffer' = 'json',
): Promise<Reply> {
  const { accountId = currentAccountId() } = call;
  const headers = { ...call.headers, ...(await authHeaders(accountId)) };
  const reply = await transmit(call, headers, responseType);
  if (reply.status < 300 || reply.status === 304) return reply;

  const failure = failureOf(
    reply,
    responseType === 'json' ? reply.data : jsonOf(reply.data),
  );
  // A late answer to an older sign-in says nothing about the present one.
  if (accountId !== null && isCurrentToken(headers.Authorization)) {
    if (failure.status === 401 && failure.code === SIGNED_OUT_CODE) {
      tokenRejected.emit(accountId);
    } else if (failure.status === 403 && failure.kind === 'refused') {
      accessDenied.emit(accountId);
    }
  }
  throw failure;
}
