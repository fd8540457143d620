import type { Position } from './places';

const EARTH_RADIUS_MILES = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** The great-circle distance, to one decimal. */
export function measureMiles(from: Position, to: Position): number {
  const latitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(to.lat - from.lat) + latitudeScale * computeHaversine(to.lng - from.lng);
  const miles = 2 * EARTH_RADIUS_MILES * Math.asin(Math.min(1, Math.sqrt(haversine)));
  return Math.round(miles * 10) / 10;
}
