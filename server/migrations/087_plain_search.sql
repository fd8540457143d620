DROP FUNCTION
  list_deck_page, count_deck_cards, list_unswiped_cards, list_matching_cards, render_listing_card,
  get_housemate_fit, score_housemates, refresh_listing_cards, refresh_cards_of_changed_listings,
  refresh_cards_of_user, list_people_page, list_matching_seekers, index_roommate_seeker,
  render_person_card, get_first_half, get_second_half, encode_quiz, get_last_start_date,
  is_verified_user, to_miles, queue_alerts_for_published_listing, queue_search_alerts
  CASCADE;
DROP TABLE listing_cards, listing_cells, roommate_seekers, quiz_neighborhoods;
DROP FUNCTION to_sphere_point;
DROP TYPE listing_search, people_search;

-- A point in space, in miles from the Earth's centre. Over 100 miles, the straight line between two
-- of them is 0.003 miles shorter than the great circle. It is not STRICT, because that prevents inlining.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE RETURN CASE WHEN lat IS NOT NULL AND lng IS NOT NULL THEN
  cube(ARRAY[3958.8 * cosd(lat) * cosd(lng), 3958.8 * cosd(lat) * sind(lng), 3958.8 * sind(lat)])
END;

CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE TEXT SEARCH CONFIGURATION listing_text (COPY = english);
ALTER TEXT SEARCH CONFIGURATION listing_text
  ALTER MAPPING FOR word, hword, hword_part WITH unaccent, english_stem;

CREATE TYPE gender AS ENUM ('woman', 'man', 'nonbinary');

-- A number from 0 to below 1 that sorts as the id does. Its 44 bits add exactly to a quiz distance.
CREATE FUNCTION to_fraction(id uuid) RETURNS double precision LANGUAGE sql IMMUTABLE RETURN
  ('x' || replace(id::text, '-', ''))::bit(44)::bigint / 2 ^ 44;

ALTER TABLE users
  ADD COLUMN gender gender,
  ADD COLUMN is_verified boolean NOT NULL
    GENERATED ALWAYS AS (id_status = 'verified' OR confirmed_school IS NOT NULL) STORED,
  -- The answers as coordinates, or NULL for an incomplete quiz. The last coordinate breaks ties,
  -- so that a page does not read everyone who has the same score.
  ADD COLUMN quiz_point cube GENERATED ALWAYS AS (
    CASE WHEN array_position(quiz, NULL) IS NULL THEN cube(cube(quiz), to_fraction(id)) END
  ) STORED;
CREATE INDEX roommate_seekers_by_quiz ON users USING gist (quiz_point) WHERE looking_for_roommates;
CREATE INDEX roommate_seekers_by_id ON users (id) WHERE looking_for_roommates;
CREATE INDEX hidden_users ON users (id) WHERE suspended_at IS NOT NULL OR deleted_at IS NOT NULL;

-- A search finds the cells near its origin, and reads only the listings in them. Each coarse
-- position in use is a cell. Each city has one more, for listings that are placed only by city.
CREATE TABLE listing_cells (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  city_id integer NOT NULL,
  earth_point cube NOT NULL,
  -- Set on a city's own cell: every listing of the city is less than this far from earth_point.
  city_radius_miles double precision
);
CREATE UNIQUE INDEX position_cells ON listing_cells (city_id, earth_point)
  WHERE city_radius_miles IS NULL;
CREATE INDEX position_cells_in_city ON listing_cells USING gist (city_id, earth_point) INCLUDE (id)
  WHERE city_radius_miles IS NULL;
CREATE INDEX position_cells_nearby ON listing_cells USING gist (earth_point, city_id) INCLUDE (id)
  WHERE city_radius_miles IS NULL;
CREATE UNIQUE INDEX city_cells ON listing_cells (city_id) WHERE city_radius_miles IS NOT NULL;
CREATE INDEX city_cells_nearby ON listing_cells
  USING gist (cube_enlarge(earth_point, city_radius_miles, 3)) WHERE city_radius_miles IS NOT NULL;

-- Returns the id of the cell for a listing at listing_point.
CREATE FUNCTION ensure_listing_cell(listing_city_id integer, position_source text, listing_point cube)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
  margin_miles CONSTANT double precision := 0.1;
