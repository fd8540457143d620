import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { disableSequentialScans, type MessageRow } from '../../queries/messages';
import { upsertThread, type ThreadKey } from '../../queries/thread-writes';
import { appendMessages } from './append-messages';
import { detectSafetyNotice } from './detect-safety-notice';

/** Adds text that a member wrote outside the chat, such as a request's note, as their message. */
export async function postTextMessage(
  context: Context,
  transaction: Transaction,
  threadKey: ThreadKey,
  { senderId, body }: { senderId: string; body: string },
): Promise<void> {
  const now = context.clock.now();
  const thread = await upsertThread(transaction, threadKey, now);
  const row: MessageRow = {
    id: randomUUID(),
    threadId: thread.id,
    sequence: thread.lastSequence + 1,
    kind: 'text',
    senderId,
    clientId: randomUUID(),
    body,
    safetyNotice: detectSafetyNotice(body),
    sentAt: now.toISOString(),
  };
  await disableSequentialScans(transaction);
  await appendMessages(context, transaction, [{ row, memberIds: threadKey.memberIds }]);
}
