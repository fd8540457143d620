import { isWithinCity } from '@semestay/contract/listings';
import { z } from 'zod';
import { isSameCampus } from '../../place-names/campus-names';
import {
  deleteCampuses,
  listCampuses,
  upsertCampuses,
  type CampusValues,
} from '../../queries/campuses';
import { getCityAround } from '../../queries/cities';
import type { Queryable } from '../queryable';
import type { NamedCity } from './build-cities';
import { findNearest } from './find-nearest';
import { nicknamesSchema, readDataFile } from './read-data-file';

const campusRowSchema = z.object({
  name: z.string(),
  nicknames: nicknamesSchema,
  city: z.string(),
  students: z.coerce.number(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
});

async function readBundledCampuses(
  database: Queryable,
  cities: NamedCity[],
): Promise<CampusValues[]> {
  const rows = ['us-campuses.csv', 'world-campuses.csv'].flatMap((fileName) =>
    readDataFile(fileName, campusRowSchema),
  );
  const cityNames = new Set(rows.map((row) => row.city));
  const namedCities = cities.filter((city) =>
    city.primaryNames.some((name) => cityNames.has(name)),
  );

  const campuses: CampusValues[] = [];
  for (const { students, ...row } of rows) {
    const namesakes = namedCities
      .filter(
        ({ city, primaryNames }) => primaryNames.includes(row.city) && isWithinCity(row, city),
      )
      .map(({ city }) => city);
    const city = findNearest(row, namesakes) ?? (await getCityAround(database, row));
    campuses.push({ ...row, city, studentCount: students });
  }
  return campuses;
}

/** Replaces the bundled campuses. An imported campus stays, unless it is now a bundled one. */
export async function loadCampuses(transaction: Queryable, cities: NamedCity[]): Promise<void> {
  const bundled = await readBundledCampuses(transaction, cities);
  const imported = await listCampuses(transaction, { isBundled: false });
  const distinctImported = imported.filter(
    (campus) => !bundled.some((candidate) => isSameCampus(candidate, campus)),
  );
  await deleteCampuses(transaction);
  await upsertCampuses(transaction, bundled, { isBundled: true });
  await upsertCampuses(transaction, distinctImported, { isBundled: false });
}
