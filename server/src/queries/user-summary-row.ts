import type { UserBadges } from '@semestay/contract/core';

/** The result of the SQL function `user_summary(users)`. */
export interface UserSummaryRow {
  id: string;
  name: string;
  photoId: string | null;
  badges: UserBadges;
}

/** Whether `accountId` has blocked `viewerId`. A statement reads the viewer's blockers only once. */
export function buildHasBlocked(accountId: string, viewerId: string): string {
  return `${accountId} = ANY (ARRAY(SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}))`;
}

/** `user_summary(account, viewerId)` for a list, where each call would run a statement of its own. */
export function buildUserSummary(account: string, viewerId: string): string {
  return `CASE WHEN ${buildHasBlocked(`${account}.id`, viewerId)}
    THEN user_summary(${account}, ${viewerId}) ELSE user_summary(${account}) END`;
}
