import type { Context } from '../../server/src/context';
import { listActivity, markActivityRead } from '../../server/src/workflows/alerts/activity';
import { listThreads } from '../../server/src/workflows/chat/list-threads';
import { markThreadRead } from '../../server/src/workflows/chat/mark-thread-read';

/** Marks the user's messages and alerts so far as read, so that only later ones count as new. */
export async function markInboxRead(context: Context, userId: string): Promise<void> {
  const threads = await listThreads(context, userId, { limit: 50 });
  for (const { id: threadId, lastMessage } of threads.items) {
    if (lastMessage) await markThreadRead(context, userId, { threadId, messageId: lastMessage.id });
  }
  const [newestAlert] = (await listActivity(context, userId, { limit: 1 })).items;
  if (newestAlert) await markActivityRead(context, userId, newestAlert.id);
}
