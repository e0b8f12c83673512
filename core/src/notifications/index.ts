import * as z from 'zod';
import { idSchema, instantSchema } from '../api';

/** Each topic is governed by the profile's `notify_` field of the same name. */
export const notificationTopicSchema = z.enum([
  'news',
  'competitions',
  'incidents',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

/** The record that a tap on the notification opens. */
export const notificationTargetSchema = z.object({
  opens: z.enum(['news', 'competition', 'incident', 'staff_incident']),
  record_id: idSchema,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationSchema = notificationTargetSchema.extend({
  id: idSchema,
  topic: notificationTopicSchema,
  title: z.string(),
  body: z.string(),
  created_at: instantSchema,
});
export type PushMessage = z.infer<typeof notificationSchema>;
