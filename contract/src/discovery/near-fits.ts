import { z } from 'zod';
import { calendarDateSchema, dateRangeSchema } from '../core';
import { listingCardSchema } from './listing-cards';

/** The part of the searched dates that would be spent at one listing. */
const stayPartSchema = z.object({
  listing: listingCardSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  totalRentCents: z.int(),
});
export type StayPart = z.infer<typeof stayPartSchema>;

const nearFitSchema = stayPartSchema.extend({ missingDates: z.array(dateRangeSchema) });
export type NearFit = z.infer<typeof nearFitSchema>;

/** Two sublets back to back. The moving day is the `startDate` of `second`. */
const splitStayOfferSchema = z.object({
  first: stayPartSchema,
  second: stayPartSchema,
  /** Between their positions. Each home may be `areaRadiusMiles` from its position. */
  distanceMiles: z.number(),
  totalRentCents: z.int(),
});
export type SplitStayOffer = z.infer<typeof splitStayOfferSchema>;

export const nearFitsSchema = z.object({
  places: z.array(nearFitSchema),
  splitStays: z.array(splitStayOfferSchema),
});
export type NearFits = z.infer<typeof nearFitsSchema>;
