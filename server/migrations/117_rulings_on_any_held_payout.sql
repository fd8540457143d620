-- A verified provider's payout can be held too: for want of an account, or after a reversal.
CREATE OR REPLACE FUNCTION support.rule_on_held_payout(payout_id uuid, outcome text, reason text)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  payout payouts;
BEGIN
  PERFORM FROM bookings WHERE id = (SELECT booking_id FROM payouts WHERE id = payout_id) FOR NO KEY UPDATE;
  SELECT payouts.* INTO payout FROM payouts JOIN users ON users.id = provider_id
  WHERE payouts.id = payout_id AND state = 'held'
    AND (escalate_at IS NULL AND find_payout_hold_reason(booking_id, provider_id) IS NOT NULL
         OR suspended_at IS NOT NULL);
  IF NOT FOUND THEN RAISE 'Payout % has not been held for 30 days', payout_id; END IF;
  IF outcome IS NULL OR outcome NOT IN ('refund_payout', 'keep_holding') THEN
    RAISE 'outcome must be refund_payout or keep_holding, not %', outcome;
  END IF;
  PERFORM queue_ruling(payout.booking_id, outcome, outcome, reason, payout.period_index);
END $$;
