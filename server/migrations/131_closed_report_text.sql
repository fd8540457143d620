-- Only an open report keeps the text of a deleted account.
CREATE OR REPLACE FUNCTION support.close_report(report_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  is_account_deleted boolean;
BEGIN
  -- Without the lock, this and a simultaneous deletion would each leave the text to the other.
  SELECT deleted_at IS NOT NULL INTO is_account_deleted FROM users
  WHERE id = (SELECT reported_user_id FROM reports WHERE id = report_id) FOR SHARE;

  UPDATE reports SET closed_at = now(), content = CASE WHEN is_account_deleted THEN '' ELSE content END
  WHERE id = report_id AND closed_at IS NULL;
  IF NOT FOUND THEN RAISE EXCEPTION 'No open report has the id %', report_id; END IF;
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('close_report', report_id, reason);
END $$;

UPDATE reports SET content = '' FROM users
WHERE users.id = reported_user_id AND deleted_at IS NOT NULL AND closed_at IS NOT NULL AND content <> '';
