-- SQL cannot call the processor or read the server's clock, so a support function only records
-- its ruling. The server's sweep applies it.
CREATE TABLE support_rulings (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  kind text NOT NULL CHECK (kind IN ('dispute', 'deposit', 'refund_payout', 'keep_holding', 'end_stay')),
  period_index integer,
  amount_cents integer,
  -- Shown to the parties. NULL after a plain UPDATE of a disputed booking.
  note text,
  applied_at timestamptz(3)
);
CREATE INDEX ON support_rulings (booking_id, id) WHERE applied_at IS NULL;

CREATE FUNCTION queue_ruling(
  booking_id uuid, action text, kind text, note text,
  period_index integer DEFAULT NULL, amount_cents integer DEFAULT NULL
) RETURNS void LANGUAGE sql AS $$
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES (action, booking_id, CASE kind WHEN 'dispute' THEN coalesce(note, 'Plain UPDATE') ELSE note END);
  INSERT INTO support_rulings (booking_id, kind, note, period_index, amount_cents)
  VALUES (booking_id, kind, note, period_index, amount_cents);
  UPDATE bookings SET next_due_at = processed_at WHERE id = booking_id;
$$;

CREATE FUNCTION queue_dispute_ruling() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- support.rule_on_dispute has already queued the ruling, with its reason.
  IF NOT EXISTS (SELECT FROM support_rulings WHERE booking_id = NEW.id AND applied_at IS NULL) THEN
    PERFORM queue_ruling(NEW.id, 'dispute_' || NEW.state, 'dispute', NULL);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_dispute_ruling AFTER UPDATE OF state ON bookings FOR EACH ROW
  WHEN (OLD.state = 'disputed' AND NEW.state <> 'disputed') EXECUTE FUNCTION queue_dispute_ruling();

-- The support role may change the state of a disputed booking, and nothing else.
CREATE TRIGGER restrict_support_update BEFORE UPDATE OF state ON bookings FOR EACH ROW
  WHEN (OLD.state <> 'disputed' AND NOT has_table_privilege('bookings'::regclass, 'UPDATE'))
  EXECUTE FUNCTION refuse_change('support can change only a disputed booking');
GRANT SELECT, UPDATE (state) ON bookings TO semestay_support;

CREATE FUNCTION support.rule_on_dispute(booking_id uuid, outcome booking_state, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM bookings WHERE id = booking_id AND state = 'disputed' FOR NO KEY UPDATE;
  IF NOT FOUND THEN RAISE 'Booking % is not disputed', booking_id; END IF;
  IF outcome IS NULL OR outcome NOT IN ('released', 'refunded') THEN
    RAISE 'outcome must be released or refunded, not %', outcome;
  END IF;
  PERFORM queue_ruling(booking_id, 'dispute_' || outcome, 'dispute', coalesce(reason, ''));
  UPDATE bookings SET state = outcome WHERE id = booking_id;
END $$;

CREATE FUNCTION support.rule_on_deposit(booking_id uuid, return_cents integer, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  max_cents integer;
  min_cents integer;
BEGIN
  SELECT deposit_cents INTO max_cents FROM bookings WHERE id = booking_id FOR NO KEY UPDATE;
  -- Money that was collected, or is being collected, goes to the tenant and cannot be taken back.
  SELECT CASE WHEN deposit.has_charge_failed THEN deposit.collected_cents ELSE deposit.return_cents END
  INTO min_cents
  FROM deposit_returns deposit
  WHERE deposit.booking_id = rule_on_deposit.booking_id
    AND (deposit.status = 'contested' OR deposit.has_charge_failed);
  IF NOT FOUND THEN RAISE 'Booking % has no contested or overdue deposit', booking_id; END IF;
  IF return_cents IS NULL OR return_cents NOT BETWEEN min_cents AND max_cents THEN
    RAISE 'return_cents must be from % to %, not %', min_cents, max_cents, return_cents;
  END IF;
  PERFORM queue_ruling(booking_id, 'rule_on_deposit', 'deposit', reason, amount_cents => return_cents);
END $$;

CREATE FUNCTION support.rule_on_held_payout(payout_id uuid, outcome text, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  payout payouts;
BEGIN
  PERFORM FROM bookings WHERE id = (SELECT booking_id FROM payouts WHERE id = payout_id) FOR NO KEY UPDATE;
  SELECT payouts.* INTO payout FROM payouts JOIN users ON users.id = provider_id
  WHERE payouts.id = payout_id AND state = 'held' AND escalate_at IS NULL AND id_status <> 'verified';
  IF NOT FOUND THEN RAISE 'Payout % has not been held for 30 days', payout_id; END IF;
  IF outcome IS NULL OR outcome NOT IN ('refund_payout', 'keep_holding') THEN
    RAISE 'outcome must be refund_payout or keep_holding, not %', outcome;
  END IF;
  PERFORM queue_ruling(payout.booking_id, outcome, outcome, reason, payout.period_index);
END $$;

CREATE FUNCTION support.end_stay(booking_id uuid, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM bookings
  WHERE id = booking_id AND state = 'released'
    AND (is_live OR EXISTS (SELECT FROM payouts WHERE payouts.booking_id = bookings.id AND payable_at IS NULL))
  FOR NO KEY UPDATE;
  IF NOT FOUND THEN RAISE 'Booking % has no running stay and no unpaid rent', booking_id; END IF;
  PERFORM queue_ruling(booking_id, 'end_stay', 'end_stay', reason);
END $$;

REVOKE EXECUTE ON FUNCTION
  queue_ruling, queue_dispute_ruling,
  support.rule_on_dispute, support.rule_on_deposit, support.rule_on_held_payout, support.end_stay
FROM PUBLIC;
GRANT EXECUTE ON FUNCTION
  support.rule_on_dispute, support.rule_on_deposit, support.rule_on_held_payout, support.end_stay
TO semestay_support;
