CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A point on the unit sphere. The straight line between two of them orders like the great circle.
CREATE FUNCTION to_sphere_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT RETURN
  cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

-- The great-circle miles, to one decimal, between sphere points that are sphere_distance apart.
CREATE FUNCTION to_miles(sphere_distance double precision) RETURNS double precision
LANGUAGE sql IMMUTABLE RETURN
  round(3958.8 * 2 * asin(float8smaller(sphere_distance / 2, 1)) * 10) / 10;

-- Each answer becomes four bits, from 0000 for 1 to 1111 for 5. The sum of the differences between
-- two quizzes, their distance, is then the number of bits that differ. NULL for an incomplete quiz.
CREATE FUNCTION encode_quiz(quiz smallint[]) RETURNS bit(32) LANGUAGE sql IMMUTABLE RETURN
  (B'1111' << 5 - quiz[1]) || (B'1111' << 5 - quiz[2]) ||
  (B'1111' << 5 - quiz[3]) || (B'1111' << 5 - quiz[4]) ||
  (B'1111' << 5 - quiz[5]) || (B'1111' << 5 - quiz[6]) ||
  (B'1111' << 5 - quiz[7]) || (B'1111' << 5 - quiz[8]);

CREATE FUNCTION is_verified_user(account users) RETURNS boolean LANGUAGE sql IMMUTABLE RETURN
  (account).id_status = 'verified' OR (account).confirmed_school IS NOT NULL;

-- The last start date that leaves the minimum stay. It mirrors meetsMinimumStay in the contract.
CREATE FUNCTION get_last_start_date(available_to date) RETURNS date LANGUAGE sql IMMUTABLE RETURN (
  SELECT max(available_to - day_count) FROM generate_series(27, 30) day_count
  WHERE available_to - day_count + interval '1 month' <= available_to + 1
);

-- One row for each coarse position in use. The deck reads cells nearest first and stops when its
-- page is full, so its cost does not depend on the number of listings in the city.
CREATE TABLE listing_cells (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  city_id integer NOT NULL,
  coarse_lat double precision NOT NULL,
  coarse_lng double precision NOT NULL,
  sphere_point cube NOT NULL GENERATED ALWAYS AS (to_sphere_point(coarse_lat, coarse_lng)) STORED,
  UNIQUE (coarse_lat, coarse_lng, city_id)
);
CREATE INDEX listing_cells_in_city ON listing_cells USING gist (city_id, sphere_point);
CREATE INDEX listing_cells_anywhere ON listing_cells USING gist (sphere_point);

-- What the deck and Saved need of each visible listing. Only refresh_listing_cards writes it.
CREATE TABLE listing_cards (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  provider_id uuid NOT NULL,
  -- The publication time followed by the rest of listing_id: unique, and ordered by time.
  sort_key uuid NOT NULL,
  cell_id bigint NOT NULL,
  bookable_until timestamptz NOT NULL,
  city_id integer NOT NULL,
  status listing_status NOT NULL,
  price_cents integer NOT NULL,
  available_from date NOT NULL,
  available_to date NOT NULL,
  room_type room_type NOT NULL,
  spots_open integer NOT NULL,
  furnished boolean NOT NULL,
  utilities_included boolean NOT NULL,
  pets_allowed boolean NOT NULL,
  is_verified boolean NOT NULL,
  -- False for a listing that is placed only by its city.
  has_position boolean NOT NULL,
  cover_photo_id uuid,
  -- The people who will live there and have completed the quiz, or NULL when there are none.
  housemate_ids uuid[],
  -- Their encoded quizzes, concatenated.
  housemate_quizzes varbit,
  -- The fields of ListingCard that are the same for every viewer: JSON without its outer braces.
  json_members text NOT NULL
);

-- Each index holds every filtered column, so a card that does not match costs no table read.
CREATE INDEX listing_cards_by_cell ON listing_cards (
  cell_id, sort_key DESC, price_cents, available_from, available_to, room_type, spots_open,
  furnished, utilities_included, pets_allowed, is_verified, bookable_until
) WHERE status = 'active';
CREATE INDEX listing_cards_by_time ON listing_cards (
  sort_key DESC, price_cents, available_from, available_to, room_type, spots_open,
  furnished, utilities_included, pets_allowed, is_verified, bookable_until
) WHERE status = 'active';
CREATE INDEX listing_cards_by_city ON listing_cards (
  city_id, price_cents, available_from, available_to, room_type, spots_open,
  furnished, utilities_included, pets_allowed, is_verified, bookable_until
) INCLUDE (listing_id, provider_id) WHERE status = 'active';

