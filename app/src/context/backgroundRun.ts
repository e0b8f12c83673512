import { hasAccess, type Profile } from '@hunting/core/accounts';
import { dayIn } from '@hunting/core/dates';
import { federationRecord } from '../api/resources/federation';
import { LocalPushService } from '../api/resources/notifications';
import { readCached } from '../api/storage/cache';
import { authHeaders } from '../api/transport/credentials';
import { serverNow } from '../api/transport/serverClock';
import { bestEffort } from '../helpers/bestEffort';
import { isInForeground } from '../helpers/foreground';
import { resumed, wokenChanged } from '../reducers/device';
import { senderResting } from '../sagas/uploads/rest';
import { startRuntime, type Runtime } from './runtime';
import { reminderSettled } from './unsentReminder';

/** Android allows ten minutes and iOS a few. The library never passes on iOS's warning that time is up. */
export const LONGEST_RUN_MS = 2 * 60_000;
/** Covers the queue's first three retries. A longer wait is left to the next run. */
const LONGEST_REST_MS = 10_000;

type Stops = (() => void)[];

function sendQueue({ store, session }: Runtime, stops: Stops): Promise<void> {
  return new Promise((resolve) => {
    const endIfSignedOut = (): void => {
      if (!session.snapshot().profile) resolve();
    };
    stops.push(
      senderResting.listen((ms) => ms > LONGEST_REST_MS && resolve()),
      session.subscribe(endIfSignedOut),
    );
    endIfSignedOut();
    store.dispatch(resumed());
  });
}

async function pollNotifications(
  profile: Profile,
  stops: Stops,
): Promise<void> {
  const push = new LocalPushService(profile.id);
  stops.push(() => push.unregister());
  const federation = await readCached(federationRecord);
  const today = dayIn(federation?.time_zone ?? 'UTC', serverNow());
  if (!hasAccess(profile, 'member_or_staff', today)) return;
  push.setTopics(
    profile.notify_news,
    profile.notify_competitions,
    profile.notify_incidents,
  );
  await push.pollOnce();
}

async function work(runtime: Runtime, stops: Stops): Promise<void> {
  const { profile } = runtime.session.snapshot();
  if (!profile) return;
  // Rejects while the keychain is locked, when no request could leave.
  await authHeaders(profile.id);
  await Promise.all([
    sendQueue(runtime, stops),
    bestEffort(pollNotifications(profile, stops)),
  ]);
}

/**
 * One run of the background task. It sends nothing itself: it keeps the app's one
 * runtime going until the queue rests, whether or not any screen is mounted.
 */
export async function runInBackground(): Promise<void> {
  const runtime = await startRuntime();
  if (typeof runtime === 'string') return;
  if (!isInForeground()) runtime.store.dispatch(wokenChanged(true));
  const stops: Stops = [];
  const timeUp = new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LONGEST_RUN_MS);
    stops.push(() => clearTimeout(timer));
  });
  await Promise.race([bestEffort(work(runtime, stops)), timeUp]);
  stops.forEach((stop) => stop());
  runtime.stop();
  await reminderSettled();
}
