-- One mail to a landlord, and the answer given through its link.
CREATE TABLE landlord_requests (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  email text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  sent_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  -- The contract's LandlordAnswer, with the tenant, address and dates that the landlord saw.
  answer jsonb
);
CREATE INDEX ON landlord_requests (booking_id, id);
CREATE TRIGGER refuse_answer_change BEFORE UPDATE ON landlord_requests
  FOR EACH ROW WHEN (OLD.answer IS NOT NULL) EXECUTE FUNCTION refuse_change('an answer is final');

CREATE TABLE arrival_instructions (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  -- The contract's ArrivalInstructions.
  instructions jsonb NOT NULL
);

-- The sweep plans these again, now with the reminder to write arrival instructions.
UPDATE bookings SET next_due_at = processed_at WHERE state = 'paid_escrow';
