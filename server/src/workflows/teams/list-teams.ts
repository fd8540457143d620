import type { Page, PageQuery } from '@semestay/contract/core';
import type { Team } from '@semestay/contract/teams';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../database/paging';
import { selectTeams } from '../../queries/teams';
import { toTeam } from './to-team';

export async function listTeams(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Team>> {
  const beforeKey = decodeCursor(cursor, timeAndIdKeySchema) ?? MAX_TIME_AND_ID_KEY;
  const rows = await selectTeams(context.database, userId, beforeKey, limit + 1);
  return buildPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => toTeam(context, row),
  );
}
