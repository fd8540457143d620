import type { Context } from '../../context';
import { deleteTeam, findTeam } from '../../queries/teams';
import { requireFound } from '../../refusal-error';
import { notifyTeammate } from './notify-teammate';

/** A declined or withdrawn invitation raises no alert. */
export function leaveTeam(context: Context, userId: string, teamId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const team = requireFound(await findTeam(transaction, teamId, userId));
    await deleteTeam(transaction, teamId);
    if (team.status === 'active') await notifyTeammate(context, transaction, userId, team, 'left');
  });
}
