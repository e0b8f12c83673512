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

const expiredKey = (accountId: string): string =>
  `${accountFolder(accountId)}/expired`;

/** The address is the only link between the two ids. */
export function noteExpired(accountId: string, email: string): Promise<void> {
  return writeValue(expiredKey(accountId), email);
}

/** The account of this address whose session ended on this phone, unless it was deleted. */
export async function expiredAccountOf(
  email: string,
  storedIds: Iterable<string>,
): Promise<string | null> {
  for (const id of storedIds) {
    const address = await readValue<string>(expiredKey(id));
    if (address !== email.trim().toLowerCase()) continue;
    if (!(await accountWasDeleted(id))) return id;
  }
  return null;
}

/** The note of the expiry goes last, so that the next sign-in finishes a move that was cut. */
export async function handOver(lostId: string, newId: string): Promise<void> {
  for (const folderOf of [unsentFolder, accountFolder]) {
    const [from, to] = [folderOf(lostId), folderOf(newId)];
    await moveFolder(from, to);
    for (const key of await keysUnder(from)) {
      if (key === expiredKey(lostId)) continue;
      await writeValue(key.replace(from, to), await readValue(key));
      await removeValues([key]);
    }
  }
  await removeValues([expiredKey(lostId)]);
}
