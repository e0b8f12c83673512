import { Platform } from 'react-native';
import { appState } from './device/appState';
import { tray, type TrayEntry, type TrayTap } from './device/tray';

type Handler = {
  handleNotification: (
    notification: TrayTap['notification'],
  ) => Promise<{ shouldShowList: boolean }>;
};

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

const android = Platform.OS === 'android';
let handler: Handler | null = null;

export function setNotificationHandler(next: Handler | null) {
  handler = next;
}

export async function setNotificationChannelAsync(id: string) {
  if (android) tray.channels.add(id);
  return android ? { id } : null;
}

export async function getPermissionsAsync() {
  const granted = tray.permission === 'granted';
  const undetermined = tray.permission === 'not_asked' && !android;
  return {
    granted,
    status: granted ? 'granted' : undetermined ? 'undetermined' : 'denied',
    canAskAgain: tray.permission !== 'denied',
  };
}

export async function requestPermissionsAsync() {
  const prompts = !android || tray.channels.size > 0;
  if (prompts && tray.permission === 'not_asked') {
    tray.permission = tray.allows ? 'granted' : 'denied';
  }
  return getPermissionsAsync();
}

/** The handler is asked only in the foreground, where nothing shows without one. */
async function present(entry: TrayEntry) {
  const shows =
    appState.currentState === 'background' ||
    (await handler?.handleNotification({ request: entry }))?.shouldShowList;
  if (tray.permission !== 'granted' || !shows) return;
  tray.raised.push(entry);
  tray.showing.set(entry.identifier, entry);
}

/** Resolves whether or not anything shows, as the library does. */
export async function scheduleNotificationAsync({
  identifier,
  content,
  trigger,
}: Pick<TrayEntry, 'identifier' | 'content'> & {
  trigger: { channelId?: string; seconds?: number } | null;
}) {
  const entry = {
    identifier,
    content,
    channelId: android ? trigger?.channelId : undefined,
  };
  if (trigger?.seconds === undefined) await present(entry);
  else {
    const { seconds } = trigger;
    tray.scheduled.set(identifier, { seconds, fire: () => present(entry) });
  }
  return identifier;
}

/** Leaves one that is already in the tray. */
export async function cancelScheduledNotificationAsync(identifier: string) {
  tray.scheduled.delete(identifier);
}

export async function dismissNotificationAsync(identifier: string) {
  tray.showing.delete(identifier);
}

export async function dismissAllNotificationsAsync() {
  tray.showing.clear();
}

export function getLastNotificationResponse() {
  return tray.lastTap;
}

export function clearLastNotificationResponse() {
  tray.lastTap = null;
}

export function addNotificationResponseReceivedListener(
  listener: (tap: TrayTap) => void,
) {
  tray.tapListeners.add(listener);
  return { remove: () => void tray.tapListeners.delete(listener) };
}
