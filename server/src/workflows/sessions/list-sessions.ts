import type { DeviceSession } from '@semestay/contract/accounts';
import type { Page, PageQuery } from '@semestay/contract/core';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { listSessionRows } from '../../queries/sessions';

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
