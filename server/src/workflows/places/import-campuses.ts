import { isWithinCity } from '@semestay/contract/listings';
import type { Queryable } from '../../database/queryable';
import { buildCampusKeys, toSearchKey } from '../../place-names/search-keys';
import { countCampuses, upsertCampus } from '../../queries/campuses';
import { selectNearestCity, type City } from '../../queries/cities';
import { formatCampusName } from './format-campus-name';
import { matchCities } from './match-cities';
import { CampusFileError, type CampusRecord } from './parse-campus-csv';

/** The named city, or the nearest one when that town is not in the bundled list. */
async function findCampusCity(database: Queryable, record: CampusRecord): Promise<City> {
  const position = { lat: record.latitude, lng: record.longitude };
  const namedCities = await matchCities(database, `${record.city}, ${record.state}`, 'exact');
  const namedCity = namedCities.find((city) => isWithinCity(position, city));
  if (namedCity) return namedCity;

  const nearestCity = await selectNearestCity(database, position);
  const isInAnotherCountry =
    namedCities.length > 0 &&
    namedCities.every((city) => city.countryCode !== nearestCity.countryCode);
  if (isInAnotherCountry) {
    throw new CampusFileError([
      `Line ${record.lineNumber}: the position ${position.lat}, ${position.lng} is near ${nearestCity.label}, not ${record.city}. Check the signs and order of latitude and longitude.`,
    ]);
  }
  return nearestCity;
}

/** Records with the same name and city are one campus, whose position the last of them sets. */
export async function importCampuses(
  transaction: Queryable,
  records: CampusRecord[],
): Promise<{ addedCount: number; totalCount: number }> {
  const previousCount = await countCampuses(transaction);
  for (const record of records) {
    const city = await findCampusCity(transaction, record);
    await upsertCampus(transaction, {
      name: formatCampusName(record.name),
      nameKey: toSearchKey(record.name),
      searchKeys: buildCampusKeys(record.name),
      cityId: city.id,
      lat: record.latitude,
      lng: record.longitude,
    });
  }
  const totalCount = await countCampuses(transaction);
  return { addedCount: totalCount - previousCount, totalCount };
}
