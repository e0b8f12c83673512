import { MEGABYTE } from '@hunting/core/limits';
import { fetch } from 'expo/fetch';
import { bestEffort } from '../../helpers/bestEffort';
import { inTurn } from '../../helpers/inTurn';
import { sha256OfFile } from '../../helpers/storage/fileHash';
import {
  appendBytes,
  fileSize,
  freeBytes,
  moveFile,
  removeFile,
} from '../../helpers/storage/files';
import { ApiFailure, apiUrl, authHeaders, requestBytes } from './client';

export interface DownloadFile {
  /** On the server, which must honour `Range`. */
  path: string;
  saveAs: string;
  bytes: number;
  sha256: string;
}

export type DownloadProblem =
  'no_space' | 'damaged' | 'gone' | 'refused' | 'server';

export class DownloadFailure extends Error {
  constructor(readonly problem: DownloadProblem) {
    super(problem);
  }
}

interface Transfer {
  accountId: string | null;
  signal: AbortSignal;
  /** How much of the file the device has. */
  onProgress: (received: number) => void;
}

const STALL_MS = 20_000;
const WRITE_EVERY_MS = 1_000;
const WRITE_EVERY_BYTES = 2 * MEGABYTE;
/** Left free, so that a download never takes the room that an unsent report needs. */
const RESERVE_BYTES = 10 * MEGABYTE;

const partOf = ({ saveAs, sha256 }: DownloadFile): string =>
  `${saveAs}.${sha256.slice(0, 12)}.part`;

export async function isIntact(
  file: DownloadFile,
  at = file.saveAs,
): Promise<boolean> {
  return (
    (await fileSize(at)) === file.bytes &&
    (await sha256OfFile(at)) === file.sha256
  );
}

/** Gathers the network's small chunks into few writes. */
function partWriter(part: string): {
  add(chunk: Uint8Array): Promise<void>;
  flush(): Promise<void>;
} {
  let chunks: Uint8Array[] = [];
  let gathered = 0;
  let writtenAt = Date.now();
  async function flush(): Promise<void> {
    if (gathered === 0) return;
    const bytes = new Uint8Array(gathered);
    let at = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, at);
      at += chunk.length;
    }
    [chunks, gathered, writtenAt] = [[], 0, Date.now()];
    await appendBytes(part, bytes).catch(() => {
      throw new DownloadFailure('no_space');
    });
  }
  async function add(chunk: Uint8Array): Promise<void> {
    chunks.push(chunk);
    gathered += chunk.length;
    if (
      gathered >= WRITE_EVERY_BYTES ||
      Date.now() - writtenAt >= WRITE_EVERY_MS
    )
      await flush();
  }
  return { add, flush };
}

// axios cannot stream on a phone, and would lose all that came before a cut.
async function receive(
  file: DownloadFile,
  from: number,
  transfer: Transfer,
): Promise<void> {
  const { accountId, signal, onProgress } = transfer;
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stall = setTimeout(abort, STALL_MS);
  signal.addEventListener('abort', abort);
  const writer = partWriter(partOf(file));
  try {
    const headers = {
      ...(await authHeaders(accountId)),
      // Only a whole file comes compressed.
      ...(from > 0 && { Range: `bytes=${from}-` }),
    };
    if (signal.aborted) abort();
    const reply = await fetch(apiUrl(file.path), {
      headers,
      signal: controller.signal,
    });
    if (!reply.ok) {
      // The ordinary client tells a refusal from a portal, and acts on a 401.
      await requestBytes({
        path: file.path,
        headers: { Range: 'bytes=0-0' },
        accountId,
        signal,
      });
      throw new ApiFailure('busy');
    }
    if (
      !reply.body ||
      reply.headers.get('content-type')?.startsWith('text/html')
    )
      throw new ApiFailure('unreachable');
    // A proxy may ignore the range and send it all.
    let received = reply.status === 206 ? from : 0;
    if (received < from) await removeFile(partOf(file));
    // Unpacked on the way, it has another length than the one sent. Android leaves only this sign.
    const wasCompressed = reply.headers.get('etag')?.startsWith('W/');
    const promised = wasCompressed
      ? file.bytes
      : received + Number(reply.headers.get('content-length'));
    const reader = reply.body.getReader();
    // Cut before its first read, iOS's stream neither ends nor heeds the signal.
    const release = (): void => void bestEffort(reader.cancel());
    controller.signal.addEventListener('abort', release);
    if (controller.signal.aborted) release();
    for (
      let read = await reader.read();
      !read.done;
      read = await reader.read()
    ) {
      received += read.value.length;
      if (received > file.bytes) throw new DownloadFailure('damaged');
      clearTimeout(stall);
      stall = setTimeout(abort, STALL_MS);
      await writer.add(read.value);
      onProgress(received);
    }
    // Android's, cut as early, ends as if it were whole.
    if (controller.signal.aborted || received < promised)
      throw new ApiFailure('unreachable');
  } catch (error) {
    const known =
      error instanceof ApiFailure || error instanceof DownloadFailure;
    throw known ? error : new ApiFailure('unreachable');
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', abort);
    abort();
    await writer.flush();
  }
}

async function complete(file: DownloadFile, transfer: Transfer): Promise<void> {
  const part = partOf(file);
  const from = (await fileSize(part)) ?? 0;
  transfer.onProgress(from);
  if (from < file.bytes) {
    if (
      file.bytes - from + RESERVE_BYTES >
      (await freeBytes().catch(() => Infinity))
    )
      throw new DownloadFailure('no_space');
    await receive(file, from, transfer);
  }
  if (await isIntact(file, part)) return moveFile(part, file.saveAs);
  if (from === 0) throw new DownloadFailure('damaged');
  // The fault may lie in the bytes kept from before.
  await removeFile(part);
  return complete(file, transfer);
}

/** The file gets its name only once its size and hash are right. A cut keeps what has come. */
export function downloadFile(
  file: DownloadFile,
  transfer: Transfer,
): Promise<void> {
  // A cancelled transfer takes a moment to stop writing.
  return inTurn(file.saveAs, async () => {
    try {
      if (!(await isIntact(file))) await complete(file, transfer);
      transfer.onProgress(file.bytes);
    } catch (error) {
      if (!(error instanceof ApiFailure))
        await bestEffort(removeFile(partOf(file)));
      throw error;
    }
  });
}

export function discardPartial(file: DownloadFile): Promise<void> {
  return inTurn(file.saveAs, () => removeFile(partOf(file)));
}
