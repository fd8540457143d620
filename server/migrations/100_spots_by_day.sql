ALTER TABLE listings
  -- When true, a booking holds a spot for its own days only.
  ADD COLUMN let_remaining_dates boolean NOT NULL DEFAULT false,
  -- The fewest spots that hold the accepted and paid bookings.
  ADD COLUMN spots_needed smallint NOT NULL DEFAULT 0,
  -- Setting this recounts the spots. What is left to book is counted from its date.
  ADD COLUMN spots_counted_at timestamptz,
  -- When the passing of a day can change the count.
  ADD COLUMN spots_recount_at timestamptz,
  DROP CONSTRAINT spots_within_total,
  ADD CONSTRAINT spots_within_total CHECK (spots_needed <= spots_total);
CREATE INDEX ON listings (spots_recount_at) WHERE spots_recount_at IS NOT NULL;

UPDATE listings SET spots_needed = spots_reserved + spots_filled WHERE spots_reserved + spots_filled > 0;

-- Each stretch of days over which a listing's counts are constant. A taken spot is reserved or filled.
CREATE FUNCTION list_spot_usage(counted_listing_id uuid, ignored_booking_ids uuid[] DEFAULT '{}')
RETURNS TABLE (days daterange, taken_count integer, filled_count integer) LANGUAGE sql STABLE
BEGIN ATOMIC
  SELECT daterange(day, lead(day) OVER by_day),
         sum(sum(sign)) OVER by_day, sum(sum(sign * spots_filled)) OVER by_day
  FROM bookings, LATERAL (VALUES (start_date, 1), (end_date + 1, -1)) AS edge (day, sign)
  WHERE listing_id = counted_listing_id AND is_live AND state <> 'requested' AND id <> ALL (ignored_booking_ids)
  GROUP BY day WINDOW by_day AS (ORDER BY day);
END;

CREATE FUNCTION get_listed_dates(listing listings) RETURNS datemultirange LANGUAGE sql IMMUTABLE
  RETURN datemultirange(daterange(listing.available_from, listing.available_to, '[]'));

-- The listing's days on which at most max_count spots are taken, or filled when reservations don't count.
CREATE FUNCTION get_dates_with_room(listing listings, max_count integer, counts_reservations boolean)
RETURNS datemultirange LANGUAGE sql STABLE RETURN get_listed_dates(listing) - (
  SELECT coalesce(range_agg(days), '{}') FROM list_spot_usage(listing.id)
  WHERE CASE WHEN counts_reservations THEN taken_count ELSE filled_count END > max_count
);

-- The stretches of dates that hold a month from today on, or NULL when none does.
CREATE FUNCTION find_bookable_dates(dates datemultirange, today date) RETURNS datemultirange
LANGUAGE sql IMMUTABLE RETURN (
  SELECT range_agg(stretch) FROM unnest(dates) stretch
  WHERE greatest(lower(stretch), today) + interval '1 month' <= upper(stretch)
);

-- The lowest count of taken or filled spots that lasts for a bookable month.
CREATE FUNCTION count_spots_in_emptiest_month(listing listings, today date, counts_reservations boolean)
RETURNS integer LANGUAGE sql STABLE RETURN (
  SELECT min(spot_count)
  FROM generate_series(0, listing.spots_needed) spot_count,
       get_dates_with_room(listing, spot_count, counts_reservations) dates
  WHERE dates = get_listed_dates(listing) OR find_bookable_dates(dates, today) IS NOT NULL
);

-- It runs under the listing's row lock, and each statement sees what earlier lock holders committed.
-- It is SECURITY DEFINER because the support role's statements fire it too.
CREATE FUNCTION count_listing_spots() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  zone text;
  today date;
BEGIN
  IF NEW.let_remaining_dates THEN
    zone := (SELECT time_zone FROM cities WHERE id = NEW.city_id);
    today := greatest(NEW.spots_counted_at, NEW.updated_at) AT TIME ZONE zone;
    NEW.spots_needed := (SELECT coalesce(max(taken_count), 0) FROM list_spot_usage(NEW.id));
    NEW.spots_filled := count_spots_in_emptiest_month(NEW, today, false);
    NEW.spots_reserved := count_spots_in_emptiest_month(NEW, today, true) - NEW.spots_filled;
    -- While every month is reserved, the listing stays in the deck with the dates that nobody has paid for.
    NEW.free_dates := coalesce(
      find_bookable_dates(get_dates_with_room(NEW, NEW.spots_total - 1, true), today),
      find_bookable_dates(get_dates_with_room(NEW, NEW.spots_total - 1, false), today),
      '{}');
    NEW.spots_recount_at := CASE WHEN NEW.spots_needed > 0 THEN (today + 1)::timestamp AT TIME ZONE zone END;
  ELSE
    IF TG_OP = 'UPDATE' THEN
      SELECT coalesce(sum(spots_reserved), 0), coalesce(sum(spots_filled), 0)
      INTO NEW.spots_reserved, NEW.spots_filled FROM bookings WHERE listing_id = NEW.id AND is_live;
    END IF;
    NEW.spots_needed := NEW.spots_reserved + NEW.spots_filled;
    NEW.free_dates := CASE WHEN NEW.spots_filled < NEW.spots_total THEN get_listed_dates(NEW) ELSE '{}' END;
    NEW.spots_recount_at := NULL;
  END IF;
  IF NEW.status IN ('active', 'filled') THEN
    NEW.status := CASE WHEN NEW.spots_filled = NEW.spots_total THEN 'filled' ELSE 'active' END;
  END IF;
  RETURN NEW;
