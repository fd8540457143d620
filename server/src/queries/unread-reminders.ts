import type { Queryable } from '../database/queryable';

/** The messages of one thread that one member has not read, and has had no reminder of. */
export interface UnreadMessages {
  threadId: string;
  userId: string;
  contact: string;
  senderName: string;
  listingTitle: string | null;
  messageCount: number;
  firstSentAt: string;
  lastSequence: number;
}

/** Locks the threads that have an unexamined message from before `sentBefore`. */
export async function claimUnexaminedThreads(
  transaction: Queryable,
  sentBefore: Date,
  rowLimit: number,
): Promise<string[]> {
  const threads = await transaction.queryRows<{ id: string }>(
    `UPDATE threads SET unexamined_since = NULL
     WHERE id = ANY (ARRAY(
       SELECT id FROM threads WHERE unexamined_since <= $1
       ORDER BY unexamined_since LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
     ))
     RETURNING id`,
    [sentBefore, rowLimit],
  );
  return threads.map(({ id }) => id);
}

/** Leaves out closed threads, and cards, which have alerts of their own. */
export function listUnreadMessages(
  database: Queryable,
  threadIds: string[],
): Promise<UnreadMessages[]> {
  return database.queryRows(
    `SELECT member.thread_id, member.user_id, coalesce(reader.email, reader.phone) AS contact,
            sender.name AS sender_name,
            (SELECT title FROM listings WHERE id = member.listing_id AND taken_down_at IS NULL)
              AS listing_title,
            unread.message_count, unread.first_sent_at, unread.last_sequence
     FROM thread_members member
     JOIN threads thread ON thread.id = member.thread_id
     JOIN users reader ON reader.id = member.user_id
     JOIN users sender ON sender.id = member.counterpart_id
     CROSS JOIN LATERAL (
       SELECT count(*) AS message_count, min(sent_at) AS first_sent_at, max(sequence) AS last_sequence
       FROM messages
       WHERE thread_id = member.thread_id AND sequence > member.read_sequence
         AND sender_id = sender.id AND kind IN ('text', 'photo', 'listing')
     ) unread
     WHERE member.thread_id = ANY ($1) AND unread.message_count > 0
       AND member.read_sequence >=
         CASE user_a WHEN reader.id THEN reminded_sequence_a ELSE reminded_sequence_b END
       AND NOT thread.is_unmatched
       AND num_nonnulls(reader.deleted_at, reader.suspended_at, sender.suspended_at) = 0
       AND NOT EXISTS (
         SELECT FROM blocked_pairs WHERE user_id = reader.id AND other_user_id = sender.id
       )`,
    [threadIds],
  );
}

export async function markUnexamined(database: Queryable, unread: UnreadMessages): Promise<void> {
  await database.execute(
    'UPDATE threads SET unexamined_since = least(unexamined_since, $2) WHERE id = $1',
    [unread.threadId, unread.firstSentAt],
  );
}

export async function markMessagesReminded(
  database: Queryable,
  { threadId, userId, lastSequence }: UnreadMessages,
): Promise<void> {
  await database.execute(
    `UPDATE threads
     SET reminded_sequence_a = CASE user_a WHEN $2 THEN $3 ELSE reminded_sequence_a END,
         reminded_sequence_b = CASE user_b WHEN $2 THEN $3 ELSE reminded_sequence_b END
     WHERE id = $1`,
    [threadId, userId, lastSequence],
  );
}
