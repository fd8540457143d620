import { buildSearchKeys, splitIntoWords } from './search-keys';

/** By an alternate name, a place ranks as if it were a tenth of its size. */
export const ALTERNATE_NAME_PENALTY = 1;

export interface WeightedKey {
  searchKey: string;
  weight: number;
  isPrimary: boolean;
}

export interface PlaceNames {
  population: number;
  primaryNames: string[];
  alternateNames: string[];
}

export function buildWeightedKeys({
  population,
  primaryNames,
  alternateNames,
}: PlaceNames): WeightedKey[] {
  const keys = new Map<string, WeightedKey>();
  for (const name of new Set([...primaryNames, ...alternateNames])) {
    const isPrimary = primaryNames.includes(name);
    const weight = Math.log10(population + 1) - (isPrimary ? 0 : ALTERNATE_NAME_PENALTY);
    for (const searchKey of buildSearchKeys(splitIntoWords(name))) {
      if (searchKey && !keys.has(searchKey)) keys.set(searchKey, { searchKey, weight, isPrimary });
    }
  }
  return [...keys.values()];
}
