import { ApiFailure, requestBytes, type Query } from './client';

const DEADLINE_MS = 60_000;

/** A file from the server, proved by its type: a captive portal answers 200 with its own page. */
export async function fetchFile(
  path: string,
  query: Query,
  mimeType: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const { bytes, headers } = await requestBytes({
    path,
    query,
    deadlineMs: DEADLINE_MS,
  });
  if (!headers['content-type']?.startsWith(mimeType))
    throw new ApiFailure('unreachable');
  return bytes as Uint8Array<ArrayBuffer>;
}
