-- Each of these views has one row for each figure that differs from what the other records imply.
CREATE VIEW ledger_discrepancies (subject_id, figure, actual, expected) AS
  WITH balances AS (
    SELECT booking_id, account, sum(amount_cents) AS cents FROM ledger_entries GROUP BY 1, 2
  ), expected_balances (booking_id, account, cents) AS (
    SELECT booking_id,
           CASE kind WHEN 'charge' THEN 'charged' WHEN 'transfer' THEN 'paid_out' ELSE 'refunded' END::ledger_account,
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
  )
  SELECT booking_id, 'ledger account ' || account, coalesce(balances.cents, 0), coalesce(expected_balances.cents, 0)
  FROM balances FULL JOIN expected_balances USING (booking_id, account)
  WHERE coalesce(balances.cents, 0) <> coalesce(expected_balances.cents, 0);

CREATE VIEW rent_discrepancies (subject_id, figure, actual, expected) AS
  SELECT booking.id, figure, actual, expected
  FROM bookings booking, LATERAL (
    SELECT coalesce(sum(amount_cents), 0) AS total_cents,
           coalesce(sum(amount_cents) FILTER (WHERE status = 'paid'), 0) AS paid_cents
    FROM rent_periods WHERE booking_id = booking.id
  ) periods, LATERAL (VALUES
    ('rent paid, owed and waived', periods.total_cents,
     (SELECT sum(amount_cents) FROM list_agreed_rent(booking.start_date, booking.end_date, booking.rent_cents))),
    ('rent paid', periods.paid_cents,
     (SELECT coalesce(sum(amount_cents - CASE purpose WHEN 'first_charge' THEN booking.deposit_cents ELSE 0 END), 0)
      FROM payments
      WHERE booking_id = booking.id AND purpose IN ('first_charge', 'rent_charge') AND status = 'succeeded'))
  ) AS figures (figure, actual, expected)
  WHERE actual <> expected;

-- The number of tenants rises only on a stay's first day. Days before the listing's latest edit
-- are left out, because that edit may have lowered spots_total.
CREATE VIEW spot_discrepancies (subject_id, figure, actual, expected) AS
  SELECT listing.id, 'listing spots taken', listing.spots_reserved + listing.spots_filled,
         coalesce(sum(booking.spots_reserved + booking.spots_filled), 0)
  FROM listings listing LEFT JOIN bookings booking ON booking.listing_id = listing.id
  GROUP BY listing.id
  HAVING listing.spots_reserved + listing.spots_filled <> coalesce(sum(booking.spots_reserved + booking.spots_filled), 0)
  UNION ALL
  SELECT listing.id, 'tenants on ' || checked.day, count(*), listing.spots_total
  FROM listings listing, LATERAL (
    SELECT DISTINCT greatest(start_date, (listing.updated_at AT TIME ZONE time_zone)::date) AS day
    FROM bookings WHERE listing_id = listing.id
  ) checked, bookings stay
  WHERE stay.listing_id = listing.id AND checked.day BETWEEN stay.start_date AND stay.end_date
    AND stay.state NOT IN ('requested', 'declined', 'cancelled', 'refunded')
  GROUP BY listing.id, checked.day HAVING count(*) > listing.spots_total;

CREATE OR REPLACE VIEW support.reconciliation AS
  TABLE ledger_discrepancies UNION ALL TABLE rent_discrepancies UNION ALL TABLE spot_discrepancies;
