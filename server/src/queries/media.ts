import type { Queryable } from '../database/queryable';

interface NewMedia {
  ownerId: string;
  perceptualHash: string | null;
  placeholder: string;
  now: Date;
}

const toIds = (rows: { id: string }[]): string[] => rows.map((row) => row.id);

export async function insertMedia(database: Queryable, media: NewMedia): Promise<string> {
  const { id } = await database.queryRow<{ id: string }>(
    `INSERT INTO media (owner_id, perceptual_hash, placeholder, created_at)
     VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [media.ownerId, media.perceptualHash, media.placeholder, media.now],
  );
  return id;
}

export function findOwnMedia(
  database: Queryable,
  ownerId: string,
  mediaId: string,
): Promise<{ id: string } | undefined> {
  return database.queryOptionalRow('SELECT id FROM media WHERE id = $2 AND owner_id = $1', [
    ownerId,
    mediaId,
  ]);
}

/**
 * Attaches `attachedIds`, detaches the others of `replacedIds`, and returns how many of
 * `attachedIds` belong to `ownerId`. Rows are locked in id order, so two calls cannot deadlock.
 */
export async function updateMediaAttachment(
  database: Queryable,
  change: { ownerId: string; attachedIds: string[]; replacedIds: string[]; now: Date },
): Promise<number> {
  const rows = await database.queryRows<{ isAttached: boolean }>(
    `UPDATE media
     SET is_attached = id = ANY ($2), detached_at = CASE WHEN id <> ALL ($2) THEN $4::timestamptz END
     WHERE id = ANY (ARRAY(
       SELECT id FROM media WHERE id = ANY ($2::uuid[] || $3::uuid[]) AND owner_id = $1
       ORDER BY id FOR NO KEY UPDATE
     ))
     RETURNING is_attached`,
    [change.ownerId, change.attachedIds, change.replacedIds, change.now],
  );
  return rows.filter((row) => row.isAttached).length;
}

/** Derived on each read, so that no way of changing a listing's status can leave it stale. */
export async function isMediaPublic(database: Queryable, mediaId: string): Promise<boolean> {
  const rowCount = await database.execute(
    `SELECT FROM media
     WHERE id = $1 AND (
       EXISTS (SELECT FROM listings
               WHERE provider_id = media.owner_id AND status IN ('active', 'filled')
                 AND media.id = ANY (photo_ids))
       OR id = (SELECT photo_id FROM users WHERE users.id = media.owner_id))`,
    [mediaId],
  );
  return rowCount > 0;
}

export async function deleteMedia(database: Queryable, mediaId: string): Promise<void> {
  await database.execute('DELETE FROM media WHERE id = $1', [mediaId]);
}

export function deleteOwnerMedia(database: Queryable, ownerId: string): Promise<string[]> {
  return database
    .queryRows<{ id: string }>('DELETE FROM media WHERE owner_id = $1 RETURNING id', [ownerId])
    .then(toIds);
}

/** Of the media unattached since `cutoff`, reattaches those in use and deletes the others. */
export function deleteUnattachedMedia(database: Queryable, cutoff: Date): Promise<string[]> {
  return database
    .queryRows<{ id: string }>(
      `WITH expired AS (
         SELECT id, EXISTS (
           SELECT FROM users WHERE users.id = owner_id AND photo_id = media.id
           UNION ALL
           SELECT FROM listings WHERE provider_id = owner_id AND media.id = ANY (photo_ids)
           UNION ALL
           SELECT FROM messages WHERE sender_id = owner_id AND photo_id = media.id
           UNION ALL
           SELECT FROM booking_parties JOIN booking_photos USING (booking_id)
           WHERE user_id = owner_id AND media_id = media.id
         ) AS is_used
         FROM media WHERE NOT is_attached AND coalesce(detached_at, created_at) < $1
           AND NOT EXISTS (SELECT FROM reports WHERE reported_user_id = owner_id
                             AND media.id = ANY (photo_ids) AND closed_at IS NULL)
         LIMIT 1000 FOR UPDATE SKIP LOCKED
       ), reattached AS (
         UPDATE media SET is_attached = true
         WHERE id = ANY (ARRAY(SELECT id FROM expired WHERE is_used))
       )
       DELETE FROM media WHERE id = ANY (ARRAY(SELECT id FROM expired WHERE NOT is_used))
       RETURNING id`,
      [cutoff],
    )
    .then(toIds);
}

/** Flags each photo of the listing that resembles an earlier one on another provider's listing. */
export async function insertPhotoReuseFlags(
  database: Queryable,
  listingId: string,
  maxDifferingBits: number,
  now: Date,
): Promise<void> {
  await database.execute(
    `WITH photos AS MATERIALIZED (
       SELECT media.id, owner_id, perceptual_hash, media.created_at,
              get_hash_probes(perceptual_hash) AS probes
       FROM listings JOIN media ON media.id = ANY (photo_ids)
       WHERE listings.id = $1 AND perceptual_hash IS NOT NULL
     ), matches AS MATERIALIZED (
       SELECT photos.id AS photo_id, original.id AS original_photo_id, original.owner_id,
              bit_count(photos.perceptual_hash # original.perceptual_hash) AS differing_bits
       FROM photos
       JOIN media AS original ON get_hash_bands(original.perceptual_hash) && probes
       WHERE original.owner_id <> photos.owner_id AND original.created_at <= photos.created_at
     )
     INSERT INTO photo_reuse_flags (listing_id, photo_id, original_listing_id, original_photo_id,
                                    differing_bits, flagged_at)
     SELECT $1, photo_id, listings.id, original_photo_id, differing_bits, $3
     FROM matches
     JOIN listings ON provider_id = owner_id AND original_photo_id = ANY (photo_ids)
     WHERE differing_bits <= $2
     ON CONFLICT DO NOTHING`,
    [listingId, maxDifferingBits, now],
  );
}
