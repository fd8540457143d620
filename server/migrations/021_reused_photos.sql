-- Splits a hash into four 16-bit bands, each tagged with its index. Two hashes that differ in at
-- most 7 bits have a band that differs in at most one, so a few index probes find every such pair.
CREATE FUNCTION get_hash_bands(hash bit(64)) RETURNS integer[] LANGUAGE sql IMMUTABLE STRICT AS $$
  SELECT array_agg(band << 16 | substring(hash FROM band * 16 + 1 FOR 16)::integer)
  FROM generate_series(0, 3) AS band
$$;

-- Each band of `hash` as it is, and with each one of its bits flipped.
CREATE FUNCTION get_hash_probes(hash bit(64)) RETURNS integer[] LANGUAGE sql IMMUTABLE STRICT AS $$
  SELECT get_hash_bands(hash) || array_agg(band # (1 << bit_index))
  FROM unnest(get_hash_bands(hash)) AS band, generate_series(0, 15) AS bit_index
$$;

CREATE INDEX media_hash_bands_index ON media USING gin (get_hash_bands(perceptual_hash));

CREATE TABLE photo_reuse_flags (
  listing_id uuid NOT NULL REFERENCES listings,
  photo_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  original_listing_id uuid NOT NULL REFERENCES listings,
  original_photo_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  differing_bits smallint NOT NULL,
  flagged_at timestamptz NOT NULL,
  PRIMARY KEY (photo_id, original_photo_id, listing_id)
);
CREATE INDEX ON photo_reuse_flags (original_photo_id);

-- A row leaves the view when the listing is unpublished or drops the photo.
CREATE VIEW support.reused_photos AS
  SELECT flags.flagged_at, flags.listing_id, listing.title, listing.provider_id, flags.photo_id,
         flags.original_listing_id, original.title AS original_title,
         original.provider_id AS original_provider_id, flags.original_photo_id,
         flags.differing_bits
  FROM photo_reuse_flags AS flags
  JOIN listings AS listing ON listing.id = flags.listing_id
  JOIN listings AS original ON original.id = flags.original_listing_id
  WHERE listing.status IN ('active', 'filled') AND flags.photo_id = ANY (listing.photo_ids)
  ORDER BY flags.flagged_at DESC;
