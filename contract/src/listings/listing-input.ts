import { z } from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  photoUrlSchema,
} from '../core';
import {
  amenitySchema,
  landlordConsentSchema,
  restrictedGenderSchema,
  roomTypeSchema,
} from './options';
import { positionSchema, typedCitySchema } from './places';

export const listingLimits = {
  titleLength: 80,
  descriptionLength: 2000,
  houseRulesLength: 1000,
  photoCount: 12,
  spotCount: 10,
  /** The most bedrooms, bathrooms or housemates. */
  homeSize: 50,
} as const;

const spotsMessage = `Offer from 1 to ${listingLimits.spotCount} spots.`;
const zipMessage = 'Enter a five-digit ZIP code.';
const flagSchema = z.boolean('Answer yes or no.');

/** ZIP+4 is cut to five digits, because the last four identify a building. */
const zipSchema = z
  .string(zipMessage)
  .trim()
  .regex(/^(\d{5}([- ]?\d{4})?)?$/, zipMessage)
  .transform((zip) => zip.slice(0, 5) || null);

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema({ maxLength })
    .transform((text) => text || null)
    .nullable();
}

const countMessage = `Enter a whole number from 0 to ${listingLimits.homeSize}.`;
const countSchema = z
  .int(countMessage)
  .min(0, countMessage)
  .max(listingLimits.homeSize, countMessage);

const bathroomsMessage = `Enter a number such as 1 or 1.5, up to ${listingLimits.homeSize}.`;
const bathroomsSchema = z
  .number(bathroomsMessage)
  .positive(bathroomsMessage)
  .max(listingLimits.homeSize, bathroomsMessage)
  .multipleOf(0.5, bathroomsMessage);

/** Everything that a provider enters. */
export const listingFieldsSchema = z.object({
  title: createTextSchema({
    maxLength: listingLimits.titleLength,
    requiredMessage: 'Give your place a title.',
  }),
  description: createTextSchema({ maxLength: listingLimits.descriptionLength }),
  addressLine: createTextSchema({ maxLength: 200, requiredMessage: 'Enter the street address.' }),
  unit: createOptionalTextSchema(30),
  city: typedCitySchema,
  zip: zipSchema.nullable(),
  /** A known neighborhood of the city also positions the listing. */
  neighborhood: createOptionalTextSchema(80),
  /** Sent when the provider says that they are at the place. Null removes a stored position. */
  devicePosition: positionSchema.nullable(),
  roomType: roomTypeSchema,
  /** Tells the rooms of one home apart, also in the agreement. */
  roomName: createOptionalTextSchema(40),
  /** Of the whole home. A studio has none. */
  bedrooms: countSchema.nullable(),
  bathrooms: bathroomsSchema.nullable(),
  housemateCount: countSchema.nullable(),
  /** The provider's estimate for a month, per spot. It is never charged. */
  utilitiesCents: centsSchema.nullable(),
  priceCents: centsSchema.min(1, 'Enter a price above zero.'),
  depositCents: centsSchema,
  availableFrom: calendarDateSchema,
  availableTo: calendarDateSchema,
  spotsTotal: z.int(spotsMessage).min(1, spotsMessage).max(listingLimits.spotCount, spotsMessage),
  /** A booking holds a spot for its own days only, so the other days stay on offer. */
  letRemainingDates: flagSchema,
  photos: z
    .array(photoUrlSchema, 'Send photos as a list of URLs.')
    .max(listingLimits.photoCount, `Add at most ${listingLimits.photoCount} photos.`),
  furnished: flagSchema,
  utilitiesIncluded: flagSchema,
  petsAllowed: flagSchema,
  /** Must be null for an entire place. */
  restrictedToGender: restrictedGenderSchema.nullable(),
  providerLivesHere: flagSchema,
  amenities: z
    .array(amenitySchema, 'Send amenities as a list.')
    .transform((amenities) => [...new Set(amenities)]),
  houseRules: createTextSchema({ maxLength: listingLimits.houseRulesLength }),
  landlordConsent: landlordConsentSchema,
  /** Null when the provider does not know. */
  builtBefore1978: flagSchema.nullable(),
  /** `filled` is not an input: it follows the spot counts. */
  status: z.enum(['draft', 'active', 'archived'], 'Set the status to draft, active or archived.'),
});

export const updateListingSchema = listingFieldsSchema.partial();
export type ListingChanges = z.infer<typeof updateListingSchema>;

export const createListingSchema = updateListingSchema.extend({
  ...listingFieldsSchema.pick({
    title: true,
    addressLine: true,
    city: true,
    roomType: true,
    priceCents: true,
    availableFrom: true,
    availableTo: true,
  }).shape,
  /** Requests that repeat a `clientId` write to the same listing. */
  clientId: idSchema.optional(),
});
export type NewListing = z.infer<typeof createListingSchema>;

export const listingDefaults = {
  description: '',
  unit: null,
  zip: null,
  neighborhood: null,
  roomName: null,
  bedrooms: null,
  bathrooms: null,
  housemateCount: null,
  utilitiesCents: null,
  devicePosition: null,
  spotsTotal: 1,
  letRemainingDates: false,
  furnished: false,
  utilitiesIncluded: false,
  petsAllowed: false,
  restrictedToGender: null,
  providerLivesHere: false,
  amenities: [],
  houseRules: '',
  landlordConsent: 'not_stated',
  builtBefore1978: null,
} satisfies ListingChanges;
