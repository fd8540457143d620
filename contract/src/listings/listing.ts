import { z } from 'zod';
import {
  calendarDateSchema,
  dateRangeSchema,
  instantSchema,
  pageQuerySchema,
  userSummarySchema,
} from '../core';
import {
  amenitySchema,
  landlordConsentSchema,
  listingStatusSchema,
  restrictedGenderSchema,
  roomTypeSchema,
} from './options';
import { originQuerySchema } from './places';

export const listingSchema = z.object({
  id: z.uuid(),
  providerId: z.uuid(),
  provider: userSummarySchema,
  status: listingStatusSchema,
  /** Support took the listing down, so it cannot be published again. */
  isTakenDown: z.boolean(),
  title: z.string(),
  description: z.string(),
  /** These four are null except for the provider and a tenant with a fully signed agreement. */
  addressLine: z.string().nullable(),
  unit: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  city: z.string(),
  zip: z.string().nullable(),
  countryCode: z.string(),
  timeZone: z.string(),
  neighborhood: z.string().nullable(),
  positionSource: z.enum(['device', 'neighborhood', 'zip', 'city']),
  /** Null without an origin, and for a listing that is placed only by its city. */
  distanceMiles: z.number().nullable(),
  /** By how much `distanceMiles` may be off, when it runs to a neighborhood's or ZIP code's centre. */
  areaRadiusMiles: z.number().nullable(),
  roomType: roomTypeSchema,
  roomName: z.string().nullable(),
  bedrooms: z.int().nullable(),
  bathrooms: z.number().nullable(),
  housemateCount: z.int().nullable(),
  utilitiesCents: z.int().nullable(),
  priceCents: z.int(),
  depositCents: z.int(),
  availableFrom: calendarDateSchema,
  availableTo: calendarDateSchema,
  /** At least the minimum stay is left to book, by the server's clock. */
  hasBookableDates: z.boolean(),
  /** The stretches of a month or more, from today on, with a spot that nobody holds. */
  openDates: z.array(dateRangeSchema),
  letRemainingDates: z.boolean(),
  spotsTotal: z.int(),
  /** With `letRemainingDates`, this and `spotsOpen` are those of the emptiest bookable month. */
  spotsFilled: z.int(),
  /** Spots that are neither filled nor reserved by an accepted booking. */
  spotsOpen: z.int(),
  photos: z.array(z.string()),
  /** The ThumbHash of the first photo. */
  coverPlaceholder: z.string().nullable(),
  furnished: z.boolean(),
  utilitiesIncluded: z.boolean(),
  petsAllowed: z.boolean(),
  restrictedToGender: restrictedGenderSchema.nullable(),
  providerLivesHere: z.boolean(),
  amenities: z.array(amenitySchema),
  houseRules: z.string(),
  landlordConsent: landlordConsentSchema,
  builtBefore1978: z.boolean().nullable(),
  /** The caller's live booking as a tenant of this listing. */
  myBookingId: z.uuid().nullable(),
  /** The caller's compatibility with the people who will live there. */
  housemateFit: z.int().nullable(),
  shareUrl: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Listing = z.infer<typeof listingSchema>;

/** What anyone with the share link may see of a listing, in brief. */
export const listingPreviewSchema = listingSchema.pick({
  id: true,
  title: true,
  roomName: true,
  roomType: true,
  city: true,
  countryCode: true,
  priceCents: true,
  spotsTotal: true,
  availableFrom: true,
  availableTo: true,
  openDates: true,
  photos: true,
});
export type ListingPreview = z.infer<typeof listingPreviewSchema>;

export const listingQuerySchema = originQuerySchema.extend({
  /** `preview` is a read that the user did not ask for, and does not count as opening the listing. */
  purpose: z.enum(['detail', 'preview']).optional(),
});
export type ListingQuery = z.infer<typeof listingQuerySchema>;

const listingStatsSchema = z.object({
  viewerCount: z.int(),
  linkVisitCount: z.int(),
  saveCount: z.int(),
  chatCount: z.int(),
  requestCount: z.int(),
});
export type ListingStats = z.infer<typeof listingStatsSchema>;

export const ownListingSchema = listingSchema.extend({
  /** Requests that await the provider's answer. */
  requestCount: z.int(),
  liveBookingCount: z.int(),
  stats: listingStatsSchema,
  isDeletable: z.boolean(),
});
export type OwnListing = z.infer<typeof ownListingSchema>;

/** `published` holds the `active` and `filled` listings. */
export const listingGroupSchema = z.enum(['published', 'draft', 'archived']);
export type ListingGroup = z.infer<typeof listingGroupSchema>;

export const listingCountsSchema = z.record(listingGroupSchema, z.int());
export type ListingCounts = z.infer<typeof listingCountsSchema>;

export const ownListingQuerySchema = pageQuerySchema.extend({
  group: listingGroupSchema.optional(),
});
export type OwnListingQuery = z.infer<typeof ownListingQuerySchema>;
