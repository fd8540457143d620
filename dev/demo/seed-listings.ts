import { addCalendarDays, addCalendarMonths } from '@semestay/contract/core';
import {
  amenitySchema,
  type Amenity,
  type LandlordConsent,
  type NewListing,
} from '@semestay/contract/listings';
import type { Context } from '../../server/src/context';
import { requireFound } from '../../server/src/refusal-error';
import { createListing } from '../../server/src/workflows/listings/create-listing';
import { storePhoto } from '../../server/src/workflows/media/store-photo';
import { getRelativeDate, IdIndex } from './demo-state';
import { renderRoom, type RoomScene } from './illustrations/rooms';
import { pickCyclically } from './pick-cyclically';
import { readListingRows, readPersonRows, type ListingRow, type PersonRow } from './read-demo-csv';
import { shiftContext } from './timeline';

const sceneSets: RoomScene[][] = [
  ['bedroom', 'livingRoom', 'kitchen'],
  ['livingRoom', 'bedroom'],
  ['bedroom', 'study'],
  ['study', 'bedroom', 'kitchen'],
  ['bedroom', 'kitchen'],
];

const houseRules = [
  'Quiet after 10 pm on weeknights. No smoking indoors.',
  'Shoes off at the door. Ask before a guest stays over.',
  'Do your dishes the same day. Trash goes out on Tuesday night.',
];

/** No description contradicts these. */
const commonAmenities: Amenity[][] = [
  ['wifi', 'laundry', 'heating', 'dishwasher'],
  ['wifi', 'laundry', 'bike_storage'],
  ['wifi', 'laundry', 'heating', 'desk'],
];

function countBedrooms({ roomType, title, housemates }: ListingRow): number {
  if (roomType === 'entire') return /studio/i.test(title) ? 0 : 1;
  return Math.ceil((housemates + 1) / (roomType === 'shared' ? 2 : 1));
}

function getLandlordConsent({ features }: ListingRow): LandlordConsent {
  if (features.includes('owner')) return 'owner';
  return features.includes('consent_pending') ? 'pending' : 'granted';
}

/** Spreads listings on a spiral around the campus, up to about two miles out. */
function buildPosition(town: PersonRow['town'], index: number): { lat: number; lng: number } {
  const radiusDegrees = 0.006 + (index % 16) * 0.0013;
  return {
    lat: town.lat + radiusDegrees * Math.sin(index * 2.4),
    lng: town.lng + radiusDegrees * Math.cos(index * 2.4),
  };
}

function buildListing(
  context: Context,
  row: ListingRow,
  town: PersonRow['town'],
  index: number,
): NewListing {
  const availableFrom = getRelativeDate(context, row.startsInDays);
  const bedrooms = countBedrooms(row);
  return {
    status: 'active',
    title: row.title,
    description: row.description,
    addressLine: row.addressLine,
    city: town.city,
    neighborhood: row.neighborhood || null,
    zip: row.zip || null,
    devicePosition: row.zip ? null : buildPosition(town, index),
    roomType: row.roomType,
    roomName: row.roomName || null,
    bedrooms,
    bathrooms: Math.max(1, bedrooms / 2),
    housemateCount: row.housemates,
    utilitiesCents: row.features.includes('utilities') ? null : 45_00 + (index % 5) * 10_00,
    priceCents: row.price,
    depositCents: row.deposit,
    spotsTotal: row.spots,
    letRemainingDates: row.features.includes('remaining'),
    availableFrom,
    availableTo: addCalendarDays(addCalendarMonths(availableFrom, row.months), -1),
    furnished: row.features.includes('furnished'),
    utilitiesIncluded: row.features.includes('utilities'),
    petsAllowed: row.features.includes('pets'),
    providerLivesHere: row.features.includes('host'),
    amenities: amenitySchema.options.filter(
      (amenity) =>
        pickCyclically(commonAmenities, index).includes(amenity) || row.features.includes(amenity),
    ),
    houseRules: pickCyclically(houseRules, index),
    landlordConsent: getLandlordConsent(row),
    builtBefore1978: index % 2 === 0,
  };
}

export async function seedListings(context: Context, users: IdIndex): Promise<IdIndex> {
  const people = readPersonRows();
  const entries = readListingRows().map(async (row, index): Promise<[string, string]> => {
    const providerId = users.getId(row.provider);
    const { town } = requireFound(people.find(({ name }) => name.startsWith(row.provider)));
    const photos: string[] = [];
    for (const scene of pickCyclically(sceneSets, index)) {
      photos.push((await storePhoto(context, providerId, await renderRoom(scene, index))).url);
    }
    const publishContext = shiftContext(context, Math.min(row.startsInDays, 0) - 10 - index / 4);
    const listing = await createListing(publishContext, providerId, {
      ...buildListing(context, row, town, index),
      photos,
    });
    return [row.title, listing.id];
  });
  return new IdIndex(await Promise.all(entries));
}
