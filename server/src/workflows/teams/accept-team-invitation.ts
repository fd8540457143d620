import { coreRefusals } from '@semestay/contract/core';
import type { Team } from '@semestay/contract/teams';
import type { Context } from '../../context';
import { findTeam, markTeamAccepted } from '../../queries/teams';
import { RefusalError, requireFound } from '../../refusal-error';
import { notifyTeammate } from './notify-teammate';
import { toTeam } from './to-team';

export function acceptTeamInvitation(
  context: Context,
  userId: string,
  teamId: string,
): Promise<Team> {
  return context.database.runTransaction(async (transaction) => {
    const hasChanged = await markTeamAccepted(transaction, teamId, userId, context.clock.now());
    const team = requireFound(await findTeam(transaction, teamId, userId));
    if (team.status === 'invite_sent') throw new RefusalError(coreRefusals.wrongParty);
    if (hasChanged) await notifyTeammate(context, transaction, userId, team, 'accepted');
    return toTeam(context, team);
  });
}
