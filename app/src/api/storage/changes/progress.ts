import { readValue, writeValue } from '../../../helpers/storage/keyValues';
import { ownerFolder } from '../../../helpers/storage/storagePaths';

/** How far the lists of one account, or of a guest, have come. It is stored after the rows. */
export interface Progress {
  cursor: string;
  /** The lists that the last whole load named, which are those that the cursor speaks for. */
  lists: string[];
  /** A whole load is under way, and whether it began with a restore of the server. */
  load: { restored: boolean } | null;
  /** The release that made that load. Another may know lists, fields and kinds that it skipped. */
  reader: string;
  /** When the lists were last found current. */
  checked_at: number | null;
  /** New with each change to the lists, so that a browser's tab can tell that another has made one. */
  stamp: string;
}

const keyOf = (accountId: string | null): string =>
  `${ownerFolder(accountId)}/changes`;

export function readProgress(
  accountId: string | null,
): Promise<Progress | null> {
  return readValue(keyOf(accountId));
}

export function writeProgress(
  accountId: string | null,
  progress: Progress,
): Promise<void> {
  return writeValue(keyOf(accountId), progress);
}
