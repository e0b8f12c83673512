import { bestEffort } from '../../../helpers/bestEffort';
import { Refresher, type Wanted } from './refresher';
import { publishStatus, UNASKED } from './status';

export { guardOwnRecords, type Reload } from './guard';
export { PROFILE } from './mirror';
export { refreshStatus, type RefreshStatus } from './status';

let current: Refresher | null = null;

/** Starts to keep the lists of whoever is signed in now. What was on its way for another is dropped. */
export function followChanges(accountId: string | null, wanted: Wanted): void {
  if (current?.accountId === accountId) return;
  stopChanges();
  current = new Refresher(accountId, wanted);
  refreshSoon();
}

export function stopChanges(): void {
  current?.stop();
  current = null;
  publishStatus(UNASKED);
}

/** The app's one refresh. It ends with the answer to a request that set out after this call. */
export async function refreshChanges(): Promise<void> {
  await current?.refresh();
}

/** For a caller that does not wait. The screens show a failure. */
export function refreshSoon(): void {
  void bestEffort(refreshChanges());
}

/** Any refresh that is under way will do, and the screens do not say that they wait for it. */
export async function pollChanges(): Promise<void> {
  await current?.poll();
}

/** For a change of network: gives up the request that is on its way, and asks again. */
export function restartChanges(): void {
  if (current) void bestEffort(current.restart());
}