END $$;

DROP FUNCTION derive_filled_status, derive_free_dates, update_listing_spots CASCADE;

CREATE TRIGGER count_spots
  BEFORE INSERT OR UPDATE OF status, available_from, available_to, spots_total, let_remaining_dates, spots_counted_at
  ON listings FOR EACH ROW EXECUTE FUNCTION count_listing_spots();

-- The constraint spots_within_total on listings refuses a change that would overfill a day.
CREATE FUNCTION recount_spots_of_booking() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE listings SET spots_counted_at = greatest(spots_counted_at, NEW.state_changed_at, NEW.stay_ended_at)
  WHERE id = NEW.listing_id;
  RETURN NULL;
END $$;

CREATE TRIGGER recount_spots AFTER UPDATE ON bookings FOR EACH ROW
  WHEN ((OLD.spots_reserved, OLD.spots_filled, OLD.start_date, OLD.end_date)
     <> (NEW.spots_reserved, NEW.spots_filled, NEW.start_date, NEW.end_date))
  EXECUTE FUNCTION recount_spots_of_booking();

-- Whether spots_within_total would let spot_count more bookings take these days.
CREATE FUNCTION has_room(
  checked_listing_id uuid, first_day date, last_day date, spot_count integer, ignored_booking_ids uuid[]
) RETURNS boolean LANGUAGE sql STABLE RETURN (
  SELECT spots_total >= spot_count + CASE
    WHEN let_remaining_dates THEN (
      SELECT coalesce(max(taken_count), 0) FROM list_spot_usage(checked_listing_id, ignored_booking_ids)
      WHERE days && daterange(first_day, last_day, '[]'))
    ELSE (
      SELECT count(*) FROM bookings
      WHERE listing_id = checked_listing_id AND is_live AND state <> 'requested' AND id <> ALL (ignored_booking_ids))
  END
  FROM listings WHERE id = checked_listing_id
);

-- A `RequestObstacle` of the contract, or NULL when the request can be accepted as it is.
CREATE FUNCTION find_request_obstacle(request bookings) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT CASE
      WHEN status = 'archived' THEN 'archived'
      WHEN request.start_date < available_from OR request.end_date > available_to THEN 'dates_moved'
      WHEN peak.filled_count + requested.spot_count > spots_total THEN 'filled'
      WHEN peak.taken_count + requested.spot_count > spots_total THEN 'reserved'
      WHEN spots_needed + requested.spot_count > spots_total AND NOT let_remaining_dates THEN 'remaining_dates_off'
    END
    FROM listings, (
      SELECT coalesce(max(taken_count), 0) AS taken_count, coalesce(max(filled_count), 0) AS filled_count
      FROM list_spot_usage(request.listing_id)
      WHERE days && daterange(request.start_date, request.end_date, '[]')
    ) peak, (
      -- A declined partner still counts, so that both halves of a pair are declined.
      SELECT 1 + count(*) AS spot_count FROM bookings
      WHERE id = request.partner_booking_id AND state IN ('requested', 'declined')
    ) requested
    WHERE id = request.listing_id
  );
END $$;

-- A job, because a transaction that holds the listing's lock must not wait for a booking's.
CREATE FUNCTION queue_request_review() RETURNS trigger LANGUAGE plpgsql
SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM enqueue_job('review_requests', json_build_object('listingId', NEW.id));
  RETURN NULL;
END $$;

CREATE TRIGGER queue_request_review
  AFTER UPDATE OF status, available_from, available_to, spots_total, let_remaining_dates, spots_counted_at
  ON listings FOR EACH ROW EXECUTE FUNCTION queue_request_review();

REVOKE EXECUTE ON FUNCTION count_listing_spots, recount_spots_of_booking, queue_request_review FROM PUBLIC;

CREATE OR REPLACE VIEW spot_discrepancies (subject_id, figure, actual, expected) AS
  SELECT listing.id, 'listing spots taken', listing.spots_needed, needed.spot_count
  FROM listings listing, LATERAL (
    SELECT coalesce(max((
      SELECT count(*) FROM bookings other
      WHERE other.listing_id = listing.id AND other.is_live AND other.state <> 'requested'
        AND (booking.start_date BETWEEN other.start_date AND other.end_date OR NOT listing.let_remaining_dates)
    )), 0) AS spot_count
    FROM bookings booking WHERE booking.listing_id = listing.id AND booking.is_live
  ) needed
  WHERE listing.spots_needed <> needed.spot_count
  UNION ALL
  SELECT listing.id, 'tenants on ' || checked.day, count(*), listing.spots_total
  FROM listings listing, LATERAL (
    SELECT DISTINCT greatest(start_date, (listing.updated_at AT TIME ZONE time_zone)::date) AS day
    FROM bookings WHERE listing_id = listing.id
  ) checked, bookings stay
  WHERE stay.listing_id = listing.id AND checked.day BETWEEN stay.start_date AND stay.end_date
    AND stay.state NOT IN ('requested', 'declined', 'cancelled', 'refunded')
  GROUP BY listing.id, checked.day HAVING count(*) > listing.spots_total;
