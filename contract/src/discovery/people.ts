import { z } from 'zod';
import { userSchema } from '../accounts';
import { pageQuerySchema } from '../core';
import { quizComparisonSchema } from './compatibility';
import { peopleFiltersSchema } from './filters';

export const personCardSchema = userSchema
  .pick({
    id: true,
    name: true,
    photoUrl: true,
    badges: true,
    school: true,
    bio: true,
    roommateCity: true,
    roommateFrom: true,
    roommateTo: true,
    roommateBudgetCents: true,
  })
  .extend(quizComparisonSchema.shape);
export type PersonCard = z.infer<typeof personCardSchema>;

export const publicProfileSchema = personCardSchema.extend({
  lookingForRoommates: z.boolean(),
  /** The chat of the caller's match with this person, if they have one. */
  matchThreadId: z.uuid().nullable(),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const peopleQuerySchema = peopleFiltersSchema.safeExtend(pageQuerySchema.shape);
export type PeopleQuery = z.infer<typeof peopleQuerySchema>;
