-- Space is cut into cubes with edges of 100 miles, the regions, so that most searches lie in one or two.
CREATE FUNCTION to_region_index(miles double precision) RETURNS integer LANGUAGE sql IMMUTABLE RETURN
  floor(miles / 100);

CREATE FUNCTION to_region(x integer, y integer, z integer) RETURNS integer LANGUAGE sql IMMUTABLE RETURN
  10000 * x + 100 * y + z;

CREATE FUNCTION to_region(earth_point cube) RETURNS integer LANGUAGE sql IMMUTABLE RETURN
  to_region(to_region_index(earth_point -> 1), to_region_index(earth_point -> 2), to_region_index(earth_point -> 3));

-- The regions that may hold a point within `miles` of `center`.
CREATE FUNCTION list_regions(center cube, miles double precision) RETURNS SETOF integer
LANGUAGE plpgsql IMMUTABLE ROWS 2 AS $$
BEGIN
  RETURN QUERY SELECT to_region(x, y, z)
  FROM generate_series(to_region_index((center -> 1) - miles), to_region_index((center -> 1) + miles)) x,
    generate_series(to_region_index((center -> 2) - miles), to_region_index((center -> 2) + miles)) y,
    generate_series(to_region_index((center -> 3) - miles), to_region_index((center -> 3) + miles)) z;
END $$;

DROP INDEX listings_by_cell, listings_by_city_and_time, listings_by_city_and_price,
  listings_by_time, listings_by_price;

-- Each index covers the filters, so a search reads no listing that it does not show. The keys after
-- `id` sort nothing: a scan tests a key several times faster than an included column.
CREATE INDEX listings_by_cell ON listings (
  cell_id, published_at DESC, id DESC, upper(free_dates), lower(free_dates)
) INCLUDE (
  city_id, price_cents, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';

CREATE INDEX listings_by_region_and_time ON listings (
  to_region(earth_point), published_at DESC, id DESC,
  (earth_point -> 1), (earth_point -> 2), (earth_point -> 3), upper(free_dates), lower(free_dates)
) INCLUDE (
  city_id, price_cents, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';

CREATE INDEX listings_by_region_and_price ON listings (
  to_region(earth_point), price_cents, published_at DESC, id DESC,
  (earth_point -> 1), (earth_point -> 2), (earth_point -> 3), upper(free_dates), lower(free_dates)
) INCLUDE (
  city_id, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';

CREATE INDEX listings_by_time ON listings (
  published_at DESC, id DESC, upper(free_dates), lower(free_dates)
) INCLUDE (
  city_id, price_cents, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';

CREATE INDEX listings_by_price ON listings (
  price_cents, published_at DESC, id DESC, upper(free_dates), lower(free_dates)
) INCLUDE (
  city_id, provider_id, room_type, spots_total, spots_filled, spots_reserved,
  furnished, utilities_included, pets_allowed, restricted_to_gender, free_dates, earth_point
) WHERE status = 'active';

-- For a last day that almost no listing reaches.
CREATE INDEX listings_by_last_date ON listings (available_to) WHERE status = 'active';

DROP INDEX position_cells_in_city, position_cells_nearby;
CREATE INDEX cells_in_city ON listing_cells (city_id);
CREATE INDEX cells_nearby ON listing_cells USING gist (earth_point) INCLUDE (id, city_radius_miles);
