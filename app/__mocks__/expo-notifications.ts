import { Platform } from 'react-native';
import { tray, type TrayEntry, type TrayTap } from './device/tray';

type Handler = {
  handleNotification: () => Promise<{ shouldShowList: boolean }>;
};

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };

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

/** Resolves whether or not anything shows, as the library does. */
export async function scheduleNotificationAsync({
  identifier,
  content,
  trigger,
}: Pick<TrayEntry, 'identifier' | 'content'> & {
  trigger: { channelId?: string } | null;
}) {
  const behaviour = await handler?.handleNotification();
  if (tray.permission === 'granted' && behaviour?.shouldShowList) {
    const entry = {
      identifier,
      content,
      channelId: android ? trigger?.channelId : undefined,
    };
    tray.raised.push(entry);
    tray.showing.set(identifier, entry);
  }
  return identifier;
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
