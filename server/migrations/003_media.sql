CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  -- 64-bit difference hash: resized or recompressed copies differ in few bits.
  perceptual_hash bit(64),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON media (owner_id);
