import { isWithinCity } from '@semestay/contract/listings';
import type { Queryable } from '../../database/queryable';
import { isSameCampus, type Campus } from '../../place-names/campus-names';
import { countCampuses, listCampuses, upsertCampuses } from '../../queries/campuses';
import { getCityAround } from '../../queries/cities';
import { formatCampusName } from './format-campus-name';
import { matchPlaces } from './match-places';
import { CampusFileError, type CampusRecord } from './parse-campus-csv';

/** The named city, or the nearest one when that town is not in the bundled list. */
async function resolveCampusCity(
  database: Queryable,
  record: CampusRecord,
): Promise<Campus['city']> {
  const position = { lat: record.latitude, lng: record.longitude };
  const places = await matchPlaces(database, `${record.city}, ${record.state}`);
  const namedCities = places.filter((place) => place.kind !== 'campus');
  const namedCity = namedCities.find((city) => isWithinCity(position, city));
  if (namedCity) return { ...namedCity, id: namedCity.cityId, name: namedCity.cityName };

  const nearestCity = await getCityAround(database, position);
  const isInAnotherCountry =
    namedCities.length > 0 &&
    namedCities.every((city) => city.countryCode !== nearestCity.countryCode);
  if (isInAnotherCountry) {
    throw new CampusFileError([
      `Line ${record.lineNumber}: ` +
        `the position ${position.lat}, ${position.lng} is near ${nearestCity.label}, not ` +
        `${record.city}. Check the signs and order of latitude and longitude.`,
    ]);
  }
  return nearestCity;
}

/** A record of a bundled campus changes nothing. One of an imported campus sets its position. */
export async function importCampuses(
  transaction: Queryable,
  records: CampusRecord[],
): Promise<{ addedCount: number; totalCount: number }> {
  const previousCount = await countCampuses(transaction);
  const bundled = await listCampuses(transaction, { isBundled: true });
  const campuses: Campus[] = [];
  for (const record of records) {
    const campus = {
      name: formatCampusName(record.name),
      nicknames: [],
      city: await resolveCampusCity(transaction, record),
      lat: record.latitude,
      lng: record.longitude,
    };
    if (!bundled.some((candidate) => isSameCampus(candidate, campus))) campuses.push(campus);
  }
  await upsertCampuses(transaction, campuses, { isBundled: false });
  const totalCount = await countCampuses(transaction);
  return { addedCount: totalCount - previousCount, totalCount };
}
