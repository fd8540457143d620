import type { Queryable } from '../database/queryable';

export interface ThreadKey {
  /** In either order. */
  memberIds: [string, string];
  /** Null for a roommate match. */
  listingId: string | null;
}

export interface LockedThread {
  id: string;
  userA: string;
  userB: string;
  nameA: string;
  nameB: string;
  isOpen: boolean;
  /** Null when another transaction holds the thread's lock. */
  lastSequence: number | null;
}

export function selectThreadId(
  database: Queryable,
  { memberIds, listingId }: ThreadKey,
): Promise<{ id: string } | undefined> {
  return database.queryOptionalRow(
    `SELECT id FROM threads
     WHERE user_a = $1 AND user_b = $2 AND listing_id IS NOT DISTINCT FROM $3`,
    [...memberIds.toSorted(), listingId],
  );
}

/** Creates the thread if it is missing, and holds its row lock until the transaction ends. */
export function upsertThread(
  database: Queryable,
  { memberIds, listingId }: ThreadKey,
  now: Date,
): Promise<{ id: string; lastSequence: number }> {
  return database.queryRow(
    `INSERT INTO threads (user_a, user_b, listing_id, last_message_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_a, user_b, coalesce(listing_id, '00000000-0000-0000-0000-000000000000'))
       DO UPDATE SET last_sequence = threads.last_sequence
     RETURNING id, last_sequence`,
    [...memberIds.toSorted(), listingId, now],
  );
}

export async function updateThreadUnmatched(
  database: Queryable,
  threadId: string,
  isUnmatched: boolean,
): Promise<void> {
  await database.execute('UPDATE threads SET is_unmatched = $2 WHERE id = $1', [
    threadId,
    isUnmatched,
  ]);
}

/** Never waits for a lock, so one busy thread can neither delay nor deadlock a batch. */
export function lockAvailableThreads(
  transaction: Queryable,
  threadIds: string[],
): Promise<LockedThread[]> {
  // Given the array itself, PostgreSQL plans each small batch anew, which takes longer than its run.
  return transaction.queryRows(
    `SELECT threads.id, user_a, user_b, member_a.name AS name_a, member_b.name AS name_b,
            num_nonnulls(member_a.deleted_at, member_a.suspended_at,
                         member_b.deleted_at, member_b.suspended_at) = 0
              AND NOT is_unmatched
              AND NOT EXISTS (
                SELECT FROM blocked_pairs WHERE user_id = user_a AND other_user_id = user_b
              ) AS is_open,
            (SELECT last_sequence FROM threads AS locked WHERE locked.id = threads.id
             FOR NO KEY UPDATE SKIP LOCKED) AS last_sequence
     FROM threads
     JOIN users AS member_a ON member_a.id = user_a
     JOIN users AS member_b ON member_b.id = user_b
     WHERE threads.id = ANY (ARRAY(SELECT unnest($1::uuid[])))`,
    [threadIds],
  );
}

/** Moves the member's read position forward to `sequence`. Returns false if it was already there. */
export async function advanceReadSequence(
  database: Queryable,
  { threadId, userId, sequence }: { threadId: string; userId: string; sequence: number },
  side: 'a' | 'b',
): Promise<boolean> {
  const updatedCount = await database.execute(
    `UPDATE threads SET
       read_sequence_${side} = $3,
       unread_count_${side} = unread_count_${side} - (
         SELECT count(*) FROM messages
         WHERE thread_id = $1 AND sequence > read_sequence_${side} AND sequence <= $3
           AND sender_id IS DISTINCT FROM $2
       )
     WHERE id = $1 AND user_${side} = $2 AND read_sequence_${side} < $3`,
    [threadId, userId, sequence],
  );
  return updatedCount > 0;
}
