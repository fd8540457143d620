-- The processor's id of the user as a payer. payout_account_id is its id of them as a recipient.
ALTER TABLE users ADD COLUMN payment_customer_id text;
CREATE INDEX ON users (payout_account_id) WHERE payout_account_id IS NOT NULL;

-- A row exists from a transfer that found no payout account until the provider has one.
CREATE TABLE missing_payout_accounts (
  user_id uuid PRIMARY KEY REFERENCES users,
  next_poll_at timestamptz(3) NOT NULL
);
CREATE INDEX ON missing_payout_accounts (next_poll_at);

-- The processor's minimum as of the booking's latest change.
ALTER TABLE bookings ADD COLUMN minimum_charge_cents integer NOT NULL DEFAULT 0;

ALTER TABLE payments
  -- The charge whose money a transfer or refund moves.
  ADD COLUMN source_id uuid REFERENCES payments,
  -- Where the payer started a charge. NULL when it is made in their absence.
  ADD COLUMN client text CHECK (client IN ('phone', 'web')),
  -- NULL until the instrument is looked up. False when there was none, so the processor never saw the id.
  ADD COLUMN is_sent boolean,
  ADD COLUMN instrument_id text,
  ADD COLUMN instrument_label text,
  -- The processor's latest answer about a pending payment. NULL before the first call has ended.
  ADD COLUMN progress text CHECK (progress IN ('unknown', 'needs_approval', 'processing')),
  ADD COLUMN progress_at timestamptz(3),
  ADD COLUMN approval_url text,
  ADD COLUMN check_count integer NOT NULL DEFAULT 0,
  ADD COLUMN next_check_at timestamptz(3),
  ADD COLUMN is_cancel_requested boolean NOT NULL DEFAULT false;

UPDATE payments payment SET source_id = charge.id FROM payments charge
WHERE payment.kind <> 'charge' AND charge.booking_id = payment.booking_id AND charge.kind = 'charge'
  AND charge.status = 'succeeded' AND charge.period_index = coalesce(payment.period_index, 0);
-- A charge's reason is now shown to its payer, so it must be one that the app can explain.
UPDATE payments SET failure_reason = 'declined' WHERE kind = 'charge' AND status = 'failed';

DROP INDEX one_pending_payment;
CREATE UNIQUE INDEX one_pending_payment ON payments (booking_id, purpose) WHERE status = 'pending';
CREATE INDEX ON payments (reference);

-- An attempt that was never sent leaves its id to the next one. Otherwise a restored database, which
-- finds the instrument at its first attempt, would send an id that the processor has not seen.
CREATE OR REPLACE FUNCTION derive_payment_id(booking_id uuid, purpose text, period_index integer)
RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT overlay(overlay(left(encode(sha256(convert_to(key, 'UTF8')), 'hex'), 32)
                         PLACING '8' FROM 13) PLACING '8' FROM 17)::uuid
  FROM (
    SELECT format('%s:%s:%s:%s', $1, $2, $3, count(*) + 1) AS key FROM payments attempt
    WHERE attempt.booking_id = $1 AND attempt.purpose = $2 AND attempt.period_index IS NOT DISTINCT FROM $3
      AND attempt.is_sent IS NOT FALSE
  ) next_attempt
$$;

-- The server moves next_check_at on at each check, so it tells how long a payment has been open.
CREATE VIEW support.stuck_payments AS
  SELECT payment.id AS payment_id, payment.purpose, payment.amount_cents, payment.progress,
         payment.progress_at AS since, payment.reference, contacts.*
  FROM payments payment JOIN support.booking_contacts contacts USING (booking_id)
  WHERE payment.status = 'pending' AND payment.next_check_at - payment.progress_at >
    CASE payment.progress WHEN 'unknown' THEN interval '1 hour' WHEN 'needs_approval' THEN '26 hours' ELSE '7 days' END;
