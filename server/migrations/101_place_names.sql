-- src/place-data-main.ts fills the place tables whenever this version differs from the bundled data's.
-- A migration that needs them filled again deletes the row.
CREATE TABLE place_data_version (version text NOT NULL);

CREATE TABLE neighborhoods (
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  id integer PRIMARY KEY,
  -- Harlem is in Manhattan and in New York City. The first city is the one in its label.
  city_ids integer[] NOT NULL,
  name text NOT NULL
);
CREATE INDEX ON neighborhoods USING gin (city_ids);

ALTER TABLE campuses
  ADD COLUMN is_bundled boolean NOT NULL DEFAULT false,
  ADD COLUMN nicknames text[] NOT NULL DEFAULT '{}',
  -- The weight of the campus's own name in place_names.
  ADD COLUMN weight real NOT NULL DEFAULT 0,
  ADD COLUMN search_words tsvector NOT NULL DEFAULT '';
CREATE INDEX ON campuses USING gin (search_words);

DROP TABLE city_names, campus_names;

CREATE TYPE place_kind AS ENUM ('city', 'neighborhood', 'campus');

CREATE TABLE place_names (
  kind place_kind NOT NULL,
  place_id integer NOT NULL,
  -- The base-10 logarithm of the place's population, lowered for an alternate name.
  weight real NOT NULL,
  is_primary boolean NOT NULL,
  -- The name without case, accents, spaces or punctuation.
  search_key text COLLATE "C" NOT NULL
);
CREATE INDEX ON place_names (search_key);
-- A prefix of one or two letters reads only the large places.
CREATE INDEX ON place_names (search_key) WHERE weight >= 5;

CREATE VIEW places AS
SELECT 'city'::place_kind AS kind, id, name, id AS city_id, lat, lng FROM cities
UNION ALL
SELECT 'neighborhood'::place_kind, id, name, city_ids[1], lat, lng FROM neighborhoods
UNION ALL
SELECT 'campus'::place_kind, id, name, city_id, lat, lng FROM campuses;
