-- A pair's offer has one row for each half, under one id.
CREATE TABLE booking_proposals (
  booking_id uuid NOT NULL REFERENCES bookings,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('change', 'early_end')),
  proposed_by booking_role NOT NULL,
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'accepted', 'declined', 'withdrawn', 'replaced', 'lapsed')),
  start_date date NOT NULL,
  end_date date NOT NULL,
  rent_cents integer NOT NULL,
  deposit_cents integer NOT NULL,
  -- What the proposal assumes. It lapses when one of these three stops being true.
  booking_state booking_state NOT NULL,
  previous_end_date date NOT NULL,
  period_count integer NOT NULL,
  -- The new agreement and the proposer's signature. They are kept only while the proposal is open.
  agreement jsonb,
  signed_name text,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (booking_id, id)
);
CREATE UNIQUE INDEX one_open_proposal ON booking_proposals (booking_id) WHERE status = 'open';

-- An open request to end early gets the last day that it named, or its own day if that is later.
INSERT INTO booking_proposals (
  booking_id, id, kind, proposed_by, start_date, end_date, rent_cents, deposit_cents,
  booking_state, previous_end_date, period_count, created_at, expires_at
)
SELECT booking.id, gen_random_uuid(), 'early_end', end_proposed_by, start_date, last_date, rent_cents, deposit_cents,
       state, end_date,
       (SELECT count(*) FROM rent_periods WHERE booking_id = booking.id AND due_date <= last_date),
       proposed_at,
       least(proposed_at + interval '72 hours', (
         SELECT min(due_date)::timestamp AT TIME ZONE time_zone FROM rent_periods
         WHERE booking_id = booking.id AND due_date > last_date))
FROM bookings booking, LATERAL (
  SELECT coalesce(max(created_at), booking.processed_at) AS proposed_at FROM booking_events
  WHERE booking_id = booking.id AND tenant_title = 'Early end proposed'
) event, LATERAL (
  SELECT greatest(max(period.end_date), (proposed_at AT TIME ZONE time_zone)::date) AS last_date
  FROM rent_periods period
  WHERE booking_id = booking.id AND status = 'paid' AND due_date <= (proposed_at AT TIME ZONE time_zone)::date
) ending
WHERE end_proposed_by IS NOT NULL;

-- A change of signed terms adds a version. The earlier ones stay on record.
ALTER TABLE agreements
  ADD COLUMN version integer NOT NULL DEFAULT 1,
  DROP CONSTRAINT agreements_booking_id_key,
  ADD UNIQUE (booking_id, version);

ALTER TABLE bookings ADD COLUMN agreement_version integer NOT NULL DEFAULT 1, DROP COLUMN end_proposed_by;

-- Whether the listing has a spot for the booking on these dates, and for the other half of a pair's request.
CREATE FUNCTION can_move_booking(booking bookings, first_day date, last_day date) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (first_day, last_day) = (booking.start_date, booking.end_date) OR has_room(
    booking.listing_id, first_day, last_day,
    (SELECT 1 + count(*)::integer FROM bookings WHERE id = booking.partner_booking_id AND state = 'requested'),
    ARRAY[booking.id]);
END $$;

-- The sweep then stores the due times of the new reminders.
UPDATE bookings SET next_due_at = processed_at WHERE is_live AND state IN ('paid_escrow', 'released');
