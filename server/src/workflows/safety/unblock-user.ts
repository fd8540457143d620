import type { Context } from '../../context';
import { deleteBlock } from '../../queries/blocks';

export function unblockUser(context: Context, userId: string, blockedId: string): Promise<void> {
  return deleteBlock(context.database, userId, blockedId);
}
