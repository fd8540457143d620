-- cities, city_names and zip_codes are filled from GeoNames data by src/place-data-main.ts.

-- A search key is a name without case, accents, spaces or punctuation.
CREATE TABLE city_names (
  city_id integer NOT NULL,
  population integer NOT NULL,
  -- The population's order of magnitude, lowered for an alternate name. A prefix search walks the
  -- tiers downwards and stops at a full page, so a one-letter prefix reads few rows.
  tier smallint NOT NULL,
  is_primary boolean NOT NULL,
  search_key text COLLATE "C" NOT NULL
);
CREATE INDEX ON city_names (tier, search_key);

CREATE INDEX ON cities USING spgist (point(lng, lat));

-- A large city reaches further than a small one, so distance is weighed against population.
CREATE FUNCTION find_nearest_city_id(lat double precision, lng double precision,
                                     candidate_count integer DEFAULT 50)
RETURNS integer LANGUAGE sql STABLE AS $$
  SELECT id
  FROM (SELECT id, population, point(cities.lng, cities.lat) <-> point($2, $1) AS distance
        FROM cities ORDER BY distance LIMIT candidate_count) AS nearest
  ORDER BY distance / sqrt(population + 1)
  LIMIT 1
$$;

CREATE TABLE zip_codes (
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  city_id integer NOT NULL,
  zip text COLLATE "C" PRIMARY KEY,
  -- The postal name, such as "Ann Arbor, MI".
  town text NOT NULL
);

CREATE TABLE campuses (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  name_key text NOT NULL,
  city_id integer NOT NULL REFERENCES cities,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  UNIQUE (name_key, city_id)
);

CREATE TABLE campus_names (
  search_key text COLLATE "C" NOT NULL,
  campus_id integer NOT NULL REFERENCES campuses ON DELETE CASCADE,
  PRIMARY KEY (search_key, campus_id)
);
