CREATE VIEW support.booking_contacts AS
  SELECT booking.id AS booking_id, listing.title AS listing_title,
         tenant.name AS tenant_name, coalesce(tenant.email, tenant.phone) AS tenant_contact,
         provider.name AS provider_name, coalesce(provider.email, provider.phone) AS provider_contact,
         provider.id_status AS provider_id_status
  FROM bookings booking
  JOIN listings listing ON listing.id = booking.listing_id
  JOIN users tenant ON tenant.id = booking.tenant_id
  JOIN users provider ON provider.id = booking.provider_id;

CREATE VIEW support.open_disputes AS
  SELECT contacts.*, booking.rent_cents + booking.deposit_cents AS escrow_cents,
         dispute.opened_at, dispute.reason, dispute.details, dispute.reply
  FROM disputes dispute
  JOIN bookings booking ON booking.id = dispute.booking_id
  JOIN support.booking_contacts contacts USING (booking_id)
  WHERE booking.state = 'disputed';

CREATE VIEW support.held_payouts AS
  SELECT payout.id AS payout_id, payout.amount_cents, payout.due_date,
         payout.escalate_at IS NULL AS needs_ruling, contacts.*
  FROM payouts payout JOIN support.booking_contacts contacts USING (booking_id)
  WHERE payout.state = 'held';

CREATE VIEW support.failed_payouts AS
  SELECT payout.id AS payout_id, payout.amount_cents, payout.failure_count,
         payout.payable_at AS next_attempt_at, contacts.*
  FROM payouts payout JOIN support.booking_contacts contacts USING (booking_id)
  WHERE payout.state = 'failed';

CREATE VIEW support.failed_refunds AS
  SELECT payment.amount_cents, payment.failure_reason, payment.created_at AS failed_at, contacts.*
  FROM payments payment JOIN support.booking_contacts contacts USING (booking_id)
  WHERE payment.kind = 'refund' AND payment.status = 'failed' AND NOT EXISTS (
    SELECT FROM payments later
    WHERE later.booking_id = payment.booking_id AND later.kind = 'refund' AND later.sequence > payment.sequence
  );

-- The server processes a booking on each due date, so processed_at tells which rent is due.
CREATE VIEW support.overdue_rent AS
  SELECT payout.rent_due_date, payout.rent_cents, payout.charge_failed_at, booking.auto_pay, contacts.*
  FROM payouts payout
  JOIN bookings booking ON booking.id = payout.booking_id
  JOIN support.booking_contacts contacts USING (booking_id)
  WHERE payout.payable_at IS NULL
    AND payout.rent_due_date <= (booking.processed_at AT TIME ZONE booking.time_zone)::date;

CREATE VIEW support.overdue_deposits AS
  SELECT deposit.return_cents, deposit.collected_cents, contacts.*
  FROM deposit_returns deposit JOIN support.booking_contacts contacts USING (booking_id)
  WHERE deposit.has_charge_failed;

CREATE VIEW support.contested_deposits AS
  SELECT booking.deposit_cents, deposit.return_cents, deposit.deductions, deposit.contest_details, contacts.*
  FROM deposit_returns deposit
  JOIN bookings booking ON booking.id = deposit.booking_id
  JOIN support.booking_contacts contacts USING (booking_id)
  WHERE deposit.status = 'contested';

-- Support reads the parties' agreement, photos and chat only while it has a case to rule on.
CREATE VIEW support.evidence WITH (security_barrier) AS
  SELECT booking.id AS booking_id, item.*
  FROM bookings booking, LATERAL (
    SELECT created_at, 'event' AS kind, NULL AS author, title || ': ' || text AS text, NULL::uuid AS media_id
    FROM booking_events WHERE booking_id = booking.id
    UNION ALL
    SELECT greatest(tenant_signed_at, provider_signed_at), 'agreement', NULL, body_text, NULL
    FROM agreements WHERE booking_id = booking.id
    UNION ALL
    SELECT created_at, purpose || '_photo', added_by::text, NULL, media_id
    FROM booking_photos WHERE booking_id = booking.id
    UNION ALL
    SELECT sent_at, 'message', CASE sender_id WHEN booking.tenant_id THEN 'tenant' ELSE 'provider' END, body, photo_id
    FROM messages WHERE thread_id = booking.thread_id AND kind <> 'booking'
  ) item
  WHERE booking.state = 'disputed' OR booking.id IN (SELECT booking_id FROM support.contested_deposits);

CREATE VIEW support.payments AS
  SELECT booking_id, sequence, id AS idempotency_key, purpose, amount_cents, status, reference,
         failure_reason, created_at
  FROM payments;

-- One row for each figure that differs from what the other records imply.
CREATE VIEW support.reconciliation AS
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
  ), figures (subject_id, figure, actual, expected) AS (
    SELECT booking_id, 'ledger account ' || account, coalesce(balances.cents, 0), coalesce(expected_balances.cents, 0)
    FROM balances FULL JOIN expected_balances USING (booking_id, account)
    UNION ALL
    SELECT listing.id, 'listing spots taken', listing.spots_reserved + listing.spots_filled,
           coalesce(sum(booking.spots_reserved + booking.spots_filled), 0)
    FROM listings listing LEFT JOIN bookings booking ON booking.listing_id = listing.id
    GROUP BY listing.id
  )
  SELECT * FROM figures WHERE actual <> expected;
