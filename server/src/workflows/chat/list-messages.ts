import type { Message } from '@semestay/contract/chat';
import type { Page, PageQuery } from '@semestay/contract/core';
import { z } from 'zod';
import type { Context } from '../../context';
import { buildPage, decodeCursor } from '../../database/paging';
import { selectMessagePage } from '../../queries/messages';
import { selectThread } from '../../queries/threads';
import { requireFound } from '../../refusal-error';
import { toViewedMessage } from './to-message';

const sequenceSchema = z.int32().positive();
const MAX_SEQUENCE = 2 ** 31 - 1;

export async function listMessages(
  context: Context,
  userId: string,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const rows = await selectMessagePage(context.database, {
    threadId,
    userId,
    beforeSequence: decodeCursor(cursor, sequenceSchema) ?? MAX_SEQUENCE,
    rowLimit: limit + 1,
  });
  // No rows: either the thread is empty, or the caller is not a member.
  if (rows.length === 0) requireFound(await selectThread(context.database, userId, threadId));
  return buildPage(
    rows,
    limit,
    (row) => row.sequence,
    (row) => toViewedMessage(context, row, userId),
  );
}
