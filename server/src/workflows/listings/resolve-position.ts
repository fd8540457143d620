import { coreRefusals } from '@semestay/contract/core';
import { isWithinCity, type Position } from '@semestay/contract/listings';
import type { Queryable } from '../../database/queryable';
import type { City } from '../../queries/cities';
import type { ListingPosition } from '../../queries/listings';
import { findZipCode, type ZipCode } from '../../queries/places';
import { createFieldRefusal } from '../../refusal-error';
import { findNeighborhood } from '../places/neighborhoods';

const NEIGHBORHOOD_RADIUS_MILES = 1;

interface PositionInput {
  zip?: string | null;
  neighborhood?: string | null;
  devicePosition?: Position | null;
}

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

function toListingPosition(
  positionSource: ListingPosition['positionSource'],
  { lat, lng }: Position,
  areaRadiusMiles: number | null = null,
): Omit<ListingPosition, 'neighborhood'> {
  return { positionSource, lat, lng, areaRadiusMiles };
}

/** The device's position if it is near the city, else the centre of the neighborhood, ZIP code or city. */
export async function resolvePosition(
  database: Queryable,
  city: City,
  { zip = null, neighborhood: typedName = null, devicePosition }: PositionInput,
): Promise<ListingPosition> {
  const zipCode = await findCityZipCode(database, city, zip);
  const known = typedName ? await findNeighborhood(database, city.id, typedName) : undefined;
  const neighborhood = known?.name ?? typedName;
  if (devicePosition && isWithinCity(devicePosition, city)) {
    return { neighborhood, ...toListingPosition('device', devicePosition) };
  }
  if (known)
    return { neighborhood, ...toListingPosition('neighborhood', known, NEIGHBORHOOD_RADIUS_MILES) };
  if (zipCode) return { neighborhood, ...toListingPosition('zip', zipCode, zipCode.radiusMiles) };
  return { neighborhood, ...toListingPosition('city', city) };
}
