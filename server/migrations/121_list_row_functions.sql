-- A list calls these functions for each of its rows. PostgreSQL inlines a SQL function that has no
-- subquery, so the usual case of each is such a function, or returns after one index lookup.

CREATE FUNCTION build_listing_summary(listing listings, city_label text) RETURNS json
LANGUAGE sql STABLE RETURN json_build_object(
  'title', listing.title, 'coverId', listing.photo_ids[1], 'status', listing.status, 'city', city_label);

CREATE OR REPLACE FUNCTION listing_summary(listing listings, viewer_id uuid) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  listing := get_visible_listing(listing, viewer_id);
  RETURN build_listing_summary(listing, (SELECT label FROM cities WHERE id = listing.city_id));
END $$;

ALTER FUNCTION resolve_references RENAME TO replace_references;

CREATE FUNCTION resolve_references(stored_text text, viewer_id uuid) RETURNS text LANGUAGE sql STABLE
RETURN CASE WHEN strpos(stored_text, U&'\FDD0') > 0 THEN replace_references(stored_text, viewer_id) ELSE stored_text END;

-- The days on which more than max_count spots are taken, or filled when reservations don't count.
CREATE FUNCTION get_dates_without_room(counted_listing_id uuid, max_count integer, counts_reservations boolean)
RETURNS datemultirange LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT coalesce(range_agg(days), '{}') FROM list_spot_usage(counted_listing_id)
    WHERE CASE WHEN counts_reservations THEN taken_count ELSE filled_count END > max_count
  );
END $$;

-- No day has more taken spots than spots_needed.
CREATE OR REPLACE FUNCTION get_dates_with_room(listing listings, max_count integer, counts_reservations boolean)
RETURNS datemultirange LANGUAGE sql STABLE RETURN get_listed_dates(listing) - CASE
  WHEN listing.spots_needed > max_count THEN get_dates_without_room(listing.id, max_count, counts_reservations)
  ELSE '{}'
END;

CREATE OR REPLACE FUNCTION find_request_obstacle(request bookings) RETURNS text LANGUAGE plpgsql STABLE AS $$
DECLARE
  listing record;
  -- The most spots that other bookings may take on a day of the request.
  max_count integer;
BEGIN
  SELECT status, available_from, available_to, spots_total, spots_needed, let_remaining_dates
  INTO listing FROM listings WHERE id = request.listing_id;
  IF listing.status = 'archived' THEN RETURN 'archived'; END IF;
  IF request.start_date < listing.available_from OR request.end_date > listing.available_to THEN
    RETURN 'dates_moved';
  END IF;

  max_count := listing.spots_total - 1;
  IF request.partner_booking_id IS NOT NULL THEN
    -- A declined partner still counts, so that both halves of a pair are declined.
    max_count := max_count - (
      SELECT count(*) FROM bookings WHERE id = request.partner_booking_id AND state IN ('requested', 'declined'));
  END IF;
  IF listing.spots_needed <= max_count THEN RETURN NULL; END IF;

  RETURN (
    SELECT CASE
      WHEN coalesce(max(filled_count), 0) > max_count THEN 'filled'
      WHEN coalesce(max(taken_count), 0) > max_count THEN 'reserved'
      WHEN NOT listing.let_remaining_dates THEN 'remaining_dates_off'
    END
    FROM list_spot_usage(request.listing_id)
    WHERE days && daterange(request.start_date, request.end_date, '[]')
  );
END $$;
