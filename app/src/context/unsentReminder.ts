import { bestEffort } from '../helpers/bestEffort';
import { watchForeground } from '../helpers/foreground';
import { inTurn } from '../helpers/inTurn';
import {
  scheduleReminder,
  withdrawReminder,
} from '../helpers/notifications/deviceNotifications';
import { strings } from '../i18n';
import type { AppStore } from '../sagas/store';
import type { SessionStore } from './sessionStore';

/** Leaves the background task a few chances first. */
const REMIND_AFTER_SECONDS = 60 * 60;
const TURN = 'reminder';

export const OPENS_UNSENT = 'unsent';

function remind(): Promise<void> {
  return scheduleReminder(REMIND_AFTER_SECONDS, {
    ...strings.notifications.unsent,
    channel: 'unsent',
    data: { opens: OPENS_UNSENT },
  });
}

/** Resolves once the system has been told all that was decided so far. */
export function reminderSettled(): Promise<void> {
  return inTurn(TURN, () => undefined);
}

/**
 * Keeps one reminder scheduled while there is unsent work, counted from when the app was left.
 * It is set as soon as there is work, since a crash or a swipe-away gives no time to set it.
 * Returns the way to stop, which leaves the reminder as it is.
 */
export function keepUnsentReminder(
  store: AppStore,
  session: SessionStore,
): () => void {
  const unsentWork = (): 'some' | 'none' | 'unknown' => {
    const { profile, expired } = session.snapshot();
    // A session that the server ended leaves work that only its owner's return can send.
    if (!profile) return expired ? 'unknown' : 'none';
    const { loaded, items } = store.getState().uploads;
    if (!loaded) return 'unknown';
    return items.length > 0 ? 'some' : 'none';
  };
  const isWoken = (): boolean => store.getState().device.woken;
  let work = unsentWork();

  const apply = (): void => {
    if (work === 'none') void bestEffort(inTurn(TURN, withdrawReminder));
    // Each background run would otherwise put it off, or raise it once more.
    if (work === 'some' && !isWoken()) void bestEffort(inTurn(TURN, remind));
  };
  const follow = (): void => {
    const before = work;
    work = unsentWork();
    if (work !== before) apply();
  };

  // With nobody signed in, a background run cannot tell how the session ended.
  if (session.snapshot().profile || !isWoken()) apply();
  const stops = [
    store.subscribe(follow),
    session.subscribe(follow),
    watchForeground(apply),
  ];
  return () => stops.forEach((stop) => stop());
}
