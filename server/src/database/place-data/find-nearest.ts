import { measureDistanceKm, type Position } from '@semestay/contract/listings';

export function findNearest<Candidate extends Position>(
  position: Position,
  candidates: Candidate[],
): Candidate | undefined {
  const distances = candidates.map((candidate) => measureDistanceKm(candidate, position));
  return candidates[distances.indexOf(Math.min(...distances))];
}
