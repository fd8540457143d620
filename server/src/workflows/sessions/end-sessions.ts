import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { deleteSessions, type SessionFilter } from '../../queries/sessions';
import { RefusalError } from '../../refusal-error';

/**
 * Returns the number of ended sessions. This process stops accepting their tokens at the commit;
 * a trigger notifies the other processes and the socket server.
 */
export async function endSessions(
  context: Context,
  transaction: Transaction,
  filter: SessionFilter,
): Promise<number> {
  const endedSessions = await deleteSessions(transaction, filter);
  transaction.afterCommit(() => {
    for (const { tokenHash } of endedSessions) context.sessionCache.evict(tokenHash);
  });
  return endedSessions.length;
}

export async function endSession(
  context: Context,
  userId: string,
  sessionId: string,
): Promise<void> {
  const endedCount = await context.database.runTransaction((transaction) =>
    endSessions(context, transaction, { userId, onlySessionId: sessionId }),
  );
  if (endedCount === 0) throw new RefusalError(coreRefusals.notFound);
}

export async function endOtherSessions(
  context: Context,
  userId: string,
  currentSessionId: string,
): Promise<void> {
  await context.database.runTransaction((transaction) =>
    endSessions(context, transaction, { userId, exceptSessionId: currentSessionId }),
  );
}
