import type { Team } from '@semestay/contract/teams';
import type { TimeAndIdKey } from '../database/paging';
import type { Queryable } from '../database/queryable';
import type { UserSummaryRow } from './user-summary-row';

export interface TeamRow extends Omit<Team, 'teammate'> {
  teammate: UserSummaryRow;
}

const SELECT_TEAMS_OF_MEMBER = `
  SELECT membership.id, membership.status, membership.created_at,
         user_summary(teammate) AS teammate
  FROM team_memberships membership
  JOIN users teammate ON teammate.id = membership.teammate_id
  WHERE membership.user_id = $1`;

const SELECT_TEAM_WITH_TEAMMATE = `${SELECT_TEAMS_OF_MEMBER} AND membership.teammate_id = $2`;

const SELECT_MATCH = `
  SELECT FROM matches
  WHERE user_a = least($1::uuid, $2::uuid) AND user_b = greatest($1::uuid, $2::uuid)
    AND NOT EXISTS (SELECT FROM blocked_pairs WHERE user_id = $1 AND other_user_id = $2)`;

export function findTeam(
  database: Queryable,
  teamId: string,
  userId: string,
): Promise<TeamRow | undefined> {
  return database.queryOptionalRow(`${SELECT_TEAMS_OF_MEMBER} AND membership.id = $2`, [
    userId,
    teamId,
  ]);
}

export function findTeamByTeammate(
  database: Queryable,
  userId: string,
  teammateId: string,
): Promise<TeamRow | undefined> {
  return database.queryOptionalRow(SELECT_TEAM_WITH_TEAMMATE, [userId, teammateId]);
}

export function selectTeams(
  database: Queryable,
  userId: string,
  beforeKey: TimeAndIdKey,
  rowCount: number,
): Promise<TeamRow[]> {
  return database.queryRows(
    `${SELECT_TEAMS_OF_MEMBER} AND (membership.created_at, membership.id) < ($2, $3)
     ORDER BY membership.created_at DESC, membership.id DESC
     LIMIT $4`,
    [userId, ...beforeKey, rowCount],
  );
}

/** Locks the team, so that neither member can leave it before the transaction ends. */
export async function findActiveTeammateId(
  database: Queryable,
  teamId: string,
  userId: string,
): Promise<string | undefined> {
  const membership = await database.queryOptionalRow<{ teammateId: string }>(
    `SELECT membership.teammate_id
     FROM teams JOIN team_memberships membership USING (id)
     WHERE id = $1 AND membership.user_id = $2 AND membership.status = 'active'
     FOR SHARE OF teams`,
    [teamId, userId],
  );
  return membership?.teammateId;
}

/** Stores an invitation, or accepts the opposite one. Returns whether a row changed. */
export async function upsertTeamInvitation(
  database: Queryable,
  inviterId: string,
  inviteeId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await database.execute(
    `INSERT INTO teams (inviter_id, invitee_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (least(inviter_id, invitee_id), greatest(inviter_id, invitee_id))
     DO UPDATE SET accepted_at = $3 WHERE teams.invitee_id = $1 AND teams.accepted_at IS NULL`,
    [inviterId, inviteeId, now],
  );
  return rowCount > 0;
}

/** Returns whether an open invitation to `inviteeId` was accepted. */
export async function markTeamAccepted(
  database: Queryable,
  teamId: string,
  inviteeId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await database.execute(
    'UPDATE teams SET accepted_at = $3 WHERE id = $1 AND invitee_id = $2 AND accepted_at IS NULL',
    [teamId, inviteeId, now],
  );
  return rowCount > 0;
}

/** Also deletes a team that a block or a suspension hides. */
export function deleteTeam(
  database: Queryable,
  memberIds: [string, string],
): Promise<{ id: string; wasActive: boolean } | undefined> {
  return database.queryOptionalRow(
    `DELETE FROM teams WHERE least(inviter_id, invitee_id) = $1 AND greatest(inviter_id, invitee_id) = $2
     RETURNING id, accepted_at IS NOT NULL AS was_active`,
    memberIds.toSorted(),
  );
}

export async function hasMatch(
  database: Queryable,
  userId: string,
  otherUserId: string,
): Promise<boolean> {
  return (await database.execute(SELECT_MATCH, [userId, otherUserId])) > 0;
}

/** Undefined unless the two have a match, and null when they have a match but no team. */
export async function findTeamOfMatch(
  database: Queryable,
  userId: string,
  otherUserId: string,
): Promise<TeamRow | null | undefined> {
  const row = await database.queryOptionalRow<TeamRow | { id: null }>(
    `SELECT id, status, created_at, teammate
     FROM (${SELECT_MATCH}) match LEFT JOIN (${SELECT_TEAM_WITH_TEAMMATE}) team ON true`,
    [userId, otherUserId],
  );
  return row?.id === null ? null : row;
}
