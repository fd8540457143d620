import type { Page, PageQuery } from '@semestay/contract/core';
import type { Team, TeamLookup } from '@semestay/contract/teams';
import type { Context } from '../../../context';
import {
  buildPage,
  decodeCursor,
  MAX_TIME_AND_ID_KEY,
  timeAndIdKeySchema,
} from '../../../database/paging';
import { findTeam, findTeamOfMatch, selectTeams, type TeamRow } from '../../../queries/teams';
import { requireFound } from '../../../refusal-error';
import { toUserSummary } from '../../accounts/to-user-summary';

export function toTeam(context: Context, { id, status, teammate, createdAt }: TeamRow): Team {
  return { id, status, teammate: toUserSummary(context, teammate), createdAt };
}

export async function getTeam(context: Context, userId: string, teamId: string): Promise<Team> {
  return toTeam(context, requireFound(await findTeam(context.database, teamId, userId)));
}

export async function lookUpTeam(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<TeamLookup> {
  const row = await findTeamOfMatch(context.database, userId, otherUserId);
  return { isMatched: row !== undefined, team: row ? toTeam(context, row) : null };
}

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
