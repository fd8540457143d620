import type { DeviceSession } from '@semestay/contract/accounts';
import { coreRefusals, type Page, type PageQuery } from '@semestay/contract/core';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../../database/paging';
import { deleteSessions, listSessionRows, type SessionEnding } from '../../../queries/sessions';
import { RefusalError } from '../../../refusal-error';

export async function listSessions(
  context: Context,
  caller: { userId: string; sessionId: string },
  { cursor, limit }: PageQuery,
): Promise<Page<DeviceSession>> {
  const rows = await listSessionRows(context.database, caller.userId, {
    beforeKey: decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY,
    rowLimit: limit + 1,
  });
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => ({ ...row, isCurrent: row.id === caller.sessionId }),
  );
}

/**
 * Returns the number of ended sessions. This process stops accepting their tokens at the commit;
 * a trigger notifies the other processes and the socket server.
 */
export async function endSessions(
  context: Context,
  transaction: Transaction,
  ending: SessionEnding,
): Promise<number> {
  const endedSessions = await deleteSessions(transaction, ending);
  transaction.afterCommit(() => {
    for (const { tokenHash } of endedSessions) context.sessionCache.evict(tokenHash);
  });
  return endedSessions.length;
}

export async function endSession(
  context: Context,
  caller: { userId: string; sessionId: string },
  sessionId: string,
): Promise<void> {
  const cause = sessionId === caller.sessionId ? null : 'signed_out_remotely';
  const endedCount = await context.database.runTransaction((transaction) =>
    endSessions(context, transaction, { userId: caller.userId, onlySessionId: sessionId, cause }),
  );
  if (endedCount === 0) throw new RefusalError(coreRefusals.notFound);
}

export async function endOtherSessions(
  context: Context,
  userId: string,
  currentSessionId: string,
): Promise<void> {
  await context.database.runTransaction((transaction) =>
    endSessions(context, transaction, {
      userId,
      exceptSessionId: currentSessionId,
      cause: 'signed_out_remotely',
    }),
  );
}
