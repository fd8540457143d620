-- Why a session ended without its device asking. The device is told at its next request.
CREATE TABLE ended_sessions (
  token_hash text PRIMARY KEY,
  cause text NOT NULL
    CHECK (cause IN ('password_changed', 'contact_changed', 'signed_out_remotely', 'account_deleted', 'suspended', 'idle')),
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON ended_sessions (last_used_at);

-- Support ends a suspended account's sessions in SQL.
CREATE FUNCTION record_suspended_session() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ended_sessions
  SELECT OLD.token_hash, 'suspended', OLD.last_used_at
  FROM users WHERE id = OLD.user_id AND suspended_at IS NOT NULL
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER record_suspended_session AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION record_suspended_session();

-- When this session last changed the password, so that a repeated request is recognised.
ALTER TABLE sessions ADD COLUMN password_changed_at timestamptz;
