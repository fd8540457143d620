import type { DateRange } from '@semestay/contract/core';
import type { ListingCard, SearchDigestSettings } from '@semestay/contract/discovery';
import type { Transaction } from '../database/database';
import type { Queryable } from '../database/queryable';
import { declareSearch, MATCHES_SEARCH, type ListingSearch } from './listing-search';

const MAX_LISTINGS_PER_DIGEST = 20;

const ANNOUNCED_COLUMNS = `
  listing.id, listing.title, city.label AS city, city.country_code, listing.price_cents,
  listing.free_dates`;
const ANNOUNCED_TABLES = 'listings listing JOIN cities city ON city.id = listing.city_id';

export interface AnnouncedListing extends Pick<
  ListingCard,
  'id' | 'title' | 'city' | 'countryCode' | 'priceCents'
> {
  freeDates: DateRange[];
}

export interface DueDigest {
  userId: string;
  /** Null for an account that has no email address or is suspended. */
  email: string | null;
  unsubscribeToken: string;
  listingIds: string[];
}

export function findAnnouncedListing(
  database: Queryable,
  listingId: string,
): Promise<AnnouncedListing | undefined> {
  return database.queryOptionalRow(
    `SELECT ${ANNOUNCED_COLUMNS} FROM ${ANNOUNCED_TABLES} WHERE listing.id = $1`,
    [listingId],
  );
}

/** Those of `listingIds` that any of `searches` finds, in the same order. */
export function listAnnouncedListings(
  database: Queryable,
  searches: ListingSearch[],
  listingIds: string[],
): Promise<AnnouncedListing[]> {
  return database.queryRows(
    `SELECT ${ANNOUNCED_COLUMNS} FROM ${ANNOUNCED_TABLES}
     WHERE listing.id = ANY ($2) AND EXISTS (
       SELECT FROM json_array_elements($1) search_json, ${declareSearch('search_json')}
       WHERE ${MATCHES_SEARCH}
     )
     ORDER BY array_position($2, listing.id)`,
    [JSON.stringify(searches), listingIds],
  );
}

/** Creates the user's row if it is missing, and locks it until `transaction` ends. */
export async function lockSearchDigest(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(
    `INSERT INTO search_digests (user_id) VALUES ($1)
     ON CONFLICT (user_id) DO UPDATE SET is_enabled = search_digests.is_enabled`,
    [userId],
  );
}

export function selectDigestSettings(
  database: Queryable,
  userId: string,
): Promise<SearchDigestSettings> {
  return database.queryRow(
    'SELECT coalesce((SELECT is_enabled FROM search_digests WHERE user_id = $1), true) AS is_enabled',
    [userId],
  );
}

export function upsertDigestSettings(
  database: Queryable,
  userId: string,
  { isEnabled }: SearchDigestSettings,
): Promise<SearchDigestSettings> {
  return database.queryRow(
    `INSERT INTO search_digests AS digest (user_id, is_enabled) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE
     SET is_enabled = $2, unsent_listing_ids = CASE WHEN $2 THEN digest.unsent_listing_ids ELSE '{}' END
     RETURNING is_enabled`,
    [userId, isEnabled],
  );
}

export function selectDigestByToken(
  database: Queryable,
  unsubscribeToken: string,
): Promise<{ userId: string } | undefined> {
  return database.queryOptionalRow(
    'SELECT user_id FROM search_digests WHERE unsubscribe_token = $1',
    [unsubscribeToken],
  );
}

export async function addListingToDigests(
  database: Queryable,
  listingId: string,
  userIds: string[],
): Promise<void> {
  await database.execute(
    `UPDATE search_digests SET unsent_listing_ids = ($1::uuid || unsent_listing_ids)[:$3]
     WHERE user_id = ANY ($2) AND is_enabled`,
    [listingId, userIds, MAX_LISTINGS_PER_DIGEST],
  );
}

/** Locks digests that have matches and were last sent by `sentBefore`, and takes their matches. */
export function claimDueDigests(
  transaction: Transaction,
  sentBefore: Date,
  rowLimit: number,
): Promise<DueDigest[]> {
  return transaction.queryRows(
    `WITH due AS (
       SELECT user_id, unsent_listing_ids FROM search_digests
       WHERE unsent_listing_ids <> '{}' AND last_sent_at <= $1
       ORDER BY last_sent_at
       LIMIT $2
       FOR UPDATE SKIP LOCKED
     )
     UPDATE search_digests digest SET unsent_listing_ids = '{}'
     FROM due WHERE digest.user_id = due.user_id
     RETURNING digest.user_id, digest.unsubscribe_token,
       (SELECT email FROM users WHERE id = due.user_id AND suspended_at IS NULL) AS email,
       due.unsent_listing_ids AS listing_ids`,
    [sentBefore, rowLimit],
  );
}

export async function markDigestSent(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<void> {
  await database.execute('UPDATE search_digests SET last_sent_at = $2 WHERE user_id = $1', [
    userId,
    now,
  ]);
}
