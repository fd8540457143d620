import { z } from 'zod';
import { idSchema, instantSchema, userSummarySchema } from '../core';

export const swipeRequestSchema = z.object({
  clientId: idSchema,
  targetType: z.enum(['listing', 'user'], 'targetType must be "listing" or "user".'),
  targetId: idSchema,
  direction: z.enum(['like', 'pass'], 'direction must be "like" or "pass".'),
});
export type SwipeRequest = z.infer<typeof swipeRequestSchema>;
export type SwipeTargetType = SwipeRequest['targetType'];
export type SwipeDirection = SwipeRequest['direction'];

export const matchSchema = z.object({
  id: z.uuid(),
  userA: z.uuid(),
  userB: z.uuid(),
  /** Null for a match between two people who look for roommates. */
  listingId: z.uuid().nullable(),
  threadId: z.uuid(),
  counterpart: userSummarySchema,
  createdAt: instantSchema,
});
export type Match = z.infer<typeof matchSchema>;

export const swipeSchema = swipeRequestSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  createdAt: instantSchema,
  /** Present on a like of a person who likes the caller too. */
  match: matchSchema.optional(),
});
export type Swipe = z.infer<typeof swipeSchema>;
