CREATE TYPE booking_state AS ENUM (
  'requested', 'accepted', 'signed', 'paid_escrow', 'moved_in',
  'disputed', 'released', 'refunded', 'declined', 'cancelled'
);
CREATE TYPE booking_role AS ENUM ('tenant', 'provider');

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings,
  tenant_id uuid NOT NULL REFERENCES users,
  provider_id uuid NOT NULL REFERENCES users CHECK (provider_id <> tenant_id),
  thread_id uuid NOT NULL REFERENCES threads,
  -- The other half of a request for two spots.
  partner_booking_id uuid REFERENCES bookings DEFERRABLE INITIALLY DEFERRED,
  note text NOT NULL DEFAULT '',
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date > start_date),
  time_zone text NOT NULL,
  rent_cents integer NOT NULL CHECK (rent_cents > 0),
  deposit_cents integer NOT NULL CHECK (deposit_cents >= 0),
  state booking_state NOT NULL,
  state_changed_at timestamptz(3) NOT NULL,
  payment_intent_id text,
  has_first_charge_failed boolean NOT NULL DEFAULT false,
  auto_pay boolean NOT NULL DEFAULT true,
  move_in_confirmed_at timestamptz(3),
  end_proposed_by booking_role,
  -- Set when a stay that began has ended, on time or early.
  stay_ended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,

  is_live boolean NOT NULL GENERATED ALWAYS AS (
    state NOT IN ('refunded', 'declined', 'cancelled') AND stay_ended_at IS NULL
  ) STORED,
  spots_reserved smallint NOT NULL GENERATED ALWAYS AS ((state IN ('accepted', 'signed'))::int) STORED,
  spots_filled smallint NOT NULL GENERATED ALWAYS AS (
    (state IN ('paid_escrow', 'moved_in', 'disputed', 'released') AND stay_ended_at IS NULL)::int
  ) STORED,

  -- The server derives the remaining columns after every change.
  -- Live, or some money is still owed.
  is_active boolean NOT NULL DEFAULT true,
  awaits_tenant boolean NOT NULL DEFAULT false,
  awaits_provider boolean NOT NULL DEFAULT false,
  -- The effective time of the latest change. Overdue work takes effect at its due time.
  processed_at timestamptz(3) NOT NULL,
  reminded_at timestamptz(3),
  next_due_at timestamptz(3),
  -- A hint that spreads due bookings over the sweeping processes. Row locks ensure correctness.
  is_claimed boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX one_live_booking ON bookings (listing_id, tenant_id) WHERE is_live;
CREATE INDEX ON bookings (listing_id);
CREATE INDEX ON bookings (tenant_id, created_at, id);
CREATE INDEX ON bookings (provider_id, created_at, id);
CREATE INDEX ON bookings (next_due_at, id) WHERE next_due_at IS NOT NULL;

-- Each booking from the point of view of each party.
CREATE VIEW booking_parties AS
  SELECT id AS booking_id, tenant_id AS user_id, 'tenant'::booking_role AS role,
         awaits_tenant AS is_awaited, listing_id, thread_id, state, is_active, created_at
  FROM bookings
  UNION ALL
  SELECT id, provider_id, 'provider'::booking_role,
         awaits_provider, listing_id, thread_id, state, is_active, created_at
  FROM bookings;

-- A test compares these rows with `bookingTransitions` in the contract.
CREATE TABLE booking_transitions (
  from_state booking_state,
  to_state booking_state,
  PRIMARY KEY (from_state, to_state)
);
INSERT INTO booking_transitions VALUES
  ('requested', 'accepted'), ('requested', 'declined'), ('requested', 'cancelled'),
  ('accepted', 'signed'), ('accepted', 'cancelled'),
  ('signed', 'paid_escrow'), ('signed', 'cancelled'),
  ('paid_escrow', 'moved_in'), ('paid_escrow', 'disputed'),
  ('paid_escrow', 'released'), ('paid_escrow', 'cancelled'),
  ('moved_in', 'released'),
  ('disputed', 'released'), ('disputed', 'refunded'),
  ('released', 'cancelled');

CREATE FUNCTION check_booking_transition() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM booking_transitions WHERE from_state = OLD.state AND to_state = NEW.state) THEN
    RAISE check_violation USING MESSAGE = format('A booking cannot change from %s to %s', OLD.state, NEW.state);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER check_transition BEFORE UPDATE OF state ON bookings
  FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION check_booking_transition();

-- The constraint spots_within_total on listings refuses a reservation that would overfill.
CREATE FUNCTION update_listing_spots() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE listings
  SET spots_reserved = spots_reserved + NEW.spots_reserved - OLD.spots_reserved,
      spots_filled = spots_filled + NEW.spots_filled - OLD.spots_filled
  WHERE id = NEW.listing_id;
  RETURN NULL;
END $$;

CREATE TRIGGER update_spots AFTER UPDATE ON bookings FOR EACH ROW
  WHEN (OLD.spots_reserved <> NEW.spots_reserved OR OLD.spots_filled <> NEW.spots_filled)
  EXECUTE FUNCTION update_listing_spots();

REVOKE EXECUTE ON FUNCTION check_booking_transition, update_listing_spots FROM PUBLIC;
