CREATE TYPE booking_state AS ENUM (
  'requested', 'accepted', 'signed', 'paid_escrow', 'moved_in',
  'disputed', 'released', 'refunded', 'declined', 'cancelled'
);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  listing_id uuid NOT NULL REFERENCES listings,
  tenant_id uuid NOT NULL REFERENCES users,
  provider_id uuid NOT NULL REFERENCES users CHECK (provider_id <> tenant_id),
  start_date date NOT NULL,
  end_date date NOT NULL,
  time_zone text NOT NULL,
  rent_cents integer NOT NULL,
  deposit_cents integer NOT NULL,
  state booking_state NOT NULL,
  payment_intent_id text,
  move_in_confirmed_at timestamptz,
  created_at timestamptz NOT NULL
);
