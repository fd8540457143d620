import type { Team } from '@semestay/contract/teams';
import type { Context } from '../../context';
import type { TeamRow } from '../../queries/teams';
import { toUserSummary } from '../users/to-user-summary';

export function toTeam(context: Context, { id, status, teammate, createdAt }: TeamRow): Team {
  return { id, status, teammate: toUserSummary(context, teammate), createdAt };
}
