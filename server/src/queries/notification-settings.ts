import type { NotificationSettings } from '@semestay/contract/chat';
import type { Queryable } from '../database/queryable';

interface SettingsRow {
  categories: Partial<NotificationSettings>;
}

export function selectNotificationSettings(
  database: Queryable,
  userId: string,
): Promise<SettingsRow | undefined> {
  return database.queryOptionalRow(
    'SELECT categories FROM notification_settings WHERE user_id = $1',
    [userId],
  );
}

export function upsertNotificationSettings(
  database: Queryable,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<SettingsRow> {
  return database.queryRow(
    `INSERT INTO notification_settings AS stored (user_id, categories) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET categories = stored.categories || excluded.categories
     RETURNING categories`,
    [userId, changes],
  );
}
