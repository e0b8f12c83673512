import { type Ground, groundSchema } from '@hunting/core/grounds';
import { bestEffort } from '../../../helpers/bestEffort';
import { changeCached, readCached, saveRecord } from '../../storage/cache';
import { loadTable, tableKey } from '../../storage/cache/tables';
import { isGone } from '../../transport/failure';
import { forgetSurroundings } from '../land';
import { groundList, groundRecord } from '.';
import {
  type Preference,
  readPreference,
  savePreference,
} from '../../storage/preferences';

const RECENT_GROUNDS = 5;

interface GroundChoice {
  chosenId: string | null;
  /** The latest first. Their boundaries stay on the device. */
  recentIds: string[];
}

export const groundChoice: Preference<GroundChoice> = {
  name: 'ground',
  initial: { chosenId: null, recentIds: [] },
  perAccount: true,
};

/** Rejects if the boundary cannot be fetched, or cannot be written to the device. */
export async function downloadGround(
  id: string,
  accountId: string,
): Promise<void> {
  const source = groundRecord(id);
  const fresh = await source.fetch(accountId, null);
  await changeCached(source, () => fresh?.value, accountId);
}

/** For a boundary that came with another ground's surroundings. Rejects if it cannot be written. */
export async function keepGround(
  ground: Ground,
  accountId: string,
): Promise<void> {
  const stored = await readStoredGround(ground.id, accountId);
  if (!stored || Date.parse(stored.updatedAt) < Date.parse(ground.updated_at))
    await changeCached(groundRecord(ground.id), () => ground, accountId);
}

export async function rememberChoice(
  id: string,
  accountId: string,
): Promise<void> {
  const before = await readPreference(groundChoice, accountId);
  const recentIds = [id, ...before.recentIds.filter((other) => other !== id)];
  const [dropped] = recentIds.splice(RECENT_GROUNDS);
  await savePreference(groundChoice, { chosenId: id, recentIds }, accountId);
  if (!dropped) return;
  await bestEffort(forgetSurroundings(dropped, accountId));
  const source = groundRecord(dropped);
  const stored = await readCached(source, accountId).catch(() => undefined);
  if (stored?.owner_profile_id === null)
    await saveRecord(source, undefined, accountId);
}

export async function forgetGround(
  id: string,
  accountId: string,
): Promise<void> {
  await saveRecord(groundRecord(id), undefined, accountId);
  await bestEffort(forgetSurroundings(id, accountId));
  await forgetChoice(id, accountId);
}

export async function forgetChoice(
  id: string,
  accountId: string,
): Promise<void> {
  await savePreference(
    groundChoice,
    ({ chosenId, recentIds }) => ({
      chosenId: chosenId === id ? null : chosenId,
      recentIds: recentIds.filter((other) => other !== id),
    }),
    accountId,
  );
}

/** Reads the stored file itself, since what is on screen may be in memory only. */
export async function readStoredGround(
  id: string,
  accountId: string,
): Promise<{ updatedAt: string; etag: string | null } | null> {
  const key = tableKey(accountId, groundRecord(id).name);
  const table = await loadTable<unknown>(key).catch(() => null);
  const { data } = groundSchema.safeParse(table?.rows);
  return table && data
    ? { updatedAt: data.updated_at, etag: table.etag }
    : null;
}

export type StoredGroundStatus = 'deleted' | 'missing' | 'outdated' | 'current';

/** Judges the stored boundary by the server's, or with no signal by the list last loaded. */
export async function checkStoredGround(
  id: string,
  accountId: string,
): Promise<StoredGroundStatus> {
  const stored = await readStoredGround(id, accountId);
  let latest: { updated_at: string } | undefined;
  try {
    const fresh = await groundRecord(id).fetch(accountId, stored?.etag ?? null);
    latest = fresh?.value;
  } catch (failure) {
    if (isGone(failure)) return 'deleted';
    const listed = await readCached(groundList, accountId).catch(() => null);
    latest = listed?.find((ground) => ground.id === id);
    if (listed && !latest && !stored) return 'deleted';
  }
  if (!stored) return 'missing';
  return latest && Date.parse(latest.updated_at) > Date.parse(stored.updatedAt)
    ? 'outdated'
    : 'current';
}
