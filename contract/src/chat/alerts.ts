import { z } from 'zod';
import { instantSchema } from '../core';

/** Whether each category raises banners and pushes. Mail about a deadline or money always goes. */
export const categorySwitchesSchema = z.object({
  message: z.boolean(),
  match: z.boolean(),
  booking: z.boolean(),
  money: z.boolean(),
  search: z.boolean(),
});
export type AlertCategory = keyof z.infer<typeof categorySwitchesSchema>;

export const notificationSettingsSchema = categorySwitchesSchema.extend({
  /** A mail or text about a message that stays unread. It also needs `message`. */
  unreadReminder: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const alertSchema = z.object({
  id: z.uuid(),
  category: categorySwitchesSchema.keyof(),
  title: z.string(),
  body: z.string(),
  /** The app route that the alert opens, such as `/booking/<id>`. */
  path: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

export const activityItemSchema = alertSchema.extend({
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const unreadCountsSchema = z.object({
  messageCount: z.int(),
  alertCount: z.int(),
  /** Booking requests that await the caller's answer as a provider. */
  requestCount: z.int(),
});
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;
