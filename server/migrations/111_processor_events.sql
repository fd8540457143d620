-- An event can arrive before the answer that tells Semestay its reference. It then waits here.
CREATE TABLE processor_events (
  id text PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('payment_changed', 'payment_reversed', 'payout_account_changed')),
  reference text NOT NULL,
  reversal jsonb CHECK ((reversal IS NOT NULL) = (type = 'payment_reversed')),
  received_at timestamptz(3) NOT NULL,
  applied_at timestamptz(3)
);
CREATE INDEX ON processor_events (received_at) WHERE applied_at IS NULL;

-- A chargeback or a returned payment. The booking's payouts and refunds wait until it is resolved.
CREATE TABLE payment_reversals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reference text NOT NULL UNIQUE,
  payment_id uuid NOT NULL REFERENCES payments,
  booking_id uuid NOT NULL REFERENCES bookings,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  reason text NOT NULL,
  -- When it reached the ledger. It stays NULL for a payment that ends as failed.
  posted_at timestamptz(3),
  -- Support records the outcome, and the server applies it.
  outcome text CHECK (outcome IN ('recovered', 'lost', 'resend')),
  note text,
  resolved_at timestamptz(3)
);
CREATE INDEX ON payment_reversals (booking_id) WHERE resolved_at IS NULL;

-- A refund that a lost chargeback has already made, so the processor is not called.
ALTER TABLE payments ADD COLUMN is_offset boolean NOT NULL DEFAULT false;

-- `reversed` is what banks took back, and `shortfall`, which is negative, what Semestay advanced for
-- it. This transaction cannot use the new values, so the views below compare accounts as text.
ALTER TYPE ledger_account ADD VALUE 'reversed';
ALTER TYPE ledger_account ADD VALUE 'shortfall';

-- Why a payout of the booking cannot be sent, or NULL when it can.
CREATE FUNCTION find_payout_hold_reason(booking_id uuid, provider_id uuid) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN CASE
    WHEN EXISTS (SELECT FROM payment_reversals reversal WHERE reversal.booking_id = $1 AND resolved_at IS NULL) THEN 'review'
    WHEN (SELECT id_status FROM users WHERE id = $2) <> 'verified' THEN 'identity'
    WHEN EXISTS (SELECT FROM missing_payout_accounts WHERE user_id = $2) THEN 'account'
  END;
END $$;

CREATE VIEW support.open_reversals AS
  SELECT reversal.id AS reversal_id, payment.purpose, reversal.amount_cents, reversal.reason, reversal.posted_at,
         reversal.reference, payment.reference AS payment_reference, contacts.*
  FROM payment_reversals reversal
  JOIN payments payment ON payment.id = reversal.payment_id
  JOIN support.booking_contacts contacts ON contacts.booking_id = reversal.booking_id
  WHERE reversal.resolved_at IS NULL AND reversal.posted_at IS NOT NULL AND reversal.outcome IS NULL;

CREATE FUNCTION support.resolve_reversal(reversal_id uuid, outcome text, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  reversal support.open_reversals;
  outcomes text[];
BEGIN
  UPDATE bookings SET next_due_at = processed_at WHERE id = (SELECT booking_id FROM payment_reversals WHERE id = $1);
  SELECT * INTO reversal FROM support.open_reversals open WHERE open.reversal_id = $1;
  IF NOT FOUND THEN RAISE 'Reversal % is not open', $1; END IF;
  outcomes := CASE WHEN reversal.purpose IN ('payout', 'refund') THEN ARRAY['resend'] ELSE ARRAY['recovered', 'lost'] END;
  IF $2 IS NULL OR $2 <> ALL (outcomes) THEN
    RAISE 'outcome must be %, not %', array_to_string(outcomes, ' or '), $2;
  END IF;
  INSERT INTO support.audit_log (action, subject_id, reason) VALUES ('reversal_' || $2, reversal.booking_id, $3);
  UPDATE payment_reversals SET outcome = $2, note = $3 WHERE id = $1;
END $$;

REVOKE EXECUTE ON FUNCTION support.resolve_reversal FROM PUBLIC;
GRANT EXECUTE ON FUNCTION support.resolve_reversal TO semestay_support;

CREATE OR REPLACE VIEW ledger_discrepancies (subject_id, figure, actual, expected) AS
  WITH balances AS (
    SELECT booking_id, account::text, sum(amount_cents) AS cents FROM ledger_entries GROUP BY 1, 2
  ), reversed AS (
    SELECT reversal.booking_id, reversal.amount_cents
    FROM payment_reversals reversal JOIN payments payment ON payment.id = reversal.payment_id
    WHERE payment.kind = 'charge' AND posted_at IS NOT NULL AND (resolved_at IS NULL OR outcome = 'lost')
    UNION ALL
    SELECT booking_id, -amount_cents FROM payments WHERE is_offset AND status = 'succeeded'
  ), expected_balances (booking_id, account, cents) AS (
    SELECT booking_id,
           CASE kind WHEN 'charge' THEN 'charged' WHEN 'transfer' THEN 'paid_out' ELSE 'refunded' END,
           sum(CASE kind WHEN 'charge' THEN -amount_cents ELSE amount_cents END)
    FROM payments WHERE status = 'succeeded' GROUP BY booking_id, kind
    UNION ALL
    SELECT id, 'escrow', rent_cents + deposit_cents FROM bookings
    WHERE state IN ('paid_escrow', 'disputed')
       OR id IN (SELECT booking_id FROM support_rulings WHERE kind = 'dispute' AND applied_at IS NULL)
    UNION ALL
    SELECT booking_id, 'owed_to_provider', sum(amount_cents) FROM payouts
    WHERE payable_at IS NOT NULL AND state <> 'paid' GROUP BY booking_id
    UNION ALL
    SELECT booking_id, account, greatest(cents, 0) FROM balances WHERE account = 'owed_to_tenant'
    UNION ALL
    SELECT booking_id, account, sum(sign * amount_cents)
    FROM reversed, (VALUES ('reversed', 1), ('shortfall', -1)) AS side (account, sign) GROUP BY 1, 2
  )
  SELECT booking_id, 'ledger account ' || account, coalesce(balances.cents, 0), coalesce(expected_balances.cents, 0)
  FROM balances FULL JOIN expected_balances USING (booking_id, account)
  WHERE coalesce(balances.cents, 0) <> coalesce(expected_balances.cents, 0);
