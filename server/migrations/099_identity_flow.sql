ALTER TABLE users ADD COLUMN id_consent_at timestamptz(3);

-- Polls slow down as a check grows older.
ALTER TABLE identity_checks ADD COLUMN started_at timestamptz(3);
UPDATE identity_checks SET started_at = next_poll_at;
ALTER TABLE identity_checks ALTER COLUMN started_at SET NOT NULL;
