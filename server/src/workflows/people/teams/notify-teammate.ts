import type { Context } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { TeamRow } from '../../../queries/teams';
import { notifyUser } from '../../alerts/notify-user';
import { referToUser } from '../../alerts/text-references';

export function buildInvitationAlertKey(teamId: string): string {
  return `team_invited:${teamId}`;
}

/** Tells `team.teammate` what the member `userId` did. */
export async function notifyTeammate(
  context: Context,
  transaction: Transaction,
  userId: string,
  team: TeamRow,
  event: 'invited' | 'accepted' | 'left',
): Promise<void> {
  const name = referToUser(userId);
  const alertsByEvent = {
    invited: {
      key: buildInvitationAlertKey(team.id),
      title: `${name} wants to team up`,
      body: 'Accept to see the places you both saved and book two spots together.',
      path: '/teams',
    },
    accepted: {
      key: `team_accepted:${team.id}`,
      title: `${name} teamed up with you`,
      body: 'See the places you both saved and request two spots together.',
      path: `/team/${team.id}`,
    },
    left: {
      key: `team_left:${team.id}`,
      title: `${name} left your team`,
      body: 'Your saved places and any bookings stay as they are.',
      path: '/teams',
    },
  };
  await notifyUser(context, transaction, {
    userId: team.teammate.id,
    category: 'match',
    ...alertsByEvent[event],
  });
}
