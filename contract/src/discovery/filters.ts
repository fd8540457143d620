import { z } from 'zod';
import { calendarDateSchema, centsSchema } from '../core';
import { listingLimits, positionSchema, roomTypeSchema, typedCitySchema } from '../listings';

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

const sharedFilters = {
  city: defineFilter(typedCitySchema),
  from: defineFilter(calendarDateSchema),
  to: defineFilter(calendarDateSchema),
  /** Keeps people, or listings of providers, with a verified ID or a confirmed school email. */
  verifiedOnly: flagFilter,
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

export const listingFiltersSchema = originSchema
  .safeExtend({
    ...sharedFilters,
    maxPrice: centsFilter,
    roomType: defineFilter(roomTypeSchema),
    minSpots: defineFilter(spotsSchema, Number),
    furnished: flagFilter,
    utilitiesIncluded: flagFilter,
    petsAllowed: flagFilter,
  })
  .check(datesInOrderCheck);
export type ListingFilters = z.infer<typeof listingFiltersSchema>;

export const peopleFiltersSchema = z
  .object({ ...sharedFilters, minBudget: centsFilter, maxBudget: centsFilter })
  .check(datesInOrderCheck)
  .refine(({ minBudget = 0, maxBudget = Infinity }) => minBudget <= maxBudget, {
    path: ['maxBudget'],
    error: 'The highest budget cannot be below the lowest.',
  });
export type PeopleFilters = z.infer<typeof peopleFiltersSchema>;
