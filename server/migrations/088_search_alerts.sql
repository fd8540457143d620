-- The box around the search's circle.
ALTER TABLE saved_searches ADD COLUMN bounds cube;
UPDATE saved_searches
SET bounds = cube_enlarge(
  to_earth_point(coalesce((filters ->> 'lat')::float8, lat), coalesce((filters ->> 'lng')::float8, lng)),
  10, 3
)
FROM cities WHERE cities.id = city_id;
ALTER TABLE saved_searches ALTER COLUMN bounds SET NOT NULL;
CREATE INDEX ON saved_searches USING gist (bounds);
CREATE INDEX ON saved_searches (created_at);

-- The named queue runs one batch at a time, and the priority puts it behind mail and payments.
CREATE FUNCTION queue_search_alerts(batch json) RETURNS void LANGUAGE sql RETURN
  enqueue_job('send_search_alerts', batch, queue_name => 'search_alerts', priority => 1);

-- The job gets the old values of the changed columns, to tell which searches match only now.
-- It is SECURITY DEFINER because the support role's statements fire it too.
CREATE FUNCTION queue_alerts_for_changed_listing() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  old_values CONSTANT jsonb := to_jsonb(OLD);
  new_values CONSTANT jsonb := to_jsonb(NEW);
  previous_values CONSTANT jsonb := (
    SELECT jsonb_object_agg(column_name, old_values -> column_name) FROM unnest(TG_ARGV) column_name
    WHERE old_values -> column_name IS DISTINCT FROM new_values -> column_name
  );
  last_saved_at CONSTANT timestamptz := (SELECT max(created_at) FROM saved_searches);
BEGIN
  IF previous_values IS NOT NULL AND last_saved_at IS NOT NULL THEN
    PERFORM queue_search_alerts(json_build_object(
      'listingId', NEW.id, 'previousValues', previous_values, 'lastSavedAt', last_saved_at
    ));
  END IF;
  RETURN NULL;
END $$;

-- The arguments are the columns that filters read.
CREATE TRIGGER queue_search_alerts AFTER INSERT OR UPDATE ON listings
  FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION queue_alerts_for_changed_listing(
    'status', 'city_id', 'earth_point', 'price_cents', 'free_dates', 'room_type', 'spots_total',
    'spots_filled', 'spots_reserved', 'furnished', 'utilities_included', 'pets_allowed',
    'restricted_to_gender', 'amenities', 'words'
  );

CREATE FUNCTION queue_alerts_for_verified_provider() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM queue_search_alerts(json_build_object(
    'listingId', id, 'isNewlyVerified', true, 'lastSavedAt', last_saved_at
  ))
  FROM listings, (SELECT max(created_at) AS last_saved_at FROM saved_searches) saved
  WHERE provider_id = NEW.id AND status = 'active' AND last_saved_at IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_search_alerts AFTER UPDATE ON users
  FOR EACH ROW WHEN (NEW.is_verified AND NOT OLD.is_verified)
  EXECUTE FUNCTION queue_alerts_for_verified_provider();
