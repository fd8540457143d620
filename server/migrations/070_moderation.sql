CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  reported_user_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('user', 'listing', 'message')),
  target_id uuid NOT NULL,
  reason text NOT NULL,
  details text NOT NULL,
  -- The target's text at the time of the report.
  content text NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX ON reports (reporter_id, target_id) WHERE closed_at IS NULL;
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);

CREATE VIEW support.open_reports AS
  SELECT reports.id AS report_id, reports.created_at, target_type, target_id, reason, details,
         content, reporter_id, reporter.name AS reporter_name,
         reported_user_id, reported.name AS reported_name,
         (SELECT count(DISTINCT earlier.reporter_id) FROM reports AS earlier
          WHERE earlier.reported_user_id = reports.reported_user_id) AS reporter_count
  FROM reports
  JOIN users AS reporter ON reporter.id = reporter_id
  JOIN users AS reported ON reported.id = reported_user_id
  WHERE closed_at IS NULL
  ORDER BY reports.created_at;

CREATE FUNCTION support.close_report(report_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE reports SET closed_at = now() WHERE id = report_id AND closed_at IS NULL;
  IF NOT FOUND THEN RAISE EXCEPTION 'No open report has the id %', report_id; END IF;
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('close_report', report_id, reason);
END $$;

CREATE FUNCTION support.take_down_listing(listing_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  listing listings;
  audit_id bigint;
BEGIN
  UPDATE listings SET status = 'archived', taken_down_at = now()
  WHERE id = listing_id AND taken_down_at IS NULL
  RETURNING * INTO listing;
  IF NOT FOUND THEN RAISE EXCEPTION 'Listing % does not exist or is already down', listing_id; END IF;
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('take_down_listing', listing_id, reason)
  RETURNING id INTO audit_id;
  PERFORM graphile_worker.add_job('notify_takedown', json_build_object(
    'auditId', audit_id, 'providerId', listing.provider_id, 'title', listing.title));
END $$;

CREATE FUNCTION support.restore_listing(listing_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE listings SET taken_down_at = NULL WHERE id = listing_id AND taken_down_at IS NOT NULL;
  IF NOT FOUND THEN RAISE EXCEPTION 'No taken-down listing has the id %', listing_id; END IF;
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('restore_listing', listing_id, reason);
END $$;

CREATE FUNCTION support.suspend_account(account_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET suspended_at = now() WHERE id = account_id AND suspended_at IS NULL;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'Account % does not exist or is already suspended', account_id;
  END IF;
  DELETE FROM sessions WHERE user_id = account_id;
  UPDATE listings SET status = 'archived'
  WHERE provider_id = account_id AND status IN ('active', 'filled');
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('suspend_account', account_id, reason);
END $$;

CREATE FUNCTION support.reinstate_account(account_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET suspended_at = NULL WHERE id = account_id AND suspended_at IS NOT NULL;
  IF NOT FOUND THEN RAISE EXCEPTION 'No suspended account has the id %', account_id; END IF;
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('reinstate_account', account_id, reason);
END $$;

REVOKE EXECUTE ON ALL FUNCTIONS IN SCHEMA support FROM PUBLIC;
GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA support TO semestay_support;