CREATE FUNCTION refresh_listing_cards(listing_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- With the listings locked, the statements below see every change that committed before ours.
  PERFORM FROM listings WHERE id = ANY (listing_ids) ORDER BY id FOR NO KEY UPDATE;
  IF NOT FOUND THEN RETURN; END IF;

  INSERT INTO listing_cells (city_id, coarse_lat, coarse_lng)
  SELECT DISTINCT city_id, coarse_lat, coarse_lng FROM listings WHERE id = ANY (listing_ids)
  ON CONFLICT DO NOTHING;

  DELETE FROM listing_cards WHERE listing_id = ANY (listing_ids);

  INSERT INTO listing_cards
  SELECT
    listing.id, listing.provider_id,
    (lpad(to_hex(published_ms), 12, '0') || right(listing.id::text, 23))::uuid,
    cell.id,
    (get_last_start_date(listing.available_to) + 1)::timestamp AT TIME ZONE city.time_zone,
    listing.city_id, listing.status, listing.price_cents, listing.available_from,
    listing.available_to, listing.room_type, card."spotsOpen", listing.furnished,
    listing.utilities_included, listing.pets_allowed, is_verified_user(provider),
    listing.position_source <> 'city', cover.photo_id,
    housemates.ids, housemates.quizzes, substr(left(row_to_json(card)::text, -1), 2)
  FROM listings listing
  JOIN users provider ON provider.id = listing.provider_id
  JOIN cities city ON city.id = listing.city_id
  JOIN listing_cells cell USING (city_id, coarse_lat, coarse_lng)
  -- The photos of an archived listing are private.
  LEFT JOIN LATERAL (SELECT listing.photo_ids[1], listing.cover_placeholder)
    AS cover (photo_id, placeholder) ON listing.status <> 'archived',
  CAST(extract(epoch FROM coalesce(published_at, listing.created_at)) * 1000 AS bigint) published_ms,
  LATERAL (
    SELECT array_agg(housemate.id) AS ids,
      string_agg(encode_quiz(housemate.quiz)::text, '')::varbit AS quizzes
    FROM users housemate
    WHERE encode_quiz(housemate.quiz) IS NOT NULL AND housemate.id = ANY (ARRAY(
      SELECT listing.provider_id WHERE listing.provider_lives_here
      UNION ALL
      SELECT tenant_id FROM bookings WHERE listing_id = listing.id AND bookings.spots_filled > 0
    ))
  ) housemates,
  LATERAL (
    SELECT
      listing.id, listing.provider_id AS "providerId", listing.status, listing.title,
      city.label AS city, city.country_code AS "countryCode", listing.room_type AS "roomType",
      listing.price_cents AS "priceCents", listing.deposit_cents AS "depositCents",
      listing.available_from AS "availableFrom", listing.available_to AS "availableTo",
      listing.spots_total AS "spotsTotal", listing.spots_filled AS "spotsFilled",
      listing.spots_total - listing.spots_filled - listing.spots_reserved AS "spotsOpen",
      listing.furnished, listing.utilities_included AS "utilitiesIncluded",
      listing.pets_allowed AS "petsAllowed", cover.placeholder AS "coverPlaceholder",
      user_summary(provider) -> 'badges' AS "providerBadges"
  ) card
  WHERE listing.id = ANY (listing_ids)
    AND listing.status <> 'draft' AND listing.taken_down_at IS NULL
    AND provider.suspended_at IS NULL AND provider.deleted_at IS NULL;
END $$;

-- The triggers are SECURITY DEFINER because the support role's statements fire them too.
CREATE FUNCTION refresh_cards_of_changed_listings() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- A concurrent change to the provider cannot see a new listing, so wait for it to commit.
  IF TG_OP = 'INSERT' THEN
    PERFORM FROM users WHERE id = ANY (ARRAY(SELECT provider_id FROM changed_listings)) FOR SHARE;
  END IF;
  PERFORM refresh_listing_cards(ARRAY(SELECT id FROM changed_listings));
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_cards_after_insert AFTER INSERT ON listings
  REFERENCING NEW TABLE AS changed_listings
  FOR EACH STATEMENT EXECUTE FUNCTION refresh_cards_of_changed_listings();
-- This also covers a change of tenants, which always changes the listing's spots_filled.
CREATE TRIGGER refresh_cards_after_update AFTER UPDATE ON listings
  REFERENCING NEW TABLE AS changed_listings
  FOR EACH STATEMENT EXECUTE FUNCTION refresh_cards_of_changed_listings();

CREATE FUNCTION refresh_cards_of_user() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM refresh_listing_cards(ARRAY(
    SELECT id FROM listings WHERE provider_id = NEW.id
    UNION ALL
    SELECT listing_id FROM bookings WHERE tenant_id = NEW.id AND is_live
  ));
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_cards_after_update AFTER UPDATE ON users FOR EACH ROW
  WHEN (
    (OLD.quiz, OLD.id_status, OLD.confirmed_school, OLD.suspended_at, OLD.deleted_at)
    IS DISTINCT FROM
    (NEW.quiz, NEW.id_status, NEW.confirmed_school, NEW.suspended_at, NEW.deleted_at)
  )
  EXECUTE FUNCTION refresh_cards_of_user();
