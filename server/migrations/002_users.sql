CREATE TYPE id_status AS ENUM ('none', 'pending', 'verified', 'failed');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  phone text UNIQUE,
  password_hash text,
  name text NOT NULL DEFAULT '',
  photo_id uuid,
  school text,
  school_email text UNIQUE,
  confirmed_school text,
  bio text NOT NULL DEFAULT '',
  -- Eight answers from 1 to 5; NULL marks an unanswered question.
  quiz smallint[] NOT NULL DEFAULT array_fill(NULL::smallint, ARRAY[8]) CHECK (cardinality(quiz) = 8),
  looking_for_roommates boolean NOT NULL DEFAULT false,
  roommate_city_id integer,
  roommate_from date,
  roommate_to date,
  roommate_budget_cents integer,
  id_status id_status NOT NULL DEFAULT 'none',
  payout_account_id text,
  push_id text,
  onboarded_at timestamptz,
  suspended_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT roommate_dates_in_order CHECK (roommate_to >= roommate_from)
);

-- What any answer may say about another user.
CREATE FUNCTION user_summary(account users) RETURNS json LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
    'id', account.id,
    'name', account.name,
    'photoId', account.photo_id,
    'badges', json_build_object(
      'contactConfirmed', account.email IS NOT NULL OR account.phone IS NOT NULL,
      'confirmedSchool', account.confirmed_school,
      'idVerified', account.id_status = 'verified'
    )
  )
$$;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id, created_at DESC, id DESC);
CREATE INDEX ON sessions (last_used_at);

-- Tells every server process to evict the cached session and close its sockets.
CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_ended', OLD.token_hash);
  RETURN NULL;
END $$;

CREATE TRIGGER session_ended AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_session_ended();
