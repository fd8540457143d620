-- As the user's device last reported it.
ALTER TABLE users ADD time_zone text;

ALTER TABLE messages DROP CONSTRAINT messages_kind_check,
  ADD CONSTRAINT messages_kind_check
    CHECK (kind IN ('text', 'photo', 'listing', 'booking', 'viewing', 'erased'));

CREATE TABLE viewings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  thread_id uuid NOT NULL REFERENCES threads,
  proposer_id uuid NOT NULL REFERENCES users,
  invitee_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('video', 'in_person')),
  -- The link of a video call, or where to meet.
  location text NOT NULL,
  times timestamptz(3)[] NOT NULL CHECK (cardinality(times) BETWEEN 1 AND 3),
  status text NOT NULL DEFAULT 'proposed' CHECK (status IN ('proposed', 'confirmed', 'cancelled')),
  starts_at timestamptz(3) CHECK (starts_at = ANY (times)),
  -- When the last proposed time has passed, or the confirmed viewing is over.
  expires_at timestamptz(3) NOT NULL,
  remind_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON viewings (thread_id, expires_at);
CREATE INDEX ON viewings (proposer_id);
CREATE INDEX ON viewings (invitee_id);
CREATE INDEX ON viewings (remind_at) WHERE remind_at IS NOT NULL;

-- A block, suspension, deletion or takedown calls off the viewings that it concerns. Support causes
-- two of them in SQL, hence triggers. The argument names the column with the user's id.
CREATE FUNCTION queue_viewing_cancellations() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  account_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF EXISTS (SELECT FROM viewings WHERE account_id IN (proposer_id, invitee_id)) THEN
    PERFORM enqueue_job('cancel_closed_viewings', json_build_object('userId', account_id));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER cancel_viewings AFTER INSERT ON blocks FOR EACH ROW
  EXECUTE FUNCTION queue_viewing_cancellations('blocker_id');
CREATE TRIGGER cancel_viewings AFTER UPDATE OF suspended_at, deleted_at ON users FOR EACH ROW
  WHEN (num_nonnulls(NEW.suspended_at, NEW.deleted_at) > 0)
  EXECUTE FUNCTION queue_viewing_cancellations('id');
CREATE TRIGGER cancel_viewings AFTER UPDATE OF taken_down_at ON listings FOR EACH ROW
  WHEN (NEW.taken_down_at IS NOT NULL) EXECUTE FUNCTION queue_viewing_cancellations('provider_id');
