import { profileSchema, type ProfilePatch, type User } from '@semestay/contract/accounts';
import { formatAmountInput, typedAmountSchema } from '@semestay/contract/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

const optionalAmountSchema = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(typedAmountSchema.nullable());

export const profileFormSchema = profileSchema
  .omit({ quiz: true, showQuizAnswers: true, photoUrl: true, roommateBudgetCents: true })
  .extend({ roommateBudget: optionalAmountSchema })
  .transform(({ roommateBudget, ...fields }): ProfilePatch => ({
    ...fields,
    school: fields.school || null,
    roommateBudgetCents: roommateBudget,
  }));

type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormControl = Control<ProfileFormValues, unknown, ProfilePatch>;

export function toProfileFormValues(user: User): ProfileFormValues {
  const budgetCents = user.roommateBudgetCents;
  return {
    name: user.name,
    school: user.school ?? '',
    bio: user.bio,
    gender: user.gender,
    lookingForRoommates: user.lookingForRoommates,
    roommateCity: user.roommateCity,
    roommateFrom: user.roommateFrom,
    roommateTo: user.roommateTo,
    roommateBudget: budgetCents === null ? '' : formatAmountInput(budgetCents),
  };
}
