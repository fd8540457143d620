-- `key` is a hash of a quota's name and its subject, so a row names no account or contact.
CREATE TABLE quota_usage (
  key text PRIMARY KEY,
  used_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);
CREATE INDEX ON quota_usage (resets_at);

-- NULL stands for the contract's default.
ALTER TABLE users
  ADD daily_listing_quota integer CHECK (daily_listing_quota > 0),
  ADD active_listing_quota integer CHECK (active_listing_quota > 0);
