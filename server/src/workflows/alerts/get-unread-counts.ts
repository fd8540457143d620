import type { UnreadCounts } from '@semestay/contract/chat';
import type { Context } from '../../context';
import { selectUnreadCounts } from '../../queries/alerts';

export function getUnreadCounts(context: Context, userId: string): Promise<UnreadCounts> {
  return selectUnreadCounts(context.database, userId);
}
