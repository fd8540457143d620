import { coreRefusals } from '@semestay/contract/core';
import { isWithinCity, type Position } from '@semestay/contract/listings';
import type { Queryable } from '../../database/queryable';
import type { City } from '../../queries/cities';
import type { ListingPosition } from '../../queries/listings';
import { findZipCode, type ZipCode } from '../../queries/places';
import { createFieldRefusal } from '../../refusal-error';

/** An unknown ZIP code is accepted, because it may be newer than the bundled list. */
async function findCityZipCode(
  database: Queryable,
  city: City,
  zip: string | null,
): Promise<ZipCode | undefined> {
  if (zip === null || city.countryCode !== 'US') return undefined;
  const zipCode = await findZipCode(database, zip);
  if (zipCode && zipCode.town !== city.label && !isWithinCity(zipCode, city)) {
    const message = `${zip} is in ${zipCode.town}, far from ${city.label}. Check the ZIP code.`;
    throw createFieldRefusal(coreRefusals.invalidInput, 'zip', message);
  }
  return zipCode;
}

/** The device's position if it is near the city, else the ZIP code's centre, else the city's. */
export async function resolvePosition(
  database: Queryable,
  city: City,
  zip: string | null,
  devicePosition: Position | null,
): Promise<ListingPosition> {
  const zipCode = await findCityZipCode(database, city, zip);
  if (devicePosition && isWithinCity(devicePosition, city)) {
    return { positionSource: 'device', lat: devicePosition.lat, lng: devicePosition.lng };
  }
  if (zipCode) return { positionSource: 'zip', lat: zipCode.lat, lng: zipCode.lng };
  return { positionSource: 'city', lat: city.lat, lng: city.lng };
}
