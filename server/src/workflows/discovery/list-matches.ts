import type { Page, PageQuery } from '@semestay/contract/core';
import type { Match } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { selectMatches } from '../../queries/matches';
import { toMatch } from './to-match';

export async function listMatches(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Match>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  return buildPage(
    await selectMatches(context.database, userId, beforeKey, limit + 1),
    limit,
    (row) => [row.createdAt, row.id],
    (row) => toMatch(context, row),
  );
}
