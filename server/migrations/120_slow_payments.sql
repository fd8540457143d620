-- Set once, when a first payment that was in progress fails too late to leave time for another.
ALTER TABLE bookings ADD COLUMN payment_retry_until timestamptz(3);

-- An open charge pays its own period, and the following ones that its amount covers.
CREATE VIEW unpaid_rent AS
  SELECT booking_id, period_index, due_date, amount_cents, charge_failed_at, EXISTS (
    SELECT FROM payments charge
    WHERE charge.booking_id = period.booking_id AND charge.purpose = 'rent_charge' AND charge.status = 'pending'
      AND charge.amount_cents >= (
        SELECT sum(amount_cents) FROM rent_periods
        WHERE booking_id = period.booking_id AND status = 'due'
          AND period_index BETWEEN charge.period_index AND period.period_index)
  ) AS is_being_charged
  FROM rent_periods period WHERE status = 'due' AND amount_cents > 0;

-- The server processes a booking on each due date, so processed_at tells which rent is due.
CREATE VIEW owed_rent AS
  SELECT rent.*, booking.auto_pay FROM unpaid_rent rent JOIN bookings booking ON booking.id = rent.booking_id
  WHERE (booking.state = 'released' OR booking.stay_ended_at IS NOT NULL)
    AND rent.due_date <= (booking.processed_at AT TIME ZONE booking.time_zone)::date;

CREATE OR REPLACE VIEW support.overdue_rent AS
  SELECT due_date AS rent_due_date, amount_cents AS rent_cents, charge_failed_at, auto_pay, contacts.*
  FROM owed_rent JOIN support.booking_contacts contacts USING (booking_id)
  WHERE NOT is_being_charged;

-- Rent that is being charged can still be waived: the ruling cancels its charge.
CREATE OR REPLACE FUNCTION support.waive_rent(booking_id uuid, rent_due_date date, rent_cents integer, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  waived_index integer;
BEGIN
  PERFORM FROM bookings WHERE id = booking_id FOR NO KEY UPDATE;
  SELECT rent.period_index INTO waived_index FROM owed_rent rent
  WHERE (rent.booking_id, rent.due_date, rent.amount_cents) = (waive_rent.booking_id, rent_due_date, rent_cents);
  IF NOT FOUND THEN RAISE 'Booking % does not owe % cents for %', booking_id, rent_cents, rent_due_date; END IF;
  PERFORM queue_ruling(booking_id, 'waive_rent', 'waive_rent', reason, waived_index, rent_cents);
END $$;
