import {
  calendarDateSchema,
  formatAmountInput,
  normalizePastedText,
  typedAmountSchema,
} from '@semestay/contract/core';
import {
  findAvailabilityProblem,
  listingDefaults,
  listingFieldsSchema,
  type Amenity,
  type Listing,
} from '@semestay/contract/listings';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const ROOM_AMENITIES: Amenity[] = ['desk', 'private_bathroom'];

const datesSchema = z
  .object(
    { startDate: calendarDateSchema, endDate: calendarDateSchema },
    'Choose when the place is available.',
  )
  .superRefine(({ startDate, endDate }, context) => {
    const dates = { availableFrom: startDate, availableTo: endDate };
    const message = findAvailabilityProblem(dates, startDate);
    if (message) context.addIssue({ code: 'custom', message });
  });

/** An empty field is null. A decimal comma is accepted, since some keypads offer no point. */
const typedNumberSchema = z
  .string()
  .overwrite(normalizePastedText)
  .transform((typed) => (typed ? Number(typed.replace(/[,٫]/, '.')) : null));

const { priceCents, roomType, bedrooms, bathrooms, housemateCount } = listingFieldsSchema.shape;

export const listingFormSchema = listingFieldsSchema
  .omit({
    priceCents: true,
    depositCents: true,
    availableFrom: true,
    availableTo: true,
    photos: true,
    status: true,
  })
  .extend({
    // These two are null until the provider chooses.
    roomType: roomType.nullable().pipe(roomType),
    dates: datesSchema.nullable().pipe(datesSchema),
    bedrooms: typedNumberSchema.pipe(bedrooms),
    bathrooms: typedNumberSchema.pipe(bathrooms),
    housemateCount: typedNumberSchema.pipe(housemateCount),
    utilitiesCents: z
      .string()
      .transform((typed) => typed.trim() || null)
      .pipe(typedAmountSchema.nullable()),
    price: typedAmountSchema.pipe(priceCents),
    deposit: z
      .string()
      .transform((typed) => typed.trim() || '0')
      .pipe(typedAmountSchema),
  })
  .transform(({ price, deposit, dates, ...fields }) => ({
    ...fields,
    priceCents: price,
    depositCents: deposit,
    availableFrom: dates.startDate,
    availableTo: dates.endDate,
  }));

export type ListingFormValues = z.input<typeof listingFormSchema>;
export type ListingFormOutput = z.output<typeof listingFormSchema>;
export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingFormOutput>;

export const listingFieldAliases = {
  priceCents: 'price',
  depositCents: 'deposit',
  availableFrom: 'dates',
  availableTo: 'dates',
} as const;

export const emptyListingForm: ListingFormValues = {
  ...listingDefaults,
  city: '',
  addressLine: '',
  roomType: null,
  bedrooms: '',
  bathrooms: '',
  housemateCount: '',
  utilitiesCents: '',
  price: '',
  deposit: '',
  dates: null,
  title: '',
};

export function toFormValues(listing: Listing): ListingFormValues {
  const { lat, lng } = listing;
  const hasDevicePosition = listing.positionSource === 'device' && lat !== null && lng !== null;
  return {
    city: listing.city,
    addressLine: listing.addressLine ?? '',
    unit: listing.unit ?? '',
    zip: listing.zip ?? '',
    devicePosition: hasDevicePosition ? { lat, lng } : null,
    neighborhood: listing.neighborhood ?? '',
    roomType: listing.roomType,
    roomName: listing.roomName ?? '',
    bedrooms: String(listing.bedrooms ?? ''),
    bathrooms: String(listing.bathrooms ?? ''),
    housemateCount: String(listing.housemateCount ?? ''),
    utilitiesCents:
      listing.utilitiesCents === null ? '' : formatAmountInput(listing.utilitiesCents),
    price: formatAmountInput(listing.priceCents),
    deposit: formatAmountInput(listing.depositCents),
    dates: { startDate: listing.availableFrom, endDate: listing.availableTo },
    spotsTotal: listing.spotsTotal,
    letRemainingDates: listing.letRemainingDates,
    title: listing.title,
    description: listing.description,
    furnished: listing.furnished,
    utilitiesIncluded: listing.utilitiesIncluded,
    petsAllowed: listing.petsAllowed,
    restrictedToGender: listing.restrictedToGender,
    providerLivesHere: listing.providerLivesHere,
    amenities: listing.amenities,
    houseRules: listing.houseRules,
    landlordConsent: listing.landlordConsent,
    builtBefore1978: listing.builtBefore1978,
  };
}

/** The form for another room in the home of `listing`. What differs between rooms starts empty. */
export function toAnotherRoomValues(listing: Listing): ListingFormValues {
  const { title, roomName, price, deposit, dates, spotsTotal } = emptyListingForm;
  const amenities = listing.amenities.filter((amenity) => !ROOM_AMENITIES.includes(amenity));
  return {
    ...toFormValues(listing),
    title,
    roomName,
    price,
    deposit,
    dates,
    spotsTotal,
    amenities,
  };
}
