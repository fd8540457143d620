ALTER TABLE listings
  ADD COLUMN room_name text,
  ADD COLUMN bedrooms smallint CHECK (bedrooms >= 0),
  ADD COLUMN bathrooms real CHECK (bathrooms > 0),
  ADD COLUMN housemate_count smallint CHECK (housemate_count >= 0),
  ADD COLUMN utilities_cents integer CHECK (utilities_cents >= 0),
  -- How far the home may be from its position, when that is a neighborhood's or ZIP code's centre.
  ADD COLUMN area_radius_miles real,
  DROP CONSTRAINT listings_position_source_check,
  ADD CHECK (position_source IN ('device', 'neighborhood', 'zip', 'city'));

-- The data has no boundaries, so the radius is estimated from how far the four nearest centres of
-- the same postal district are.
CREATE FUNCTION estimate_zip_radius_miles(zip_code text) RETURNS real LANGUAGE sql STABLE RETURN (
  SELECT round(greatest(1, least(15, 0.75 * max(miles)))::numeric, 1)
  FROM (
    SELECT DISTINCT to_earth_point(own.lat, own.lng) <-> to_earth_point(other.lat, other.lng) AS miles
    FROM zip_codes own, zip_codes other
    WHERE own.zip = zip_code AND other.zip BETWEEN left(zip_code, 3) AND left(zip_code, 3) || '99'
      AND (other.lat, other.lng) <> (own.lat, own.lng)
    ORDER BY miles LIMIT 4
  ) AS nearest
);

UPDATE listings SET area_radius_miles = estimate_zip_radius_miles(zip) WHERE position_source = 'zip';

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- "412 North Hill Street" and "412 n. hill st" are both "412nhill".
CREATE FUNCTION to_address_key(address_line text) RETURNS text LANGUAGE sql STABLE RETURN
  left(regexp_replace(
    lower(unaccent(address_line)),
    '\m(?:st|street|ave|avenue|rd|road|dr|drive|blvd|boulevard|ln|lane|ct|court|pl|place)\M'
      '|(?<=\m[nesw])(?:orth|ast|outh|est)\M|[[:space:][:punct:]]',
    '', 'g'
  ), 255);

-- Among several rooms at one address, a room without a name goes by its title.
CREATE OR REPLACE FUNCTION get_home_terms(listing listings) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'roomType', listing.room_type, 'utilitiesIncluded', listing.utilities_included,
    'houseRules', listing.house_rules, 'landlordConsent', listing.landlord_consent,
    'builtBefore1978', listing.built_before_1978,
    'roomName', coalesce(listing.room_name, (
      SELECT listing.title FROM listings other
      WHERE other.provider_id = listing.provider_id AND other.id <> listing.id
        AND other.city_id = listing.city_id
        AND to_address_key(other.address_line) = to_address_key(listing.address_line)
      LIMIT 1
    )))
$$;

ALTER TABLE photo_reuse_flags
  DROP CONSTRAINT photo_reuse_flags_listing_id_fkey,
  DROP CONSTRAINT photo_reuse_flags_original_listing_id_fkey,
  ADD FOREIGN KEY (listing_id) REFERENCES listings ON DELETE CASCADE,
  ADD FOREIGN KEY (original_listing_id) REFERENCES listings ON DELETE CASCADE;

-- A row for each person, so that each is counted once. Providers get only the count.
CREATE TABLE listing_viewers (
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (listing_id, user_id)
);
CREATE INDEX ON listing_viewers (user_id);

CREATE TABLE listing_link_visits (
  listing_id uuid PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
  visit_count bigint NOT NULL
);
