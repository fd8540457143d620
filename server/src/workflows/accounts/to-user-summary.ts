import type { UserSummary } from '@semestay/contract/core';
import type { Context } from '../../context';
import type { UserSummaryRow } from '../../queries/user-summary-row';
import { buildPublicPhotoUrl } from '../media/photo-urls';

export function toUserSummary(context: Context, row: UserSummaryRow): UserSummary {
  const photoUrl = row.photoId === null ? null : buildPublicPhotoUrl(context, row.photoId);
  return { id: row.id, name: row.name, photoUrl, badges: row.badges };
}
