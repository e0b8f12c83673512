import {
  readValue,
  readValuesUnder,
  removeValues,
  writeValue,
} from '../../helpers/storage/keyValues';
import { unsentFolder } from '../../helpers/storage/storagePaths';
import { queryClient } from './queryClient';

// Beside the queue, so that signing out keeps a draft and deleting the account erases it.
const folderOf = (accountId: string): string =>
  `${unsentFolder(accountId)}/drafts`;
const keyOf = (accountId: string, name: string): string =>
  `${folderOf(accountId)}/${name}`;

export function draftExistsKey(accountId: string, name: string): unknown[] {
  return ['device', accountId, 'drafts', name];
}

export function readDraft<Value>(
  accountId: string,
  name: string,
): Promise<Value | null> {
  return readValue<Value>(keyOf(accountId, name));
}

export function readAllDrafts(accountId: string): Promise<unknown[]> {
  return readValuesUnder(folderOf(accountId));
}

/** Null erases it. */
export async function writeDraft(
  accountId: string,
  name: string,
  value: unknown,
): Promise<void> {
  const key = keyOf(accountId, name);
  await (value === null ? removeValues([key]) : writeValue(key, value));
  queryClient.setQueryData(draftExistsKey(accountId, name), value !== null);
}
