import { measureDistanceKm, type Place, type Position } from '@semestay/contract/listings';
import type { PlaceMatch } from '../../queries/place-names';
import { toPlace } from './match-places';

// A score is on the scale of a weight: one point counts as much as ten times the population.
const MATCH_POINTS = { exact: 2, prefix: 0, typo: -1.5, words: -2 };
/** Most listings are in the US. */
const US_POINTS = 0.5;
const MAX_PROXIMITY_POINTS = 2;
const PROXIMITY_HALF_DISTANCE_KM = 300;

type MatchType = keyof typeof MATCH_POINTS;

function scorePlace(place: PlaceMatch, matchType: MatchType, origin: Position | undefined): number {
  const distanceKm = origin ? measureDistanceKm(place, origin) : Infinity;
  const proximityPoints = MAX_PROXIMITY_POINTS / (1 + distanceKm / PROXIMITY_HALF_DISTANCE_KM);
  const countryPoints = place.countryCode === 'US' ? US_POINTS : 0;
  return place.weight + MATCH_POINTS[matchType] + countryPoints + proximityPoints;
}

/** Each matched place once, best first. */
export function rankPlaces(
  matchesByType: Record<MatchType, PlaceMatch[]>,
  origin: Position | undefined,
): Place[] {
  const places = (Object.keys(MATCH_POINTS) as MatchType[])
    .flatMap((matchType) =>
      matchesByType[matchType].map((match) => ({
        match,
        score: scorePlace(match, matchType, origin),
      })),
    )
    .sort((first, second) => second.score - first.score)
    .map(({ match }) => toPlace(match));
  return [...new Map(places.map((place) => [place.label + place.city, place])).values()];
}
