import { safetyRefusals } from '@semestay/contract/safety';
import type { Queryable } from '../../database/queryable';
import { canContactUser } from '../../queries/blocks';
import { RefusalError } from '../../refusal-error';

/** Throws a 403 refusal when either user blocked the other, or the other is suspended or deleted. */
export async function assertNotBlocked(
  database: Queryable,
  userId: string,
  otherUserId: string,
): Promise<void> {
  if (!(await canContactUser(database, userId, otherUserId))) {
    throw new RefusalError(safetyRefusals.userUnavailable);
  }
}
