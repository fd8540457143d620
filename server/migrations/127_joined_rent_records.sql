-- The later rent in the first payment that a proposal shows, and that its agreement names.
ALTER TABLE booking_proposals ADD COLUMN joined_rent_cents integer NOT NULL DEFAULT 0;

CREATE OR REPLACE VIEW support.open_disputes AS
  SELECT contacts.*, booking.rent_cents + booking.joined_rent_cents + booking.deposit_cents AS escrow_cents,
         dispute.opened_at, dispute.reason, dispute.details, dispute.reply
  FROM disputes dispute
  JOIN bookings booking ON booking.id = dispute.booking_id
  JOIN support.booking_contacts contacts USING (booking_id)
  WHERE booking.state = 'disputed';

-- These stays have a payout for each period. Adopting the minimum again gives them one for each charge.
UPDATE bookings SET minimum_charge_cents = 0, next_due_at = processed_at
WHERE EXISTS (SELECT FROM payouts
              WHERE booking_id = bookings.id AND payable_at IS NULL AND amount_cents < minimum_charge_cents)
  AND NOT EXISTS (SELECT FROM payments
                  WHERE booking_id = bookings.id AND purpose = 'rent_charge' AND status = 'pending');
