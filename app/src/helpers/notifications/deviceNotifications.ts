import * as Notifications from 'expo-notifications';

export interface DeviceNotification {
  id: string;
  channel: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** `channels` maps each Android channel's id to its name in Settings. */
export async function allowNotifications(
  channels: Record<string, string>,
): Promise<void> {
  // Without a handler nothing shows in the foreground, and on Android no
  // banner drops down unless sound is allowed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android 13 shows no prompt until the app has a channel.
  for (const [id, name] of Object.entries(channels)) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      // A chime would give a hunter away.
      sound: null,
    });
  }
  // Android reports "denied", not "undetermined", before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** False when the system will not show it. */
export async function raiseNotification({
  id,
  channel,
  ...content
}: DeviceNotification): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return false;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content,
    trigger: { channelId: channel },
  });
  return true;
}

/** Also reports the tap that started the app. Returns the way to stop. */
export function onNotificationTap(
  handler: (data: unknown) => void,
): () => void {
  const report = (tap: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    handler(tap.notification.request.content.data);
  };
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) report(launchTap);
  const listener =
    Notifications.addNotificationResponseReceivedListener(report);
  return () => listener.remove();
}

export async function dismissNotifications(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
