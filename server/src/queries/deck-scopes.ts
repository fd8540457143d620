import { buildTermCondition, FITS_FILTERS } from './listing-search';

/** Where to look: one index probe, with `condition`, for each row of `cells`. */
export interface Scope {
  cells: string;
  condition: string;
}

/** Rings around the origin. The last has no end, because a city may reach beyond the radius. */
const RINGS = `
  SELECT ordinality, min_miles,
    CASE WHEN max_miles < search."radiusMiles" THEN max_miles ELSE 'Infinity' END AS max_miles
  FROM unnest('{0,1,2,4,8,16,32}'::float8[], '{1,2,4,8,16,32,Infinity}'::float8[])
    WITH ORDINALITY AS ring (min_miles, max_miles)
  WHERE min_miles < search."radiusMiles"`;

/** A city's own cell sorts after all of the city's positions. */
const CELLS = `(
  SELECT id, city_id, earth_point, city_radius_miles,
    (earth_point <-> origin) + coalesce(city_radius_miles, 0) AS distance
  FROM listing_cells
) cell`;

/** Beyond the radius, the area holds the searched city, and the own cell of each city that reaches in. */
const CELLS_UP_TO_RING = `
  SELECT id, distance FROM ${CELLS}
  WHERE distance <= search."radiusMiles"
    AND earth_point <@ cube_enlarge(origin, least(ring.max_miles, search."radiusMiles"), 3)
  UNION ALL
  SELECT id, distance FROM ${CELLS}
  WHERE distance > search."radiusMiles" AND ring.max_miles = 'Infinity' AND (
    city_id = search."cityId"
    OR city_radius_miles IS NOT NULL
      AND cube_enlarge(earth_point, city_radius_miles, 3) && cube_enlarge(origin, search."radiusMiles", 3)
  )`;

/** PostgreSQL sorts one ring at a time, so a page reads only the nearest cells. */
export const BY_CELL: Scope = {
  cells: `
    SELECT id, ring.ordinality AS ring, distance FROM (${RINGS}) ring, LATERAL (${CELLS_UP_TO_RING}) cell
    WHERE distance >= ring.min_miles AND distance < ring.max_miles
    ORDER BY ring.ordinality, distance`,
  condition: 'listing.cell_id = cell.id',
};

/** An index can test the box around the area, but not the circle. */
const IS_IN_BOUNDING_BOX = [1, 2, 3]
  .map(
    (axis) => `listing.earth_point -> ${axis}
      BETWEEN (origin -> ${axis}) - cell.reach_miles AND (origin -> ${axis}) + cell.reach_miles`,
  )
  .join(' AND ');

/** The area lies within two circles: that of the radius, and that of the searched city. */
export const BY_REGION: Scope = {
  cells: `
    SELECT region, max((center <-> origin) + radius_miles) AS reach_miles
    FROM (
      SELECT origin, search."radiusMiles"
      UNION ALL
      SELECT earth_point, city_radius_miles FROM listing_cells
      WHERE city_id = search."cityId" AND city_radius_miles IS NOT NULL
    ) circle (center, radius_miles), list_regions(center, radius_miles) region
    GROUP BY region`,
  condition: `to_region(listing.earth_point) = cell.region AND ${IS_IN_BOUNDING_BOX}`,
};

export const EVERYWHERE: Scope = { cells: 'SELECT', condition: 'true' };

/** Each listing that meets `rareCondition`, wherever it is. The condition needs an index of its own. */
export function buildRareScope(rareCondition: string): Scope {
  return {
    cells: `
      SELECT id, 1 AS ring, (SELECT distance FROM ${CELLS} WHERE cell.id = cell_id)
      FROM listings listing WHERE status = 'active' AND ${rareCondition} AND ${FITS_FILTERS}
        AND ${buildTermCondition('listing')}`,
    condition: 'listing.id = cell.id',
  };
}
