import { coreRefusals } from '@semestay/contract/core';
import { teamRefusals, type Team } from '@semestay/contract/teams';
import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import { deleteAlertsByKey } from '../../../queries/alerts';
import { lockSwipePair } from '../../../queries/swipes';
import {
  deleteTeam,
  findTeam,
  findTeamByTeammate,
  hasMatch,
  markTeamAccepted,
  upsertTeamInvitation,
} from '../../../queries/teams';
import { RefusalError, requireFound } from '../../../refusal-error';
import { publishChange } from '../../alerts/events/publish-change';
import { consumeQuota } from '../../operations/quotas';
import { buildInvitationAlertKey, notifyTeammate } from './notify-teammate';
import { toTeam } from './read-teams';

/** Repeating an invitation changes nothing. Two opposite invitations form the team. */
export function inviteTeammate(context: Context, userId: string, inviteeId: string): Promise<Team> {
  return context.database.runTransaction(async (transaction) => {
    // An unmatch takes the same lock, so no team outlives its match.
    await lockSwipePair(transaction, userId, inviteeId);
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
      await consumeQuota(context, transaction, {
        name: 'teamInvitationsPerPersonPerDay',
        noun: 'team invitations to one person',
        subjectIds: [userId, inviteeId],
      });
      const event = team.status === 'active' ? 'accepted' : 'invited';
      await notifyTeammate(context, transaction, userId, team, event);
    }
    return toTeam(context, team);
  });
}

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

/** Deletes the team of `memberIds` and the alert that offered it. Returns whether it was active. */
export async function removeTeam(
  transaction: Transaction,
  memberIds: [string, string],
): Promise<boolean> {
  const team = await deleteTeam(transaction, memberIds);
  if (!team) return false;
  await deleteAlertsByKey(transaction, memberIds, buildInvitationAlertKey(team.id));
  return team.wasActive;
}

/** A declined or withdrawn invitation raises no alert. */
export function leaveTeam(context: Context, userId: string, teamId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const team = requireFound(await findTeam(transaction, teamId, userId));
    // `team.status` misses a simultaneous acceptance or departure.
    const wasActive = await removeTeam(transaction, [userId, team.teammate.id]);
    await publishChange(context, transaction, [userId, team.teammate.id], ['teams', 'alerts']);
    if (wasActive) await notifyTeammate(context, transaction, userId, team, 'left');
  });
}
