import { REPLAY_DAYS } from '@hunting/core/replay';
import { writeInTurn } from '../../../api/storage/cache/localCache';
import { serverNow } from '../../../api/transport/serverClock';
import { bestEffort } from '../../../helpers/bestEffort';
import {
  appendBytes,
  fileSize,
  listFiles,
  readBytes,
  removeFile,
} from '../../../helpers/storage/files';
import { accountFolder } from '../../../helpers/storage/storagePaths';
import type { Fields, RecordKind } from '../../../reducers/uploads/types';

// What the server has acknowledged: a file for each day, and a line for each write.

export type SentWrite = { kind: RecordKind; label: string } & (
  | {
      /** The records themselves, and their photos, are in the cached lists. */
      action: 'create';
      recordIds: string[];
    }
  | { action: 'edit'; recordId: string; key: string; payload: Fields }
  | { action: 'removal'; recordId: string; photoId: string }
  | { action: 'delete'; recordId: string }
);

/** About 4,000 edits, or two imports of all the markers that a member may have. */
const MOST_BYTES_A_DAY = 1_000_000;
const DAY_MS = 24 * 60 * 60_000;

const folderOf = (accountId: string): string =>
  `${accountFolder(accountId)}/sent`;

function fileNameAt(time: number): string {
  return `${new Date(time).toISOString().slice(0, 10)}.jsonl`;
}

/** What a full disk would not take. It goes with the next write. */
const unwritten = new Map<string, SentWrite[]>();

export async function forgetOldWrites(accountId: string): Promise<void> {
  const oldest = fileNameAt(serverNow() - REPLAY_DAYS * DAY_MS);
  for (const { name } of await listFiles(folderOf(accountId))) {
    if (name < oldest) await removeFile(`${folderOf(accountId)}/${name}`);
  }
}

/** Call it before the write leaves the queue, so that a kill cannot fall between the two. Never rejects. */
export function noteSent(accountId: string, write: SentWrite): Promise<void> {
  return bestEffort(
    writeInTurn(accountId, async () => {
      const writes = [...(unwritten.get(accountId) ?? []), write];
      unwritten.set(accountId, writes);
      const path = `${folderOf(accountId)}/${fileNameAt(serverNow())}`;
      const size = await fileSize(path);
      if (size === null) await forgetOldWrites(accountId);
      if ((size ?? 0) < MOST_BYTES_A_DAY) {
        // Each starts a line, so that one that was cut short spoils no other.
        const lines = writes.map((each) => `\n${JSON.stringify(each)}`);
        await appendBytes(path, new TextEncoder().encode(lines.join('')));
      }
      unwritten.delete(accountId);
    }),
  );
}

function parsed(line: string): SentWrite[] {
  try {
    return [JSON.parse(line) as SentWrite];
  } catch {
    return [];
  }
}

/** Oldest first. A write that was acknowledged twice is there twice. */
export async function readSentWrites(accountId: string): Promise<SentWrite[]> {
  await forgetOldWrites(accountId);
  const folder = folderOf(accountId);
  const days: SentWrite[][] = [];
  for (const name of (await listFiles(folder)).map(({ name }) => name).sort()) {
    const bytes = (await readBytes(`${folder}/${name}`)) ?? undefined;
    days.push(new TextDecoder().decode(bytes).split('\n').flatMap(parsed));
  }
  return [...days.flat(), ...(unwritten.get(accountId) ?? [])];
}
