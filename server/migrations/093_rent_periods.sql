-- What the tenant owes for each part of the stay. A period is a month, or a part of one.
CREATE TABLE rent_periods (
  booking_id uuid NOT NULL REFERENCES bookings,
  period_index integer NOT NULL,
  -- Also the period's first day.
  due_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= due_date),
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  status text NOT NULL DEFAULT 'due' CHECK (status IN ('due', 'paid', 'waived')),
  charge_failed_at timestamptz(3),
  PRIMARY KEY (booking_id, period_index)
);
CREATE TRIGGER refuse_repricing BEFORE UPDATE OF amount_cents ON rent_periods FOR EACH ROW
  WHEN (OLD.status = 'paid' AND NEW.amount_cents <> OLD.amount_cents)
  EXECUTE FUNCTION refuse_change('the period is paid');
CREATE TRIGGER refuse_deletion BEFORE DELETE ON rent_periods FOR EACH ROW
  WHEN (OLD.status = 'paid') EXECUTE FUNCTION refuse_change('the period is paid');

-- The schedule that a booking's terms imply. The reconciliation checks the stored periods against it.
CREATE FUNCTION list_agreed_rent(start_date date, last_date date, rent_cents integer)
RETURNS TABLE (period_index integer, due_date date, end_date date, amount_cents integer)
LANGUAGE sql IMMUTABLE AS $$
  SELECT month_index, first_date, least(next_date - 1, last_date),
         (rent_cents::bigint * (least(next_date, last_date + 1) - first_date) / (next_date - first_date))::integer
  FROM generate_series(0, (last_date - start_date) / 28) month_index, LATERAL (
    SELECT (start_date + month_index * interval '1 month')::date AS first_date,
           (start_date + (month_index + 1) * interval '1 month')::date AS next_date
  ) bounds
  WHERE first_date <= last_date
$$;

-- In a stay that began, a period with neither a charge nor a payout was written off.
INSERT INTO rent_periods (booking_id, period_index, due_date, end_date, amount_cents, status, charge_failed_at)
SELECT booking.id, rent.period_index, rent.due_date, rent.end_date, rent.amount_cents,
       CASE WHEN charge.id IS NOT NULL THEN 'paid'
            WHEN payout.id IS NULL AND booking.stay_ended_at IS NOT NULL THEN 'waived'
            ELSE 'due' END,
       payout.charge_failed_at
FROM bookings booking
CROSS JOIN list_agreed_rent(booking.start_date, booking.end_date, booking.rent_cents) rent
LEFT JOIN payouts payout ON payout.booking_id = booking.id AND payout.period_index = rent.period_index
LEFT JOIN payments charge ON charge.booking_id = booking.id AND charge.period_index = rent.period_index
  AND charge.kind = 'charge' AND charge.status = 'succeeded';

-- The server processes a booking on each due date, so processed_at tells which rent is due.
CREATE OR REPLACE VIEW support.overdue_rent AS
  SELECT period.due_date AS rent_due_date, period.amount_cents AS rent_cents, period.charge_failed_at,
         booking.auto_pay, contacts.*
  FROM rent_periods period
  JOIN bookings booking ON booking.id = period.booking_id
  JOIN support.booking_contacts contacts USING (booking_id)
  WHERE period.status = 'due' AND period.amount_cents > 0
    AND (booking.state = 'released' OR booking.stay_ended_at IS NOT NULL)
    AND period.due_date <= (booking.processed_at AT TIME ZONE booking.time_zone)::date;

ALTER TABLE payouts DROP COLUMN rent_due_date, DROP COLUMN charge_failed_at;

ALTER TABLE support_rulings DROP CONSTRAINT support_rulings_kind_check, ADD CHECK (kind IN (
  'dispute', 'deposit', 'retry_deposit', 'refund_payout', 'keep_holding', 'end_stay', 'waive_rent',
  'cancel_booking', 'takedown'
));

CREATE OR REPLACE FUNCTION support.end_stay(booking_id uuid, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM bookings WHERE id = booking_id AND state = 'released' AND is_live FOR NO KEY UPDATE;
  IF NOT FOUND THEN RAISE 'Booking % has no running stay', booking_id; END IF;
  PERFORM queue_ruling(booking_id, 'end_stay', 'end_stay', reason);
END $$;

CREATE FUNCTION support.waive_rent(booking_id uuid, rent_due_date date, rent_cents integer, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  waived_index integer;
BEGIN
  PERFORM FROM bookings WHERE id = booking_id FOR NO KEY UPDATE;
  SELECT period.period_index INTO waived_index
  FROM support.overdue_rent overdue
  JOIN rent_periods period ON period.booking_id = overdue.booking_id AND period.due_date = overdue.rent_due_date
  WHERE (overdue.booking_id, overdue.rent_due_date, overdue.rent_cents)
      = (waive_rent.booking_id, waive_rent.rent_due_date, waive_rent.rent_cents);
  IF NOT FOUND THEN RAISE 'Booking % does not owe % cents for %', booking_id, rent_cents, rent_due_date; END IF;
  PERFORM queue_ruling(booking_id, 'waive_rent', 'waive_rent', reason, waived_index, rent_cents);
END $$;

REVOKE EXECUTE ON FUNCTION support.waive_rent FROM PUBLIC;
GRANT EXECUTE ON FUNCTION support.waive_rent TO semestay_support;
