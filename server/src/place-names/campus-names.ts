import { isWithinCity, type Position } from '@semestay/contract/listings';
import { listRegionNames } from './regions';
import { omitStopWords, splitIntoWords } from './search-keys';
import { buildWeightedKeys, type WeightedKey } from './weighted-keys';

/** Students search for campuses, so one ranks like a city with ten inhabitants for each student. */
const POPULATION_PER_STUDENT = 10;
const INSTITUTION_WORDS = new Set(['university', 'college']);
/** Public registers add these to a name: "CUNY Hunter College", "Purdue University-Main Campus". */
const REGISTER_WORDS = ['main', 'campus', 'cuny'];

export interface Campus extends Position {
  name: string;
  nicknames: string[];
  city: { id: number; name: string; countryCode: string; regionCode: string | null };
}

function listNameWords(name: string): string[] {
  return omitStopWords(splitIntoWords(name));
}

function joinInitials(name: string): string {
  return listNameWords(name)
    .map(([initial]) => initial)
    .join('');
}

/** "Wayne State University" is also "Wayne State" and "WSU". */
export function buildCampusKeys({ name, nicknames }: Campus, studentCount: number): WeightedKey[] {
  const shortName = listNameWords(name).filter((word) => !INSTITUTION_WORDS.has(word));
  return buildWeightedKeys({
    population: studentCount * POPULATION_PER_STUDENT,
    primaryNames: [name, ...nicknames],
    alternateNames: [shortName.join(' '), joinInitials(name)],
  });
}

/** A search finds the campus when each typed word starts one of these. */
export function listCampusWords({ name, nicknames, city }: Campus): string[] {
  const regionNames = listRegionNames(city.countryCode, city.regionCode).slice(0, 1);
  return [name, ...nicknames, joinInitials(name), city.name, ...regionNames].flatMap(
    splitIntoWords,
  );
}

/** Whether `longName` is `shortName` with only `optionalWords` before or after it. */
function extendsName(longName: string, shortName: string, optionalWords: string[]): boolean {
  const padWords = (name: string): string => ` ${listNameWords(name).join(' ')} `;
  const [longText, shortText] = [padWords(longName), padWords(shortName)];
  const addedWords = splitIntoWords(longText.replace(shortText, ' '));
  return longText.includes(shortText) && addedWords.every((word) => optionalWords.includes(word));
}

/** "University of Michigan-Ann Arbor" is the bundled "University of Michigan"; "…-Flint" is not. */
export function isSameCampus(bundled: Campus, imported: Campus): boolean {
  const { city } = bundled;
  if (city.id !== imported.city.id && !isWithinCity(imported, bundled)) return false;
  const placeNames = [city.name, ...listRegionNames(city.countryCode, city.regionCode)];
  const optionalWords = [...REGISTER_WORDS, ...placeNames.flatMap(splitIntoWords)];
  return (
    extendsName(bundled.name, imported.name, optionalWords) ||
    [bundled.name, ...bundled.nicknames].some((name) =>
      extendsName(imported.name, name, optionalWords),
    )
  );
}
