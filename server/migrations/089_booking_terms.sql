-- A table cannot be altered while its deferred checks are pending.
SET CONSTRAINTS bookings_partner_booking_id_fkey IMMEDIATE;

-- The terms of a listing that go into the agreement, apart from the money and the address.
CREATE FUNCTION get_home_terms(listing listings) RETURNS jsonb LANGUAGE sql IMMUTABLE AS $$
  SELECT jsonb_build_object(
    'roomType', listing.room_type, 'utilitiesIncluded', listing.utilities_included,
    'houseRules', listing.house_rules, 'landlordConsent', listing.landlord_consent,
    'builtBefore1978', listing.built_before_1978)
$$;

ALTER TABLE bookings
  -- Copied from the listing at the request.
  ADD COLUMN home_terms jsonb,
  -- One of `closureCauses` in the contract.
  ADD COLUMN closure_cause text,
  -- The dispute window opens at this time or on move-in day, whichever is later.
  ADD COLUMN dispute_window_restarted_at timestamptz(3);

UPDATE bookings SET home_terms = get_home_terms(listings) FROM listings WHERE listings.id = listing_id;
ALTER TABLE bookings ALTER COLUMN home_terms SET NOT NULL;

ALTER TABLE agreements ADD COLUMN sent_at timestamptz(3);
ALTER TABLE agreements DISABLE TRIGGER refuse_locked_change;
UPDATE agreements
SET sent_at = coalesce(
  (SELECT max(created_at) FROM booking_events
   WHERE booking_id = bookings.id AND tenant_title = 'Agreement sent'),
  bookings.created_at)
FROM bookings WHERE bookings.id = booking_id;
ALTER TABLE agreements ENABLE TRIGGER refuse_locked_change, ALTER COLUMN sent_at SET NOT NULL;

UPDATE bookings
SET closure_cause = CASE
  WHEN tenant_title = 'Request expired' THEN 'not_answered'
  WHEN tenant_title = 'Request declined' THEN 'declined'
  WHEN tenant_text LIKE 'You cancelled%' THEN 'tenant'
  WHEN provider_text LIKE 'You cancelled%' THEN 'provider'
  WHEN agreements.id IS NULL THEN 'not_sent'
  WHEN locked THEN 'not_paid'
  WHEN tenant_signed_at IS NOT NULL THEN 'not_signed_by_provider'
  WHEN provider_signed_at IS NOT NULL THEN 'not_signed_by_tenant'
  ELSE 'not_signed'
END
FROM booking_events LEFT JOIN agreements USING (booking_id)
WHERE booking_id = bookings.id
  AND tenant_title IN ('Request expired', 'Request declined', 'Booking cancelled', 'Booking lapsed');

-- A pair's note belongs to the teammate who wrote it.
UPDATE bookings SET note = ''
FROM alerts
WHERE partner_booking_id IS NOT NULL AND alerts.user_id = tenant_id
  AND deduplication_key = 'booking:' || bookings.id || ':requested-by-teammate';

-- The sweep then stores the due times of the new deadlines.
UPDATE bookings SET next_due_at = processed_at WHERE state IN ('requested', 'accepted');
