import type { Position } from '@semestay/contract/listings';
import { z } from 'zod';
import { findNearest } from './find-nearest';
import { nicknamesSchema, readDataFile } from './read-data-file';
import type { Town } from './read-geonames';

const neighborhoodRowSchema = z.object({
  name: z.string(),
  nicknames: nicknamesSchema,
  city: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

interface BundledNeighborhood extends Position {
  name: string;
  nicknames: string[];
  town: Town;
}

/** The rows of neighborhoods.csv whose city is in `towns`, each with the nearest town of that name. */
export function readBundledNeighborhoods(towns: Town[]): BundledNeighborhood[] {
  return readDataFile('neighborhoods.csv', neighborhoodRowSchema).flatMap(({ city, ...row }) => {
    const namesakes = towns.filter(({ name }) => name === city);
    const town = findNearest(row, namesakes);
    return town ? [{ ...row, town }] : [];
  });
}
