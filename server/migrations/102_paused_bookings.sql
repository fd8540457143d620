ALTER TABLE bookings
  -- Set by the server while a party is suspended.
  ADD COLUMN paused_at timestamptz(3),
  -- Deadlines and rent retries count from this time at the earliest.
  ADD COLUMN resumed_at timestamptz(3);
CREATE INDEX ON bookings (paused_at) WHERE paused_at IS NOT NULL;

CREATE VIEW support.paused_bookings AS
  SELECT contacts.*, booking.state, booking.paused_at,
         tenant.suspended_at IS NOT NULL AS is_tenant_suspended,
         provider.suspended_at IS NOT NULL AS is_provider_suspended,
         ledger.escrow_cents, ledger.owed_to_provider_cents, ledger.owed_to_tenant_cents
  FROM bookings booking
  JOIN support.booking_contacts contacts ON contacts.booking_id = booking.id
  JOIN users tenant ON tenant.id = booking.tenant_id
  JOIN users provider ON provider.id = booking.provider_id
  -- Not get_ledger_balances: a function would read the ledger with the support role's privileges.
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(amount_cents) FILTER (WHERE account = 'escrow'), 0) AS escrow_cents,
           coalesce(sum(amount_cents) FILTER (WHERE account = 'owed_to_provider'), 0) AS owed_to_provider_cents,
           coalesce(sum(amount_cents) FILTER (WHERE account = 'owed_to_tenant'), 0) AS owed_to_tenant_cents
    FROM ledger_entries entry WHERE entry.booking_id = booking.id
  ) ledger
  WHERE booking.paused_at IS NOT NULL;

-- Has the sweep look at the account's bookings. It locks them in id order, as the server does.
CREATE FUNCTION wake_account_bookings(account_id uuid) RETURNS void LANGUAGE sql AS $$
  UPDATE bookings SET next_due_at = processed_at
  WHERE id IN (SELECT id FROM bookings WHERE (tenant_id = account_id OR provider_id = account_id) AND is_active
               ORDER BY id FOR NO KEY UPDATE)
$$;
SELECT wake_account_bookings(id) FROM users WHERE suspended_at IS NOT NULL;

