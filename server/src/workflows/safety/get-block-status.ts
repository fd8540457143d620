import type { Context } from '../../context';
import { selectBlockStatus } from '../../queries/blocks';

/** Reports only the caller's own block, never one against the caller. */
export function getBlockStatus(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<{ isBlocked: boolean }> {
  return selectBlockStatus(context.database, userId, otherUserId);
}
