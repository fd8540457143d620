import { teamRefusals, type Team } from '@semestay/contract/teams';
import type { Context } from '../../context';
import { findTeamByTeammate, hasMatch, upsertTeamInvitation } from '../../queries/teams';
import { RefusalError, requireFound } from '../../refusal-error';
import { notifyTeammate } from './notify-teammate';
import { toTeam } from './to-team';

/** Repeating an invitation changes nothing. Two opposite invitations form the team. */
export function inviteTeammate(context: Context, userId: string, inviteeId: string): Promise<Team> {
  return context.database.runTransaction(async (transaction) => {
    if (!(await hasMatch(transaction, userId, inviteeId))) {
      throw new RefusalError(teamRefusals.notMatched);
    }
    const hasChanged = await upsertTeamInvitation(
      transaction,
      userId,
      inviteeId,
      context.clock.now(),
    );
    const team = requireFound(await findTeamByTeammate(transaction, userId, inviteeId));
    if (hasChanged) {
      const event = team.status === 'active' ? 'accepted' : 'invited';
      await notifyTeammate(context, transaction, userId, team, event);
    }
    return toTeam(context, team);
  });
}
