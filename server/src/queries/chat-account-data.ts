import type { Queryable } from '../database/queryable';
import type { MessageRow } from './messages';

export type SentMessageRow = Pick<MessageRow, 'id' | 'threadId' | 'body' | 'photoId' | 'sentAt'>;

/** Erases what the user wrote and was told. Booking cards stay, as the other party's record. */
export async function eraseUserChatData(database: Queryable, userId: string): Promise<void> {
  await database.execute(
    `WITH deleted_alerts AS (
       DELETE FROM alerts WHERE user_id = $1
     ), deleted_settings AS (
       DELETE FROM notification_settings WHERE user_id = $1
     )
     UPDATE messages
     SET kind = 'erased', body = '', photo_id = NULL, listing_id = NULL, safety_notice = NULL
     WHERE sender_id = $1 AND kind <> 'booking'`,
    [userId],
  );
}

export function selectSentMessages(database: Queryable, userId: string): Promise<SentMessageRow[]> {
  return database.queryRows(
    `SELECT id, thread_id, body, photo_id, sent_at FROM messages
     WHERE sender_id = $1 AND kind <> 'booking'
     ORDER BY sent_at, sequence`,
    [userId],
  );
}

/** Resolves once every transaction that is writing to a thread of `userId` has ended. */
export async function waitForThreadWriters(database: Queryable, userId: string): Promise<void> {
  await database.execute('SELECT FROM threads WHERE $1 IN (user_a, user_b) ORDER BY id FOR SHARE', [
    userId,
  ]);
}
