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

CREATE FUNCTION support.set_listing_quota(
  account_id uuid, new_per_day integer, active_count integer, reason text
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET daily_listing_quota = new_per_day, active_listing_quota = active_count
  WHERE id = account_id;
  IF NOT FOUND THEN RAISE EXCEPTION 'No account has the id %', account_id; END IF;
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('set_listing_quota', account_id, reason);
END $$;

REVOKE EXECUTE ON FUNCTION support.set_listing_quota FROM PUBLIC;
GRANT EXECUTE ON FUNCTION support.set_listing_quota TO semestay_support;
