-- One request for a code. A sign-up exists only here until its code is confirmed, so an
-- unconfirmed one reserves no contact.
CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  purpose text NOT NULL
    CHECK (purpose IN ('sign_up', 'password_reset', 'contact_change', 'school_email')),
  contact text NOT NULL,
  user_id uuid REFERENCES users,
  -- The password that a sign-up sets.
  password_hash text,
  -- NULL when no code was sent. Every answer is then wrong, and the caller cannot tell.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  -- False once the code is used or replaced.
  is_open boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON challenges (contact, purpose);
CREATE INDEX ON challenges (user_id);
CREATE INDEX ON challenges (created_at);

-- The columns are those that rate-limiter-flexible requires; `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
CREATE INDEX ON rate_limits (expire);
