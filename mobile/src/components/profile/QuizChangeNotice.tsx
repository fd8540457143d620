import { quizChangeLimit, type User } from '@semestay/contract/accounts';
import { isQuizComplete } from '@semestay/contract/discovery';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { getDeviceTimeZone } from '@/lib/api/server-info';
import { formatInstantInZone } from '@/lib/format-instant';

export const QUIZ_CHANGE_RULE = `A finished quiz can be changed ${quizChangeLimit.maxCount} times in ${quizChangeLimit.windowDays} days.`;

export function QuizChangeNotice({ user }: { user: User }): ReactElement | null {
  const { quiz, quizChangesLeft, nextQuizChangeAt } = user;
  if (nextQuizChangeAt) {
    const time = formatInstantInZone(nextQuizChangeAt, getDeviceTimeZone());
    return (
      <Notice
        tone="caution"
        message={`${QUIZ_CHANGE_RULE} You can change yours again on ${time}.`}
      />
    );
  }
  return isQuizComplete(quiz) ? (
    <Notice message={`${QUIZ_CHANGE_RULE} You have ${quizChangesLeft} left.`} />
  ) : null;
}
