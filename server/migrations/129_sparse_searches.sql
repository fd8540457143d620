-- Loops, because PostgreSQL planned the query over generate_series again on every call.
CREATE OR REPLACE FUNCTION list_regions(center cube, miles double precision) RETURNS SETOF integer
LANGUAGE plpgsql IMMUTABLE ROWS 2 AS $$
BEGIN
  FOR x IN to_region_index((center -> 1) - miles)..to_region_index((center -> 1) + miles) LOOP
    FOR y IN to_region_index((center -> 2) - miles)..to_region_index((center -> 2) + miles) LOOP
      FOR z IN to_region_index((center -> 3) - miles)..to_region_index((center -> 3) + miles) LOOP
        RETURN NEXT to_region(x, y, z);
      END LOOP;
    END LOOP;
  END LOOP;
END $$;

-- First, because it takes the strongest lock. Upgrading to that deadlocks with a running server's writes.
DROP INDEX listings_by_last_date;

-- These two serve searches that almost no listing matches. Their keys repeat, and a B-tree stores
-- each key once, so even a scan of the whole index is short.
CREATE INDEX listings_by_room ON listings (
  room_type, greatest(spots_total - spots_filled - spots_reserved, 0), (restricted_to_gender IS NOT NULL),
  pets_allowed, utilities_included, furnished, price_cents
) WHERE status = 'active';

CREATE INDEX listings_by_dates ON listings (available_to, available_from) WHERE status = 'active';

-- For the sample from which such a search is recognized.
CREATE INDEX active_listings ON listings (id) WHERE status = 'active';
