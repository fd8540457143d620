import type { User } from '@semestay/contract/accounts';
import type { Context } from '../../context';
import type { Queryable } from '../../database/queryable';
import { findUser } from '../../queries/users';
import { requireFound } from '../../refusal-error';
import { getQuizAllowance } from './quiz-change-limit';
import { toUserSummary } from './to-user-summary';

export async function getUser(
  context: Context,
  database: Queryable,
  userId: string,
): Promise<User> {
  const row = requireFound(await findUser(database, userId));
  const { photoId, roommateCityId, quizChangeTimes, ...fields } = row;
  return {
    authSubject: row.id,
    ...fields,
    ...toUserSummary(context, row),
    ...getQuizAllowance(row, context.clock.now()),
  };
}
