import * as Notifications from 'expo-notifications';

export interface DeviceNotification {
  id: string;
  channel: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

const REMINDER_ID = 'reminder';

/** `channels` maps each Android channel's id to its name in Settings. */
export async function allowNotifications(
  channels: Record<string, string>,
): Promise<void> {
  // Without a handler nothing shows in the foreground, and on Android no
  // banner drops down unless sound is allowed.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      // Nobody needs reminding to open an app that is open.
      const show = request.identifier !== REMINDER_ID;
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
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

/** Never asks. */
export async function mayNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/** False when the system will not show it. */
export async function raiseNotification({
  id,
  channel,
  ...content
}: DeviceNotification): Promise<boolean> {
  if (!(await mayNotify())) return false;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content,
    trigger: { channelId: channel },
  });
  return true;
}

/** There is one reminder: this replaces any that is still to come. It shows only outside the app. */
export async function scheduleReminder(
  seconds: number,
  { channel, ...content }: Omit<DeviceNotification, 'id'>,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content,
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds,
      channelId: channel,
    },
  });
}

/** Whether it is still to come, or already in the tray. */
export async function withdrawReminder(): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  await Notifications.dismissNotificationAsync(REMINDER_ID);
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