CREATE OR REPLACE FUNCTION support.suspend_account(account_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- FOR UPDATE waits for a request in progress, so that its booking is woken too.
  PERFORM FROM users WHERE id = account_id AND suspended_at IS NULL FOR UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'Account % does not exist or is already suspended', account_id;
  END IF;
  UPDATE users SET suspended_at = now() WHERE id = account_id;
  PERFORM wake_account_bookings(account_id);
  DELETE FROM sessions WHERE user_id = account_id;
  UPDATE listings SET status = 'archived'
  WHERE provider_id = account_id AND status IN ('active', 'filled');
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('suspend_account', account_id, reason);
END $$;

CREATE OR REPLACE FUNCTION support.reinstate_account(account_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET suspended_at = NULL WHERE id = account_id AND suspended_at IS NOT NULL;
  IF NOT FOUND THEN RAISE EXCEPTION 'No suspended account has the id %', account_id; END IF;
  PERFORM wake_account_bookings(account_id);
  INSERT INTO support.audit_log (action, subject_id, reason)
  VALUES ('reinstate_account', account_id, reason);
END $$;

-- These rulings have no note, because users never see the reason for a takedown.
CREATE FUNCTION queue_takedown_rulings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  WITH woken AS (
    UPDATE bookings SET next_due_at = processed_at WHERE listing_id = NEW.id AND is_live RETURNING id
  )
  INSERT INTO support_rulings (booking_id, kind) SELECT id, 'takedown' FROM woken;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_takedown_rulings AFTER UPDATE OF taken_down_at ON listings FOR EACH ROW
  WHEN (NEW.taken_down_at IS NOT NULL) EXECUTE FUNCTION queue_takedown_rulings();
UPDATE listings SET taken_down_at = taken_down_at WHERE taken_down_at IS NOT NULL;

CREATE OR REPLACE FUNCTION queue_dispute_ruling() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- A support function has already queued the ruling, with its reason.
  IF NOT EXISTS (SELECT FROM support_rulings WHERE booking_id = NEW.id AND kind = 'dispute' AND applied_at IS NULL) THEN
    PERFORM queue_ruling(NEW.id, 'dispute_' || NEW.state, 'dispute', NULL);
  END IF;
  RETURN NULL;
END $$;

CREATE FUNCTION support.cancel_booking(booking_id uuid, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  live_state booking_state;
BEGIN
  SELECT state INTO live_state FROM bookings WHERE id = booking_id AND is_live FOR NO KEY UPDATE;
  IF NOT FOUND THEN RAISE 'Booking % is not live', booking_id; END IF;
  IF live_state = 'disputed' THEN
    PERFORM queue_ruling(booking_id, 'cancel_booking', 'dispute', coalesce(reason, ''));
    UPDATE bookings SET state = 'refunded' WHERE id = booking_id;
  ELSE
    PERFORM queue_ruling(booking_id, 'cancel_booking', 'cancel_booking', reason);
  END IF;
END $$;

CREATE FUNCTION support.retry_deposit_charge(booking_id uuid, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM FROM support.overdue_deposits overdue WHERE overdue.booking_id = retry_deposit_charge.booking_id;
  IF NOT FOUND THEN RAISE 'Booking % has no failed deposit charge', booking_id; END IF;
  PERFORM queue_ruling(booking_id, 'retry_deposit_charge', 'retry_deposit', reason);
END $$;

CREATE OR REPLACE FUNCTION support.rule_on_deposit(booking_id uuid, return_cents integer, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  booking bookings;
  deposit deposit_returns;
  min_cents integer;
BEGIN
  SELECT * INTO booking FROM bookings WHERE id = booking_id FOR NO KEY UPDATE;
  SELECT * INTO deposit FROM deposit_returns
  WHERE deposit_returns.booking_id = booking.id
    AND (status = 'contested' OR has_charge_failed OR booking.paused_at IS NOT NULL AND status <> 'settled');
  IF NOT FOUND THEN RAISE 'Booking % has no contested or overdue deposit', booking_id; END IF;
  IF deposit.status = 'deductions_proposed'
     AND (SELECT suspended_at FROM users WHERE id = booking.tenant_id) IS NULL THEN
    RAISE 'The tenant of booking % can still contest the deductions', booking_id
      USING HINT = 'To charge the provider again, call support.retry_deposit_charge.';
  END IF;
  -- Money that was collected, or is being collected, goes to the tenant and cannot be taken back.
  min_cents := CASE WHEN deposit.has_charge_failed THEN deposit.collected_cents ELSE deposit.return_cents END;
  IF return_cents IS NULL OR return_cents NOT BETWEEN min_cents AND booking.deposit_cents THEN
    RAISE 'return_cents must be from % to %, not %', min_cents, booking.deposit_cents, return_cents;
  END IF;
  PERFORM queue_ruling(booking_id, 'rule_on_deposit', 'deposit', reason, amount_cents => return_cents);
END $$;

CREATE OR REPLACE FUNCTION support.rule_on_held_payout(payout_id uuid, outcome text, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  payout payouts;
BEGIN
  PERFORM FROM bookings WHERE id = (SELECT booking_id FROM payouts WHERE id = payout_id) FOR NO KEY UPDATE;
  SELECT payouts.* INTO payout FROM payouts JOIN users ON users.id = provider_id
  WHERE payouts.id = payout_id AND state = 'held'
    AND (escalate_at IS NULL AND id_status <> 'verified' OR suspended_at IS NOT NULL);
  IF NOT FOUND THEN RAISE 'Payout % has not been held for 30 days', payout_id; END IF;
  IF outcome IS NULL OR outcome NOT IN ('refund_payout', 'keep_holding') THEN
    RAISE 'outcome must be refund_payout or keep_holding, not %', outcome;
  END IF;
  PERFORM queue_ruling(payout.booking_id, outcome, outcome, reason, payout.period_index);
END $$;

REVOKE EXECUTE ON FUNCTION wake_account_bookings, support.cancel_booking, support.retry_deposit_charge FROM PUBLIC;
GRANT EXECUTE ON FUNCTION support.cancel_booking, support.retry_deposit_charge TO semestay_support;
