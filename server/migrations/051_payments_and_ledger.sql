-- One row for each processor call, reserved before the call. The id is its idempotency key.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  purpose text NOT NULL CHECK (purpose IN ('first_charge', 'rent_charge', 'deposit_charge', 'payout', 'refund')),
  kind text NOT NULL GENERATED ALWAYS AS (
    CASE purpose WHEN 'payout' THEN 'transfer' WHEN 'refund' THEN 'refund' ELSE 'charge' END
  ) STORED,
  period_index integer,
  -- The payer of a charge, or the recipient of a transfer or refund.
  user_id uuid NOT NULL REFERENCES users,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  reference text,
  failure_reason text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON payments (booking_id, sequence);
CREATE UNIQUE INDEX one_pending_payment ON payments (booking_id) WHERE status = 'pending';
CREATE UNIQUE INDEX one_payment_per_period ON payments (booking_id, kind, period_index)
  WHERE status <> 'failed';

-- One row for each rent period, created at release.
CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  provider_id uuid NOT NULL REFERENCES users,
  period_index integer NOT NULL,
  rent_due_date date NOT NULL,
  charge_failed_at timestamptz(3),
  rent_cents integer NOT NULL,
  deposit_cents integer NOT NULL,
  -- Taken from the unpaid payout to return the deposit.
  withheld_cents integer NOT NULL DEFAULT 0,
  amount_cents integer NOT NULL GENERATED ALWAYS AS (rent_cents + deposit_cents - withheld_cents) STORED
    CHECK (amount_cents > 0),
  due_date date NOT NULL,
  state text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'held', 'paid', 'failed')),
  -- The time of the next transfer attempt. NULL until the period's rent is charged.
  payable_at timestamptz(3),
  failure_count integer NOT NULL DEFAULT 0,
  -- When a held payout goes to support. NULL once it has.
  escalate_at timestamptz(3),
  transfer_id text,
  paid_at timestamptz(3),
  UNIQUE (booking_id, period_index),
  CONSTRAINT payout_follows_charge CHECK (state = 'scheduled' OR payable_at IS NOT NULL)
);
CREATE INDEX ON payouts (provider_id, due_date, id);

CREATE TYPE ledger_account AS ENUM (
  'charged', 'escrow', 'owed_to_provider', 'owed_to_tenant', 'paid_out', 'refunded'
);

-- Double entry: the entries of one posting sum to zero. Money enters through `charged`, the one
-- account whose balance is negative.
CREATE TABLE ledger_entries (
  posting_id uuid NOT NULL,
  account ledger_account NOT NULL,
  booking_id uuid NOT NULL REFERENCES bookings,
  amount_cents integer NOT NULL CHECK (amount_cents <> 0),
  payment_id uuid REFERENCES payments,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (booking_id, posting_id, account)
);
CREATE TRIGGER refuse_change BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  EXECUTE FUNCTION refuse_change('the table is append-only');

CREATE FUNCTION check_posting_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT sum(amount_cents) FROM ledger_entries
      WHERE booking_id = NEW.booking_id AND posting_id = NEW.posting_id) <> 0 THEN
    RAISE check_violation USING MESSAGE = format('The entries of posting %s do not sum to zero', NEW.posting_id);
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER posting_is_balanced AFTER INSERT ON ledger_entries
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_posting_balance();

CREATE FUNCTION get_ledger_balances(booking_id uuid) RETURNS TABLE (
  charged_cents bigint, escrow_cents bigint, owed_to_provider_cents bigint,
  owed_to_tenant_cents bigint, paid_out_cents bigint, refunded_cents bigint
) LANGUAGE sql STABLE AS $$
  SELECT coalesce(-sum(amount_cents) FILTER (WHERE account = 'charged'), 0),
         coalesce(sum(amount_cents) FILTER (WHERE account = 'escrow'), 0),
         coalesce(sum(amount_cents) FILTER (WHERE account = 'owed_to_provider'), 0),
         coalesce(sum(amount_cents) FILTER (WHERE account = 'owed_to_tenant'), 0),
         coalesce(sum(amount_cents) FILTER (WHERE account = 'paid_out'), 0),
         coalesce(sum(amount_cents) FILTER (WHERE account = 'refunded'), 0)
  FROM ledger_entries entry
  WHERE entry.booking_id = get_ledger_balances.booking_id
$$;

-- A row exists from the start of a check until its result and the held payouts are processed.
CREATE TABLE identity_checks (
  user_id uuid PRIMARY KEY REFERENCES users,
  check_id text NOT NULL,
  checked_name text NOT NULL,
  next_poll_at timestamptz(3) NOT NULL
);
CREATE INDEX ON identity_checks (next_poll_at);
