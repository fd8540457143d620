CREATE TABLE cities (
  -- The GeoNames id.
  id integer PRIMARY KEY,
  name text NOT NULL,
  label text NOT NULL,
  country_code text NOT NULL,
  region_code text,
  population integer NOT NULL DEFAULT 0,
  time_zone text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

CREATE TYPE room_type AS ENUM ('private', 'shared', 'entire');
CREATE TYPE listing_status AS ENUM ('draft', 'active', 'filled', 'archived');

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id uuid NOT NULL REFERENCES users,
  -- The idempotency key of the request that created the listing.
  client_id uuid,
  status listing_status NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  address_line text NOT NULL,
  unit text,
  zip text,
  city_id integer NOT NULL REFERENCES cities,
  position_source text NOT NULL CHECK (position_source IN ('device', 'zip', 'city')),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- Distances and cursors use only this rounded position, so they cannot locate a home.
  coarse_lat double precision NOT NULL,
  coarse_lng double precision NOT NULL,
  room_type room_type NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents > 0),
  deposit_cents integer NOT NULL CHECK (deposit_cents >= 0),
  available_from date NOT NULL,
  available_to date NOT NULL CHECK (available_to > available_from),
  spots_total smallint NOT NULL CHECK (spots_total BETWEEN 1 AND 10),
  -- A spot is reserved from acceptance until payment, and filled from payment on.
  spots_reserved smallint NOT NULL DEFAULT 0 CHECK (spots_reserved >= 0),
  spots_filled smallint NOT NULL DEFAULT 0 CHECK (spots_filled >= 0),
  photo_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_ids) <= 12),
  cover_placeholder text,
  furnished boolean NOT NULL DEFAULT false,
  utilities_included boolean NOT NULL DEFAULT false,
  pets_allowed boolean NOT NULL DEFAULT false,
  provider_lives_here boolean NOT NULL DEFAULT false,
  amenities text[] NOT NULL DEFAULT '{}',
  house_rules text NOT NULL DEFAULT '',
  landlord_consent text NOT NULL DEFAULT 'not_stated'
    CHECK (landlord_consent IN ('not_stated', 'owner', 'granted', 'pending', 'not_required')),
  -- NULL when the provider does not know.
  built_before_1978 boolean,
  taken_down_at timestamptz,
  published_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT spots_within_total CHECK (spots_reserved + spots_filled <= spots_total)
);
CREATE INDEX ON listings (provider_id, created_at DESC, id DESC);
CREATE UNIQUE INDEX ON listings (provider_id, client_id) WHERE client_id IS NOT NULL;

CREATE FUNCTION derive_filled_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.status := CASE WHEN NEW.spots_filled = NEW.spots_total THEN 'filled' ELSE 'active' END;
  RETURN NEW;
END $$;

CREATE TRIGGER derive_filled_status
  BEFORE INSERT OR UPDATE OF status, spots_filled, spots_total ON listings
  FOR EACH ROW WHEN (NEW.status IN ('active', 'filled')) EXECUTE FUNCTION derive_filled_status();

-- The copy spares every read of a card a join to media.
CREATE FUNCTION copy_cover_placeholder() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.cover_placeholder := (SELECT placeholder FROM media WHERE id = NEW.photo_ids[1]);
  RETURN NEW;
END $$;

CREATE TRIGGER copy_cover_placeholder BEFORE INSERT OR UPDATE OF photo_ids ON listings
  FOR EACH ROW EXECUTE FUNCTION copy_cover_placeholder();
