import type { FetchQueryOptions } from '@tanstack/react-query';
import { inTurn } from '../../../helpers/inTurn';
import { currentAccountId } from '../../transport/credentials';
import { queryClient } from '../queryClient';
import type { CachedSource } from './sources';
import { tableKey, type Table } from './tables';

// What the device holds is a query of its own, apart from the refresh that changes it.
// A failed refresh therefore cannot take away the last good data.

export type Shown<Value> =
  | (Table<Value> & {
      /** The disk lacks some of it. */
      unsaved?: boolean;
    })
  | null;

/** Gives the new value, or `undefined` to forget it. */
export type Change<Value> = (value: Value | undefined) => Value | undefined;

/** One write at a time, and none for an account that has signed out meanwhile. */
export function writeInTurn(
  owner: string | null,
  write: () => Promise<void>,
): Promise<void> {
  return inTurn('cache', () =>
    owner === null || owner === currentAccountId() ? write() : undefined,
  );
}

export function ownerOf(
  { access }: CachedSource<unknown>,
  accountId: string | null,
): string | null {
  return access === 'anyone' ? null : accountId;
}

export function keyOf(
  source: CachedSource<unknown>,
  accountId: string | null,
): string {
  return tableKey(ownerOf(source, accountId), source.name);
}

export function storedQuery<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
): FetchQueryOptions<Shown<Value>> {
  return {
    queryKey: ['device', ownerOf(source, accountId), 'cache', source.name],
    queryFn: () => source.load(keyOf(source, accountId)),
    staleTime: Infinity,
    // On a full phone, memory is the only place where a list's latest changes are.
    ...('idOf' in source && { gcTime: Infinity }),
    structuralSharing: false,
  };
}

/** Reads the device, unless that has been done. */
export function openTable<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
): Promise<Shown<Value>> {
  return queryClient.ensureQueryData(storedQuery(source, accountId));
}

/** Null until it has been opened. */
export function shownNow<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
): Shown<Value> {
  const { queryKey } = storedQuery(source, accountId);
  return queryClient.getQueryData<Shown<Value>>(queryKey) ?? null;
}

/** False, showing nothing, once the account has signed out. */
export function show<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
  table: Shown<Value>,
): boolean {
  if (source.access !== 'anyone' && accountId !== currentAccountId())
    return false;
  queryClient.setQueryData(storedQuery(source, accountId).queryKey, table);
  return true;
}

/** What the device holds, with no request. */
export async function readCached<Value>(
  source: CachedSource<Value>,
  accountId: string | null = currentAccountId(),
): Promise<Value | undefined> {
  return (await openTable(source, accountId))?.rows;
}
