import { z } from 'zod';

export const userBadgesSchema = z.object({
  contactConfirmed: z.boolean(),
  /** The school whose email address the user confirmed. */
  confirmedSchool: z.string().nullable(),
  idVerified: z.boolean(),
});
export type UserBadges = z.infer<typeof userBadgesSchema>;

/** What any record may say about another user. */
export const userSummarySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  badges: userBadgesSchema,
});
export type UserSummary = z.infer<typeof userSummarySchema>;
