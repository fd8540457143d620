-- A payment's id is its idempotency key. Deriving it makes a database that is restored from a backup
-- repeat the keys of the calls that it has lost. The result is a version 8 UUID.
CREATE FUNCTION derive_payment_id(booking_id uuid, purpose text, period_index integer)
RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT overlay(overlay(left(encode(sha256(convert_to(key, 'UTF8')), 'hex'), 32)
                         PLACING '8' FROM 13) PLACING '8' FROM 17)::uuid
  FROM (
    SELECT format('%s:%s:%s:%s', $1, $2, $3, count(*) + 1) AS key FROM payments attempt
    WHERE attempt.booking_id = $1 AND attempt.purpose = $2 AND attempt.period_index IS NOT DISTINCT FROM $3
  ) next_attempt
$$;

-- The part of collected_cents that has reached the tenant.
ALTER TABLE deposit_returns ADD COLUMN refunded_cents integer NOT NULL DEFAULT 0;
UPDATE deposit_returns
SET refunded_cents = greatest(0, collected_cents - (SELECT owed_to_tenant_cents FROM get_ledger_balances(booking_id)));

CREATE TABLE receipts (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  title text NOT NULL,
  purpose text NOT NULL,
  -- Text with user references, like an alert's.
  payer text NOT NULL,
  recipient text NOT NULL,
  lines jsonb NOT NULL,
  issued_at timestamptz(3) NOT NULL
);
CREATE TRIGGER refuse_change BEFORE UPDATE OF payment_id, title, purpose, lines, issued_at OR DELETE OR TRUNCATE
  ON receipts EXECUTE FUNCTION refuse_change('the table is append-only');

INSERT INTO receipts (payment_id, title, purpose, payer, recipient, lines, issued_at)
SELECT payment.id, wording.title,
       coalesce('Rent for ' || to_char(period.due_date, 'Mon FMDD, YYYY') || ' – '
                  || to_char(period.end_date, 'Mon FMDD, YYYY')
                  || CASE WHEN included.deposit_cents > 0 THEN ', and the deposit' ELSE '' END,
                wording.title),
       U&'\FDD0user:' || CASE WHEN period IS NULL THEN booking.provider_id ELSE booking.tenant_id END || U&'\FDD1',
       U&'\FDD0user:' || CASE WHEN period IS NULL THEN booking.tenant_id ELSE booking.provider_id END || U&'\FDD1',
       (SELECT jsonb_agg(jsonb_build_object('label', label, 'amountCents', cents) ORDER BY position)
        FROM (VALUES
          (1, coalesce('Rent from ' || to_char(period.due_date, 'Mon FMDD, YYYY'), wording.title),
              coalesce(period.amount_cents, payment.amount_cents)),
          (2, 'Deposit', included.deposit_cents),
          (3, 'Deposit returned to the tenant', payment.amount_cents - period.amount_cents - included.deposit_cents)
        ) AS line (position, label, cents)
        WHERE cents <> 0),
       payment.created_at
FROM payments payment
JOIN bookings booking ON booking.id = payment.booking_id
JOIN (VALUES ('first_charge', 'First payment'), ('rent_charge', 'Rent'), ('deposit_charge', 'Deposit return'),
             ('payout', 'Payout'), ('refund', 'Refund')) AS wording (purpose, title) ON wording.purpose = payment.purpose
LEFT JOIN rent_periods period ON period.booking_id = booking.id AND period.period_index = payment.period_index
CROSS JOIN LATERAL (
  SELECT CASE payment.period_index WHEN 0 THEN booking.deposit_cents ELSE 0 END AS deposit_cents
) included
WHERE payment.status = 'succeeded';
