-- Rent after the first month that the first payment includes, so that no charge is below the minimum.
ALTER TABLE bookings ADD COLUMN joined_rent_cents integer NOT NULL DEFAULT 0;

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
    SELECT id, 'escrow', rent_cents + joined_rent_cents + deposit_cents FROM bookings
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

CREATE OR REPLACE VIEW rent_discrepancies (subject_id, figure, actual, expected) AS
  SELECT booking.id, figure, actual, expected
  FROM bookings booking, LATERAL (
    SELECT coalesce(sum(amount_cents), 0) AS total_cents,
           coalesce(sum(amount_cents) FILTER (WHERE status = 'paid'), 0) AS paid_cents
    FROM rent_periods WHERE booking_id = booking.id
  ) periods, LATERAL (VALUES
    ('rent paid, owed and waived', periods.total_cents,
     (SELECT sum(amount_cents) FROM list_agreed_rent(booking.start_date, booking.end_date, booking.rent_cents))),
    -- A change of dates in escrow may have refunded some of the first charge's joined rent.
    ('rent paid', periods.paid_cents,
     (SELECT coalesce(sum(amount_cents - CASE purpose WHEN 'first_charge' THEN booking.deposit_cents - (
               SELECT coalesce(sum(amount_cents), 0) FROM ledger_entries
               WHERE booking_id = booking.id AND payment_id = payment.id AND account = 'escrow' AND amount_cents < 0
             ) ELSE 0 END), 0)::bigint
      FROM payments payment
      WHERE booking_id = booking.id AND purpose IN ('first_charge', 'rent_charge') AND status = 'succeeded'))
  ) AS figures (figure, actual, expected)
  WHERE actual <> expected;
