-- An early end used to close the stay at once. A stay whose last day is still ahead runs again,
-- unless its deposit is already answered, a party has left, or its spot has gone to someone else.
ALTER TABLE bookings DISABLE TRIGGER check_transition;

DO $$
DECLARE
  stay_id uuid;
BEGIN
  FOR stay_id IN
    SELECT id FROM bookings booking
    WHERE state = 'cancelled' AND stay_ended_at IS NOT NULL
      AND end_date >= ((SELECT max(processed_at) FROM bookings) AT TIME ZONE time_zone)::date
      AND NOT EXISTS (SELECT FROM deposit_returns WHERE booking_id = booking.id AND status <> 'due')
      AND NOT EXISTS (SELECT FROM users WHERE id IN (tenant_id, provider_id) AND deleted_at IS NOT NULL)
  LOOP
    BEGIN
      UPDATE bookings
      SET state = 'released', closure_cause = NULL, stay_ended_at = NULL, is_active = true, next_due_at = processed_at
      WHERE id = stay_id;
      DELETE FROM deposit_returns WHERE booking_id = stay_id;
    EXCEPTION WHEN check_violation OR unique_violation THEN NULL;
    END;
  END LOOP;
END $$;

SET CONSTRAINTS ALL IMMEDIATE;
ALTER TABLE bookings ENABLE TRIGGER check_transition;
