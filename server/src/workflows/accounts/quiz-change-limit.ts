import {
  accountRefusals,
  quizChangeLimit,
  type Quiz,
  type User,
} from '@semestay/contract/accounts';
import { isQuizComplete } from '@semestay/contract/discovery';
import { addHours } from 'date-fns/addHours';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { UserRow } from '../../queries/users';
import { RefusalError } from '../../refusal-error';

function getExpiry(changeTime: string): Date {
  return addHours(changeTime, quizChangeLimit.windowDays * 24);
}

function listRecentChangeTimes({ quizChangeTimes }: UserRow, now: Date): string[] {
  return (quizChangeTimes ?? []).filter((changeTime) => getExpiry(changeTime) > now);
}

export function getQuizAllowance(
  user: UserRow,
  now: Date,
): Pick<User, 'quizChangesLeft' | 'nextQuizChangeAt'> {
  const changeTimes = listRecentChangeTimes(user, now);
  const blockingTime = changeTimes.at(-quizChangeLimit.maxCount);
  return {
    quizChangesLeft: quizChangeLimit.maxCount - changeTimes.length,
    nextQuizChangeAt: blockingTime ? getExpiry(blockingTime).toISOString() : null,
  };
}

/**
 * Returns the `quizChangeTimes` to store with `quiz`, or throws a 429 refusal. The first completion
 * is free, and so is an incomplete quiz, which gets no scores.
 */
export function countQuizChange(storedUser: UserRow, quiz: Quiz, now: Date): string[] | null {
  const isUnchanged = quiz.every((answer, index) => answer === storedUser.quiz[index]);
  const wasEverComplete = storedUser.quizChangeTimes !== null || isQuizComplete(storedUser.quiz);
  if (isUnchanged || !wasEverComplete) return storedUser.quizChangeTimes;

  const changeTimes = listRecentChangeTimes(storedUser, now);
  if (!isQuizComplete(quiz)) return changeTimes;

  const { nextQuizChangeAt } = getQuizAllowance(storedUser, now);
  if (nextQuizChangeAt) {
    const wait = formatDistanceStrict(nextQuizChangeAt, now, {
      roundingMethod: 'ceil',
      unit: 'day',
    });
    throw new RefusalError(accountRefusals.quizChangeLimit, {
      message: `${accountRefusals.quizChangeLimit.message} Try again in ${wait}.`,
    });
  }
  return [...changeTimes, now.toISOString()];
}
