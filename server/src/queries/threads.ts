import type { MessageKind } from '@semestay/contract/chat';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import type { UserSummaryRow } from './user-summary-row';

export interface InboxRow {
  id: string;
  counterpartId: string;
  counterpartName: string;
  counterpartPhotoId: string | null;
  listingId: string | null;
  listingTitle: string | null;
  lastMessageAt: string;
  unreadCount: number;
  /** Null in a thread without messages, as are the three columns after it. */
  messageId: string | null;
  kind: MessageKind;
  senderId: string | null;
  body: string;
}

export interface ThreadRow {
  id: string;
  listingId: string | null;
  lastMessageAt: string;
  counterpart: UserSummaryRow;
  listing: {
    id: string;
    title: string;
    priceCents: number;
    spotsTotal: number;
    countryCode: string;
    coverId: string | null;
    isPublished: boolean;
  } | null;
  bookingId: string | null;
  canSend: boolean;
  isProvider: boolean;
}

interface ListingContact {
  providerId: string;
  isPublished: boolean;
  wasPublished: boolean;
}

/** Joins `blocks` once, because `user_summary(users, $1)` would cost a call for each row. */
export function selectInbox(
  database: Queryable,
  userId: string,
  beforeKey: TimeAndIdKey,
  rowLimit: number,
): Promise<InboxRow[]> {
  return database.queryRows(
    `SELECT page.thread_id AS id, counterpart_id, page.listing_id,
            coalesce(blocker_snapshot #>> '{user,name}', users.name) AS counterpart_name,
            CASE WHEN blocker_id IS NULL THEN users.photo_id END AS counterpart_photo_id,
            (SELECT CASE WHEN blocker_id IS NULL THEN title ELSE listing_summary(listings, $1) ->> 'title' END
             FROM listings WHERE id = page.listing_id AND taken_down_at IS NULL) AS listing_title,
            last_message_at, unread_count, messages.id AS message_id, kind, sender_id,
            CASE WHEN card_bodies IS NULL THEN body
                 ELSE resolve_references(card_bodies ->> $1::uuid::text, $1) END AS body
     FROM (
       SELECT thread_id, counterpart_id, listing_id, last_message_at, last_sequence, unread_count
       FROM thread_members
       WHERE user_id = $1 AND last_message_hour <= $2 AND (last_message_at, thread_id) < ($2, $3)
       ORDER BY last_message_hour DESC, last_message_at DESC, thread_id DESC LIMIT $4
     ) AS page
     JOIN users ON users.id = counterpart_id
     LEFT JOIN blocks ON blocker_id = counterpart_id AND blocked_id = $1
     LEFT JOIN messages ON messages.thread_id = page.thread_id AND sequence = last_sequence
     ORDER BY last_message_at DESC, page.thread_id DESC`,
    [userId, ...beforeKey, rowLimit],
  );
}

export function selectThread(
  database: Queryable,
  userId: string,
  threadId: string,
): Promise<ThreadRow | undefined> {
  return database.queryOptionalRow(
    `SELECT thread_id AS id, member.listing_id, last_message_at,
            user_summary(users, $1) AS counterpart,
            (SELECT json_build_object(
                      'id', id, 'title', title, 'priceCents', price_cents, 'coverId', photo_ids[1],
                      'countryCode', (SELECT country_code FROM cities WHERE id = city_id),
                      'spotsTotal', spots_total, 'isPublished', status IN ('active', 'filled'))
             FROM listings
             WHERE id = member.listing_id AND taken_down_at IS NULL
               AND find_blocker_snapshot(provider_id, $1) IS NULL) AS listing,
            (SELECT id FROM bookings
             WHERE listing_id = member.listing_id AND tenant_id IN (user_id, counterpart_id)
             ORDER BY created_at DESC LIMIT 1) AS booking_id,
            users.deleted_at IS NULL AND users.suspended_at IS NULL AND NOT EXISTS (
              SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = counterpart_id
            ) AND NOT (SELECT is_unmatched FROM threads WHERE id = $2) AS can_send,
            EXISTS (SELECT FROM listings WHERE id = member.listing_id AND provider_id = $1) AS is_provider
     FROM thread_members AS member JOIN users ON users.id = counterpart_id
     WHERE thread_id = $2 AND user_id = $1`,
    [userId, threadId],
  );
}

export function selectListingContact(
  database: Queryable,
  listingId: string,
): Promise<ListingContact | undefined> {
  return database.queryOptionalRow(
    `SELECT provider_id, published_at IS NOT NULL AS was_published,
            status IN ('active', 'filled') AND taken_down_at IS NULL AS is_published
     FROM listings WHERE id = $1`,
    [listingId],
  );
}
