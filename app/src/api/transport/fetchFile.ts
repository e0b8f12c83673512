import { ApiFailure, requestBytes, type Call } from './client';

/** A file from the server, proved by its type: a captive portal answers 200 with its own page. */
export async function fetchFile(
  call: Call,
  mimeType: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const { bytes, headers } = await requestBytes(call);
  if (!headers['content-type']?.startsWith(mimeType))
    throw new ApiFailure('unreachable');
  return bytes as Uint8Array<ArrayBuffer>;
}
