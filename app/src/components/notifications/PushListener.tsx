import {
  notificationTargetSchema,
  type NotificationTarget,
} from '@hunting/core/notifications';
import { useEffect, useMemo } from 'react';
import * as z from 'zod';
import { TRIAGE_PATH } from '../../api/resources/incidents';
import {
  LocalPushService,
  type PushService,
} from '../../api/resources/notifications';
import { refreshPaths } from '../../api/storage/queryClient';
import { useSession } from '../../context';
import { OPENS_UNSENT } from '../../context/unsentReminder';
import { bestEffort } from '../../helpers/bestEffort';
import {
  dismissNotifications,
  onNotificationTap,
} from '../../helpers/notifications/deviceNotifications';
import { openScreen } from '../../helpers/ui/navigation';
import { toast } from '../ui';

const screens = {
  news: 'NewsDetail',
  competition: 'CompetitionDetail',
  incident: 'IncidentDetail',
  staff_incident: 'IncidentCase',
} as const satisfies Record<NotificationTarget['opens'], unknown>;

const reminderSchema = z.object({ opens: z.literal(OPENS_UNSENT) });

function openTapped(data: unknown): void {
  if (reminderSchema.safeParse(data).success) return openScreen('Unsent');
  const { data: target } = notificationTargetSchema.safeParse(data);
  if (target) openScreen(screens[target.opens], { id: target.record_id });
}

/** Runs the push service for whoever may be notified, and opens what they tap. */
export function PushListener(): null {
  const { accountId, profile, can } = useSession();
  const listener = can('member_or_staff') ? accountId : null;
  const push = useMemo<PushService | null>(
    () => (listener === null ? null : new LocalPushService(listener)),
    [listener],
  );

  useEffect(() => {
    if (!profile) return;
    push?.setTopics(
      profile.notify_news,
      profile.notify_competitions,
      profile.notify_incidents,
    );
  }, [push, profile]);

  useEffect(() => {
    if (!push) return undefined;
    const stopMessages = push.onMessage((message, shown) => {
      // A member's records came with the message. Staff's are not kept on the phone.
      if (message.opens === 'staff_incident') void refreshPaths(TRIAGE_PATH);
      if (!shown)
        toast.info(message.title, message.body, () => openTapped(message));
    });
    void push.register();
    return () => {
      stopMessages();
      push.unregister();
    };
  }, [push]);

  // A member whose membership or session has ended may still tap the reminder.
  useEffect(() => onNotificationTap(openTapped), []);

  // What one account was told must not stay in the tray for the next.
  useEffect(() => {
    if (accountId === null) void bestEffort(dismissNotifications());
  }, [accountId]);

  return null;
}
