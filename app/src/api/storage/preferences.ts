import type { FetchQueryOptions } from '@tanstack/react-query';
import { readValue, writeValue } from '../../helpers/storage/keyValues';
import { ownerFolder, unsentFolder } from '../../helpers/storage/storagePaths';
import { writeInTurn } from './cache/localCache';
import { currentAccountId } from '../transport/credentials';
import { queryClient } from './queryClient';

/** A small value that the device remembers. */
export interface Preference<Value> {
  name: string;
  initial: Value;
  /** Kept for the signed-in account alone, and erased when it signs out. */
  perAccount?: boolean;
  /** With `perAccount`: work that the server has yet to hear of, so it outlives signing out. */
  unsent?: boolean;
}

export type Update<Value> = Value | ((before: Value) => Value);

function locate(
  { name, perAccount, unsent }: Preference<unknown>,
  accountId: string | null,
): { owner: string | null; key: string } {
  const owner = perAccount ? accountId : null;
  const folder = unsent && owner ? unsentFolder(owner) : ownerFolder(owner);
  return { owner, key: `${folder}/preferences/${name}` };
}

export function preferenceQuery<Value>(
  preference: Preference<Value>,
  accountId: string | null,
): FetchQueryOptions<{ value: Value }> {
  const { owner, key } = locate(preference, accountId);
  return {
    queryKey: ['device', owner, 'preferences', preference.name],
    queryFn: async () =>
      (await readValue<{ value: Value }>(key)) ?? { value: preference.initial },
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

export async function readPreference<Value>(
  preference: Preference<Value>,
  accountId: string | null = currentAccountId(),
): Promise<Value> {
  const query = preferenceQuery(preference, accountId);
  return (await queryClient.ensureQueryData(query)).value;
}

/** Takes effect at once, and rejects if it could not be written as well. */
export async function savePreference<Value>(
  preference: Preference<Value>,
  update: Update<Value>,
  accountId: string | null = currentAccountId(),
): Promise<void> {
  const query = preferenceQuery(preference, accountId);
  const stored = (): { value: Value } | undefined =>
    queryClient.getQueryData(query.queryKey);
  if (!stored()) await queryClient.ensureQueryData(query);
  const before = stored() ?? { value: preference.initial };
  const saved = {
    value: update instanceof Function ? update(before.value) : update,
  };
  queryClient.setQueryData(query.queryKey, saved);
  const { owner, key } = locate(preference, accountId);
  await writeInTurn(owner, () => writeValue(key, saved));
}
