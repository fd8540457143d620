ALTER TABLE reports
  -- The target's photos at the time of the report.
  ADD COLUMN photo_ids uuid[] NOT NULL DEFAULT '{}',
  -- Opens those photos, private or not, until the report is closed. Only support sees it.
  ADD COLUMN photo_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

UPDATE reports SET photo_ids = ARRAY[photo_id], content = trim('[Photo] ' || content)
FROM messages
WHERE target_type = 'message' AND messages.id = target_id AND photo_id IS NOT NULL AND closed_at IS NULL;

CREATE OR REPLACE VIEW support.open_reports AS
  SELECT reports.id AS report_id, reports.created_at, target_type, target_id, reason, details,
         content, reporter_id, reporter.name AS reporter_name,
         reported_user_id, reported.name AS reported_name,
         (SELECT count(DISTINCT earlier.reporter_id) FROM reports AS earlier
          WHERE earlier.reported_user_id = reports.reported_user_id) AS reporter_count,
         ARRAY(SELECT format('/media/%s?reportToken=%s', media_id, photo_token)
               FROM unnest(photo_ids) AS media_id) AS photo_paths
  FROM reports
  JOIN users AS reporter ON reporter.id = reporter_id
  JOIN users AS reported ON reported.id = reported_user_id
  WHERE closed_at IS NULL
  ORDER BY reports.created_at;
