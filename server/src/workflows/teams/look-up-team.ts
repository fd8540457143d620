import type { TeamLookup } from '@semestay/contract/teams';
import type { Context } from '../../context';
import { findTeamByTeammate, hasMatch } from '../../queries/teams';
import { toTeam } from './to-team';

export async function lookUpTeam(
  context: Context,
  userId: string,
  otherUserId: string,
): Promise<TeamLookup> {
  const isMatched = await hasMatch(context.database, userId, otherUserId);
  if (!isMatched) return { isMatched, team: null };
  const row = await findTeamByTeammate(context.database, userId, otherUserId);
  return { isMatched, team: row ? toTeam(context, row) : null };
}
