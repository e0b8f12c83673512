import type { DeviceNotification } from './deviceNotifications';

const tapHandlers = new Set<(data: unknown) => void>();
const showing = new Set<Notification>();

export async function allowNotifications(): Promise<void> {
  // Not awaited: a browser's prompt may stay unanswered for ever.
  if ('Notification' in window) void Notification.requestPermission();
}

export async function mayNotify(): Promise<boolean> {
  return 'Notification' in window && Notification.permission === 'granted';
}

/** False while the page is in view, where the app itself is the better place. */
export async function raiseNotification({
  id,
  title,
  body,
  data,
}: DeviceNotification): Promise<boolean> {
  if (!(await mayNotify()) || !document.hidden) return false;
  const notification = new Notification(title, { body, tag: id });
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapHandlers.forEach((handler) => handler(data));
  };
  return true;
}

/** A page cannot leave a notification for later. */
export async function scheduleReminder(): Promise<void> {}

export async function withdrawReminder(): Promise<void> {}

export function onNotificationTap(
  handler: (data: unknown) => void,
): () => void {
  tapHandlers.add(handler);
  return () => tapHandlers.delete(handler);
}

export async function dismissNotifications(): Promise<void> {
  showing.forEach((notification) => notification.close());
}
