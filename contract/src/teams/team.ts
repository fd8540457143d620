import { z } from 'zod';
import { instantSchema, userSummarySchema } from '../core';
import { listingSchema } from '../listings';

export const TEAM_SIZE = 2;

/** A team as one of its two members sees it. */
export const teamSchema = z.object({
  id: z.uuid(),
  status: z.enum(['invite_sent', 'invite_received', 'active']),
  teammate: userSummarySchema,
  createdAt: instantSchema,
});
export type Team = z.infer<typeof teamSchema>;

/** Whether the caller may team up with another user, and their team if they have one. */
export const teamLookupSchema = z.object({
  isMatched: z.boolean(),
  team: teamSchema.nullable(),
});
export type TeamLookup = z.infer<typeof teamLookupSchema>;

/** A listing that both members saved. */
export const teamListingSchema = listingSchema
  .pick({
    id: true,
    title: true,
    city: true,
    countryCode: true,
    priceCents: true,
    availableFrom: true,
    availableTo: true,
    openDates: true,
    spotsTotal: true,
    spotsOpen: true,
    myBookingId: true,
  })
  .extend({ photoUrl: z.string().nullable() });
export type TeamListing = z.infer<typeof teamListingSchema>;
