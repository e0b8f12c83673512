import { accountWasDeleted } from '../api/resources/accounts';
import { moveFolder } from '../helpers/storage/files';
import {
  keysUnder,
  readValue,
  removeValues,
  writeValue,
} from '../helpers/storage/keyValues';
import { accountFolder, unsentFolder } from '../helpers/storage/storagePaths';

// A restore can lose a whole account. Its owner signs in again and gets a new id, and what the
// phone holds under the old one is all that is left of their records.

const addressKey = (accountId: string): string =>
  `${accountFolder(accountId)}/address`;

/** The address is the only link between the two ids. Signing out erases it. */
export function noteAddress(accountId: string, email: string): Promise<void> {
  return writeValue(addressKey(accountId), email);
}

/** Those of the stored accounts that were this address's, and were not deleted. */
export async function earlierAccountsOf(
  email: string,
  storedIds: Iterable<string>,
): Promise<string[]> {
  const ids = [];
  for (const id of storedIds) {
    const address = await readValue<string>(addressKey(id));
    if (address !== email.trim().toLowerCase()) continue;
    if (!(await accountWasDeleted(id))) ids.push(id);
  }
  return ids;
}

/** The address goes last, so that the next sign-in finishes a move that was cut. */
export async function handOver(lostId: string, newId: string): Promise<void> {
  if (lostId === newId) return;
  for (const folderOf of [unsentFolder, accountFolder]) {
    const [from, to] = [folderOf(lostId), folderOf(newId)];
    await moveFolder(from, to);
    for (const key of await keysUnder(from)) {
      if (key === addressKey(lostId)) continue;
      await writeValue(key.replace(from, to), await readValue(key));
      await removeValues([key]);
    }
  }
  await removeValues([addressKey(lostId)]);
}
