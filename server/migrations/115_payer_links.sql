-- A link's token is its id with a signature, so the table holds no secret.
CREATE TABLE payer_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  created_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3)
);
CREATE UNIQUE INDEX one_payer_link ON payer_links (booking_id) WHERE revoked_at IS NULL;

-- Someone who opened a link and went on to add a card. Each has a token of their own, because the
-- tenant also holds the link and must not be able to use that card.
CREATE TABLE payers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  link_id uuid NOT NULL REFERENCES payer_links,
  booking_id uuid NOT NULL REFERENCES bookings,
  name text NOT NULL,
  -- NULL once the tenant's account is deleted.
  email text,
  payment_customer_id text,
  -- The payer agreed to automatic charges for rent due after covers_after. This much is left of it.
  covered_cents bigint NOT NULL DEFAULT 0 CHECK (covered_cents >= 0),
  covers_after date,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON payers (booking_id);
CREATE UNIQUE INDEX one_covering_payer ON payers (booking_id) WHERE covered_cents > 0;

-- Who pays or is refunded in the tenant's place.
ALTER TABLE payments ADD COLUMN payer_id uuid REFERENCES payers;
