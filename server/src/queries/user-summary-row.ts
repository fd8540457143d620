import type { UserBadges } from '@semestay/contract/core';

/** The result of the SQL function `user_summary(users)`. */
export interface UserSummaryRow {
  id: string;
  name: string;
  photoId: string | null;
  badges: UserBadges;
}
