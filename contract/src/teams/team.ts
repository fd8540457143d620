import { z } from 'zod';
import { calendarDateSchema, instantSchema, userSummarySchema } from '../core';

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
export const teamListingSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  city: z.string(),
  photoUrl: z.string().nullable(),
  priceCents: z.int(),
  availableFrom: calendarDateSchema,
  availableTo: calendarDateSchema,
  openSpotCount: z.int(),
});
export type TeamListing = z.infer<typeof teamListingSchema>;
