import type { Review } from '@semestay/contract/reviews';
import type { Context } from '../../context';
import type { ReviewRow } from '../../queries/reviews';
import { toUserSummary } from '../users/to-user-summary';

export function toReview(context: Context, row: ReviewRow): Review {
  return {
    id: row.id,
    author: toUserSummary(context, row.author),
    authorRole: row.authorRole,
    rating: row.rating,
    body: row.body,
    createdAt: row.createdAt,
  };
}
