import { applyQuizAnswers, type ProfilePatch, type User } from '@semestay/contract/accounts';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../context';
import { enqueueJob, type JobType } from '../../database/job-queue';
import { findUser, updateUserProfile } from '../../queries/users';
import { createFieldRefusal, requireFound } from '../../refusal-error';
import { publishAccountChange, publishChange } from '../alerts/events/publish-change';
import { attachOwnPhotos } from '../media/own-photos';
import { resolveCity } from '../places/resolve-city';
import { getUser } from './get-user';
import { lockAccount } from './lock-account';
import { countQuizChange } from './quiz-change-limit';

export const reissueAgreementsJob: JobType<{ userId: string }> = { name: 'reissue_agreements' };

export function updateProfile(
  context: Context,
  userId: string,
  { photoUrl, roommateCity, quizAnswers, ...fields }: ProfilePatch,
): Promise<User> {
  return context.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, userId);
    const storedUser = requireFound(await findUser(transaction, userId));
    const user = { ...storedUser, ...fields };
    user.quiz = applyQuizAnswers(user.quiz, quizAnswers);

    if (user.roommateFrom && user.roommateTo && user.roommateTo < user.roommateFrom) {
      const message = 'The last day cannot be before the first day.';
      throw createFieldRefusal(coreRefusals.invalidInput, 'roommateTo', message);
    }
    if (photoUrl !== undefined) {
      const photoIds = await attachOwnPhotos(context, transaction, {
        ownerId: userId,
        urls: photoUrl ? [photoUrl] : [],
        replacedIds: storedUser.photoId ? [storedUser.photoId] : [],
        field: 'photoUrl',
      });
      user.photoId = photoIds[0] ?? null;
    }
    if (roommateCity !== undefined) {
      const city = roommateCity
        ? await resolveCity(transaction, roommateCity, 'roommateCity')
        : null;
      user.roommateCityId = city && city.id;
    }
    if (user.name !== storedUser.name) {
      // An ID check holds only for the name that it was made with.
      user.idStatus = 'none';
      await enqueueJob(transaction, reissueAgreementsJob, { userId });
    }
    user.quizChangeTimes = countQuizChange(storedUser, user.quiz, context.clock.now());

    await updateUserProfile(transaction, user);
    await publishChange(context, transaction, [userId], ['account']);
    if (user.name !== storedUser.name || user.photoId !== storedUser.photoId) {
      await publishAccountChange(context, transaction, userId);
    }
    return getUser(context, transaction, userId);
  });
}
