import type { NotificationSettings } from '@semestay/contract/chat';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import {
  selectNotificationSettings,
  upsertNotificationSettings,
} from '../../queries/notification-settings';

const DEFAULT_SETTINGS: NotificationSettings = {
  message: true,
  match: true,
  booking: true,
  money: true,
  search: true,
  unreadReminder: true,
};

export async function getNotificationSettings(
  database: Queryable,
  userId: string,
): Promise<NotificationSettings> {
  const row = await selectNotificationSettings(database, userId);
  return { ...DEFAULT_SETTINGS, ...row?.categories };
}

export async function updateNotificationSettings(
  context: Context,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const row = await upsertNotificationSettings(context.database, userId, changes);
  return { ...DEFAULT_SETTINGS, ...row.categories };
}
