CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders alerts that share a created_at.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  deduplication_key text NOT NULL,
  category text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON alerts (user_id, sequence);
CREATE INDEX ON alerts (user_id) WHERE NOT is_read;

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Maps a category to whether it raises banners and pushes. A missing category does.
  categories jsonb NOT NULL
);

-- A registration ends with its session, so a signed-out device gets no push.
CREATE TABLE push_registrations (
  push_id text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_registrations (session_id);
