-- For instants inside JSON, which the driver's type parser does not see.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = format('%s on %s is refused: %s', TG_OP, TG_TABLE_NAME, TG_ARGV[0]);
END $$;

CREATE TABLE agreements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  terms jsonb NOT NULL,
  body_text text NOT NULL,
  body_sha256 text NOT NULL,
  tenant_signed_name text,
  tenant_signed_at timestamptz(3),
  provider_signed_name text,
  provider_signed_at timestamptz(3),
  locked boolean NOT NULL GENERATED ALWAYS AS (
    tenant_signed_at IS NOT NULL AND provider_signed_at IS NOT NULL
  ) STORED
);
CREATE TRIGGER refuse_locked_change BEFORE UPDATE OR DELETE ON agreements
  FOR EACH ROW WHEN (OLD.locked) EXECUTE FUNCTION refuse_change('the agreement is locked');
CREATE TRIGGER refuse_text_change BEFORE UPDATE OF booking_id, terms, body_text, body_sha256 ON agreements
  FOR EACH ROW EXECUTE FUNCTION refuse_change('the text is frozen when it is sent');

CREATE TABLE booking_events (
  id bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  -- NULL when both parties see the event.
  audience booking_role,
  title text NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (booking_id, id)
);

CREATE TABLE disputes (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  reason text NOT NULL,
  details text NOT NULL,
  opened_at timestamptz(3) NOT NULL,
  reply text,
  replied_at timestamptz(3),
  outcome booking_state CHECK (outcome IN ('released', 'refunded')),
  ruling_note text,
  ruled_at timestamptz(3)
);

CREATE TABLE booking_photos (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  purpose text NOT NULL CHECK (purpose IN ('move_in', 'move_out', 'dispute')),
  added_by booking_role NOT NULL,
  -- No foreign key: deleting an account erases its media.
  media_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (booking_id, purpose, media_id)
);
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON booking_photos
  EXECUTE FUNCTION refuse_change('the table is append-only');

CREATE TABLE deposit_returns (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  status text NOT NULL DEFAULT 'due'
    CHECK (status IN ('due', 'deductions_proposed', 'contested', 'settled')),
  deductions jsonb NOT NULL DEFAULT '[]',
  deductions_proposed_at timestamptz(3),
  -- What the tenant gets back in all, and how much of that was collected from the provider.
  return_cents integer NOT NULL DEFAULT 0,
  collected_cents integer NOT NULL DEFAULT 0 CHECK (collected_cents BETWEEN 0 AND return_cents),
  has_charge_failed boolean NOT NULL DEFAULT false,
  contest_details text,
  ruling_note text
);
