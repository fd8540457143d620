import type { Match } from '@semestay/contract/discovery';
import type { Context } from '../../context';
import type { MatchRow } from '../../queries/matches';
import { toUserSummary } from '../users/to-user-summary';

export function toMatch(context: Context, row: MatchRow): Match {
  return { ...row, listingId: null, counterpart: toUserSummary(context, row.counterpart) };
}
