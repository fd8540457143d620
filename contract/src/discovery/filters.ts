import { z } from 'zod';
import { calendarDateSchema, centsSchema, createTextSchema } from '../core';
import {
  amenitySchema,
  listingLimits,
  positionSchema,
  roomTypeSchema,
  typedCitySchema,
} from '../listings';
import { searchRadii } from './filter-rules';

const BOOLEANS_BY_TEXT: Record<string, boolean> = { true: true, false: false };

/** An optional filter that is read from JSON or a query string, where blank means "off". */
function defineFilter<Value>(
  schema: z.ZodType<Value>,
  parseText: (text: string) => unknown = String,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z
    .preprocess((value) => {
      if (typeof value !== 'string') return value;
      return value.trim() === '' ? undefined : parseText(value);
    }, schema.optional())
    .optional();
}

const flagFilter = defineFilter(z.boolean('Use true or false.'), (text) => {
  return BOOLEANS_BY_TEXT[text] ?? text;
});
const centsFilter = defineFilter(centsSchema, Number);
const spotsMessage = `minSpots must be a whole number from 1 to ${listingLimits.spotCount}.`;
const spotsSchema = z
  .int(spotsMessage)
  .min(1, spotsMessage)
  .max(listingLimits.spotCount, spotsMessage);

const radiusMessage = `radiusMiles must be a number from 1 to ${searchRadii.maxMiles}.`;
const radiusSchema = z
  .number(radiusMessage)
  .min(1, radiusMessage)
  .max(searchRadii.maxMiles, radiusMessage);

export const MAX_SEARCH_WORDS_LENGTH = 100;

const amenitiesSchema = z
  .array(amenitySchema, 'Send amenities as a list.')
  .overwrite((amenities) => amenitySchema.options.filter((option) => amenities.includes(option)));

const deckSortSchema = z.enum(
  ['distance', 'price', 'newest'],
  'sort must be distance, price or newest.',
);
export type DeckSort = z.infer<typeof deckSortSchema>;
export const deckSortFilter = defineFilter(deckSortSchema);

const sharedFilters = {
  from: defineFilter(calendarDateSchema),
  to: defineFilter(calendarDateSchema),
  /** Keeps people, or listings of providers, with a verified ID or a confirmed school email. */
  verifiedOnly: flagFilter,
  /** Keeps people of the caller's stated gender, or listings that are only for it. */
  sameGender: flagFilter,
};

const datesInOrderCheck = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], error: 'The last day cannot be before the first day.' },
);

// PostgreSQL raises an underflow error on the trigonometry of a vanishingly small angle.
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** The point that distances are measured from. */
export const originSchema = z
  .object({
    lat: defineFilter(positionSchema.shape.lat.overwrite(roundDegrees), Number),
    lng: defineFilter(positionSchema.shape.lng.overwrite(roundDegrees), Number),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    error: 'Send lat and lng together.',
  });
export type Origin = z.infer<typeof originSchema>;

const placeFiltersSchema = originSchema
  .safeExtend({
    city: defineFilter(typedCitySchema),
    radiusMiles: defineFilter(radiusSchema, Number),
  })
  .refine(({ radiusMiles, city, lat }) => !radiusMiles || city || lat !== undefined, {
    path: ['radiusMiles'],
    error: 'radiusMiles needs a city, or lat and lng.',
  });
export type PlaceFilters = z.infer<typeof placeFiltersSchema>;

export const listingFiltersSchema = placeFiltersSchema
  .safeExtend({
    ...sharedFilters,
    maxPrice: centsFilter,
    roomType: defineFilter(roomTypeSchema),
    minSpots: defineFilter(spotsSchema, Number),
    furnished: flagFilter,
    utilitiesIncluded: flagFilter,
    petsAllowed: flagFilter,
    /** In a query string, repeat the name or separate the values with commas. */
    amenities: defineFilter(amenitiesSchema, (text) => text.split(',').map((name) => name.trim())),
    /** Words that the title or the description must hold. */
    q: defineFilter(createTextSchema({ maxLength: MAX_SEARCH_WORDS_LENGTH })),
  })
  .check(datesInOrderCheck);
export type ListingFilters = z.infer<typeof listingFiltersSchema>;

export const peopleFiltersSchema = placeFiltersSchema
  .safeExtend({ ...sharedFilters, minBudget: centsFilter, maxBudget: centsFilter })
  .check(datesInOrderCheck)
  .refine(({ minBudget = 0, maxBudget = Infinity }) => minBudget <= maxBudget, {
    path: ['maxBudget'],
    error: 'The highest budget cannot be below the lowest.',
  });
export type PeopleFilters = z.infer<typeof peopleFiltersSchema>;
