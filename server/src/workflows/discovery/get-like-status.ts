import type { Context } from '../../context';
import { hasLiked } from '../../queries/swipes';

export async function getLikeStatus(
  context: Context,
  userId: string,
  targetId: string,
): Promise<{ isLiked: boolean }> {
  return { isLiked: await hasLiked(context.database, userId, targetId) };
}
