import { z } from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  instantSchema,
  photoUrlSchema,
  userSummarySchema,
} from '../core';
import { quizAnswersSchema, quizSchema } from './quiz';

const idStatusSchema = z.enum(['none', 'pending', 'verified', 'failed']);

const genderSchema = z.enum(
  ['woman', 'man', 'nonbinary'],
  'gender must be woman, man, nonbinary or null.',
);
export type Gender = z.infer<typeof genderSchema>;

/** An account as its owner sees it. Other users get a `UserSummary`. */
export const userSchema = userSummarySchema.extend({
  /** The id that sessions refer to. Sign-in is our own, so it equals `id`. */
  authSubject: z.uuid(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  school: z.string().nullable(),
  schoolEmail: z.string().nullable(),
  bio: z.string(),
  gender: genderSchema.nullable(),
  quiz: quizSchema,
  /** Whether people who are not a match see the topics on which they agree and differ. */
  showQuizAnswers: z.boolean(),
  quizChangesLeft: z.int(),
  /** Set while `quizChangesLeft` is 0. */
  nextQuizChangeAt: instantSchema.nullable(),
  lookingForRoommates: z.boolean(),
  roommateCity: z.string().nullable(),
  roommateFrom: calendarDateSchema.nullable(),
  roommateTo: calendarDateSchema.nullable(),
  roommateBudgetCents: z.int().nullable(),
  idStatus: idStatusSchema,
  payoutAccountId: z.string().nullable(),
  pushId: z.string().nullable(),
  onboardedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const profileLimits = { name: 80, school: 120, bio: 500 } as const;

/** A deleted account shows under this name, however it is spaced or capitalized. */
function isReservedName(name: string): boolean {
  return (
    name
      .normalize('NFKD')
      .replace(/[\P{L}\p{Default_Ignorable_Code_Point}]/gu, '')
      .toLowerCase() === 'deletedaccount'
  );
}

export const profileSchema = z.object({
  name: createTextSchema({
    maxLength: profileLimits.name,
    requiredMessage: 'Enter your name.',
  })
    .refine((name) => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(name), 'Enter your name.')
    .refine((name) => !/\p{Cc}/u.test(name), 'Write your name on one line.')
    .refine((name) => !isReservedName(name), 'That is not a name. Enter your own.'),
  school: createTextSchema({ maxLength: profileLimits.school }).nullable(),
  bio: createTextSchema({ maxLength: profileLimits.bio }),
  gender: genderSchema.nullable(),
  photoUrl: photoUrlSchema.nullable(),
  quiz: quizSchema,
  showQuizAnswers: z.boolean('showQuizAnswers must be true or false.'),
  lookingForRoommates: z.boolean('lookingForRoommates must be true or false.'),
  roommateCity: createTextSchema({ maxLength: 200 }).nullable(),
  roommateFrom: calendarDateSchema.nullable(),
  roommateTo: calendarDateSchema.nullable(),
  roommateBudgetCents: centsSchema.nullable(),
});

/** An omitted field keeps its value; null clears it. */
export const profilePatchSchema = profileSchema
  .extend({ quizAnswers: quizAnswersSchema })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;