BEGIN
  INSERT INTO listing_cells (city_id, earth_point, city_radius_miles)
  SELECT id, to_earth_point(round(lat * 100) / 100, round(lng * 100) / 100), margin_miles
  FROM cities WHERE id = listing_city_id
  ON CONFLICT DO NOTHING;

  UPDATE listing_cells SET city_radius_miles = (earth_point <-> listing_point) + margin_miles
  WHERE city_id = listing_city_id AND city_radius_miles <= (earth_point <-> listing_point);

  IF position_source = 'city' THEN
    RETURN (SELECT id FROM listing_cells WHERE city_id = listing_city_id AND city_radius_miles IS NOT NULL);
  END IF;

  INSERT INTO listing_cells (city_id, earth_point) VALUES (listing_city_id, listing_point)
  ON CONFLICT DO NOTHING;
  RETURN (
    SELECT id FROM listing_cells
    WHERE city_id = listing_city_id AND earth_point = listing_point AND city_radius_miles IS NULL
  );
END $$;

ALTER TABLE listings
  -- A cursor holds it in milliseconds.
  ALTER COLUMN published_at TYPE timestamptz(3),
  ADD COLUMN restricted_to_gender gender CHECK (restricted_to_gender <> 'nonbinary'),
  ADD CONSTRAINT only_shared_space_is_restricted
    CHECK (restricted_to_gender IS NULL OR room_type <> 'entire'),
  -- The days on which a spot is not held by a paid stay.
  ADD COLUMN free_dates datemultirange,
  ADD COLUMN cell_id bigint,
  ADD COLUMN earth_point cube NOT NULL
    GENERATED ALWAYS AS (to_earth_point(coarse_lat, coarse_lng)) STORED,
  ADD COLUMN neighborhood text,
  ADD COLUMN words tsvector NOT NULL GENERATED ALWAYS AS (
    strip(to_tsvector('listing_text', title || ' ' || description || ' ' || coalesce(neighborhood, '')))
  ) STORED;

CREATE FUNCTION assign_listing_cell() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.cell_id := ensure_listing_cell(
    NEW.city_id, NEW.position_source, to_earth_point(NEW.coarse_lat, NEW.coarse_lng)
  );
  RETURN NEW;
END $$;

CREATE TRIGGER assign_listing_cell
  BEFORE INSERT OR UPDATE OF city_id, position_source, coarse_lat, coarse_lng ON listings
  FOR EACH ROW EXECUTE FUNCTION assign_listing_cell();

CREATE FUNCTION derive_free_dates() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.free_dates := CASE
    WHEN NEW.spots_filled = NEW.spots_total THEN '{}'
    ELSE datemultirange(daterange(NEW.available_from, NEW.available_to, '[]'))
  END;
  RETURN NEW;
END $$;

CREATE TRIGGER derive_free_dates
  BEFORE INSERT OR UPDATE OF available_from, available_to, spots_filled, spots_total ON listings
  FOR EACH ROW EXECUTE FUNCTION derive_free_dates();

-- Fires both triggers for the stored listings.
UPDATE listings SET position_source = position_source, available_from = available_from;
ALTER TABLE listings ALTER COLUMN free_dates SET NOT NULL, ALTER COLUMN cell_id SET NOT NULL;

-- One index for each order of the deck. Each covers the filters, so a mismatch costs no table read.
CREATE INDEX listings_by_cell ON listings (cell_id, published_at DESC, id DESC) INCLUDE (
  city_id, price_cents, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';
CREATE INDEX listings_by_city_and_time ON listings (city_id, published_at DESC, id DESC) INCLUDE (
  price_cents, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';
CREATE INDEX listings_by_city_and_price ON listings (city_id, price_cents, published_at DESC, id DESC) INCLUDE (
  provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';
CREATE INDEX listings_by_time ON listings (published_at DESC, id DESC) INCLUDE (
  city_id, price_cents, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';
CREATE INDEX listings_by_price ON listings (price_cents, published_at DESC, id DESC) INCLUDE (
  city_id, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';

-- For rare words and amenities.
CREATE INDEX listings_by_terms ON listings USING gin (words, amenities) WITH (fastupdate = off)
  WHERE status = 'active';
