CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  -- 64-bit DCT hash: resized or recompressed copies differ in few bits. NULL for a blank photo.
  perceptual_hash bit(64),
  -- A base64 ThumbHash, shown until the photo has loaded.
  placeholder text,
  -- Set when a record takes the photo, and cleared when one drops it. The sweep erases a photo that
  -- stays unattached, unless another record still uses it.
  is_attached boolean NOT NULL DEFAULT false,
  detached_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (coalesce(detached_at, created_at)) WHERE NOT is_attached;
