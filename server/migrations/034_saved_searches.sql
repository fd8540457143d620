CREATE TABLE saved_searches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  city_id integer NOT NULL REFERENCES cities,
  -- The contract's SavedSearchFilters.
  filters jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, filters)
);
CREATE INDEX ON saved_searches (city_id, user_id);

-- The daily email about new matches: one row for each user who has saved a search.
CREATE TABLE search_digests (
  user_id uuid PRIMARY KEY REFERENCES users,
  is_enabled boolean NOT NULL DEFAULT true,
  unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- Matches that no email has named yet, newest first.
  unsent_listing_ids uuid[] NOT NULL DEFAULT '{}',
  last_sent_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON search_digests (last_sent_at) WHERE unsent_listing_ids <> '{}';

-- The named queue runs one batch at a time, and the priority puts it behind mail and payments.
CREATE FUNCTION queue_search_alerts(listing_id uuid, after_user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM enqueue_job(
    'send_search_alerts',
    json_build_object('listingId', listing_id, 'afterUserId', after_user_id),
    queue_name => 'search_alerts',
    priority => 1
  );
END $$;

CREATE FUNCTION queue_alerts_for_published_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.published_at IS NOT NULL THEN RETURN NULL; END IF;
  -- The ORDER BY makes this one index probe, also for a city without saved searches.
  PERFORM FROM saved_searches WHERE city_id = NEW.city_id ORDER BY user_id LIMIT 1;
  IF FOUND THEN
    PERFORM queue_search_alerts(NEW.id, '00000000-0000-0000-0000-000000000000');
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_search_alerts AFTER INSERT OR UPDATE OF status ON listings
  FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION queue_alerts_for_published_listing();
