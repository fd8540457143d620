import { z } from 'zod';
import { instantSchema, pageQuerySchema, userBadgesSchema } from '../core';
import { listingSchema, originQuerySchema } from '../listings';
import { deckSortFilter, listingFiltersSchema } from './filters';

export const listingCardSchema = listingSchema
  .pick({
    id: true,
    providerId: true,
    status: true,
    title: true,
    city: true,
    zip: true,
    neighborhood: true,
    positionSource: true,
    distanceMiles: true,
    areaRadiusMiles: true,
    countryCode: true,
    roomType: true,
    priceCents: true,
    depositCents: true,
    availableFrom: true,
    availableTo: true,
    openDates: true,
    spotsTotal: true,
    spotsFilled: true,
    spotsOpen: true,
    furnished: true,
    utilitiesIncluded: true,
    petsAllowed: true,
    restrictedToGender: true,
    coverPlaceholder: true,
  })
  .extend({
    providerBadges: userBadgesSchema,
    /** At card size, the cover first. */
    photos: z.array(z.string()),
    housemateFit: z.int().nullable(),
  });
export type ListingCard = z.infer<typeof listingCardSchema>;

export const savedListingSchema = listingCardSchema.extend({
  ...listingSchema.pick({
    bedrooms: true,
    bathrooms: true,
    housemateCount: true,
    utilitiesCents: true,
  }).shape,
  savedAt: instantSchema,
  savedPriceCents: z.int(),
});
export type SavedListing = z.infer<typeof savedListingSchema>;

export const deckQuerySchema = listingFiltersSchema.safeExtend({
  ...pageQuerySchema.shape,
  sort: deckSortFilter,
});
export type DeckQuery = z.infer<typeof deckQuerySchema>;

export const savedListingsQuerySchema = originQuerySchema.extend(pageQuerySchema.shape);
export type SavedListingsQuery = z.infer<typeof savedListingsQuerySchema>;

export const MAX_DECK_COUNT = 100;

export const deckCountSchema = z.object({
  count: z.int(),
  /** Whether the deck holds more than `count`, which stops at MAX_DECK_COUNT. */
  isCapped: z.boolean(),
});
export type DeckCount = z.infer<typeof deckCountSchema>;

export const deckSuggestionsSchema = z.object({
  /** Wider filters that would show something, each with the size of its deck. */
  widenings: z.array(
    deckCountSchema.extend({
      /** Completes "6 more …", as "up to $1,050.00" does. */
      description: z.string(),
      filters: listingFiltersSchema,
    }),
  ),
  /** Passed listings that match the current filters. */
  passed: deckCountSchema,
});
export type DeckSuggestions = z.infer<typeof deckSuggestionsSchema>;
