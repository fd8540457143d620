import type { Team } from '@semestay/contract/teams';
import type { Context } from '../../context';
import { findTeam } from '../../queries/teams';
import { requireFound } from '../../refusal-error';
import { toTeam } from './to-team';

export async function getTeam(context: Context, userId: string, teamId: string): Promise<Team> {
  return toTeam(context, requireFound(await findTeam(context.database, teamId, userId)));
}
