-- Each party has its own wording of an event, which is NULL when that party does not see it.
ALTER TABLE booking_events
  ADD COLUMN tenant_title text,
  ADD COLUMN tenant_text text,
  ADD COLUMN provider_title text,
  ADD COLUMN provider_text text;

CREATE FUNCTION pg_temp.reword_event(text text, reader text, counterpart_id uuid) RETURNS text
LANGUAGE plpgsql AS $$
DECLARE
  -- Support's quoted note stays as written.
  wording text := split_part(text, ' Support wrote: ', 1);
  note text := substr(text, length(wording) + 1);
BEGIN
  wording := replace(replace(wording, 'The ' || reader, 'You'), 'the ' || reader, 'you');
  wording := regexp_replace(wording, '([Yy]ou) (pay|sign|get|ask|confirm|return|deduct)s\M', '\1 \2', 'g');
  wording := regexp_replace(wording, '(You deduct \S+ and return)s', '\1');
  RETURN regexp_replace(wording, '[Tt]he (tenant|provider)', U&'\FDD0user:' || counterpart_id || U&'\FDD1', 'g') || note;
END $$;

UPDATE booking_events
SET tenant_title = pg_temp.reword_event(title, 'tenant', provider_id),
    tenant_text = pg_temp.reword_event(text, 'tenant', provider_id)
FROM bookings WHERE bookings.id = booking_id AND audience IS DISTINCT FROM 'provider';

UPDATE booking_events
SET provider_title = pg_temp.reword_event(title, 'provider', tenant_id),
    provider_text = pg_temp.reword_event(text, 'provider', tenant_id)
FROM bookings WHERE bookings.id = booking_id AND audience IS DISTINCT FROM 'tenant';

DROP FUNCTION pg_temp.reword_event;

CREATE OR REPLACE VIEW support.evidence WITH (security_barrier) AS
  SELECT booking.id AS booking_id, item.*
  FROM bookings booking, LATERAL (
    SELECT created_at, 'event' AS kind, NULL AS author,
           resolve_references(coalesce(
             'To the tenant: ' || tenant_title || ': ' || tenant_text,
             'To the provider: ' || provider_title || ': ' || provider_text
           ), NULL) AS text,
           NULL::uuid AS media_id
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

ALTER TABLE booking_events DROP COLUMN audience, DROP COLUMN title, DROP COLUMN text;

-- A booking card's text for each member, by user id. It takes the place of body.
ALTER TABLE messages ADD COLUMN card_bodies jsonb;
